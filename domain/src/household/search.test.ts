import { expect, test } from 'vitest';
import { aHousehold, aMember } from '../testing/factories';
import { permanentNumber } from '../values/references';
import type { Household } from './model';
import { searchQueryOf, searchTextOf } from './search';

const household = aHousehold({
  cardNumber: 'KB/0042',
  members: [
    aMember({ fullName: 'ፀሐይ በቀለ' }),
    aMember({ relationship: 'spouse', phone: '0911234567' }),
    aMember({ relationship: 'child', phone: '0722000000', removedReason: 'moved' }),
  ],
});

function finds(typed: string, stored: Household = household) {
  const text = searchTextOf(stored);
  return searchQueryOf(typed).every((prefixes) =>
    prefixes.some((prefix) => text.includes(` ${prefix}`)),
  );
}

test.each([
  'H-000123',
  'h 123',
  '000123',
  '123',
  'T-15-3',
  't 15/3',
  '15-3',
  'kb 0042',
  'ጸሀይ',
  'Tsehay',
  '+251 91 123 4567',
  '0911',
  '911234567',
])('"%s" finds the household', (typed) => {
  expect(finds(typed)).toBe(true);
});

test.each(['H-000124', 'T-1-53', '0912', '0722000000', 'Almaz'])(
  '"%s" does not find it',
  (typed) => {
    expect(finds(typed)).toBe(false);
  },
);

test.each([251, 2510, 2517, 2519, 25191])(
  'household %i is found by its number, though that starts like the country code',
  (serial) => {
    expect(finds(String(serial), aHousehold({ householdNumber: permanentNumber(serial) }))).toBe(
      true,
    );
    expect(finds(String(serial), aHousehold())).toBe(false);
  },
);

test('a short number with leading zeros finds its household', () => {
  expect(finds('0091', aHousehold({ householdNumber: permanentNumber(91) }))).toBe(true);
});

test('the start of a phone number is not taken for a household number', () => {
  expect(finds('091', aHousehold({ householdNumber: permanentNumber(91) }))).toBe(false);
});
