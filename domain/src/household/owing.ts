import type { IsoDate } from '../values/dates';
import { allocate, clearedByNext } from './allocation';
import { membershipHistory, nextMembership, type Family } from './membership';
import type { Household, Membership } from './model';

/** The last day on which anything can be collected, so that a stored list stays right as days pass. */
export function owingUntil(household: Household): IsoDate | null {
  const owing = membershipHistory(household).find(
    (one) => allocate(household, one).outstanding > 0,
  );
  return owing?.coverageEnd ?? null;
}

/** The next membership needs no more than this one, and paying it clears both. */
export function isBetterPaidOnNext(family: Family, membership: Membership): boolean {
  const next = nextMembership(family, membership);
  const cleared = clearedByNext(family, membership);
  if (!next || cleared === 0) return false;
  const { outstanding } = allocate(family, membership);
  return cleared === outstanding && allocate(family, next).outstanding <= outstanding;
}
