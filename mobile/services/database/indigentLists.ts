import type { IndigentEntry, IndigentList } from '@cbhi/domain';
import { putRows, type Sql } from './connection';

export async function replaceIndigentLists(sql: Sql, lists: IndigentList[]): Promise<void> {
  await sql.run('DELETE FROM indigentLists');
  const rows = lists.map(({ periodId, entries }) => [periodId, JSON.stringify(entries)]);
  await putRows(sql, 'indigentLists', ['periodId', 'entries'], rows);
}

/** Null when the period has no list. */
export async function readIndigentEntries(
  sql: Sql,
  periodId: string,
): Promise<IndigentEntry[] | null> {
  const [row] = await sql.all<{ entries: string }>(
    'SELECT entries FROM indigentLists WHERE periodId = ?',
    periodId,
  );
  return row ? JSON.parse(row.entries) : null;
}
