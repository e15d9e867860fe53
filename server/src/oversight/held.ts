import {
  heldWorkChange,
  HouseholdSet,
  isHouseholdAction,
  isProblem,
  isProvisional,
  knownPartOf,
  LIMITS,
  mayBeAccepted,
  targetIdOf,
  type HeldDecision,
  type HeldItemKey,
  type HeldOutcome,
  type HeldQuery,
  type Problem,
  type UnacceptedItem,
} from '@cbhi/domain';
import { inScheme, readSnapshot, type Database } from '../db';
import { loadOwners, logChanges } from '../households';
import { ItemStore, type StoredItem } from '../items';
import { readIncoming, receiveBatch, sentAs } from '../sync';
import type { Caller } from '../users';
import { loadUnaccepted } from './unaccepted';

const ITEMS_PER_PAGE = LIMITS.batchItems;

/** Why the decision did not go through, by item id. */
type Errors = Map<string, Problem>;

/** Held work is oldest first, and rejected work newest first. */
export async function listHeldItems(
  db: Database,
  schemeId: string,
  { state, page }: HeldQuery,
): Promise<{ items: UnacceptedItem[]; more: boolean }> {
  const { items } = await readSnapshot(db, (trx) =>
    loadUnaccepted(trx, schemeId, {
      state,
      newestFirst: state === 'rejected',
      offset: page * ITEMS_PER_PAGE,
      limit: ITEMS_PER_PAGE + 1,
    }),
  );
  return {
    items: items.slice(0, ITEMS_PER_PAGE).map((item) => item.summary),
    more: items.length > ITEMS_PER_PAGE,
  };
}

/** A rejected enrollment is logged under the household's id, in case that comes to exist after all. */
async function logDecisions(
  trx: Database,
  caller: Caller,
  items: StoredItem[],
  outcome: HeldOutcome,
  reason: string | undefined,
  now: number,
): Promise<void> {
  const actions = items.flatMap((item) => {
    const action = knownPartOf(sentAs(item));
    return action && isHouseholdAction(action) ? [action] : [];
  });
  const owners = new HouseholdSet(await loadOwners(trx, caller.schemeId, actions.map(targetIdOf)));
  const changes = actions.map((action) => {
    const targetId = targetIdOf(action);
    return heldWorkChange(owners.ownerOf(targetId)?.id ?? targetId, action.kind, outcome, reason);
  });
  await logChanges(trx, caller, changes, now);
}

/** Thrown to undo an attempt in which some items turned out to wait on other work. */
class MustWait extends Error {
  constructor(readonly errors: Errors) {
    super('Held work waits on other work');
  }
}

/**
 * Accepting waives only the questions of time. If another rule then refuses an item, that becomes its
 * result, for the officer to correct, and the supervisor is told.
 */
async function accept(
  trx: Database,
  { schemeId, userId: supervisorId }: Caller,
  officerId: string,
  items: StoredItem[],
  now: number,
): Promise<Errors> {
  const { role } = await trx
    .selectFrom('users')
    .select('role')
    .where('id', '=', officerId)
    .executeTakeFirstOrThrow();
  const batch = items
    .sort((a, b) => a.receivedAt.localeCompare(b.receivedAt) || a.position - b.position)
    .map((item) => readIncoming(sentAs(item), item.position));
  const officer = { schemeId, userId: officerId, role };
  const results = await receiveBatch(trx, officer, batch, now, supervisorId);
  const errors = results.flatMap(({ error }, index): [string, Problem][] =>
    isProblem(error) ? [[batch[index]!.id, error]] : [],
  );
  const waiting = errors.filter(([, error]) => isProvisional(error));
  if (waiting.length > 0) throw new MustWait(new Map(waiting));
  return new Map(errors);
}

function obstacleTo(decision: HeldDecision, item: StoredItem | undefined): Problem | undefined {
  if (!item) return 'not_found';
  if (item.state !== (decision.action === 'reopen' ? 'rejected' : 'held')) return 'already_decided';
  if (decision.action === 'accept' && !mayBeAccepted(item)) return 'held_discarded';
  // Since the rejection the officer may have given the cash back, and only their phone knows.
  const needsPhone = decision.action === 'accept' && !decision.withoutPhone;
  return needsPhone && item.error === 'held_reopened' ? 'held_reopened' : undefined;
}

/** One officer's items, in one transaction. Those that must wait stay held, to be accepted later. */
async function decideForOfficer(
  db: Database,
  caller: Caller,
  officerId: string,
  ids: string[],
  decision: HeldDecision,
  now: number,
): Promise<Errors> {
  const { schemeId } = caller;
  try {
    return await inScheme(db, schemeId, async (trx) => {
      const store = await ItemStore.load(trx, { schemeId, userId: officerId }, ids);
      const errors: Errors = new Map();
      const items: StoredItem[] = [];
      for (const id of ids) {
        const obstacle = obstacleTo(decision, store.get(id));
        if (obstacle) errors.set(id, obstacle);
        else items.push(store.get(id) as StoredItem);
      }
      if (items.length === 0) return errors;
      if (decision.action === 'accept')
        return new Map([...errors, ...(await accept(trx, caller, officerId, items, now))]);

      const reason = decision.action === 'reject' ? decision.reason.trim() : undefined;
      for (const { id } of items) {
        if (reason === undefined) store.reopen(id);
        else store.reject(id, caller.userId, reason);
      }
      await store.save(trx);
      const outcome = reason === undefined ? 'work_reopened' : 'work_rejected';
      await logDecisions(trx, caller, items, outcome, reason, now);
      return errors;
    });
  } catch (error) {
    if (!(error instanceof MustWait)) throw error;
    const others = ids.filter((id) => !error.errors.has(id));
    const errors = await decideForOfficer(db, caller, officerId, others, decision, now);
    return new Map([...error.errors, ...errors]);
  }
}

/** For each item in order, null or why the decision did not go through. One does not stop the others. */
export async function decideHeldItems(
  db: Database,
  caller: Caller,
  items: readonly HeldItemKey[],
  decision: HeldDecision,
  now: number,
): Promise<(Problem | null)[]> {
  const errors = new Map<string, Errors>();
  for (const officerId of new Set(items.map((item) => item.officerId))) {
    const ids = new Set(items.flatMap((item) => (item.officerId === officerId ? item.id : [])));
    errors.set(officerId, await decideForOfficer(db, caller, officerId, [...ids], decision, now));
  }
  return items.map(({ officerId, id }) => errors.get(officerId)?.get(id) ?? null);
}
