import { birthRange, mayBeOneBirth, yearOf, type Birth } from './births';
import { compareNames, mayStartWith, readName, type Name } from './similarity';
import { firstWordOf } from './typed';
import { readWord, type Word } from './word';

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

/** Everyone of one sex whose own name is spelt the same, by year of birth. */
interface Namesakes<T> {
  ownName: Word;
  exact: Map<number, Entry<T>[]>;
  estimated: Map<number, Entry<T>[]>;
}

/** For checking many people against one kebele. */
export function createDuplicateIndex<T extends Person>(
  people: Iterable<T>,
  today: string,
): DuplicateIndex<T> {
  const bySex = { M: new Map<string, Namesakes<T>>(), F: new Map<string, Namesakes<T>>() };
  let arrivals = 0;

  function namesakesOf({ fullName, sex }: Person): Namesakes<T> {
    const typed = firstWordOf(fullName);
    let namesakes = bySex[sex].get(typed);
    if (!namesakes) {
      namesakes = { ownName: readWord(typed), exact: new Map(), estimated: new Map() };
      bySex[sex].set(typed, namesakes);
    }
    return namesakes;
  }

  function add(person: T): void {
    const { exact, estimated } = namesakesOf(person);
    const byYear = person.dobEstimated ? estimated : exact;
    const year = yearOf(person.dateOfBirth);
    const entry = { person, arrival: arrivals++, name: undefined };
    const entries = byYear.get(year);
    if (entries) entries.push(entry);
    else byYear.set(year, [entry]);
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
    const [first, last] = [yearOf(range.from), yearOf(range.to)];
    for (const { ownName, exact, estimated } of bySex[person.sex].values()) {
      if (!mayStartWith(name, ownName)) continue;
      for (let year = first; year <= last; year++) {
        estimated.get(year)?.forEach(compare);
        if (person.dobEstimated || Math.abs(year - born) <= 1) exact.get(year)?.forEach(compare);
      }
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
