import { UNRELATED } from './spelling-cost';
import { lowerCaseWords } from './typed';
import { readWord, wordCost, type Word } from './word';

export interface Name {
  /** Without case and spaces. */
  compact: string;
  words: Word[];
}

const MAX_PART_COST = 7;
const MAX_NAME_COST = 16;
/** Two parts are weaker evidence than three, so less may differ in them. */
const MISSING_PART_COST = 8;
const BEST_INEXACT_SCORE = 0.98;
const SCORE_PER_COST = 0.025;

export function readName(fullName: string): Name {
  const words = lowerCaseWords(fullName);
  return { compact: words.join(''), words: words.map(readWord) };
}

/** The cost of the names from words `i` and `j` on, once `matched` parts have agreed. */
function remainingCost(a: Word[], b: Word[], i: number, j: number, matched: number): number {
  const [left, right] = [a[i], b[j]];
  if (!left || !right) {
    if (!left && !right) return matched >= 3 ? 0 : MISSING_PART_COST;
    return matched >= 2 ? MISSING_PART_COST : UNRELATED;
  }
  const cost = wordCost(left, right);
  if (cost > MAX_PART_COST) return UNRELATED;
  return cost + remainingCost(a, b, i + 1, j + 1, matched + 1);
}

export function compareNames(a: Name, b: Name): number {
  if (a.compact === b.compact) return 1;
  const cost = remainingCost(a.words, b.words, 0, 0, 0);
  if (cost > MAX_NAME_COST) return 0;
  return Math.round((BEST_INEXACT_SCORE - cost * SCORE_PER_COST) * 100) / 100;
}

/** 0 for different people, 1 for the same name but for case and spaces, else a score between. */
export function nameSimilarity(a: string, b: string): number {
  return compareNames(readName(a), readName(b));
}
