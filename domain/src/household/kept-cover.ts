import { addisDayOf, shiftDate, type Instant, type IsoDate } from '../values/dates';
import { allocate } from './allocation';
import { findById, isActive, replaceById } from './members';
import { isLive, MERGED_REASON, type Family } from './membership';
import type { KeptCover, Member, Membership } from './model';
import { asOf, mapPlaces, withJoiner } from './places';
import { extraIdsOf } from './premium';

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
  if (!from || from > until) return undefined;
  const extra = extraIdsOf(allocate(family, membership).price).includes(memberId);
  return { membershipId, from, until, ...(extra && { extra }) };
}

/** Kept days that come from one of the family's own memberships count only while that one is paid for. */
export function keptCoverOf(family: Family, member: Member): KeptCover[] {
  return member.keptCover.filter(({ membershipId }) => {
    const source = findById(family.memberships, membershipId);
    return !source || source.cancelReason === MERGED_REASON || allocate(family, source).soldPaidFor;
  });
}

/** Kept days end with the membership that they came from, or that a merge gave their money to. */
export function withoutCoverFrom<T extends Family>(family: T, cancelled: Membership): T {
  const ended = family.memberships.filter(
    ({ id, periodId, cancelReason, type }) =>
      id === cancelled.id ||
      (periodId === cancelled.periodId && cancelReason === MERGED_REASON && type === 'paying'),
  );
  const members = family.members.map((member) => ({
    ...member,
    keptCover: member.keptCover.filter(({ membershipId }) => !findById(ended, membershipId)),
  }));
  return { ...family, members };
}

/** Every stretch of cover that a member has had or is to have. */
export function coverSpansOf(family: Family, member: Member): KeptCover[] {
  const paid = family.memberships.flatMap(
    (membership) => paidSpanOf(family, membership, member.id) ?? [],
  );
  return [...paid, ...keptCoverOf(family, member)];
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

/** Someone who brings this cover pays for no other place that it makes needless. */
function withoutSecondPlace<T extends Family>(family: T, memberId: string, span: KeptCover): T {
  const memberships = family.memberships.map((membership) => {
    const own = paidSpanOf(family, membership, memberId);
    const needless =
      isLive(membership) &&
      membership.id !== span.membershipId &&
      span.from <= (own?.from ?? membership.coverageEnd) &&
      membership.coverageEnd <= span.until;
    const places = membership.places.filter((place) => place.memberId !== memberId);
    return needless ? { ...membership, places } : membership;
  });
  return { ...family, memberships };
}

/** What a membership now gives a person who uses its place from another household. */
export interface LentPlace {
  keptFor: string;
  membershipId: string;
  /** Undefined once it is cancelled or no longer paid for. */
  span: KeptCover | undefined;
  cancelled: boolean;
}

export function lentPlacesOf(family: Family): LentPlace[] {
  return family.memberships.flatMap((membership) =>
    membership.places.flatMap(({ memberId, keptFor, leftOn }) =>
      keptFor && !leftOn
        ? {
            keptFor,
            membershipId: membership.id,
            span: paidSpanOf(family, membership, memberId),
            cancelled: !isLive(membership),
          }
        : [],
    ),
  );
}

/**
 * The member's household, with the cover that this place gives now, or the same object if nothing
 * changes. A cancelled place is gone for good, so they then join the household's own memberships.
 * One that is paid for only now takes them off those, so that nobody is paid for twice.
 */
export function withLentPlace<T extends Family>(
  family: T,
  member: Member,
  { membershipId, span, cancelled }: LentPlace,
  at: Instant,
): T {
  const known = member.keptCover.find((one) => one.membershipId === membershipId);
  const others = member.keptCover.filter((one) => one !== known);
  const updated = { ...member, keptCover: span ? [...others, span] : others };
  const covered = { ...family, members: replaceById(family.members, updated) };
  if (span && !known) return withoutSecondPlace(covered, member.id, span);
  const placed = cancelled && isActive(member) ? withJoiner(covered, updated, at) : covered;
  const placesIn = ({ memberships }: Family): number =>
    memberships.flatMap(({ places }) => places).length;
  const sameDays = known?.from === span?.from && known?.until === span?.until;
  return sameDays && placesIn(placed) === placesIn(family) ? family : placed;
}
