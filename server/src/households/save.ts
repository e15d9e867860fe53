import { randomUUID } from 'node:crypto';
import { toInstant, type Change, type Household } from '@cbhi/domain';
import { insertRows, type Database, type SchemesTable, type Tables } from '../db';
import { CHILD_TABLES, childRowsOf } from './children';
import { recordDepartures } from './departures';
import { withBorrowers } from './lent-places';
import { saveMatchKeys } from './match-keys';
import { saveTallies } from './tallies';

/** Writes what differs between `stored` and `next`, and marks `next` for phones to pull. */
export async function saveHouseholds(
  trx: Database,
  scheme: SchemesTable,
  stored: readonly Household[],
  next: readonly Household[],
  now: number,
): Promise<void> {
  const { id: schemeId, sequence } = scheme;
  const { loaded, changed } = await withBorrowers(trx, schemeId, { loaded: stored, changed: next });
  const storedIds = new Set(loaded.map((household) => household.id));
  const rows = changed.map(({ members: _members, memberships: _memberships, ...row }) => ({
    schemeId,
    sequence,
    ...row,
    formerKebeles: JSON.stringify(row.formerKebeles),
  }));
  await insertRows(
    trx,
    'households',
    rows.filter((row) => !storedIds.has(row.id)),
  );
  for (const { id, schemeId: _schemeId, ...row } of rows.filter((one) => storedIds.has(one.id))) {
    await trx
      .updateTable('households')
      .set(row)
      .where('schemeId', '=', schemeId)
      .where('id', '=', id)
      .execute();
  }

  const before = childRowsOf(schemeId, loaded);
  const after = childRowsOf(schemeId, changed);
  for (const table of CHILD_TABLES) {
    const storedRows = new Map(before[table].map((row) => [row.id, JSON.stringify(row)]));
    const differing = after[table].filter(
      (row) => !storedRows.has(row.id) || storedRows.get(row.id) !== JSON.stringify(row),
    );
    // Rewritten all at once, since a row-by-row update could trip a unique index half way.
    const outdatedIds = differing.map((row) => row.id).filter((id) => storedRows.has(id));
    if (outdatedIds.length > 0) {
      await trx
        .deleteFrom(table)
        .where('schemeId', '=', schemeId)
        .where('id', 'in', outdatedIds)
        .execute();
    }
    // A cash book is sent to its phone by these sequences, since it spans kebeles.
    const isMoney = table === 'payments' || table === 'refunds';
    const written = isMoney ? differing.map((row) => ({ sequence, ...row })) : differing;
    await insertRows(trx, table, written as Tables[typeof table][]);
  }
  await recordDepartures(trx, scheme, loaded, changed);
  await saveMatchKeys(trx, schemeId, loaded, changed);
  await saveTallies(trx, schemeId, { loaded, changed }, now);
}

export function logChanges(
  trx: Database,
  { schemeId, userId }: { schemeId: string; userId: string },
  changes: readonly (Change & { madeAt?: string })[],
  now: number,
): Promise<void> {
  const at = toInstant(now);
  return insertRows(
    trx,
    'changeLog',
    changes.map((change) => ({
      ...change,
      reason: change.reason ?? null,
      madeAt: change.madeAt ?? null,
      id: randomUUID(),
      schemeId,
      userId,
      at,
    })),
  );
}
