import {
  isHoldReason,
  isProvisional,
  type ItemResult,
  type Problem,
  type SyncItem,
} from '@cbhi/domain';
import { IN_LIST, type Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import {
  isUndelivered,
  isWithdrawable,
  MAX_ATTEMPTS,
  readQueue,
  UNSYNCED,
  type QueueEntry,
} from '../database/queue';

export interface Batch {
  entries: QueueEntry[];
  items: SyncItem[];
  /** Nothing else is ready to go after it. */
  last: boolean;
}

function isReady(
  entry: QueueEntry,
  previous: QueueEntry | undefined,
  previousGoes: boolean,
): boolean {
  // These wait on the server's side, and asking again is how the phone learns the outcome.
  if (entry.state === 'failed')
    return !isUndelivered(entry) && (isHoldReason(entry.error) || isProvisional(entry.error));
  // A held-back item goes once, so that the server knows of its cash, and then waits for its turn.
  return entry.error !== 'blocked' || !previous || (previous.state === 'pending' && previousGoes);
}

async function countResend(sql: Sql): Promise<number> {
  const resends = (await readDeviceState(sql)).resends + 1;
  await updateDeviceState(sql, { resends });
  return resends;
}

/** Picks the next items in order and freezes them, before the request leaves. */
export async function takeBatch(
  sql: Sql,
  size: number,
  tried: ReadonlySet<string>,
): Promise<Batch> {
  const latest = new Map<string, { entry: QueueEntry; goes: boolean }>();
  const ready: { entry: QueueEntry; after: string | undefined }[] = [];
  for (const entry of await readQueue(sql, UNSYNCED)) {
    const previous = entry.kind === 'discard' ? undefined : latest.get(entry.householdId);
    const goes = !tried.has(entry.id) && isReady(entry, previous?.entry, previous?.goes ?? false);
    if (goes) ready.push({ entry, after: previous?.entry.id });
    if (entry.kind !== 'discard') latest.set(entry.householdId, { entry, goes });
  }
  const taken = ready.slice(0, size);
  // A provisional refusal may turn into an acceptance, so it too is frozen until the new verdict comes.
  const openIds = taken.filter(({ entry }) => isWithdrawable(entry)).map(({ entry }) => entry.id);
  if (openIds.length > 0) {
    await sql.run(
      `UPDATE queue SET sent = 1, state = 'pending' WHERE id ${IN_LIST}`,
      JSON.stringify(openIds),
    );
  }
  const resend = taken.some(({ entry }) => entry.sent) ? await countResend(sql) : undefined;
  return {
    entries: taken.map(({ entry }) => entry),
    items: taken.map(({ entry, after }) => ({
      ...entry.item,
      after,
      ack: entry.ack ?? undefined,
      resend: entry.sent ? resend : undefined,
    })),
    last: taken.length === ready.length,
  };
}

/** A try that brought no verdict. A `final` one ends the retries at once. */
export async function recordAttempt(
  sql: Sql,
  entries: QueueEntry[],
  problem: Problem,
  final = false,
): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `UPDATE queue SET attempts = attempts + ?, error = ?, state = iif(attempts + ? >= ?, 'failed', 'pending')
     WHERE state = 'pending' AND id ${IN_LIST}`,
    final ? MAX_ATTEMPTS : 1,
    problem,
    final ? MAX_ATTEMPTS : 1,
    MAX_ATTEMPTS,
    JSON.stringify(entries.map((entry) => entry.id)),
  );
}

/** Gives items and photos that ran out of attempts their five again. */
export async function restartAttempts(sql: Sql): Promise<void> {
  await sql.run(
    `UPDATE queue SET state = 'pending', error = NULL, attempts = 0 WHERE ${UNSYNCED} AND attempts > 0`,
  );
  await sql.run('UPDATE photos SET attempts = 0 WHERE attempts > 0');
}

/** Records the server's verdicts, and returns the entries that it gave none for. */
export async function recordResults(
  sql: Sql,
  entries: QueueEntry[],
  results: ItemResult[],
  now: number,
): Promise<QueueEntry[]> {
  const byId = new Map(results.map((result) => [result.id, result]));
  const verdicts = entries.flatMap(({ id }) => {
    const result = byId.get(id);
    if (!result) return [];
    const { error, note, ack, householdNumber } = result;
    const state = error === 'blocked' ? 'pending' : result.state;
    return [[id, state, error, note, ack, householdNumber, state === 'synced' ? now : null]];
  });
  if (verdicts.length > 0) {
    // An update, not a replacement: the officer may have withdrawn an entry while it was in flight.
    await sql.run(
      `UPDATE queue SET state = value ->> 1, error = value ->> 2, note = value ->> 3, attempts = 0,
         ack = coalesce(value ->> 4, ack), householdNumber = coalesce(value ->> 5, householdNumber),
         syncedAt = value ->> 6
       FROM json_each(?) WHERE queue.id = value ->> 0`,
      JSON.stringify(verdicts),
    );
  }
  return entries.filter((entry) => !byId.has(entry.id));
}
