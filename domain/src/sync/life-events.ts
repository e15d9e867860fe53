import { currentRecordOf, isActive } from '../household/members';
import type { Household } from '../household/model';
import type { Action, HouseholdAction } from '../wire/items';

export type LifeEvent = Action<'changeHead' | 'removeMember' | 'restoreMember'>;

/** Like an edit, each of these can undo an earlier one, so their order matters. */
export function isLifeEvent(action: Action): action is LifeEvent {
  return ['changeHead', 'removeMember', 'restoreMember'].includes(action.kind);
}

/** What remains to be done of an event that a later one has undone: only a removed head's succession. */
export function remainderOf(event: LifeEvent, household: Household): HouseholdAction {
  if (event.kind === 'removeMember' && event.payload.newHeadId) {
    const member = currentRecordOf(household, event.recordId);
    if (member && isActive(member) && member.relationship === 'head')
      return {
        ...event,
        kind: 'changeHead',
        table: 'heads',
        op: 'update',
        recordId: event.payload.newHeadId,
      };
  }
  const payload = { capturedAt: event.payload.capturedAt, changes: {} };
  return {
    ...event,
    kind: 'updateHousehold',
    table: 'households',
    op: 'update',
    recordId: household.id,
    payload,
  };
}
