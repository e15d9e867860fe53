import { cashEntryOf, type CashEntry } from '@cbhi/domain';
import type { QueueEntry } from './entry';
import { MEANINGS, setbackOf } from './status';

/** The `kebeleId` of an entry that is about no household, such as a hand-over. */
export const NO_KEBELE = '';

/** The line that a queue entry makes in the cash book, if it has cash. */
export function cashOn(entry: QueueEntry): CashEntry | null {
  const isAccepted = MEANINGS[entry.status].state === 'synced';
  const cash = cashEntryOf(entry.item, isAccepted ? 'recorded' : (setbackOf(entry) ?? 'pending'));
  if (!cash || entry.kind === 'discard' || entry.kind === 'handover') return cash;
  const { householdId, householdNumber, headName } = entry;
  return { ...cash, householdId, householdNumber, headName };
}
