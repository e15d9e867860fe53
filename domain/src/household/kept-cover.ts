import { addisDayOf, shiftDate, type IsoDate } from '../values/dates';
import { allocate } from './allocation';
import { findById, replaceById } from './members';
import type { Family } from './membership';
import type { KeptCover, Member, Membership } from './model';
import { asOf, mapPlaces } from './places';

export function isPaidFor(family: Family, membershipId: string, memberId: string): boolean {
  const membership = findById(family.memberships, membershipId);
  return (
    !!membership &&
    allocate(family, membership).shares.some((one) => one.memberId === memberId && one.paidFor)
  );
}

/** The days for which a membership covers a person, from the day on which they were paid for. */
function paidSpanOf(
  family: Family,
  membership: Membership,
  memberId: string,
): KeptCover | undefined {
  const { id: membershipId, coverageStart, coverageEnd: until } = membership;
  if (!isPaidFor(family, membershipId, memberId)) return undefined;
  const eventDays = family.memberships.flatMap(({ enrolledAt, places, payments }) => [
    addisDayOf(enrolledAt),
    ...places.flatMap(({ joinedAt, leftOn }) =>
      [joinedAt ? addisDayOf(joinedAt) : [], leftOn ?? []].flat(),
    ),
    ...payments.map(({ receivedAt }) => addisDayOf(receivedAt)),
  ]);
  const from = [coverageStart, ...eventDays.filter((day) => day > coverageStart).sort()].find(
    (day) => isPaidFor(asOf(family, day), membershipId, memberId),
  );
  return from && from <= until ? { membershipId, from, until } : undefined;
}

/** Every stretch of cover that a member has had or is to have. */
export function coverSpansOf(family: Family, member: Member): KeptCover[] {
  const paid = family.memberships.flatMap(
    (membership) => paidSpanOf(family, membership, member.id) ?? [],
  );
  return [...paid, ...member.keptCover];
}

/** When this cover began for the person: on its first day, or later if they were paid for later. */
export function coveredSince(
  family: Family,
  member: Member,
  { membershipId, from }: KeptCover,
): IsoDate {
  const membership = findById(family.memberships, membershipId);
  return (membership && paidSpanOf(family, membership, member.id)?.from) || from;
}

/** Gives a member whichever days of these spans they would otherwise lack. */
export function withCoverKept<T extends Family>(
  family: T,
  memberId: string,
  spans: readonly KeptCover[],
): T {
  const member = findById(family.members, memberId) as Member;
  const own = coverSpansOf(family, member);
  const missing = spans.flatMap((span): KeptCover[] => {
    const starts: IsoDate[] = own
      .filter(({ from, until }) => until >= span.until && from <= span.until)
      .map(({ from }) => from);
    const [start] = starts.sort();
    if (!start) return [span];
    return start > span.from ? [{ ...span, until: shiftDate(start, -1, 'day') }] : [];
  });
  const keptCover = [...member.keptCover, ...missing];
  return { ...family, members: replaceById(family.members, { ...member, keptCover }) };
}

/** A person who takes cover away keeps its places, so that nobody else can use what was paid for them. */
export function withPlacesKept<T extends Family>(
  family: T,
  memberId: string,
  keptFor: string,
  spans: readonly KeptCover[],
): T {
  return mapPlaces(family, (place, { id }) =>
    place.memberId === memberId && spans.some(({ membershipId }) => membershipId === id)
      ? { ...place, keptFor }
      : place,
  );
}

/** What a membership now gives a person who uses its place from another household. */
export interface LentPlace {
  keptFor: string;
  membershipId: string;
  /** Undefined once it is cancelled or no longer paid for. */
  span: KeptCover | undefined;
}

export function lentPlacesOf(family: Family): LentPlace[] {
  return family.memberships.flatMap((membership) =>
    membership.places.flatMap(({ memberId, keptFor, leftOn }) =>
      keptFor && !leftOn
        ? { keptFor, membershipId: membership.id, span: paidSpanOf(family, membership, memberId) }
        : [],
    ),
  );
}

/** The member, with the cover that this place gives now. The same object if that has not changed. */
export function withLentPlace(member: Member, { membershipId, span }: LentPlace): Member {
  const known = member.keptCover.find((one) => one.membershipId === membershipId);
  if (known?.from === span?.from && known?.until === span?.until) return member;
  const others = member.keptCover.filter((one) => one !== known);
  return { ...member, keptCover: span ? [...others, span] : others };
}
