import {
  addisDay,
  MINUTE_MS,
  openPeriod,
  readClock,
  type ClockReading,
  type IsoDate,
  type Period,
} from '@cbhi/domain';
import { readDeviceState, updateDeviceState, type DeviceState } from '../database/deviceState';
import type { Device } from '../device';

export interface Workspace extends Pick<
  DeviceState,
  'profile' | 'kebeles' | 'periods' | 'pulls' | 'lastSyncAt' | 'deactivated'
> {
  /** False between the first sign-in and the first reply: kebeles and periods are not known yet. */
  loaded: boolean;
  /** Without the time itself, so that the workspace stays the same from one minute to the next. */
  clock: Omit<ClockReading, 'now'>;
  today: IsoDate;
  openPeriod: Period | undefined;
}

/** Who is working, where, and when. Looking at the time also marks it as seen. */
export async function readWorkspace(device: Device): Promise<Workspace> {
  return device.db.read(async (sql) => {
    const state = await readDeviceState(sql);
    const { now, ...clock } = readClock(state.clock, device.phoneTime());
    if (now > state.clock.latestSeen + MINUTE_MS) {
      await updateDeviceState(sql, { clock: { ...state.clock, latestSeen: now } });
    }
    const { profile, periods, pulls, lastSyncAt, deactivated } = state;
    const today = addisDay(now);
    return {
      profile,
      kebeles: state.kebeles.filter((kebele) => profile.kebeleIds.includes(kebele.id)),
      periods,
      pulls,
      lastSyncAt,
      deactivated,
      loaded: state.epoch !== null && (state.revision > 0 || deactivated),
      clock,
      today,
      openPeriod: openPeriod(periods, today),
    };
  });
}
