import { expect, test } from 'vitest';
import { aMember, aPeriod } from '../testing/factories';
import { priceOf } from './premium';

const priceFor = (size, type = 'paying', terms = {}) =>
  priceOf(
    { ...aPeriod(terms), type },
    Array.from({ length: size }, (_, place) => aMember({ id: `m${place}` })),
  );

test.each([
  [1, 250_00],
  [5, 250_00],
  [6, 300_00],
  [9, 450_00],
])('a paying household of %i owes %i santim', (size, total) => {
  expect(priceFor(size).total).toBe(total);
});

test('the period says how many members the premium includes', () => {
  expect(priceFor(5, 'paying', { includedMembers: 3 })).toEqual({
    lines: [
      { kind: 'household', memberIds: ['m0', 'm1', 'm2'], amount: 250_00 },
      { kind: 'extra', memberIds: ['m3'], amount: 50_00 },
      { kind: 'extra', memberIds: ['m4'], amount: 50_00 },
    ],
    total: 350_00,
  });
});

test('an indigent household owes nothing at any size', () => {
  expect(priceFor(12, 'indigent').total).toBe(0);
});
