import { Kysely, PostgresIntrospector } from 'kysely';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { FlatCamelCasePlugin } from './results';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** A connection or a transaction. SQLite has one connection: inside a transaction, use only `trx`. */
export type Database = Kysely<Tables>;
export type DatabaseTarget = { url: string } | { file: string };

export function isPostgres(db: Database): boolean {
  return db.introspection instanceof PostgresIntrospector;
}

/** Connects and brings the schema up to date. Close it with `destroy()`. */
export async function openDatabase(target: DatabaseTarget): Promise<Database> {
  const dialect = 'url' in target ? postgresDialect(target.url) : await sqliteDialect(target.file);
  const db = new Kysely<Tables>({ dialect, plugins: [new FlatCamelCasePlugin()] });
  try {
    await migrate(db, 'url' in target ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
