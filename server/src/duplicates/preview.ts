import {
  accountOf,
  activeMembers,
  coverOf,
  findById,
  headOf,
  householdCoverOf,
  mergeMembers,
  planMerge,
  sumOf,
  valueOrThrow,
  type ActionContext,
  type Cover,
  type Household,
  type IsoDate,
  type Member,
  type MergeChoices,
  type MergePlan,
  type MergePreview,
  type MergeSide,
} from '@cbhi/domain';

/** Everyone in a joined household, or those whom a dropped head leaves behind. */
function headChoicesOf(keep: MergeSide, drop: MergeSide, plan: MergePlan): Member[] {
  const staying = activeMembers(drop.household).filter(
    ({ id }) => !plan.samePeople.some(({ dropId }) => dropId === id),
  );
  if (plan.joinHouseholds) return [...activeMembers(keep.household), ...staying];
  return headOf(drop.household)?.id === drop.memberId ? staying : [];
}

function peopleOf(
  before: Household[],
  after: Household[],
  { samePeople }: MergePlan,
  today: IsoDate,
): MergePreview['people'] {
  const had = new Map(before.flatMap((household) => [...coverOf(household, today)]));
  return after.flatMap((household) => {
    const covers = coverOf(household, today);
    return activeMembers(household).map(({ id, fullName }) => {
      const dropId = samePeople.find(({ keepId }) => keepId === id)?.dropId;
      return {
        id,
        fullName,
        householdNumber: household.householdNumber,
        before: (dropId ? [id, dropId] : [id]).map((recordId) => had.get(recordId) as Cover),
        after: covers.get(id) as Cover,
      };
    });
  });
}

/** What a merge would do, worked out by the merge itself. */
export function previewMerge(
  keep: MergeSide,
  drop: MergeSide,
  choices: MergeChoices,
  context: ActionContext,
): MergePreview {
  const { day } = context;
  const plan = valueOrThrow(planMerge(keep, drop, choices, day));
  const merge = mergeMembers(keep, drop, context, choices);
  const before = [...new Set([keep.household, drop.household])];
  const after = merge.ok
    ? before.map((household) => findById(merge.value.households, household.id) ?? household)
    : [];
  const keptHeadId = plan.joinHouseholds ? headOf(keep.household)?.id : undefined;
  return {
    joinHouseholds: plan.joinHouseholds,
    samePeople: plan.samePeople,
    headChoices: headChoicesOf(keep, drop, plan),
    headId: plan.headId ?? keptHeadId ?? null,
    problem: merge.ok ? null : merge.problem,
    people: peopleOf(before, after, plan, day),
    outstanding: sumOf(after, (household) => householdCoverOf(household, day).outstanding),
    owedBack: sumOf(after, (household) =>
      sumOf(household.memberships, (membership) => accountOf(household, membership).owedBack),
    ),
  };
}
