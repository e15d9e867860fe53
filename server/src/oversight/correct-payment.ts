import { correctPayment, type PaymentCorrection } from '@cbhi/domain';
import type { Database } from '../db';
import { loadReceiptUses } from '../households';
import type { Caller } from '../users';
import { changeHousehold } from './changes';

export function correctRecordedPayment(
  db: Database,
  caller: Caller,
  paymentId: string,
  correction: PaymentCorrection,
  now: number,
): Promise<void> {
  return changeHousehold(db, caller, paymentId, now, async (household, context, trx) => {
    const receipts = await loadReceiptUses(trx, caller.schemeId, [correction.receiptNumber]);
    return correctPayment(household, paymentId, correction, receipts, context);
  });
}
