import { setTimeout as sleep } from 'node:timers/promises';
import {
  FIGURES,
  NO_PERIOD_ID,
  tallyChange,
  TallySheet,
  type CoverSource,
  type Household,
} from '@cbhi/domain';
import { sql } from 'kysely';
import { inScheme, insertRows, type Database } from '../db';
import { noteChangedDays } from './late-changes';
import type { Rewrite } from './lent-places';
import { HOUSEHOLD_COLUMNS, withChildren } from './load';

/** Long enough for the syncs that waited for one kebele's recount to finish before the next. */
const SYNC_GAP_MS = 50;
const KEY = ['schemeId', 'periodId', 'kebeleId', 'officerId', 'day'] as const;
const ADD_TO_STORED = Object.fromEntries(
  FIGURES.map((name) => [
    name,
    sql`${sql.ref(`tallies.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
  ]),
);

async function loadSources(
  trx: Database,
  schemeId: string,
  households: readonly Household[],
): Promise<Map<string, CoverSource>> {
  const ids = households
    .flatMap(({ members }) => members)
    .flatMap(({ keptCover }) => keptCover.map(({ membershipId }) => membershipId));
  if (ids.length === 0) return new Map();
  const rows = await trx
    .selectFrom('memberships')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.filter(({ imported }) => !imported).map((row) => [row.id, row]));
}

/** `changedAt` is null where the tallies only catch up with records that have not changed. */
async function addSheet(
  trx: Database,
  schemeId: string,
  sheet: TallySheet,
  changedAt: number | null,
): Promise<void> {
  const tallies = sheet.tallies();
  await insertRows(
    trx,
    'tallies',
    tallies.map((tally) => ({ schemeId, ...tally })),
    { onConflict: (conflict) => conflict.columns(KEY).doUpdateSet(ADD_TO_STORED) },
  );
  const days = tallies.flatMap(({ periodId, day }) => (periodId === NO_PERIOD_ID ? [] : day));
  if (changedAt !== null) await noteChangedDays(trx, schemeId, days, changedAt);
}

/** Takes the households as they were off the report's tallies, and adds them as they are. */
export async function saveTallies(
  trx: Database,
  schemeId: string,
  { loaded, changed }: Rewrite,
  now: number,
): Promise<void> {
  const before = new Map(loaded.map((household) => [household.id, household]));
  const sources = await loadSources(trx, schemeId, [...loaded, ...changed]);
  const sheet = new TallySheet();
  for (const after of changed) tallyChange(sheet, before.get(after.id), after, sources);
  await addSheet(trx, schemeId, sheet, now);
}

async function recountKebele(trx: Database, schemeId: string, kebeleId: string): Promise<void> {
  const asked = await trx
    .deleteFrom('recounts')
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .returning('changedAt')
    .executeTakeFirst();
  if (!asked) return;
  const rows = await trx
    .selectFrom('households')
    .select(HOUSEHOLD_COLUMNS)
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .execute();
  const households = await withChildren(trx, schemeId, rows);
  const sources = await loadSources(trx, schemeId, households);
  const stored = await trx
    .selectFrom('tallies')
    .select(['periodId', 'officerId', 'day', ...FIGURES])
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .execute();
  const sheet = new TallySheet();
  for (const { periodId, officerId, day, ...figures } of stored)
    sheet.add({ periodId, day, kebeleId, officerId }, figures, -1);
  for (const household of households) tallyChange(sheet, undefined, household, sources);
  await addSheet(trx, schemeId, sheet, asked.changedAt ? Date.parse(asked.changedAt) : null);
}

/**
 * Recounts the kebeles that an upgrade or a change of coverage has listed in `recounts`. Call it
 * before reading tallies. It takes one kebele at a time, so that phones can sync in between.
 */
export async function finishRecounts(db: Database, schemeId: string): Promise<void> {
  const due = await db
    .selectFrom('recounts')
    .select('kebeleId')
    .where('schemeId', '=', schemeId)
    .execute();
  for (const { kebeleId } of due) {
    await inScheme(db, schemeId, (trx) => recountKebele(trx, schemeId, kebeleId));
    await sleep(SYNC_GAP_MS);
  }
}
