import { changesBetween } from '../actions/changes';
import { findById } from '../household/members';
import type { Change, Household } from '../household/model';
import type { HouseholdAction } from '../wire/items';

type Fields = { id: string } & Record<string, unknown>;

/**
 * An edit that waited for a supervisor has no trustworthy place in time, so it gives way on each field
 * that has changed since its phone saw it. `overruled` logs its value as replaced by the one that stands.
 */
export function yieldToOtherEdits(
  action: HouseholdAction,
  household: Household,
): { action: HouseholdAction; overruled: Change[] } {
  if (action.kind !== 'updateMember' && action.kind !== 'updateHousehold')
    return { action, overruled: [] };
  const entity = action.kind === 'updateMember' ? 'member' : 'household';
  const record = entity === 'member' ? findById(household.members, action.recordId) : household;
  if (!record) return { action, overruled: [] };

  const current: Fields = { ...record };
  const edits = Object.entries<{ from?: unknown; to?: unknown } | undefined>(
    action.payload.changes,
  );
  const stale = edits.filter(
    ([field, edit]) => edit?.from !== undefined && edit.from !== current[field],
  );
  const lost = Object.fromEntries(stale.map(([field, edit]) => [field, edit?.to ?? null]));
  const changes = Object.fromEntries(edits.filter((edit) => !stale.includes(edit)));
  return {
    action: { ...action, payload: { ...action.payload, changes } },
    overruled: changesBetween(entity, { ...current, ...lost }, current, Object.keys(lost)),
  };
}
