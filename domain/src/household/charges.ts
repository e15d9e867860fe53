import { startOfAddisDay, toInstant, DAY_MS, type Instant, type IsoDate } from '../values/dates';
import type { Santim } from '../values/money';
import { allocate } from './allocation';
import { coverOf } from './cover';
import { replaceById } from './members';
import { isRunning, nextMembership, type Family } from './membership';
import type { Member, Membership } from './model';
import { withJoiner } from './places';
import type { PricedPerson } from './premium';

export interface Charge {
  membership: Membership;
  amount: Santim;
  /** What must be paid for them to be covered, with anything that the family itself still owes. */
  due: Santim;
}

/** Behind anyone who has joined on that day already. */
function endOf(day: IsoDate): Instant {
  return toInstant(startOfAddisDay(day) + DAY_MS - 1);
}

/**
 * The running memberships on which this person would cost extra if they joined on that day, the
 * one to pay first. One is left out if paying for them on the next, which clears it, takes no more.
 */
export function chargesForNewMember(
  family: Family,
  person: Omit<PricedPerson, 'id'>,
  day: IsoDate,
): Charge[] {
  const member: Member = {
    ...person,
    id: 'newcomer',
    fullName: '',
    sex: 'F',
    dobEstimated: false,
    phone: null,
    removedReason: null,
    removedOn: null,
    mergedInto: null,
    keptCover: [],
  };
  const joined = withJoiner(
    { ...family, members: [...family.members, member] },
    member,
    endOf(day),
  );
  const charges = joined.memberships.flatMap((grown, index) => {
    if (!isRunning(grown, day)) return [];
    const share = allocate(joined, grown).shares.find(({ memberId }) => memberId === member.id);
    const membership = family.memberships[index] as Membership;
    return share?.charge ? { membership, amount: share.charge, due: share.due } : [];
  });
  return charges
    .filter(({ membership, due }) => {
      const next = nextMembership(family, membership);
      return !charges.some((other) => other.membership === next && other.due <= due);
    })
    .sort((a, b) => a.due - b.due);
}

/** Whether someone who joins must wait for a renewal, as in a household that is split off or imported. */
export function needsRenewalToJoin(family: Family, day: IsoDate): boolean {
  return !family.memberships.some((one) => isRunning(one, day) && !one.imported);
}

/** Whose cover would stop if this member took their place back: a stand-in's, or an underpaid family's. */
export function uncoveredByReturn(family: Family, former: Member, day: IsoDate): Member[] {
  const member = { ...former, removedReason: null, removedOn: null };
  const members = replaceById(family.members, member);
  const before = coverOf(family, day);
  const after = coverOf(withJoiner({ ...family, members }, member, endOf(day)), day);
  return family.members.filter(({ id }) => {
    const [was, is] = [before.get(id)?.state, after.get(id)?.state];
    return was !== 'uncovered' && is !== 'covered' && is !== was;
  });
}
