import { LIMITS, RefusedError, tidyText, toInstant } from '@cbhi/domain';
import type { Language, Officer, Role } from '@cbhi/domain';
import { forgetGuesses } from './guesses';
import { bumpRevision, inScheme, inTransaction, repeatableIds, readSnapshot } from '../db';
import type { Database, UsersTable } from '../db';
import { setAssignments } from '../reference/assignments';
import { hashPassword } from './passwords';

const USERNAME = /^[a-z0-9][a-z0-9._@-]{1,63}$/;

export type NewUser = {
  schemeId: string;
  username: string;
  displayName: string;
  role: Role;
  language?: Language;
  /** An officer's first assignments. */
  kebeleIds?: readonly string[];
} & ({ password: string } | { passwordHash: string });

export interface UserSummary extends Officer {
  schemeId: string;
  role: Role;
}

/** Phone keyboards add capitals and trailing spaces. */
export function usernameKey(typed: string): string {
  return typed.trim().toLowerCase();
}

export async function findUser(db: Database, username: string): Promise<UsersTable | undefined> {
  const key = usernameKey(username);
  if (!USERNAME.test(key)) return undefined;
  return db.selectFrom('users').selectAll().where('username', '=', key).executeTakeFirst();
}

/** Returns the new user's id. Its errors are worded for the operator. */
export async function addUser(db: Database, user: NewUser, now: number): Promise<string> {
  const { schemeId, role, language = 'en', kebeleIds = [] } = user;
  const username = usernameKey(user.username);
  if (!USERNAME.test(username)) {
    throw new Error('A username has 2 to 64 Latin letters, digits or . _ @ - and no spaces.');
  }
  const displayName = tidyText(user.displayName);
  if (!displayName || displayName.length > LIMITS.shortText) {
    throw new Error(`A display name has 1 to ${LIMITS.shortText} characters.`);
  }
  const passwordHash = 'password' in user ? await hashPassword(user.password) : user.passwordHash;

  return inScheme(db, schemeId, async (trx) => {
    const idOf = await repeatableIds(trx);
    const id = idOf('user', schemeId, username);
    const added = await trx
      .insertInto('users')
      .values({
        schemeId,
        id,
        username,
        passwordHash,
        storeId: idOf('store', id),
        displayName,
        role,
        language,
      })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new Error(`The username "${username}" is taken.`);
    await bumpRevision(trx, schemeId);
    if (role === 'officer') await setAssignments(trx, schemeId, { userId: id, kebeleIds }, now);
    return id;
  });
}

/** By username, in one scheme or in all. `kebeleIds` are assignments, so a supervisor has none. */
export function listUsers(db: Database, schemeId?: string): Promise<UserSummary[]> {
  return readSnapshot(db, async (trx) => {
    const users = await trx
      .selectFrom('users')
      .select(['id', 'schemeId', 'username', 'displayName', 'role', 'deactivatedAt'])
      .$if(schemeId !== undefined, (query) => query.where('schemeId', '=', schemeId as string))
      .orderBy('username')
      .execute();
    const assignments = await trx
      .selectFrom('assignments')
      .select(['userId', 'kebeleId'])
      .$if(schemeId !== undefined, (query) => query.where('schemeId', '=', schemeId as string))
      .where('endedAt', 'is', null)
      .orderBy('kebeleId')
      .execute();
    const kebeleIds = new Map(users.map((user): [string, string[]] => [user.id, []]));
    for (const { userId, kebeleId } of assignments) kebeleIds.get(userId)?.push(kebeleId);
    return users.map(({ deactivatedAt, ...user }) => ({
      ...user,
      active: deactivatedAt === null,
      kebeleIds: kebeleIds.get(user.id) ?? [],
    }));
  });
}

function userOrRefusal(db: Database, userId: string): Promise<UsersTable> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
}

/** Stops new sign-ins. Tokens stay, so that the phone can still hand over its last queue. */
export async function deactivateUser(db: Database, userId: string, now: number): Promise<void> {
  const { schemeId } = await userOrRefusal(db, userId);
  await inScheme(db, schemeId, async (trx) => {
    const changed = await trx
      .updateTable('users')
      .set({ deactivatedAt: toInstant(now) })
      .where('id', '=', userId)
      .where('deactivatedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (changed) await bumpRevision(trx, schemeId);
  });
}

async function signOutEverywhere(trx: Database, userId: string): Promise<void> {
  await trx.deleteFrom('authorizationCodes').where('userId', '=', userId).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/**
 * Returns whether the user was deactivated. The tokens that deactivation left are revoked, or a lost
 * phone would get its access back too.
 */
export async function reactivateUser(db: Database, userId: string): Promise<boolean> {
  const { schemeId } = await userOrRefusal(db, userId);
  return inScheme(db, schemeId, async (trx) => {
    const changed = await trx
      .updateTable('users')
      .set({ deactivatedAt: null })
      .where('id', '=', userId)
      .where('deactivatedAt', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!changed) return false;
    await signOutEverywhere(trx, userId);
    await bumpRevision(trx, schemeId);
    return true;
  });
}

/** Signs the user out everywhere, and lifts a lock-out. */
export async function resetPassword(db: Database, userId: string, password: string): Promise<void> {
  const { username } = await userOrRefusal(db, userId);
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await signOutEverywhere(trx, userId);
    await forgetGuesses(trx, username);
  });
}
