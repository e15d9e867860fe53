import { nameSimilarity } from './similarity';
import { UNRELATED } from './spelling-cost';
import { wordsOf } from './typed';
import { readWord, wordCost } from './word';

const LETTERS_PER_SLIP = 4;

/** Letters to add, drop or change. */
function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++)
      next.push(Math.min(next[j]! + 1, row[j + 1]! + 1, row[j]! + Number(a[i] !== b[j])));
    row = next;
  }
  return row[b.length]!;
}

function areClose(a: string, b: string): boolean {
  return editDistance(a, b) <= Math.round(Math.min(a.length, b.length) / LETTERS_PER_SLIP);
}

function mayBeRespelt(from: string, to: string): boolean {
  const [a, b] = [readWord(from), readWord(to)];
  return wordCost(a, b) < UNRELATED || areClose(a.typed, b.typed) || areClose(a.sound, b.sound);
}

/**
 * Whether an edit gives a person another own name, or wholly other forefathers. It is looser than the
 * search for duplicates, since the old name may be the mistyped one.
 */
export function isAnotherName(from: string, to: string): boolean {
  if (nameSimilarity(from, to) > 0) return false;
  const [own = '', ...fathers] = wordsOf(from);
  const [newOwn = '', ...newFathers] = wordsOf(to);
  if (!mayBeRespelt(own, newOwn)) return true;
  const keepsOne = fathers.some((name) => newFathers.some((other) => mayBeRespelt(name, other)));
  return fathers.length > 0 && newFathers.length > 0 && !keepsOne;
}
