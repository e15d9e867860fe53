import {
  LIMITS,
  memberProblems,
  parsePhone,
  tidyName,
  type IsoDate,
  type MemberDetails,
  type Problem,
  type Relationship,
} from '@cbhi/domain';
import { wordKey } from './header';
import { answerOf, relationshipOf, sexOf, type RegisterField } from './register-layout';
import { readBirth, type DateStyle } from './written-dates';

export type RegisterCells = Record<RegisterField, string>;
export type ListedPerson = MemberDetails & { disabled: boolean };

export interface PersonReading {
  /** Absent when there is any fault. */
  person?: ListedPerson;
  faults: string[];
  /** Its birth date exists only in the calendar that was not chosen. */
  inOtherCalendar: boolean;
}

const RULE_WORDING: Partial<Record<Problem, string>> = {
  name_length: `the name must have 2 to ${LIMITS.shortText} letters`,
  name_letters: 'the name may have only letters and spaces',
  name_abbreviated: 'the name is abbreviated; write it in full',
  birth_in_future: 'the date of birth is in the future',
  age_too_high: 'the date of birth is over 120 years ago',
  spouse_too_young: 'a spouse must be 15 or over',
  phone_invalid: 'the phone number must have 10 digits and begin with 09 or 07',
};

export function unknownWord(name: string, cell: string, choices: string): string {
  return cell ? `the ${name} "${cell}" is not ${choices}` : `no ${name}`;
}

export function isListedAsHead({ relationship, isHead }: RegisterCells): boolean {
  return answerOf(isHead) === 'yes' || relationshipOf(relationship) === 'head';
}

function readRelationship(cells: RegisterCells, faults: string[]): Relationship | null {
  const isHead = answerOf(cells.isHead);
  if (isHead === 'yes' && !cells.relationship) return 'head';
  const relationship = relationshipOf(cells.relationship);
  if (!relationship) {
    faults.push(
      unknownWord('relationship', cells.relationship, 'head, spouse, child, parent or other'),
    );
  } else if (isHead && (isHead === 'yes') !== (relationship === 'head')) {
    faults.push(`the relationship "${cells.relationship}" disagrees with "Is Household Head"`);
  }
  return relationship ?? null;
}

function readDisabled({ disabled, profession }: RegisterCells, faults: string[]): boolean {
  // One program that offices use has no such column, and offers "Disabled" as a profession.
  if (!disabled) return wordKey(profession) === 'disabled';
  if (!answerOf(disabled)) faults.push(unknownWord('disability', disabled, 'yes or no'));
  return answerOf(disabled) === 'yes';
}

/** A spreadsheet takes a phone number for a quantity, and drops its 0. */
function restoredPhone(cell: string): string | null {
  return wordKey(cell) ? cell.replace(/^(?=[79]\d{8}$)/, '0') : null;
}

export function readPerson(cells: RegisterCells, style: DateStyle, today: IsoDate): PersonReading {
  const faults: string[] = [];
  const sex = sexOf(cells.sex) ?? null;
  if (!sex) faults.push(unknownWord('sex', cells.sex, 'male or female'));
  const birth = cells.birth ? readBirth(cells.birth, style, today) : { fault: 'no date of birth' };
  if ('fault' in birth) faults.push(birth.fault);
  const relationship = readRelationship(cells, faults);
  const disabled = readDisabled(cells, faults);

  const fullName = tidyName(cells.fullName);
  const phone = restoredPhone(cells.phone);
  const dateOfBirth = 'fault' in birth ? null : birth.dateOfBirth;
  const problems = memberProblems({ fullName, sex, dateOfBirth, relationship, phone }, today);
  // What is missing has no wording here, as it was named above.
  faults.push(...Object.values(problems).flatMap((problem) => RULE_WORDING[problem] ?? []));

  if ('fault' in birth) return { faults, inOtherCalendar: birth.inOtherCalendar ?? false };
  if (!sex || !relationship || faults.length > 0) return { faults, inOtherCalendar: false };
  return {
    person: { fullName, sex, ...birth, relationship, phone: phone && parsePhone(phone), disabled },
    faults,
    inOtherCalendar: false,
  };
}
