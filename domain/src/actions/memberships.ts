import { activeMembers, findById, replaceById } from '../household/members';
import { liveMembership } from '../household/membership';
import type { Household, Membership, HouseholdUpdate } from '../household/model';
import { quotePremium } from '../household/premium';
import { membershipProblems, receiptProblem, rosterProblem } from '../household/validation';
import { LIMITS } from '../limits';
import { accept, firstProblem, refuse, type Outcome } from '../problems';
import type { Santim } from '../values/money';
import type { Action } from '../wire/items';
import { tidyText } from './changes';
import type { ActionContext } from './context';

export interface Cash {
  id: string;
  receiptNumber?: string | null;
  amount: Santim;
}

export function addPayment(
  household: Household,
  membershipId: string,
  cash: Cash,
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
  const payment = {
    id: cash.id,
    receiptNumber,
    amount: cash.amount,
    receivedBy: context.userId,
    receivedAt: context.at,
    voidReason: null,
  };
  const paid = { ...membership, payments: [...membership.payments, payment] };
  return accept({ ...household, memberships: replaceById(household.memberships, paid) });
}

export function addMembership(
  household: Household,
  request: Action<'enroll'>['payload']['membership'],
  context: ActionContext,
): Outcome<Household> {
  const { period } = context;
  if (!period) return refuse('not_found');
  if (liveMembership(household, period.id)) return refuse('already_enrolled');
  const { id, type, payment } = request;
  const indigent = type === 'indigent';
  const indigentRef = indigent ? tidyText(request.indigentRef) : null;
  const indigentNote = indigent ? tidyText(request.indigentNote) : null;
  const members = activeMembers(household);
  const problem =
    rosterProblem(members) ?? firstProblem(membershipProblems({ type, indigentRef, indigentNote }));
  if (problem) return refuse(problem);
  if (indigent && payment) return refuse('indigent_pays_nothing');

  const membership: Membership = {
    id,
    periodId: period.id,
    kind: household.memberships.some((one) => one.periodId !== period.id) ? 'renewal' : 'new',
    type,
    indigentRef,
    indigentNote,
    coverageStart: period.coverageStart,
    coverageEnd: period.coverageEnd,
    premiumPerHousehold: period.premiumPerHousehold,
    premiumPerExtraMember: period.premiumPerExtraMember,
    includedMembers: period.includedMembers,
    basePremium: quotePremium(period, type, members.length).total,
    addedMemberIds: [],
    replacementIds: [],
    enrolledBy: context.userId,
    enrolledAt: context.at,
    late: context.late ?? false,
    cancelReason: null,
    payments: [],
  };
  const enrolled = { ...household, memberships: [...household.memberships, membership] };
  return payment ? addPayment(enrolled, id, payment, context) : accept(enrolled);
}

/** For actions that only add records, and so log no change. */
export function unlogged(outcome: Outcome<Household>): Outcome<HouseholdUpdate> {
  return outcome.ok ? accept({ household: outcome.value, changes: [] }) : outcome;
}

export function renew(
  household: Household,
  { recordId, payload }: Action<'renew'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  if (household.memberships.length === 0) return refuse('no_earlier_membership');
  return unlogged(addMembership(household, { ...payload, id: recordId }, context));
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
