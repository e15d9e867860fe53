import type { Household, HouseholdUpdate } from '../household/model';
import { accept, refuse, type Outcome } from '../problems';
import { addisDay, toInstant, type Instant } from '../values/dates';
import type { HouseholdAction } from '../wire/items';
import type { ActionContext } from './context';
import { enroll, updateHousehold } from './households';
import { changeHead } from './heads';
import { addMember, removeMember, restoreMember, updateMember } from './members';
import { renew } from './memberships';
import { pay, refund } from './payments';
import { createdIdsOf, recordIdsOf } from './subjects';

export function contextAt(userId: string, time: number): ActionContext {
  return { userId, at: toInstant(time), day: addisDay(time) };
}

/** The household as its next version. */
export function touch(household: Household, at: Instant): Household {
  const updatedAt = at > household.updatedAt ? at : household.updatedAt;
  return { ...household, version: household.version + 1, updatedAt };
}

function run(
  household: Household | undefined,
  action: HouseholdAction,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  if (action.kind === 'enroll') return enroll(action, context);
  if (!household || household.mergedInto) return refuse('not_found');
  switch (action.kind) {
    case 'renew':
      return renew(household, action, context);
    case 'pay':
      return pay(household, action, context);
    case 'refund':
      return refund(household, action, context);
    case 'restoreMember':
      return restoreMember(household, action, context);
    case 'changeHead':
      return changeHead(household, action, context);
    case 'addMember':
      return addMember(household, action, context);
    case 'updateMember':
      return updateMember(household, action, context);
    case 'removeMember':
      return removeMember(household, action, context);
    case 'updateHousehold':
      return updateHousehold(household, action);
  }
}

/**
 * Every rule that one household can decide alone. The server runs it to accept an item; the phone
 * runs it to show unsent work on top of the server's copy. An action is never applied twice.
 */
export function applyAction(
  household: Household | undefined,
  action: HouseholdAction,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const ids = [...(household ? recordIdsOf(household) : []), ...createdIdsOf(action)];
  if (new Set(ids).size < ids.length) return refuse('id_in_use');
  const outcome = run(household, action, context);
  if (!outcome.ok) return outcome;
  return accept({ ...outcome.value, household: touch(outcome.value.household, context.at) });
}
