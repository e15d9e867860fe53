import Sqlite from 'better-sqlite3';
import { DATABASE_SETTINGS } from '../platform/databaseSettings';
import type { SqlDriver, SqlValue } from '../services/database/connection';
import { reuseStatements, type Connection } from '../services/database/reuseStatements';

/** The phone's SQLite in Node. The default is a database in memory. */
export function openSqliteDriver(file = ':memory:'): Connection & SqlDriver {
  const database = new Sqlite(file);
  database.exec(DATABASE_SETTINGS);
  const connection: Connection = {
    execAsync: async (source) => void database.exec(source),
    closeAsync: async () => void database.close(),
    async prepareAsync(source) {
      const statement = database.prepare(source);
      return {
        async executeAsync<Row>(params: SqlValue[]) {
          if (!statement.reader) statement.run(params);
          const rows = statement.reader ? (statement.all(params) as Row[]) : [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      };
    },
  };
  return { ...connection, ...reuseStatements(connection) };
}
