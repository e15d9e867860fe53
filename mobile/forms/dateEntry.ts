import {
  birthYearEndingIn,
  estimateBirthIn,
  fromCalendar,
  toCalendar,
  type Calendar,
  type IsoDate,
} from '@cbhi/domain';

export const DATE_BOXES = ['day', 'month', 'year'] as const;
export type DateBox = (typeof DATE_BOXES)[number];
export type DateDigits = Record<DateBox, string>;
/** Why digits make no day. */
export type DateFault = 'unfinished' | 'impossible';

/** What the boxes hold, and the calendar that it is read in. */
export interface TypedDate {
  calendar: Calendar;
  digits: DateDigits;
}

/** Empty boxes give neither a date nor a fault. */
export interface DateReading {
  date: IsoDate | null;
  /** The day, or the day and month, were left out. */
  estimated: boolean;
  fault: DateFault | null;
}

export const BOX_LENGTH: Record<DateBox, number> = { day: 2, month: 2, year: 4 };
export const NO_DIGITS: DateDigits = { day: '', month: '', year: '' };
// Past these, a second digit could only make a day or month that no calendar has.
const HIGHEST_FIRST_DIGIT = { day: 3, month: 1 };
const CENTURIES = ['19', '20'];

export function digitsOf(date: IsoDate | null, calendar: Calendar): DateDigits {
  if (!date) return NO_DIGITS;
  const { day, month, year } = toCalendar(date, calendar);
  return { day: String(day), month: String(month), year: String(year) };
}

export function hasDigits(digits: DateDigits): boolean {
  return DATE_BOXES.some((box) => digits[box] !== '');
}

/** The place of the first box that needs more, or -1. */
export function unfilledBox(digits: DateDigits): number {
  return DATE_BOXES.findIndex((box) =>
    box === 'year' ? digits.year.length < BOX_LENGTH.year : Number(digits[box]) === 0,
  );
}

/** With `bornBy`, which is today, the digits are a birth, and one with no day is estimated. */
export function readDate({ calendar, digits }: TypedDate, bornBy?: IsoDate): DateReading {
  const [day = 0, month = 0, year = 0] = DATE_BOXES.map((box) => Number(digits[box]));
  if (bornBy && day === 0 && digits.year.length === BOX_LENGTH.year) {
    const date = estimateBirthIn({ year, month: month || undefined }, calendar, bornBy);
    return { date, estimated: true, fault: date ? null : 'impossible' };
  }
  const date = fromCalendar({ day, month, year }, calendar);
  if (date || !hasDigits(digits)) return { date, estimated: false, fault: null };
  return { date, estimated: false, fault: unfilledBox(digits) < 0 ? 'impossible' : 'unfinished' };
}

/** The digits in what was typed, and whether the box is finished so that typing can move on. */
export function readBox(
  box: DateBox,
  text: string,
  before: TypedDate,
  bornBy?: IsoDate,
): { digits: string; finished: boolean } {
  const digits = text.replace(/\D/g, '').slice(0, BOX_LENGTH[box]);
  const full = digits.length === BOX_LENGTH[box];
  if (box === 'year') {
    // Two digits that are left by deleting, or that may begin a whole year, are not a short year.
    const short =
      digits.length === 2 && before.digits.year.length < 2 && !CENTURIES.includes(digits);
    if (!bornBy || !short) return { digits, finished: full };
    const year = birthYearEndingIn(Number(digits), before.calendar, bornBy);
    return { digits: String(year), finished: true };
  }
  const endedBySeparator = /\d\D$/.test(text);
  return {
    digits,
    finished: full || endedBySeparator || Number(digits) > HIGHEST_FIRST_DIGIT[box],
  };
}
