import { getRandomBytes } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { secureStorage } from './secureStorage';
import { DatabaseKeyLostError } from './storageErrors';

const KEY_BYTES = 32;
// The main file is last: SQLite deletes a log that it finds without one.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

const databaseName = (userId: string): string => `${userId}.db`;
const keyName = (userId: string): string => `cbhi.databaseKey.${userId}`;

// expo-sqlite's default folder on both systems.
function databaseFile(userId: string, suffix = ''): File {
  return new File(Paths.document, 'SQLite', databaseName(userId) + suffix);
}

async function databaseKey(userId: string): Promise<string> {
  const stored = await secureStorage.get(keyName(userId));
  if (stored) return stored;
  if (databaseFile(userId).exists) throw new DatabaseKeyLostError(userId);

  const key = Array.from(getRandomBytes(KEY_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secureStorage.set(keyName(userId), key);
  return key;
}

export async function openUserDatabase(userId: string): Promise<SQLiteDatabase> {
  const key = await databaseKey(userId);
  const database = await openDatabaseAsync(databaseName(userId), { useNewConnection: true });
  try {
    // The x'' form is a raw key, which spares a slow phone SQLCipher's key stretching at each start.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    await database.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Close the database first. The key goes last, so an interruption leaves no file without one. */
export async function eraseUserDatabase(userId: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const file = databaseFile(userId, suffix);
    if (file.exists) file.delete();
  }
  await secureStorage.remove(keyName(userId));
}

/** Renames a database whose key is lost, so that a new one can begin. One that has a key stays. */
export async function setAsideUserDatabase(userId: string): Promise<void> {
  if (await secureStorage.get(keyName(userId))) return;
  const aside = `.unreadable-${Date.now()}`;
  for (const suffix of FILE_SUFFIXES) {
    const file = databaseFile(userId, suffix);
    if (file.exists) file.move(databaseFile(userId, aside + suffix));
  }
}
