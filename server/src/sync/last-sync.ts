import { MINUTE_MS, toInstant } from '@cbhi/domain';
import type { Database } from '../db';
import type { ItemOwner } from '../items';

const RECENT_MS = 10 * MINUTE_MS;

/** What a request's headers say about the app that sent it. */
export interface AppVersion {
  /** Null for release 1.0 and for outside clients. */
  appVersion: string | null;
  format: number;
}

/** For supervisors to see. It is kept to the minute, so that most syncs need no write for it. */
export async function recordSync(
  db: Database,
  { schemeId, userId }: ItemOwner,
  { appVersion, format }: AppVersion,
  now: number,
): Promise<void> {
  const last = await db
    .selectFrom('lastSyncs')
    .select(['at', 'appVersion', 'format'])
    .where('schemeId', '=', schemeId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const sameApp = last?.appVersion === appVersion && last.format === format;
  if (sameApp && Math.abs(now - Date.parse(last.at)) < MINUTE_MS) return;
  const sync = { at: toInstant(now), appVersion, format };
  await db
    .insertInto('lastSyncs')
    .values({ schemeId, userId, ...sync })
    .onConflict((conflict) => conflict.columns(['schemeId', 'userId']).doUpdateSet(sync))
    .execute();
}

/** Whether a phone of any scheme has synced in the last few minutes, and so may well do so again. */
export async function arePhonesSyncing(db: Database, now: number): Promise<boolean> {
  const recent = await db
    .selectFrom('lastSyncs')
    .select('at')
    .where('at', '>', toInstant(now - RECENT_MS))
    .where('at', '<', toInstant(now + RECENT_MS))
    .limit(1)
    .executeTakeFirst();
  return recent !== undefined;
}
