import { HouseholdSet, lentPlacesOf, touch, withLentPlace, type Household } from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from './load';

export interface Rewrite {
  loaded: readonly Household[];
  changed: readonly Household[];
}

/**
 * Someone who took cover to another household has a copy of its dates there. This adds the households
 * whose copy a void, a cancellation or a new payment has just made untrue.
 */
export async function withBorrowers(
  trx: Database,
  schemeId: string,
  { loaded, changed }: Rewrite,
): Promise<Rewrite> {
  const lent = changed.flatMap((lender) =>
    lentPlacesOf(lender).map((place) => ({ ...place, at: lender.updatedAt })),
  );
  if (lent.length === 0) return { loaded, changed };
  const borrowers = await loadOwners(
    trx,
    schemeId,
    lent.map(({ keptFor }) => keptFor),
  );
  const households = new HouseholdSet([...borrowers, ...changed]);
  const updated = new Map(changed.map((household) => [household.id, household]));
  for (const place of lent) {
    const found = households.currentRecordOf(place.keptFor);
    const household = found && withLentPlace(found.household, found.member, place, place.at);
    if (!household || household === found.household) continue;
    const next = touch(household, household.updatedAt);
    households.put(next);
    updated.set(next.id, next);
  }
  const unloaded = borrowers.filter(({ id }) => !loaded.some((one) => one.id === id));
  return { loaded: [...loaded, ...unloaded], changed: [...updated.values()] };
}
