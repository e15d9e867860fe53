import { expect, test } from 'vitest';
import { accountOf, membershipStatus } from '../household/account';
import { liveMembership } from '../household/membership';
import { valueOrThrow } from '../problems';
import { aContext, aHousehold, aMembership, aPayment, aPeriod, TODAY } from '../testing/factories';
import { cancelMembership, repriceMembership, voidPayment } from './supervision';

const payment = aPayment();
const membership = aMembership({ payments: [payment] });
const enrolled = aHousehold({ memberships: [membership] });
const decided = { ok: false, problem: 'already_decided' };

test('cancelling frees the period and leaves the payments owed back', () => {
  const { household } = valueOrThrow(
    cancelMembership(enrolled, membership.id, 'Moved', aContext()),
  );
  expect(liveMembership(household, 'period')).toBeUndefined();
  expect(accountOf(household, household.memberships[0]!)).toMatchObject({
    owedBack: 250_00,
    outstanding: 0,
  });
  expect(cancelMembership(household, membership.id, 'Again', aContext())).toEqual(decided);
});

test('a voided payment stays on record and counts for nothing', () => {
  const { household } = valueOrThrow(voidPayment(enrolled, payment.id, ' Typo ', aContext()));
  expect(household.memberships[0]!.payments).toEqual([{ ...payment, voidReason: 'Typo' }]);
  expect(membershipStatus(household, household.memberships[0]!, TODAY)).toBe('pending_payment');
  expect(voidPayment(household, payment.id, 'Again', aContext())).toEqual(decided);
});

test('a cancellation with no refund owes nothing back', () => {
  const { household } = valueOrThrow(
    cancelMembership(enrolled, membership.id, 'Fraud', aContext(), true),
  );
  expect(accountOf(household, household.memberships[0])).toMatchObject({
    premiumPaid: 250_00,
    owedBack: 0,
  });
});

test.each([
  [
    { type: 'indigent', indigentRef: 'I-7' },
    { premiumDue: 0, outstanding: 0, owedBack: 250_00 },
  ],
  [
    { type: 'paying', band: 'Town' },
    { premiumDue: 400_00, outstanding: 150_00, owedBack: 0 },
  ],
  [
    { type: 'paying', band: 'Low' },
    { premiumDue: 100_00, outstanding: 0, owedBack: 150_00 },
  ],
])('a membership repriced to %j is as if sold so', (repricing, account) => {
  const bands = [
    { name: 'Town', premiumPerHousehold: 400_00, premiumPerExtraMember: 80_00 },
    { name: 'Low', premiumPerHousehold: 100_00, premiumPerExtraMember: 20_00 },
  ];
  const { household, changes } = valueOrThrow(
    repriceMembership(
      enrolled,
      membership.id,
      { ...repricing, reason: 'Listed late' },
      aPeriod({ bands }),
      aContext(),
    ),
  );
  expect(accountOf(household, household.memberships[0])).toMatchObject(account);
  expect(changes[0].reason).toBe('Listed late');
});
