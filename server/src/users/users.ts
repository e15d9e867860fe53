import {
  accountProblems,
  firstProblem,
  RefusedError,
  tidyText,
  toInstant,
  usernameKey,
  usernameProblem,
} from '@cbhi/domain';
import type { Language, Officer, Role } from '@cbhi/domain';
import { forgetGuesses } from './guesses';
import { bumpRevision, inScheme, repeatableIds, readSnapshot } from '../db';
import type { Database, UsersTable } from '../db';
import { setAssignments } from '../reference/assignments';
import { hashPassword } from './passwords';
import { AccountRefusal } from './refusals';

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

export async function findUser(db: Database, username: string): Promise<UsersTable | undefined> {
  if (usernameProblem(username)) return undefined;
  const key = usernameKey(username);
  return db.selectFrom('users').selectAll().where('username', '=', key).executeTakeFirst();
}

/** Returns the new user's id. */
export async function addUser(db: Database, user: NewUser, now: number): Promise<string> {
  const { schemeId, role, language = 'en', kebeleIds = [] } = user;
  const problem = firstProblem(accountProblems(user));
  if (problem) throw new AccountRefusal(problem);
  const username = usernameKey(user.username);
  const displayName = tidyText(user.displayName) as string;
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
    if (!added) throw new AccountRefusal('username_taken');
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
      .leftJoin('lastSyncs', (join) =>
        join.onRef('lastSyncs.schemeId', '=', 'users.schemeId').onRef('userId', '=', 'users.id'),
      )
      .select(['id', 'users.schemeId', 'username', 'displayName', 'role', 'deactivatedAt'])
      .select(['lastSyncs.at as lastSyncAt', 'appVersion'])
      .$if(schemeId !== undefined, (query) =>
        query.where('users.schemeId', '=', schemeId as string),
      )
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

/** Tokens stay, good only for handing over the phone's unsent work. */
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
    if (!changed) return;
    await trx.deleteFrom('authorizationCodes').where('userId', '=', userId).execute();
    await bumpRevision(trx, schemeId);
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

/** Signs the user out everywhere, and lifts a lock-out. Returns their username. */
export async function resetPassword(
  db: Database,
  userId: string,
  password: string,
): Promise<string> {
  const { username, schemeId } = await userOrRefusal(db, userId);
  const passwordHash = await hashPassword(password);
  await inScheme(db, schemeId, async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await signOutEverywhere(trx, userId);
    await forgetGuesses(trx, username);
  });
  return username;
}
