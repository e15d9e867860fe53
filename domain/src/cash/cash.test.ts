import { describe, expect, test } from 'vitest';
import { receiptGaps } from '../entry/receipt-order';
import { cashEntryOf, inHandSince, oneEntryEach, sumCash } from '.';

const ID = '00000000-0000-4000-8000-000000000001';
const entry = (kind, amount, more = {}) => ({ kind, amount, state: 'recorded', ...more });

test('cash counts whatever became of its work, unless it is voided, discarded or at the bank', () => {
  const counting = ['recorded', 'pending', 'held', 'refused', 'rejected'];
  const entries = [
    ...counting.map((state) => entry('receipt', 100, { state })),
    entry('receipt', 1, { state: 'voided' }),
    entry('receipt', 2, { state: 'discarded' }),
    entry('receipt', 4, { method: 'bank' }),
    entry('refund', 50),
    entry('handover', 460, { state: 'confirmed' }),
  ];
  expect(sumCash(entries)).toEqual({ received: 500, refunded: 50, handedOver: 460, inHand: -10 });
});

test('a hand-over that the supervisor rejected leaves the cash with the officer', () => {
  const inHand = (state) =>
    sumCash([entry('receipt', 100), entry('handover', 100, { state })]).inHand;
  expect(['pending', 'held', 'rejected'].map(inHand)).toEqual([0, 0, 100]);
});

test('the oldest cash is the first to leave', () => {
  const receipts = ['3', '1', '2'].map((at) => entry('receipt', 100, { at }));
  const after = (amount) => inHandSince([...receipts, entry('handover', amount, { at: '4' })]);
  expect([0, 99, 100, 299, 300, 400].map(after)).toEqual(['1', '1', '2', '3', null, null]);
});

describe('the cash on an item', () => {
  const arrivedAt = Date.parse('2027-01-06T07:00:00Z');
  const read = (payload) => cashEntryOf({ id: ID, table: 'gifts', payload }, 'refused', arrivedAt);

  test('is found in one that cannot be read, and dated by its arrival', () => {
    expect(read({ capturedAt: 'soon', gift: { amount: 2.5, receiptNumber: 7 } })).toMatchObject({
      id: ID,
      amount: 250,
      at: '2027-01-06T07:00:00.000Z',
    });
  });

  test('is nothing where there is no amount', () => {
    const payloads = [null, 'text', {}, { amount: 'much' }, { amount: '0' }, { amount: [1] }];
    expect(payloads.map(read)).toEqual(payloads.map(() => null));
  });

  test('stands until every item with it is discarded, and keeps the answer given', () => {
    const [refused, silent, answered] = [
      entry('receipt', 1, { id: ID, state: 'refused' }),
      entry('receipt', 1, { id: ID, state: 'discarded' }),
      entry('receipt', 1, { id: ID, state: 'discarded', fate: 'given_back' }),
    ];
    expect(oneEntryEach([refused, answered, silent])).toEqual([refused]);
    expect(oneEntryEach([answered, silent])).toEqual([answered]);
  });
});

test('skipped receipts are found in any order, and a new book is no gap', () => {
  expect(receiptGaps(['R-0015', 'r12', 'R-0013', 'R-0900', 'B-14', 'abc', 'R-0013'])).toEqual([
    { first: 'R-0014', last: 'R-0014', before: 'R-0015' },
  ]);
});
