import {
  isProblem,
  isProvisional,
  RefusedError,
  type HeldDecision,
  type UnacceptedItem,
} from '@cbhi/domain';
import { inScheme, readSnapshot, type Database } from '../db';
import { ItemStore, readIncoming, receiveBatch, sentAs } from '../sync';
import type { Caller } from '../users';
import { loadUnaccepted } from './unaccepted';

const ITEMS_PER_PAGE = 100;

export async function listHeldItems(
  db: Database,
  schemeId: string,
): Promise<{ items: UnacceptedItem[]; more: boolean }> {
  const { items } = await readSnapshot(db, (trx) =>
    loadUnaccepted(trx, schemeId, { state: 'held', limit: ITEMS_PER_PAGE + 1 }),
  );
  return {
    items: items.slice(0, ITEMS_PER_PAGE).map((item) => item.summary),
    more: items.length > ITEMS_PER_PAGE,
  };
}

/**
 * Accepting waives only the questions of time. If another rule then refuses the item, that becomes its
 * result, for the officer to correct, and the supervisor is told.
 */
export async function decideHeldItem(
  db: Database,
  { schemeId, userId: supervisorId }: Caller,
  { officerId, itemId }: { officerId: string; itemId: string },
  decision: HeldDecision,
  now: number,
): Promise<void> {
  const refusal = await inScheme(db, schemeId, async (trx) => {
    const officer = { schemeId, userId: officerId };
    const store = await ItemStore.load(trx, officer, [itemId]);
    const item = store.get(itemId);
    if (!item) throw new RefusedError('not_found');
    if (item.state !== 'held') throw new RefusedError('already_decided');
    if (decision.action === 'reject') {
      store.reject(itemId, supervisorId, decision.reason.trim());
      return store.save(trx);
    }
    const { role } = await trx
      .selectFrom('users')
      .select('role')
      .where('id', '=', officerId)
      .executeTakeFirstOrThrow();
    const incoming = readIncoming(sentAs(item), item.position);
    const [result] = await receiveBatch(trx, { ...officer, role }, [incoming], now, supervisorId);
    // It waits on other work. Throwing here undoes the attempt, so that it can be accepted later.
    if (isProblem(result?.error) && isProvisional(result.error))
      throw new RefusedError(result.error);
    return result?.error;
  });
  if (isProblem(refusal)) throw new RefusedError(refusal);
}
