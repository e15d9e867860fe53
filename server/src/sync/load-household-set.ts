import {
  cashOf,
  createdIdsOf,
  HouseholdSet,
  targetIdOf,
  type Household,
  type HouseholdAction,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners, loadReceiptUses } from '../households';

/** Loads all of a scheme that these actions could touch or clash with, in a fixed number of queries. */
export async function loadHouseholdSet(
  trx: Database,
  schemeId: string,
  actions: readonly HouseholdAction[],
): Promise<{ householdSet: HouseholdSet; loaded: Household[] }> {
  const recordIds = new Set(
    actions.flatMap((action) => [targetIdOf(action), ...createdIdsOf(action)]),
  );
  const loaded = await loadOwners(trx, schemeId, [...recordIds]);

  const receiptNumbers = actions.map((action) => cashOf(action)?.receiptNumber);
  const receipts = await loadReceiptUses(trx, schemeId, receiptNumbers);

  const numbers = actions.flatMap((action) =>
    action.kind === 'enroll' ? [action.payload.temporaryNumber] : [],
  );
  const taken = await trx
    .selectFrom('households')
    .select('temporaryNumber')
    .where('schemeId', '=', schemeId)
    .where('temporaryNumber', 'in', numbers)
    .execute();

  return {
    householdSet: new HouseholdSet(
      loaded,
      receipts,
      taken.map((row) => row.temporaryNumber),
    ),
    loaded,
  };
}
