import { birthRange, mayBeOneBirth, yearOf, type Birth } from './births';
import { compareNames, readName, type Name } from './similarity';

export interface Person extends Birth {
  fullName: string;
  sex: 'M' | 'F';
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
  arrival: number;
  /** Read on first comparison, so that building an index is cheap. */
  name?: Name;
}

/** Everyone of one sex and birth year. */
interface Cohort<T> {
  exact: Entry<T>[];
  estimated: Entry<T>[];
}

/** For checking many people against one kebele. */
export function createDuplicateIndex<T extends Person>(
  people: Iterable<T>,
  today: string,
): DuplicateIndex<T> {
  const cohorts = { M: new Map<number, Cohort<T>>(), F: new Map<number, Cohort<T>>() };
  let arrivals = 0;

  function add(person: T): void {
    const year = yearOf(person.dateOfBirth);
    const cohort = cohorts[person.sex].get(year) ?? { exact: [], estimated: [] };
    cohorts[person.sex].set(year, cohort);
    const entry = { person, arrival: arrivals++, name: undefined };
    (person.dobEstimated ? cohort.estimated : cohort.exact).push(entry);
  }

  function find(person: Person): Duplicate<T>[] {
    const name = readName(person.fullName);
    const found: { entry: Entry<T>; score: number }[] = [];
    const compare = (entry: Entry<T>): void => {
      entry.name ??= readName(entry.person.fullName);
      const score = compareNames(name, entry.name);
      if (score > 0 && mayBeOneBirth(person, entry.person, today)) found.push({ entry, score });
    };
    const born = yearOf(person.dateOfBirth);
    const range = birthRange(person.dateOfBirth, today);
    for (let year = yearOf(range.from), last = yearOf(range.to); year <= last; year++) {
      const cohort = cohorts[person.sex].get(year);
      cohort?.estimated.forEach(compare);
      if (person.dobEstimated || Math.abs(year - born) <= 1) cohort?.exact.forEach(compare);
    }
    return found
      .sort((a, b) => b.score - a.score || a.entry.arrival - b.entry.arrival)
      .map(({ entry, score }) => ({ match: entry.person, score }));
  }

  for (const person of people) add(person);
  return { add, find };
}

/** Candidates of the same sex, with a similar name and a birth that may be theirs. The best comes first. */
export function findDuplicates<T extends Person>(
  person: Person,
  candidates: Iterable<T>,
  today: string,
): Duplicate<T>[] {
  return createDuplicateIndex(candidates, today).find(person);
}
