import { MINUTE_MS, toInstant } from '@cbhi/domain';
import type { Database } from '../db';
import { digest } from './secrets';

export const GUESS_WINDOW_MS = 15 * MINUTE_MS;
/**
 * Guesses are counted by account, never by address alone, since a whole district may share one.
 * One address runs out long before the account does, so it cannot lock out the owner elsewhere.
 */
export const GUESSES = { fromOneAddress: 10, fromAllAddresses: 50 } as const;

/** An account's keys share its prefix. Hashed, since people type passwords into the wrong field. */
function keyOf(username: string, address?: string): string {
  return digest(username) + (address === undefined ? '' : digest(address));
}

/** One statement, so that parallel requests and other processes each get their own count. */
async function count(db: Database, keyHash: string, now: number): Promise<number> {
  const { attempts } = await db
    .insertInto('signInAttempts')
    .values({ keyHash, attempts: 1, expiresAt: toInstant(now + GUESS_WINDOW_MS) })
    .onConflict((conflict) =>
      conflict
        .column('keyHash')
        .doUpdateSet((eb) => ({ attempts: eb('signInAttempts.attempts', '+', 1) })),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();
  return attempts;
}

/** Counts a guess before its password is checked, and says whether it may be. */
export async function admitGuess(
  db: Database,
  username: string,
  address: string,
  now: number,
): Promise<boolean> {
  // A count that ends too far ahead was dated by a clock that has since been set back.
  const latest = toInstant(now + 2 * GUESS_WINDOW_MS);
  await db
    .deleteFrom('signInAttempts')
    .where((eb) => eb('expiresAt', '<=', toInstant(now)).or('expiresAt', '>', latest))
    .execute();
  return (
    (await count(db, keyOf(username, address), now)) <= GUESSES.fromOneAddress &&
    (await count(db, keyOf(username), now)) <= GUESSES.fromAllAddresses
  );
}

export async function forgetGuesses(db: Database, username: string): Promise<void> {
  const prefix = keyOf(username);
  await db
    .deleteFrom('signInAttempts')
    .where('keyHash', '>=', prefix)
    .where('keyHash', '<', `${prefix}~`)
    .execute();
}
