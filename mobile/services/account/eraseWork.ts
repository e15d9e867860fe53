import { updateDeviceState } from '../database/deviceState';
import { deleteNeverAccepted, isQueueEmpty } from '../database/queue';
import type { Device } from '../device';
import { listPhotoFiles } from './photoFiles';

const ERASED_AT_SIGN_OUT = [
  'households',
  'listings',
  'lookups',
  'notices',
  'drafts',
  'photos',
  'cashEntries',
  'indigentLists',
];

/**
 * Erases households and unsynced work. Accepted items stay, encrypted, because after a restore they
 * may be the only copy. Returns whether any are left. Its one transaction is in line as soon as it is
 * called, so the database can be closed right behind it.
 */
export async function eraseWork(device: Device): Promise<boolean> {
  const { photos, keepsItems } = await device.db.writeQuietly(async (sql) => {
    const photos = await listPhotoFiles(sql);
    for (const table of ERASED_AT_SIGN_OUT) await sql.run(`DELETE FROM ${table}`);
    await deleteNeverAccepted(sql);
    await updateDeviceState(sql, {
      pulls: {},
      revision: 0,
      cashCursor: '',
      cashComplete: false,
      lastSyncAt: null,
    });
    return { photos, keepsItems: !(await isQueueEmpty(sql)) };
  });
  await Promise.allSettled(photos.map((uri) => device.files.remove(uri)));
  return keepsItems;
}
