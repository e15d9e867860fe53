import { coverSpansOf, isPaidFor, withCoverKept, withPlacesKept } from '../household/kept-cover';
import {
  activeMembers,
  currentRecordOf,
  findById,
  isActive,
  replaceById,
} from '../household/members';
import type { Change, Household, Member, Membership } from '../household/model';
import { isLaterDependent, placeOf, withJoiner } from '../household/places';
import { LIMITS } from '../limits';
import { accept, refuse, type Outcome } from '../problems';
import { touch } from './apply';
import { changesBetween } from './changes';
import type { ActionContext } from './context';
import { appointHead } from './heads';
import { takeOff } from './members';
import { planMerge, type MergeChoices, type MergePlan, type MergeSide } from './merge-plan';
import { withNoDayLost } from './merged-cover';
import { poolMemberships, withKeptIds } from './pool-memberships';
import type { HouseholdsUpdate } from './transfer';

type Merged = Outcome<Household[]>;

function memberOf({ household, memberId }: MergeSide): Member {
  return findById(household.members, memberId) as Member;
}

/** A removed record's phone finds nobody, so a kept record without one takes it over. */
function withPhoneOf(household: Household, keepId: string, { phone }: Member): Household {
  const kept = findById(household.members, keepId) as Member;
  return {
    ...household,
    members: replaceById(household.members, { ...kept, phone: kept.phone ?? phone }),
  };
}

function joinHouseholds(
  kept: Household,
  dropped: Household,
  plan: MergePlan,
  context: ActionContext,
): Merged {
  const keptIdOf = (id: string): string =>
    plan.samePeople.find(({ dropId }) => dropId === id)?.keepId ?? id;
  const arrivals = dropped.members.map((member): Member => {
    if (keptIdOf(member.id) !== member.id)
      return {
        ...member,
        removedReason: 'entered_in_error',
        removedOn: context.day,
        mergedInto: keptIdOf(member.id),
      };
    if (!isActive(member)) return member;
    if (!plan.sameFamily) return { ...member, relationship: 'other' };
    return member.relationship === 'head' ? { ...member, relationship: 'spouse' } : member;
  });
  let joined: Household = {
    ...kept,
    cardNumber: kept.cardNumber ?? dropped.cardNumber,
    formerKebeles: [
      ...kept.formerKebeles,
      ...dropped.formerKebeles,
      { kebeleId: dropped.kebeleId, leftAt: context.at },
    ].filter(({ kebeleId }) => kebeleId !== kept.kebeleId),
    members: [...kept.members, ...arrivals],
    memberships: poolMemberships(kept, dropped, keptIdOf, plan.sameFamily),
  };
  if (
    activeMembers(joined).length > LIMITS.householdMembers ||
    joined.members.length > LIMITS.householdMemberRecords
  )
    return refuse('household_too_large');
  for (const { keepId, dropId } of plan.samePeople)
    joined = withPhoneOf(joined, keepId, findById(dropped.members, dropId) as Member);
  for (const member of activeMembers(joined)) joined = withJoiner(joined, member, context.at);
  joined = withNoDayLost(joined, [kept, dropped]);

  if (plan.headId) {
    const head = currentRecordOf(joined, plan.headId);
    if (!head || !isActive(head)) return refuse('new_head_required');
    const headed = appointHead(joined, head, [], null, context.day);
    if (!headed.ok) return headed;
    joined = headed.value.household;
  }
  const emptied = { ...dropped, mergedInto: kept.id, members: [], memberships: [] };
  return accept([joined, emptied]);
}

/** Of one person's two places on a membership, the one that is paid for, or else that it was sold for. */
function withOnePlace(
  household: Household,
  membership: Membership,
  keepId: string,
  dropId: string,
): Membership {
  const rank = (id: string): number => {
    const place = placeOf(membership, id);
    return place
      ? 1 + Number(!isLaterDependent(place)) + 2 * Number(isPaidFor(household, membership.id, id))
      : 0;
  };
  const spareId = rank(dropId) > rank(keepId) ? keepId : dropId;
  const places = membership.places.filter(({ memberId }) => memberId !== spareId);
  return withKeptIds({ ...membership, places }, (id) => (id === dropId ? keepId : id));
}

