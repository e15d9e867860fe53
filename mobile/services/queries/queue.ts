import {
  cashOf,
  findById,
  liveMembership,
  type Action,
  type Household,
  type IsoDate,
} from '@cbhi/domain';
import { cashInputOf } from '../capture/inputs';
import type { PaymentInput } from '../capture/recordPayment';
import { readHouseholdBefore } from '../database/households';
import { readPhotos, type Photo } from '../database/photos';
import { actionOf, isWithdrawable, readQueue, UNSYNCED, type QueueEntry } from '../database/queue';
import type { Device } from '../device';

const RECENT_SYNCED = 50;
// A discard is a note to the server, not a record that the officer made.
const RECORDS = "kind <> 'discard'";

export interface QueueCounts {
  /** Pending and failed together. */
  unsynced: number;
  failed: number;
  photosWaiting: number;
  photosMissing: number;
}

export async function countQueue(device: Device): Promise<QueueCounts> {
  const [counts] = await device.db.read((sql) =>
    sql.all<QueueCounts>(
      `SELECT count(*) AS unsynced, count(*) FILTER (WHERE state = 'failed') AS failed,
         (SELECT count(*) FROM photos WHERE state = 'waiting') AS photosWaiting,
         (SELECT count(*) FROM photos WHERE state = 'missing') AS photosMissing
       FROM queue WHERE ${UNSYNCED} AND ${RECORDS}`,
    ),
  );
  return counts as QueueCounts;
}

export interface DayCounts {
  new: number;
  renewed: number;
  /** Households, however many of their details changed. */
  updated: number;
}

export async function countDay(device: Device, kebeleId: string, day: IsoDate): Promise<DayCounts> {
  const [counts] = await device.db.read((sql) =>
    sql.all<DayCounts>(
      `SELECT count(*) FILTER (WHERE kind = 'enroll') AS new, count(*) FILTER (WHERE kind = 'renew') AS renewed,
         count(DISTINCT householdId)
           FILTER (WHERE kind IN ('addMember', 'updateMember', 'removeMember', 'updateHousehold')) AS updated
       FROM queue WHERE day = ? AND kebeleId = ?`,
      day,
      kebeleId,
    ),
  );
  return counts as DayCounts;
}

/** Failed records first, then pending ones, then the latest that synced. */
export function listQueue(device: Device): Promise<QueueEntry[]> {
  return device.db.read(async (sql) => {
    const unsynced = await readQueue(sql, `${UNSYNCED} AND ${RECORDS}`);
    const synced = await readQueue(
      sql,
      `state = 'synced' AND ${RECORDS} ORDER BY position DESC LIMIT ?`,
      RECENT_SYNCED,
    );
    return [
      ...unsynced.filter((entry) => entry.state === 'failed'),
      ...unsynced.filter((entry) => entry.state === 'pending'),
      ...synced.reverse(),
    ];
  });
}

export interface EntryView {
  entry: QueueEntry;
  action: Action;
  /** The household as it would be without this entry, which is what a correction starts from. */
  before: Household | undefined;
  photos: Photo[];
  canWithdraw: boolean;
  canCorrect: boolean;
  /** Set when another membership won the period: pass it to `recordPayment` as a correction. */
  movablePayment: PaymentInput | undefined;
}

function movablePaymentOf(
  entry: QueueEntry,
  action: Action,
  before: Household | undefined,
): PaymentInput | undefined {
  if (!before || !entry.period || !cashOf(action)) return undefined;
  const lostItsMembership =
    action.kind === 'renew' ||
    (action.kind === 'pay' && !findById(before.memberships, action.payload.membershipId));
  const winner = liveMembership(before, entry.period.id);
  if (!lostItsMembership || !winner) return undefined;
  return { householdId: before.id, membershipId: winner.id, ...cashInputOf(action) };
}

export function viewEntry(device: Device, itemId: string): Promise<EntryView | null> {
  return device.db.read(async (sql) => {
    const [entry] = await readQueue(sql, 'id = ?', itemId);
    if (!entry) return null;
    const action = actionOf(entry);
    const before = await readHouseholdBefore(sql, entry, device.userId);
    const canWithdraw = isWithdrawable(entry);
    const correctable = canWithdraw && entry.error !== 'rejected';
    const beaten =
      action.kind === 'renew' && before && liveMembership(before, action.payload.periodId);
    return {
      entry,
      action,
      before,
      photos: await readPhotos(sql, entry.householdId),
      canWithdraw,
      canCorrect: correctable && !beaten && (action.kind === 'enroll') === (before === undefined),
      movablePayment: correctable ? movablePaymentOf(entry, action, before) : undefined,
    };
  });
}
