import type { SyncItem } from '@cbhi/domain';
import type { Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { markSending, readUnsynced, wantsSending, type QueueEntry } from '../database/queue';

export interface Batch {
  /** As they were before `takeBatch` marked them. */
  entries: QueueEntry[];
  items: SyncItem[];
  /** Nothing else is ready to go after it. */
  last: boolean;
}

interface Candidate {
  entry: QueueEntry;
  /** The id of the household's previous unsynced item. */
  after: string | undefined;
  goes: boolean;
}

/**
 * An item behind a refused or held one is sent once, so that the server knows of its cash. After
 * that, sending it is pointless until the one before it has a chance of being accepted.
 */
function waitsItsTurn(entry: QueueEntry, previous: Candidate | undefined): boolean {
  if (entry.status !== 'blocked' || !previous) return false;
  return !(previous.goes && previous.entry.state === 'pending');
}

async function countResend(sql: Sql): Promise<number> {
  const resends = (await readDeviceState(sql)).resends + 1;
  await updateDeviceState(sql, { resends });
  return resends;
}

/** Picks the next items in order, leaving out those that this sync has `tried`, and marks them as sent. */
export async function takeBatch(
  sql: Sql,
  size: number,
  tried: ReadonlySet<string>,
): Promise<Batch> {
  const latestOfHousehold = new Map<string, Candidate>();
  const ready: Candidate[] = [];
  for (const entry of await readUnsynced(sql)) {
    // A discard neither waits for its household's other items nor holds them up.
    const inOrder = entry.kind !== 'discard';
    const previous = inOrder ? latestOfHousehold.get(entry.householdId) : undefined;
    const goes = !tried.has(entry.id) && wantsSending(entry) && !waitsItsTurn(entry, previous);
    const candidate = { entry, after: previous?.entry.id, goes };
    if (goes) ready.push(candidate);
    if (inOrder) latestOfHousehold.set(entry.householdId, candidate);
  }
  const taken = ready.slice(0, size);
  const entries = taken.map(({ entry }) => entry);
  await markSending(sql, entries);
  const isResend = ({ status }: QueueEntry): boolean => status !== 'unsent';
  const resend = entries.some(isResend) ? await countResend(sql) : undefined;
  return {
    entries,
    items: taken.map(({ entry, after }) => ({
      ...entry.item,
      after,
      ack: entry.ack ?? undefined,
      resend: isResend(entry) ? resend : undefined,
    })),
    last: taken.length === ready.length,
  };
}
