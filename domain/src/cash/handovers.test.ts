import { expect, test } from 'vitest';
import { MAX_AMOUNT } from '../values/money';
import { handoverProblems } from './handovers';

test('a hand-over is refused past the largest amount that can be sent', () => {
  const problemOf = (amount) => handoverProblems({ amount, reference: 'Slip 7' }).amount;
  expect([0, MAX_AMOUNT, MAX_AMOUNT + 1].map(problemOf)).toEqual([
    'amount_required',
    undefined,
    'amount_too_large',
  ]);
});
