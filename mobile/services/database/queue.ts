import {
  isHoldReason,
  readItem,
  valueOrThrow,
  type Action,
  type ActionKind,
  type IsoDate,
  type Period,
  type SyncItem,
} from '@cbhi/domain';
import { putRows, type Sql, type SqlValue } from './connection';

export type SyncState = 'pending' | 'failed' | 'synced';

export interface QueueEntry {
  position: number;
  id: string;
  householdId: string;
  kebeleId: string;
  kind: ActionKind;
  item: SyncItem;
  /** The period that the item's membership or cash is for, as the phone held it at capture. */
  period: Period | null;
  day: IsoDate;
  /** These two name the record even after its household has left the phone. */
  headName: string;
  householdNumber: string;
  state: SyncState;
  /** Why it failed, or why the last try left it pending. */
  error: string | null;
  note: string | null;
  /** Tries that brought no verdict. */
  attempts: number;
  /** The server may have it, so it can no longer change. */
  sent: 0 | 1;
  ack: string | null;
  syncedAt: number | null;
  /** The server's copy of the household, as pulled, includes it. */
  settled: 0 | 1;
}

type Row = Omit<QueueEntry, 'item' | 'period'> & { item: string; period: string | null };
export type NewEntry = Omit<QueueEntry, 'position'> & { position: number | null };

export const MAX_ATTEMPTS = 5;

/** The fields of an entry that nobody has tried to send. */
export const UNTRIED = {
  state: 'pending',
  error: null,
  note: null,
  attempts: 0,
  sent: 0,
  ack: null,
  syncedAt: null,
  settled: 0,
} as const;

/** Every unsynced entry is unsettled; saying so lets SQLite use the small index. */
export const UNSYNCED = "settled = 0 AND state <> 'synced'";

/** `clauses` is a constant: values go in `params`. */
export async function readQueue(
  sql: Sql,
  clauses: string,
  ...params: SqlValue[]
): Promise<QueueEntry[]> {
  const rows = await sql.all<Row>(`SELECT * FROM queue WHERE ${clauses}`, ...params);
  return rows
    .map((row) => ({
      ...row,
      item: JSON.parse(row.item),
      period: JSON.parse(row.period ?? 'null'),
    }))
    .sort((a, b) => a.position - b.position);
}

export async function putEntries(sql: Sql, entries: NewEntry[]): Promise<void> {
  const columns = Object.keys(entries[0] ?? {}) as (keyof NewEntry)[];
  const rows = entries.map((entry) => columns.map((column) => entry[column]));
  await putRows(sql, 'queue', columns, rows);
}

export function actionOf(entry: Pick<QueueEntry, 'item'>): Action {
  return valueOrThrow(readItem(entry.item));
}

/** It failed on the way, so nobody knows whether the server has it. */
export function isUndelivered(entry: QueueEntry): boolean {
  return entry.state === 'failed' && entry.attempts >= MAX_ATTEMPTS;
}

/** The server has certainly not applied it, and no supervisor is about to. */
export function isWithdrawable(entry: QueueEntry): boolean {
  if (entry.state === 'pending') return entry.sent === 0;
  return entry.state === 'failed' && !isUndelivered(entry) && !isHoldReason(entry.error);
}
