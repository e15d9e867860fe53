import { expect, test } from 'vitest';
import { receiptKey, receiptNumberProblem } from './receipt-number';

test.each(['R0012', 'r12', ' r 012.', 'R-٠٠١٢', 'Ｒ１２', 'R-፲፪', 'R-00\u200b12'])(
  '%s is receipt R-0012',
  (typed) => {
    expect(receiptKey(typed)).toBe(receiptKey('R-0012'));
  },
);

test('numbers that are split differently are different receipts', () => {
  expect(new Set(['1-23', '12-3', '123', 'R123'].map(receiptKey)).size).toBe(4);
});

test('a receipt number needs a digit, of any script', () => {
  expect(['-', 'abc', '7', '፯'].map(receiptNumberProblem)).toEqual([
    'receipt_needs_digit',
    'receipt_needs_digit',
    null,
    null,
  ]);
});
