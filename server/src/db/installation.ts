import { createHmac } from 'node:crypto';
import type { Database } from './database';
import type { InstallationTable } from './tables';

export function readInstallation(db: Database): Promise<InstallationTable> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

/**
 * UUIDs that follow from what a record is known by, and cannot be guessed without the database.
 * A record that a restore lost gets its id back when it is added again, and with it the phones' work.
 */
export async function repeatableIds(db: Database): Promise<(...knownBy: string[]) => string> {
  const { secret } = await readInstallation(db);
  return (...knownBy) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(knownBy))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
