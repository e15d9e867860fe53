import { LIMITS } from '../limits';
import { nameProblem } from '../names';
import { fieldProblems, type FieldProblems, type Problem } from '../problems';
import { ageInYears, type IsoDate } from '../values/dates';
import type { Santim } from '../values/money';
import { parsePhone } from '../values/phone';
import { referenceKey } from '../values/references';
import type { MemberDetails, MembershipType, Relationship } from './model';

const MAX_AGE = 120;
const MIN_SPOUSE_AGE = 15;

// Control characters other than tabs and line ends, and halves of surrogate pairs: no database keeps them.
const UNSTORABLE = /[^\P{Cc}\t\r\n]|\p{Cs}/u;

export function textProblem(text: string | null, limit: number = LIMITS.shortText): Problem | null {
  if (text === null) return null;
  if (text.trim().length > limit) return 'text_too_long';
  return UNSTORABLE.test(text) ? 'text_invalid' : null;
}

export function villageProblem(village: string): Problem | null {
  return village.trim() === '' ? 'village_required' : textProblem(village);
}

export function reasonProblem(reason: string): Problem | null {
  return reason.trim() === '' ? 'reason_required' : textProblem(reason, LIMITS.note);
}

export function birthProblem(
  dateOfBirth: IsoDate,
  relationship: Relationship | null,
  today: IsoDate,
): Problem | null {
  if (dateOfBirth > today) return 'birth_in_future';
  const age = ageInYears(dateOfBirth, today);
  if (age > MAX_AGE) return 'age_too_high';
  return relationship === 'spouse' && age < MIN_SPOUSE_AGE ? 'spouse_too_young' : null;
}

/** A member's details while a form is still being filled in. */
export type MemberInput = {
  [Field in Exclude<keyof MemberDetails, 'dobEstimated' | 'disabled'>]: MemberDetails[Field] | null;
};

export function memberProblems(
  member: MemberInput,
  today: IsoDate,
): FieldProblems<keyof MemberInput> {
  const { fullName, sex, dateOfBirth, relationship, phone } = member;
  return fieldProblems({
    fullName: nameProblem(fullName ?? ''),
    sex: sex ? null : 'sex_required',
    dateOfBirth: dateOfBirth ? birthProblem(dateOfBirth, relationship, today) : 'birth_required',
    relationship: relationship ? null : 'relationship_required',
    phone: phone?.trim() && !parsePhone(phone) ? 'phone_invalid' : null,
  });
}

export function rosterProblem(
  members: readonly { relationship: Relationship | null }[],
): Problem | null {
  if (members.length > LIMITS.householdMembers) return 'household_too_large';
  return members.filter((member) => member.relationship === 'head').length === 1
    ? null
    : 'one_head';
}

export function membershipProblems(membership: {
  type: MembershipType | null;
  indigentRef: string | null;
  indigentNote: string | null;
}): FieldProblems<'type' | 'indigentRef' | 'indigentNote'> {
  const { type, indigentRef, indigentNote } = membership;
  if (type !== 'indigent') return type ? {} : { type: 'type_required' };
  return fieldProblems({
    indigentRef: referenceKey(indigentRef ?? '')
      ? textProblem(indigentRef)
      : 'indigent_ref_required',
    indigentNote: textProblem(indigentNote, LIMITS.note),
  });
}

/** Whether a receipt is taken is not known here: that is a question for a database. */
export function receiptProblem(receiptNumber: string, amount: Santim): Problem | null {
  if (referenceKey(receiptNumber) !== '') return textProblem(receiptNumber);
  return amount > 0 ? 'receipt_required' : null;
}
