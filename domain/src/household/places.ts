import { addisDayOf, type Instant, type IsoDate } from '../values/dates';
import { findById } from './members';
import { isRunning, type Family } from './membership';
import type { Member, Membership, Place } from './model';
import { isCore, type PricedPerson } from './premium';

/** A place with what the tariff needs to know of its person. */
export interface Occupant extends PricedPerson {
  place: Place;
}

/** Since when a later dependent has been waiting for the money to reach them. */
function waitingSince({ chargedAt, joinedAt }: Place): Instant {
  return chargedAt ?? joinedAt ?? '';
}

export function isLaterDependent(place: Place): boolean {
  return waitingSince(place) !== '';
}

/** By the time of capture and then by id, so that the order in which phones sync changes nothing. */
function byJoining({ place: a }: Occupant, { place: b }: Occupant): number {
  return waitingSince(a) + a.memberId < waitingSince(b) + b.memberId ? -1 : 1;
}

/** Everyone who has been on the membership, those it was sold for first. Mistaken entries never count. */
export function occupantsOf(family: Family, membership: Membership): Occupant[] {
  const occupants = membership.places.flatMap((place): Occupant[] => {
    const member = findById(family.members, place.memberId);
    if (!member || (member.removedReason === 'entered_in_error' && !place.keptFor)) return [];
    const { id, dateOfBirth, disabled } = member;
    return [{ id, dateOfBirth, disabled, relationship: place.relationship, place }];
  });
  const sold = occupants.filter(({ place }) => !isLaterDependent(place));
  return sold.concat(occupants.filter(({ place }) => isLaterDependent(place)).sort(byJoining));
}

/** Someone who brought cover that lasts as long as this membership would be charged twice on it. */
export function needsPlace(member: Member, { coverageEnd }: { coverageEnd: IsoDate }): boolean {
  return !member.keptCover.some(({ from, until }) => from <= coverageEnd && coverageEnd <= until);
}

export function placeOf(membership: Membership, memberId: string): Place | undefined {
  return membership.places.find((place) => place.memberId === memberId);
}

/** Changes each place of each membership. */
export function mapPlaces<T extends Family>(
  family: T,
  change: (place: Place, membership: Membership) => Place,
): T {
  const memberships = family.memberships.map((membership) => ({
    ...membership,
    places: membership.places.map((place) => change(place, membership)),
  }));
  return { ...family, memberships };
}

/** Puts a member on every running membership: back in their own place, or as a later dependent. */
export function withJoiner<T extends Family>(family: T, member: Member, at: Instant): T {
  const memberships = family.memberships.map((membership) => {
    if (!isRunning(membership, addisDayOf(at))) return membership;
    const own = placeOf(membership, member.id);
    if (own) {
      const { leftOn: _leftOn, keptFor: _keptFor, ...returned } = own;
      return {
        ...membership,
        places: membership.places.map((one) => (one === own ? returned : one)),
      };
    }
    if (!needsPlace(member, membership)) return membership;
    const joinedAt = at > membership.enrolledAt ? at : membership.enrolledAt;
    const place = { memberId: member.id, relationship: member.relationship, joinedAt };
    return { ...membership, places: [...membership.places, place] };
  });
  return { ...family, memberships };
}

/** A membership that had ended by that day stays as it was. */
export function withLeaver<T extends Family>(family: T, memberId: string, day: IsoDate): T {
  return mapPlaces(family, (place, { coverageEnd }) =>
    place.memberId === memberId && !place.leftOn && !place.keptFor && day <= coverageEnd
      ? { ...place, leftOn: day }
      : place,
  );
}

/** A correction counts as right from the start. Whoever it makes cost extra waits alone for the money. */
export function withCorrection<T extends Family>(
  family: T,
  before: Member,
  after: Member,
  at: Instant,
): T {
  return mapPlaces(family, (place, { extraRule, coverageStart }) => {
    if (place.memberId !== after.id) return place;
    const corrected = before.relationship !== after.relationship && !place.underFormerHead;
    const { chargedAt, ...kept } = place;
    const relationship = corrected ? after.relationship : place.relationship;
    const wasCore = isCore({ ...before, relationship: place.relationship }, coverageStart);
    const core = extraRule !== 'core_family' || isCore({ ...after, relationship }, coverageStart);
    const since = core ? undefined : wasCore ? at : chargedAt;
    return { ...kept, relationship, ...(since && { chargedAt: since }) };
  });
}

/**
 * The family as it stood at the end of an earlier day. Voids and cancellations count from the start,
 * and someone who has gone to another household is answered for there.
 */
export function asOf(family: Family, day: IsoDate): Family {
  const happened = (at: Instant | undefined): boolean => !at || addisDayOf(at) <= day;
  const members = family.members.map((member) =>
    member.removedReason !== 'entered_in_error' &&
    !member.mergedInto &&
    member.removedOn &&
    member.removedOn > day
      ? { ...member, removedReason: null }
      : member,
  );
  const memberships = family.memberships
    .filter(
      ({ imported, enrolledAt, payments }) =>
        imported || happened(enrolledAt) || payments.some((one) => happened(one.receivedAt)),
    )
    .map((membership) => ({
      ...membership,
      places: membership.places
        .filter(({ joinedAt }) => happened(joinedAt))
        .map((place) =>
          place.leftOn && place.leftOn > day ? { ...place, leftOn: undefined } : place,
        ),
      payments: membership.payments.filter(({ receivedAt }) => happened(receivedAt)),
      refunds: membership.refunds.filter(({ refundedAt }) => happened(refundedAt)),
    }));
  return { members, memberships };
}
