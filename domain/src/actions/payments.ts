import { currentRecordOf, findById, replaceById } from '../household/members';
import { liveMembership, MERGED_REASON } from '../household/membership';
import type {
  Household,
  HouseholdUpdate,
  Membership,
  Payment,
  PaymentMethod,
} from '../household/model';
import { withMoversPaidFor } from '../household/movers';
import { receiptProblem } from '../household/validation';
import { LIMITS } from '../limits';
import { accept, refuse, type Outcome } from '../problems';
import type { Santim } from '../values/money';
import type { Action } from '../wire/items';
import { tidyText, unlogged } from './changes';
import type { ActionContext } from './context';

export interface Cash {
  id: string;
  receiptNumber?: string | null;
  amount: Santim;
  method?: PaymentMethod;
}

export function findValidPayment(
  household: Household,
  paymentId: string,
): Outcome<{ membership: Membership; payment: Payment }> {
  const membership = household.memberships.find((one) => findById(one.payments, paymentId));
  const payment = membership && findById(membership.payments, paymentId);
  if (!membership || !payment) return refuse('not_found');
  return payment.voidReason === null ? accept({ membership, payment }) : refuse('already_decided');
}

/** The household with one of this membership's payments replaced. */
export function withPayment(
  household: Household,
  membership: Membership,
  payment: Payment,
): Household {
  const changed = { ...membership, payments: replaceById(membership.payments, payment) };
  return { ...household, memberships: replaceById(household.memberships, changed) };
}

export function addPayment(
  household: Household,
  membershipId: string,
  cash: Cash & { memberId?: string | null },
  context: ActionContext,
): Outcome<Household> {
  const named = findById(household.memberships, membershipId);
  if (!named) return refuse('not_found');
  // Cash taken for a membership that has since been replaced belongs to its replacement.
  const membership = liveMembership(household, named.periodId) ?? named;
  const problem = receiptProblem(cash.receiptNumber ?? '', cash.amount);
  if (problem) return refuse(problem);
  const receiptNumber = tidyText(cash.receiptNumber);
  if (receiptNumber === null) return accept(household);
  if (membership.payments.length >= LIMITS.paymentsPerMembership)
    return refuse('too_many_payments');
  const payment: Payment = {
    id: cash.id,
    receiptNumber,
    amount: cash.amount,
    method: cash.method ?? 'cash',
    // Money taken for someone who is not here is still the family's.
    memberId: currentRecordOf(household, cash.memberId)?.id ?? null,
    receivedBy: context.userId,
    receivedAt: context.at,
    voidReason: null,
  };
  const paid = { ...membership, payments: [...membership.payments, payment] };
  const memberships = replaceById(household.memberships, paid);
  return accept(
    withMoversPaidFor(household, { ...household, memberships }, context.day, payment.memberId),
  );
}

export function pay(
  household: Household,
  { recordId, payload }: Action<'pay'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  if (tidyText(payload.receiptNumber) === null) return refuse('receipt_required');
  return unlogged(
    addPayment(household, payload.membershipId, { ...payload, id: recordId }, context),
  );
}

/** More than is owed back is accepted too: two phones can each pay it out, and the cash has then left. */
export function refund(
  household: Household,
  { recordId, payload: { membershipId, amount } }: Action<'refund'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const named = findById(household.memberships, membershipId);
  if (!named) return refuse('not_found');
  if (amount === 0) return refuse('amount_required');
  // A merge moves a membership's money to the one that it keeps. A cancellation does not.
  const membership =
    (named.cancelReason === MERGED_REASON && liveMembership(household, named.periodId)) || named;
  if (membership.refunds.length >= LIMITS.paymentsPerMembership) return refuse('too_many_payments');
  const given = { id: recordId, amount, refundedBy: context.userId, refundedAt: context.at };
  const refunded = { ...membership, refunds: [...membership.refunds, given] };
  return unlogged(
    accept({ ...household, memberships: replaceById(household.memberships, refunded) }),
  );
}
