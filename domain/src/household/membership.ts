import type { IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import type { Household, Membership, MembershipStatus, Payment } from './model';

export interface Account {
  /** Rises for a later dependent only once they are paid for, so that the family stays covered. */
  premiumDue: Santim;
  premiumPaid: Santim;
  /** Still to collect, later dependents included. */
  outstanding: Santim;
  /** Paid above the premium, or all that was paid on a cancelled membership. */
  owedBack: Santim;
  receiptNumber: string | null;
  /** Later dependents whose extra premium is not paid yet. */
  uncoveredMemberIds: string[];
}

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

/** The premium once every later dependent is paid for. */
export function fullPremium(membership: Membership): Santim {
  return (
    membership.basePremium + membership.addedMemberIds.length * membership.premiumPerExtraMember
  );
}

export function accountOf(membership: Membership): Account {
  const { basePremium, premiumPerExtraMember, addedMemberIds } = membership;
  const payments = validPayments(membership);
  const premiumPaid = sumOf(payments, (payment) => payment.amount);
  const uncoveredMemberIds = addedMemberIds.filter(
    (_, index) => premiumPaid < basePremium + (index + 1) * premiumPerExtraMember,
  );
  const collectable = isLive(membership) ? fullPremium(membership) : 0;
  return {
    premiumDue: fullPremium(membership) - uncoveredMemberIds.length * premiumPerExtraMember,
    premiumPaid,
    outstanding: Math.max(0, collectable - premiumPaid),
    owedBack: Math.max(0, premiumPaid - collectable),
    receiptNumber: payments[payments.length - 1]?.receiptNumber ?? null,
    uncoveredMemberIds,
  };
}

export function isSettled(membership: Membership): boolean {
  if (membership.type === 'indigent') return true;
  const { premiumDue, premiumPaid, receiptNumber } = accountOf(membership);
  return premiumPaid >= premiumDue && receiptNumber !== null;
}

export function membershipStatus(membership: Membership, today: IsoDate): MembershipStatus {
  if (!isLive(membership)) return 'cancelled';
  if (today > membership.coverageEnd) return 'expired';
  return isSettled(membership) ? 'active' : 'pending_payment';
}

/** The household's one membership for a period. A cancelled one does not count. */
export function liveMembership(
  household: Pick<Household, 'memberships'>,
  periodId: string,
): Membership | undefined {
  return household.memberships.find((one) => one.periodId === periodId && isLive(one));
}

/** Latest coverage first; within a period, the live membership before cancelled ones. */
export function membershipHistory(household: Household): Membership[] {
  return [...household.memberships].sort(
    (a, b) =>
      Date.parse(b.coverageEnd) - Date.parse(a.coverageEnd) ||
      Number(isLive(b)) - Number(isLive(a)),
  );
}

/** The membership that the status chip speaks of: the latest that is still running, or else the latest. */
export function currentMembership(household: Household, today: IsoDate): Membership | undefined {
  const history = membershipHistory(household);
  return history.find((one) => isRunning(one, today)) ?? history[0];
}
