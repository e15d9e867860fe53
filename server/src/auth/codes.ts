import { MINUTE_MS, RefusedError, toInstant, type TokenReply } from '@cbhi/domain';
import { inTransaction, type Database, type UsersTable } from '../db';
import { digest, newSecret } from '../users/secrets';
import { openSession } from '../users/sessions';

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;

/** Locks the user's row, so that a password reset or deactivation is wholly before or after. */
function lockUser(trx: Database, userId: string): Promise<UsersTable> {
  return trx
    .updateTable('users')
    .set((eb) => ({ passwordHash: eb.ref('passwordHash') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives no code if the account was closed or its password reset while the old one was checked. */
export function issueCode(
  db: Database,
  user: UsersTable,
  request: { codeChallenge: string; redirectUri: string },
  now: number,
): Promise<string | undefined> {
  return inTransaction(db, async (trx) => {
    const { passwordHash, deactivatedAt } = await lockUser(trx, user.id);
    if (passwordHash !== user.passwordHash || deactivatedAt !== user.deactivatedAt)
      return undefined;
    await trx
      .deleteFrom('authorizationCodes')
      .where('userId', '=', user.id)
      .where('expiresAt', '<=', toInstant(now))
      .execute();
    const code = newSecret();
    const expiresAt = toInstant(now + CODE_LIFETIME_MS);
    await trx
      .insertInto('authorizationCodes')
      .values({ ...request, codeHash: digest(code), userId: user.id, expiresAt })
      .execute();
    return code;
  });
}

/** Any attempt uses the code up, right or wrong. */
export async function redeemCode(
  db: Database,
  { code, codeVerifier, redirectUri }: { code: string; codeVerifier: string; redirectUri: string },
  now: number,
): Promise<Omit<TokenReply, 'serverTime'>> {
  const codeHash = digest(code);
  const issued = await db
    .selectFrom('authorizationCodes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow(() => new RefusedError('invalid_grant'));

  const session = await inTransaction(db, async (trx) => {
    await lockUser(trx, issued.userId);
    const unused = await trx
      .deleteFrom('authorizationCodes')
      .where('codeHash', '=', codeHash)
      .returning('codeHash')
      .executeTakeFirst();
    const matches =
      issued.expiresAt > toInstant(now) &&
      issued.redirectUri === redirectUri &&
      issued.codeChallenge === digest(codeVerifier);
    return unused && matches ? openSession(trx, issued.userId, now) : undefined;
  });
  if (!session) throw new RefusedError('invalid_grant');
  return session;
}
