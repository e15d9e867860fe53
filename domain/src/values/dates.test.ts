import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addisDayOf,
  addisTime,
  ageInMonths,
  ageInYears,
  estimateDateOfBirth,
  shiftDate,
  startOfAddisDay,
} from './dates';

const days = fc.nat(3000).map((offset) => shiftDate('2023-01-01', offset, 'day'));

test('the day turns at midnight in Addis Ababa', () => {
  expect(addisDayOf('2025-06-30T20:59:59Z')).toBe('2025-06-30');
  expect(addisDayOf('2025-06-30T21:00:00Z')).toBe('2025-07-01');
  expect(startOfAddisDay('2025-07-01')).toBe(Date.parse('2025-06-30T21:00:00Z'));
  expect(addisTime(Date.parse('2025-06-30T22:05:00Z'))).toBe('01:05');
});

test('age rises on the birthday, and on 1 March for someone born on a leap day', () => {
  expect(ageInYears('2010-06-10', '2025-06-09')).toBe(14);
  expect(ageInYears('2010-06-10', '2025-06-10')).toBe(15);
  expect(ageInYears('2008-02-29', '2023-02-28')).toBe(14);
  expect(ageInYears('2008-02-29', '2023-03-01')).toBe(15);
});

test('a month after the 31st is the last day of a shorter month', () => {
  expect(shiftDate('2024-01-31', 1, 'month')).toBe('2024-02-29');
});

test('an age estimated in years reads back as the age that was said', () => {
  fc.assert(
    fc.property(days, fc.nat(120), (today, age) => {
      expect(ageInYears(estimateDateOfBirth(age, 'years', today), today)).toBe(age);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an age estimated in months reads back as the age that was said', () => {
  fc.assert(
    fc.property(days, fc.nat(23), (today, age) => {
      expect(ageInMonths(estimateDateOfBirth(age, 'months', today), today)).toBe(age);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
