import {
  fieldsChangedSinceSeen,
  isEdit,
  isProvisional,
  refuse,
  trueArrival,
  type Action,
  type AdmissionInput,
  type HouseholdAction,
  type HouseholdSet,
  type HouseholdUpdate,
  type Outcome,
  type Problem,
} from '@cbhi/domain';
import type { NewHandovers } from '../cash';
import type { Acknowledgement, Acknowledgements } from './acknowledgements';
import { isOutdatedCopy, isSameItem } from './copies';
import { firstArrivalOf, itemsReplacedBy, originalOf } from './corrections';
import { editedBy, type Edited, type EditOrder, type EditPlace } from './edit-order';
import type { Incoming } from './incoming';
import type { Arrival, ItemStore } from '../items';

/** Everything that the items of one request are judged against. It is loaded before the first. */
export interface BatchContext {
  store: ItemStore;
  householdSet: HouseholdSet;
  handovers: NewHandovers;
  editOrder: EditOrder;
  acknowledgements: Acknowledgements;
  admission: Omit<AdmissionInput, 'arrivedAt' | 'approvedBy'>;
  now: number;
  deactivated: boolean;
  /** The supervisor who is accepting held items. */
  acceptedBy: string | undefined;
}

export interface AcceptedItem {
  incoming: Incoming;
  action: HouseholdAction;
  update: HouseholdUpdate;
  arrivedAt: number;
  edit: EditPlace | undefined;
  /** The household's number before a restore. */
  formerNumber: string | undefined;
}

/** `stored`: the result is the one in the store. `changed`: that one belongs to other content. */
export type Verdict = AcceptedItem | 'stored' | 'changed';

function placeOfEdit(
  action: HouseholdAction,
  edited: Edited,
  ack: Acknowledgement | null,
  approvedBy: AdmissionInput['approvedBy'],
  { editOrder, householdSet, now }: BatchContext,
): EditPlace {
  const household = householdSet.ownerOf(action.recordId);
  // An edit that was held may be weeks old, so it must not undo what was changed in the meantime.
  const wasHeld = approvedBy === 'supervisor' || action.payload.timeUncertain;
  const lost =
    ack?.edit?.overruledFields ??
    (wasHeld && household && isEdit(action) ? fieldsChangedSinceSeen(action, household) : []);
  const order = ack ? (ack.edit?.order ?? ack.arrivedAt) : editOrder.next(edited, now);
  const overruledFields = [...new Set([...lost, ...editOrder.fieldsEditedAfter(edited, order)])];
  return { order, overruledFields };
}

function isBlocked({ after }: HouseholdAction, { store, acceptedBy }: BatchContext): boolean {
  const earlier = store.get(after)?.state;
  // A supervisor may accept this item after rejecting the one before it, but not before deciding on it.
  return acceptedBy ? earlier === 'held' : after !== undefined && earlier !== 'accepted';
}

function arrivalOf(incoming: Incoming, { store, now }: BatchContext): Arrival {
  const { id, body, position } = incoming;
  return { id, body, position, arrivedAt: firstArrivalOf(incoming, store) ?? now };
}

/** For an item that the rules were never asked about. */
function failUnread(incoming: Incoming, problem: Problem, context: BatchContext): void {
  const { store } = context;
  // Storing it again would replace a time of arrival that can be trusted.
  if (problem === 'server_clock' && store.get(incoming.id)) return;
  const replaced = isProvisional(problem) ? itemsReplacedBy(incoming, store) : null;
  store.fail(arrivalOf(incoming, context), problem);
  replaced?.forEach((item) => store.markCorrected(item.id, incoming.id));
}

