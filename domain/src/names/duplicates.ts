import { compareNames, readName, type Name } from './similarity';

export interface Person {
  fullName: string;
  sex: 'M' | 'F';
  dateOfBirth: string;
}

export interface Duplicate<T> {
  match: T;
  score: number;
}

export interface DuplicateIndex<T extends Person> {
  add(person: T): void;
  find(person: Person): Duplicate<T>[];
}

interface Entry<T> {
  person: T;
  /** The date of birth as a number that sorts like it. */
  born: number;
  arrival: number;
  /** Read on first comparison, so that building an index is cheap. */
  name?: Name;
}

function dateNumber(date: string): number {
  return Number(date.slice(0, 4)) * 10_000 + Number(date.slice(5, 7)) * 100 + Number(date.slice(8));
}

/**
 * Inclusive dates within a year of a birth. 28 and 29 February count as one birthday, so that two
 * people are always in each other's range or neither is.
 */
export function birthRange(dateOfBirth: string): { from: string; to: string } {
  const year = Number(dateOfBirth.slice(0, 4));
  const day = dateOfBirth.slice(4).replace('-02-29', '-02-28');
  const next = year + 1;
  const nextIsLeap = next % 4 === 0 && (next % 100 !== 0 || next % 400 === 0);
  return {
    from: `${year - 1}${day}`,
    to: `${next}${nextIsLeap ? day.replace('-02-28', '-02-29') : day}`,
  };
}

/** For checking many people against one kebele. */
export function createDuplicateIndex<T extends Person>(people: Iterable<T>): DuplicateIndex<T> {
  const byBirthYear = { M: new Map<number, Entry<T>[]>(), F: new Map<number, Entry<T>[]>() };
  let arrivals = 0;

  function add(person: T): void {
    const born = dateNumber(person.dateOfBirth);
    const year = Math.floor(born / 10_000);
    const entry: Entry<T> = { person, born, arrival: arrivals++, name: undefined };
    const cohort = byBirthYear[person.sex].get(year);
    if (cohort) cohort.push(entry);
    else byBirthYear[person.sex].set(year, [entry]);
  }

  function find(person: Person): Duplicate<T>[] {
    const name = readName(person.fullName);
    const range = birthRange(person.dateOfBirth);
    const [from, to] = [dateNumber(range.from), dateNumber(range.to)];
    const found: { entry: Entry<T>; score: number }[] = [];
    for (let year = Math.floor(from / 10_000); year * 10_000 < to; year++) {
      for (const entry of byBirthYear[person.sex].get(year) ?? []) {
        if (entry.born < from || entry.born > to) continue;
        entry.name ??= readName(entry.person.fullName);
        const score = compareNames(name, entry.name);
        if (score > 0) found.push({ entry, score });
      }
    }
    return found
      .sort((a, b) => b.score - a.score || a.entry.arrival - b.entry.arrival)
      .map(({ entry, score }) => ({ match: entry.person, score }));
  }

  for (const person of people) add(person);
  return { add, find };
}

/** Candidates of the same sex, born within a year, with a similar name. The best comes first. */
export function findDuplicates<T extends Person>(
  person: Person,
  candidates: Iterable<T>,
): Duplicate<T>[] {
  return createDuplicateIndex(candidates).find(person);
}
