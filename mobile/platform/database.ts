import { getRandomValues } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DATABASE_SETTINGS } from './databaseSettings';
import { secureStorage } from './secureStorage';
import { DatabaseKeyLostError } from './storageErrors';

const KEY_BYTES = 32;
// The main file is last: SQLite deletes a log that it finds without one.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

const databaseName = (storeId: string): string => `${storeId}.db`;
const keyName = (storeId: string): string => `cbhi.databaseKey.${storeId}`;

// expo-sqlite's default folder on both systems.
function databaseFile(storeId: string, suffix = ''): File {
  return new File(Paths.document, 'SQLite', databaseName(storeId) + suffix);
}

async function databaseKey(storeId: string): Promise<string> {
  const stored = await secureStorage.get(keyName(storeId));
  if (stored) return stored;
  if (databaseFile(storeId).exists) throw new DatabaseKeyLostError(storeId);

  // Not getRandomBytes, which in a debug build falls back to Math.random.
  const key = Array.from(getRandomValues(new Uint8Array(KEY_BYTES)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secureStorage.set(keyName(storeId), key);
  return key;
}

export async function openUserDatabase(storeId: string): Promise<SQLiteDatabase> {
  const key = await databaseKey(storeId);
  const database = await openDatabaseAsync(databaseName(storeId), { useNewConnection: true });
  try {
    // The x'' form is a raw key, which spares a slow phone SQLCipher's key stretching at each start.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    await database.execAsync(DATABASE_SETTINGS);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Close the database first. The key goes last, so an interruption leaves no file without one. */
export async function eraseUserDatabase(storeId: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const file = databaseFile(storeId, suffix);
    if (file.exists) file.delete();
  }
  await secureStorage.remove(keyName(storeId));
}

/** Renames a database whose key is lost, so that a new one can begin. One that has a key stays. */
export async function setAsideUserDatabase(storeId: string): Promise<void> {
  if (await secureStorage.get(keyName(storeId))) return;
  const aside = `.unreadable-${Date.now()}`;
  for (const suffix of FILE_SUFFIXES) {
    const file = databaseFile(storeId, suffix);
    if (file.exists) file.move(databaseFile(storeId, aside + suffix));
  }
}
