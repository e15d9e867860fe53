import type { Household } from '../household/model';
import type { Action, HouseholdAction } from '../wire/items';
import type { Cash } from './payments';

/** The existing record (household, member or membership) through which an action finds its household. */
export function targetIdOf(action: HouseholdAction): string {
  switch (action.kind) {
    case 'renew':
    case 'addMember':
      return action.payload.householdId;
    case 'pay':
    case 'refund':
      return action.payload.membershipId;
    default:
      return action.recordId;
  }
}

/** The payment that an action records, if any. */
export function cashOf(action: Action): Cash | undefined {
  switch (action.kind) {
    case 'enroll':
      return action.payload.membership.payment ?? undefined;
    case 'renew':
    case 'addMember':
      return action.payload.payment ?? undefined;
    case 'pay':
      return {
        id: action.recordId,
        receiptNumber: action.payload.receiptNumber,
        amount: action.payload.amount,
        method: action.payload.method,
      };
    default:
      return undefined;
  }
}

/** The period, and the version of it, under which an enrollment or renewal was captured. */
export function claimedTermsOf(
  action: Action,
): { periodId: string; periodVersion: number } | undefined {
  if (action.kind === 'enroll') return action.payload.membership;
  return action.kind === 'renew' ? action.payload : undefined;
}

/** The ids of the records that an action creates. */
export function createdIdsOf(action: HouseholdAction): string[] {
  const cash = cashOf(action);
  const ids = cash ? [cash.id] : [];
  if (['renew', 'addMember', 'refund'].includes(action.kind)) ids.push(action.recordId);
  if (action.kind === 'enroll') {
    const { members, membership } = action.payload;
    ids.push(action.recordId, membership.id, ...members.map((member) => member.id));
  }
  return ids;
}

export function recordIdsOf(household: Household): string[] {
  const money = household.memberships.flatMap(({ payments, refunds }) => [...payments, ...refunds]);
  return [household, ...household.members, ...household.memberships, ...money].map(({ id }) => id);
}
