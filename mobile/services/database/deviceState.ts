import {
  clockAtContact,
  clockAtUntimedContact,
  LIMITS,
  timeAgreedBetween,
  UNNAMED_FORMAT,
  type CashFate,
  type ClockMemory,
  type Kebele,
  type Period,
  type Profile,
} from '@cbhi/domain';
import { putRows, type Sql } from './connection';

export interface PullState {
  cursor: string;
  /** Households still on the server when the last page came. */
  remaining: number;
  /** The kebele has arrived whole at least once. */
  complete: boolean;
}

/** The single values that the phone keeps. The first three are written at sign-in. */
export interface DeviceState {
  profile: Profile;
  clock: ClockMemory;
  numbering: { deviceNumber: number; issued: number };
  /** Changes when the server is restored from a backup. */
  epoch: string | null;
  /** Of the profile, kebeles and periods. The server sends them again when its own differs. */
  revision: number;
  /** The sync format in which they and the households were pulled. */
  format: number;
  /** Which side must be updated before the phone can receive anything again. */
  outdated: 'app' | 'server' | null;
  /**
   * Ages archived items. It advances only by time that both clocks saw pass, so one wrong clock
   * cannot make the phone drop what a restore would need.
   */
  retentionClock: number;
  kebeles: Kebele[];
  periods: Period[];
  pulls: Record<string, PullState>;
  cashCursor: string;
  /** The cash book has arrived whole at least once. */
  cashComplete: boolean;
  /** Where the cash went, by the id of an item whose correction is being typed and drops its payment. */
  droppedCash: Record<string, CashFate>;
  /** The last few that were written and are on no record, the latest first. */
  spentReceipts: string[];
  lastSyncAt: number | null;
  deactivated: boolean;
  /** How many batches have included an item that was sent before. */
  resends: number;
  /** Lowered by a timeout, until a whole sync gets through. */
  batchSize: number;
}

const BEFORE_FIRST_SYNC: Omit<DeviceState, 'profile' | 'clock' | 'numbering'> = {
  epoch: null,
  revision: 0,
  format: UNNAMED_FORMAT,
  outdated: null,
  retentionClock: 0,
  kebeles: [],
  periods: [],
  pulls: {},
  cashCursor: '',
  cashComplete: false,
  droppedCash: {},
  spentReceipts: [],
  lastSyncAt: null,
  deactivated: false,
  resends: 0,
  batchSize: LIMITS.batchItems,
};

// The table `facts` has one row for each field of `DeviceState`.
export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const rows = await sql.all<{ name: string; value: string }>('SELECT name, value FROM facts');
  const stored = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return { ...BEFORE_FIRST_SYNC, ...Object.fromEntries(stored) };
}

export async function updateDeviceState(sql: Sql, changes: Partial<DeviceState>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
  await putRows(sql, 'facts', ['name', 'value'], rows);
}

/** What to store after any reply. `known` has no clock before the first sign-in. */
export function clocksAfter(
  reply: { serverTime: string; clockDoubted?: boolean },
  known: Pick<DeviceState, 'retentionClock'> & { clock?: ClockMemory },
  phoneTime: number,
): Pick<DeviceState, 'clock' | 'retentionClock'> {
  const { retentionClock, clock: earlier = clockAtContact(phoneTime, phoneTime) } = known;
  if (reply.clockDoubted)
    return { clock: clockAtUntimedContact(earlier, phoneTime), retentionClock };
  const clock = clockAtContact(Date.parse(reply.serverTime), phoneTime);
  return { clock, retentionClock: retentionClock + timeAgreedBetween(earlier, clock) };
}
