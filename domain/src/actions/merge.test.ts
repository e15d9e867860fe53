import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activeMembers, headOf } from '../household/members';
import { accountOf, fullPremium, isLive, isSettled, liveMembership } from '../household/membership';
import type { Household } from '../household/model';
import { quotePremium } from '../household/premium';
import { valueOrThrow } from '../problems';
import {
  aContext,
  aFamily,
  aHousehold,
  aMember,
  aMembership,
  aMembershipPaid,
  aPeriod,
} from '../testing/factories';
import { MERGED_REASON, mergeMembers } from './merge';

const side = (household: Household, index = 0) => ({
  household,
  memberId: household.members[index]!.id,
});
const merged = (keep: ReturnType<typeof side>, drop: ReturnType<typeof side>) =>
  valueOrThrow(mergeMembers(keep, drop, aContext())).households;
const family = (size: number) => aHousehold({ members: aFamily(size) });

test('merging two heads makes one household, with every payment and one membership', () => {
  const [kept, spare] = [family(2), family(3)];
  const [joined, emptied] = merged(side(kept), side(spare));
  expect(activeMembers(joined!)).toHaveLength(4);
  expect(joined!.memberships.map((one) => one.cancelReason)).toEqual([null, MERGED_REASON]);
  expect(accountOf(joined!.memberships[0]!)).toMatchObject({
    premiumPaid: 500_00,
    owedBack: 250_00,
  });
  expect(emptied).toMatchObject({ id: spare.id, mergedInto: kept.id, members: [] });
});

test('a dropped dependent stays on record, pointing at the record that was kept', () => {
  const [keep, drop] = [side(family(2), 1), side(family(2), 1)];
  expect(merged(keep, drop)).toMatchObject([
    { id: drop.household.id, mergedInto: null, members: [{}, { mergedInto: keep.memberId }] },
  ]);
});

test('a household that loses its head is headed by the spouse, before anyone older', () => {
  const spouse = aMember({ relationship: 'spouse' });
  const parent = aMember({ relationship: 'parent', dateOfBirth: '1950-01-01' });
  const [left] = merged(
    side(family(2), 1),
    side(aHousehold({ members: [aMember(), parent, spouse] })),
  );
  expect(headOf(left!)?.id).toBe(spouse.id);
});

test('a head entered twice in one household is succeeded by their other record', () => {
  const household = family(3);
  const [left] = merged(side(household, 2), side(household, 0));
  expect(headOf(left!)?.id).toBe(household.members[2]!.id);
});

test.each([
  ['two heads', 0],
  ['two dependents', 1],
])('of %s, the kept record takes the phone only if it has none', (_, index) => {
  const withPhone = (phone: string | null) =>
    side(aHousehold({ members: aFamily(2).map((member) => ({ ...member, phone })) }), index);
  const phoneAfter = (keep: ReturnType<typeof side>) =>
    [...merged(keep, withPhone('0911223344')), keep.household]
      .flatMap(activeMembers)
      .find(({ id }) => id === keep.memberId)?.phone;
  expect(phoneAfter(withPhone(null))).toBe('0911223344');
  expect(phoneAfter(withPhone('0700000000'))).toBe('0700000000');
});

test('a phone passed on within one household is saved once, and logged', () => {
  const household = aHousehold({
    members: [...aFamily(2), aMember({ relationship: 'child', phone: '0911223344' })],
  });
  const keep = side(household, 1);
  const { households, changes } = valueOrThrow(mergeMembers(keep, side(household, 2), aContext()));
  expect(households.map(activeMembers)).toMatchObject([[{}, { phone: '0911223344' }]]);
  expect(changes).toContainEqual(
    expect.objectContaining({ entityId: keep.memberId, field: 'phone', newValue: '0911223344' }),
  );
});

test('a removed member cannot be merged', () => {
  const gone = aHousehold({ members: [aMember({ removedReason: 'died' })] });
  expect(mergeMembers(side(family(1)), side(gone), aContext())).toEqual({
    ok: false,
    problem: 'member_removed',
  });
});

test('any merge removes one person, keeps every payment and period, and leaves one head', () => {
  const sides = fc
    .tuple(
      fc.integer({ min: 1, max: 7 }),
      fc.nat(2),
      fc.subarray(['period', 'earlier'], { minLength: 1 }),
    )
    .map(([size, index, periodIds]) => {
      const memberships = periodIds.map((periodId) => aMembership({ periodId }));
      return side(aHousehold({ members: aFamily(size), memberships }), index % size);
    });
  const paymentIds = (households: Household[]) =>
    households
      .flatMap((one) => one.memberships.flatMap(({ payments }) => payments.map(({ id }) => id)))
      .sort();
  fc.assert(
    fc.property(sides, sides, (keep, drop) => {
      const before = [keep.household, drop.household];
      const changed = merged(keep, drop);
      const after = before.map((one) => changed.find(({ id }) => id === one.id) ?? one);
      expect(after.flatMap(activeMembers)).toHaveLength(before.flatMap(activeMembers).length - 1);
      expect(paymentIds(after)).toEqual(paymentIds(before));
      for (const household of after.filter((one) => !one.mergedInto)) {
        expect(activeMembers(household).filter((one) => one.relationship === 'head')).toHaveLength(
          1,
        );
        const periodIds = new Set(household.memberships.map((one) => one.periodId));
        expect(household.memberships.filter(isLive)).toEqual(
          [...periodIds].map((id) => liveMembership(household, id)),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("joined households keep any cover that either had, and owe the formula's premium", () => {
  const premiumOf = (type, size) => quotePremium(aPeriod(), type, size).total;
  const households = fc
    .tuple(fc.integer({ min: 1, max: 8 }), fc.constantFrom('none', 'indigent', 'paid', 'part'))
    .map(([size, standing]) => {
      const basePremium = premiumOf('paying', size);
      const memberships = {
        none: [],
        indigent: [aMembership({ type: 'indigent', basePremium: 0, payments: [] })],
        paid: [aMembershipPaid(basePremium, { basePremium })],
        part: [aMembershipPaid(100_00, { basePremium })],
      }[standing];
      return aHousehold({ members: aFamily(size), memberships });
    });
  fc.assert(
    fc.property(households, households, (kept, spare) => {
      const [joined] = merged(side(kept), side(spare));
      const live = joined.memberships.filter(isLive);
      if ([...kept.memberships, ...spare.memberships].some(isSettled))
        expect(live.map(isSettled)).toEqual([true]);
      expect(live.map(fullPremium)).toEqual(
        live.map(({ type }) => premiumOf(type, activeMembers(joined).length)),
      );
      expect(live.flatMap((one) => one.addedMemberIds)).not.toContain(headOf(joined).id);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a dependent's own indigent record does not make a paying family indigent", () => {
  const paying = aHousehold({ members: aFamily(4), memberships: [aMembershipPaid(100_00)] });
  const indigent = aMembership({ type: 'indigent', basePremium: 0, payments: [] });
  const alone = aHousehold({ members: aFamily(1), memberships: [indigent] });
  const [joined] = merged(side(paying, 2), side(alone));
  expect(joined.memberships.filter(isLive)).toEqual(paying.memberships);
});
