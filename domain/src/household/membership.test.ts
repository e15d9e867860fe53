import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aHousehold, aMembership, aMembershipPaid, aPayment, TODAY } from '../testing/factories';
import { accountOf, currentMembership, fullPremium, membershipStatus } from './membership';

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
  const free = { basePremium: 0, payments: [] };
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
  expect(currentMembership(aHousehold({ memberships: [running, cancelled] }), TODAY)).toBe(running);
});

test('what is paid and outstanding, less what is owed back, is always the premium', () => {
  const payments = fc.array(
    fc.record({ amount: fc.nat(400_00), voidReason: fc.option(fc.constant('Error')) }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(payments, fc.subarray(['a', 'b', 'c']), (paid, addedMemberIds) => {
      const membership = aMembership({ payments: paid.map(aPayment), addedMemberIds });
      const { premiumPaid, outstanding, owedBack } = accountOf(membership);
      expect(premiumPaid + outstanding - owedBack).toBe(fullPremium(membership));
      expect(Math.min(outstanding, owedBack)).toBe(0);
    }),
    { seed: 1 },
  );
});
