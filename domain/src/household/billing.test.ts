import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyAction } from '../actions/apply';
import { valueOrThrow } from '../problems';
import {
  aContext,
  aFamily,
  aHousehold,
  aMembership,
  aMembershipPaid,
  anAddition,
  aPayment,
  aPeriod,
  aRemoval,
  TODAY,
} from '../testing/factories';
import type { HouseholdAction } from '../wire/items';
import { chargesForNewMember } from './billing';
import { activeMembers } from './members';
import { accountOf, fullPremium, membershipStatus } from './membership';
import type { Household } from './model';
import { quotePremium } from './premium';

const after = (household: Household, action: HouseholdAction) =>
  valueOrThrow(applyAction(household, action, aContext())).household;
const grown = (household: Household) => after(household, anAddition(household));
const membershipOf = (household: Household) => household.memberships[0]!;
const family = (size: number, membership = aMembership()) =>
  aHousehold({ members: aFamily(size), memberships: [membership] });

test('a fifth member joins free of charge', () => {
  expect(chargesForNewMember(family(4), TODAY)).toEqual([]);
  expect(accountOf(membershipOf(grown(family(4)))).outstanding).toBe(0);
});

test('a covered family stays covered, and only its sixth member waits for the extra premium', () => {
  const household = grown(family(5));
  const membership = membershipOf(household);
  expect(membershipStatus(membership, TODAY)).toBe('active');
  expect(accountOf(membership)).toMatchObject({
    premiumDue: 250_00,
    outstanding: 50_00,
    uncoveredMemberIds: [household.members[5]!.id],
  });
  const payments = [...membership.payments, aPayment({ amount: 50_00 })];
  expect(accountOf({ ...membership, payments })).toMatchObject({
    premiumDue: 300_00,
    uncoveredMemberIds: [],
  });
});

test('a family that is not covered yet simply owes more', () => {
  const membership = membershipOf(grown(family(5, aMembershipPaid(100_00))));
  expect(accountOf(membership)).toMatchObject({ premiumDue: 300_00, uncoveredMemberIds: [] });
});

test.each([
  ['indigent', { type: 'indigent' as const, basePremium: 0, payments: [] }],
  ['expired', { coverageEnd: '2025-05-31' }],
  ['cancelled', { cancelReason: 'Error' }],
])('a membership that is %s is not charged for a new member', (_, overrides) => {
  const membership = aMembership(overrides);
  expect(membershipOf(grown(family(7, membership)))).toEqual(membership);
});

test('a member entered in error is refunded; one who died is not, but their place can be filled', () => {
  const household = family(6, aMembershipPaid(300_00, { basePremium: 300_00 }));
  const { id } = household.members[5]!;
  expect(accountOf(membershipOf(after(household, aRemoval(id)))).owedBack).toBe(50_00);
  const bereaved = after(household, aRemoval(id, { reason: 'died' }));
  expect(accountOf(membershipOf(bereaved)).owedBack).toBe(0);
  expect(accountOf(membershipOf(grown(bereaved))).outstanding).toBe(0);
});

test('whoever fills the place of a later dependent who left is covered only if it was paid for', () => {
  const refill = (household: Household) =>
    grown(after(household, aRemoval(household.members[5]!.id, { reason: 'moved' })));
  const unpaid = refill(grown(family(5)));
  expect(accountOf(membershipOf(unpaid))).toMatchObject({
    outstanding: 50_00,
    uncoveredMemberIds: [unpaid.members[6]!.id],
  });
  const paid = refill(grown(family(5, aMembershipPaid(300_00))));
  expect(accountOf(membershipOf(paid))).toMatchObject({ outstanding: 0, uncoveredMemberIds: [] });
});

test('the officer is told to collect for a place that was left unpaid', () => {
  const vacate = (household: Household) =>
    after(household, aRemoval(household.members[5]!.id, { reason: 'moved' }));
  expect(chargesForNewMember(vacate(grown(family(5))), TODAY)).toMatchObject([
    { amount: 50_00, due: 50_00 },
  ]);
  expect(chargesForNewMember(vacate(grown(family(5, aMembershipPaid(300_00)))), TODAY)).toEqual([]);
});

test('through any additions and corrections the premium follows the formula, and cover is never lost', () => {
  const steps = fc.array(fc.option(fc.nat(), { freq: 2 }), { maxLength: 12 });
  const premiumOf = (size: number) => quotePremium(aPeriod(), 'paying', size).total;
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8 }), fc.nat(600_00), steps, (size, paid, picks) => {
      let household = family(size, aMembershipPaid(paid, { basePremium: premiumOf(size) }));
      for (const pick of picks) {
        const wasActive = membershipStatus(membershipOf(household), TODAY) === 'active';
        const dependents = activeMembers(household).slice(1);
        const mistake = pick === null ? undefined : dependents[pick % dependents.length];
        household = mistake ? after(household, aRemoval(mistake.id)) : grown(household);
        const membership = membershipOf(household);
        const activeIds = activeMembers(household).map(({ id }) => id);
        expect(fullPremium(membership)).toBe(premiumOf(activeIds.length));
        expect(activeIds).toEqual(expect.arrayContaining(membership.addedMemberIds));
        if (wasActive) expect(membershipStatus(membership, TODAY)).toBe('active');
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a free replacement who was entered in error brings no refund', () => {
  const household = family(6, aMembershipPaid(300_00, { basePremium: 300_00 }));
  const refilled = grown(after(household, aRemoval(household.members[5]!.id, { reason: 'died' })));
  const corrected = after(refilled, aRemoval(refilled.members[6]!.id));
  expect(accountOf(membershipOf(corrected))).toMatchObject({ premiumDue: 300_00, owedBack: 0 });
});

test('with deaths too, the premium is that of the largest family there ever was, mistakes aside', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom('joins', 'joins', 'died', 'entered_in_error'), fc.nat()),
    { maxLength: 12 },
  );
  const premiumOf = (size: number) => quotePremium(aPeriod(), 'paying', size).total;
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 8 }), fc.nat(600_00), steps, (size, paid, picks) => {
      let household = family(size, aMembershipPaid(paid, { basePremium: premiumOf(size) }));
      let rosters = [activeMembers(household)];
      for (const [reason, pick] of picks) {
        const dependents = activeMembers(household).slice(1);
        const leaver = reason === 'joins' ? undefined : dependents[pick % dependents.length];
        household = leaver ? after(household, aRemoval(leaver.id, { reason })) : grown(household);
        if (reason === 'entered_in_error')
          rosters = rosters.map((roster) => roster.filter(({ id }) => id !== leaver?.id));
        rosters.push(activeMembers(household));
        const largest = Math.max(...rosters.map((roster) => roster.length));
        expect(fullPremium(membershipOf(household))).toBe(premiumOf(largest));
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
