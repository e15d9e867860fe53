import type { HouseholdAction, ItemResult, Role } from '@cbhi/domain';
import { inScheme, readInstallation, type Database } from '../db';
import { flagDuplicates } from '../duplicates/flagging';
import { logChanges, saveHouseholds } from '../households';
import { loadAssignments, loadDeliveries, loadPeriodVersions, schemeKebeleIds } from '../reference';
import { readAcknowledgement, signAcknowledgement } from './acknowledgements';
import { readIncoming, type Incoming } from './incoming';
import { Journal } from './journal';
import { judge, type Court } from './judge';
import { issueNumbers } from './numbers';
import { loadHouseholdSet } from './load-household-set';

export interface Sender {
  schemeId: string;
  userId: string;
  role: Role;
  sessionId?: string;
  deactivated?: boolean;
}

function itemIdsNamedBy({ id, action }: Incoming): string[] {
  if (!action.ok) return [id];
  const { kind, recordId, replaces, after } = action.value;
  return [id, replaces, after, kind === 'discard' ? recordId : undefined].flatMap(
    (named) => named ?? [],
  );
}

/**
 * Takes a batch in one transaction and returns a result for each item, in order. An item is applied
 * whole or not at all, and at most once. `acceptedBy` is the supervisor who is accepting held items.
 */
export async function receiveItems(
  db: Database,
  sender: Sender,
  items: readonly unknown[],
  now: number,
  acceptedBy?: string,
): Promise<ItemResult[]> {
  if (items.length === 0) return [];
  const { schemeId, userId } = sender;
  const all = items.map(readIncoming);
  const batch = all.filter((incoming) => incoming.storable);
  const actions = batch.flatMap(({ action }): HouseholdAction[] =>
    action.ok && action.value.kind !== 'discard' ? [action.value] : [],
  );

  return inScheme(db, schemeId, async (trx, scheme) => {
    const { secret } = await readInstallation(trx);
    const journal = await Journal.open(trx, sender, batch.flatMap(itemIdsNamedBy));
    const { householdSet, loaded } = await loadHouseholdSet(trx, schemeId, actions);
    const court: Court = {
      journal,
      householdSet,
      now,
      acceptedBy,
      deactivated: sender.deactivated ?? false,
      acknowledgementOf: ({ item }) => readAcknowledgement(secret, userId, item),
      facts: {
        userId,
        kebeleIds: await schemeKebeleIds(trx, schemeId),
        assignments: await loadAssignments(trx, sender),
        periodVersions: await loadPeriodVersions(trx, schemeId),
        deliveries: sender.sessionId ? await loadDeliveries(trx, sender.sessionId) : [],
      },
    };
    const accepted = batch.flatMap((incoming, position) => judge(incoming, position, court) ?? []);
    const latest = [
      ...new Map(accepted.map(({ revision: { household } }) => [household.id, household])).values(),
    ];
    await flagDuplicates(trx, schemeId, loaded, latest, now);
    await logChanges(
      trx,
      sender,
      accepted.flatMap(({ revision }) => revision.changes),
      now,
    );

    const enrolled = accepted.filter(({ action }) => action.kind === 'enroll');
    const issued = await issueNumbers(
      trx,
      enrolled.map(({ action, formerNumber }) => ({ householdId: action.recordId, formerNumber })),
      now,
    );
    for (const { incoming, action, revision, arrivedAt } of accepted) {
      const householdNumber =
        issued.get(revision.household.id) ?? revision.household.householdNumber;
      const issuedNumber = action.kind === 'enroll' ? householdNumber : '';
      const ack = signAcknowledgement(secret, userId, incoming.item, { issuedNumber, arrivedAt });
      journal.amend(incoming.id, { householdNumber, ack });
    }
    const numbered = latest.map((one) => ({
      ...one,
      householdNumber: issued.get(one.id) ?? one.householdNumber,
    }));
    await saveHouseholds(trx, scheme, loaded, numbered);
    await journal.save(trx);

    return all.map(({ id, sentId, storable }) =>
      storable
        ? { ...journal.resultOf(id), id: sentId }
        : { id: sentId, state: 'failed', error: 'invalid_item' },
    );
  });
}
