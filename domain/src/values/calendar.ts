import {
  CalendarDate,
  EthiopicCalendar,
  GregorianCalendar,
  parseDate,
  toCalendar as convert,
} from '@internationalized/date';
import type { IsoDate } from './dates';
import type { Language } from './language';

export type Calendar = 'gregorian' | 'ethiopian';

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const SYSTEMS = { gregorian: new GregorianCalendar(), ethiopian: new EthiopicCalendar() };
// A shorter year is a typing slip or an abbreviation, and either would be misread.
const FIRST_FOUR_DIGIT_YEAR = 1000;
const LAST_YEAR = 2999;

export function defaultCalendar(language: Language): Calendar {
  return language === 'en' ? 'gregorian' : 'ethiopian';
}

export function toCalendar(date: IsoDate, calendar: Calendar): DateParts {
  const { year, month, day } = convert(parseDate(date), SYSTEMS[calendar]);
  return { year, month, day };
}

/** The Gregorian day, or null when that calendar has no such day. */
export function fromCalendar({ year, month, day }: DateParts, calendar: Calendar): IsoDate | null {
  if (![year, month, day].every(Number.isInteger)) return null;
  if (year < FIRST_FOUR_DIGIT_YEAR || year > LAST_YEAR) return null;
  const date = new CalendarDate(SYSTEMS[calendar], year, month, day);
  // The library moves a day that does not exist, such as Pagume 6 in a common year, to one that does.
  if (date.month !== month || date.day !== day) return null;
  return convert(date, SYSTEMS.gregorian).toString();
}
