import {
  contextAt,
  HouseholdSet,
  RefusedError,
  valueOrThrow,
  type ActionContext,
  type Household,
  type HouseholdUpdate,
  type Outcome,
} from '@cbhi/domain';
import { inScheme, type Database } from '../db';
import { flagDuplicates } from '../duplicates/flagging';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Caller } from '../users';

export function requireOwner(loaded: readonly Household[], recordId: string): Household {
  const household = new HouseholdSet(loaded).ownerOf(recordId);
  if (!household) throw new RefusedError('not_found');
  return household;
}

/** Runs a supervisor's change on the household that holds a record, then saves and logs it. */
export function changeHousehold(
  db: Database,
  caller: Caller,
  recordId: string,
  now: number,
  change: (
    household: Household,
    context: ActionContext,
    trx: Database,
  ) => Outcome<HouseholdUpdate> | Promise<Outcome<HouseholdUpdate>>,
): Promise<void> {
  return inScheme(db, caller.schemeId, async (trx, scheme) => {
    const loaded = await loadOwners(trx, caller.schemeId, [recordId]);
    const before = requireOwner(loaded, recordId);
    const outcome = await change(before, contextAt(caller.userId, now), trx);
    const { household, changes } = valueOrThrow(outcome);
    if (household.kebeleId !== before.kebeleId)
      await flagDuplicates(trx, caller.schemeId, loaded, [household], now);
    await saveHouseholds(trx, scheme, loaded, [household], now);
    await logChanges(trx, caller, changes, now);
  });
}
