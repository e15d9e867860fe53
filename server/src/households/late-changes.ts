import { addisDay, daysOfMonth, monthOf, toInstant, type IsoDate } from '@cbhi/domain';
import { chunksOf, type Database } from '../db';

/** Notes those of these days whose month has ended, since its report may have gone to the zone. */
export async function noteChangedDays(
  trx: Database,
  schemeId: string,
  days: readonly IsoDate[],
  now: number,
): Promise<void> {
  if (days.length === 0) return;
  const thisMonth = daysOfMonth(monthOf(addisDay(now)));
  const changedAt = toInstant(now);
  const past = [...new Set(days)].filter((day) => day < thisMonth.from);
  for (const some of chunksOf(past, 1000)) {
    await trx
      .insertInto('lateChanges')
      .values(some.map((day) => ({ schemeId, day, changedAt })))
      .onConflict((conflict) => conflict.columns(['schemeId', 'day']).doUpdateSet({ changedAt }))
      .execute();
  }
}
