import { remember } from './remember';
import { foldSpelling, isGeez, romanize } from './romanize';
import { isOneSlipApart } from './slip';
import { spellingCost, UNRELATED } from './spelling-cost';

/** One part of a name, prepared for comparing. */
export interface Word {
  typed: string;
  geez: boolean;
  sound: string;
  /** One bit for each firm consonant in the word. */
  consonants: number;
}

const SLIP_COST = 7;
/** In a shorter word, one letter makes another name. */
const MIN_SLIP_LETTERS = 4;

export const readWord = remember((typed): Word => {
  const sound = foldSpelling(romanize(typed));
  let consonants = 0;
  for (const letter of sound.replace(/[aeiouəyh]/g, '')) {
    consonants |= 1 << (letter.charCodeAt(0) % 31);
  }
  return { typed, geez: isGeez(typed), sound, consonants };
});

function hasSeveralBits(bits: number): boolean {
  return (bits & (bits - 1)) !== 0;
}

/** Whether `whole` has all the consonants of `part` but for one: a quick test before a slow one. */
export function nearlyCovers(whole: number, part: number): boolean {
  return !hasSeveralBits(part & ~whole);
}

/** 0 for the same sound, a few points for another spelling, `UNRELATED` or more for another name. */
export function wordCost(a: Word, b: Word): number {
  if (a.typed === b.typed) return 0;
  if (!nearlyCovers(a.consonants, b.consonants) || !nearlyCovers(b.consonants, a.consonants)) {
    return UNRELATED;
  }
  const cost = spellingCost(a.sound, b.sound);
  const slipped =
    cost > SLIP_COST &&
    Math.max(a.typed.length, b.typed.length) >= MIN_SLIP_LETTERS &&
    isOneSlipApart(a.typed, b.typed);
  return slipped ? SLIP_COST : cost;
}
