import { clockAfterSeeing, MINUTE_MS, readClock } from '@cbhi/domain';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import type { Device } from '../device';

/** Remembers how late it has been, so that work done after the clock is set back is marked uncertain. */
export function noteTimeSeen(device: Device): Promise<void> {
  // It runs after every change and seldom writes, and then in one statement, so it opens no transaction.
  return device.db.read(async (sql) => {
    const { clock } = await readDeviceState(sql);
    const { now } = readClock(clock, device.phoneTime());
    if (now > clock.latestSeen + MINUTE_MS)
      await updateDeviceState(sql, { clock: clockAfterSeeing(clock, now) });
  });
}
