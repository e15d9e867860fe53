import type { CashCheck } from '@/hooks/membership/useCashCheck';
import type { CaptureOptions } from '@/services/capture/capture';
import type { Device } from '@/services/device';
import type { DraftState } from '@/stores/draftStore';
import { useSubmit, type Submission } from './useSubmit';

export interface DraftSubmitOptions {
  doneMessage: string;
  /** Of a form that takes cash, so that a discard asks what became of it. */
  cash?: Pick<CashCheck, 'drop' | 'isInBook'>;
}

/** Saves a form, and ends its draft with the save or when the officer discards it. */
export function useDraftSubmit<Input, Draft>(
  save: (device: Device, input: Input, options: CaptureOptions) => Promise<unknown>,
  { name, blank, finish, discard }: DraftState<Draft>,
  { doneMessage, cash }: DraftSubmitOptions,
): Submission<Input> {
  async function onDiscard(): Promise<boolean> {
    if (cash && !cash.isInBook && (await cash.drop()) === null) return false;
    await discard();
    return true;
  }
  return useSubmit<Input>(
    (device, input, options) => finish(() => save(device, input, { ...options, draft: name })),
    { dirty: !blank, doneMessage, onDiscard },
  );
}
