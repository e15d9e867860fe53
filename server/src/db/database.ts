import { CamelCasePlugin, Kysely, PostgresIntrospector } from 'kysely';
import type { PluginTransformResultArgs, QueryResult, UnknownRow } from 'kysely';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** A connection or a transaction. SQLite has one connection: inside a transaction, use only `trx`. */
export type Database = Kysely<Tables>;
export type DatabaseTarget = { url: string } | { file: string };

/** Works out each column's name once per result, where the stock plugin inspects every cell. */
class FlatCamelCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {});
    const fields = columns.map((column) => this.camelCase(column));
    if (fields.every((field, index) => field === columns[index])) return result;
    const blank: UnknownRow = Object.fromEntries(fields.map((field) => [field, null]));
    const rows = result.rows.map((row) => {
      const mapped = { ...blank };
      for (let index = 0; index < columns.length; index++) {
        mapped[fields[index] as string] = row[columns[index] as string];
      }
      return mapped;
    });
    return { ...result, rows };
  }
}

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
