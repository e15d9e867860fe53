import { CamelCasePlugin } from 'kysely';
import type { PluginTransformResultArgs, QueryResult, UnknownRow } from 'kysely';

function fieldOf(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Rows of cells as objects with camelCase fields. */
export function nameCells(columns: readonly string[], rows: readonly unknown[][]): UnknownRow[] {
  const fields = columns.map(fieldOf);
  const blank: UnknownRow = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((cells) => {
    const row = { ...blank };
    for (let index = 0; index < fields.length; index++) row[fields[index] as string] = cells[index];
    return row;
  });
}

/**
 * Works out each column's name once per result. Kysely's own plugin inspects every cell, which
 * doubles the cost of reading a kebele and puts the first pull below its target.
 */
export class FlatCamelCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {});
    if (!columns.some((column) => column.includes('_'))) return result;
    return { ...result, rows: nameCells(columns, result.rows.map(Object.values)) };
  }
}
