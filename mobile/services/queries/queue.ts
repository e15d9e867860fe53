import {
  cashOf,
  findById,
  liveMembership,
  type Action,
  type ActionKind,
  type Household,
  type IsoDate,
} from '@cbhi/domain';
import { cashInputOf } from '../capture/inputs';
import type { PaymentInput } from '../capture/recordPayment';
import { readHouseholdBefore } from '../database/households';
import { countPhotos, readPhotos, type Photo, type PhotoCounts } from '../database/photos';
import {
  actionOf,
  isWithdrawable,
  MEANINGS,
  readEntry,
  readLatestSynced,
  readUnsynced,
  setbackOf,
  summariseDay,
  summariseUnsynced,
  type QueueEntry,
} from '../database/queue';
import type { Device } from '../device';

const RECENT_SYNCED = 50;
const UPDATES: ActionKind[] = [
  'addMember',
  'updateMember',
  'removeMember',
  'restoreMember',
  'changeHead',
  'updateHousehold',
];

export interface QueueCounts extends PhotoCounts {
  /** Pending and failed together. A discard counts until the server has heard of it. */
  unsynced: number;
  failed: number;
}

export function countQueue(device: Device): Promise<QueueCounts> {
  return device.db.read(async (sql) => {
    const entries = await summariseUnsynced(sql);
    const failed = entries.filter(({ status }) => MEANINGS[status].state === 'failed');
    return { unsynced: entries.length, failed: failed.length, ...(await countPhotos(sql)) };
  });
}

export interface DayCounts {
  new: number;
  renewed: number;
  /** Households, however many of their details changed. */
  updated: number;
}

/** Households that were worked on that day, leaving out work that is held, refused or rejected. */
export async function countDay(device: Device, kebeleId: string, day: IsoDate): Promise<DayCounts> {
  const entries = await device.db.read((sql) => summariseDay(sql, kebeleId, day));
  const householdsWith = (kinds: ActionKind[]): number => {
    const counting = entries.filter((entry) => kinds.includes(entry.kind) && !setbackOf(entry));
    return new Set(counting.map((entry) => entry.householdId)).size;
  };
  return {
    new: householdsWith(['enroll']),
    renewed: householdsWith(['renew']),
    updated: householdsWith(UPDATES),
  };
}

/** Failed records first, then pending ones, then the latest that synced. */
export function listQueue(device: Device): Promise<QueueEntry[]> {
  return device.db.read(async (sql) => {
    const unsynced = await readUnsynced(sql);
    const synced = await readLatestSynced(sql, RECENT_SYNCED);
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
    const entry = await readEntry(sql, itemId);
    if (!entry) return null;
    const action = actionOf(entry);
    const before = await readHouseholdBefore(sql, entry, device.userId);
    const canWithdraw = isWithdrawable(entry);
    const correctable = canWithdraw && entry.status !== 'rejected';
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
