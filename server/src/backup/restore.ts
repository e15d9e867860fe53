import { existsSync, linkSync, mkdirSync, realpathSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { toInstant } from '@cbhi/domain';
import Sqlite from 'better-sqlite3';
import { isDemoDatabase } from '../demo/marker';
import { connectDatabase, openDatabase, type Database, type DatabaseTarget } from '../db';
import { isBackup, verifyChecksum } from './checksum';
import { beginEpoch } from './epoch';
import {
  COMPANIONS,
  createStagingFile,
  flushFile,
  flushFolder,
  readDatabase,
  removeDatabase,
  verifyDatabase,
} from './files';
import { laterThan, readLineage, type Lineage } from './lineage';

export interface Restore {
  backupFile: string;
  databaseFile: string;
}

export interface Prepared {
  epoch: string;
  /** Passwords and deactivations are those of the replaced database. */
  accessKept: boolean;
}

export interface Restored extends Prepared {
  /** Where the replaced database now is, if there was one. */
  keptAs: string | null;
  hadChecksum: boolean;
}

/** Returns whether the backup had a checksum. */
async function copyVerified(
  { backupFile, databaseFile }: Restore,
  staging: string,
): Promise<boolean> {
  if (!existsSync(backupFile)) throw new Error(`There is no file ${backupFile}.`);
  try {
    // SQLite would read it together with the log that the old database left there.
    if (existsSync(databaseFile) && realpathSync(backupFile) === realpathSync(databaseFile)) {
      throw new Error("it is in the database's place. Move it elsewhere first");
    }
    const hadChecksum = await verifyChecksum(backupFile);
    readDatabase(backupFile, (backup) => {
      verifyDatabase(backup);
      backup.prepare('vacuum into ?').run(staging);
    });
    return hadChecksum;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`Cannot restore from ${backupFile}: ${reason}. Nothing was changed.`, {
      cause,
    });
  }
}

/** Every connection to a database in WAL mode holds a lock that keeps this one from being taken. */
function refuseIfInUse(databaseFile: string): void {
  if (!existsSync(databaseFile)) return;
  const sqlite = new Sqlite(databaseFile, { timeout: 0 });
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError)) throw cause;
    // Anything else is damage, which is the usual reason to restore.
    if (cause.code.startsWith('SQLITE_BUSY')) {
      throw new Error(`${databaseFile} is in use. Stop the server, then restore.`, { cause });
    }
  } finally {
    sqlite.close();
  }
}

/** Reads the database that a restore replaces, without upgrading it. */
export async function readReplaced(target: DatabaseTarget): Promise<Lineage> {
  const db = await connectDatabase(target);
  return readLineage(db).finally(() => db.destroy());
}

async function readReplacedFile(file: string): Promise<Lineage | undefined> {
  refuseIfInUse(file);
  if (!existsSync(file) || isBackup(file)) return undefined;
  return readReplaced({ file }).catch(() => undefined);
}

/** Makes a database that holds a backup safe to serve in the place of `replaced`. */
export async function prepareRestored(
  db: Database,
  replaced: Lineage | undefined,
  now: number,
): Promise<Prepared> {
  if (await isDemoDatabase(db)) throw new Error('This is demo data. Nothing was changed.');
  const later = laterThan(await readLineage(db), replaced);
  return { epoch: await beginEpoch(db, now, later), accessKept: later !== undefined };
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
export async function restoreBackup(files: Restore, now: number): Promise<Restored> {
  const { databaseFile } = files;
  mkdirSync(dirname(databaseFile), { recursive: true, mode: 0o700 });
  const staging = createStagingFile(databaseFile);
  try {
    const hadChecksum = await copyVerified(files, staging);
    const replaced = await readReplacedFile(databaseFile);
    const db = await openDatabase({ file: staging });
    const prepared = await prepareRestored(db, replaced, now).finally(() => db.destroy());
    flushFile(staging);
    // Again, since a server may have started meanwhile.
    refuseIfInUse(databaseFile);
    const keptAs = keepAside(databaseFile, now);
    renameSync(staging, databaseFile);
    flushFolder(dirname(databaseFile));
    return { ...prepared, keptAs, hadChecksum };
  } finally {
    removeDatabase(staging);
  }
}
