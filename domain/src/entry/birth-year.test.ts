import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCalendar } from '../values/calendar';
import { birthYearEndingIn, estimateBirthIn } from './birth-year';

const TODAY = '2027-01-10';

test('a year alone is its middle, in the calendar that it was said in', () => {
  expect(estimateBirthIn({ year: 1985 }, 'gregorian', TODAY)).toBe('1985-07-02');
  expect(estimateBirthIn({ year: 1985 }, 'ethiopian', TODAY)).toBe('1993-03-12');
});

test('a month and year is the middle of that month, even of Pagume', () => {
  expect(estimateBirthIn({ year: 2020, month: 12 }, 'gregorian', TODAY)).toBe('2020-12-16');
  expect(estimateBirthIn({ year: 2015, month: 13 }, 'ethiopian', TODAY)).toBe('2023-09-09');
  expect(estimateBirthIn({ year: 2020, month: 13 }, 'gregorian', TODAY)).toBeNull();
});

test('a baby of this year is already born, and one of next year is not', () => {
  expect(estimateBirthIn({ year: 2027 }, 'gregorian', TODAY)).toBe('2027-01-05');
  expect(estimateBirthIn({ year: 2028 }, 'gregorian', TODAY)).toBe('2028-01-01');
});

test('an estimate lies in the year that was said, and never after today', () => {
  const calendars = fc.constantFrom('gregorian', 'ethiopian');
  fc.assert(
    fc.property(calendars, fc.integer({ min: 0, max: 120 }), (calendar, yearsAgo) => {
      const year = toCalendar(TODAY, calendar).year - yearsAgo;
      const birth = estimateBirthIn({ year }, calendar, TODAY);
      expect(toCalendar(birth, calendar).year).toBe(year);
      expect(birth <= TODAY).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  [85, 'gregorian', 1985],
  [27, 'gregorian', 2027],
  [28, 'gregorian', 1928],
  [0, 'gregorian', 2000],
  [18, 'ethiopian', 2018],
  [27, 'ethiopian', 1927],
])('the digits %d are, in the %s calendar, the year %d', (digits, calendar, year) => {
  expect(birthYearEndingIn(digits, calendar, TODAY)).toBe(year);
});
