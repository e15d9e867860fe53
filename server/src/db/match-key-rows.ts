import { matchKeysOf, type KeyedHousehold } from '@cbhi/domain';
import type { MatchKeysTable } from './tables';

export function matchKeyRows(
  schemeId: string,
  household: KeyedHousehold & { id: string; kebeleId: string },
): MatchKeysTable[] {
  return matchKeysOf(household).map(({ key, person }, position) => ({
    key,
    schemeId,
    householdId: household.id,
    position,
    kebeleId: household.kebeleId,
    fullName: person?.fullName ?? null,
    dateOfBirth: person?.dateOfBirth ?? null,
    dobEstimated: person?.dobEstimated ? 1 : 0,
  }));
}
