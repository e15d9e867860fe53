import { fromCalendar, toCalendar } from '../values/calendar';
import { shiftDate, type IsoDate } from '../values/dates';

/** A month of the Ethiopian calendar as `YYYY-MM`, from 01 for Meskerem to 13 for Pagume. */
export type EthiopianMonth = string;

export function monthOf(day: IsoDate): EthiopianMonth {
  const { year, month } = toCalendar(day, 'ethiopian');
  return `${year}-${String(month).padStart(2, '0')}`;
}

export function monthParts(month: EthiopianMonth): { year: number; month: number } {
  return { year: Number(month.slice(0, 4)), month: Number(month.slice(5)) };
}

export function daysOfMonth(name: EthiopianMonth): { from: IsoDate; to: IsoDate } {
  const { year, month } = monthParts(name);
  const next = month === 13 ? { year: year + 1, month: 1 } : { year, month: month + 1 };
  const from = fromCalendar({ year, month, day: 1 }, 'ethiopian') as IsoDate;
  const after = fromCalendar({ ...next, day: 1 }, 'ethiopian') as IsoDate;
  return { from, to: shiftDate(after, -1, 'day') };
}

/** The months that these days touch, the latest first. */
export function monthsBetween(from: IsoDate, to: IsoDate): EthiopianMonth[] {
  const months: EthiopianMonth[] = [];
  for (let day = to; day >= from; day = shiftDate(daysOfMonth(monthOf(day)).from, -1, 'day'))
    months.push(monthOf(day));
  return months;
}
