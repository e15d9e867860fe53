import { createIdSource } from '@cbhi/domain';
import { randomUUID } from 'expo-crypto';
import { openUserDatabase } from '@/platform/database';
import { deletePhoto, keepPhotosFor, readPhoto } from '@/platform/photos';
import { DeviceDatabase } from '@/services/database/connection';
import { migrate } from '@/services/database/migrations';
import { reuseStatements } from '@/services/database/reuseStatements';
import type { Device } from '@/services/device';
import type { Credentials } from './credentials';

// A search reads every listing, and those of a large town outgrow SQLite's usual 2 MB.
const PAGE_CACHE_KIB = 16_384;

export async function openDevice({ userId, storeId }: Credentials): Promise<Device> {
  const db = new DeviceDatabase(reuseStatements(await openUserDatabase(storeId)));
  try {
    await db.read((sql) => sql.script(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`));
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  keepPhotosFor(storeId);
  return {
    db,
    userId,
    phoneTime: () => Date.now(),
    newId: createIdSource(randomUUID),
    files: { read: readPhoto, remove: deletePhoto },
  };
}