function judgeAction(incoming: Incoming, action: HouseholdAction, context: BatchContext): Verdict {
  const { store, deactivated } = context;
  const ack = context.acknowledgements.read(incoming.item, action.ack);
  // What a supervisor accepted and a rule then refused is not held a second time once it is corrected.
  const inherited = deactivated ? null : originalOf(incoming, store)?.decidedBy;
  const decidedBy = context.acceptedBy ?? inherited;
  const approvedBy = ack ? 'acknowledgement' : decidedBy ? 'supervisor' : undefined;
  const arrival = arrivalOf(incoming, context);
  const capturedAt = Date.parse(action.payload.capturedAt);
  const arrivedAt = ack?.arrivedAt ?? trueArrival(arrival.arrivedAt, capturedAt, context.now);
  const replaced = itemsReplacedBy(incoming, store);
  const edited = editedBy(action, context.householdSet.ownerOf(action.recordId));
  const edit = edited && placeOfEdit(action, edited, ack, approvedBy, context);

  const decide = (): Outcome<HouseholdUpdate> => {
    if (!replaced) return refuse('already_decided');
    // Before any look-up, so that a closed account learns nothing from the answer.
    if (deactivated && !approvedBy) return refuse('held_deactivated');
    if (isBlocked(action, context)) return refuse('blocked');
    const input = { ...context.admission, arrivedAt, approvedBy } as const;
    return context.householdSet.submit(action, input, edit?.overruledFields);
  };
  const outcome = decide();

  replaced?.forEach((item) => store.markCorrected(item.id, incoming.id));
  if (!outcome.ok) {
    store.fail({ ...arrival, arrivedAt, decidedBy }, outcome.problem, ack !== null);
    return 'stored';
  }
  store.accept({ ...arrival, arrivedAt, decidedBy });
  if (edited && edit) context.editOrder.record(edited, edit);
  const formerNumber = ack?.issuedNumber;
  return { incoming, action, update: outcome.value, arrivedAt, edit, formerNumber };
}

function judgeHandover(
  incoming: Incoming,
  action: Action<'handover'>,
  context: BatchContext,
): Verdict {
  const { store, acknowledgements, acceptedBy } = context;
  const ack = acknowledgements.read(incoming.item, action.ack);
  const first = arrivalOf(incoming, context);
  const arrivedAt = ack?.arrivedAt ?? first.arrivedAt;
  const arrival = { ...first, arrivedAt, decidedBy: acceptedBy };
  const isHeld = context.deactivated && !ack && !acceptedBy;
  const problem = isHeld ? 'held_deactivated' : context.handovers.add(action, arrivedAt);
  if (problem) {
    store.fail(arrival, problem);
    return 'stored';
  }
  store.accept(arrival);
  const signed = acknowledgements.sign(incoming.item, { issuedNumber: '', arrivedAt });
  store.acknowledge(incoming.id, null, signed);
  return 'stored';
}

/** Decides one item in memory, unless it has been decided already. */
export function judge(incoming: Incoming, context: BatchContext): Verdict {
  const { store } = context;
  const stored = store.get(incoming.id);
  if (stored) {
    const isWaiting = stored.state === 'waiting';
    // The server could not read the first copy, so a client may put the same work in other words.
    const mayDiffer = isWaiting && stored.error === 'unsupported';
    if (!mayDiffer && !isSameItem(incoming, stored, context.acknowledgements)) return 'changed';
    const isOpen = isWaiting
      ? !isOutdatedCopy(incoming, stored)
      : stored.state === 'held' && context.acceptedBy !== undefined;
    if (!isOpen) return 'stored';
  }

  if (!incoming.action.ok) {
    failUnread(incoming, incoming.action.problem, context);
    return 'stored';
  }
  const action = incoming.action.value;
  if (action.kind === 'handover') return judgeHandover(incoming, action, context);
  if (action.kind !== 'discard') return judgeAction(incoming, action, context);
  // Giving up an enrollment gives up its later items too, and one of them may be held. The discard
  // then waits for the supervisor, or the item's cash would be listed as still with the officer.
  if (store.get(action.recordId)?.state === 'held') {
    store.markGivenUp(action.recordId);
    store.fail(arrivalOf(incoming, context), 'blocked');
    return 'stored';
  }
  store.accept(arrivalOf(incoming, context));
  store.discard(action.recordId, incoming.position, context.now);
  return 'stored';
}
