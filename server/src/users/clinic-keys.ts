import { randomUUID } from 'node:crypto';
import { DAY_MS, RefusedError, toInstant } from '@cbhi/domain';
import type { Database } from '../db';
import { digest, newSecret } from './secrets';

/** A busy hospital stays under this. Household numbers run in order, so without it a key could walk the register. */
export const LOOKUPS_PER_DAY = 2000;

export interface Clinic {
  keyId: string;
  schemeId: string;
}

/** Returns the key, which is stored only as a hash. */
export async function addClinicKey(
  db: Database,
  schemeId: string,
  name: string,
  now: number,
): Promise<string> {
  const key = newSecret();
  await db
    .insertInto('clinicKeys')
    .values({
      id: randomUUID(),
      schemeId,
      name,
      keyHash: digest(key),
      createdAt: toInstant(now),
      revokedAt: null,
    })
    .execute();
  return key;
}

export function findClinic(db: Database, key: string): Promise<Clinic | undefined> {
  return db
    .selectFrom('clinicKeys')
    .select(['id as keyId', 'schemeId'])
    .where('keyHash', '=', digest(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export async function revokeClinicKey(db: Database, keyId: string, now: number): Promise<void> {
  await db
    .updateTable('clinicKeys')
    .set({ revokedAt: toInstant(now) })
    .where('id', '=', keyId)
    .where('revokedAt', 'is', null)
    .execute();
}

export async function refusePastDailyLimit(
  db: Database,
  { keyId }: Clinic,
  now: number,
): Promise<void> {
  const { count } = await db
    .selectFrom('clinicLookups')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('keyId', '=', keyId)
    .where('at', '>', toInstant(now - DAY_MS))
    .where('at', '<=', toInstant(now))
    .executeTakeFirstOrThrow();
  if (count >= LOOKUPS_PER_DAY) throw new RefusedError('rate_limited');
}

/** A look-up that found nothing is recorded too, with no household. */
export async function recordLookup(
  db: Database,
  clinic: Clinic,
  householdId: string | null,
  day: string,
  now: number,
): Promise<void> {
  await db
    .insertInto('clinicLookups')
    .values({ ...clinic, householdId, day, at: toInstant(now) })
    .execute();
}
