import {
  DAY_MS,
  handoverSheetOf,
  isAcceptedCash,
  newestFirst,
  oneEntryEach,
  receiptGaps,
  sumCash,
  toInstant,
  type CashEntry,
  type CashTotals,
  type HandoverSheet,
  type ReceiptGap,
  type Santim,
} from '@cbhi/domain';
import {
  readCashAmounts,
  readCashChangedSince,
  readCashEntries,
  readNewestCashEntries,
  readNewestReceiptNumbers,
} from '../database/cashEntries';
import type { Sql } from '../database/connection';
import { readDeviceState } from '../database/deviceState';
import { readHousehold } from '../database/households';
import { cashOn, readEntry, readUnsynced } from '../database/queue';
import type { Device } from '../device';

const CHANGES_SHOWN_MS = 14 * DAY_MS;
// An officer may go back to an unfinished receipt book, whose numbers then fill what looks like a gap.
const RECEIPTS_BEYOND_PAGE = 200;
export const WHOLE_BOOK = 1_000_000;

function serverKnowsBetter(stored: CashEntry | undefined, own: CashEntry): boolean {
  if (!stored) return false;
  if (own.state === 'discarded') return isAcceptedCash(stored) || stored.state === 'held';
  // The officer gave this very item up on another phone.
  return isAcceptedCash(stored) || (stored.state === 'discarded' && stored.itemId === own.itemId);
}

/** The cash in the queue, each entry of which takes the place of the server's with its id. */
async function readQueuedCash(sql: Sql): Promise<CashEntry[]> {
  const queued = oneEntryEach((await readUnsynced(sql)).flatMap((entry) => cashOn(entry) ?? []));
  const stored = await readCashEntries(sql, idsOf(queued));
  const storedById = new Map(stored.map((entry) => [entry.id, entry]));
  return queued.filter((own) => !serverKnowsBetter(storedById.get(own.id), own));
}

function idsOf(entries: CashEntry[]): string[] {
  return entries.map(({ id }) => id);
}

async function totalsWith(sql: Sql, queued: CashEntry[]): Promise<CashTotals> {
  return sumCash([...queued, ...(await readCashAmounts(sql, idsOf(queued)))]);
}

async function newestWith(sql: Sql, queued: CashEntry[], limit: number): Promise<CashEntry[]> {
  const queuedIds = new Set(idsOf(queued));
  const stored = await readNewestCashEntries(sql, limit + queued.length);
  const entries = [...queued, ...stored.filter(({ id }) => !queuedIds.has(id))];
  return entries.sort(newestFirst).slice(0, limit);
}

export interface CashBook extends CashTotals {
  /** The part of `received` whose work is in the queue. */
  unaccepted: Santim;
  /** The newest first. */
  entries: CashEntry[];
  more: boolean;
  gaps: ReceiptGap[];
  /** What a supervisor has changed lately, however old the entry. */
  changed: CashEntry[];
  /** The server's book has arrived whole at least once. */
  complete: boolean;
}

export function readCashBook(device: Device, limit: number): Promise<CashBook> {
  return device.db.read(async (sql) => {
    const { cashComplete, clock } = await readDeviceState(sql);
    const queued = await readQueuedCash(sql);
    const entries = await newestWith(sql, queued, limit + 1);
    const written = [
      ...queued.flatMap(({ kind, reference }) => (kind === 'receipt' && reference) || []),
      ...(await readNewestReceiptNumbers(sql, limit + RECEIPTS_BEYOND_PAGE)),
    ];
    return {
      ...(await totalsWith(sql, queued)),
      unaccepted: sumCash(queued).received,
      entries: entries.slice(0, limit),
      more: entries.length > limit,
      // Receipts that have not arrived yet are no gap.
      gaps: cashComplete ? receiptGaps(written) : [],
      changed: await readCashChangedSince(sql, toInstant(clock.latestSeen - CHANGES_SHOWN_MS)),
      complete: cashComplete,
    };
  });
}

export interface CashEntryView {
  entry: CashEntry;
  /** Its household is on this phone. */
  hasHousehold: boolean;
  /** This phone has its sync item, and so can correct it. */
  inQueue: boolean;
}

export function viewCashEntry(device: Device, id: string): Promise<CashEntryView | null> {
  return device.db.read(async (sql) => {
    const queued = (await readQueuedCash(sql)).find((one) => one.id === id);
    const entry = queued ?? (await readCashEntries(sql, [id]))[0];
    if (!entry) return null;
    const { householdId, itemId } = entry;
    return {
      entry,
      hasHousehold: !!householdId && !!(await readHousehold(sql, householdId)),
      inQueue: !!itemId && !!(await readEntry(sql, itemId)),
    };
  });
}

export function readHandoverSheet(device: Device, handover: CashEntry): Promise<HandoverSheet> {
  return device.db.read(async (sql) =>
    handoverSheetOf(handover, await newestWith(sql, await readQueuedCash(sql), WHOLE_BOOK)),
  );
}
