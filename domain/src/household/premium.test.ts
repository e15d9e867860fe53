import { expect, test } from 'vitest';
import { aPeriod } from '../testing/factories';
import { quotePremium } from './premium';

test.each([
  [1, 250_00],
  [5, 250_00],
  [6, 300_00],
  [9, 450_00],
])('a paying household of %i owes %i santim', (size, total) => {
  expect(quotePremium(aPeriod(), 'paying', size).total).toBe(total);
});

test('the period says how many members the premium includes', () => {
  expect(quotePremium(aPeriod({ includedMembers: 3 }), 'paying', 5)).toEqual({
    household: 250_00,
    extraMembers: 2,
    extra: 100_00,
    total: 350_00,
  });
});

test('an indigent household owes nothing at any size', () => {
  expect(quotePremium(aPeriod(), 'indigent', 12).total).toBe(0);
});
