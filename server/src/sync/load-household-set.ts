import {
  cashOf,
  createdIdsOf,
  HouseholdSet,
  receiptKey,
  targetIdOf,
  textProblem,
  type Household,
  type HouseholdAction,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from '../households';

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

  // A receipt that no database can hold is refused later, and must not reach a query now.
  const receiptKeys = actions
    .map((action) => receiptKey(cashOf(action)?.receiptNumber ?? ''))
    .filter((key) => key !== '' && textProblem(key, Infinity) === null);
  const receipts = await trx
    .selectFrom('payments')
    .select(['periodId', 'receiptKey', 'id as paymentId'])
    .where('schemeId', '=', schemeId)
    .where('receiptKey', 'in', receiptKeys)
    .where('voidReason', 'is', null)
    .execute();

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
