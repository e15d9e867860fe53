import { shiftDate, type IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import { allocate, clearedByNext, type Allocation } from './allocation';
import { keptCoverOf } from './kept-cover';
import { isPaidFor } from './kept-cover';
import { isActive } from './members';
import { isLive, isRunning, type Family } from './membership';
import type { KeptCover, Member, Membership } from './model';
import { asOf, placeOf } from './places';

export const UNCOVERED_REASONS = [
  'left',
  /** The people whom the membership was sold for are not paid for yet. */
  'unpaid',
  /** The family is covered, but this later dependent's own charge is not paid. */
  'extra_unpaid',
  'not_enrolled',
  'expired',
  'cancelled',
] as const;
export type UncoveredReason = (typeof UNCOVERED_REASONS)[number];

export interface Covered extends Omit<KeptCover, 'extra'> {
  /** `upcoming` is paid for, but has not begun. `until` runs on through any renewal that follows without a gap. */
  state: 'covered' | 'upcoming';
}

export interface Uncovered {
  state: 'uncovered';
  reason: UncoveredReason;
  /** The membership that is unpaid, or that ended. */
  membershipId?: string;
  /** The payment that would cover this person. */
  due?: Santim;
  endedOn?: IsoDate;
}

export type Cover = Covered | Uncovered;

type Allocated = [Membership, Allocation];

function spanOf({ id, coverageStart, coverageEnd }: Membership): KeptCover {
  return { membershipId: id, from: coverageStart, until: coverageEnd };
}

function whyUncovered(
  family: Family,
  member: Member,
  running: Allocated[],
  day: IsoDate,
): Uncovered {
  const state = 'uncovered';
  for (const [{ id: membershipId, imported }, { shares, soldPaidFor }] of running) {
    const share = !imported && shares.find(({ memberId }) => memberId === member.id);
    if (share)
      return {
        state,
        reason: soldPaidFor ? 'extra_unpaid' : 'unpaid',
        membershipId,
        due: share.due,
      };
  }
  const own = family.memberships.filter((one) => placeOf(one, member.id));
  const cancelled = own.find((one) => !isLive(one) && day <= one.coverageEnd);
  if (cancelled) return { state, reason: 'cancelled', membershipId: cancelled.id };
  const ended = own.filter((one) => isLive(one) && one.coverageEnd < day);
  const paid = ended.filter(({ id }) => isPaidFor(family, id, member.id));
  const [last] = [...paid.map(spanOf), ...member.keptCover]
    .filter(({ until }) => until < day)
    .sort((a, b) => (a.until < b.until ? 1 : -1));
  if (last)
    return { state, reason: 'expired', membershipId: last.membershipId, endedOn: last.until };
  // A membership that was never paid for gave no cover that could end.
  return { state, reason: ended.length > 0 ? 'expired' : 'not_enrolled' };
}

function coverOfMember(family: Family, member: Member, running: Allocated[], day: IsoDate): Cover {
  if (!isActive(member)) return { state: 'uncovered', reason: 'left' };
  const [first, ...others] = running
    .filter(([, { shares }]) =>
      shares.some((share) => share.memberId === member.id && share.paidFor),
    )
    .map(([membership]) => spanOf(membership))
    .concat(keptCoverOf(family, member).filter(({ until }) => day <= until))
    .sort((a, b) => (a.from < b.from ? -1 : 1));
  if (!first) return whyUncovered(family, member, running, day);
  const until = others.reduce(
    (end, next) => (next.until > end && next.from <= shiftDate(end, 1, 'day') ? next.until : end),
    first.until,
  );
  const { membershipId, from } = first;
  return { membershipId, from, until, state: from <= day ? 'covered' : 'upcoming' };
}

function allocateRunning(family: Family, day: IsoDate): Allocated[] {
  return family.memberships
    .filter((membership) => isRunning(membership, day))
    .sort((a, b) => (a.coverageEnd < b.coverageEnd ? -1 : 1))
    .map((membership) => [membership, allocate(family, membership)]);
}

/**
 * Each member's cover on a day, by member id: the one answer for every screen, slip and route.
 * A day before `today` is judged by what had happened by its end.
 */
export function coverOf(known: Family, day: IsoDate, today: IsoDate = day): Map<string, Cover> {
  const family = day < today ? asOf(known, day) : known;
  const running = allocateRunning(family, day);
  return new Map(
    family.members.map((member) => [member.id, coverOfMember(family, member, running, day)]),
  );
}

export interface HouseholdCover {
  /** The best that any member has. Undefined for a closed household. */
  best: Cover | undefined;
  /** How many members have cover in that state. */
  count: number;
  members: number;
  /** What would leave nothing outstanding on the memberships that are running. */
  outstanding: Santim;
}

/** `coverOf` in one line, for a header or a list row. Its dates are those that hold for all `count` members. */
export function householdCoverOf(family: Family, today: IsoDate): HouseholdCover {
  const running = allocateRunning(family, today);
  const covers = family.members
    .filter(isActive)
    .map((member) => coverOfMember(family, member, running, today));
  const inState = (state: Cover['state']): Cover[] => covers.filter((one) => one.state === state);
  const best =
    [inState('covered'), inState('upcoming'), covers].find((some) => some.length > 0) ?? [];
  const endOf = (cover: Cover): IsoDate => (cover.state === 'uncovered' ? '' : cover.until);
  return {
    best: best.reduce<Cover | undefined>(
      (shortest, one) => (shortest && endOf(shortest) <= endOf(one) ? shortest : one),
      undefined,
    ),
    count: best.length,
    members: covers.length,
    outstanding: sumOf(
      running,
      ([membership, { outstanding }]) =>
        outstanding && outstanding - clearedByNext(family, membership),
    ),
  };
}
