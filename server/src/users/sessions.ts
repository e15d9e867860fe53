import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@cbhi/domain';
import type { Language, Profile, Role, TokenReply } from '@cbhi/domain';
import { readReachedAt } from '../clock';
import { inTransaction, takeSerials, type Database } from '../db';
import { loadKebeleIds } from '../reference/assignments';
import { recordDelivery } from '../reference/deliveries';
import { digest, newSecret } from './secrets';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;

export interface Caller {
  userId: string;
  schemeId: string;
  role: Role;
  displayName: string;
  language: Language;
  sessionId: string;
  deactivated: boolean;
  /** A supervisor's are all of the scheme's. */
  kebeleIds: string[];
  /** The scheme's revision, read before `kebeleIds` and before anything that the request reads. */
  revision: number;
}

export function profileOf(caller: Caller): Profile {
  const { userId, displayName, role, kebeleIds, language, deactivated } = caller;
  return { id: userId, displayName, role, kebeleIds: deactivated ? [] : kebeleIds, language };
}

export async function findCaller(
  db: Database,
  token: string,
  now: number,
): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('schemes', 'schemes.id', 'users.schemeId')
    .select(['sessions.id as sessionId', 'userId', 'schemeId', 'revision'])
    .select(['role', 'displayName', 'language', 'deactivatedAt'])
    .where('tokenHash', '=', digest(token))
    // A deactivated user's token reads nothing, and the cash on that phone may come in very late.
    .where((eb) => eb('expiresAt', '>', toInstant(now)).or('deactivatedAt', 'is not', null))
    .executeTakeFirst();
  if (!row) return undefined;
  const { deactivatedAt, ...user } = row;
  return { ...user, deactivated: deactivatedAt !== null, kebeleIds: await loadKebeleIds(db, user) };
}

/** Signs a user in without asking who they are: the caller has checked that. */
export function openSession(
  db: Database,
  userId: string,
  now: number,
): Promise<Omit<TokenReply, 'serverTime'>> {
  return inTransaction(db, async (trx) => {
    const accessToken = newSecret();
    const expiresAt = toInstant(now + TOKEN_LIFETIME_MS);
    // By a time that a phone has confirmed, so that a clock that is ahead deletes no good token.
    const past = Math.min(now, await readReachedAt(trx));
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('expiresAt', '<=', toInstant(past))
      .execute();
    await trx
      .insertInto('sessions')
      .values({ id: randomUUID(), userId, tokenHash: digest(accessToken), expiresAt })
      .execute();
    const caller = (await findCaller(trx, accessToken, now)) as Caller;
    await recordDelivery(trx, caller.sessionId, ['kebeles'], caller.revision, now);
    const deviceNumber = await takeSerials(trx, 'device', 1, now);
    const { storeId } = await trx
      .selectFrom('users')
      .select('storeId')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return { accessToken, expiresAt, user: profileOf(caller), deviceNumber, storeId };
  });
}

export async function closeSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
