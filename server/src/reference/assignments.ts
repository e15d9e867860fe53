import { randomUUID } from 'node:crypto';
import { RefusedError, toInstant, type Assignment, type Role } from '@cbhi/domain';
import { bumpRevision, inScheme, insertRows, type Database } from '../db';

export interface Assignee {
  userId: string;
  schemeId: string;
  role: Role;
}

export async function schemeKebeleIds(db: Database, schemeId: string): Promise<string[]> {
  const kebeles = await db
    .selectFrom('kebeles')
    .select('id')
    .where('schemeId', '=', schemeId)
    .orderBy('id')
    .execute();
  return kebeles.map((kebele) => kebele.id);
}

/** Ended ones included. A supervisor holds every kebele of the scheme. */
export async function loadAssignments(db: Database, user: Assignee): Promise<Assignment[]> {
  if (user.role === 'supervisor') {
    const kebeleIds = await schemeKebeleIds(db, user.schemeId);
    return kebeleIds.map((kebeleId) => ({ kebeleId, ended: null }));
  }
  const rows = await db
    .selectFrom('assignments')
    .select(['kebeleId', 'endedAt', 'endedRevision'])
    .where('schemeId', '=', user.schemeId)
    .where('userId', '=', user.userId)
    .orderBy('kebeleId')
    .execute();
  return rows.map(({ kebeleId, endedAt, endedRevision }) => ({
    kebeleId,
    ended: endedAt ? { at: Date.parse(endedAt), revision: endedRevision as number } : null,
  }));
}

export async function loadKebeleIds(db: Database, user: Assignee): Promise<string[]> {
  const assignments = await loadAssignments(db, user);
  return assignments.filter((one) => !one.ended).map((one) => one.kebeleId);
}

/** Anyone but an officer of this scheme looks like nobody. */
export async function requireOfficer(
  db: Database,
  schemeId: string,
  userId: string,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where('id', '=', userId)
    .where('role', '=', 'officer')
    .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
}

/** Makes `kebeleIds` the officer's whole set. */
export function setAssignments(
  db: Database,
  schemeId: string,
  { userId, kebeleIds }: { userId: string; kebeleIds: readonly string[] },
  now: number,
): Promise<void> {
  return inScheme(db, schemeId, async (trx) => {
    await requireOfficer(trx, schemeId, userId);
    const known = new Set(await schemeKebeleIds(trx, schemeId));
    if (!kebeleIds.every((id) => known.has(id))) throw new RefusedError('not_found');

    const assigned = await loadKebeleIds(trx, { userId, schemeId, role: 'officer' });
    const ending = assigned.filter((id) => !kebeleIds.includes(id));
    const starting = [...new Set(kebeleIds)].filter((id) => !assigned.includes(id));
    if (ending.length + starting.length === 0) return;

    const revision = await bumpRevision(trx, schemeId);
    if (ending.length > 0) {
      await trx
        .updateTable('assignments')
        .set({ endedAt: toInstant(now), endedRevision: revision })
        .where('schemeId', '=', schemeId)
        .where('userId', '=', userId)
        .where('kebeleId', 'in', ending)
        .where('endedAt', 'is', null)
        .execute();
    }
    const current = { schemeId, userId, endedAt: null, endedRevision: null };
    const rows = starting.map((kebeleId) => ({ ...current, id: randomUUID(), kebeleId }));
    await insertRows(trx, 'assignments', rows);
  });
}
