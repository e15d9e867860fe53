import { describe, expect, test } from 'vitest';
import { contextAt } from '../actions/apply';
import { isAnotherName } from '../names/renaming';
import { aPeriod, NOW } from '../testing/factories';
import { FamilyLife } from '../testing/family-life';
import { addisDay, DAY_MS } from '../values/dates';
import { receiptKey } from '../values/receipt-number';
import { checksOfReceipts, checksOfWork } from '.';

const period = aPeriod({ windowEnd: addisDay(NOW) });
const PRICE = period.premiumPerHousehold / 100;
const family = (birr = PRICE) =>
  new FamilyLife(['head', ['son', { fullName: 'Dawit Kebede Alemu', sex: 'M' }]], birr, period);

function raisedBy(life, act, periods = [period]) {
  const before = life.household;
  act(life);
  const context = contextAt('officer', life.time);
  const work = { itemId: 'item', before, after: life.household, context, periods, edits: [] };
  return checksOfWork(work).map(({ kind }) => kind);
}

test.each([
  ['Almaz Tesfaye Girma', 'Almaze Tesfay Girma'],
  ['Almaz Tesfaye Girma', 'አልማዝ ተስፋዬ ግርማ'],
  ['Almaz', 'Almaz Tesfaye Girma'],
  ['Almaz Tesfaye', 'Almaz Tesfaye Girma'],
  ['Almaz Tesfaye Girma', 'Almaz Tesfaye Bekele'],
  ['Kebebe Alemu', 'Kebede Alemu'],
  ['Tsfayw Alemu', 'Tesfaye Alemu'],
  ['Gebre Mariam Hailu', 'Gebremariam Hailu'],
  ['Mohamed Ali', 'Muhammed Aliy'],
])('%s to %s is a correction', (from, to) => {
  expect(isAnotherName(from, to)).toBe(false);
});

test.each([
  ['Dawit Kebede Alemu', 'Tolosa Kebede Alemu'],
  ['Dawit Kebede Alemu', 'Dawit Gemechu Hailu'],
  ['Hana Kebede', 'Sara Kebede'],
  ['ዳዊት ከበደ', 'ቶሎሳ ገመቹ'],
])('%s to %s is another name', (from, to) => {
  expect(isAnotherName(from, to)).toBe(true);
});

describe('an edit', () => {
  test.each([
    [{ fullName: 'Tolosa Gemechu' }, ['person_changed']],
    [{ sex: 'F' }, ['person_changed']],
    [{ dateOfBirth: '1950-01-01' }, ['person_changed']],
    [{ fullName: 'Dawet Kebede Alemu', dateOfBirth: '2014-03-01' }, []],
    [{ phone: '0911234567' }, []],
  ])('of a covered child to %j raises %j', (details, kinds) => {
    expect(raisedBy(family(), (life) => life.correct('son', details))).toEqual(kinds);
  });

  test('raises nothing without cover, but does while the person is removed', () => {
    const swap = (life) => life.correct('son', { sex: 'F' });
    expect(raisedBy(family(1), swap)).toEqual([]);
    expect(raisedBy(family().remove('son', 'moved'), swap)).toEqual(['person_changed']);
  });
});

test('only an adult who joins long after every window is raised', () => {
  const adult = (life) => life.add(['aunt', { relationship: 'other', dateOfBirth: '1970-01-01' }]);
  expect(raisedBy(family().wait(30), adult)).toEqual([]);
  expect(raisedBy(family().wait(31), adult)).toEqual(['late_adult']);
  expect(raisedBy(family().wait(31), (life) => life.add('baby'))).toEqual([]);
  const day = addisDay(NOW + 31 * DAY_MS);
  const next = aPeriod({ id: 'next', windowStart: day, windowEnd: day });
  expect(raisedBy(family().wait(31), adult, [period, next])).toEqual([]);
});

test('a late payment is raised when it is the first, or starts the cover', () => {
  const pay = (birr) => (life) => life.pay(birr);
  const unpaid = () => new FamilyLife(['head'], undefined, period);
  expect(raisedBy(unpaid().wait(30), pay(PRICE))).toEqual([]);
  expect(raisedBy(unpaid().wait(31), pay(1))).toEqual(['late_payment']);
  expect(raisedBy(family(1).wait(31), pay(1))).toEqual([]);
  expect(raisedBy(family(1).wait(31), pay(PRICE))).toEqual(['late_payment']);
  expect(raisedBy(family().wait(31), pay(50))).toEqual([]);
});

test('a refund is raised only above what was owed back', () => {
  const life = family(PRICE + 50);
  expect(raisedBy(life, () => life.refund(50))).toEqual([]);
  expect(raisedBy(life, () => life.refund(50))).toEqual(['over_refund']);
});

test("skipped receipts are a gap, unless they are a colleague's book", () => {
  const written = (receivedBy, ...numbers) =>
    numbers.map((receiptNumber) => {
      const key = receiptKey(receiptNumber);
      return { receiptNumber, receiptKey: key, receivedBy, receivedAt: '2025-06-01T00:00:00.000Z' };
    });
  const checks = checksOfReceipts([
    ...written('a', '0101', '0103', '0106', '0150', '0201', '0900'),
    ...written('b', '0107', '151', '152'),
  ]);
  expect(checks.map(({ facts }) => facts.reference)).toEqual(['0102', '0104 – 0105']);
});
