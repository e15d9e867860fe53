import type { SelectQueryBuilder } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './engine';
import type { Tables } from './tables';

/**
 * For thousands of rows, in no set order. Each column comes as one JSON list, which is parsed in half
 * the time that a driver takes to hand over its cells. Only for text and whole numbers, and `from` may
 * have conditions but no limit.
 */
export async function readRows<
  Table extends keyof Tables,
  Column extends keyof Tables[Table] & string,
>(
  db: Database,
  from: SelectQueryBuilder<Tables, Table, object>,
  columns: readonly Column[],
): Promise<Pick<Tables[Table], Column>[]> {
  const gather = isPostgres(db) ? 'json_agg' : 'json_group_array';
  const gathered: Record<string, unknown> = await from
    .select((eb) => columns.map((column) => eb.fn(gather, [column as never]).as(column)))
    .executeTakeFirstOrThrow();
  // PostgreSQL's driver has parsed them, and gives null for no rows.
  const lists = columns.map((column): unknown[] => {
    const list = gathered[column] ?? [];
    return typeof list === 'string' ? JSON.parse(list) : (list as unknown[]);
  });
  const blank: Record<string, unknown> = Object.fromEntries(columns.map((name) => [name, null]));
  return (lists[0] ?? []).map((_, at) => {
    const row = { ...blank };
    for (let index = 0; index < columns.length; index++) row[columns[index]!] = lists[index]![at];
    return row as Pick<Tables[Table], Column>;
  });
}
