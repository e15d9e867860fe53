import { touch } from '../actions/apply';
import { changesBetween, tidyText } from '../actions/changes';
import type { ActionContext } from '../actions/context';
import { findValidPayment, withPayment } from '../actions/payments';
import type { Household, HouseholdUpdate, Payment } from '../household/model';
import { textProblem } from '../household/validation';
import { accept, fieldProblems, firstProblem, refuse } from '../problems';
import type { FieldProblems, Outcome } from '../problems';
import { receiptUseProblem, type ReceiptUse } from '../sync/receipts';
import { formatMoney, type Santim } from '../values/money';
import { receiptKey, receiptNumberProblem } from '../values/receipt-number';

export interface PaymentCorrection {
  amount?: Santim;
  receiptNumber?: string;
  reason: string;
}

/** Money that was never taken is voided, not corrected to nothing. */
export function correctionProblems({
  amount,
  receiptNumber,
}: Omit<PaymentCorrection, 'reason'>): FieldProblems<'amount' | 'receiptNumber'> {
  return fieldProblems({
    amount: amount === 0 ? 'amount_required' : null,
    receiptNumber:
      receiptNumber === undefined
        ? null
        : (textProblem(receiptNumber) ?? receiptNumberProblem(receiptNumber)),
  });
}

/** Mends a typing slip. The collector and the day stay. `receipts` are the uses of the new number. */
export function correctPayment(
  household: Household,
  paymentId: string,
  correction: PaymentCorrection,
  receipts: readonly ReceiptUse[],
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const found = findValidPayment(household, paymentId);
  if (!found.ok) return found;
  const { membership, payment: before } = found.value;
  const after: Payment = {
    ...before,
    amount: correction.amount ?? before.amount,
    receiptNumber: tidyText(correction.receiptNumber) ?? before.receiptNumber,
  };
  const key = receiptKey(after.receiptNumber);
  // Two payments that release 1.0 told apart may share a key, and each may keep it.
  const clash =
    key !== receiptKey(before.receiptNumber) &&
    receiptUseProblem({ periodId: membership.periodId, receiptKey: key, paymentId }, receipts);
  const problem = firstProblem(correctionProblems(correction)) ?? clash;
  if (problem) return refuse(problem);

  const written = (payment: Payment) => ({ ...payment, amount: formatMoney(payment.amount) });
  const fields = ['amount', 'receiptNumber'] as const;
  const changes = changesBetween('payment', written(before), written(after), fields);
  return accept({
    household: touch(withPayment(household, membership, after), context.at),
    changes: changes.map((change) => ({ ...change, reason: correction.reason.trim() })),
  });
}
