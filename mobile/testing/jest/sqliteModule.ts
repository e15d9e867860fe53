import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { device } from './device';

// expo-sqlite's native half, on better-sqlite3. The SQL is real; SQLCipher's key is ignored.

type Bindings = Record<string, unknown>;

// better-sqlite3 binds every number as a float, where the phones bind a whole one as an integer.
const exact = (value: unknown): unknown =>
  Number.isInteger(value) ? BigInt(value as number) : value;

function bind(sql: string, values: Bindings, positional: boolean): unknown {
  const entries = Object.entries(values);
  if (!positional)
    return Object.fromEntries(entries.map(([name, value]) => [name.slice(1), exact(value)]));
  const numbered = /\?\d/.test(sql);
  return numbered
    ? Object.fromEntries(entries.map(([index, value]) => [Number(index) + 1, exact(value)]))
    : entries.map(([, value]) => exact(value));
}

class NativeStatement {
  statement!: Database.Statement;
  private rows: unknown[] = [];

  async runAsync(
    _database: NativeDatabase,
    primitives: Bindings,
    blobs: Bindings,
    positional: boolean,
  ) {
    const bindings = bind(this.statement.source, { ...primitives, ...blobs }, positional);
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(bindings);
      return { changes, lastInsertRowId: Number(lastInsertRowid), firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(bindings);
    const changes = this.statement.readonly ? 0 : this.rows.length;
    return { changes, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () =>
    this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  resetAsync = async () => void this.rows.splice(0);
  finalizeAsync = this.resetAsync;
}

class NativeDatabase {
  private readonly connection: Database.Database;

  constructor(path: string) {
    this.connection = new Database(path);
  }

  initAsync = async () => {};
  isInTransactionAsync = async () => this.connection.inTransaction;
  closeAsync = async () => void this.connection.close();
  execAsync = async (sql: string) => void this.connection.exec(sql);

  async prepareAsync(target: NativeStatement, sql: string) {
    target.statement = this.connection.prepare(sql);
    return target;
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(device.documents, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path: string) =>
    void mkdirSync(dirname(path), { recursive: true }),
};
