import { expect, test } from 'vitest';
import { createSamplePeople } from '../testing/sample-people';
import { birthRange, mayBeOneBirth } from './births';
import { createDuplicateIndex, findDuplicates, type Person } from './duplicates';
import { isOneFamily, pairPeople, personSimilarity } from './families';

const TODAY = '2027-01-06';
const almaz: Person = { fullName: 'Almaz Tesfaye', sex: 'F', dateOfBirth: '1990-06-15' };

function households(seed: number, count: number) {
  const people = createSamplePeople(seed, TODAY);
  return Array.from({ length: count }, (_, at) => people.household(1 + (at % 9)));
}

test.each([
  ['1990-06-15', '1991-06-15', true],
  ['1990-06-15', '1991-06-16', false],
  ['2000-02-29', '1999-02-28', true],
  ['2000-02-29', '2001-02-28', true],
  ['2000-02-29', '2001-03-01', false],
])('exact births on %s and %s are within a year: %s', (a, b, expected) =>
  expect(mayBeOneBirth({ dateOfBirth: a }, { dateOfBirth: b }, TODAY)).toBe(expected),
);

test.each([
  ['a man who has been 60 for eight years', 1959, 1967, true],
  ['a woman of 30 or 35', 1992, 1997, true],
  ['a child of 4 or 6', 2021, 2023, true],
  ['children of 4 and 9', 2018, 2023, false],
  ['adults of 25 and 40', 1987, 2002, false],
  ['a man of 70 and his grandson of 25', 1957, 2002, false],
  ['a man of 110 and his grandson of 70', 1917, 1957, false],
])('with either birth estimated, %s (%i, %i) may be one person: %s', (_, a, b, expected) => {
  const exact = { ...almaz, dateOfBirth: `${a}-01-06` };
  const estimated = { ...almaz, dateOfBirth: `${b}-01-06`, dobEstimated: true };
  expect(findDuplicates(exact, [estimated], TODAY).length > 0).toBe(expected);
  expect(findDuplicates(estimated, [exact], TODAY).length > 0).toBe(expected);
});

test('the birth range holds every birth that may be the same', () => {
  const births = Array.from({ length: 125 }, (_, age) => `${2027 - age}-01-06`);
  const outside = births.flatMap((dateOfBirth) => {
    const { from, to } = birthRange(dateOfBirth, TODAY);
    return births
      .filter((other) => other < from || other > to)
      .filter((other) =>
        mayBeOneBirth({ dateOfBirth }, { dateOfBirth: other, dobEstimated: true }, TODAY),
      );
  });
  expect(outside).toEqual([]);
});

test('a duplicate has the same sex and a birth within a year, and the best comes first', () => {
  const inGeez = { ...almaz, fullName: 'አልማዝ ተስፋዬ', dateOfBirth: '1989-06-15' };
  const exact = { ...almaz, dateOfBirth: '1991-06-15' };
  const others: Person[] = [
    { ...almaz, sex: 'M' },
    { ...almaz, dateOfBirth: '1989-06-14' },
    { ...almaz, dateOfBirth: '1991-06-16' },
  ];
  const found = findDuplicates(almaz, [inGeez, ...others, exact], TODAY);
  expect(found.map(({ match }) => match)).toEqual([exact, inGeez]);
});

test('an index finds a person who was added later', () => {
  const index = createDuplicateIndex<Person>([], TODAY);
  expect(index.find(almaz)).toEqual([]);
  index.add(almaz);
  expect(index.find(almaz)).toEqual([{ match: almaz, score: 1 }]);
});

test('an index finds just what comparing everyone finds', () => {
  const people = households(2, 300)
    .flat()
    .map((person, at) => ({ ...person, dobEstimated: at % 3 === 0 }));
  const index = createDuplicateIndex(people, TODAY);
  for (const person of people.slice(0, 200)) {
    const expected = people
      .map((match) => ({ match, score: personSimilarity(person, match, TODAY) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    expect(index.find(person)).toEqual(expected);
  }
});

test('an index finds compound, shortened and oddly spaced names as comparing everyone does', () => {
  const people = [
    ...['Gebre Mariam Kassa Tola', 'Gebremariam Kassa Tola', 'G/Mariam Kassa Tola'],
    ...['ገብረ ማርያም ካሳ ቶላ', 'ገብረማርያም፡ካሳ፡ቶላ', ' Gebremariam  Kassa', 'Ge bre Mariam Kassa Tola'],
    ...['Gebre Kassa Tola', 'Gebremariam', ''],
  ].map((fullName) => ({ ...almaz, fullName }));
  for (const person of people) {
    const expected = people
      .map((match) => ({ match, score: personSimilarity(person, match, TODAY) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    expect(findDuplicates(person, people, TODAY)).toEqual(expected);
  }
  expect(findDuplicates(people[0]!, people, TODAY).length).toBeGreaterThan(4);
});

test('at most 2% of new households draw a false warning in a kebele of 2,000', () => {
  const all = households(1, 3000);
  const index = createDuplicateIndex(all.slice(0, 2000).flat(), TODAY);
  const warned = all
    .slice(2000)
    .filter((family) => family.some((one) => index.find(one).length > 0));
  expect(warned.length).toBeLessThanOrEqual(20);
});

test('twins with near names are each paired once, with the closer name', () => {
  const twins = ['Genet Abebe Kassa', 'Getnet Abebe Kassa'].map((fullName) => ({
    ...almaz,
    fullName,
  }));
  const again = twins.map((twin) => ({ ...twin })).reverse();
  expect(pairPeople(twins, again, TODAY).map(({ score }) => score)).toEqual([1, 1]);
});

test.each([
  [2, 4, 4, 'Almaz Tesfaye', true],
  [2, 3, 9, 'Almaz Tesfaye', true],
  [2, 7, 8, 'Almaz Tesfaye', false],
  [1, 1, 4, 'Almaz Tesfaye Kassa', false],
  [1, 1, 1, 'Almaz Tesfaye', false],
  [1, 1, 1, 'Almaz Tesfaye Kassa', true],
])(
  '%i alike in families of %i and %i, named like %s, are one family: %s',
  (alike, a, b, fullName, expected) => {
    const person = { ...almaz, fullName };
    const pairs = Array(alike).fill({ person, match: person, score: 1 });
    expect(isOneFamily(pairs, [a, b])).toBe(expected);
  },
);
