import { nextReceipt, receiptGaps, type ReceiptGap } from '../entry/receipt-order';
import type { Instant } from '../values/dates';
import { receiptKey } from '../values/receipt-number';
import type { Check } from './check';

export interface WrittenReceipt {
  receiptNumber: string;
  receiptKey: string;
  receivedBy: string;
  receivedAt: Instant;
}

function keysIn({ first, last }: ReceiptGap): string[] {
  const keys = [receiptKey(first)];
  for (let receipt = first; receipt !== last; keys.push(receiptKey(receipt)))
    receipt = nextReceipt(receipt) ?? last;
  return keys;
}

/** Numbers that an officer skipped. Where a colleague wrote any of them, they are the colleague's book. */
export function checksOfReceipts(written: readonly WrittenReceipt[]): Check[] {
  const used = new Set(written.map((one) => one.receiptKey));
  const byOfficer = new Map<string, Map<string, Instant>>();
  for (const { receivedBy, receiptNumber, receivedAt } of written) {
    if (!byOfficer.has(receivedBy)) byOfficer.set(receivedBy, new Map());
    byOfficer.get(receivedBy)?.set(receiptNumber, receivedAt);
  }
  return [...byOfficer].flatMap(([userId, times]) =>
    receiptGaps([...times.keys()])
      .filter((gap) => !keysIn(gap).some((key) => used.has(key)))
      .map(({ first, last, before }): Check => {
        const reference = first === last ? first : `${first} – ${last}`;
        const at = times.get(before) as Instant;
        const key = `${userId} ${reference} ${at}`;
        return { kind: 'receipt_gap', key, at, userId, householdIds: [], facts: { reference } };
      }),
  );
}
