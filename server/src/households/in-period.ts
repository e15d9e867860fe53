import { findById, type Household, type Period } from '@cbhi/domain';
import type { Database } from '../db';
import { loadHouseholds } from './load';

const PAGE_SIZE = 200;

type PeriodKey = Pick<Period, 'id' | 'schemeId'>;

function keptCoverSources({ members }: Household): string[] {
  return members.flatMap(({ keptCover }) => keptCover.map(({ membershipId }) => membershipId));
}

async function keepThoseInPeriod(
  db: Database,
  { id: periodId, schemeId }: PeriodKey,
  households: Household[],
): Promise<Household[]> {
  const sources = await db
    .selectFrom('memberships')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where('periodId', '=', periodId)
    .where('id', 'in', households.flatMap(keptCoverSources))
    .execute();
  return households.filter(
    (household) =>
      household.memberships.some((one) => one.periodId === periodId) ||
      keptCoverSources(household).some((id) => findById(sources, id)),
  );
}

/**
 * The households that have a membership in a period, or a member who brought its cover from another
 * household. Only one page is held at a time. Call it inside a snapshot.
 */
export async function* householdsInPeriod(
  db: Database,
  period: PeriodKey,
): AsyncGenerator<Household[]> {
  const { schemeId } = period;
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
    yield keepThoseInPeriod(db, period, await loadHouseholds(db, schemeId, ids));
    after = ids[PAGE_SIZE - 1];
  }
}
