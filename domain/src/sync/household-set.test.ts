import { expect, test } from 'vitest';
import { aHousehold, anAddition, anEnrollment, aPayment, aPeriod, NOW } from '../testing/factories';
import { HouseholdSet } from './household-set';

const input = {
  userId: 'officer',
  arrivedAt: NOW,
  assignments: [{ kebeleId: 'kebele', ended: null }],
  periodVersions: [{ ...aPeriod(), revision: 1, savedAt: NOW }],
  deliveries: [],
};

test('a receipt is used once in a period, however it is typed, and its refusal leaves nothing behind', () => {
  const householdSet = new HouseholdSet();
  const paidWith = (receiptNumber: string) =>
    anEnrollment({}, { payment: aPayment({ receiptNumber }) });
  const second = paidWith(' r- 0012');
  expect(householdSet.submit(paidWith('R-0012'), input).ok).toBe(true);
  expect(householdSet.submit(second, input)).toEqual({ ok: false, problem: 'receipt_used' });
  expect(householdSet.ownerOf(second.recordId)).toBeUndefined();
});

test('work on a household that was merged away lands on the one that was kept', () => {
  const kept = aHousehold();
  const spare = aHousehold({ mergedInto: kept.id, members: [], memberships: [] });
  expect(new HouseholdSet([kept, spare]).submit(anAddition(spare), input)).toMatchObject({
    value: { household: { id: kept.id, members: { length: 2 } } },
  });
});

test('another kebele’s household looks like none', () => {
  const household = aHousehold({ kebeleId: 'other' });
  expect(new HouseholdSet([household]).submit(anAddition(household), input)).toEqual({
    ok: false,
    problem: 'not_found',
  });
});

test('a receipt of invisible characters is no receipt', () => {
  const payment = aPayment({ receiptNumber: '\u200b', amount: 0 });
  const outcome = new HouseholdSet().submit(anEnrollment({}, { payment }), input);
  expect(outcome).toEqual({ ok: false, problem: 'receipt_required' });
});
