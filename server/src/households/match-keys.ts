import { cardMatchKey, type Household } from '@cbhi/domain';
import { insertRows, matchKeyRows, type Database, type MatchKeysTable } from '../db';

export type KeyHolder = Omit<MatchKeysTable, 'schemeId' | 'position'>;

export function findKeyHolders(
  db: Database,
  schemeId: string,
  keys: readonly string[],
): Promise<KeyHolder[]> {
  return db
    .selectFrom('matchKeys')
    .select(['key', 'householdId', 'kebeleId', 'fullName', 'dateOfBirth', 'dobEstimated'])
    .where('key', 'in', keys)
    .where('schemeId', '=', schemeId)
    .execute();
}

/** A household that was merged into another still holds its card. */
export function findCardHolders(
  db: Database,
  schemeId: string,
  cardNumbers: readonly string[],
): Promise<KeyHolder[]> {
  return findKeyHolders(db, schemeId, cardNumbers.map(cardMatchKey));
}

/** Rewrites the keys of those households whose keys have changed. */
export async function saveMatchKeys(
  trx: Database,
  schemeId: string,
  loaded: readonly Household[],
  changed: readonly Household[],
): Promise<void> {
  const stored = new Map(loaded.map((household) => [household.id, household]));
  const fresh: MatchKeysTable[] = [];
  for (const household of changed) {
    const before = stored.get(household.id);
    const outdated = before ? matchKeyRows(schemeId, before) : [];
    const rows = matchKeyRows(schemeId, household);
    if (outdated.length > 0) {
      if (JSON.stringify(outdated) === JSON.stringify(rows)) continue;
      await trx
        .deleteFrom('matchKeys')
        .where(
          'key',
          'in',
          outdated.map(({ key }) => key),
        )
        .where('schemeId', '=', schemeId)
        .where('householdId', '=', household.id)
        .execute();
    }
    fresh.push(...rows);
  }
  await insertRows(trx, 'matchKeys', fresh);
}
