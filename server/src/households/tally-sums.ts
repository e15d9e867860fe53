import { FIGURES, type Figures, type IsoDate } from '@cbhi/domain';
import { sql } from 'kysely';
import type { Database } from '../db';

export type TallySum = Figures & { kebeleId: string; officerId: string };

const SUMS = FIGURES.map((name) => sql<number>`sum(${sql.ref(name)})`.as(name));

/** A period's figures for each kebele and officer, over all of its days or some. */
export async function sumTallies(
  db: Database,
  { schemeId, id: periodId }: { schemeId: string; id: string },
  { from, to }: { from?: IsoDate; to?: IsoDate } = {},
): Promise<TallySum[]> {
  let query = db
    .selectFrom('tallies')
    .select(['kebeleId', 'officerId', ...SUMS])
    .where('schemeId', '=', schemeId)
    .where('periodId', '=', periodId)
    .groupBy(['kebeleId', 'officerId']);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  return query.execute();
}
