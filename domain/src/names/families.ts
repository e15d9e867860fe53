import { mayBeOneBirth } from './births';
import type { Person } from './duplicates';
import { nameSimilarity } from './similarity';
import { wordsOf } from './typed';

export interface PersonPair<T> {
  person: T;
  match: T;
  score: number;
}

/** 0 unless two records may be one person, and then how alike their names are. */
export function personSimilarity(a: Person, b: Person, today: string): number {
  return a.sex === b.sex && mayBeOneBirth(a, b, today) ? nameSimilarity(a.fullName, b.fullName) : 0;
}

/** Who in one family may be who in another, the most alike first. Nobody is in two pairs. */
export function pairPeople<T extends Person>(
  family: readonly T[],
  other: readonly T[],
  today: string,
): PersonPair<T>[] {
  const paired = new Set<T>();
  return family
    .flatMap((person) =>
      other.map((match) => ({ person, match, score: personSimilarity(person, match, today) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .filter(({ person, match }) => {
      if (paired.has(person) || paired.has(match)) return false;
      paired.add(person).add(match);
      return true;
    });
}

/**
 * Whether these pairs make two households one family. A woreda is full of namesakes, so it takes
 * two people and half of the smaller family, or two people who live alone and agree in all three names.
 */
export function isOneFamily<T extends Person>(
  pairs: readonly PersonPair<T>[],
  sizes: [number, number],
): boolean {
  if (Math.max(...sizes) > 1) return pairs.length >= Math.max(2, Math.min(...sizes) / 2);
  return pairs.some(({ person, match }) =>
    [person, match].every(({ fullName }) => wordsOf(fullName).length >= 3),
  );
}
