import {
  NO_PERIOD_ID,
  startOfAddisDay,
  sumCash,
  toInstant,
  type CashAmount,
  type CashTotals,
  type Period,
} from '@cbhi/domain';
import { sql } from 'kysely';
import { loadOtherAmounts } from '../cash';
import type { Database } from '../db';
import { givingWay } from './give-way';
import type { Span } from './scope';

/** By officer: what changed hands in the span, and what was in hand at its end. */
export async function loadCashBooks(
  db: Database,
  schemeId: string,
  { from, to }: Span,
  periods: readonly Period[],
): Promise<Map<string, CashTotals>> {
  const books = new Map<string, { earlier: CashAmount[]; within: CashAmount[] }>();
  const bookOf = (officerId: string) => {
    const book = books.get(officerId) ?? { earlier: [], within: [] };
    books.set(officerId, book);
    return book;
  };

  const start = toInstant(startOfAddisDay(from));
  for (const amount of await givingWay(() => loadOtherAmounts(db, schemeId, { to })))
    bookOf(amount.officerId)[amount.at < start ? 'earlier' : 'within'].push(amount);

  // The tallies have the accepted payments' cash added up already.
  const receipt = { kind: 'receipt', state: 'recorded' } as const;
  for (const periodId of [NO_PERIOD_ID, ...periods.map(({ id }) => id)]) {
    const sums = db
      .selectFrom('tallies')
      .select('officerId')
      .select(sql<number>`sum(case when day < ${from} then cash else 0 end)`.as('earlier'))
      .select(sql<number>`sum(cash)`.as('total'))
      .where('schemeId', '=', schemeId)
      .where('periodId', '=', periodId)
      .where('day', '<=', to)
      .groupBy(['kebeleId', 'officerId']);
    for (const { officerId, earlier, total } of await givingWay(() => sums.execute())) {
      bookOf(officerId).earlier.push({ ...receipt, amount: earlier });
      bookOf(officerId).within.push({ ...receipt, amount: total - earlier });
    }
  }

  return new Map(
    [...books].map(([officerId, { earlier, within }]) => [
      officerId,
      { ...sumCash(within), inHand: sumCash([...earlier, ...within]).inHand },
    ]),
  );
}
