import type { IsoDate } from '@cbhi/domain';
import { IN_LIST, type Sql, type SqlValue } from '../connection';
import { OPEN, UNSYNCED, type QueueEntry } from './entry';
import { MEANINGS } from './status';

type Row = Omit<QueueEntry, 'item' | 'period' | 'state'> & { item: string; period: string | null };

/** Oldest first. */
async function select(sql: Sql, clauses: string, ...params: SqlValue[]): Promise<QueueEntry[]> {
  const rows = await sql.all<Row>(`SELECT * FROM queue WHERE ${clauses}`, ...params);
  return rows
    .map((row) => ({
      ...row,
      state: MEANINGS[row.status].state,
      item: JSON.parse(row.item),
      period: JSON.parse(row.period ?? 'null'),
    }))
    .sort((a, b) => a.position - b.position);
}

export function readEveryEntry(sql: Sql): Promise<QueueEntry[]> {
  return select(sql, 'TRUE');
}

export async function readEntry(sql: Sql, id: string): Promise<QueueEntry | undefined> {
  return (await select(sql, 'id = ?', id))[0];
}

/** Everything that the server has not accepted. */
export function readUnsynced(sql: Sql): Promise<QueueEntry[]> {
  return select(sql, UNSYNCED);
}

/** The household's records that the server has not accepted. */
export function readUnsyncedOf(sql: Sql, householdId: string): Promise<QueueEntry[]> {
  return select(sql, `${UNSYNCED} AND kind <> 'discard' AND householdId = ?`, householdId);
}

/** The records that the server's copies of these households, as last pulled, do not include. */
export function readUnarchivedOf(sql: Sql, householdIds: string[]): Promise<QueueEntry[]> {
  const list = JSON.stringify(householdIds);
  return select(sql, `${OPEN} AND kind <> 'discard' AND householdId ${IN_LIST}`, list);
}

export function readLatestSynced(sql: Sql, limit: number): Promise<QueueEntry[]> {
  return select(
    sql,
    `status IN ('accepted', 'archived') AND kind <> 'discard' ORDER BY position DESC LIMIT ?`,
    limit,
  );
}

/** The newest records, newest first. */
export async function readLatest(sql: Sql, limit: number): Promise<QueueEntry[]> {
  return (await select(sql, "kind <> 'discard' ORDER BY position DESC LIMIT ?", limit)).reverse();
}

export async function readLastEnrollment(
  sql: Sql,
  kebeleId: string,
): Promise<QueueEntry | undefined> {
  const clauses = "kind = 'enroll' AND kebeleId = ? ORDER BY position DESC LIMIT 1";
  return (await select(sql, clauses, kebeleId))[0];
}

/** Enough to count and to tell whose work is waiting, without reading the items. */
export function summariseUnsynced(sql: Sql): Promise<Pick<QueueEntry, 'householdId' | 'status'>[]> {
  return sql.all(`SELECT householdId, status FROM queue WHERE ${UNSYNCED}`);
}

export function summariseDay(
  sql: Sql,
  kebeleId: string,
  day: IsoDate,
): Promise<Pick<QueueEntry, 'householdId' | 'kind' | 'status'>[]> {
  return sql.all(
    'SELECT householdId, kind, status FROM queue WHERE day = ? AND kebeleId = ?',
    day,
    kebeleId,
  );
}

/** Those of these households for which the queue has a record, archived ones included. */
export async function householdsInQueue(sql: Sql, householdIds: string[]): Promise<Set<string>> {
  const rows = await sql.all<{ householdId: string }>(
    `SELECT DISTINCT householdId FROM queue WHERE kind <> 'discard' AND householdId ${IN_LIST}`,
    JSON.stringify(householdIds),
  );
  return new Set(rows.map((row) => row.householdId));
}

/** Whether any item names this record. It reads every item, so it is too slow to call often. */
export async function isNamedInQueue(sql: Sql, recordId: string): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM queue WHERE instr(item, ?) LIMIT 1', recordId)).length > 0;
}

export async function isQueueEmpty(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM queue LIMIT 1')).length === 0;
}
