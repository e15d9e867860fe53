import { addisDay, readClock, RefusedError, type CashEntry, type CashFate } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import { addEntries, NO_KEBELE } from '../database/queue';
import type { Device } from '../device';
import { discardOf } from './discards';

/** Held work is the supervisor's to decide. */
export function canDiscardCash({ state }: CashEntry): boolean {
  return state === 'refused' || state === 'rejected' || state === 'pending';
}

/** Gives up unaccepted work that only the server still has, as after a reinstall or a lost phone. */
export function discardLostWork(device: Device, cash: CashEntry, fate: CashFate): Promise<void> {
  return device.db.write(async (sql) => {
    if (!cash.itemId || !canDiscardCash(cash)) throw new RefusedError('already_decided');
    const { clock, profile } = await readDeviceState(sql);
    const { now } = readClock(clock, device.phoneTime());
    const about = {
      householdId: cash.id,
      kebeleId: NO_KEBELE,
      day: addisDay(now),
      headName: cash.headName ?? profile.displayName,
      householdNumber: cash.householdNumber ?? cash.reference ?? '',
    };
    await addEntries(sql, [discardOf(device, about, cash.itemId, now, { cash, fate })]);
  });
}
