import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { freeBytes, isPostgres, type Database } from '../db';
import { addChecksum, verifyChecksum } from './checksum';
import {
  createStagingFile,
  flushFile,
  flushFolder,
  readDatabase,
  removeDatabase,
  verifyDatabase,
} from './files';
import { whileFlushing } from './while-flushing';

/** Left free after a backup, whose disk may be the database's. */
const SPARE_BYTES = 20_000_000;

async function refuseWithoutRoom(db: Database, folder: string): Promise<void> {
  const { rows } = await sql<{ bytes: number }>`select page_count * page_size as bytes
    from pragma_page_count, pragma_page_size`.execute(db);
  const needed = (rows[0]?.bytes ?? 0) + SPARE_BYTES;
  if ((await freeBytes(folder)) < needed) {
    throw new Error(`A backup needs ${Math.ceil(needed / 1e6)} MB free in ${folder}.`);
  }
}

function refuseExisting(file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
}

/** Copies one moment of a SQLite database while servers go on writing. `file` is whole or absent. */
export async function backUp(db: Database, file: string): Promise<void> {
  if (isPostgres(db)) {
    throw new Error('This command backs up SQLite. Back up PostgreSQL with pg_dump.');
  }
  refuseExisting(file);
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  await refuseWithoutRoom(db, dirname(file));
  const staging = createStagingFile(file);
  try {
    await whileFlushing(staging, () => sql`vacuum into ${staging}`.execute(db));
    await addChecksum(staging);
    flushFile(staging);
    await verifyChecksum(staging);
    readDatabase(staging, verifyDatabase);
    refuseExisting(file);
    renameSync(staging, file);
    flushFolder(dirname(file));
  } finally {
    removeDatabase(staging);
  }
}
