import { remember } from './remember';
import { foldSpelling, isGeez, romanize, SOFT_K } from './romanize';
import { foldCase, wordsOf } from './typed';

/** Keeps a script that we cannot sound out searchable, letter by letter. */
function standInLetter(letter: string): string {
  return 'bcdfghjklmnprstvwz'.charAt(letter.charCodeAt(0) % 18);
}

/**
 * Spellings disagree on e against i or nothing (Berhanu, Birhanu), and on e against a (Gemechu,
 * Gammachuu). One key for each keeps both findable, where a key without vowels would find too much.
 */
function vowelKeys(sound: string): string[] {
  const first = sound.charAt(0).replace(/[iə]/, 'e').replace('o', 'u');
  const rest = sound.slice(1).replace(/c/g, 'k').replace(/o/g, 'u').replace(/[iəy]/g, '');
  return [rest.replace(/e/g, ''), rest.replace(/e/g, 'a')].map((ending) =>
    (first + ending)
      .replace(/([au])\1+/g, '$1')
      .replace(/([tdfgk])h+/g, '$1')
      .replace(/[^a-z]/g, standInLetter),
  );
}

function keysOf(roman: string): string[] {
  // ው is written wu as often as wi.
  const sound = foldSpelling(roman).replace(/wu/g, 'w');
  const sounds = sound.includes(SOFT_K)
    ? ['k', 'h'].map((as) => sound.replaceAll(SOFT_K, as))
    : [sound];
  return sounds.flatMap(vowelKeys);
}

/** Borrowed names keep an o where Ge'ez has its first order: Solomon is ሰለሞን, Mohammed መሐመድ. */
function borrowedReadings(roman: string): string[] {
  return [roman.replace(/(.)o/g, '$1e'), roman.replace(/(.)o(?=.*o)/g, '$1e')];
}

function distinct(keys: string[]): string[] {
  return [...new Set(keys)].filter((key) => key !== '');
}

/** Shorter names with an o are mostly native, and would turn up under other names. */
const MIN_BORROWED_LETTERS = 7;

const termsOfWord = remember((word) => {
  const roman = romanize(foldCase(word));
  const mayBeBorrowed = !isGeez(word) && roman.length >= MIN_BORROWED_LETTERS;
  return distinct([roman, ...(mayBeBorrowed ? borrowedReadings(roman) : [])].flatMap(keysOf));
});

/** What a name is found by: lower-case ASCII terms, to be stored joined by spaces. */
export function searchTerms(name: string): string[] {
  return distinct(wordsOf(name).flatMap(termsOfWord));
}

/** How a word that is still being typed may be meant. */
function readingsOf(word: string): string[] {
  const roman = romanize(foldCase(word));
  // Ge'ez keyboards show a letter in its first or sixth order until its vowel is chosen.
  if (isGeez(word)) return [roman, roman.replace(/(.)e$|(h)a$/, '$1$2')];
  // A last t or g may be half of ts or gn.
  const completed = roman.replace(/t$/, 'ts').replace(/g$/, 'gn');
  return [roman, completed, ...borrowedReadings(roman)];
}

/**
 * One entry for each typed word. A household matches when every entry holds a prefix of one of
 * its stored terms.
 */
export function searchPrefixes(typed: string): string[][] {
  return wordsOf(typed)
    .map((word) => distinct(readingsOf(word).flatMap(keysOf)))
    .filter((prefixes) => prefixes.length > 0);
}
