import { lastYearsEnds, NO_PERIOD_ID, type Period } from '@cbhi/domain';
import type { Database } from '../db';
import { sumTallies, type TallySum } from '../households';
import { givingWay } from './give-way';
import type { Span } from './scope';

export interface Sums {
  within: TallySum[];
  toDate: TallySum[];
  lastYear: TallySum[];
}

/** One statement reads a whole period, so that a household that moves meanwhile counts once. */
const sum: typeof sumTallies = (...query) => givingWay(() => sumTallies(...query));

async function sumLastYear(db: Database, period: Period, periods: Period[]): Promise<TallySum[]> {
  const [from, to] = lastYearsEnds(period.coverageStart);
  const imported = await sum(db, { ...period, id: NO_PERIOD_ID }, { from, to });
  const last = periods.find(
    ({ coverageEnd, windowStart, status }) =>
      status !== 'draft' &&
      windowStart < period.windowStart &&
      from <= coverageEnd &&
      coverageEnd <= to,
  );
  return last ? [...imported, ...(await sum(db, last))] : imported;
}

export async function loadSums(db: Database, span: Span, periods: Period[]): Promise<Sums> {
  const { period, wholePeriod, from, to } = span;
  const toDate = period ? await sum(db, period, wholePeriod ? {} : { to }) : [];
  const lastYear = period ? await sumLastYear(db, period, periods) : [];
  if (wholePeriod) return { within: toDate, toDate, lastYear };
  const within: TallySum[] = [];
  for (const one of periods) within.push(...(await sum(db, one, { from, to })));
  return { within, toDate, lastYear };
}
