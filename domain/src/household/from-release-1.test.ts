import { expect, test } from 'vitest';
import { aFamily, aMembershipPaid } from '../testing/factories';
import { accountOf } from './account';
import { coverOf } from './cover';
import { upgradeHousehold } from './from-release-1';

const DURING = '2025-09-01';

/** `removed` and `added` name members by their place in the family. */
function upgraded({ size, base, paid, added = [], removed = {}, today = DURING }) {
  const members = aFamily(size).map((member, at) => ({
    ...member,
    removedReason: removed[at] ?? null,
  }));
  const old = {
    ...aMembershipPaid(paid * 100),
    basePremium: base * 100,
    addedMemberIds: added.map((at) => members[at].id),
    replacementIds: [],
  };
  const household = upgradeHousehold({ members, memberships: [old] }, today);
  const { premiumDue, outstanding, owedBack } = accountOf(household, household.memberships[0]);
  const covers = [...coverOf(household, DURING).values()];
  return [
    premiumDue / 100,
    outstanding / 100,
    owedBack / 100,
    covers.filter(({ state }) => state === 'covered').length,
  ];
}

test.each([
  ['a part payment', { size: 6, base: 300, paid: 100 }, [300, 200, 0, 0]],
  [
    'one of two later dependents paid',
    { size: 7, base: 250, paid: 300, added: [5, 6] },
    [300, 50, 0, 6],
  ],
  [
    'a death in a paid family of six',
    { size: 6, base: 300, paid: 300, removed: { 2: 'died' } },
    [300, 0, 0, 5],
  ],
  [
    'a place filled after a death',
    { size: 7, base: 300, paid: 320, removed: { 2: 'died' } },
    [300, 0, 20, 6],
  ],
  [
    'a mistaken entry',
    { size: 6, base: 250, paid: 300, removed: { 5: 'entered_in_error' } },
    [250, 0, 50, 5],
  ],
  [
    'a sixth who came after it ended',
    { size: 6, base: 250, paid: 250, today: '2026-09-01' },
    [250, 0, 0, 5],
  ],
  ['a sixth whom it never charged for', { size: 6, base: 250, paid: 250 }, [250, 0, 0, 6]],
])('a membership with %s keeps its due, outstanding, owed back and cover', (_, old, figures) => {
  expect(upgraded(old)).toEqual(figures);
});

test('the charge for an unpaid dependent who died is dropped', () => {
  expect(upgraded({ size: 6, base: 250, paid: 250, added: [5], removed: { 5: 'died' } })).toEqual([
    250, 0, 0, 5,
  ]);
});
