import { createContext, useContext } from 'react';
import type { Wording } from '@/i18n/format';

export const WordingContext = createContext<Wording | null>(null);

/** Labels, dates and money in the user's language and calendar. */
export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('This component needs a SettingsProvider above it');
  return wording;
}
