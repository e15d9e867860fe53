import { remember } from './remember';
import { foldSpelling, isGeez, romanize } from './romanize';
import { isOneSlipApart } from './slip';
import { numberLetters, spellingCost, startingLetters, UNRELATED } from './spelling-cost';
import { foldCase } from './typed';

/** One part of a name, prepared for comparing. */
export interface Word {
  typed: string;
  geez: boolean;
  sound: string;
  letters: number[];
  starts: string;
  /** One bit for each firm consonant in the word. */
  consonants: number;
  /** Bits for the letters that the word may start with. Spellings of one name share a bit. */
  opening: number;
}

const MAX_SPELLING_COST = 6;
/** Ge'ez writes its vowels exactly, so less may differ between two Ge'ez words. */
const MAX_GEEZ_COST = 2;
const SLIP_COST = 6;
/** In a shorter word, one letter makes another name. */
const MIN_SLIP_LETTERS = 4;

function letterBits(letters: string): number {
  return [...letters].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 31)), 0);
}

/** Qubee doubles its long vowels, and its short a is the e of other spellings (Baqqalaa, Bekele). */
function readQubee(roman: string): string {
  return /([aeiou])\1/.test(roman) ? roman.replace(/([^a])a(?=[^a])/g, '$1e') : roman;
}

export const readWord = remember((word): Word => {
  const typed = foldCase(word);
  const geez = isGeez(typed);
  const sound = foldSpelling(geez ? romanize(typed) : readQubee(romanize(typed)));
  const consonants = letterBits(sound.replace(/[aeiouəyhχ]/g, ''));
  const starts = startingLetters(sound);
  const opening = letterBits(typed.charAt(0) + starts);
  return { typed, geez, sound, letters: numberLetters(sound), starts, consonants, opening };
});

/** Whether `whole` has all the consonants of `part` but for one: a quick test before a slow one. */
export function nearlyCovers(whole: number, part: number): boolean {
  const missing = part & ~whole;
  return (missing & (missing - 1)) === 0;
}

/** 0 for the same sound, a few points for another spelling, `UNRELATED` for another name. */
export function wordCost(a: Word, b: Word): number {
  if (a.sound === b.sound) return 0;
  if (!nearlyCovers(a.consonants, b.consonants) || !nearlyCovers(b.consonants, a.consonants)) {
    return UNRELATED;
  }
  if (a.starts.includes(b.sound.charAt(0))) {
    const limit = a.geez && b.geez ? MAX_GEEZ_COST : MAX_SPELLING_COST;
    const cost = spellingCost(a.letters, b.letters, limit);
    if (cost !== UNRELATED) return cost;
  }
  const isLongEnough = Math.max(a.typed.length, b.typed.length) >= MIN_SLIP_LETTERS;
  return isLongEnough && isOneSlipApart(a.typed, b.typed) ? SLIP_COST : UNRELATED;
}

/** Whether two words end in different vowels, as Abebe and Abeba or Haile and Hailu do. */
export function endInOtherVowels(a: Word, b: Word): boolean {
  return /^(?:[ei][aou]|a[eiou]|[ou][aei])$/.test(a.sound.slice(-1) + b.sound.slice(-1));
}
