import type { IsoDate } from '../values/dates';
import { isPaidFor } from './kept-cover';
import { findById } from './members';
import type { Family } from './membership';
import type { Member } from './model';
import { asOf, mapPlaces } from './places';

function hasMoved({ mergedInto, removedReason }: Member): boolean {
  return !!mergedInto && removedReason !== 'entered_in_error';
}

/** Those who moved on that day keep the places that they left, where `keeps` says so. */
function withPlacesBack<T extends Family>(
  family: T,
  day: IsoDate,
  keeps: (membershipId: string, memberId: string) => boolean,
): T {
  return mapPlaces(family, (place, { id }) => {
    const { leftOn, ...held } = place;
    const member = findById(family.members, place.memberId);
    return leftOn === day && member && hasMoved(member) && keeps(id, member.id)
      ? { ...held, keptFor: member.mergedInto as string }
      : place;
  });
}

/** A day's moves, judged again by the people and the money of that day. */
function withMovesRedone<T extends Family>(family: T, day: IsoDate): T {
  const beforeMoves = withPlacesBack(asOf(family, day), day, () => true);
  return withPlacesBack(family, day, (membershipId, memberId) =>
    isPaidFor(beforeMoves, membershipId, memberId),
  );
}

/**
 * Money that was taken by the day of a move can arrive after it. The mover then keeps what they would
 * have kept had it come first, unless that uncovers someone who was paid for `before` it arrived, or
 * the person whom it was taken for.
 */
export function withMoversPaidFor<T extends Family>(
  before: Family,
  after: T,
  takenOn: IsoDate,
  takenFor: string | null = null,
): T {
  const moveDays = after.members
    .filter(hasMoved)
    .flatMap(({ removedOn }) => (removedOn && removedOn >= takenOn ? removedOn : []));
  return [...new Set(moveDays)].sort().reduce((family, day) => {
    const redone = withMovesRedone(family, day);
    const uncovers = family.memberships.some(({ id, places }) =>
      places.some(
        ({ memberId }) =>
          (memberId === takenFor || isPaidFor(before, id, memberId)) &&
          isPaidFor(family, id, memberId) &&
          !isPaidFor(redone, id, memberId),
      ),
    );
    return uncovers ? family : redone;
  }, after);
}
