import { remember } from './remember';
import { foldSpelling, isGeez, romanize } from './romanize';
import { lowerCaseWords } from './typed';

/** Keeps a script that we cannot sound out searchable, letter by letter. */
function standInLetter(letter: string): string {
  return 'bcdfghjklmnprstvwz'.charAt(letter.charCodeAt(0) % 18);
}

/**
 * Spellings disagree on e against i or nothing (Berhanu, Birhanu), and on e against a (Gemechu,
 * Gammachuu). One key for each keeps both findable, where a key without vowels would find too much.
 */
function keysOf(roman: string): string[] {
  const sound = foldSpelling(roman);
  const first = sound.charAt(0).replace(/[iə]/, 'e').replace('o', 'u');
  const rest = sound.slice(1).replace(/c/g, 'k').replace(/o/g, 'u').replace(/[iəy]/g, '');
  return [rest.replace(/e/g, ''), rest.replace(/e/g, 'a')].map((ending) =>
    (first + ending)
      .replace(/([au])\1+/g, '$1')
      .replace(/([tdfk])h+/g, '$1')
      .replace(/[^a-z]/g, standInLetter),
  );
}

function distinct(keys: string[]): string[] {
  return [...new Set(keys)].filter((key) => key !== '');
}

const termsOfWord = remember((word) => keysOf(romanize(word)));

/** What a name is found by: lower-case ASCII terms, to be stored joined by spaces. */
export function searchTerms(name: string): string[] {
  return distinct(lowerCaseWords(name).flatMap(termsOfWord));
}

/** How a word that is still being typed may go on. */
function readingsOf(word: string): string[] {
  const roman = romanize(word);
  // Ge'ez keyboards show a letter in its first or sixth order until its vowel is chosen.
  if (isGeez(word)) return [roman, roman.replace(/(?<=.)e$|(?<=h)a$/, '')];
  // A last t or g may be half of ts, tch or gn.
  if (roman.endsWith('t')) return [roman, `${roman}s`];
  if (roman.endsWith('g')) return [roman, `${roman}n`];
  return [roman];
}

/**
 * One entry for each typed word. A household matches when every entry holds a prefix of one of
 * its stored terms.
 */
export function searchPrefixes(typed: string): string[][] {
  return lowerCaseWords(typed)
    .map((word) => distinct(readingsOf(word).flatMap(keysOf)))
    .filter((prefixes) => prefixes.length > 0);
}
