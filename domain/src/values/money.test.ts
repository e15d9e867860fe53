import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayMoney, formatMoney, MAX_AMOUNT, parseMoney } from './money';

test.each([
  ['250', 250_00],
  [' 250 ', 250_00],
  ['1,250.50', 1250_50],
  ['250.5', 250_50],
  ['.5', 50],
  ['0', 0],
  ['19.99', 19_99],
  ['250 birr', 250_00],
  ['ETB 1,000', 1000_00],
  ['250 ብር', 250_00],
  ['1,000,000', MAX_AMOUNT],
])('"%s" is read as %i santim', (typed, santim) => {
  expect(parseMoney(typed)).toEqual({ ok: true, value: santim });
});

test.each([
  ['', 'amount_required'],
  ['250,50', 'amount_ambiguous'],
  ['1.250,50', 'amount_ambiguous'],
  ['0,250', 'amount_ambiguous'],
  ['1 250', 'amount_ambiguous'],
  ['1.250', 'amount_decimals'],
  ['-5', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['.', 'amount_invalid'],
  ['25O', 'amount_invalid'],
  ['1000000.01', 'amount_too_large'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(parseMoney(typed)).toEqual({ ok: false, problem });
});

test('screens group thousands and drop empty decimals', () => {
  expect([250_00, 1250_50, 5, 1_000_000_00].map(displayMoney)).toEqual([
    '250',
    '1,250.50',
    '0.05',
    '1,000,000',
  ]);
});

test('every amount reads back exactly, from the wire and from a screen', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (value) => {
      expect(parseMoney(formatMoney(value))).toEqual({ ok: true, value });
      expect(parseMoney(displayMoney(value))).toEqual({ ok: true, value });
    }),
    { seed: 1, numRuns: 500 },
  );
});
