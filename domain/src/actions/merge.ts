import { billAddedMember } from '../household/billing';
import { activeMembers, findById, headOf, isActive, replaceById } from '../household/members';
import { isLive, isSettled, liveMembership } from '../household/membership';
import type { Change, Household, Member, Membership } from '../household/model';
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

/** A side's memberships once they are billed for the other side's people, less the one they share. */
function billedFor(side: MergeSide, other: MergeSide, day: IsoDate): Membership[] {
  const newcomers = activeMembers(other.household).filter(({ id }) => id !== other.memberId);
  const joined = newcomers.reduce(
    (household, member) =>
      billAddedMember({ ...household, members: [...household.members, member] }, member.id, day),
    side.household,
  );
  return joined.memberships;
}

/** One live membership for each period, holding the payments of both. */
function poolMemberships(
  kept: Membership[],
  spare: Membership[],
  prevails: (spare: Membership, kept: Membership) => boolean,
): { memberships: Membership[]; changes: Change[] } {
  let memberships = [...kept, ...spare];
  const changes: Change[] = [];
  for (const other of spare.filter(isLive)) {
    const own = liveMembership({ memberships: kept }, other.periodId);
    if (!own) continue;
    const [survivor, loser] = prevails(other, own) ? [other, own] : [own, other];
    const paid = { ...survivor, payments: [...survivor.payments, ...loser.payments] };
    const cancelled = { ...loser, cancelReason: MERGED_REASON, payments: [] };
    memberships = replaceById(replaceById(memberships, paid), cancelled);
    changes.push(...changesBetween('membership', loser, cancelled, ['cancelReason']));
  }
  return { memberships, changes };
}

/** Moves everything of the dropped side into the kept one, leaving it empty and pointing there. */
function absorb(keep: MergeSide, drop: MergeSide, movedMembers: Member[], day: IsoDate): Merge {
  const keptId = (id: string): string => (id === drop.memberId ? keep.memberId : id);
  const moved = billedFor(drop, keep, day).map((membership) => ({
    ...membership,
    addedMemberIds: membership.addedMemberIds.map(keptId),
    replacementIds: membership.replacementIds.map(keptId),
  }));
  // A covered family stays covered, but one dependent's listing does not make a family indigent.
  const isSameFamily = headOf(keep.household)?.id === keep.memberId;
  const prevails = (spare: Membership, kept: Membership): boolean =>
    isSettled(spare) && !isSettled(kept) && (isSameFamily || spare.type === kept.type);
  const { memberships, changes } = poolMemberships(billedFor(keep, drop, day), moved, prevails);
  const joined = {
    ...keep.household,
    members: [...keep.household.members, ...movedMembers],
    memberships,
  };
  const emptied = { ...drop.household, mergedInto: joined.id, members: [], memberships: [] };
  return {
    households: [joined, emptied],
    changes: [...changes, ...changesBetween('household', drop.household, emptied, ['mergedInto'])],
  };
}

/** A removed record's phone finds nobody, so a kept record without one takes it over. */
function passOnPhone(merge: Merge, keep: MergeSide, phone: string | null): Merge {
  const household = findById(merge.households, keep.household.id) ?? keep.household;
  const before = findById(household.members, keep.memberId);
  if (!phone || !before || before.phone) return merge;
  const after = { ...before, phone };
  return {
    households: [
      { ...household, members: replaceById(household.members, after) },
      ...merge.households.filter((other) => other !== household),
    ],
    changes: [...merge.changes, ...changesBetween('member', before, after, ['phone'])],
  };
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
    ? absorb(keep, drop, left.household.members, context.day)
    : { households: [left.household], changes: [] };
  const { households, changes } = passOnPhone(joined, keep, dropped.phone);
  return accept({
    households: households.map((household) => touch(household, context.at)),
    changes: [...left.changes, ...changes],
  });
}
