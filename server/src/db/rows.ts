import type { InsertObject } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

/** Well under SQLite's 32,766 and PostgreSQL's 65,535. */
export const MAX_PARAMETERS = 10_000;

export function chunksOf<T>(items: readonly T[], size: number = MAX_PARAMETERS): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/** Any number of rows, none included. It is atomic only inside a transaction. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const rowsPerStatement = Math.floor(MAX_PARAMETERS / Object.keys(first).length);
  for (const chunk of chunksOf(rows, rowsPerStatement)) {
    await db
      .insertInto(table)
      .values(chunk as unknown as InsertObject<Tables, Table>[])
      .execute();
  }
}
