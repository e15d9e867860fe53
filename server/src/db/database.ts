import { Kysely } from 'kysely';
import { migrate, outdatedVersion } from './migrate';
import { postgresDialect } from './postgres';
import { FlatCamelCasePlugin } from './results';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** A connection or a transaction. SQLite has one connection: inside a transaction, use only `trx`. */
export type Database = Kysely<Tables>;
export type DatabaseTarget = { url: string } | { file: string };

/** Connects to the schema as it is. Close it with `destroy()`. */
export async function connectDatabase(target: DatabaseTarget): Promise<Database> {
  const dialect = 'url' in target ? postgresDialect(target.url) : await sqliteDialect(target.file);
  return new Kysely<Tables>({ dialect, plugins: [new FlatCamelCasePlugin()] });
}

/** Connects and brings the schema up to date. `beforeUpgrade` sees an older one that is about to change. */
export async function openDatabase(
  target: DatabaseTarget,
  beforeUpgrade?: (db: Database, version: number) => Promise<void>,
): Promise<Database> {
  const db = await connectDatabase(target);
  try {
    const version = beforeUpgrade && (await outdatedVersion(db));
    if (version) await beforeUpgrade(db, version);
    await migrate(db, 'url' in target ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
