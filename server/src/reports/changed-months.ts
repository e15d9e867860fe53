import { monthOf, startOfAddisDay, toInstant, type Report } from '@cbhi/domain';
import type { Database } from '../db';
import type { Span } from './scope';

/** The span's own months, and earlier ones that have changed since it began. The latest first. */
export async function loadChangedMonths(
  db: Database,
  schemeId: string,
  { from, to }: Span,
): Promise<Report['changedMonths']> {
  const rows = await db
    .selectFrom('lateChanges')
    .select(['day', 'changedAt'])
    .where('schemeId', '=', schemeId)
    .where('day', '<=', to)
    .where('changedAt', '>=', toInstant(startOfAddisDay(from)))
    .orderBy('changedAt')
    .execute();
  const latest = new Map(rows.map(({ day, changedAt }) => [monthOf(day), changedAt]));
  return [...latest]
    .map(([month, changedAt]) => ({ month, changedAt }))
    .sort((a, b) => b.month.localeCompare(a.month));
}
