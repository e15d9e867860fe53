import { expect, test } from 'vitest';
import { createSamplePeople } from '../testing/sample-people';
import { birthRange, createDuplicateIndex, findDuplicates, type Person } from './duplicates';
import { nameSimilarity } from './similarity';

const almaz: Person = { fullName: 'Almaz Tesfaye', sex: 'F', dateOfBirth: '1990-06-15' };

function households(seed: number, count: number) {
  const people = createSamplePeople(seed, '2027-01-06');
  return Array.from({ length: count }, (_, at) => people.household(1 + (at % 9)));
}

test('the birth range reaches a year each way, and holds real dates around a leap day', () => {
  expect(birthRange('1990-06-15')).toEqual({ from: '1989-06-15', to: '1991-06-15' });
  expect(birthRange('2000-02-29')).toEqual({ from: '1999-02-28', to: '2001-02-28' });
  expect(birthRange('1999-02-28')).toEqual({ from: '1998-02-28', to: '2000-02-29' });
});

test('a duplicate has the same sex and a birth within a year, and the best comes first', () => {
  const inGeez = { ...almaz, fullName: 'አልማዝ ተስፋዬ', dateOfBirth: '1989-06-15' };
  const exact = { ...almaz, dateOfBirth: '1991-06-15' };
  const others: Person[] = [
    { ...almaz, sex: 'M' },
    { ...almaz, dateOfBirth: '1989-06-14' },
    { ...almaz, dateOfBirth: '1991-06-16' },
  ];
  const found = findDuplicates(almaz, [inGeez, ...others, exact]);
  expect(found.map(({ match }) => match)).toEqual([exact, inGeez]);
});

test('an index finds a person who was added later', () => {
  const index = createDuplicateIndex<Person>([]);
  expect(index.find(almaz)).toEqual([]);
  index.add(almaz);
  expect(index.find(almaz)).toEqual([{ match: almaz, score: 1 }]);
});

test('an index finds just what comparing everyone finds', () => {
  const people = households(2, 300).flat();
  const index = createDuplicateIndex(people);
  for (const person of people.slice(0, 200)) {
    const { from, to } = birthRange(person.dateOfBirth);
    const expected = people
      .filter(
        ({ sex, dateOfBirth }) => sex === person.sex && dateOfBirth >= from && dateOfBirth <= to,
      )
      .map((match) => ({ match, score: nameSimilarity(person.fullName, match.fullName) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    expect(index.find(person)).toEqual(expected);
  }
});

test('at most 2% of new households draw a false warning in a kebele of 2,000', () => {
  const all = households(1, 3000);
  const index = createDuplicateIndex(all.slice(0, 2000).flat());
  const warned = all
    .slice(2000)
    .filter((family) => family.some((one) => index.find(one).length > 0));
  expect(warned.length).toBeLessThanOrEqual(20);
});
