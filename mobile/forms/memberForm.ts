import {
  estimateDateOfBirth,
  fieldProblems,
  firstProblem,
  memberProblems,
  nameProblem,
  nationalDigits,
  parsePhone,
  spokenAge,
  tidyName,
  type AgeUnit,
  type FieldProblems,
  type IsoDate,
  type MemberDetails,
  type MemberInput,
  type Relationship,
  type Sex,
} from '@cbhi/domain';
import { NO_DIGITS, type DateFault, type TypedDate } from './dateEntry';
import type { SalePerson } from './sale';

const PHONE_DIGITS = 10;

/** A person as typed so far. Plain JSON, so that a draft can hold it. */
export interface MemberForm {
  fullName: string;
  sex: Sex | null;
  relationship: Relationship | null;
  /** With an estimated age, this changes only when the age is typed again. */
  dateOfBirth: IsoDate | null;
  dobEstimated: boolean;
  /** The date boxes hold digits that make no day. */
  dateFault: DateFault | null;
  /** The date boxes as typed. Absent while they show a saved date, and when an age is asked for. */
  typedBirth?: TypedDate;
  age: string;
  ageUnit: AgeUnit;
  phone: string;
  disabled?: boolean;
  photoUri: string | null;
}

export interface DraftMember extends MemberForm {
  id: string;
}

export type MemberProblems = FieldProblems<keyof MemberInput>;

export function emptyMemberForm(preset: Partial<MemberForm> = {}): MemberForm {
  return {
    fullName: '',
    sex: null,
    relationship: null,
    dateOfBirth: null,
    dobEstimated: false,
    dateFault: null,
    age: '',
    ageUnit: 'years',
    phone: '',
    photoUri: null,
    ...preset,
  };
}

export function memberFormOf(
  member: Omit<MemberDetails, 'phone' | 'dobEstimated'> & Partial<MemberDetails>,
  today: IsoDate,
  photoUri: string | null = null,
): MemberForm {
  const { fullName, sex, relationship, dateOfBirth, dobEstimated = false } = member;
  const { count, unit } = spokenAge(dateOfBirth, today);
  const estimate = { age: String(count), ageUnit: unit };
  return emptyMemberForm({
    fullName,
    sex,
    relationship,
    dateOfBirth,
    dobEstimated,
    phone: member.phone ?? '',
    disabled: member.disabled,
    photoUri,
    ...(dobEstimated && estimate),
  });
}

/** The change to a form when an age is typed. Anything but a whole number gives no date. */
export function estimatedBirth(age: string, ageUnit: AgeUnit, today: IsoDate): Partial<MemberForm> {
  const dateOfBirth = /^\d{1,3}$/.test(age.trim())
    ? estimateDateOfBirth(Number(age), ageUnit, today)
    : null;
  return { age, ageUnit, dateOfBirth, dobEstimated: true, dateFault: null, typedBirth: undefined };
}

/** How the family gives this person's birth. */
export function birthKindOf({ dobEstimated, typedBirth }: MemberForm): 'date' | 'year' | 'age' {
  if (!dobEstimated) return 'date';
  return typedBirth ? 'year' : 'age';
}

/** An empty birth of the same kind and calendar, since a family tends to give them all one way. */
export function birthLike({ dobEstimated, typedBirth }: MemberForm): Partial<MemberForm> {
  return { dobEstimated, typedBirth: typedBirth && { ...typedBirth, digits: NO_DIGITS } };
}

export function memberFormProblems(form: MemberForm, today: IsoDate): MemberProblems {
  const problems = memberProblems(form, today);
  return form.dateFault ? { ...problems, dateOfBirth: 'date_invalid' } : problems;
}

/** Until the officer tries to go on, what is merely missing or half typed is not pointed out. */
export function shownMemberProblems(
  form: MemberForm,
  today: IsoDate,
  attempted: boolean,
): MemberProblems {
  const problems = memberFormProblems(form, today);
  if (attempted) return problems;
  const nameCanBeFinished = nameProblem(`${form.fullName}aa`) === null;
  return fieldProblems({
    fullName: nameCanBeFinished ? null : problems.fullName,
    dateOfBirth: form.dateOfBirth || form.dateFault === 'impossible' ? problems.dateOfBirth : null,
    phone: nationalDigits(form.phone).length < PHONE_DIGITS ? null : problems.phone,
  });
}

/** Null while the form has a problem. */
export function memberDetailsOf(form: MemberForm, today: IsoDate): MemberDetails | null {
  const { sex, relationship, dateOfBirth, dobEstimated } = form;
  if (!sex || !relationship || !dateOfBirth || firstProblem(memberFormProblems(form, today)))
    return null;
  return {
    fullName: tidyName(form.fullName),
    sex,
    relationship,
    dateOfBirth,
    dobEstimated,
    phone: parsePhone(form.phone),
    disabled: form.disabled ?? false,
  };
}

/** The person as far as the tariff knows them. Until more is typed they are a newborn child. */
export function pricedPersonOf(form: DraftMember, today: IsoDate): SalePerson {
  const { id, fullName, relationship, dateOfBirth, disabled = false } = form;
  return {
    id,
    fullName,
    relationship: relationship ?? 'child',
    dateOfBirth: dateOfBirth ?? today,
    disabled,
  };
}

/** Nothing has been typed or photographed. Chips alone are not worth a question. */
export function isBlankMember(form: MemberForm): boolean {
  return !(
    form.fullName.trim() ||
    form.dateOfBirth ||
    form.dateFault ||
    form.age ||
    form.phone ||
    form.photoUri
  );
}
