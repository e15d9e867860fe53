import { LIMITS, type ClockMemory, type Kebele, type Period, type Profile } from '@cbhi/domain';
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
  epoch: string | null;
  revision: number;
  kebeles: Kebele[];
  periods: Period[];
  pulls: Record<string, PullState>;
  lastSyncAt: number | null;
  deactivated: boolean;
  /** How many batches have held an item that was sent before. */
  resends: number;
  /** Lowered by a timeout, until a whole sync gets through. */
  batchSize: number;
}

const BEFORE_FIRST_SYNC: Omit<DeviceState, 'profile' | 'clock' | 'numbering'> = {
  epoch: null,
  revision: 0,
  kebeles: [],
  periods: [],
  pulls: {},
  lastSyncAt: null,
  deactivated: false,
  resends: 0,
  batchSize: LIMITS.batchItems,
};

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const rows = await sql.all<{ name: string; value: string }>('SELECT name, value FROM facts');
  const stored = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return { ...BEFORE_FIRST_SYNC, ...Object.fromEntries(stored) };
}

export async function updateDeviceState(sql: Sql, changes: Partial<DeviceState>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
  await putRows(sql, 'facts', ['name', 'value'], rows);
}
