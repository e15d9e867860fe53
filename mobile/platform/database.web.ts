import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DatabaseBusyError } from './storageErrors';

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 1500;

let tabLock: Promise<void> | undefined;

/** SQLite's worker holds every user's files until the tab closes, so the lock is kept as long. */
function lockToThisTab(): Promise<void> {
  tabLock ??= new Promise((locked, refused) => {
    navigator.locks
      .request('cbhi.database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        locked();
        return new Promise<never>(() => {});
      })
      .catch(() => {
        tabLock = undefined;
        refused(new DatabaseBusyError());
      });
  });
  return tabLock;
}

export async function openUserDatabase(storeId: string): Promise<SQLiteDatabase> {
  await lockToThisTab();
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist();
  const database = await openDatabaseAsync(`${storeId}.db`);
  await database.execAsync('PRAGMA foreign_keys = ON');
  return database;
}

/** Close the database first. */
export async function eraseUserDatabase(storeId: string): Promise<void> {
  await lockToThisTab();
  await deleteDatabaseAsync(`${storeId}.db`);
}
