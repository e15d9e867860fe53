import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMHARIC, OROMO, TIGRINYA } from '../testing/sample-names';
import { searchPrefixes, searchTerms } from './search';

function finds(typed: string, stored: string) {
  const terms = searchTerms(stored);
  return searchPrefixes(typed).every((prefixes) =>
    prefixes.some((prefix) => terms.some((term) => term.startsWith(prefix))),
  );
}

function findsAtEveryKeystroke(typed: string, stored: string) {
  return [...typed].every((_, at) => finds(typed.slice(0, at + 1), stored));
}

test.each([
  ['ጸሀይ', 'ፀሐይ በቀለ'],
  ['Tsehay', 'ፀሐይ በቀለ'],
  ['bekele tsehai', 'ፀሐይ በቀለ'],
  ['Berhanu', 'Birhanu Kassa'],
  ['Gammachuu', 'ገመቹ ቶሎሳ'],
  ['Ghebremedhin', 'ገብረመድህን'],
  ['Ahmed', 'Axmed Cali'],
  ['አብዲ', 'Cabdi Xasan'],
  ['محمد', 'محمد علي'],
])('typing %s finds %s', (typed, stored) =>
  expect(findsAtEveryKeystroke(typed, stored)).toBe(true),
);

test.each([
  ['Abebe', 'Abera Kassa'],
  ['አበበ', 'አበራ ካሳ'],
  ['Hana', 'Henok Kassa'],
  ['Abebe Girma', 'Abebe Kassa'],
])('%s does not list %s', (typed, stored) => expect(finds(typed, stored)).toBe(false));

test('every sample name is found at every keystroke, from and in either script', () => {
  const missed = [AMHARIC, OROMO, TIGRINYA]
    .flatMap(({ M, F }) => [...M, ...F])
    .filter(({ geez, latin }) =>
      [geez, latin].some((a) => [geez, latin].some((b) => !findsAtEveryKeystroke(a, b))),
    );
  expect(missed).toEqual([]);
});

test("a Ge'ez letter that still awaits its vowel keeps the match", () => {
  expect(['ሙል', 'ሙለ', 'ሙሉ'].filter((typed) => !finds(typed, 'ሙሉጌታ'))).toEqual([]);
});

test('text without letters gives nothing to search for', () => {
  expect(searchPrefixes(" 0911 % _ ' ")).toEqual([]);
});

test('terms and prefixes hold only a to z, and any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const keys = [...searchTerms(text), ...searchPrefixes(text).flat()];
      expect(keys.filter((key) => !/^[a-z]+$/.test(key))).toEqual([]);
      expect(finds(text, text)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
