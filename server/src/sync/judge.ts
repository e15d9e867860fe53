import {
  isHoldReason,
  isProvisional,
  refuse,
  toInstant,
  type Action,
  type Circumstances,
  type HouseholdAction,
  type HouseholdSet,
  type Outcome,
  type HouseholdUpdate,
} from '@cbhi/domain';
import type { SyncItemsTable } from '../db';
import type { Acknowledged } from './acknowledgements';
import type { Incoming } from './incoming';
import type { Journal } from './journal';

export interface Court {
  journal: Journal;
  householdSet: HouseholdSet;
  facts: Omit<Circumstances, 'arrivedAt' | 'vouched'>;
  now: number;
  deactivated: boolean;
  /** The supervisor who is accepting held items. */
  acceptedBy: string | undefined;
  acknowledgementOf(incoming: Incoming): Acknowledged | null;
}

export interface Accepted {
  incoming: Incoming;
  action: HouseholdAction;
  revision: HouseholdUpdate;
  arrivedAt: number;
  formerNumber: string | undefined;
}

function isOpenToJudgement(stored: SyncItemsTable | undefined, court: Court): boolean {
  if (!stored) return true;
  if (stored.replacedBy || stored.discardedAt) return false;
  return (
    isProvisional(stored.error) || (court.acceptedBy !== undefined && isHoldReason(stored.error))
  );
}

/** A copy that was slow on the way. The officer may already have acted on a later copy's refusal. */
function isOvertaken({ item }: Incoming, stored: SyncItemsTable | undefined): boolean {
  if (!stored || !isProvisional(stored.error)) return false;
  const latest: unknown = JSON.parse(stored.body ?? '{}').resend;
  return typeof latest === 'number' && !(typeof item.resend === 'number' && item.resend > latest);
}

function isRefused(stored: SyncItemsTable | undefined): stored is SyncItemsTable {
  return stored?.state === 'failed' && !isHoldReason(stored.error);
}

/** The refused item that this one corrects, if it kept that one's moment and so inherits its standing. */
function originalOf(action: Action, { journal }: Court): SyncItemsTable | undefined {
  const replaced = journal.get(action.replaces);
  if (!isRefused(replaced) || replaced.error === 'rejected') return undefined;
  const capturedAt: unknown = JSON.parse(replaced.body ?? '{}').payload?.capturedAt;
  return capturedAt === action.payload.capturedAt ? replaced : undefined;
}

/**
 * The refused items that this one takes the place of: the one that it names, and any earlier correction
 * of that. Null when another item stands for that work, whose cash must not count twice.
 */
function replacedItemsOf(action: Action, { journal }: Court): SyncItemsTable[] | null {
  const named = journal.get(action.replaces);
  const items = [named, journal.get(named?.replacedBy ?? undefined)].flatMap((stored) =>
    stored && stored.id !== action.id ? [stored] : [],
  );
  const successorId = items.at(-1)?.replacedBy ?? action.id;
  return successorId === action.id && items.every(isRefused) ? items : null;
}

function decide(
  action: HouseholdAction,
  standing: Pick<Circumstances, 'arrivedAt' | 'vouched'>,
  court: Court,
): Outcome<HouseholdUpdate> {
  const { journal, acceptedBy } = court;
  // Before any look-up, so that a closed account learns nothing from the answer.
  if (court.deactivated && !standing.vouched) return refuse('held_deactivated');
  const earlier = journal.get(action.after);
  const waits = acceptedBy
    ? isHoldReason(earlier?.error)
    : action.after && earlier?.state !== 'synced';
  return waits
    ? refuse('blocked')
    : court.householdSet.submit(action, { ...court.facts, ...standing });
}

function discard(id: string, position: number, { journal, now }: Court): void {
  const at = toInstant(now);
  // A discard can overtake a slow copy of its item, which must then find itself decided.
  if (!journal.get(id)) {
    const error = 'already_decided';
    journal.record({ id, position, state: 'failed', error, body: null, receivedAt: at });
  }
  if (isRefused(journal.get(id))) journal.amend(id, { discardedAt: at });
}

/** Puts one item's result in the journal, unless it has one already. Returns it if it changed a household. */
export function judge(incoming: Incoming, position: number, court: Court): Accepted | undefined {
  const { journal, now } = court;
  const { id, body } = incoming;
  const stored = journal.get(id);
  if (!isOpenToJudgement(stored, court) || isOvertaken(incoming, stored)) return undefined;
  const record = (error: string | null, receivedAt: number): void =>
    journal.record({
      id,
      position,
      error,
      state: error ? 'failed' : 'synced',
      body: error ? body : null,
      receivedAt: toInstant(receivedAt),
    });

  if (!incoming.action.ok) return void record(incoming.action.problem, now);
  const action = incoming.action.value;
  if (action.kind === 'discard') {
    discard(action.recordId, position, court);
    return void record(null, now);
  }

  const acknowledged = court.acknowledgementOf(incoming);
  const original = originalOf(action, court);
  // Only the same content may claim an earlier arrival under the same id.
  const waiting =
    stored && JSON.parse(stored.body ?? '{}').payload?.capturedAt === action.payload.capturedAt
      ? stored
      : undefined;
  const firstSeen = waiting ?? original;
  const arrivedAt = acknowledged?.arrivedAt ?? (firstSeen ? Date.parse(firstSeen.receivedAt) : now);
  const decidedBy = court.acceptedBy ?? (court.deactivated ? null : original?.decidedBy) ?? null;
  const vouched = acknowledged ? 'acknowledgement' : decidedBy ? 'supervisor' : undefined;
  const replaced = replacedItemsOf(action, court);
  const outcome = replaced
    ? decide(action, { arrivedAt, vouched }, court)
    : refuse('already_decided');

  record(outcome.ok ? null : outcome.problem, arrivedAt);
  journal.amend(id, { decidedBy });
  replaced?.forEach((item) => journal.amend(item.id, { replacedBy: id }));
  if (!outcome.ok) return undefined;
  return {
    incoming,
    action,
    revision: outcome.value,
    arrivedAt,
    formerNumber: acknowledged?.issuedNumber,
  };
}
