import { HOUR_MS, toInstant } from '@cbhi/domain';
import type { Database } from '../db';
import { TOKEN_LIFETIME_MS } from './sessions';

/** Cuts back what was dated by a clock that ran ahead, and would otherwise last until it is caught up with. */
export async function shortenLifetimes(db: Database, now: number): Promise<void> {
  const soon = toInstant(now + HOUR_MS);
  await db
    .updateTable('sessions')
    .set({ expiresAt: toInstant(now + TOKEN_LIFETIME_MS) })
    .where('expiresAt', '>', toInstant(now + TOKEN_LIFETIME_MS + HOUR_MS))
    .execute();
  await db
    .updateTable('deliveries')
    .set({ deliveredAt: toInstant(now) })
    .where('deliveredAt', '>', soon)
    .execute();
  await db.deleteFrom('authorizationCodes').where('expiresAt', '>', soon).execute();
}
