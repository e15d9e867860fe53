import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { createScratchDatabase, runOn, type ScratchDatabase } from './database';

/** Just after the last thing that release 1.0's fixtures hold. */
export const RELEASE_1_END = Date.parse('2027-01-08T13:00:00Z');

export function readRelease1File(name: string): Buffer {
  return readFileSync(new URL(`../../../fixtures/release-1.0/${name}`, import.meta.url));
}

/** A server's database as release 1.0 left it, not yet migrated. */
export async function createRelease1Database(): Promise<ScratchDatabase> {
  const scratch = await createScratchDatabase();
  const { target } = scratch;
  if ('url' in target) await runOn(target.url, String(readRelease1File('server.postgres.sql')));
  else
    new Sqlite(target.file)
      .exec(`${readRelease1File('server.sqlite.sql')} PRAGMA journal_mode = WAL`)
      .close();
  return scratch;
}
