import {
  isHoldReason,
  isProblem,
  isProvisional,
  RefusedError,
  type HeldDecision,
  type UnacceptedItem,
} from '@cbhi/domain';
import { inScheme, readSnapshot, type Database } from '../db';
import { receiveItems } from '../sync';
import { Journal } from '../sync/journal';
import type { Caller } from '../users';
import { loadUnaccepted } from './unaccepted';

const ITEMS_PER_PAGE = 100;

export async function listHeldItems(
  db: Database,
  schemeId: string,
): Promise<{ items: UnacceptedItem[]; more: boolean }> {
  const { items } = await readSnapshot(db, (trx) =>
    loadUnaccepted(trx, schemeId, { heldOnly: true, limit: ITEMS_PER_PAGE + 1 }),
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
    const journal = await Journal.open(trx, { schemeId, userId: officerId }, [itemId]);
    const held = journal.get(itemId);
    if (!held) throw new RefusedError('not_found');
    if (!isHoldReason(held.error)) throw new RefusedError('already_decided');
    if (decision.action === 'reject') {
      journal.amend(itemId, {
        error: 'rejected',
        decidedBy: supervisorId,
        note: decision.reason.trim(),
      });
      return journal.save(trx);
    }
    const { role } = await trx
      .selectFrom('users')
      .select('role')
      .where('id', '=', officerId)
      .executeTakeFirstOrThrow();
    const [result] = await receiveItems(
      trx,
      { schemeId, userId: officerId, role },
      [JSON.parse(held.body ?? 'null')],
      now,
      supervisorId,
    );
    // It waits on other work, so it stays held and can be accepted later.
    if (isProblem(result?.error) && isProvisional(result.error))
      throw new RefusedError(result.error);
    return result?.error;
  });
  if (isProblem(refusal)) throw new RefusedError(refusal);
}
