import { readClock, type CashFate } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import { rebuildHouseholds } from '../database/households';
import { forgetPhotos, removeOrphanedPhotos } from '../database/photos';
import { addEntries, cashOn, deleteEntries, readUnsyncedOf } from '../database/queue';
import type { Device } from '../device';
import { readWithdrawable } from './capture';
import { discardOf } from './discards';
import { keepSpentReceipt } from './spentReceipts';

/**
 * Deletes an unsent item or discards a refused one; an enrollment takes its household's later items
 * with it. The server is told of each one that it may have seen, and of the `fate` of any cash.
 */
export async function withdrawItem(device: Device, itemId: string, fate?: CashFate): Promise<void> {
  const householdId = await device.db.write(async (sql) => {
    const entry = await readWithdrawable(sql, itemId);
    const entries =
      entry.kind === 'enroll' ? await readUnsyncedOf(sql, entry.householdId) : [entry];
    const { now } = readClock((await readDeviceState(sql)).clock, device.phoneTime());
    const discards = entries.flatMap((one) => {
      const cash = cashOn(one);
      const { replaces } = one.item;
      const isNews = one.status !== 'unsent' || (cash && (fate || replaces));
      return [
        ...(isNews ? [discardOf(device, one, one.id, now, { cash, fate })] : []),
        // The item that it corrected goes too, since a restore could bring that one back alone.
        ...(replaces ? [discardOf(device, one, replaces, now)] : []),
      ];
    });
    if (fate === 'given_back')
      for (const cash of entries.map(cashOn))
        if (cash?.kind === 'receipt') await keepSpentReceipt(sql, cash.reference);
    await deleteEntries(sql, entries);
    await addEntries(sql, discards);
    // Its file goes with the next launch's sweep.
    if (entry.kind === 'addMember') await forgetPhotos(sql, [entry.item.recordId]);
    await rebuildHouseholds(sql, device.userId, [entry.householdId]);
    return entry.householdId;
  });
  await removeOrphanedPhotos(device, (photo) => photo.householdId === householdId);
}
