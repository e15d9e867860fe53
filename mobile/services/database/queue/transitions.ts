import { DAY_MS, type ItemResult, type Problem } from '@cbhi/domain';
import { IN_LIST, putRows, type Sql } from '../connection';
import { OPEN, UNSYNCED, type NewEntry, type QueueEntry } from './entry';
import { MAX_ATTEMPTS, statusAfter } from './status';

/** Accepted items are kept this long, to be sent again if a restore loses them. */
const RETENTION_MS = 90 * DAY_MS;

const NEW_COLUMNS = [
  'position',
  'id',
  'householdId',
  'kebeleId',
  'kind',
  'item',
  'period',
  'day',
  'headName',
  'householdNumber',
] as const;

function idsOf(entries: Pick<QueueEntry, 'id'>[]): string {
  return JSON.stringify(entries.map(({ id }) => id));
}

/** → unsent. An entry in the same position is replaced. */
export function addEntries(sql: Sql, entries: NewEntry[]): Promise<void> {
  const rows = entries.map((entry) => [...NEW_COLUMNS.map((name) => entry[name]), 'unsent', 0]);
  return putRows(sql, 'queue', [...NEW_COLUMNS, 'status', 'attempts'], rows);
}

/**
 * unsent → sent, refused or rejected → rechecking. This commits before the request leaves. Otherwise the officer
 * could correct an item that the server is accepting at that moment, and its cash would count twice.
 */
export async function markSending(sql: Sql, entries: QueueEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `UPDATE queue SET status = iif(status = 'unsent', 'sent', 'rechecking')
     WHERE status IN ('unsent', 'refused', 'rejected') AND id ${IN_LIST}`,
    idsOf(entries),
  );
}

/** → whatever the server answered. */
export async function recordResults(
  sql: Sql,
  results: ItemResult[],
  retentionClock: number,
): Promise<void> {
  if (results.length === 0) return;
  const rows = results.map((result) => {
    const { id, state, error, note, ack, householdNumber } = result;
    const syncedAt = state === 'synced' ? retentionClock : null;
    return [id, statusAfter(result), error, note, ack, householdNumber, syncedAt];
  });
  // An update, not an insert: the officer may have withdrawn an entry while it was on its way.
  await sql.run(
    `UPDATE queue SET status = value ->> 1, error = value ->> 2, note = value ->> 3, attempts = 0,
       ack = coalesce(value ->> 4, ack), householdNumber = coalesce(value ->> 5, householdNumber),
       syncedAt = value ->> 6
     FROM json_each(?) WHERE queue.id = value ->> 0`,
    JSON.stringify(rows),
  );
}

/** sent, blocked → sent, or undelivered at the fifth try. `tries` is how many this one counts for. */
export async function recordNoAnswer(
  sql: Sql,
  entries: QueueEntry[],
  problem: Problem,
  tries = 1,
): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `UPDATE queue SET attempts = attempts + ?, error = ?,
       status = iif(attempts + ? >= ${MAX_ATTEMPTS}, 'undelivered', 'sent')
     WHERE status IN ('sent', 'blocked') AND id ${IN_LIST}`,
    tries,
    problem,
    tries,
    idsOf(entries),
  );
}

/** undelivered → sent, with five tries again. Returns whether any entry had used one. */
export async function restartAttempts(sql: Sql): Promise<boolean> {
  const restarted = await sql.all(
    `UPDATE queue SET status = 'sent', error = NULL, attempts = 0
     WHERE ${OPEN} AND attempts > 0 RETURNING id`,
  );
  return restarted.length > 0;
}

async function archive(sql: Sql, condition: string, ...lists: string[]): Promise<string[]> {
  const rows = await sql.all<{ householdId: string }>(
    `UPDATE queue SET status = 'archived' WHERE ${OPEN} AND status = 'accepted' AND (${condition})
     RETURNING householdId`,
    ...lists,
  );
  return rows.map((row) => row.householdId);
}

/**
 * accepted → archived, for kebeles that are now up to date. Returns the households. A household may
 * have moved since the work was done, so the kebele that it is in now counts too.
 */
export function archiveInKebeles(sql: Sql, kebeleIds: string[]): Promise<string[]> {
  const list = JSON.stringify(kebeleIds);
  const presentKebele = '(SELECT kebeleId FROM households WHERE households.id = householdId)';
  return archive(sql, `kebeleId ${IN_LIST} OR ${presentKebele} ${IN_LIST}`, list, list);
}

/** accepted → archived, for households that are leaving the phone. */
export async function archiveInHouseholds(sql: Sql, householdIds: string[]): Promise<void> {
  await archive(sql, `householdId ${IN_LIST}`, JSON.stringify(householdIds));
}

/**
 * After a restore the server may have forgotten any of its answers, so everything is asked again.
 * Work that gave no cover before gives none while it waits.
 */
export async function askAllAgain(sql: Sql): Promise<void> {
  await sql.run("UPDATE queue SET status = 'rechecking' WHERE status IN ('refused', 'rejected')");
  await sql.run(
    `UPDATE queue SET status = 'sent', error = NULL, attempts = 0
     WHERE status NOT IN ('unsent', 'held', 'rechecking')`,
  );
}

/** After a merge, unsynced work belongs to the household that was kept. */
export async function moveUnsynced(sql: Sql, fromId: string, toId: string): Promise<void> {
  await sql.run(
    `UPDATE queue SET householdId = ? WHERE ${UNSYNCED} AND kind <> 'enroll' AND householdId = ?`,
    toId,
    fromId,
  );
}

export async function deleteEntries(sql: Sql, entries: QueueEntry[]): Promise<void> {
  await sql.run(`DELETE FROM queue WHERE id ${IN_LIST}`, idsOf(entries));
}

export async function deleteOldArchived(sql: Sql, retentionClock: number): Promise<void> {
  await sql.run(
    "DELETE FROM queue WHERE status = 'archived' AND syncedAt < ?",
    retentionClock - RETENTION_MS,
  );
}

/**
 * At sign-out. Whatever the server once accepted stays, also while it waits to be sent again after a
 * restore: this phone may have the only copy.
 */
export async function deleteNeverAccepted(sql: Sql): Promise<void> {
  await sql.run(`DELETE FROM queue WHERE ${UNSYNCED} AND ack IS NULL AND syncedAt IS NULL`);
  await sql.run("UPDATE queue SET status = 'archived' WHERE status = 'accepted'");
}
