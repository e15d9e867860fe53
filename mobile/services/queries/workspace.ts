import {
  addisDay,
  openPeriod,
  readClock,
  type ClockReading,
  type IsoDate,
  type Period,
} from '@cbhi/domain';
import { readDeviceState, type DeviceState } from '../database/deviceState';
import type { Device } from '../device';

export interface Workspace extends Pick<
  DeviceState,
  'profile' | 'kebeles' | 'periods' | 'pulls' | 'lastSyncAt' | 'deactivated' | 'outdated'
> {
  /** False between the first sign-in and the first reply: kebeles and periods are not known yet. */
  loaded: boolean;
  /** Without the time itself, so that the workspace stays the same from one minute to the next. */
  clock: Omit<ClockReading, 'now'>;
  today: IsoDate;
  openPeriod: Period | undefined;
}

/** Who is working, where, and when. */
export async function readWorkspace(device: Device): Promise<Workspace> {
  return device.db.read(async (sql) => {
    const state = await readDeviceState(sql);
    const { now, ...clock } = readClock(state.clock, device.phoneTime());
    const { profile, periods, pulls, lastSyncAt, deactivated, outdated } = state;
    const today = addisDay(now);
    return {
      profile,
      kebeles: state.kebeles.filter((kebele) => profile.kebeleIds.includes(kebele.id)),
      periods,
      pulls,
      lastSyncAt,
      deactivated,
      outdated,
      loaded: state.epoch !== null && (state.revision > 0 || deactivated),
      clock,
      today,
      openPeriod: openPeriod(periods, today),
    };
  });
}
