import { UNRELATED } from './spelling-cost';
import { firstWordOf, wordsOf } from './typed';
import { differInLastVowel, nearlyCovers, readWord, wordCost, type Word } from './word';

export interface Name {
  words: Word[];
  withoutSpaces: string;
  /** The first word's, kept here for dismissing most pairs at once. */
  opening: number;
}

const MAX_COMPOUND_COST = 3;
const MAX_NAME_COST = 16;
/** Two parts are weaker evidence than three, so less may differ in them. */
const MISSING_PART_COST = 10;
const BEST_INEXACT_SCORE = 0.98;
const SCORE_PER_COST = 0.02;

export function readName(fullName: string): Name {
  const words = wordsOf(fullName).map(readWord);
  const withoutSpaces = words.reduce((letters, word) => letters + word.typed, '');
  return { words, withoutSpaces, opening: words[0]?.opening ?? 0 };
}

/** Bits for the sounds that a name may start with. Names that share none are never alike. */
export function nameOpening(fullName: string): number {
  return readWord(firstWordOf(fullName)).opening;
}

/** Whether `part` may be one of the two words of the compound name `whole`. */
function mayBePartOf(whole: Word, part: Word): boolean {
  return (
    whole.sound.length > part.sound.length && nearlyCovers(whole.consonants, part.sureConsonants)
  );
}

/** The cost of reading two words as one compound name (Gebre Mariam, Gebremariam). */
function compoundCost(whole: Word, first: Word, second: Word | undefined): number {
  const isPossible =
    second !== undefined &&
    mayBePartOf(whole, first) &&
    mayBePartOf(whole, second) &&
    nearlyCovers(whole.consonants, first.sureConsonants | second.sureConsonants) &&
    nearlyCovers(first.consonants | second.consonants, whole.sureConsonants);
  if (!isPossible) return UNRELATED;
  const cost = wordCost(whole, readWord(first.typed + second.typed));
  return cost <= MAX_COMPOUND_COST ? cost : UNRELATED;
}

/** The cost of the names from words `i` and `j` on, once `matched` parts have agreed. */
function remainingCost(a: Word[], b: Word[], i: number, j: number, matched: number): number {
  const left = a[i];
  const right = b[j];
  if (!left || !right) {
    if (!left && !right) return matched >= 3 ? 0 : MISSING_PART_COST;
    return matched >= 2 ? MISSING_PART_COST : UNRELATED;
  }
  const single = wordCost(left, right);
  const joinedLeft = compoundCost(right, left, a[i + 1]);
  const joinedRight = compoundCost(left, right, b[j + 1]);
  const cost = Math.min(single, joinedLeft, joinedRight);
  if (cost === UNRELATED) return UNRELATED;
  if (cost === single) return cost + remainingCost(a, b, i + 1, j + 1, matched + 1);
  if (cost === joinedLeft) return cost + remainingCost(a, b, i + 2, j + 1, matched + 1);
  return cost + remainingCost(a, b, i + 1, j + 2, matched + 1);
}

/**
 * Siblings often have names that differ in the last vowel. Where nothing else is spelled
 * differently, that vowel is meant, and no mere habit of spelling.
 */
function areSiblings([ownA, ...restA]: Word[], [ownB, ...restB]: Word[]): boolean {
  if (!ownA || !ownB || !differInLastVowel(ownA, ownB)) return false;
  return restA.every((word, at) => {
    const other = restB[at] ?? word;
    return word.typed === other.typed || word.geez || other.geez;
  });
}

/** Whether a name that starts with `word` can be like this one. It spares comparing most names. */
export function mayStartWith({ words, withoutSpaces, opening }: Name, word: Word): boolean {
  const own = words[0];
  if (!own || (opening & word.opening) === 0) return false;
  return (
    mayBePartOf(own, word) ||
    wordCost(own, word) < UNRELATED ||
    compoundCost(word, own, words[1]) < UNRELATED ||
    withoutSpaces.startsWith(word.typed)
  );
}

export function compareNames(a: Name, b: Name): number {
  if ((a.opening & b.opening) === 0) return 0;
  if (a.withoutSpaces === b.withoutSpaces) return 1;
  const cost = remainingCost(a.words, b.words, 0, 0, 0);
  if (cost > MAX_NAME_COST || areSiblings(a.words, b.words)) return 0;
  return Math.round((BEST_INEXACT_SCORE - cost * SCORE_PER_COST) * 100) / 100;
}

/** 0 for different people, 1 for the same name but for case and spaces, else a score between. */
export function nameSimilarity(a: string, b: string): number {
  return compareNames(readName(a), readName(b));
}
