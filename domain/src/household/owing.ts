import type { IsoDate } from '../values/dates';
import { allocate } from './allocation';
import { membershipHistory } from './membership';
import type { Household } from './model';

/** The last day on which anything can be collected, so that a stored list stays right as days pass. */
export function owingUntil(household: Household): IsoDate | null {
  const owing = membershipHistory(household).find(
    (one) => allocate(household, one).outstanding > 0,
  );
  return owing?.coverageEnd ?? null;
}
