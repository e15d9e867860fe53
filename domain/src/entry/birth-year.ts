import { fromCalendar, toCalendar, type Calendar } from '../values/calendar';
import { DAY_MS, shiftDate, type IsoDate } from '../values/dates';

const MONTHS: Record<Calendar, number> = { gregorian: 12, ethiopian: 13 };

/**
 * The middle of the year or month in which someone was born, or of the part of it that has passed.
 * One that has not begun gives its first day, which is then refused like any future birth.
 * Null when the calendar has no such year or month.
 */
export function estimateBirthIn(
  { year, month }: { year: number; month?: number },
  calendar: Calendar,
  today: IsoDate,
): IsoDate | null {
  const first = fromCalendar({ year, month: month ?? 1, day: 1 }, calendar);
  if (!first || first > today) return first;
  const following =
    month && month < MONTHS[calendar] ? { year, month: month + 1 } : { year: year + 1, month: 1 };
  const end = fromCalendar({ ...following, day: 1 }, calendar) ?? today;
  const days = (Date.parse(end < today ? end : today) - Date.parse(first)) / DAY_MS;
  return shiftDate(first, Math.floor(days / 2), 'day');
}

/** The latest year that ends in these two digits and is not in the future: 85 is 1985. */
export function birthYearEndingIn(digits: number, calendar: Calendar, today: IsoDate): number {
  const { year } = toCalendar(today, calendar);
  return year - ((year - digits) % 100);
}
