import { withoutCoverFrom } from '../household/kept-cover';
import { findById, replaceById } from '../household/members';
import { isLive } from '../household/membership';
import type { Change, Household, HouseholdUpdate, MembershipType } from '../household/model';
import { termsOf, type Period } from '../period';
import { accept, refuse, type Outcome } from '../problems';
import { touch } from './apply';
import { changesBetween } from './changes';
import type { ActionContext } from './context';
import { readListing } from './memberships';
import { findValidPayment, withPayment } from './payments';

/** Its payments stay on record, and are owed back unless `noRefund` says otherwise. */
export function cancelMembership(
  household: Household,
  membershipId: string,
  reason: string,
  context: ActionContext,
  noRefund = false,
): Outcome<HouseholdUpdate> {
  const before = findById(household.memberships, membershipId);
  if (!before) return refuse('not_found');
  if (!isLive(before)) return refuse('already_decided');
  const after = { ...before, cancelReason: reason.trim(), noRefund };
  const cancelled = { ...household, memberships: replaceById(household.memberships, after) };
  return accept({
    household: touch(withoutCoverFrom(cancelled, after), context.at),
    changes: changesBetween('membership', before, after, ['cancelReason', 'noRefund']),
  });
}

/** The payment stays on record but counts for nothing, and its receipt number is free again. */
export function voidPayment(
  household: Household,
  paymentId: string,
  reason: string,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const found = findValidPayment(household, paymentId);
  if (!found.ok) return found;
  const before = found.value.payment;
  const after = { ...before, voidReason: reason.trim() };
  return accept({
    household: touch(withPayment(household, found.value.membership, after), context.at),
    changes: changesBetween('payment', before, after, ['voidReason']),
  });
}

export interface Repricing {
  type: MembershipType;
  band?: string | null;
  indigentRef?: string | null;
  indigentNote?: string | null;
  reason: string;
}

/** The membership as if it had been sold so. `period` has the amounts that applied at its sale. */
export function repriceMembership(
  household: Household,
  membershipId: string,
  repricing: Repricing,
  period: Period,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const before = findById(household.memberships, membershipId);
  if (!before) return refuse('not_found');
  if (!isLive(before)) return refuse('already_decided');
  const listing = readListing({ ...before, ...repricing });
  if (!listing.ok) return listing;
  let after = { ...before, ...listing.value };
  if (repricing.band !== undefined && repricing.band !== before.band) {
    const terms = termsOf(period, repricing.band, before.kind);
    if (!terms.ok) return terms;
    const { band, premiumPerHousehold, premiumPerExtraMember } = terms.value;
    after = { ...after, band, premiumPerHousehold, premiumPerExtraMember };
  }
  const changes = changesBetween('membership', before, after, [
    'type',
    'band',
    'indigentRef',
    'indigentNote',
  ]);
  return accept({
    household: touch(
      { ...household, memberships: replaceById(household.memberships, after) },
      context.at,
    ),
    changes: changes.map((change): Change => ({ ...change, reason: repricing.reason.trim() })),
  });
}

/** Its number and cover stay. The kebele that it leaves is remembered, for work that is still on its way. */
export function moveHousehold(
  household: Household,
  kebeleId: string,
  context: ActionContext,
): HouseholdUpdate {
  if (kebeleId === household.kebeleId) return { household, changes: [] };
  const formerKebeles = [
    ...household.formerKebeles.filter((former) => former.kebeleId !== kebeleId),
    { kebeleId: household.kebeleId, leftAt: context.at },
  ];
  const moved = touch({ ...household, kebeleId, formerKebeles }, context.at);
  return { household: moved, changes: changesBetween('household', household, moved, ['kebeleId']) };
}
