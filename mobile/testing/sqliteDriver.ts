import Sqlite from 'better-sqlite3';
import type { SqlDriver } from '../services/database/connection';

/** The phone's SQLite in Node. The default is a database in memory. */
export function openSqliteDriver(file = ':memory:'): SqlDriver {
  const database = new Sqlite(file);
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (source: string): Sqlite.Statement => {
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);
    return statement;
  };
  return {
    execAsync: async (source) => void database.exec(source),
    getAllAsync: async (source, params) => prepare(source).all(params) as never[],
    runAsync: async (source, params) => prepare(source).run(params),
    closeAsync: async () => void database.close(),
  };
}
