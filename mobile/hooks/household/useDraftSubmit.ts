import type { CashCheck } from '@/hooks/membership/useCashCheck';
import type { CaptureOptions } from '@/services/capture/capture';
import type { Device } from '@/services/device';
import type { DraftState } from '@/stores/draftStore';
import { useSubmit, type Submission } from './useSubmit';

/** Saves a form, and ends its draft with the save or when the officer discards it. */
export function useDraftSubmit<Input, Draft extends { corrects: string | null }>(
  save: (device: Device, input: Input, options: CaptureOptions) => Promise<unknown>,
  { name, draft, blank, finish, discard }: DraftState<Draft>,
  { doneMessage, cash }: { doneMessage: string; cash?: Pick<CashCheck, 'drop'> },
): Submission<Input> {
  async function onDiscard(): Promise<boolean> {
    // A correction's cash stays on the item that it corrects.
    if (cash && !draft.corrects && (await cash.drop()) === null) return false;
    await discard();
    return true;
  }
  return useSubmit<Input>(
    (device, input, options) => finish(() => save(device, input, { ...options, draft: name })),
    { dirty: !blank, doneMessage, onDiscard },
  );
}
