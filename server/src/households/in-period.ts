import type { Household, Period } from '@cbhi/domain';
import type { Database } from '../db';
import { loadHouseholds } from './load';

const PAGE_SIZE = 200;

/**
 * The households that have a membership in a period. Only one
 * page is held at a time. Call it inside a snapshot.
 */
export async function* householdsInPeriod(
  db: Database,
  { id: periodId, schemeId }: Pick<Period, 'id' | 'schemeId'>,
): AsyncGenerator<Household[]> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string }[] = await db
      .selectFrom('households')
      .select('id')
      .where('schemeId', '=', schemeId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    const ids = rows.map(({ id }) => id);
    const households = await loadHouseholds(db, schemeId, ids);
    yield households.filter(({ memberships }) =>
      memberships.some((one) => one.periodId === periodId),
    );
    after = ids[PAGE_SIZE - 1];
  }
}
