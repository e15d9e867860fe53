import {
  toInstant,
  type CheckDetails,
  type ChecksPage,
  type ChecksQuery,
  type ListedCheck,
} from '@cbhi/domain';
import { sql } from 'kysely';
import { householdNames } from '../cash';
import { inScheme, insertRows, readSnapshot, type ChecksTable, type Database } from '../db';
import { checkRow } from '../households';
import type { Caller } from '../users';
import { findChecks } from './found-checks';
import { loadAuthorNames } from './names';

const CHECKS_PER_PAGE = 50;

// Spelt as in the two indexes, which SQLite would otherwise not use.
const IN_STATE = { open: sql<boolean>`seen_at is null`, seen: sql<boolean>`seen_at is not null` };

async function loadStoredIds(db: Database, schemeId: string, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('checks')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** A check that is found, not stored, gets its row only when it is seen. */
async function findUnseen(db: Database, schemeId: string, now: number): Promise<ChecksTable[]> {
  const rows = (await findChecks(db, schemeId, now)).map((check) => checkRow(schemeId, check));
  const seenIds = await loadStoredIds(
    db,
    schemeId,
    rows.map(({ id }) => id),
  );
  return rows.filter(({ id }) => !seenIds.has(id));
}

async function describe(
  db: Database,
  schemeId: string,
  rows: ChecksTable[],
): Promise<ListedCheck[]> {
  const householdsOf = (row: ChecksTable): { householdId: string }[] =>
    (JSON.parse(row.householdIds) as string[]).map((householdId) => ({ householdId }));
  const namesOf = await householdNames(db, schemeId, rows.flatMap(householdsOf));
  const nameOf = await loadAuthorNames(db, schemeId);
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    at: row.at,
    by: nameOf(row.userId),
    households: householdsOf(row).map((one) => {
      const { householdNumber = '', headName } = namesOf(one);
      return { id: one.householdId, number: householdNumber, headName };
    }),
    ...(JSON.parse(row.facts) as CheckDetails),
    seen: row.seenAt === null ? undefined : { by: nameOf(row.seenBy ?? ''), at: row.seenAt },
  }));
}

export function listChecks(
  db: Database,
  schemeId: string,
  { state, kind, page }: ChecksQuery,
  now: number,
): Promise<ChecksPage> {
  return readSnapshot(db, async (trx) => {
    const found = state === 'open' ? await findUnseen(trx, schemeId, now) : [];
    const stored = trx.selectFrom('checks').where('schemeId', '=', schemeId).where(IN_STATE[state]);
    const counted = await stored
      .select(['kind', (eb) => eb.fn.countAll().as('count')])
      .groupBy('kind')
      .execute();
    const counts: ChecksPage['counts'] = {};
    for (const row of counted) counts[row.kind] = Number(row.count);
    for (const row of found) counts[row.kind] = (counts[row.kind] ?? 0) + 1;

    const end = (page + 1) * CHECKS_PER_PAGE;
    const order = state === 'open' ? 'at' : 'seenAt';
    const newest = await (kind ? stored.where('kind', '=', kind) : stored)
      .selectAll()
      .orderBy(order, 'desc')
      .orderBy('id', 'desc')
      .limit(end + 1)
      .execute();
    const rows = [...newest, ...found.filter((row) => !kind || row.kind === kind)].sort((a, b) =>
      a[order] + a.id < b[order] + b.id ? 1 : -1,
    );
    const checks = await describe(trx, schemeId, rows.slice(end - CHECKS_PER_PAGE, end));
    return { checks, counts, more: rows.length > end };
  });
}

/** One that is seen already keeps who saw it first, and one that has gone away is passed over. */
export async function markSeen(
  db: Database,
  { schemeId, userId }: Caller,
  ids: string[],
  now: number,
): Promise<void> {
  const seen = { seenBy: userId, seenAt: toInstant(now) };
  const storedIds = await loadStoredIds(db, schemeId, ids);
  // Finding the others takes a year's receipts.
  const found = ids.every((id) => storedIds.has(id))
    ? []
    : await readSnapshot(db, (trx) => findUnseen(trx, schemeId, now));
  const rows = found.filter(({ id }) => ids.includes(id));
  await inScheme(db, schemeId, async (trx) => {
    await insertRows(trx, 'checks', rows, { skipExisting: true });
    await trx
      .updateTable('checks')
      .set(seen)
      .where('schemeId', '=', schemeId)
      .where('id', 'in', ids)
      .where('seenAt', 'is', null)
      .execute();
  });
}
