import { coverSpansOf, isPaidFor, withCoverKept } from '../household/kept-cover';
import { activeMembers, currentRecordOf, findById } from '../household/members';
import type { Household, KeptCover, Member } from '../household/model';
import { isLaterDependent, needsPlace } from '../household/places';

/** Someone whose kept cover owes nothing to a membership's money is not charged on it as well. */
function withNoSecondCharge(household: Household): Household {
  const memberships = household.memberships.map((membership) => {
    const isElsewhere = ({ membershipId }: KeptCover): boolean => {
      const source = findById(household.memberships, membershipId);
      return source?.periodId !== membership.periodId || source.type === 'indigent';
    };
    const places = membership.places.filter((place) => {
      const member = findById(household.members, place.memberId) as Member;
      return (
        needsPlace({ ...member, keptCover: member.keptCover.filter(isElsewhere) }, membership) ||
        !isLaterDependent(place) ||
        isPaidFor(household, membership.id, member.id)
      );
    });
    return { ...membership, places };
  });
  return { ...household, memberships };
}

/** Whatever the money no longer reaches after a merge, its people keep as cover of their own. */
export function withNoDayLost(after: Household, before: readonly Household[]): Household {
  const covered = before
    .flatMap((household) =>
      activeMembers(household).map((member): [string, KeptCover[]] => [
        member.id,
        coverSpansOf(household, member),
      ]),
    )
    .reduce(
      (household, [id, spans]) =>
        withCoverKept(household, (currentRecordOf(household, id) as Member).id, spans),
      after,
    );
  return withNoSecondCharge(covered);
}
