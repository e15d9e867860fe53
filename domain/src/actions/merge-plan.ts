import { activeMembers, findById, headOf, isActive } from '../household/members';
import type { Household, Member } from '../household/model';
import { pairPeople } from '../names';
import { accept, refuse, type Outcome } from '../problems';
import { ageInYears, type IsoDate } from '../values/dates';

const YOUNGEST_UNNAMED_HEAD = 15;

export interface MergeSide {
  household: Household;
  memberId: string;
}

export interface SamePerson {
  keepId: string;
  dropId: string;
}

/** What a supervisor may decide. Each has a default. */
export interface MergeChoices {
  joinHouseholds?: boolean;
  /** Besides the two records being merged, when their households join. */
  samePeople?: readonly SamePerson[];
  /** The head of the joined household, or the successor of a dropped head. */
  headId?: string;
}

export interface MergePlan {
  joinHouseholds: boolean;
  /** The two records being merged come first. */
  samePeople: SamePerson[];
  /** One household's head is the other's head or spouse, so relationships mean the same in both. */
  sameFamily: boolean;
  /** Undefined when the head stays, or when only children are left and somebody must be named. */
  headId: string | undefined;
}

function likelySamePeople(keep: MergeSide, drop: MergeSide, day: IsoDate): SamePerson[] {
  const othersOf = ({ household, memberId }: MergeSide): Member[] =>
    activeMembers(household).filter(({ id }) => id !== memberId);
  return pairPeople(othersOf(keep), othersOf(drop), day).map(({ person, match }) => ({
    keepId: person.id,
    dropId: match.id,
  }));
}

function likelySuccessor(others: Member[], day: IsoDate): Member | undefined {
  const eldestFirst = others
    .filter(({ dateOfBirth }) => ageInYears(dateOfBirth, day) >= YOUNGEST_UNNAMED_HEAD)
    .sort((a, b) => Date.parse(a.dateOfBirth) - Date.parse(b.dateOfBirth));
  return eldestFirst.find((member) => member.relationship === 'spouse') ?? eldestFirst[0];
}

/** By default, households join when their heads are one person, or when the dropped one has nobody else. */
export function planMerge(
  keep: MergeSide,
  drop: MergeSide,
  choices: MergeChoices,
  day: IsoDate,
): Outcome<MergePlan> {
  const flagged = { keepId: keep.memberId, dropId: drop.memberId };
  const twoHouseholds = keep.household.id !== drop.household.id;
  const named = choices.samePeople?.filter(
    (pair) => pair.keepId !== flagged.keepId || pair.dropId !== flagged.dropId,
  );
  const pairs = [flagged, ...(twoHouseholds ? (named ?? likelySamePeople(keep, drop, day)) : [])];
  const records = pairs.map(({ keepId, dropId }) => [
    findById(keep.household.members, keepId),
    findById(drop.household.members, dropId),
  ]);
  const all = records.flat();
  if (!all.every((member) => member !== undefined)) return refuse('not_found');
  if (!all.every(isActive)) return refuse('member_removed');
  if (new Set(all.map(({ id }) => id)).size < all.length) return refuse('invalid_request');

  const sameFamily = records.some((pair) =>
    /^(head,head|head,spouse|spouse,head)$/.test(pair.map((one) => one?.relationship).join()),
  );
  const others = activeMembers(drop.household).filter(({ id }) => id !== drop.memberId);
  const headsMatch = pairs.some(
    ({ keepId, dropId }) =>
      keepId === headOf(keep.household)?.id && dropId === headOf(drop.household)?.id,
  );
  const joinHouseholds =
    twoHouseholds && (choices.joinHouseholds ?? (headsMatch || others.length === pairs.length - 1));
  if (joinHouseholds)
    return accept({ joinHouseholds, samePeople: pairs, sameFamily, headId: choices.headId });

  const dropsHead = headOf(drop.household)?.id === drop.memberId;
  const successor = findById(others, keep.memberId) ?? likelySuccessor(others, day);
  const headId = dropsHead ? (choices.headId ?? successor?.id) : undefined;
  return accept({ joinHouseholds, samePeople: [flagged], sameFamily, headId });
}
