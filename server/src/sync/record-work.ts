import {
  captureTime,
  cashEntryOf,
  checksOfWork,
  contextAt,
  heldWorkChange,
  IDENTITY_FIELDS,
  OVERRULED,
  toInstant,
  type Action,
  type Change,
  type Check,
  type Household,
  type LoggedChange,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadChanges, logChanges, storeChecks } from '../households';
import type { Incoming } from './incoming';
import type { ItemOwner } from '../items';
import type { AcceptedItem, BatchContext } from './judge';

function isIdentityEdit({ field, reason }: Change): boolean {
  return reason !== OVERRULED && IDENTITY_FIELDS.some((one) => one === field);
}

/** Logs what accepted items changed, and stores whatever among them is worth a supervisor's look. */
export async function recordWork(
  trx: Database,
  sender: ItemOwner,
  loaded: readonly Household[],
  accepted: readonly AcceptedItem[],
  { admission, acceptedBy, now }: BatchContext,
): Promise<void> {
  const { schemeId, userId } = sender;
  const editedIds = accepted.flatMap(({ update }) =>
    update.changes.filter(isIdentityEdit).map(({ entityId }) => entityId),
  );
  const edits: LoggedChange[] =
    editedIds.length > 0
      ? (await loadChanges(trx, schemeId, editedIds)).filter(isIdentityEdit)
      : [];
  const periods = [...new Map(admission.periodVersions.map((one) => [one.id, one])).values()];
  const households = new Map(loaded.map((household) => [household.id, household]));
  const changes: (Change & { madeAt: string })[] = [];
  const checks: Check[] = [];

  for (const { incoming, action, update, arrivedAt } of accepted) {
    const after = update.household;
    const context = contextAt(
      userId,
      captureTime(Date.parse(action.payload.capturedAt), arrivedAt),
    );
    const before = households.get(after.id);
    checks.push(...checksOfWork({ itemId: incoming.id, before, after, context, periods, edits }));
    households.set(after.id, after);
    for (const change of update.changes) {
      changes.push({ ...change, madeAt: context.at });
      if (isIdentityEdit(change)) edits.push({ ...change, userId, at: context.at });
    }
  }
  await logChanges(trx, sender, changes, now);
  await storeChecks(trx, schemeId, checks);
  if (!acceptedBy) return;
  const decisions = accepted.map(({ action, update }) =>
    heldWorkChange(update.household.id, action.kind, 'work_accepted'),
  );
  await logChanges(trx, { schemeId, userId: acceptedBy }, decisions, now);
}

/** Work that an officer gave up while a supervisor accepted it without their phone. It stays accepted. */
export async function recordLateDiscards(
  trx: Database,
  { schemeId, userId }: ItemOwner,
  actions: readonly Action[],
  { store, now }: BatchContext,
): Promise<void> {
  for (const action of actions) {
    if (action.kind !== 'discard') continue;
    const item = store.get(action.recordId);
    if (item?.state !== 'accepted' || !item.decidedBy) continue;
    const households = await trx
      .selectFrom('households')
      .select('id')
      .where('schemeId', '=', schemeId)
      .where('householdNumber', '=', item.householdNumber ?? '')
      .execute();
    const { amount, reference, fate } = action.payload.cash ?? {};
    await storeChecks(trx, schemeId, [
      {
        kind: 'discarded_accepted',
        key: `${userId} ${item.id}`,
        at: toInstant(now),
        userId,
        householdIds: households.map(({ id }) => id),
        facts: { amount, reference, fate },
      },
    ]);
  }
}

/**
 * Items that failed with `item_changed` are not stored, since their ids belong to other work. The
 * sender may hold their cash all the same, so the supervisor is told of it.
 */
export function recordChangedItems(
  trx: Database,
  { schemeId, userId }: ItemOwner,
  changed: readonly Incoming[],
  now: number,
): Promise<void> {
  const checks = changed.flatMap(({ id, item, body }): Check[] => {
    const cash = body === null ? null : cashEntryOf(item, 'refused', now);
    if (!cash) return [];
    const { headName: person, amount, reference } = cash;
    const key = [userId, id, cash.id, amount, reference].join(' ');
    const facts = { person, amount, reference };
    return [{ kind: 'item_changed', key, at: toInstant(now), userId, householdIds: [], facts }];
  });
  return storeChecks(trx, schemeId, checks);
}
