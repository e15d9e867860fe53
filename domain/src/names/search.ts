import { readingsOf } from './readings';
import { remember } from '../values/remember';
import { isGeez, romanize, SOFT_K } from './romanize';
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

/** Rarer readings would list too many other names. */
const MAX_READING_COST = 2;

function keysOf(word: string): string[] {
  return (
    readingsOf(word)
      .filter(({ cost }) => cost <= MAX_READING_COST)
      // ው is written wu as often as wi.
      .map(({ sound }) => sound.replace(/wu/g, 'w').replace(/^ä/, 'a').replace(/ä/g, 'e'))
      .flatMap((sound) => ['k', 'h'].map((as) => sound.replaceAll(SOFT_K, as)))
      .flatMap(vowelKeys)
  );
}

/** Borrowed names keep an o where Ge'ez has its first order: Solomon is ሰለሞን, Mohammed መሐመድ. */
function borrowedSpellings(roman: string): string[] {
  return [roman.replace(/(.)o/g, '$1e'), roman.replace(/(.)o(?=.*o)/g, '$1e')];
}

function distinct(keys: string[]): string[] {
  return [...new Set(keys)].filter((key) => key !== '');
}

/** Shorter names with an o are mostly native, and would turn up under other names. */
const MIN_BORROWED_LETTERS = 7;

const termsOfWord = remember((word) => {
  const typed = foldCase(word);
  const mayBeBorrowed = !isGeez(word) && typed.length >= MIN_BORROWED_LETTERS;
  const keys = distinct(
    [typed, ...(mayBeBorrowed ? borrowedSpellings(typed) : [])].flatMap(keysOf),
  );
  // Whatever finds a term also finds a longer one that starts with it.
  return keys.filter((key) => !keys.some((other) => other !== key && other.startsWith(key)));
});

/** What a name is found by: lower-case ASCII terms, to be stored joined by spaces. */
export function searchTerms(name: string): string[] {
  return distinct(wordsOf(name).flatMap(termsOfWord));
}

/** How a word that is still being typed may be meant. */
function completionsOf(word: string): string[] {
  const typed = foldCase(word);
  const roman = romanize(typed);
  // Ge'ez keyboards show a letter in its first or sixth order until its vowel is chosen.
  if (isGeez(word)) return [typed, roman.replace(/(.)e$|(h)a$/, '$1$2')];
  // A last t or g may be half of ts or gn.
  const completed = roman.replace(/t$/, 'ts').replace(/g$/, 'gn');
  return [roman, completed, ...borrowedSpellings(roman)];
}

/**
 * One entry for each typed word. A household matches when every entry holds a prefix of one of
 * its stored terms.
 */
export function searchPrefixes(typed: string): string[][] {
  return wordsOf(typed)
    .map((word) => distinct(completionsOf(word).flatMap(keysOf)))
    .filter((prefixes) => prefixes.length > 0);
}
