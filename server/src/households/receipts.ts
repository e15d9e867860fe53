import { receiptKey, textProblem, type ReceiptUse } from '@cbhi/domain';
import type { Database } from '../db';

/** The payments that use any of these receipt numbers, in any period. */
export function loadReceiptUses(
  db: Database,
  schemeId: string,
  receiptNumbers: readonly (string | null | undefined)[],
): Promise<ReceiptUse[]> {
  // A receipt that no database can hold is refused later, and must not reach a query now.
  const keys = receiptNumbers
    .map((receiptNumber) => receiptKey(receiptNumber ?? ''))
    .filter((key) => key !== '' && textProblem(key, Infinity) === null);
  return db
    .selectFrom('payments')
    .select(['periodId', 'receiptKey', 'id as paymentId'])
    .where('schemeId', '=', schemeId)
    .where('receiptKey', 'in', keys)
    .where('voidReason', 'is', null)
    .execute();
}
