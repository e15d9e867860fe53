import { readClock } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import { rebuildHouseholds } from '../database/households';
import { forgetPhotos, removeOrphanedPhotos } from '../database/photos';
import { addEntries, deleteEntries, readUnsyncedOf } from '../database/queue';
import type { Device } from '../device';
import { readWithdrawable } from './capture';
import { discardOf } from './discards';

/**
 * Deletes an unsent item or discards a refused one; an enrollment takes its household's later items
 * with it. The server is told of each one that it may have seen.
 */
export async function withdrawItem(device: Device, itemId: string): Promise<void> {
  const householdId = await device.db.write(async (sql) => {
    const entry = await readWithdrawable(sql, itemId);
    const entries =
      entry.kind === 'enroll' ? await readUnsyncedOf(sql, entry.householdId) : [entry];
    const { now } = readClock((await readDeviceState(sql)).clock, device.phoneTime());
    // The item that it corrected goes too, since a restore could bring that one back alone.
    const discards = entries.flatMap((one) =>
      [one.status === 'unsent' ? undefined : one.id, one.item.replaces].flatMap((recordId) =>
        recordId ? discardOf(device, one, recordId, now) : [],
      ),
    );
    await deleteEntries(sql, entries);
    await addEntries(sql, discards);
    // Its file goes with the next launch's sweep.
    if (entry.kind === 'addMember') await forgetPhotos(sql, [entry.item.recordId]);
    await rebuildHouseholds(sql, device.userId, [entry.householdId]);
    return entry.householdId;
  });
  await removeOrphanedPhotos(device, (photo) => photo.householdId === householdId);
}
