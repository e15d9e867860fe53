export type SqlValue = string | number | null;

/** The part of expo-sqlite that we use. */
export interface SqlDriver {
  execAsync(source: string): Promise<void>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  closeAsync(): Promise<void>;
}

export interface Sql {
  all<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
  run(source: string, ...params: SqlValue[]): Promise<unknown>;
  script(source: string): Promise<void>;
}

/** Matches any value of a list bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const ROWS_PER_STATEMENT = 250;

function stored(value: unknown): SqlValue {
  return value && typeof value === 'object' ? JSON.stringify(value) : ((value ?? null) as SqlValue);
}

/**
 * Many rows to a statement: a call for each row is forty times slower on a phone's bridge.
 * Objects are stored as JSON.
 */
export async function putRows(
  sql: Sql,
  table: string,
  columns: string[],
  rows: unknown[][],
): Promise<void> {
  const slots = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES ${some.map(() => slots).join(', ')}`,
      ...some.flat().map(stored),
    );
  }
}

/** All work waits in one line: expo-sqlite lets overlapping transactions see and undo each other. */
export class DeviceDatabase {
  private line: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();
  private readonly sql: Sql;

  constructor(private readonly driver: SqlDriver) {
    this.sql = {
      all: (source, ...params) => driver.getAllAsync(source, params),
      run: (source, ...params) => driver.runAsync(source, params),
      script: (source) => driver.execAsync(source),
    };
  }

  read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const turn = this.line.then(() => work(this.sql));
    this.line = turn.catch(() => undefined);
    return turn;
  }

  /** A transaction that no screen needs to hear of. */
  writeQuietly<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.read(async (sql) => {
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.script('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back already, and the first error is the one to report.
        await sql.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  async write<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = await this.writeQuietly(work);
    this.listeners.forEach((listener) => listener());
    return result;
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.read(() => this.driver.closeAsync());
  }
}
