import { applyAction, contextAt, isHouseholdAction, type Household } from '@cbhi/domain';
import { actionOf, setbackOf, type QueueEntry, type Setback } from './queue';

/** A household with all of this phone's work on it, whatever the server made of that work. */
export interface PhoneHousehold extends Household {
  /** Present when some of the work is held, refused or rejected. Read cover from `countedOf`. */
  setback?: { state: Setback; counted: Household };
}

/** The household that cover is derived from: accepted and unsent work counts, and nothing else. */
export function countedOf(household: PhoneHousehold): Household {
  return household.setback?.counted ?? household;
}

/** Applies entries to the server's copy. One that no longer fits, or is in it already, is passed over. */
export function applyEntries(
  base: Household | undefined,
  entries: QueueEntry[],
  userId: string,
): Household | undefined {
  return entries.reduce((household, entry) => {
    const action = actionOf(entry);
    if (!isHouseholdAction(action)) return household;
    const context = contextAt(userId, Date.parse(action.payload.capturedAt));
    const outcome = applyAction(household, action, {
      ...context,
      period: entry.period ?? undefined,
    });
    if (!outcome.ok) return household;
    const applied = outcome.value.household;
    return action.kind === 'enroll'
      ? { ...applied, householdNumber: entry.householdNumber }
      : applied;
  }, base);
}

/** What the officer sees. It is `base` itself when the entries add nothing. */
export function viewOf(
  base: Household | undefined,
  entries: QueueEntry[],
  userId: string,
): PhoneHousehold | undefined {
  const household = applyEntries(base, entries, userId);
  // The earliest one is named, since the later ones wait for it.
  const [state] = entries.flatMap((entry) => setbackOf(entry) ?? []);
  if (!household || !state) return household;
  const counting = entries.filter((entry) => !setbackOf(entry));
  // A family whose enrollment was not accepted is still listed, with no membership.
  const counted = applyEntries(base, counting, userId) ?? { ...household, memberships: [] };
  return { ...household, setback: { state, counted } };
}
