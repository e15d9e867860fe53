import { isHouseholdAction, type ItemResult, type Role } from '@cbhi/domain';
import { NewHandovers } from '../cash';
import { inScheme, readInstallation, type Database } from '../db';
import { flagDuplicates } from '../duplicates/flagging';
import { saveHouseholds } from '../households';
import { loadAssignments, loadDeliveries, loadPeriodVersions, schemeKebeleIds } from '../reference';
import { Acknowledgements } from './acknowledgements';
import { EditOrder } from './edit-order';
import { linksOf, type Incoming } from './incoming';
import { ItemStore } from '../items';
import { judge, type AcceptedItem, type BatchContext } from './judge';
import { loadHouseholdSet } from './load-household-set';
import { issueNumbers } from './numbers';
import { releaseWaitingPhotos } from './photos';
import { recordChangedItems, recordLateDiscards, recordWork } from './record-work';

export interface Sender {
  schemeId: string;
  userId: string;
  role: Role;
  sessionId?: string;
  deactivated?: boolean;
}

function itemIdsNamedBy(incoming: Incoming): string[] {
  const { id, action } = incoming;
  const { replaces, after } = linksOf(incoming);
  const discarded = action.ok && action.value.kind === 'discard' ? action.value.recordId : null;
  return [id, replaces, after, discarded].flatMap((named) => named ?? []);
}

/** Numbers the new households and signs each item's acknowledgement. Returns the numbers by id. */
async function acknowledge(
  trx: Database,
  accepted: AcceptedItem[],
  { store, acknowledgements, now }: BatchContext,
): Promise<Map<string, string>> {
  const enrolled = accepted.flatMap(({ action, formerNumber }) =>
    action.kind === 'enroll' ? [{ householdId: action.recordId, formerNumber }] : [],
  );
  const issued = await issueNumbers(trx, enrolled, now);
  for (const { incoming, action, update, arrivedAt, edit } of accepted) {
    const number = issued.get(update.household.id) ?? update.household.householdNumber;
    const issuedNumber = action.kind === 'enroll' ? number : '';
    const ack = acknowledgements.sign(incoming.item, { issuedNumber, arrivedAt, edit });
    store.acknowledge(incoming.id, number, ack);
  }
  return issued;
}

/**
 * One transaction: loads all that the items name, judges them in order in memory, and saves the
 * outcome. Returns a result for each. `acceptedBy` is the supervisor who is accepting held items.
 */
export function receiveBatch(
  db: Database,
  sender: Sender,
  batch: readonly Incoming[],
  now: number,
  acceptedBy?: string,
): Promise<ItemResult[]> {
  const { schemeId, userId } = sender;
  const readable = batch.flatMap(({ action }) => (action.ok ? [action.value] : []));
  const actions = readable.filter(isHouseholdAction);

  return inScheme(db, schemeId, async (trx, scheme) => {
    const { householdSet, loaded } = await loadHouseholdSet(trx, schemeId, actions);
    const context: BatchContext = {
      store: await ItemStore.load(trx, sender, batch.flatMap(itemIdsNamedBy)),
      householdSet,
      handovers: await NewHandovers.load(trx, scheme, userId, readable),
      editOrder: await EditOrder.load(trx, schemeId, actions),
      acknowledgements: new Acknowledgements((await readInstallation(trx)).secret, userId),
      admission: {
        userId,
        kebeleIds: await schemeKebeleIds(trx, schemeId),
        assignments: await loadAssignments(trx, sender),
        periodVersions: await loadPeriodVersions(trx, schemeId),
        deliveries: sender.sessionId ? await loadDeliveries(trx, sender.sessionId) : [],
      },
      now,
      deactivated: sender.deactivated ?? false,
      acceptedBy,
    };

    if (!acceptedBy) context.store.leaveToPhone();
    const verdicts = batch.map((incoming) => judge(incoming, context));
    const accepted = verdicts.filter((verdict) => typeof verdict === 'object');
    const changed = batch.filter((_, index) => verdicts[index] === 'changed');
    const updates = accepted.map((item) => item.update);
    const latest = [...new Map(updates.map(({ household }) => [household.id, household])).values()];

    await flagDuplicates(trx, schemeId, loaded, latest, now);
    await recordWork(trx, sender, loaded, accepted, context);
    await recordLateDiscards(trx, sender, readable, context);
    await recordChangedItems(trx, sender, changed, now);
    await context.editOrder.save(trx);
    await releaseWaitingPhotos(trx, sender, accepted, context.store);
    // Late, because every scheme waits for the lock on the number counter.
    const issued = await acknowledge(trx, accepted, context);
    const numbered = latest.map((household) => ({
      ...household,
      householdNumber: issued.get(household.id) ?? household.householdNumber,
    }));
    await saveHouseholds(trx, scheme, loaded, numbered, now);
    await context.handovers.save(trx, now);
    await context.store.save(trx);

    return batch.map(({ id, sentId }, index) =>
      verdicts[index] === 'changed'
        ? { id: sentId, state: 'failed', error: 'item_changed' }
        : { ...context.store.resultOf(id), id: sentId },
    );
  });
}
