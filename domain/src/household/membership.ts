import type { IsoDate } from '../values/dates';
import type { Household, Membership, Payment } from './model';

/** All that premium and cover follow from. */
export type Family = Pick<Household, 'members' | 'memberships'>;

/** The cancel reason of the spare membership in a merge, which the app translates. */
export const MERGED_REASON = 'merged';

export function validPayments(membership: Membership): Payment[] {
  return membership.payments.filter((payment) => payment.voidReason === null);
}

export function isLive(membership: Membership): boolean {
  return membership.cancelReason === null;
}

/** Neither cancelled nor expired, whether or not it is paid for. */
export function isRunning(membership: Membership, day: IsoDate): boolean {
  return isLive(membership) && day <= membership.coverageEnd;
}

/** The household's one membership for a period. A cancelled one does not count. */
export function liveMembership(
  household: Pick<Household, 'memberships'>,
  periodId: string,
): Membership | undefined {
  return household.memberships.find((one) => one.periodId === periodId && isLive(one));
}

/** Latest coverage first; within a period, the live membership before cancelled ones. */
export function membershipHistory(household: Pick<Household, 'memberships'>): Membership[] {
  return [...household.memberships].sort(
    (a, b) =>
      Date.parse(b.coverageEnd) - Date.parse(a.coverageEnd) ||
      Number(isLive(b)) - Number(isLive(a)),
  );
}

/** The latest membership that is still running, or else the latest. It says nothing of today's cover. */
export function currentMembership(household: Household, today: IsoDate): Membership | undefined {
  const history = membershipHistory(household);
  return history.find((one) => isRunning(one, today)) ?? history[0];
}

/** The live membership that follows this one. */
export function nextMembership(family: Family, membership: Membership): Membership | undefined {
  return membershipHistory(family)
    .filter((one) => isLive(one) && one.coverageEnd > membership.coverageEnd)
    .pop();
}
