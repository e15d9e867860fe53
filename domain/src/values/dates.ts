import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { remember } from './remember';

dayjs.extend(utc);

/** A Gregorian day as `YYYY-MM-DD`. It never passes through a time zone, and compares as text. */
export type IsoDate = string;
/** A moment as an ISO 8601 string in UTC. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Ethiopia keeps no daylight saving time.
const ADDIS_OFFSET_MS = 3 * HOUR_MS;
const ISO_DATE = 'YYYY-MM-DD';

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

// Writing out a date is slow, and the rules ask about the same few days again and again.
const nthDay = remember((count): IsoDate => toInstant(Number(count) * DAY_MS).slice(0, 10));

/** The day in Addis Ababa, where every window and coverage date is judged. */
export function addisDay(time: number): IsoDate {
  return nthDay(String(Math.floor((time + ADDIS_OFFSET_MS) / DAY_MS)));
}

export const addisDayOf: (instant: Instant) => IsoDate = remember((instant) =>
  addisDay(Date.parse(instant)),
);

/** `HH:mm` in Addis Ababa. */
export function addisTime(time: number): string {
  return toInstant(time + ADDIS_OFFSET_MS).slice(11, 16);
}

export function startOfAddisDay(day: IsoDate): number {
  return Date.parse(day) - ADDIS_OFFSET_MS;
}

type DateUnit = 'day' | 'month' | 'year';

// The rules shift the same few days for every member of every household.
const shifted = remember((question): IsoDate => {
  const [day, amount, unit] = question.split(' ');
  return dayjs
    .utc(day)
    .add(Number(amount), unit as DateUnit)
    .format(ISO_DATE);
});

export function shiftDate(day: IsoDate, amount: number, unit: DateUnit): IsoDate {
  return shifted(`${day} ${amount} ${unit}`);
}

export function ageInMonths(dateOfBirth: IsoDate, today: IsoDate): number {
  return dayjs.utc(today).diff(dayjs.utc(dateOfBirth), 'month');
}

export function ageInYears(dateOfBirth: IsoDate, today: IsoDate): number {
  const birthdayToCome = today.slice(5) < dateOfBirth.slice(5);
  return Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4)) - (birthdayToCome ? 1 : 0);
}

export type AgeUnit = 'years' | 'months';

/** Someone who says "30" is between 30 and 31, so the estimate is the middle of that year. */
export function estimateDateOfBirth(age: number, unit: AgeUnit, today: IsoDate): IsoDate {
  return shiftDate(today, unit === 'years' ? -(age * 12 + 6) : -age, 'month');
}

const INFANT_YEARS = 2;

/** An age as people say it: in months for an infant, and otherwise in years. */
export function spokenAge(
  dateOfBirth: IsoDate,
  day: IsoDate,
): { count: number; unit: 'months' | 'years' } {
  const years = ageInYears(dateOfBirth, day);
  return years < INFANT_YEARS
    ? { count: ageInMonths(dateOfBirth, day), unit: 'months' }
    : { count: years, unit: 'years' };
}
