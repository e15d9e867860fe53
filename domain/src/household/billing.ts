import type { IsoDate } from '../values/dates';
import type { Santim } from '../values/money';
import { activeMembers } from './members';
import { accountOf, fullPremium, isRunning, isSettled } from './membership';
import type { Household, Membership } from './model';
import { quotePremium } from './premium';

/** How far the formula for this many members lies above what the membership has been charged. */
function unbilled(membership: Membership, memberCount: number): Santim {
  return quotePremium(membership, membership.type, memberCount).total - fullPremium(membership);
}

function rebill(
  household: Household,
  day: IsoDate,
  bill: (membership: Membership, memberCount: number) => Membership,
): Household {
  const memberCount = activeMembers(household).length;
  const memberships = household.memberships.map((membership) =>
    isRunning(membership, day) ? bill(membership, memberCount) : membership,
  );
  return { ...household, memberships };
}

/**
 * The later dependent who has left, and whose place one more member would fill, paid for or not.
 * There is none while the base premium still has room. `memberIds` are the active members before that.
 */
function vacatedBy(membership: Membership, memberIds: string[]): string | undefined {
  const { addedMemberIds, type, basePremium } = membership;
  const original = memberIds.filter((id) => !addedMemberIds.includes(id));
  if (quotePremium(membership, type, original.length + 1).total <= basePremium) return undefined;
  return addedMemberIds.find((id) => !memberIds.includes(id));
}

/** Charges for a member who has just joined, where the formula asks more for them. */
export function billAddedMember(household: Household, memberId: string, day: IsoDate): Household {
  const others = activeMembers(household).flatMap(({ id }) => (id === memberId ? [] : id));
  return rebill(household, day, (membership, memberCount) => {
    if (unbilled(membership, memberCount) <= 0) {
      const leaver = vacatedBy(membership, others);
      const addedMemberIds = membership.addedMemberIds.map((id) => (id === leaver ? memberId : id));
      const fillsAPlace = unbilled(membership, memberCount - 1) < 0;
      const replacementIds = [...membership.replacementIds, ...(fillsAPlace ? [memberId] : [])];
      return { ...membership, addedMemberIds, replacementIds };
    }
    // A family that is not covered yet has no cover to protect, so it simply owes more.
    return isSettled(membership)
      ? { ...membership, addedMemberIds: [...membership.addedMemberIds, memberId] }
      : { ...membership, basePremium: membership.basePremium + membership.premiumPerExtraMember };
  });
}

function withoutCharge(membership: Membership, memberId: string): Membership {
  const { addedMemberIds, basePremium, premiumPerExtraMember } = membership;
  if (addedMemberIds.length === 0) {
    return { ...membership, basePremium: basePremium - premiumPerExtraMember };
  }
  // When an original member goes, the first later dependent takes the place already paid for.
  const relieved = addedMemberIds.includes(memberId) ? memberId : addedMemberIds[0];
  return { ...membership, addedMemberIds: addedMemberIds.filter((id) => id !== relieved) };
}

/** Leaves the premium as it would be had this member, just removed as a mistake, never been entered. */
export function unbillMistakenMember(
  household: Household,
  memberId: string,
  day: IsoDate,
): Household {
  const { members } = household;
  const joinedLater = members
    .slice(members.findIndex(({ id }) => id === memberId) + 1)
    .filter(({ removedReason }) => removedReason !== 'entered_in_error');
  return rebill(household, day, (membership, memberCount) => {
    const { replacementIds } = membership;
    if (unbilled(membership, memberCount) >= 0) return membership;
    if (!replacementIds.includes(memberId)) return withoutCharge(membership, memberId);
    // They cost nothing, so only someone who was charged after them gains: the free place.
    const heir = joinedLater.find(({ id }) => !replacementIds.includes(id));
    return heir
      ? withoutCharge({ ...membership, replacementIds: [...replacementIds, heir.id] }, memberId)
      : membership;
  });
}

export interface Charge {
  membership: Membership;
  amount: Santim;
  /** Payments settle older debts first, so the new member is covered only once all this is paid. */
  due: Santim;
}

/** The running memberships that one more dependent would cost an extra premium on. */
export function chargesForNewMember(household: Household, day: IsoDate): Charge[] {
  const memberIds = activeMembers(household).map(({ id }) => id);
  return household.memberships.flatMap((membership) => {
    if (!isRunning(membership, day)) return [];
    const { outstanding, owedBack, uncoveredMemberIds } = accountOf(membership);
    const amount = membership.premiumPerExtraMember;
    if (unbilled(membership, memberIds.length + 1) > 0)
      return { membership, amount, due: Math.max(0, amount + outstanding - owedBack) };
    const leaver = vacatedBy(membership, memberIds);
    return leaver && uncoveredMemberIds.includes(leaver)
      ? { membership, amount, due: outstanding }
      : [];
  });
}
