import { cashOf } from '../actions/subjects';
import { validPayments } from '../household/membership';
import type { Household } from '../household/model';
import type { Problem } from '../problems';
import { receiptKey } from '../values/receipt-number';
import type { HouseholdAction } from '../wire/items';

/** One payment's use of a receipt number. A payment that is still being typed has no id. */
export interface ReceiptUse {
  periodId: string;
  receiptKey: string;
  paymentId?: string;
}

/** A voided payment has given its receipt number back. */
export function receiptsOf(household: Household): ReceiptUse[] {
  return household.memberships.flatMap((membership) =>
    validPayments(membership).map((payment) => ({
      periodId: membership.periodId,
      receiptKey: receiptKey(payment.receiptNumber),
      paymentId: payment.id,
    })),
  );
}

/** The receipt that an action added, if any. `household` is as the action left it. */
export function receiptAddedBy(
  action: HouseholdAction,
  household: Household,
): ReceiptUse | undefined {
  const paymentId = cashOf(action)?.id;
  return receiptsOf(household).find((use) => use.paymentId === paymentId);
}

/** A receipt number serves one payment in a period. `known` may include that payment itself. */
export function receiptUseProblem(use: ReceiptUse, known: readonly ReceiptUse[]): Problem | null {
  // A number made of invisible characters alone, such as U+200B.
  if (use.receiptKey === '') return 'receipt_required';
  const taken = known.some(
    (other) =>
      other.receiptKey === use.receiptKey &&
      other.periodId === use.periodId &&
      other.paymentId !== use.paymentId,
  );
  return taken ? 'receipt_used' : null;
}
