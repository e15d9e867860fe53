import { findById, RefusedError, type Eligible, type Period } from '@cbhi/domain';
import { inScheme, insertRows, type Database } from '../db';
import { loadPeriods } from '../reference';
import type { Caller } from '../users';

/** By kebele. `periods` are the one asked for and those before it, whose numbers carry forward. */
export async function loadEligible(
  db: Database,
  schemeId: string,
  periods: readonly Period[],
): Promise<Map<string, number | null>> {
  const rows = await db
    .selectFrom('eligibleHouseholds')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .execute();
  const oldestFirst = periods
    .toReversed()
    .flatMap(({ id }) => rows.filter(({ periodId }) => periodId === id));
  return new Map(oldestFirst.map(({ kebeleId, eligible }) => [kebeleId, eligible]));
}

/** Kebeles that are not named keep their numbers. */
export function saveEligible(
  db: Database,
  caller: Caller,
  periodId: string,
  kebeles: Eligible,
): Promise<void> {
  const { schemeId, kebeleIds } = caller;
  const latest = new Map(kebeles.map(({ id, eligible }) => [id, eligible]));
  return inScheme(db, schemeId, async (trx) => {
    const period = findById(await loadPeriods(trx, caller), periodId);
    if (!period || kebeles.some(({ id }) => !kebeleIds.includes(id)))
      throw new RefusedError('not_found');
    await trx
      .deleteFrom('eligibleHouseholds')
      .where('schemeId', '=', schemeId)
      .where('periodId', '=', periodId)
      .where('kebeleId', 'in', [...latest.keys()])
      .execute();
    await insertRows(
      trx,
      'eligibleHouseholds',
      [...latest].map(([kebeleId, eligible]) => ({ schemeId, periodId, kebeleId, eligible })),
    );
  });
}
