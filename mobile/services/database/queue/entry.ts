import {
  readItem,
  valueOrThrow,
  type Action,
  type ActionKind,
  type IsoDate,
  type Period,
  type SyncItem,
} from '@cbhi/domain';
import type { QueueStatus, SyncState } from './status';

export interface NewEntry {
  /** Null for the end of the queue. A correction takes the place of the entry that it corrects. */
  position: number | null;
  id: string;
  householdId: string;
  kebeleId: string;
  kind: ActionKind;
  item: SyncItem;
  /** The period that the item's membership or cash is for, as the phone knew it at capture. */
  period: Period | null;
  day: IsoDate;
  /** These two name the record even after its household has left the phone. */
  headName: string;
  householdNumber: string;
}

/** A sync item, and what has become of it. */
export interface QueueEntry extends NewEntry {
  position: number;
  status: QueueStatus;
  /** Follows from `status`. */
  state: SyncState;
  /** The server's reason, or why the last try brought no answer. */
  error: string | null;
  /** The supervisor's reason for a rejection. */
  note: string | null;
  /** Tries in a row that brought no answer. */
  attempts: number;
  /** The server's signed proof that it accepted the item. */
  ack: string | null;
  /** When it was accepted, on `DeviceState.retentionClock`. */
  syncedAt: number | null;
}

/** Not archived. A query must say it in these words for SQLite to use the small index. */
export const OPEN = "status <> 'archived'";
export const UNSYNCED = `${OPEN} AND status <> 'accepted'`;

export function actionOf(entry: Pick<QueueEntry, 'item'>): Action {
  return valueOrThrow(readItem(entry.item));
}
