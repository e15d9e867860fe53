import type { Instant } from '../values/dates';
import type { Santim } from '../values/money';
import type { CashAmount } from './entry';

export interface CashTotals {
  received: Santim;
  refunded: Santim;
  handedOver: Santim;
  /** Below zero, it is owed to the officer. */
  inHand: Santim;
}

const TOTAL_OF = { receipt: 'received', refund: 'refunded', handover: 'handedOver' } as const;

/** Cash counts from the moment that it changes hands, whatever the server makes of the work. */
export function countsAsCash({ kind, state, method }: CashAmount): boolean {
  // The one who rejects a hand-over is the one who would have received it.
  if (kind === 'handover' && state === 'rejected') return false;
  return method !== 'bank' && state !== 'voided' && state !== 'discarded';
}

/** The one sum of an officer's cash, for the phone and the server. */
export function sumCash(entries: readonly CashAmount[]): CashTotals {
  const totals = { received: 0, refunded: 0, handedOver: 0 };
  for (const entry of entries)
    if (countsAsCash(entry)) totals[TOTAL_OF[entry.kind]] += entry.amount;
  return { ...totals, inHand: totals.received - totals.refunded - totals.handedOver };
}

/** When the oldest cash still in hand was taken, if the oldest is the first to leave. */
export function inHandSince(entries: readonly (CashAmount & { at: Instant })[]): Instant | null {
  const { refunded, handedOver } = sumCash(entries);
  let gone = refunded + handedOver;
  const receipts = entries
    .filter((entry) => entry.kind === 'receipt' && countsAsCash(entry))
    .sort((a, b) => (a.at < b.at ? -1 : 1));
  return receipts.find(({ amount }) => (gone -= amount) < 0)?.at ?? null;
}
