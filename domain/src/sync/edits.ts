import { changesBetween } from '../actions/changes';
import { currentRecordOf } from '../household/members';
import type { Change, Household } from '../household/model';
import type { Action, HouseholdAction } from '../wire/items';

export type EditAction = Action<'updateMember' | 'updateHousehold'>;

/** The `reason` of a logged value that lost to another edit. */
export const OVERRULED = 'overruled';

type Fields = { id: string } & Record<string, unknown>;

export function isEdit(action: Action): action is EditAction {
  return action.kind === 'updateMember' || action.kind === 'updateHousehold';
}

function editsOf(action: EditAction): [string, { from?: unknown; to?: unknown } | undefined][] {
  return Object.entries<{ from?: unknown; to?: unknown } | undefined>(action.payload.changes);
}

function recordOf(action: EditAction, household: Household): Fields | undefined {
  const record =
    action.kind === 'updateMember' ? currentRecordOf(household, action.recordId) : household;
  return record && { ...record };
}

/** The edited fields that no longer have the value which the officer saw before editing. */
export function fieldsChangedSinceSeen(action: EditAction, household: Household): string[] {
  const current = recordOf(action, household);
  return editsOf(action)
    .filter(([field, edit]) => current && edit?.from !== undefined && edit.from !== current[field])
    .map(([field]) => field);
}

/**
 * The edit without the fields on which another edit wins. `overruled` logs each value that lost as
 * replaced by the one that stays, so that it can still be looked up.
 */
export function withoutFields(
  action: HouseholdAction,
  household: Household | undefined,
  fields: readonly string[],
): { action: HouseholdAction; overruled: Change[] } {
  if (!household || !isEdit(action)) return { action, overruled: [] };
  const current = recordOf(action, household);
  if (!current) return { action, overruled: [] };
  const edits = editsOf(action);
  const lost = Object.fromEntries(
    edits.flatMap(([field, edit]) => (fields.includes(field) ? [[field, edit?.to ?? null]] : [])),
  );
  const changes = Object.fromEntries(edits.filter(([field]) => !fields.includes(field)));
  const entity = action.kind === 'updateMember' ? 'member' : 'household';
  return {
    action: { ...action, payload: { ...action.payload, changes } },
    overruled: changesBetween(entity, { ...current, ...lost }, current, Object.keys(lost)).map(
      (change) => ({ ...change, reason: OVERRULED }),
    ),
  };
}
