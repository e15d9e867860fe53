import type { CompiledQuery, InsertObject, InsertQueryBuilder } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './engine';
import type { Tables } from './tables';

/** Well under PostgreSQL's 65,535. */
const MAX_PARAMETERS = 10_000;

interface InsertOptions<Table extends keyof Tables> {
  skipExisting?: boolean;
  onConflict?: Parameters<InsertQueryBuilder<Tables, Table, unknown>['onConflict']>[0];
}

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/**
 * Any number of rows, none included. It is atomic only inside a transaction. With `skipExisting`, a
 * row that would break a unique index is left out. `onConflict` can do otherwise, but binds no values.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Tables[Table][],
  { skipExisting = false, onConflict }: InsertOptions<Table> = {},
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof Tables[Table])[];
  const compile = (rowCount: number): CompiledQuery =>
    db
      .insertInto(table)
      .values(Array<InsertObject<Tables, Table>>(rowCount).fill(first as never))
      .$if(skipExisting, (insert) => insert.onConflict((conflict) => conflict.doNothing()))
      .$call((insert) => (onConflict ? insert.onConflict(onConflict) : insert))
      .compile();

  // PostgreSQL's cost is in round trips, and SQLite's in preparing long statements.
  const rowsPerStatement = isPostgres(db) ? Math.floor(MAX_PARAMETERS / columns.length) : 1;
  let query: CompiledQuery | undefined;
  for (const chunk of chunksOf(rows, rowsPerStatement)) {
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    if (query?.parameters.length !== parameters.length) query = compile(chunk.length);
    await db.executeQuery({ ...query, parameters });
  }
}
