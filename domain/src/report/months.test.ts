import { expect, test } from 'vitest';
import { daysOfMonth, monthsBetween } from './months';

test('Pagume has five days, or six before a leap year', () => {
  expect(daysOfMonth('2018-13')).toEqual({ from: '2026-09-06', to: '2026-09-10' });
  expect(daysOfMonth('2019-13')).toEqual({ from: '2027-09-06', to: '2027-09-11' });
});

test('the months of a span run back across the new year', () => {
  expect(monthsBetween('2026-09-05', '2026-09-11')).toEqual(['2019-01', '2018-13', '2018-12']);
});
