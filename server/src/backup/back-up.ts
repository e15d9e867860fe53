import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { isPostgres, type Database } from '../db';
import {
  createStagingFile,
  flushFile,
  flushFolder,
  readDatabase,
  removeDatabase,
  verifyDatabase,
} from './files';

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
  const staging = createStagingFile(file);
  try {
    await sql`vacuum into ${staging}`.execute(db);
    readDatabase(staging, verifyDatabase);
    flushFile(staging);
    refuseExisting(file);
    renameSync(staging, file);
    flushFolder(dirname(file));
  } finally {
    removeDatabase(staging);
  }
}
