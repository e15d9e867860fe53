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

function isUnused({ first, last }: ReceiptGap, used: ReadonlySet<string>): boolean {
  for (let receipt = first; !used.has(receiptKey(receipt)); receipt = nextReceipt(receipt) ?? last)
    if (receipt === last) return true;
  return false;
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
      .filter((gap) => isUnused(gap, used))
      .map(({ first, last, before }): Check => {
        const reference = first === last ? first : `${first} – ${last}`;
        const at = times.get(before) as Instant;
        const key = `${userId} ${reference} ${at}`;
        return { kind: 'receipt_gap', key, at, userId, householdIds: [], facts: { reference } };
      }),
  );
}
