import type { CashEntry } from '@cbhi/domain';
import type { Database } from '../db';

type OnHousehold = { householdId: string };
type Names = Pick<CashEntry, 'householdId' | 'householdNumber' | 'headName'>;

/** Looks up the households of these rows. One that everybody has left goes by its last head. */
export async function householdNames(
  db: Database,
  schemeId: string,
  rows: readonly OnHousehold[],
): Promise<(row: OnHousehold) => Names> {
  const ids = [...new Set(rows.map((row) => row.householdId))];
  if (ids.length === 0) return () => ({});
  const households = await db
    .selectFrom('households')
    .select(['id', 'householdNumber'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  const heads = await db
    .selectFrom('members')
    .select(['householdId', 'fullName', 'removedReason'])
    .where('schemeId', '=', schemeId)
    .where('householdId', 'in', ids)
    .where('relationship', '=', 'head')
    .execute();
  const numbers = new Map(households.map((one) => [one.id, one.householdNumber]));
  const headNames = new Map<string, string>();
  for (const { householdId, fullName, removedReason } of heads)
    if (removedReason === null || !headNames.has(householdId)) headNames.set(householdId, fullName);
  return ({ householdId }) => ({
    householdId,
    householdNumber: numbers.get(householdId),
    headName: headNames.get(householdId),
  });
}

/** The household or membership that an officer's item names. */
export interface Target {
  officerId: string;
  recordId: string;
}

/** An item can name any record, so only households in kebeles that its officer has worked in are looked up. */
export async function targetNames(
  db: Database,
  schemeId: string,
  targets: readonly Target[],
): Promise<(target: Target) => Names> {
  if (targets.length === 0) return () => ({});
  const recordIds = targets.map(({ recordId }) => recordId);
  const memberships = await db
    .selectFrom('memberships')
    .select(['id', 'householdId'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', recordIds)
    .execute();
  const ownerIds = new Map(memberships.map(({ id, householdId }) => [id, householdId]));
  const allowed = await db
    .selectFrom('households')
    .innerJoin('assignments', (join) =>
      join
        .onRef('assignments.schemeId', '=', 'households.schemeId')
        .onRef('assignments.kebeleId', '=', 'households.kebeleId'),
    )
    .select(['households.id as householdId', 'userId'])
    .where('households.schemeId', '=', schemeId)
    .where('households.id', 'in', [...recordIds, ...ownerIds.values()])
    .execute();
  const allowedKeys = new Set(allowed.map(({ userId, householdId }) => userId + householdId));
  const namesOf = await householdNames(db, schemeId, allowed);
  return ({ officerId, recordId }) => {
    const householdId = ownerIds.get(recordId) ?? recordId;
    return allowedKeys.has(officerId + householdId) ? namesOf({ householdId }) : {};
  };
}

export async function userNames(
  db: Database,
  userIds: readonly string[],
): Promise<(userId: string) => string> {
  if (userIds.length === 0) return () => '';
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', userIds)
    .execute();
  return (userId) => users.find(({ id }) => id === userId)?.displayName ?? '';
}
