import { currentRecordOf, findById, isActive, isClosed, replaceById } from '../household/members';
import {
  REMOVAL_REASONS,
  type Household,
  type HouseholdUpdate,
  type Member,
  type MemberDetails,
  type RemovalReason,
} from '../household/model';
import { mapPlaces, withCorrection, withJoiner, withLeaver } from '../household/places';
import { birthProblem, memberProblems, rosterProblem } from '../household/validation';
import { LIMITS } from '../limits';
import { tidyName } from '../names';
import { accept, firstProblem, refuse, type Outcome } from '../problems';
import type { Instant, IsoDate } from '../values/dates';
import { parsePhone } from '../values/phone';
import type { Action } from '../wire/items';
import { changesBetween, editedValues } from './changes';
import type { ActionContext } from './context';
import { appointHead, type Relationships } from './heads';
import { addPayment } from './payments';

const DETAIL_FIELDS = [
  'fullName',
  'sex',
  'dateOfBirth',
  'dobEstimated',
  'relationship',
  'phone',
  'disabled',
] as const;

export type NewMember = Action<'enroll'>['payload']['members'][number];

/** The details in the form in which they are stored. They must be valid. */
export function tidyDetails(details: Omit<NewMember, 'id'>): MemberDetails {
  return {
    fullName: tidyName(details.fullName),
    sex: details.sex,
    dateOfBirth: details.dateOfBirth,
    dobEstimated: details.dobEstimated ?? false,
    relationship: details.relationship,
    phone: parsePhone(details.phone ?? ''),
    disabled: details.disabled ?? false,
  };
}

export function createMember(input: NewMember, day: IsoDate): Outcome<Member> {
  const problem = firstProblem(memberProblems({ ...input, phone: input.phone ?? null }, day));
  if (problem) return refuse(problem);
  return accept({
    id: input.id,
    ...tidyDetails(input),
    removedReason: null,
    removedOn: null,
    mergedInto: null,
    keptCover: [],
  });
}

/** Takes in a new or returning member, on the household and on its running memberships. */
export function takeIn(household: Household, member: Member, at: Instant): Outcome<Household> {
  const members = findById(household.members, member.id)
    ? replaceById(household.members, member)
    : [...household.members, member];
  if (members.length > LIMITS.householdMemberRecords) return refuse('household_too_large');
  const problem = rosterProblem(members.filter(isActive));
  return problem ? refuse(problem) : accept(withJoiner({ ...household, members }, member, at));
}

export function addMember(
  household: Household,
  { recordId, payload }: Action<'addMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const member = createMember({ ...payload, id: recordId }, context.day);
  if (!member.ok) return member;
  const joined = takeIn(household, member.value, context.at);
  const { payment } = payload;
  const paid =
    joined.ok && payment
      ? addPayment(joined.value, payment.membershipId, { ...payment, memberId: recordId }, context)
      : joined;
  if (!paid.ok) return paid;
  // A member's record does not say who added it, or when.
  const joining = { field: 'joined', oldValue: null, newValue: member.value.relationship };
  return accept({
    household: paid.value,
    changes: [{ entity: 'member', entityId: recordId, ...joining }],
  });
}

export function updateMember(
  household: Household,
  { recordId, payload }: Action<'updateMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const before = currentRecordOf(household, recordId);
  if (!before) return refuse('not_found');
  const edits = editedValues<MemberDetails>(payload.changes);
  // The dropped record was no head, but the one that was kept is.
  if (before.id !== recordId && before.relationship === 'head') delete edits.relationship;
  const typed = { ...before, ...edits };
  const { dateOfBirth, ...otherProblems } = memberProblems(typed, context.day);
  // Another phone's later correction can make an untouched birth date look wrong on this capture day.
  const birthMatters = 'dateOfBirth' in edits || 'relationship' in edits;
  const problem = firstProblem(otherProblems) ?? (birthMatters ? dateOfBirth : undefined);
  if (problem) return refuse(problem);
  if ((before.relationship === 'head') !== (typed.relationship === 'head'))
    return refuse('one_head');

  const after = { ...before, ...tidyDetails(typed) };
  const edited = { ...household, members: replaceById(household.members, after) };
  return accept({
    household: withCorrection(edited, before, after, context.at),
    changes: changesBetween('member', before, after, DETAIL_FIELDS),
  });
}

