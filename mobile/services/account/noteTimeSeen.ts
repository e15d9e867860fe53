import { clockAfterLooking } from '@cbhi/domain';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import type { Device } from '../device';

/** Remembers how late it has been, so that setting the clock back marks work as uncertain and does not stop the session's count. */
export function noteTimeSeen(device: Device): Promise<void> {
  // It runs after every change and seldom writes, and then in one statement, so it opens no transaction.
  return device.db.read(async (sql) => {
    const { clock } = await readDeviceState(sql);
    const next = clockAfterLooking(clock, device.phoneTime());
    if (next !== clock) await updateDeviceState(sql, { clock: next });
  });
}
