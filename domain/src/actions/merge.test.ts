import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountOf } from '../household/account';
import { coverOf } from '../household/cover';
import { activeMembers, headOf } from '../household/members';
import { isLive, liveMembership, MERGED_REASON } from '../household/membership';
import type { Household } from '../household/model';
import { valueOrThrow } from '../problems';
import {
  aContext,
  aFamily,
  aHousehold,
  aMember,
  aMembership,
  aMembershipPaid,
  TODAY,
} from '../testing/factories';
import { mergeMembers } from './merge';

const side = (household: Household, index = 0) => ({
  household,
  memberId: household.members[index]!.id,
});
const merged = (keep: ReturnType<typeof side>, drop: ReturnType<typeof side>, choices) =>
  valueOrThrow(mergeMembers(keep, drop, aContext(), choices)).households;
let born = 1920;
/** People whom the matcher takes for nobody else. */
const strangers = (size: number) =>
  aFamily(size).map((member) => ({ ...member, dateOfBirth: `${1920 + ((born += 2) % 88)}-01-01` }));
const family = (size: number, memberships = [aMembership()]) =>
  aHousehold({ members: strangers(size), memberships });
const coveredIn = (households: Household[], day = TODAY) =>
  households.flatMap((one) =>
    [...coverOf(one, day, TODAY)].flatMap(([id, { state }]) => (state === 'covered' ? id : [])),
  );

test('merging two heads makes one household, with every payment and one membership', () => {
  const [kept, spare] = [family(2), family(3)];
  const [joined, emptied] = merged(side(kept), side(spare));
  expect(activeMembers(joined!)).toHaveLength(4);
  expect(joined!.memberships.map((one) => one.cancelReason)).toEqual([null, MERGED_REASON]);
  expect(accountOf(joined, joined!.memberships[0]!)).toMatchObject({
    premiumPaid: 500_00,
    owedBack: 250_00,
  });
  expect(emptied).toMatchObject({ id: spare.id, mergedInto: kept.id, members: [] });
});

test('a dropped dependent stays on record, pointing at the record that was kept', () => {
  const [keep, drop] = [side(family(2), 1), side(family(2), 1)];
  expect(merged(keep, drop)[0]).toMatchObject({
    id: drop.household.id,
    mergedInto: null,
    members: [{}, { mergedInto: keep.memberId }],
  });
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
    side(aHousehold({ members: strangers(2).map((member) => ({ ...member, phone })) }), index);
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
      return side(family(size, memberships), index % size);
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
        expect(new Set(household.memberships.filter(isLive))).toEqual(
          new Set([...periodIds].map((id) => liveMembership(household, id))),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('one decision merges a family that was entered and paid for twice', () => {
  const kept = family(4);
  const twin = aHousehold({
    members: kept.members.map((member) => ({ ...member, id: `twin of ${member.id}` })),
  });
  for (const index of [0, 2]) {
    const [joined] = merged(side(kept, index), side(twin, index));
    expect(activeMembers(joined)).toEqual(kept.members);
    expect(accountOf(joined, joined.memberships[0])).toMatchObject({
      premiumDue: 250_00,
      outstanding: 0,
      owedBack: 250_00,
    });
  }
});

test("someone whom only last year's membership covers keeps that cover, and its place", () => {
  const nextYear = aMembership({
    periodId: 'next',
    coverageStart: '2026-06-01',
    coverageEnd: '2027-05-31',
  });
  const [keep, drop] = [
    side(family(3, [nextYear]), 1),
    side(family(6, [aMembershipPaid(300_00)]), 5),
  ];
  const [left, kept] = merged(keep, drop);
  expect(coveredIn([kept])).toEqual([keep.memberId]);
  expect(accountOf(left, left.memberships[0])).toMatchObject({ premiumDue: 300_00, owedBack: 0 });
});

test('a small child becomes head only when the supervisor names them', () => {
  const children = aFamily(3).map((one) => ({ ...one, fullName: 'Kebede Worku' }));
  const [keep, drop] = [side(family(2), 1), side(aHousehold({ members: children }))];
  expect(mergeMembers(keep, drop, aContext())).toEqual({ ok: false, problem: 'new_head_required' });
  expect(headOf(merged(keep, drop, { headId: children[2].id })[0]).id).toBe(children[2].id);
  const [joined] = merged(keep, drop, { joinHouseholds: true });
  expect([activeMembers(joined).length, headOf(joined).id]).toEqual([
    4,
    keep.household.members[0].id,
  ]);
});

test('a merge loses nobody a day of cover, and covers nobody else unpaid', () => {
  const sides = fc
    .tuple(
      fc.integer({ min: 1, max: 8 }),
      fc.nat(2),
      fc.constantFrom('none', 'indigent', 'paid', 'part'),
    )
    .map(([size, index, payment]) => {
      const memberships = {
        none: [],
        indigent: [aMembership({ type: 'indigent', payments: [] })],
        paid: [aMembershipPaid(250_00 + Math.max(0, size - 5) * 50_00)],
        part: [aMembershipPaid(100_00)],
      }[payment];
      return side(family(size, memberships), index % size);
    });
  fc.assert(
    fc.property(
      sides,
      sides,
      fc.option(fc.boolean(), { nil: undefined }),
      (keep, drop, joinHouseholds) => {
        const before = [keep.household, drop.household];
        const after = merged(keep, drop, { joinHouseholds, samePeople: [] });
        for (const day of ['2025-06-01', TODAY, '2026-05-31']) {
          const had = coveredIn(before, day).map((id) =>
            id === drop.memberId ? keep.memberId : id,
          );
          expect(coveredIn(after, day)).toEqual(expect.arrayContaining(had));
        }
        for (const household of after) {
          const gained = coveredIn([household]).filter(
            (id) => id !== keep.memberId && !coveredIn(before).includes(id),
          );
          const [membership] = household.memberships.filter(isLive);
          if (gained.length === 0) continue;
          const { premiumPaid, premiumDue } = accountOf(household, membership);
          expect(premiumPaid).toBeGreaterThanOrEqual(premiumDue);
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test("a dependent's own indigent record does not make a paying family indigent", () => {
  const paying = family(4, [aMembershipPaid(100_00)]);
  const alone = family(1, [aMembership({ type: 'indigent', payments: [] })]);
  const [joined] = merged(side(paying, 2), side(alone));
  expect(joined.memberships.filter(isLive)).toEqual(paying.memberships);
  expect(coveredIn([joined])).toEqual([paying.members[2].id]);
});
