import type { Household } from '@cbhi/domain';
import { IN_LIST, putRows, type Sql } from './connection';
import { readDeviceState } from './deviceState';
import { applyEntries, viewOf, type PhoneHousehold } from './householdView';
import { indexHouseholds, unindexHouseholds } from './indexes';
import { readUnarchivedOf, type QueueEntry } from './queue';

interface Row {
  id: string;
  /** Pulled before the last restore, and not since. */
  stale: 0 | 1;
  base: string | null;
  view: string | null;
}

function parse(json: string | null | undefined): Household | undefined {
  return json ? JSON.parse(json) : undefined;
}

/** Households as the officer sees them, in the order asked for. */
export async function readHouseholds(sql: Sql, ids: string[]): Promise<PhoneHousehold[]> {
  const rows = await sql.all<{ json: string }>(
    `SELECT coalesce(view, base) AS json
     FROM json_each(?) AS wanted JOIN households ON households.id = wanted.value ORDER BY wanted.key`,
    JSON.stringify(ids),
  );
  return rows.map((row) => JSON.parse(row.json));
}

/** Follows a merge to the household that the family is in now. */
export async function readHousehold(sql: Sql, id: string): Promise<PhoneHousehold | undefined> {
  const [household] = await readHouseholds(sql, [id]);
  return household?.mergedInto ? readHousehold(sql, household.mergedInto) : household;
}

/** The household as it would be without this entry and those after it. */
export async function readHouseholdBefore(
  sql: Sql,
  entry: QueueEntry,
  userId: string,
): Promise<Household | undefined> {
  const { householdId, position } = entry;
  const [row] = await sql.all<Row>('SELECT base FROM households WHERE id = ?', householdId);
  const entries = await readUnarchivedOf(sql, [householdId]);
  const earlier = entries.filter((other) => other.position < position);
  return applyEntries(parse(row?.base), earlier, userId);
}

export interface Rebuilt {
  /** What the officer saw before, when it included work of their own. */
  shown: Household | undefined;
  household: Household;
}

/**
 * Takes in any server copies, then works out anew what the officer sees of those and of
 * `changedIds`, so a pull can never overwrite unsent work.
 */
export async function rebuildHouseholds(
  sql: Sql,
  userId: string,
  changedIds: string[],
  pulled: Household[] = [],
): Promise<Rebuilt[]> {
  const pulledById = new Map(pulled.map((household) => [household.id, household]));
  const ids = [...new Set([...changedIds, ...pulledById.keys()])];
  if (ids.length === 0) return [];
  const list = JSON.stringify(ids);
  const stored = await sql.all<Row>(
    `SELECT id, stale, base, view FROM households WHERE id ${IN_LIST}`,
    list,
  );
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const entriesById = new Map<string, QueueEntry[]>();
  for (const entry of await readUnarchivedOf(sql, ids)) {
    entriesById.set(entry.householdId, [...(entriesById.get(entry.householdId) ?? []), entry]);
  }

  const rebuilt: Rebuilt[] = [];
  const rows: unknown[][] = [];
  const goneIds: string[] = [];
  for (const id of ids) {
    const row = storedById.get(id);
    const base = pulledById.get(id) ?? parse(row?.base);
    const household = viewOf(base, entriesById.get(id) ?? [], userId);
    if (!household) {
      goneIds.push(id);
      continue;
    }
    const stale = pulledById.has(id) ? 0 : (row?.stale ?? 0);
    rows.push([id, household.kebeleId, stale, base ?? null, household === base ? null : household]);
    rebuilt.push({ shown: parse(row?.view), household });
  }

  if (stored.length > 0) await unindexHouseholds(sql, [...storedById.keys()]);
  if (goneIds.length > 0)
    await sql.run(`DELETE FROM households WHERE id ${IN_LIST}`, JSON.stringify(goneIds));
  await putRows(sql, 'households', ['id', 'kebeleId', 'stale', 'base', 'view'], rows);
  await indexHouseholds(
    sql,
    rebuilt.map(({ household }) => household),
    userId,
  );
  return rebuilt;
}

// A whole kebele at once could run a cheap phone out of memory.
const REBUILT_AT_ONCE = 500;

/** Works out every view and every row of the derived tables again, from the server's copies and the queue. */
export async function rebuildEveryHousehold(sql: Sql): Promise<void> {
  const rows = await sql.all<{ id: string }>('SELECT id FROM households');
  if (rows.length === 0) return;
  const { profile } = await readDeviceState(sql);
  for (let start = 0; start < rows.length; start += REBUILT_AT_ONCE) {
    const ids = rows.slice(start, start + REBUILT_AT_ONCE).map(({ id }) => id);
    await rebuildHouseholds(sql, profile.id, ids);
  }
}

/** Spares a rebuild when the newest entry has just been applied to what the officer saw. */
export async function showHousehold(
  sql: Sql,
  userId: string,
  household: Household,
  before: Household | undefined,
): Promise<void> {
  if (before) await unindexHouseholds(sql, [household.id]);
  await sql.run(
    `INSERT INTO households (id, kebeleId, stale, view) VALUES (?, ?, 0, ?)
     ON CONFLICT (id) DO UPDATE SET view = excluded.view`,
    household.id,
    household.kebeleId,
    JSON.stringify(household),
  );
  await indexHouseholds(sql, [household], userId);
}

/** Drops the server's copy of each. A household stays only if the phone's own work makes one. */
export async function forgetServerCopies(sql: Sql, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const list = JSON.stringify(ids);
  await sql.run(`UPDATE households SET base = NULL, stale = 0 WHERE id ${IN_LIST}`, list);
  await rebuildHouseholds(sql, userId, ids);
}

export async function markEveryHouseholdStale(sql: Sql): Promise<void> {
  await sql.run('UPDATE households SET stale = 1');
}

export async function listStaleHouseholds(sql: Sql, kebeleIds: string[]): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM households WHERE stale = 1 AND kebeleId ${IN_LIST}`,
    JSON.stringify(kebeleIds),
  );
  return rows.map((row) => row.id);
}
