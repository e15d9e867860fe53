import { readingsOf, type Reading } from './readings';
import { remember, rememberPairs } from '../values/remember';
import { FAINT_VOWEL, isGeez } from './romanize';
import { isOneSlipApart } from './slip';
import {
  numberLetters,
  SLIP_COST,
  spellingCost,
  startingLetters,
  UNRELATED,
} from './spelling-cost';
import { foldCase } from './typed';

interface PreparedReading extends Reading {
  letters: number[];
  /** Without the faint vowels. */
  length: number;
  starts: string;
}

/** One part of a name, prepared for comparing. */
export interface Word {
  typed: string;
  geez: boolean;
  /** The most usual reading's. */
  sound: string;
  readings: PreparedReading[];
  /** One bit for each firm consonant that some reading has. */
  consonants: number;
  /** The same for those that every reading has. */
  sureConsonants: number;
  /** Bits for the letters that the word may start with. Spellings of one name share a bit. */
  opening: number;
  /** What follows the stroke of a shortened compound, as in G/Mariam. */
  ending: Word | undefined;
}

const MAX_SPELLING_COST = 6;
/** Ge'ez writes its vowels exactly, so less may differ between two Ge'ez words. */
const MAX_GEEZ_COST = 4;
/** In a shorter word, one letter makes another name. */
const MIN_SLIP_LETTERS = 4;
/** A word this long is still known after a slip in another script. */
const MIN_STRAY_LETTERS = 6;
/** A word this long is still known after both a slip and another spelling. */
const LONG_WORD_LETTERS = 8;
const MAX_LONG_WORD_COST = 8;
const SHORTENED = /^\p{L}{1,2}[/\\.](\p{L}.+)$/u;
const SHORTENED_COST = 2;
const MAX_ENDING_COST = 4;
/** The least that a stroke stands for, as Abd in A/Kadir. */
const MIN_LEFT_OUT_LETTERS = 3;

function letterBits(letters: string): number {
  return [...letters].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 31)), 0);
}

function prepare({ sound, cost }: Reading): PreparedReading {
  const length = sound.replaceAll(FAINT_VOWEL, '').length;
  return { sound, cost, letters: numberLetters(sound), length, starts: startingLetters(sound) };
}

export const readWord: (word: string) => Word = remember((word): Word => {
  const typed = foldCase(word);
  const readings = readingsOf(typed).map(prepare);
  const consonants = readings.map(({ sound }) => letterBits(sound.replace(/[aeiouəäyhχ]/g, '')));
  const ending = SHORTENED.exec(typed)?.[1];
  return {
    typed,
    geez: isGeez(typed),
    sound: readings[0]!.sound,
    readings,
    consonants: ending ? ~0 : consonants.reduce((all, bits) => all | bits),
    sureConsonants: consonants.reduce((all, bits) => all & bits),
    opening: letterBits(typed.charAt(0) + readings.map(({ starts }) => starts).join('')),
    ending: ending ? readWord(ending) : undefined,
  };
});

/** Whether `whole` has all the consonants of `part` but for one: a quick test before a slow one. */
export function nearlyCovers(whole: number, part: number): boolean {
  const missing = part & ~whole;
  return (missing & (missing - 1)) === 0;
}

function costLimit(length: number, bothGeez: boolean): number {
  if (length >= LONG_WORD_LETTERS) return bothGeez ? MAX_SPELLING_COST : MAX_LONG_WORD_COST;
  return bothGeez ? MAX_GEEZ_COST : MAX_SPELLING_COST;
}

function soundCost(a: Word, b: Word): number {
  const bothGeez = a.geez && b.geez;
  let best = UNRELATED;
  for (const left of a.readings) {
    for (const right of b.readings) {
      const rarity = left.cost + right.cost;
      if (rarity >= best || !left.starts.includes(right.sound.charAt(0))) continue;
      const length = Math.min(left.length, right.length);
      const limit = costLimit(length, bothGeez);
      const stray = length >= MIN_STRAY_LETTERS ? SLIP_COST : UNRELATED;
      best = Math.min(
        best,
        rarity + spellingCost(left.letters, right.letters, limit - rarity, stray),
      );
    }
  }
  return best;
}

/** The cost of `short` standing for `whole`, as G/Mariam does for Gebremariam. */
function shortenedCost(short: Word, whole: Word): number {
  if (!short.ending || whole.ending) return UNRELATED;
  let best = UNRELATED;
  for (const { letters } of whole.readings) {
    for (let at = MIN_LEFT_OUT_LETTERS; at < letters.length; at++) {
      for (const ending of short.ending.readings) {
        const cost = spellingCost(ending.letters, letters.slice(at), MAX_ENDING_COST, UNRELATED);
        best = Math.min(best, SHORTENED_COST + cost);
      }
    }
  }
  return best;
}

// A kebele has few different names, so the same pairs come up again and again.
const costOfPair = rememberPairs((first, second) => {
  const [a, b] = [readWord(first), readWord(second)];
  const isSlip =
    Math.max(a.typed.length, b.typed.length) >= MIN_SLIP_LETTERS &&
    isOneSlipApart(a.typed, b.typed);
  return Math.min(
    soundCost(a, b),
    shortenedCost(a, b),
    shortenedCost(b, a),
    isSlip ? SLIP_COST : UNRELATED,
  );
});

/** 0 for the same sound, a few points for another spelling, `UNRELATED` for another name. */
export function wordCost(a: Word, b: Word): number {
  if (a.sound === b.sound) return 0;
  const mayAgree =
    (a.opening & b.opening) !== 0 &&
    nearlyCovers(a.consonants, b.sureConsonants) &&
    nearlyCovers(b.consonants, a.sureConsonants);
  return mayAgree ? costOfPair(a.typed, b.typed) : UNRELATED;
}

/** Whether two words differ only in their last vowel, as Abebe and Abeba or Haile and Hailu do. */
export function differInLastVowel(a: Word, b: Word): boolean {
  return (
    a.sound.slice(0, -1) === b.sound.slice(0, -1) &&
    /^(?:[ei][aou]|a[eiou]|[ou][aeiä]|ä[ou])$/.test(a.sound.slice(-1) + b.sound.slice(-1)) &&
    !a.readings.some((left) => b.readings.some((right) => left.sound === right.sound))
  );
}
