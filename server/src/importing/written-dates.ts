import { fromCalendar, type Calendar, type DateParts, type IsoDate } from '@cbhi/domain';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export interface DateStyle {
  calendar: Calendar;
  /** For dates that end with the year. Without it they are refused, since 01/02/1980 reads two ways. */
  dateOrder?: (typeof DATE_ORDERS)[number];
}

export type WrittenBirth =
  { dateOfBirth: IsoDate; dobEstimated: boolean } | { fault: string; inOtherCalendar?: boolean };

const THREE_NUMBERS = /^(\d{1,4}) ?[-/.] ?(\d{1,2}) ?[-/.] ?(\d{1,4})(?:[ T]\d\d?:\d\d.*)?$/;
const MID_YEAR = { month: 7, day: 1 };

export function otherCalendar(calendar: Calendar): Calendar {
  return calendar === 'ethiopian' ? 'gregorian' : 'ethiopian';
}

function partsOf(text: string, { dateOrder }: DateStyle): DateParts | string {
  const [first = 0, second = 0, third = 0] = THREE_NUMBERS.exec(text)?.slice(1).map(Number) ?? [];
  if (first >= 1000) return { year: first, month: second, day: third };
  if (third < 1000) return 'is not a date; write year-month-day, with all four digits of the year';
  if (!dateOrder) return 'ends with the year; add --date-order dmy or --date-order mdy';
  const [day, month] = dateOrder === 'dmy' ? [first, second] : [second, first];
  return { year: third, month, day };
}

/** A year alone is an estimate: the middle of that year, or today if that is still to come. */
export function readBirth(text: string, style: DateStyle, today: IsoDate): WrittenBirth {
  const { calendar } = style;
  const yearAlone = /^\d{4}$/.test(text);
  const parts = yearAlone ? { year: Number(text), ...MID_YEAR } : partsOf(text, style);
  if (typeof parts === 'string') return { fault: `the date of birth "${text}" ${parts}` };

  const date = fromCalendar(parts, calendar);
  if (!date) {
    return {
      fault: `the date of birth "${text}" is no day of the ${calendar} calendar`,
      inOtherCalendar: fromCalendar(parts, otherCalendar(calendar)) !== null,
    };
  }
  const yearHasBegun = (): boolean =>
    (fromCalendar({ ...parts, month: 1 }, calendar) as IsoDate) <= today;
  const dateOfBirth = yearAlone && date > today && yearHasBegun() ? today : date;
  return { dateOfBirth, dobEstimated: yearAlone };
}
