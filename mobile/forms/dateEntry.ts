import { fromCalendar, toCalendar, type Calendar } from '@cbhi/domain';

export const DATE_BOXES = ['day', 'month', 'year'] as const;
export type DateBox = (typeof DATE_BOXES)[number];
export type DateDigits = Record<DateBox, string>;
/** Why digits make no day. */
export type DateFault = 'unfinished' | 'impossible';

export const BOX_LENGTH: Record<DateBox, number> = { day: 2, month: 2, year: 4 };
// Past these, a second digit could only make a day or month that no calendar has.
const HIGHEST_FIRST_DIGIT = { day: 3, month: 1 };

export function digitsOf(date: string | null, calendar: Calendar): DateDigits {
  if (!date) return { day: '', month: '', year: '' };
  const { day, month, year } = toCalendar(date, calendar);
  return { day: String(day), month: String(month), year: String(year) };
}

export function dateOf({ day, month, year }: DateDigits, calendar: Calendar): string | null {
  return fromCalendar({ day: Number(day), month: Number(month), year: Number(year) }, calendar);
}

function isBlank(digits: DateDigits): boolean {
  return DATE_BOXES.every((box) => digits[box] === '');
}

/** The place of the first box that needs more, or -1. */
export function unfilledBox(digits: DateDigits): number {
  return DATE_BOXES.findIndex((box) =>
    box === 'year' ? digits.year.length < BOX_LENGTH.year : Number(digits[box]) === 0,
  );
}

export function faultOf(digits: DateDigits, calendar: Calendar): DateFault | null {
  if (isBlank(digits) || dateOf(digits, calendar)) return null;
  return unfilledBox(digits) < 0 ? 'impossible' : 'unfinished';
}

/** The digits in what was typed, and whether the box is finished so that typing can move on. */
export function readBox(box: DateBox, typed: string): { digits: string; finished: boolean } {
  const digits = typed.replace(/\D/g, '').slice(0, BOX_LENGTH[box]);
  const full = digits.length === BOX_LENGTH[box];
  if (box === 'year') return { digits, finished: full };
  const endedBySeparator = /\d\D$/.test(typed);
  return {
    digits,
    finished: full || endedBySeparator || Number(digits) > HIGHEST_FIRST_DIGIT[box],
  };
}
