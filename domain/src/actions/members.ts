import { billAddedMember, unbillMistakenMember } from '../household/billing';
import { activeMembers, findById, isActive, replaceById } from '../household/members';
import type { Household, Member, MemberDetails, HouseholdUpdate } from '../household/model';
import { memberProblems, rosterProblem } from '../household/validation';
import { LIMITS } from '../limits';
import { tidyName } from '../names';
import { accept, firstProblem, refuse, type Outcome } from '../problems';
import type { IsoDate } from '../values/dates';
import { parsePhone } from '../values/phone';
import type { Action } from '../wire/items';
import { changesBetween, editedValues } from './changes';
import type { ActionContext } from './context';
import { addPayment, unlogged } from './memberships';

const DETAIL_FIELDS = [
  'fullName',
  'sex',
  'dateOfBirth',
  'dobEstimated',
  'relationship',
  'phone',
] as const;

type NewMember = Action<'enroll'>['payload']['members'][number];

/** The details in the form in which they are stored. They must be valid. */
export function tidyDetails(details: Omit<NewMember, 'id'>): MemberDetails {
  return {
    fullName: tidyName(details.fullName),
    sex: details.sex,
    dateOfBirth: details.dateOfBirth,
    dobEstimated: details.dobEstimated ?? false,
    relationship: details.relationship,
    phone: parsePhone(details.phone ?? ''),
  };
}

export function createMember(input: NewMember, day: IsoDate): Outcome<Member> {
  const problem = firstProblem(memberProblems({ ...input, phone: input.phone ?? null }, day));
  if (problem) return refuse(problem);
  return accept({ id: input.id, ...tidyDetails(input), removedReason: null, mergedInto: null });
}

export function addMember(
  household: Household,
  { recordId, payload }: Action<'addMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const member = createMember({ ...payload, id: recordId }, context.day);
  if (!member.ok) return member;
  const joined = { ...household, members: [...household.members, member.value] };
  if (joined.members.length > LIMITS.householdMemberRecords) return refuse('household_too_large');
  const problem = rosterProblem(activeMembers(joined));
  if (problem) return refuse(problem);
  const billed = billAddedMember(joined, recordId, context.day);
  const { payment } = payload;
  return unlogged(
    payment ? addPayment(billed, payment.membershipId, payment, context) : accept(billed),
  );
}

export function updateMember(
  household: Household,
  { recordId, payload }: Action<'updateMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const before = findById(household.members, recordId);
  if (!before) return refuse('not_found');
  const edits = editedValues<MemberDetails>(payload.changes);
  const typed = { ...before, ...edits };
  const { dateOfBirth, ...otherProblems } = memberProblems(typed, context.day);
  // Another phone's later correction can make an untouched birth date look wrong on this capture day.
  const birthMatters = 'dateOfBirth' in edits || 'relationship' in edits;
  const problem = firstProblem(otherProblems) ?? (birthMatters ? dateOfBirth : undefined);
  if (problem) return refuse(problem);
  if ((before.relationship === 'head') !== (typed.relationship === 'head'))
    return refuse('one_head');
  const after = { ...before, ...tidyDetails(typed) };
  return accept({
    household: { ...household, members: replaceById(household.members, after) },
    changes: changesBetween('member', before, after, DETAIL_FIELDS),
  });
}

/** Takes an active member off the household, promoting `successor` when they were its head. */
export function deactivate(
  household: Household,
  member: Member,
  removal: Pick<Member, 'removedReason' | 'mergedInto'>,
  successor: Member | undefined,
  day: IsoDate,
): HouseholdUpdate {
  const removed = { ...member, ...removal };
  let members = replaceById(household.members, removed);
  const changes = changesBetween('member', member, removed, ['removedReason', 'mergedInto']);
  if (successor && member.relationship === 'head') {
    const head: Member = { ...successor, relationship: 'head' };
    members = replaceById(members, head);
    changes.push(...changesBetween('member', successor, head, ['relationship']));
  }
  const left = { ...household, members };
  const mistaken = removal.removedReason === 'entered_in_error';
  return { household: mistaken ? unbillMistakenMember(left, member.id, day) : left, changes };
}

export function removeMember(
  household: Household,
  { recordId, payload }: Action<'removeMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const member = findById(household.members, recordId);
  if (!member) return refuse('not_found');
  // Another phone got there first, and the officer's aim is met.
  if (!isActive(member)) return accept({ household, changes: [] });
  const others = activeMembers(household).filter((other) => other !== member);
  const successor = findById(others, payload.newHeadId);
  if (member.relationship === 'head' && others.length > 0 && !successor) {
    return refuse('new_head_required');
  }
  const removal = { removedReason: payload.reason, mergedInto: null };
  return accept(deactivate(household, member, removal, successor, context.day));
}
