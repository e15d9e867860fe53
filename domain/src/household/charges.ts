import { startOfAddisDay, toInstant, DAY_MS, type IsoDate } from '../values/dates';
import type { Santim } from '../values/money';
import { allocate } from './allocation';
import { isRunning, type Family } from './membership';
import type { Member, Membership } from './model';
import { withJoiner } from './places';
import type { PricedPerson } from './premium';

export interface Charge {
  membership: Membership;
  amount: Santim;
  /** What must be paid for them to be covered, with anything that the family itself still owes. */
  due: Santim;
}

/** The running memberships on which this person would cost extra if they joined on that day. */
export function chargesForNewMember(
  family: Family,
  person: Omit<PricedPerson, 'id'>,
  day: IsoDate,
): Charge[] {
  // At the day's end, and so behind anyone who has joined already.
  const at = toInstant(startOfAddisDay(day) + DAY_MS - 1);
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
  const joined = withJoiner({ ...family, members: [...family.members, member] }, member, at);
  return joined.memberships.flatMap((grown, index) => {
    if (!isRunning(grown, day)) return [];
    const share = allocate(joined, grown).shares.find(({ memberId }) => memberId === member.id);
    const membership = family.memberships[index] as Membership;
    return share?.charge ? { membership, amount: share.charge, due: share.due } : [];
  });
}
