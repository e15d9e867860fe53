import { newestFirst, RefusedError, type OfficerBook } from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import type { Caller } from '../users';
import { loadAccepted, loadHandovers } from './accepted';
import { userNames } from './names';
import { readCashTotals } from './totals';
import { loadUnacceptedCash } from './unaccepted';

/** The user whose book a request is for. An officer never reads a colleague's. */
export async function bookOwnerFor(
  db: Database,
  { schemeId, userId, role }: Caller,
  officerId = userId,
): Promise<string> {
  if (officerId === userId) return userId;
  if (role !== 'supervisor') throw new RefusedError('forbidden');
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where('id', '=', officerId)
    .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
  return id;
}

/** A book's totals and its newest entries. */
export function readCashBook(
  db: Database,
  schemeId: string,
  userId: string,
  limit: number,
): Promise<OfficerBook> {
  return readSnapshot(db, async (trx) => {
    const entries = [
      ...(await loadAccepted(trx, { schemeId, userId, newest: limit + 1 })),
      ...(await loadUnacceptedCash(trx, schemeId, userId)),
    ].sort(newestFirst);
    const unconfirmed = await loadHandovers(trx, { schemeId, userId }, { unconfirmed: true });
    return {
      officerName: (await userNames(trx, [userId]))(userId),
      ...(await readCashTotals(trx, schemeId, userId)),
      entries: entries.slice(0, limit),
      more: entries.length > limit,
      unconfirmed: unconfirmed.sort(newestFirst),
    };
  });
}
