import type { IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import { accountOf } from './account';
import { isRunning, membershipHistory } from './membership';
import type { Household } from './model';

/** What an officer could collect on this day. Paying for cover that has ended would buy nothing. */
export function outstandingOn(household: Household, day: IsoDate): Santim {
  const running = household.memberships.filter((membership) => isRunning(membership, day));
  return sumOf(running, (membership) => accountOf(household, membership).outstanding);
}

/** The last day on which anything is outstanding, so that a stored list stays right as days pass. */
export function owingUntil(household: Household): IsoDate | null {
  const ends = membershipHistory(household).map((membership) => membership.coverageEnd);
  return ends.find((end) => outstandingOn(household, end) > 0) ?? null;
}
