import { expect, test } from 'vitest';
import { nameProblem, offeredChildSurname, tidyName } from './typed';

test('tidying orders the spacing and keeps the rest as typed', () => {
  expect(tidyName('  almaz \t TESFAYE\n')).toBe('almaz TESFAYE');
  expect(tidyName('ፀሐይ፡በቀለ ፡ ካሳ')).toBe('ፀሐይ በቀለ ካሳ');
  expect(tidyName('Rene\u0301')).toBe('René');
});

test.each(['አልማዝ ተስፋዬ', "Ka'o Roba", 'Ka’o', 'Kaʼo', 'Ka`o', 'محمد', 'Al', 'a'.repeat(80)])(
  '%s is a valid name',
  (name) => expect(nameProblem(name)).toBeNull(),
);

test.each([
  [' A ', 'name_length'],
  ['፡፡', 'name_length'],
  ['a'.repeat(81), 'name_length'],
  ['Abebe 2', 'name_letters'],
  ['አበበ ፪', 'name_letters'],
  ["'Abebe", 'name_letters'],
  ['=Abebe', 'name_letters'],
  ['Abebe Kebede.', 'name_letters'],
  ['Abebe G/Mariam', 'name_abbreviated'],
  ['አበበ ገ/ማርያም', 'name_abbreviated'],
  ['Abebe G. Mariam', 'name_abbreviated'],
  ['W/ro Almaz', 'name_abbreviated'],
])('"%s" is refused with %s', (name, problem) => expect(nameProblem(name)).toBe(problem));

test("a child is offered the first two parts of the father's name", () => {
  expect(offeredChildSurname(' Abebe  Kebede Kassa')).toBe('Abebe Kebede');
  expect(offeredChildSurname('አበበ')).toBe('አበበ');
});
