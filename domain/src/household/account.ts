import { addisDayOf, type IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import { allocate } from './allocation';
import { findById } from './members';
import { isLive, validPayments, type Family } from './membership';
import type { Membership, MembershipStatus } from './model';
import { asOf, isLaterDependent, occupantsOf } from './places';
import { priceOf, type Price } from './premium';

export interface Account {
  /** Of everyone on the membership now, later dependents included. */
  price: Price;
  /** Rises for a later dependent only once they are paid for, so that the family stays covered. */
  premiumDue: Santim;
  /** Net of refunds. */
  premiumPaid: Santim;
  refunded: Santim;
  /** Still to collect, later dependents included. */
  outstanding: Santim;
  /** Paid above the highest price that the membership has had, or all of it once it is cancelled. */
  owedBack: Santim;
  receiptNumber: string | null;
  /** Later dependents whose extra premium is not paid yet. */
  uncoveredMemberIds: string[];
}

/** As sold, or at the end of any day since. A price rises only on a day when someone joins. */
export function highestPrice(family: Family, membership: Membership): Santim {
  const soldOn = addisDayOf(membership.enrolledAt);
  const occupants = occupantsOf(family, membership);
  const sold = occupants.filter(
    ({ place }) => !isLaterDependent(place) && (place.leftOn ?? soldOn) >= soldOn,
  );
  const joiningDays = occupants
    .filter(({ place }) => isLaterDependent(place))
    .map(({ place }) => (place.joinedAt ? addisDayOf(place.joinedAt) : soldOn));
  const prices = [...new Set(joiningDays)].map((day) => {
    const then = asOf(family, day);
    const sameMembership = findById(then.memberships, membership.id);
    return sameMembership ? allocate(then, sameMembership).price.total : 0;
  });
  return occupants.length === 0 ? 0 : Math.max(priceOf(membership, sold).total, ...prices);
}

export function accountOf(family: Family, membership: Membership): Account {
  const { price, paid, outstanding, shares } = allocate(family, membership);
  const payments = validPayments(membership);
  const unpaid = shares.filter(({ later, charge, due }) => later && charge > 0 && due > 0);
  const collectable = shares.length > 0 ? price.total : 0;
  // A death or a move refunds nothing, so what was paid for those who left stays due.
  const earned =
    paid > collectable
      ? Math.min(paid, Math.max(collectable, highestPrice(family, membership)))
      : paid;
  const owedBack = isLive(membership) ? paid - earned : membership.noRefund ? 0 : paid;
  const dueNow = price.total - sumOf(unpaid, (share) => share.charge);
  return {
    price,
    premiumDue: earned > price.total ? earned : dueNow,
    premiumPaid: Math.max(0, paid),
    refunded: sumOf(membership.refunds, (refund) => refund.amount),
    outstanding,
    owedBack: Math.max(0, owedBack),
    receiptNumber: payments[payments.length - 1]?.receiptNumber ?? null,
    uncoveredMemberIds: unpaid.map((share) => share.memberId),
  };
}

/** Whether the family has paid. Who is covered on a day is for `coverOf` to say. */
export function membershipStatus(
  family: Family,
  membership: Membership,
  today: IsoDate,
): MembershipStatus {
  if (!isLive(membership)) return 'cancelled';
  if (today > membership.coverageEnd) return 'expired';
  if (allocate(family, membership).soldPaidFor) return 'active';
  // An imported household that was no member that year has nothing to pay on it.
  return membership.imported ? 'expired' : 'pending_payment';
}
