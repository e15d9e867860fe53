import { isUntouched, shownCash, type CashDraft } from '@/forms/cashDraft';
import { cashDraftName } from '@/forms/draftNames';
import { findCashDraft, listWaitingDrafts } from '@/forms/waitingDrafts';
import { loadDraft } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { createDraftStore, type DraftStore } from './draftStore';

export function startCashDraft(
  device: Device,
  fresh: CashDraft,
  name = cashDraftName(fresh),
  draft = fresh,
): DraftStore<CashDraft> {
  return createDraftStore(device, name, draft, {
    isBlank: (typed) => isUntouched(typed, fresh),
    membersOf: () => [],
    withMember: () => ({}),
    savedPhotos: [],
  });
}

/** Resumes the draft of this form, or starts from `fresh`. After a merge there can be two, and `name` says which. */
export async function openCashDraft(
  device: Device,
  fresh: CashDraft,
  name?: string,
): Promise<DraftStore<CashDraft>> {
  const waiting = findCashDraft(await listWaitingDrafts(device), fresh, name);
  const stored = waiting && (await loadDraft<CashDraft>(device, waiting.name));
  if (!stored) return startCashDraft(device, fresh);
  // Of a correction whose item has been decided, only the cash goes on.
  const draft = stored.corrects === fresh.corrects ? stored : fresh;
  return startCashDraft(device, fresh, waiting.name, { ...draft, cash: shownCash(stored) });
}
