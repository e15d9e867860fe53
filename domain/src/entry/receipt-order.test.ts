import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOutOfOrder, nextReceipt, proposeReceipt, receiptGap } from './receipt-order';

test.each([
  ['004101', '004102'],
  ['R-0099', 'R-0100'],
  ['999', '1000'],
  ['004101/19', '004102/19'],
  ['12-34', '12-35'],
  ['ደ 17', 'ደ 18'],
  ['abc', null],
  ['1'.repeat(20), null],
])('after %s comes %s', (receipt, next) => {
  expect(nextReceipt(receipt)).toBe(next);
});

test.each([
  ['004101', '004102', 0],
  ['004101', '4102', 0],
  ['R-0012', 'r13', 0],
  ['12', '፲፫', 0],
  ['004101', '004150', 48],
  ['004101', '004100', -2],
  ['004101', 'B-4102', null],
  ['004101', '-', null],
])('between %s and %s lie %s receipts', (earlier, later, gap) => {
  expect(receiptGap(earlier, later)).toBe(gap);
});

test('the next receipt never leaves a gap', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{0,2}-?\d{3,8}(\/\d\d)?$/), (receipt) => {
      expect(receiptGap(receipt, nextReceipt(receipt))).toBe(0);
    }),
    { seed: 1 },
  );
});

test('the proposal passes over receipts that were written earlier', () => {
  expect(proposeReceipt([])).toBeNull();
  expect(proposeReceipt(['004101', '004103', '004102'])).toBe('004104');
});

test('a receipt is out of order when it follows none of a book in use', () => {
  expect(isOutOfOrder('004150', ['004101'])).toBe(true);
  expect(isOutOfOrder('004090', ['004101'])).toBe(true);
  expect(isOutOfOrder('004102', ['004150', '004101'])).toBe(false);
  expect(isOutOfOrder('B-1', ['004101'])).toBe(false);
  expect(isOutOfOrder('004150', [])).toBe(false);
});
