import type { Household } from '@cbhi/domain';
import type { Database, SchemesTable } from '../db';

/** A household that has moved is in no page of its old kebele, so that kebele's phones are told apart. */
export async function recordDepartures(
  trx: Database,
  { id: schemeId, sequence }: SchemesTable,
  loaded: readonly Household[],
  changed: readonly Household[],
): Promise<void> {
  for (const { id: householdId, kebeleId, formerKebeles } of changed) {
    const before = formerKebeles.length > 0 && loaded.find(({ id }) => id === householdId);
    if (!before || before.kebeleId === kebeleId) continue;
    await trx
      .deleteFrom('departures')
      .where('schemeId', '=', schemeId)
      .where('kebeleId', '=', kebeleId)
      .where('householdId', '=', householdId)
      .execute();
    await trx
      .insertInto('departures')
      .values({ schemeId, kebeleId: before.kebeleId, householdId, sequence })
      .execute();
  }
}

export function loadDepartures(
  db: Database,
  schemeId: string,
  kebeleId: string,
  afterSequence: number,
): Promise<{ householdId: string; sequence: number }[]> {
  return db
    .selectFrom('departures')
    .select(['householdId', 'sequence'])
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .where('sequence', '>', afterSequence)
    .execute();
}
