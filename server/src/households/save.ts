import { randomUUID } from 'node:crypto';
import { referenceKey, toInstant, type Change, type Household } from '@cbhi/domain';
import { insertRows, type Database, type SchemesTable, type Tables } from '../db';
import { saveMatchKeys } from './match-keys';

const CHILD_TABLES = ['members', 'memberships', 'payments'] as const;
type Children = { [Table in (typeof CHILD_TABLES)[number]]: Tables[Table][] };

function childRowsOf(schemeId: string, households: readonly Household[]): Children {
  const rows: Children = { members: [], memberships: [], payments: [] };
  for (const { id: householdId, kebeleId, members, memberships } of households) {
    members.forEach((member, position) => {
      rows.members.push({
        ...member,
        schemeId,
        householdId,
        kebeleId,
        position,
        dobEstimated: member.dobEstimated ? 1 : 0,
      });
    });
    memberships.forEach(({ payments, ...membership }, position) => {
      const { id: membershipId, periodId } = membership;
      rows.memberships.push({
        ...membership,
        schemeId,
        householdId,
        position,
        addedMemberIds: membership.addedMemberIds.join(' '),
        replacementIds: membership.replacementIds.join(' '),
        late: membership.late ? 1 : 0,
      });
      payments.forEach((payment, position) => {
        const receiptKey = referenceKey(payment.receiptNumber);
        rows.payments.push({
          ...payment,
          schemeId,
          householdId,
          membershipId,
          periodId,
          position,
          receiptKey,
        });
      });
    });
  }
  return rows;
}

/** Writes what differs between `loaded` and `changed`, and marks `changed` for phones to pull. */
export async function saveHouseholds(
  trx: Database,
  { id: schemeId, sequence }: SchemesTable,
  loaded: readonly Household[],
  changed: readonly Household[],
): Promise<void> {
  const storedIds = new Set(loaded.map((household) => household.id));
  const rows = changed.map(({ members: _members, memberships: _memberships, ...row }) => ({
    ...row,
    schemeId,
    sequence,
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
    const stored = new Map(before[table].map((row) => [row.id, JSON.stringify(row)]));
    const differing = after[table].filter(
      (row) => !stored.has(row.id) || stored.get(row.id) !== JSON.stringify(row),
    );
    // Rewritten all at once, since a row-by-row update could trip a unique index half way.
    const outdatedIds = differing.map((row) => row.id).filter((id) => stored.has(id));
    if (outdatedIds.length > 0) {
      await trx
        .deleteFrom(table)
        .where('schemeId', '=', schemeId)
        .where('id', 'in', outdatedIds)
        .execute();
    }
    await insertRows(trx, table, differing);
  }
  await saveMatchKeys(trx, schemeId, loaded, changed);
}

export function logChanges(
  trx: Database,
  { schemeId, userId }: { schemeId: string; userId: string },
  changes: readonly Change[],
  now: number,
): Promise<void> {
  const at = toInstant(now);
  return insertRows(
    trx,
    'changeLog',
    changes.map((change) => ({ ...change, id: randomUUID(), schemeId, userId, at })),
  );
}
