import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMHARIC, OROMO, TIGRINYA } from '../testing/sample-names';
import { nameKeys } from './keys';
import { nameSimilarity } from './similarity';

const names = [AMHARIC, OROMO, TIGRINYA].flatMap(({ M, F }) => [...M, ...F]);

test('names that differ only in case and spaces score 1', () => {
  expect(nameSimilarity('Almaz Tesfaye', ' ALMAZ   tesfaye')).toBe(1);
  expect(nameSimilarity('Almaz Tesfaye', 'Al mazTesfaye')).toBe(1);
});

test.each([
  ['ፀሐይ ኃይሉ ዓለሙ', 'ጸሀይ ሀይሉ አለሙ'],
  ['ፀሐይ ኃይሉ ዓለሙ', 'Tsehay Hailu Alemu'],
  ['Almaz Tesfaye Kassa', 'Almaz Tesfaye'],
  ['Almaz Tesfaye Kassa', 'Almaz Tefsaye Kassa'],
  ['Almaz Tesfaye', 'Amaz Tesfaye'],
  ['Berhanu Mekonnen Wolde', 'Birhanu Mekonin Welde'],
  ['Hagos Gebre Mariam Berhe', 'ሓጎስ ገብረማርያም በርሀ'],
  ['Tekhlay Ghebremedhin Tzegai', 'ተኽላይ ገብረመድህን ፀጋይ'],
  ['Caalaa Gammachuu Baqqalaa', 'Chala Gemechu Bekele'],
  ["Na'ol Dhaabaa Waaqjiraa", 'ናኦል ዳባ ዋቅጅራ'],
])('%s may be %s', (a, b) => {
  expect(nameSimilarity(a, b)).toBeGreaterThan(0);
  expect(nameSimilarity(a, b)).toBeLessThan(1);
});

test.each([
  ['Abebe Kassa Alemu', 'Abera Kassa Alemu'],
  ['Haile Kassa Alemu', 'Hailu Kassa Alemu'],
  ['Jemal Kedir Umer', 'Kemal Kedir Umer'],
  ['አበበ ካሳ', 'አበባ ካሳ'],
  ['Abebe Kassa Alemu', 'Abebe Girma Alemu'],
  ['Abebe Kassa Alemu', 'Abebe Kassa Girma'],
  ['Abebe Kassa Alemu', 'Kassa Alemu'],
  ['Abebe Kassa', 'Abebe'],
  ['Gebre Mariam', 'Gebremariam Hagos'],
  ['G/Mariam Kassa Alemu', 'Woldemariam Kassa Alemu'],
  ['G/Mariam Kassa Alemu', 'Gebremedhin Kassa Alemu'],
  ['Caaltuu Baqqalaa Tolaa', 'Caalaa Baqqalaa Tolaa'],
])('%s is not %s', (a, b) => expect(nameSimilarity(a, b)).toBe(0));

test.each([
  ['Tigrinya says ሀ as he', 'አፅብሀ', 'አፅብሄ'],
  ['a first order takes on a later o', 'ሮቶም', 'ረቶም'],
  ['a rounded row is a plain one', 'ጐበና', 'ጎበና'],
  ['a Qubee name ends in a long vowel', 'Zallaqaa', 'ዘለቀ'],
  ['Qubee drops a last h', 'Bizuunaa', 'ብዙነህ'],
  ['Qubee may say ጠ for ጸ', 'Xahaay', 'ፀሐይ'],
  ['Somali writes ሐ as x', 'Maxamed', 'መሐመድ'],
  ['Somali writes ዐ as c', 'Cismaan', 'Osman'],
  ["Somali ends a woman's name in o", 'Xaliimo', 'Halima'],
  ['Somali softens t', 'Faadumo', 'ፋጡማ'],
  ['ie is the fifth order', 'Mengistie', 'መንግስቴ'],
  ['a Bible name keeps its letters', 'Jacob', 'ያዕቆብ'],
  ['n is m before b', 'Ambessa', 'አንበሳ'],
  ['a stroke shortens a compound', 'W/Giorgis', 'ወልደጊዮርጊስ'],
])('%s: %s is %s', (_, a, b) =>
  expect(nameSimilarity(`${a} ካሳ አለሙ`, `${b} Kassa Alemu`)).toBeGreaterThan(0),
);

test('spellings of one name share a key, with or without the grandfather', () => {
  const shareKey = ([a, b]) => nameKeys(a).some((key) => nameKeys(b).includes(key));
  const pairs = [
    ['Gebre Mariam Hagos', 'ገብረማርያም ሓጎስ'],
    ['Axmed Cali', 'አህመድ አሊ ሁሴን'],
    ...names.map(({ geez, latin }) => [`${geez} ካሳ አለሙ`, `${latin} Kassa`]),
  ];
  expect(pairs.filter((pair) => !shareKey(pair))).toEqual([]);
  expect(shareKey(['Abebe Kassa', 'Abebe Girma'])).toBe(false);
});

test('every sample name matches itself in the other script', () => {
  const missed = names.filter(
    ({ geez, latin }) => nameSimilarity(`${geez} ካሳ አለሙ`, `${latin} Kassa Alemu`) === 0,
  );
  expect(missed).toEqual([]);
});

test('the score is the same either way round, and between 0 and 1', () => {
  const word = fc.oneof(
    fc.constantFrom(...names.slice(0, 4).flatMap(({ geez, latin }) => [geez, latin])),
    fc.string({ unit: fc.constantFrom(...'abehikyአበሀኸ'), maxLength: 4 }),
  );
  const name = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(name, name, (a, b) => {
      const score = nameSimilarity(a, b);
      expect(nameSimilarity(b, a)).toBe(score);
      expect(score >= 0 && score <= 1).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
