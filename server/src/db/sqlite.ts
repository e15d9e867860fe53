import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import type {
  DatabaseConnection,
  Dialect,
  Driver,
  QueryCompiler,
  SqliteDatabase,
  SqliteStatement,
  TransactionSettings,
} from 'kysely';
import { LruMap } from 'toad-cache';
import { SqliteListCompiler } from './lists';
import { nameCells } from './results';

const BUSY_TIMEOUT_MS = 15_000;
const WAL_ATTEMPTS = 50;
const WAL_RETRY_MS = 100;
const KEPT_STATEMENTS = 200;
/**
 * About 50 MB. One push of 100 households fills SQLite's default of 1,000 pages, and the same index
 * pages would then be copied into the database, and flushed, after every push.
 */
const WAL_PAGES_PER_CHECKPOINT = 12_000;

class FileDriver extends SqliteDriver {
  constructor(private readonly sqlite: Sqlite.Database) {
    super({ database: keepingStatements(sqlite) });
  }

  /** A deferred transaction that later writes fails at once if another process wrote first. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide that cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

class FileDialect extends SqliteDialect {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  override createDriver(): Driver {
    return new FileDriver(this.database);
  }

  override createQueryCompiler(): QueryCompiler {
    return new SqliteListCompiler();
  }
}

/** better-sqlite3 makes arrays in half the time that it takes to make objects. */
function prepare(database: Sqlite.Database, source: string): SqliteStatement {
  const statement = database.prepare<unknown[], unknown[]>(source);
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all(parameters) {
      const rows = statement.raw().all(parameters);
      if (rows.length === 0) return [];
      return nameCells(
        statement.columns().map((column) => column.name),
        rows,
      );
    },
  };
}

/** A statement that is not kept holds memory that the garbage collector cannot see, and is slow to free. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new LruMap<SqliteStatement>(KEPT_STATEMENTS);
  return {
    close: () => database.close(),
    prepare(source) {
      const statement = kept.get(source) ?? prepare(database, source);
      kept.set(source, statement);
      return statement;
    },
  };
}

/** SQLite skips the busy timeout when two processes switch a new file to WAL at once. */
async function switchToWal(database: Sqlite.Database): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      database.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || attempt === WAL_ATTEMPTS) throw error;
      await sleep(WAL_RETRY_MS);
    }
  }
}

export async function sqliteDialect(file: string): Promise<Dialect> {
  // Private to the owner. SQLite gives its WAL files the same permissions.
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));

  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  await switchToWal(database).catch((error: unknown) => {
    database.close();
    throw error;
  });
  // WAL alone does not flush each commit, and an acknowledged item must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${WAL_PAGES_PER_CHECKPOINT}`);
  database.pragma('foreign_keys = ON');
  return new FileDialect(database);
}
