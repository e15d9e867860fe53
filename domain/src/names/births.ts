export interface Birth {
  dateOfBirth: string;
  /** An estimate, where true. */
  dobEstimated?: boolean;
}

export interface DateRange {
  from: string;
  to: string;
}

/** A stated age may be off by a fifth: a child's by little, while someone is "60" for years. */
const YEARS_PER_YEAR_OF_DOUBT = 5;
const MIN_DOUBT_YEARS = 2;
/** Well under a generation, so that a grandson with the same name stays apart. */
const MAX_DOUBT_YEARS = 12;

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

function doubtAt(age: number): number {
  const years = Math.floor(age / YEARS_PER_YEAR_OF_DOUBT);
  return Math.min(MAX_DOUBT_YEARS, Math.max(MIN_DOUBT_YEARS, years));
}

/** 28 and 29 February count as one birthday. */
function birthdayOf(date: string): string {
  return date.slice(5).replace('02-29', '02-28');
}

/** Whether two births are within a year, or within the doubt at the elder's age if one is estimated. */
export function mayBeOneBirth(a: Birth, b: Birth, today: string): boolean {
  const [elder, younger] =
    a.dateOfBirth <= b.dateOfBirth
      ? [a.dateOfBirth, b.dateOfBirth]
      : [b.dateOfBirth, a.dateOfBirth];
  const allowed = a.dobEstimated || b.dobEstimated ? doubtAt(yearOf(today) - yearOf(elder)) : 1;
  const apart = yearOf(younger) - yearOf(elder);
  return apart < allowed || (apart === allowed && birthdayOf(younger) <= birthdayOf(elder));
}

/** Whole years that hold every birth which may be this one, estimated or not. */
export function birthRange(dateOfBirth: string, today: string): DateRange {
  const year = yearOf(dateOfBirth);
  const age = yearOf(today) - year;
  let older = doubtAt(age);
  while (doubtAt(age + older + 1) > older) older++;
  return { from: `${year - older}-01-01`, to: `${year + doubtAt(age)}-12-31` };
}
