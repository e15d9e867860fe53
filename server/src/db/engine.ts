import { PostgresIntrospector, sql } from 'kysely';
import type { Database } from './database';

export type Engine = 'postgres' | 'sqlite';

/** `key` is text in byte order, so that ids and dates sort alike in both databases and in code. */
export const COLUMN_TYPES = {
  postgres: { key: 'text collate "C"', bytes: 'bytea' },
  sqlite: { key: 'text', bytes: 'blob' },
};

export function isPostgres(db: Database): boolean {
  return db.introspection instanceof PostgresIntrospector;
}

/** Kysely's own list of tables takes in other programs' schemas, and fails if one is being dropped. */
export async function hasTable(db: Database, name: string): Promise<boolean> {
  const query = isPostgres(db)
    ? sql`select 1 from pg_tables where schemaname = current_schema() and tablename = ${name}`
    : sql`select 1 from sqlite_schema where type = 'table' and name = ${name}`;
  return (await query.execute(db)).rows.length > 0;
}
