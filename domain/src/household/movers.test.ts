import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contextAt } from '../actions/apply';
import { transferMembers } from '../actions/transfer';
import { valueOrThrow } from '../problems';
import { NOW } from '../testing/factories';
import { FamilyLife, NEXT_YEAR } from '../testing/family-life';
import { DAY_MS } from '../values/dates';
import { lentPlacesOf, withLentPlace } from './kept-cover';
import { activeMembers, findById } from './members';

const FIVE = ['b', 'c', 'd', 'e', 'head'];
const SIX = [...FIVE, 'f'];
const MOVE_DAY = 300;

const pay = (day, birr, memberId?) => ({ day, act: (life) => life.pay(birr, memberId) });
const renew = (day, birr, soldForIds) => ({
  day,
  act: (life) => life.renew(birr, NEXT_YEAR, { soldForIds }),
});
const MOVE = {
  day: MOVE_DAY,
  act(from, to) {
    const mover = { memberId: 'f', newId: 'new f', relationship: 'other' as const };
    [from.household, to.household] = valueOrThrow(
      transferMembers(from.household, to.household, [mover], {}, contextAt('office', from.time)),
    ).households;
  },
};

/** Work reaches the server in this order, each dated by its own day. F moves to another paid five. */
function outcomeOf(from, arrivals) {
  const to = new FamilyLife(['head', 'w', 'x', 'y', 'z'], 250, undefined, { id: 'theirs' });
  to.household.id = 'neighbours';
  for (const { day, act } of arrivals) {
    from.time = NOW + day * DAY_MS;
    act(from, to);
    for (const place of lentPlacesOf(from.household)) {
      const mover = findById(to.household.members, place.keptFor);
      to.household = withLentPlace(to.household, mover, place, from.household.updatedAt);
    }
  }
  from.time = to.time = NOW + (MOVE_DAY + 10) * DAY_MS;
  return {
    kept: lentPlacesOf(from.household).map(({ membershipId }) => membershipId),
    covered: from.covered(),
    outstanding: from.household.memberships.map(({ id }) => from.figures(id).outstanding),
    owedBack: from.household.memberships.map(({ id }) => from.figures(id).owedBack),
    mover: to.cover('new f').state,
    newHouseholdOwes: to.figures('theirs').outstanding,
  };
}

describe.each(['before', 'after'])('offline work that arrives %s the move', (when) => {
  const around = (work) => (when === 'before' ? [work, MOVE] : [MOVE, work]);

  test('money taken for the mover does not go to someone who has waited longer', () => {
    const life = new FamilyLife(FIVE, 250).wait(1).add('g').wait(1).add('f');
    expect(outcomeOf(life, around(pay(MOVE_DAY, 50, 'f')))).toMatchObject({
      covered: FIVE,
      outstanding: [50],
      mover: 'covered',
      newHouseholdOwes: 0,
    });
  });

  test('a renewal that pays for the mover covers them for the rest of this year', () => {
    const life = new FamilyLife(FIVE, 250).wait(1).add('f');
    expect(outcomeOf(life, around(renew(MOVE_DAY, 300, SIX)))).toMatchObject({
      kept: ['period', 'next'],
      outstanding: [0, 0],
      mover: 'covered',
      newHouseholdOwes: 0,
    });
  });
});

test('money taken after the move keeps no place, whichever phone syncs first', () => {
  const [early, late] = [pay(MOVE_DAY, 50), pay(MOVE_DAY + 5, 150)];
  for (const arrivals of [
    [early, MOVE, late],
    [MOVE, early, late],
    [MOVE, late, early],
  ]) {
    expect(outcomeOf(new FamilyLife(SIX, 100), arrivals)).toMatchObject({
      kept: [],
      covered: FIVE,
      mover: 'uncovered',
      newHouseholdOwes: 50,
    });
  }
});

test('late money for the mover uncovers nobody who was paid for already', () => {
  const life = new FamilyLife(FIVE, 250).wait(1).add('g').wait(1).add('f', 25);
  const outcome = outcomeOf(life, [MOVE, pay(MOVE_DAY + 1, 25), pay(MOVE_DAY, 25, 'f')]);
  expect([outcome.kept, outcome.covered.includes('g')]).toEqual([[], true]);
});

test('payments and a renewal give the same result in any order as in the order of their days', () => {
  const fifties = (min, max) => fc.integer({ min, max }).map((count) => count * 50);
  const turn = fc.nat(9);
  const story = fc.record({
    joiners: fc.shuffledSubarray(['f', 'g', 'h']),
    paid: fifties(1, 6),
    payments: fc.array(
      fc.record({
        day: fc.integer({ min: MOVE_DAY - 2, max: MOVE_DAY + 2 }),
        birr: fifties(1, 3),
        memberId: fc.constantFrom(undefined, 'f'),
        turn,
      }),
      { maxLength: 3 },
    ),
    renewal: fc.option(fc.record({ birr: fifties(5, 8), turn })),
  });
  fc.assert(
    fc.property(story, ({ joiners, paid, payments, renewal }) => {
      const start = () =>
        joiners.reduce(
          (life, id) => life.wait(1).add(id),
          new FamilyLife(joiners.includes('f') ? FIVE : SIX, paid),
        );
      const everyone = activeMembers(start().household).map(({ id }) => id);
      const work = [
        ...payments.map((one) => ({ ...pay(one.day, one.birr, one.memberId), turn: one.turn })),
        ...(renewal
          ? [{ ...renew(MOVE_DAY - 1, renewal.birr, everyone), turn: renewal.turn }]
          : []),
      ];
      const byDay = [
        ...work.filter(({ day }) => day <= MOVE_DAY),
        MOVE,
        ...work.filter(({ day }) => day > MOVE_DAY),
      ];
      const late = [MOVE, ...[...work].sort((a, b) => a.turn - b.turn)];
      expect(outcomeOf(start(), late)).toEqual(outcomeOf(start(), byDay));
    }),
    { seed: 1, numRuns: 100 },
  );
});
