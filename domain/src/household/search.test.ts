import { expect, test } from 'vitest';
import { aHousehold, aMember } from '../testing/factories';
import { permanentNumber } from '../values/references';
import type { Household } from './model';
import { lineMatches, matchedMembers, searchLinesOf, searchQueryOf } from './search';

const household = aHousehold({
  cardNumber: 'KB/0042',
  members: [
    aMember({ fullName: 'ፀሐይ በቀለ' }),
    aMember({ fullName: 'Tigist Haile', relationship: 'spouse', phone: '0911234567' }),
    aMember({
      fullName: 'Yonas Worku',
      relationship: 'child',
      phone: '0722000000',
      removedReason: 'moved',
    }),
  ],
});

function finds(typed: string, stored: Household = household) {
  return searchLinesOf(stored).some((line) => lineMatches(line, searchQueryOf(typed)));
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
  '(091) 123/45.67',
  '٠٩١١٢٣٤٥٦٧',
  '፻፳፫',
  'Ｈ－１２３',
  'h000-123',
  'H-000',
  '000 123',
  'T153',
  'KB42',
  'kb-00-42',
  'kb/፵፪',
  'Tigist',
  'ትዕግስት ኃይሌ',
])('"%s" finds the household', (typed) => {
  expect(finds(typed)).toBe(true);
});

test.each(['H-000124', 'T-1-53', '0912', '0722000000', 'Almaz', 'Yonas', 'Tigist Bekele', 'KB43'])(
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

test.each([
  ['12/345', '12345'],
  ['12345', '12-345'],
  ['٠٧/١٢', '7 12'],
  ['Gojjam', 'gojam'],
])('the card %s is found by %s', (cardNumber, typed) => {
  expect(finds(typed, aHousehold({ cardNumber }))).toBe(true);
});

test.each([
  ['Dawit', ['Dawit Abebe Kebede']],
  ['0911', ['Tigist Haile']],
  ['Abebe', []],
  ['Kebede', ['Kebede Alemu']],
  ['H-000123', []],
  ['', []],
])('"%s" points out %j, and no child for their father’s name', (typed, names) => {
  const family = aHousehold({
    members: [
      aMember({ fullName: 'Abebe Kebede Alemu' }),
      aMember({ fullName: 'Tigist Haile', relationship: 'spouse', phone: '0911234567' }),
      aMember({ fullName: 'Dawit Abebe Kebede', relationship: 'child' }),
      aMember({ fullName: 'Kebede Alemu', relationship: 'parent' }),
    ],
  });
  expect(
    matchedMembers(family, searchLinesOf(family), searchQueryOf(typed)).map((one) => one.fullName),
  ).toEqual(names);
});
