import { expect, test } from 'vitest';
import { accountOf, liveMembership, membershipStatus } from '../household/membership';
import { valueOrThrow } from '../problems';
import { aContext, aHousehold, aMembership, aPayment, TODAY } from '../testing/factories';
import { cancelMembership, voidPayment } from './supervision';

const payment = aPayment();
const membership = aMembership({ payments: [payment] });
const enrolled = aHousehold({ memberships: [membership] });
const decided = { ok: false, problem: 'already_decided' };

test('cancelling frees the period and leaves the payments owed back', () => {
  const { household } = valueOrThrow(
    cancelMembership(enrolled, membership.id, 'Moved', aContext()),
  );
  expect(liveMembership(household, 'period')).toBeUndefined();
  expect(accountOf(household.memberships[0]!)).toMatchObject({ owedBack: 250_00, outstanding: 0 });
  expect(cancelMembership(household, membership.id, 'Again', aContext())).toEqual(decided);
});

test('a voided payment stays on record and counts for nothing', () => {
  const { household } = valueOrThrow(voidPayment(enrolled, payment.id, ' Typo ', aContext()));
  expect(household.memberships[0]!.payments).toEqual([{ ...payment, voidReason: 'Typo' }]);
  expect(membershipStatus(household.memberships[0]!, TODAY)).toBe('pending_payment');
  expect(voidPayment(household, payment.id, 'Again', aContext())).toEqual(decided);
});
