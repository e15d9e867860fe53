import type { LoggedChange } from '@cbhi/domain';
import type { Database } from '../db';

/** The logged changes to these records, oldest first, each dated by when it was made. */
export async function loadChanges(
  db: Database,
  schemeId: string,
  recordIds: readonly string[],
): Promise<LoggedChange[]> {
  const rows = await db
    .selectFrom('changeLog')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .where('entityId', 'in', recordIds)
    .execute();
  return rows
    .map(({ madeAt, ...row }) => ({ ...row, at: madeAt ?? row.at }))
    .sort((a, b) => a.at.localeCompare(b.at) || a.field.localeCompare(b.field));
}