function mergeInHousehold(
  keep: MergeSide,
  drop: MergeSide,
  plan: MergePlan,
  context: ActionContext,
): Merged {
  const { household } = keep;
  const memberships = household.memberships.map((one) =>
    withOnePlace(household, one, keep.memberId, drop.memberId),
  );
  const removal = { removedReason: 'entered_in_error', mergedInto: keep.memberId } as const;
  const left = takeOff(
    { ...household, memberships },
    memberOf(drop),
    removal,
    { newHeadId: plan.headId },
    context.day,
  );
  if (!left.ok) return left;
  const merged = withPhoneOf(left.value.household, keep.memberId, memberOf(drop));
  return accept([withNoDayLost(merged, [household])]);
}

/** Where only the dropped record was covered, the kept one goes on using its place, and pays for no other. */
function mergeAcross(
  keep: MergeSide,
  drop: MergeSide,
  plan: MergePlan,
  context: ActionContext,
): Merged {
  const spans = coverSpansOf(drop.household, memberOf(drop));
  const own = coverSpansOf(keep.household, memberOf(keep));
  const lacking = spans.filter(
    (span) => !own.some(({ from, until }) => from <= span.until && span.until <= until),
  );
  const lending = withPlacesKept(drop.household, drop.memberId, keep.memberId, lacking);
  const removal = { removedReason: 'entered_in_error', mergedInto: keep.memberId } as const;
  const left = takeOff(lending, memberOf(drop), removal, { newHeadId: plan.headId }, context.day);
  if (!left.ok) return left;

  const covered = withCoverKept(
    withPhoneOf(keep.household, keep.memberId, memberOf(drop)),
    keep.memberId,
    spans,
  );
  const memberships = covered.memberships.map((one) =>
    lacking.some(({ from, until }) => from <= one.coverageEnd && until >= one.coverageEnd)
      ? { ...one, places: one.places.filter(({ memberId }) => memberId !== keep.memberId) }
      : one,
  );
  return accept([left.value.household, { ...covered, memberships }]);
}

function changesOfMerge(before: readonly Household[], after: readonly Household[]): Change[] {
  const compare = <T extends { id: string }>(
    entity: Change['entity'],
    recordsOf: (household: Household) => T[],
    fields: (keyof T & string)[],
  ): Change[] =>
    after
      .flatMap(recordsOf)
      .flatMap((record) =>
        changesBetween(
          entity,
          findById(before.flatMap(recordsOf), record.id) ?? record,
          record,
          fields,
        ),
      );
  return [
    ...compare<Household>('household', (household) => [household], ['mergedInto', 'cardNumber']),
    ...compare<Member>('member', ({ members }) => members, [
      'removedReason',
      'mergedInto',
      'relationship',
      'phone',
    ]),
    ...compare<Membership>('membership', ({ memberships }) => memberships, [
      'cancelReason',
      'kind',
    ]),
  ];
}

/**
 * Two records of one person become one, and sometimes their households too. Nobody loses a day of
 * cover. It returns the households that change, and stores nothing, so a preview can run it too.
 */
export function mergeMembers(
  keep: MergeSide,
  drop: MergeSide,
  context: ActionContext,
  choices: MergeChoices = {},
): Outcome<HouseholdsUpdate> {
  const plan = planMerge(keep, drop, choices, context.day);
  if (!plan.ok) return plan;
  const merged = plan.value.joinHouseholds
    ? joinHouseholds(keep.household, drop.household, plan.value, context)
    : (keep.household.id === drop.household.id ? mergeInHousehold : mergeAcross)(
        keep,
        drop,
        plan.value,
        context,
      );
  if (!merged.ok) return merged;
  return accept({
    households: merged.value.map((household) => touch(household, context.at)),
    changes: changesOfMerge([keep.household, drop.household], merged.value),
  });
}
