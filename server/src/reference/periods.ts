import { isDeepStrictEqual } from 'node:util';
import {
  firstProblem,
  periodProblems,
  PLAIN_TARIFF,
  periodSettingsSchema,
  RefusedError,
  toInstant,
} from '@cbhi/domain';
import type { Period, PeriodSettings, PeriodVersion, Role } from '@cbhi/domain';
import { bumpRevision, inScheme, repeatableIds, type Database } from '../db';
import { membershipsIn, moveCoverage } from './coverage';

const SETTINGS = periodSettingsSchema.keyof().options;

/** A whole new period, or changes to the one with this id. */
export type PeriodChange =
  | (Omit<PeriodSettings, keyof typeof PLAIN_TARIFF> &
      Partial<PeriodSettings> & { id?: undefined; version?: undefined })
  | (Partial<PeriodSettings> & { id: string; version?: number });

/** Oldest first. */
export async function loadPeriodVersions(db: Database, schemeId: string): Promise<PeriodVersion[]> {
  const rows = await db
    .selectFrom('periodVersions')
    .select(['id', 'schemeId', 'version', 'revision', 'savedAt', ...SETTINGS])
    .where('schemeId', '=', schemeId)
    .orderBy('revision')
    .execute();
  return rows.map((row) => ({
    ...row,
    bands: JSON.parse(row.bands),
    savedAt: Date.parse(row.savedAt),
  }));
}

async function currentPeriods(db: Database, schemeId: string): Promise<Period[]> {
  const latest = new Map<string, Period>();
  for (const { revision, savedAt, ...period } of await loadPeriodVersions(db, schemeId)) {
    latest.set(period.id, period);
  }
  return [...latest.values()].sort((a, b) => (a.windowStart < b.windowStart ? 1 : -1));
}

/** The latest window first. Only a supervisor sees drafts. */
export async function loadPeriods(
  db: Database,
  { schemeId, role }: { schemeId: string; role: Role },
): Promise<Period[]> {
  const periods = await currentPeriods(db, schemeId);
  return periods.filter((period) => role === 'supervisor' || period.status !== 'draft');
}

export function savePeriod(
  db: Database,
  { schemeId, userId }: { schemeId: string; userId: string },
  change: PeriodChange,
  now: number,
): Promise<Period> {
  return inScheme(db, schemeId, async (trx, scheme) => {
    const periods = await currentPeriods(trx, schemeId);
    const before = periods.find((period) => period.id === change.id);
    if (change.id !== undefined && !before) throw new RefusedError('not_found');

    const unchanged: Partial<PeriodSettings> = before ?? PLAIN_TARIFF;
    const settings = Object.fromEntries(
      SETTINGS.map((field) => [field, change[field] ?? unchanged[field]]),
    ) as unknown as PeriodSettings;
    // Ahead of the version check, so that a save repeated after a lost reply succeeds.
    if (before && SETTINGS.every((field) => isDeepStrictEqual(settings[field], before[field])))
      return before;
    if (change.version !== undefined && change.version !== before?.version) {
      throw new RefusedError('stale_version');
    }
    const others = periods.filter((period) => period !== before);
    const problem = firstProblem(periodProblems(settings, others));
    if (problem) throw new RefusedError(problem);
    if (before && settings.status === 'draft') {
      const used = await membershipsIn(trx, before).select('id').limit(1).executeTakeFirst();
      if (used) throw new RefusedError('period_in_use');
    }

    const idOf = await repeatableIds(trx);
    // No period is ever deleted, so their count makes each id new.
    const id = before?.id ?? idOf('period', schemeId, `${periods.length}`, settings.coverageStart);
    const period = { ...settings, id, schemeId, version: (before?.version ?? 0) + 1 };
    const revision = await bumpRevision(trx, schemeId);
    await trx
      .insertInto('periodVersions')
      .values({
        ...period,
        bands: JSON.stringify(period.bands),
        revision,
        savedAt: toInstant(now),
        savedBy: userId,
      })
      .execute();
    const moved =
      before &&
      (before.coverageStart !== period.coverageStart || before.coverageEnd !== period.coverageEnd);
    if (moved) await moveCoverage(trx, scheme, before, period, now);
    return period;
  });
}
