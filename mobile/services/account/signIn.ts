import type { TokenReply } from '@cbhi/domain';
import { clocksAfter, readDeviceState, updateDeviceState } from '../database/deviceState';
import type { Device } from '../device';

/** Stores what a sign-in told the phone. Work already on it is untouched. */
export function recordSignIn(device: Device, reply: TokenReply): Promise<void> {
  return device.db.write(async (sql) =>
    updateDeviceState(sql, {
      profile: reply.user,
      numbering: { deviceNumber: reply.deviceNumber, issued: 0 },
      ...clocksAfter(reply, await readDeviceState(sql), device.phoneTime()),
    }),
  );
}

/** False of a new database. iOS keeps the token when the app is removed, so one can meet the other. */
export async function hasRecordedSignIn(device: Device): Promise<boolean> {
  return 'profile' in (await device.db.read(readDeviceState));
}
