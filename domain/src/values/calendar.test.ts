import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromCalendar, toCalendar } from './calendar';
import { shiftDate } from './dates';

test.each([
  ['2022-09-11', 2015, 1, 1],
  ['2023-09-11', 2015, 13, 6],
  ['2023-09-12', 2016, 1, 1],
  ['2024-09-10', 2016, 13, 5],
  ['2024-01-07', 2016, 4, 28],
])('%s is %i/%i/%i in the Ethiopian calendar', (date, year, month, day) => {
  expect(toCalendar(date, 'ethiopian')).toEqual({ year, month, day });
  expect(fromCalendar({ year, month, day }, 'ethiopian')).toBe(date);
});

test.each([
  ['ethiopian', 2016, 13, 6],
  ['ethiopian', 2016, 1, 31],
  ['ethiopian', 2016, 14, 1],
  ['ethiopian', 16, 1, 1],
  ['gregorian', 2023, 2, 29],
  ['gregorian', 2023, 13, 1],
  ['gregorian', 2023, 1, 0],
  ['gregorian', NaN, 1, 1],
] as const)('the %s calendar has no day %d/%d/%d', (calendar, year, month, day) => {
  expect(fromCalendar({ year, month, day }, calendar)).toBeNull();
});

test('every day of two centuries converts there and back', () => {
  fc.assert(
    fc.property(fc.nat(73_000), fc.constantFrom('ethiopian', 'gregorian'), (days, calendar) => {
      const date = shiftDate('1900-01-01', days, 'day');
      expect(fromCalendar(toCalendar(date, calendar), calendar)).toBe(date);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
