import { readHousehold } from '../database/households';
import type { PhoneHousehold } from '../database/householdView';
import { readPhotos, type Photo } from '../database/photos';
import { readUnsyncedOf, type QueueEntry, type SyncState } from '../database/queue';
import type { Device } from '../device';

export interface HouseholdView {
  household: PhoneHousehold;
  syncState: SyncState;
  unsynced: QueueEntry[];
  photos: Photo[];
}

export function viewHousehold(device: Device, id: string): Promise<HouseholdView | null> {
  return device.db.read(async (sql) => {
    const household = await readHousehold(sql, id);
    if (!household) return null;
    const unsynced = await readUnsyncedOf(sql, household.id);
    const failed = unsynced.some((entry) => entry.state === 'failed');
    const syncState = failed ? 'failed' : unsynced.length > 0 ? 'pending' : 'synced';
    return { household, syncState, unsynced, photos: await readPhotos(sql, household.id) };
  });
}
