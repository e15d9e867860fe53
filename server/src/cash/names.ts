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
