import type { Database } from '../db';

/** The names of a scheme's users, by id. An import has none. */
export async function loadAuthorNames(
  db: Database,
  schemeId: string,
): Promise<(userId: string) => string | null> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('schemeId', '=', schemeId)
    .execute();
  const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return (userId) => names.get(userId) ?? null;
}
