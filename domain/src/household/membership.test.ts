import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  aFamily,
  aHousehold,
  aMembership,
  aMembershipPaid,
  aPayment,
  TODAY,
} from '../testing/factories';
import * as account from './account';
import { currentMembership } from './membership';

const sold = (membership, size = 1) =>
  aHousehold({ members: aFamily(size), memberships: [membership] });
const accountOf = (membership, size) => {
  const household = sold(membership, size);
  return account.accountOf(household, household.memberships[0]);
};
const membershipStatus = (membership, day) => {
  const household = sold(membership);
  return account.membershipStatus(household, household.memberships[0], day);
};

test('a part payment leaves the membership pending, with the rest outstanding', () => {
  const membership = aMembershipPaid(100_00);
  expect(membershipStatus(membership, TODAY)).toBe('pending_payment');
  expect(accountOf(membership)).toMatchObject({ outstanding: 150_00, owedBack: 0 });
});

test('instalments add up, and the latest receipt is the one shown', () => {
  const payments = [
    aPayment({ amount: 100_00 }),
    aPayment({ amount: 150_00, receiptNumber: 'R-2' }),
  ];
  expect(membershipStatus(aMembership({ payments }), TODAY)).toBe('active');
  expect(accountOf(aMembership({ payments })).receiptNumber).toBe('R-2');
});

test('a paying membership needs a receipt even at no premium, and an indigent one does not', () => {
  const free = { premiumPerHousehold: 0, payments: [] };
  expect(membershipStatus(aMembership(free), TODAY)).toBe('pending_payment');
  expect(membershipStatus(aMembership({ ...free, type: 'indigent' }), TODAY)).toBe('active');
});

test('a membership expires on the day after its coverage ends', () => {
  expect(membershipStatus(aMembership(), '2026-05-31')).toBe('active');
  expect(membershipStatus(aMembership(), '2026-06-01')).toBe('expired');
});

test('a cancelled renewal does not hide coverage that still runs', () => {
  const running = aMembership();
  const cancelled = aMembership({
    periodId: 'next',
    coverageEnd: '2027-05-31',
    cancelReason: 'Error',
  });
  expect(currentMembership(aHousehold({ memberships: [running, cancelled] }), TODAY)?.id).toBe(
    running.id,
  );
});

test('what is paid and outstanding, less what is owed back, is always the premium', () => {
  const payments = fc.array(
    fc.record({ amount: fc.nat(400_00), voidReason: fc.option(fc.constant('Error')) }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(payments, fc.nat(3), (paid, extras) => {
      const membership = aMembership({ payments: paid.map(aPayment) });
      const { premiumPaid, outstanding, owedBack } = accountOf(membership, 5 + extras);
      expect(premiumPaid + outstanding - owedBack).toBe(250_00 + extras * 50_00);
      expect(Math.min(outstanding, owedBack)).toBe(0);
    }),
    { seed: 1 },
  );
});
