import {
  addisDayOf,
  cashOf,
  findById,
  headOf,
  isLive,
  liveMembership,
  sumCash,
  type Action,
  receiptKey,
  receiptsOf,
  receiptUseProblem,
  type ActionKind,
  type Household,
  type IsoDate,
  type CashKind,
  type Santim,
} from '@cbhi/domain';
import { cashInputOf } from '../capture/inputs';
import type { PaymentInput } from '../capture/recordPayment';
import type { Sql } from '../database/connection';
import { readHouseholdBefore, readHouseholds } from '../database/households';
import { countedOf } from '../database/householdView';
import { lookUp, lookupKeys } from '../database/indexes';
import { countPhotos, readPhotos, type Photo, type PhotoCounts } from '../database/photos';
import {
  actionOf,
  cashOn,
  isWithdrawable,
  MEANINGS,
  readEntry,
  readLatestSynced,
  readUnsynced,
  readUnsyncedOf,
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

/**
 * Households that were worked on that day, leaving out work that is held, refused or rejected. New and
 * renewed ones are counted from their memberships, as the server counts them, whichever phone made them.
 */
export function countDay(device: Device, kebeleId: string, day: IsoDate): Promise<DayCounts> {
  return device.db.read(async (sql) => {
    const households = await readHouseholds(sql, await lookUp(sql, lookupKeys.workday(day)));
    const sold = households
      .filter((household) => household.kebeleId === kebeleId)
      .flatMap((household) => countedOf(household).memberships.filter(isLive))
      .filter((one) => one.enrolledBy === device.userId && addisDayOf(one.enrolledAt) === day);
    const updates = (await summariseDay(sql, kebeleId, day)).filter(
      (entry) => UPDATES.includes(entry.kind) && !setbackOf(entry),
    );
    return {
      new: sold.filter(({ kind }) => kind === 'new').length,
      renewed: sold.filter(({ kind }) => kind === 'renewal').length,
      updated: new Set(updates.map((entry) => entry.householdId)).size,
    };
  });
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
  /** The head of the household whose payment has this entry's receipt number, where the phone knows it. */
  receiptHolder: string | undefined;
  /** The cash that would leave the book with this entry, and with an enrollment's later ones. */
  cash: { kind: CashKind; amount: Santim } | undefined;
}

async function receiptHolderOf(
  sql: Sql,
  { period }: QueueEntry,
  action: Action,
): Promise<string | undefined> {
  const cash = cashOf(action);
  if (!period || !cash?.receiptNumber) return undefined;
  const use = {
    periodId: period.id,
    receiptKey: receiptKey(cash.receiptNumber),
    paymentId: cash.id,
  };
  const ids = await lookUp(sql, lookupKeys.receipt(period.id, cash.receiptNumber));
  const holder = (await readHouseholds(sql, ids)).find((one) =>
    receiptUseProblem(use, receiptsOf(one)),
  );
  return holder && (headOf(holder)?.fullName ?? holder.householdNumber);
}

async function cashLeavingWith(sql: Sql, entry: QueueEntry): Promise<EntryView['cash']> {
  const entries = entry.kind === 'enroll' ? await readUnsyncedOf(sql, entry.householdId) : [entry];
  const { inHand } = sumCash(entries.flatMap((one) => cashOn(one) ?? []));
  if (inHand === 0) return undefined;
  const kind = entry.kind === 'handover' ? 'handover' : inHand < 0 ? 'refund' : 'receipt';
  return { kind, amount: Math.abs(inHand) };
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
      receiptHolder: correctable ? await receiptHolderOf(sql, entry, action) : undefined,
      cash: await cashLeavingWith(sql, entry),
    };
  });
}
