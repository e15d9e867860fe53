import { coverSpansOf, withPlacesKept } from '../household/kept-cover';
import { findById, headFirst, isActive } from '../household/members';
import type { Change, Household, Member, Relationship } from '../household/model';
import { birthProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import { touch } from './apply';
import { changesBetween } from './changes';
import type { ActionContext } from './context';
import { takeIn, takeOff, type Succession } from './members';

export interface Mover {
  memberId: string;
  /** Their record in the new household. The old one stays behind, as its history. */
  newId: string;
  relationship: Relationship;
}

export interface HouseholdsUpdate {
  households: Household[];
  changes: Change[];
}

/**
 * People go to another household, or to an empty one that is being split off. They keep the cover
 * that they had, and its place, until it ends. `succession` is for the household that they leave.
 */
export function transferMembers(
  from: Household,
  to: Household,
  movers: readonly Mover[],
  succession: Succession,
  context: ActionContext,
): Outcome<HouseholdsUpdate> {
  if (from.id === to.id) return refuse('same_household');
  if (new Set(movers.map((one) => one.memberId)).size < movers.length)
    return refuse('invalid_request');
  const moves = new Map<Member, Member>();
  for (const { memberId, newId, relationship } of movers) {
    const old = findById(from.members, memberId);
    if (!old) return refuse('not_found');
    if (!isActive(old)) return refuse('member_removed');
    if (birthProblem(old.dateOfBirth, relationship, context.day) === 'spouse_too_young')
      return refuse('spouse_too_young');
    moves.set(old, { ...old, id: newId, relationship, keptCover: coverSpansOf(from, old) });
  }

  let joined = to;
  for (const moved of headFirst([...moves.values()])) {
    const outcome = takeIn(joined, moved, context.at);
    if (!outcome.ok) return outcome;
    joined = outcome.value;
  }

  let left = from;
  const changes: Change[] = [];
  const removedReason = to.splitFrom === from.id && to.version === 0 ? 'own_household' : 'moved';
  // The head goes last, when it is plain who is left to succeed them.
  for (const old of headFirst([...moves.keys()]).reverse()) {
    const moved = moves.get(old) as Member;
    const keeping = withPlacesKept(left, old.id, moved.id, moved.keptCover);
    const outcome = takeOff(
      keeping,
      old,
      { removedReason, mergedInto: moved.id },
      succession,
      context.day,
    );
    if (!outcome.ok) return outcome;
    left = outcome.value.household;
    const cameFrom = (household: Household) => ({
      id: moved.id,
      householdNumber: household.householdNumber,
    });
    changes.push(
      ...outcome.value.changes,
      ...changesBetween('member', cameFrom(from), cameFrom(to), ['householdNumber']),
    );
  }
  return accept({ households: [touch(left, context.at), touch(joined, context.at)], changes });
}
