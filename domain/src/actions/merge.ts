import { billAddedMember } from '../household/billing';
import { activeMembers, findById, isActive, replaceById } from '../household/members';
import { isLive, liveMembership } from '../household/membership';
import type { Change, Household, Member } from '../household/model';
import { accept, refuse, type Outcome } from '../problems';
import type { IsoDate } from '../values/dates';
import { touch } from './apply';
import { changesBetween } from './changes';
import type { ActionContext } from './context';
import { deactivate } from './members';

/** The cancel reason of the spare membership, which the app translates. */
export const MERGED_REASON = 'merged';

export interface MergeSide {
  household: Household;
  memberId: string;
}

export interface Merge {
  households: Household[];
  changes: Change[];
}

function chooseSuccessor(others: Member[]): Member | undefined {
  const eldestFirst = [...others].sort(
    (a, b) => Date.parse(a.dateOfBirth) - Date.parse(b.dateOfBirth),
  );
  return eldestFirst.find((member) => member.relationship === 'spouse') ?? eldestFirst[0];
}

/** Moves everything of `spare` into `kept`, leaving `spare` empty and pointing at it. */
function absorb(kept: Household, spare: Household, day: IsoDate): Merge {
  let household = kept;
  const changes: Change[] = [];
  // Members go first: those of the spare household are already billed on its own memberships.
  for (const member of spare.members) {
    household = { ...household, members: [...household.members, member] };
    if (isActive(member)) household = billAddedMember(household, member.id, day);
  }
  for (const membership of spare.memberships) {
    const survivor = isLive(membership) ? liveMembership(kept, membership.periodId) : undefined;
    const billed = findById(household.memberships, survivor?.id);
    if (!billed) {
      household = { ...household, memberships: [...household.memberships, membership] };
      continue;
    }
    const cancelled = { ...membership, cancelReason: MERGED_REASON, payments: [] };
    const paid = { ...billed, payments: [...billed.payments, ...membership.payments] };
    household = {
      ...household,
      memberships: [...replaceById(household.memberships, paid), cancelled],
    };
    changes.push(...changesBetween('membership', membership, cancelled, ['cancelReason']));
  }
  const emptied = { ...spare, mergedInto: kept.id, members: [], memberships: [] };
  changes.push(...changesBetween('household', spare, emptied, ['mergedInto']));
  return { households: [household, emptied], changes };
}

/** They become one when both records are heads, or when the dropped one was all its household had. */
export function mergeJoinsHouseholds(
  kept: Pick<Member, 'relationship'> & { householdId: string },
  dropped: Pick<Member, 'relationship'> & { householdId: string },
  relativesOfDropped: number,
): boolean {
  return (
    kept.householdId !== dropped.householdId &&
    dropped.relationship === 'head' &&
    (kept.relationship === 'head' || relativesOfDropped === 0)
  );
}

/** Two records of one person become one, and sometimes their households too. */
export function mergeMembers(
  keep: MergeSide,
  drop: MergeSide,
  context: ActionContext,
): Outcome<Merge> {
  const kept = findById(keep.household.members, keep.memberId);
  const dropped = findById(drop.household.members, drop.memberId);
  if (!kept || !dropped) return refuse('not_found');
  if (!isActive(kept) || !isActive(dropped)) return refuse('member_removed');

  const others = activeMembers(drop.household).filter((member) => member !== dropped);
  const joinsHouseholds = mergeJoinsHouseholds(
    { ...kept, householdId: keep.household.id },
    { ...dropped, householdId: drop.household.id },
    others.length,
  );
  const successor = joinsHouseholds
    ? undefined
    : (findById(others, kept.id) ?? chooseSuccessor(others));
  const removal = { removedReason: 'entered_in_error', mergedInto: kept.id } as const;
  const left = deactivate(drop.household, dropped, removal, successor, context.day);
  const joined = joinsHouseholds
    ? absorb(keep.household, left.household, context.day)
    : { households: [left.household], changes: [] };
  return accept({
    households: joined.households.map((household) => touch(household, context.at)),
    changes: [...left.changes, ...joined.changes],
  });
}
