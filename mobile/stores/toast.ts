import { create } from 'zustand';
import type { Tone } from '@/constants/theme';

export const useToast = create<{ shown: { message: string; tone: Tone } | null }>(() => ({
  shown: null,
}));

/** A passing word that something worked. Whatever needs an answer belongs in a Notice or a dialog. */
export function toast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ shown: { message, tone } });
}