export interface Succession {
  newHeadId?: string | null;
  relationships?: Relationships;
}

/** Takes an active member off the household. A head who leaves others behind needs a successor. */
export function takeOff(
  household: Household,
  member: Member,
  removal: Pick<Member, 'removedReason' | 'mergedInto'>,
  { newHeadId, relationships = [] }: Succession,
  day: IsoDate,
): Outcome<HouseholdUpdate> {
  const removed = { ...member, ...removal, removedOn: day };
  const left = withLeaver(
    { ...household, members: replaceById(household.members, removed) },
    member.id,
    day,
  );
  const changes = changesBetween('member', member, removed, ['removedReason', 'mergedInto']);
  if (member.relationship !== 'head' || isClosed(left)) return accept({ household: left, changes });

  const successor = currentRecordOf(left, newHeadId);
  if (!successor || !isActive(successor)) return refuse('new_head_required');
  // A head who goes on in another household takes their phone with them.
  const headed = appointHead(
    left,
    successor,
    relationships,
    removal.mergedInto ? null : member.phone,
    day,
  );
  return headed.ok
    ? accept({ ...headed.value, changes: [...changes, ...headed.value.changes] })
    : headed;
}

/**
 * Another phone got there first. Whichever syncs first, the reason that comes earlier in
 * `REMOVAL_REASONS` stands: a death outweighs a move, and either shows that the person was real.
 */
function removeAgain(
  household: Household,
  before: Member,
  reason: RemovalReason,
  day: IsoDate,
): HouseholdUpdate {
  const outweighs =
    REMOVAL_REASONS.indexOf(reason) < REMOVAL_REASONS.indexOf(before.removedReason ?? reason);
  if (!outweighs || before.mergedInto) return { household, changes: [] };
  const after = { ...before, removedReason: reason, removedOn: day };
  const redated = mapPlaces(household, (place) =>
    place.memberId === before.id && place.leftOn === before.removedOn
      ? { ...place, leftOn: day }
      : place,
  );
  return {
    household: { ...redated, members: replaceById(household.members, after) },
    changes: changesBetween('member', before, after, ['removedReason']),
  };
}

export function removeMember(
  household: Household,
  { recordId, payload }: Action<'removeMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  // Removing a duplicate that a supervisor has merged away must not remove the record that was kept.
  const member =
    payload.reason === 'entered_in_error'
      ? findById(household.members, recordId)
      : currentRecordOf(household, recordId);
  if (!member) return refuse('not_found');
  if (!isActive(member)) return accept(removeAgain(household, member, payload.reason, context.day));
  return takeOff(
    household,
    member,
    { removedReason: payload.reason, mergedInto: null },
    payload,
    context.day,
  );
}

/** Undoes a removal. The first to return to a closed household heads it, and nobody else returns as head. */
export function restoreMember(
  household: Household,
  { recordId, payload }: Action<'restoreMember'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const before = currentRecordOf(household, recordId);
  if (!before) return refuse('not_found');
  // Undoing a move must not undo a death that another phone has recorded since.
  const diedSince = before.removedReason === 'died' && (payload.undoes ?? 'died') !== 'died';
  if (isActive(before) || diedSince) return accept({ household, changes: [] });
  if (before.mergedInto) return refuse('member_elsewhere');
  const wanted = payload.relationship ?? before.relationship;
  const relationship = isClosed(household) ? 'head' : wanted === 'head' ? 'other' : wanted;
  if (birthProblem(before.dateOfBirth, relationship, context.day) === 'spouse_too_young')
    return refuse('spouse_too_young');
  const after: Member = { ...before, relationship, removedReason: null, removedOn: null };
  const joined = takeIn(household, after, context.at);
  if (!joined.ok) return joined;
  const changes = changesBetween('member', before, after, ['removedReason', 'relationship']);
  return accept({ household: joined.value, changes });
}
