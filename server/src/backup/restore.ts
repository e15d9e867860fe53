import { existsSync, linkSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { toInstant } from '@cbhi/domain';
import Sqlite from 'better-sqlite3';
import { isDemoDatabase } from '../demo/marker';
import { openDatabase } from '../db';
import { beginEpoch, type CounterValues } from './epoch';
import {
  COMPANIONS,
  createStagingFile,
  flushFile,
  flushFolder,
  readDatabase,
  removeDatabase,
  verifyDatabase,
} from './files';

export interface Restore {
  backupFile: string;
  databaseFile: string;
}

export interface Restored {
  epoch: string;
  /** Where the replaced database now is, if there was one. */
  keptAs: string | null;
}

function copyVerified(backupFile: string, staging: string): void {
  if (!existsSync(backupFile)) throw new Error(`There is no file ${backupFile}.`);
  try {
    readDatabase(backupFile, (backup) => {
      verifyDatabase(backup);
      backup.prepare('vacuum into ?').run(staging);
    });
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`Cannot restore from ${backupFile}: ${reason}. Nothing was changed.`, {
      cause,
    });
  }
}

/**
 * Folds the database's log into its main file and reads its counters. Leaving WAL mode needs the only
 * connection, so this also proves that no server has the file open.
 */
function retire(databaseFile: string): CounterValues {
  if (!existsSync(databaseFile)) return {};
  const sqlite = new Sqlite(databaseFile, { timeout: 0 });
  try {
    sqlite.pragma('journal_mode = DELETE');
    const counters = sqlite.prepare<[], [string, number]>('select name, value from counters');
    return Object.fromEntries(counters.raw().all());
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError)) throw cause;
    if (cause.code.startsWith('SQLITE_BUSY')) {
      throw new Error(`${databaseFile} is in use. Stop the server, then restore.`, { cause });
    }
    // A damaged database is the usual reason to restore.
    return {};
  } finally {
    sqlite.close();
  }
}

async function prepare(staging: string, now: number, issued: CounterValues): Promise<string> {
  const db = await openDatabase({ file: staging });
  try {
    if (await isDemoDatabase(db)) throw new Error('This is demo data. Nothing was changed.');
    return await beginEpoch(db, now, issued);
  } finally {
    await db.destroy();
  }
}

/** A link, not a move: after a crash here, a server must not find nothing and start afresh. */
function keepAside(databaseFile: string, now: number): string | null {
  const keptAs = `${databaseFile}.replaced-${toInstant(now).replaceAll(':', '')}`;
  const exists = existsSync(databaseFile);
  if (exists) linkSync(databaseFile, keptAs);
  for (const ending of COMPANIONS) {
    if (existsSync(databaseFile + ending)) renameSync(databaseFile + ending, keptAs + ending);
  }
  return exists ? keptAs : null;
}

/** The copy gets its new epoch first, and then takes the database's place in one rename. */
export async function restoreBackup(
  { backupFile, databaseFile }: Restore,
  now: number,
): Promise<Restored> {
  mkdirSync(dirname(databaseFile), { recursive: true, mode: 0o700 });
  const staging = createStagingFile(databaseFile);
  try {
    copyVerified(backupFile, staging);
    const epoch = await prepare(staging, now, retire(databaseFile));
    flushFile(staging);
    // Again, since a server may have started meanwhile.
    retire(databaseFile);
    const keptAs = keepAside(databaseFile, now);
    renameSync(staging, databaseFile);
    flushFolder(dirname(databaseFile));
    return { epoch, keptAs };
  } finally {
    removeDatabase(staging);
  }
}
