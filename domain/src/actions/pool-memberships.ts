import { allocate } from '../household/allocation';
import { replaceById } from '../household/members';
import { isLive, liveMembership, MERGED_REASON, type Family } from '../household/membership';
import type { Membership, Place } from '../household/model';
import { placeOf } from '../household/places';

/** The membership with its places and payments under the ids of the records that a merge keeps. */
export function withKeptIds(membership: Membership, keptIdOf: (id: string) => string): Membership {
  return {
    ...membership,
    places: membership.places.map((place) => ({ ...place, memberId: keptIdOf(place.memberId) })),
    payments: membership.payments.map((one) => ({
      ...one,
      memberId: one.memberId && keptIdOf(one.memberId),
    })),
  };
}

function asSpare(membership: Membership): Membership {
  return { ...membership, cancelReason: MERGED_REASON, places: [], payments: [], refunds: [] };
}

/**
 * The spare's money goes to the survivor, and its other people follow as later dependents. Those of
 * another family are outside the core family that the survivor's premium is for.
 */
function absorb(survivor: Membership, spare: Membership, sameFamily: boolean): Membership {
  const newcomers = spare.places
    .filter(({ memberId }) => !placeOf(survivor, memberId))
    .map((place): Place => ({
      ...place,
      relationship: sameFamily ? place.relationship : 'other',
      joinedAt: place.joinedAt ?? spare.enrolledAt,
    }));
  return {
    ...survivor,
    places: [...survivor.places, ...newcomers],
    payments: [...survivor.payments, ...spare.payments],
    refunds: [...survivor.refunds, ...spare.refunds],
  };
}

/** A family that was entered as new a second time owes no second registration fee. */
function withOneFirst(memberships: Membership[]): Membership[] {
  return memberships.map((membership) =>
    isLive(membership) &&
    memberships.some((other) => isLive(other) && other.coverageEnd < membership.coverageEnd)
      ? { ...membership, kind: 'renewal', registrationFee: 0 }
      : membership,
  );
}

/** One live membership for each period, holding the money of both households. */
export function poolMemberships(
  kept: Family,
  dropped: Family,
  keptIdOf: (id: string) => string,
  sameFamily: boolean,
): Membership[] {
  let memberships = kept.memberships;
  for (const original of dropped.memberships) {
    const other = withKeptIds(original, keptIdOf);
    const own = isLive(other) && liveMembership(kept, other.periodId);
    if (!own) {
      // One dependent's listing does not make a family indigent.
      const lapses = isLive(other) && other.type === 'indigent' && !sameFamily;
      memberships = [...memberships, lapses ? asSpare(other) : other];
      continue;
    }
    // Under `core_family`, another family's membership is priced around the wrong head.
    const prevails =
      (sameFamily || (other.type === own.type && own.extraRule === 'headcount')) &&
      allocate(dropped, original).soldPaidFor &&
      !allocate(kept, own).soldPaidFor;
    memberships = prevails
      ? [...replaceById(memberships, asSpare(own)), absorb(other, own, sameFamily)]
      : [...replaceById(memberships, absorb(own, other, sameFamily)), asSpare(other)];
  }
  return withOneFirst(memberships);
}
