import { findById, replaceById } from '../household/members';
import { isLive } from '../household/membership';
import type { Household, HouseholdUpdate } from '../household/model';
import { accept, refuse, type Outcome } from '../problems';
import { touch } from './apply';
import { changesBetween } from './changes';
import type { ActionContext } from './context';

/** Its payments stay on record, as owed back. */
export function cancelMembership(
  household: Household,
  membershipId: string,
  reason: string,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const before = findById(household.memberships, membershipId);
  if (!before) return refuse('not_found');
  if (!isLive(before)) return refuse('already_decided');
  const after = { ...before, cancelReason: reason.trim() };
  return accept({
    household: touch(
      { ...household, memberships: replaceById(household.memberships, after) },
      context.at,
    ),
    changes: changesBetween('membership', before, after, ['cancelReason']),
  });
}

/** The payment stays on record but counts for nothing, and its receipt number is free again. */
export function voidPayment(
  household: Household,
  paymentId: string,
  reason: string,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const membership = household.memberships.find((one) => findById(one.payments, paymentId));
  const before = membership && findById(membership.payments, paymentId);
  if (!membership || !before) return refuse('not_found');
  if (before.voidReason !== null) return refuse('already_decided');
  const after = { ...before, voidReason: reason.trim() };
  const voided = { ...membership, payments: replaceById(membership.payments, after) };
  return accept({
    household: touch(
      { ...household, memberships: replaceById(household.memberships, voided) },
      context.at,
    ),
    changes: changesBetween('payment', before, after, ['voidReason']),
  });
}
