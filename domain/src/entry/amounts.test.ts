import { expect, test } from 'vitest';
import { amountDoubt, paysNothing } from './amounts';

test.each([
  [2500, 250, 'digit_slip'],
  [2550, 250, 'digit_slip'],
  [25, 250, 'digit_slip'],
  [11260, 1260, 'digit_slip'],
  [300, 250, 'above_due'],
  [50, 0, 'above_due'],
  [250, 250, null],
  [100, 250, null],
  [0, 250, null],
  [0, 0, null],
])('%d birr for %d due is doubted as %s', (amount, due, doubt) => {
  expect(amountDoubt(amount * 100, due * 100)).toBe(doubt);
});

test('nothing is a payment only where nothing is due', () => {
  expect(paysNothing(0, 250_00)).toBe(true);
  expect(paysNothing(0, 0)).toBe(false);
  expect(paysNothing(1, 250_00)).toBe(false);
});
