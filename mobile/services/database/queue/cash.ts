import { cashEntryOf, type CashEntry } from '@cbhi/domain';
import type { QueueEntry } from './entry';
import { MEANINGS } from './status';

/** The `kebeleId` of an entry that is about no household, such as a hand-over. */
export const NO_KEBELE = '';

/** The line that a queue entry makes in the cash book, if it has cash. */
export function cashOn(entry: QueueEntry): CashEntry | null {
  const { state, setback } = MEANINGS[entry.status];
  const cash = cashEntryOf(entry.item, state === 'synced' ? 'recorded' : (setback ?? 'pending'));
  if (!cash || entry.kind === 'discard' || entry.kind === 'handover') return cash;
  const { householdId, householdNumber, headName } = entry;
  return { ...cash, householdId, householdNumber, headName };
}
