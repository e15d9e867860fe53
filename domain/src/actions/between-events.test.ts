import { describe, expect, test } from 'vitest';
import { accountOf } from '../household/account';
import { uncoveredByReturn } from '../household/charges';
import { upgradeHousehold } from '../household/from-release-1';
import { lentPlacesOf, withLentPlace } from '../household/kept-cover';
import { activeMembers } from '../household/members';
import { liveMembership } from '../household/membership';
import { valueOrThrow } from '../problems';
import { aMembershipPaid, aPeriod } from '../testing/factories';
import { FamilyLife, NEXT_YEAR } from '../testing/family-life';
import { contextAt } from './apply';
import { mergeMembers } from './merge';
import { cancelMembership, voidPayment } from './supervision';
import { transferMembers } from './transfer';

const FIVE = ['head', 'b', 'c', 'd', 'e'];
const LAWFUL = aPeriod({ extraRule: 'core_family' });
const office = (life) => contextAt('supervisor', life.time);

function supervise(life, change, id) {
  life.household = valueOrThrow(change(life.household, id, 'Mistake', office(life))).household;
  return life;
}

/** Its ids differ from those of any other family. */
function neighbours(ids, birr, period = aPeriod(), sale = {}) {
  const [head, ...others] = ids;
  const people = [[head, { relationship: 'head', dateOfBirth: '1960-01-01' }], ...others];
  const life = new FamilyLife(people, birr, period, { id: 'theirs', ...sale });
  life.household.id = 'neighbours';
  return life;
}

function transfer(from, to, memberId) {
  to.time = from.time;
  const mover = { memberId, newId: `new ${memberId}`, relationship: 'other' };
  [from.household, to.household] = valueOrThrow(
    transferMembers(from.household, to.household, [mover], {}, office(from)),
  ).households;
}

function join(kept, keepId, dropped, dropId) {
  [kept.household] = valueOrThrow(
    mergeMembers(
      { household: kept.household, memberId: keepId },
      { household: dropped.household, memberId: dropId },
      office(kept),
      { joinHouseholds: true, samePeople: [] },
    ),
  ).households;
  return accountOf(kept.household, liveMembership(kept.household, 'period'));
}

test('a charge that the renewal waived stays waived when its person dies the next year', () => {
  const life = new FamilyLife(FIVE, 250).wait(1).add('a').wait(300).renew(300);
  expect(life.wait(200).remove('a').figures()).toMatchObject({ due: 250, outstanding: 0 });
});

test('the officer can be told beforehand whom a return would uncover', () => {
  const losing = (life) => {
    const former = life.household.members.find(({ id }) => id === 'e');
    return uncoveredByReturn(life.household, former, life.today).map(({ id }) => id);
  };
  const without = (people, birr) => new FamilyLife(people, birr).wait(1).remove('e', 'moved');
  expect(losing(without(FIVE, 250))).toEqual([]);
  expect(losing(without(FIVE, 250).add('baby'))).toEqual(['baby']);
  expect(losing(without([...FIVE, 'f'], 250))).toEqual(['head', 'b', 'c', 'd', 'f']);
});

describe("a renewal and another phone's work, in either order", () => {
  const PEOPLE = [
    'head',
    ['wife', { relationship: 'spouse', dateOfBirth: '1985-01-01' }],
    ['son', { dateOfBirth: '2009-01-01' }],
    'girl',
  ];
  function inBothOrders(people, period, work) {
    const next = { ...NEXT_YEAR, extraRule: period.extraRule };
    return [true, false].map((renewalFirst) => {
      const life = new FamilyLife(people, 250, period).wait(300);
      const pricedAs = activeMembers(life.household);
      const sale = { soldForIds: pricedAs.map(({ id }) => id), pricedAs };
      if (renewalFirst) life.renew(250, next, sale);
      work(life);
      if (!renewalFirst) life.renew(250, next, sale);
      const { status, outstanding } = life.figures('next');
      return [status, outstanding, life.covered(next.coverageStart)];
    });
  }
  const twice = (outcome) => [outcome, outcome];

  test('a change of head does not change the price', () => {
    const relationships = [
      { memberId: 'wife', relationship: 'parent' },
      { memberId: 'girl', relationship: 'other' },
    ];
    expect(
      inBothOrders(PEOPLE, LAWFUL, (life) => life.act('changeHead', 'son', { relationships })),
    ).toEqual(twice(['active', 0, ['girl', 'head', 'son', 'wife']]));
  });

  test.each([{ dateOfBirth: '1999-01-01' }, { relationship: 'other' }])(
    'the correction %o leaves only its person waiting',
    (details) => {
      expect(inBothOrders(PEOPLE, LAWFUL, (life) => life.correct('son', details))).toEqual(
        twice(['active', 50, ['girl', 'head', 'wife']]),
      );
    },
  );

  test("the last member's death does not turn the renewal's cash away", () => {
    expect(inBothOrders(['head'], aPeriod(), (life) => life.remove('head'))).toEqual(
      twice(['active', 0, []]),
    );
  });

  test('someone who has since gone to another household keeps the place that was paid for', () => {
    const life = new FamilyLife(FIVE, 250).wait(300);
    transfer(life, neighbours(['x'], 250), 'e');
    life.renew(250, NEXT_YEAR, { soldForIds: FIVE });
    expect(lentPlacesOf(life.household)).toMatchObject(
      ['period', 'next'].map((membershipId) => ({ keptFor: 'new e', span: { membershipId } })),
    );
  });
});

describe('someone who joins another household', () => {
  test("with only next year's cover gets a place for this year", () => {
    const from = new FamilyLife(FIVE, 100).wait(300).renew(250);
    const to = neighbours(['x'], 250);
    transfer(from, to, 'e');
    expect(to.cover('new e')).toMatchObject({ state: 'covered', until: NEXT_YEAR.coverageEnd });
  });

  test('gets a place there once the membership that covered them is cancelled', () => {
    const [from, to] = [
      new FamilyLife(FIVE, 250).wait(9),
      neighbours(['v', 'w', 'x', 'y', 'z'], 250),
    ];
    transfer(from, to, 'e');
    const [place] = lentPlacesOf(supervise(from, cancelMembership, 'period').household);
    const arrived = () => to.household.members.find(({ id }) => id === 'new e');
    to.household = withLentPlace(to.household, arrived(), place, office(to).at);
    expect(to.cover('new e')).toMatchObject({ reason: 'extra_unpaid', due: 50_00 });
    expect(withLentPlace(to.household, arrived(), place, office(to).at)).toBe(to.household);
  });
});

describe('money that was taken offline on the day of a move, and arrives after it', () => {
  function afterMove(life) {
    transfer(life.wait(9), neighbours(['x'], 250), 'f');
    return life;
  }
  const lentTo = (life) => lentPlacesOf(life.household).map(({ keptFor }) => keptFor);

  test('covers the mover whom it was taken for', () => {
    const life = afterMove(new FamilyLife(FIVE, 250).add('f')).pay(50, 'f');
    expect(lentTo(life)).toEqual(['new f']);
    expect(life.figures()).toMatchObject({ due: 300, outstanding: 0, owedBack: 0 });
  });

  test("covers the mover once it completes the family's price", () => {
    const life = afterMove(new FamilyLife([...FIVE, 'f'], 100)).pay(150);
    expect([lentTo(life), life.covered().length]).toEqual([[], 5]);
    expect(lentTo(life.pay(50))).toEqual(['new f']);
  });

  test('stays with a newcomer whom it was taken for', () => {
    const life = afterMove(new FamilyLife([...FIVE, 'f'], 250)).add('baby', 50);
    expect([lentTo(life), life.cover('baby').state]).toEqual([[], 'covered']);
  });
});

describe('a sixth whom release 1.0 covered without a charge', () => {
  function upgraded() {
    const life = new FamilyLife([...FIVE, 'f'], 250);
    const old = {
      ...aMembershipPaid(250_00),
      id: 'period',
      basePremium: 250_00,
      addedMemberIds: [],
      replacementIds: [],
    };
    life.household = upgradeHousehold({ ...life.household, memberships: [old] }, life.today);
    return life;
  }

  test('is covered only while the family is', () => {
    const life = upgraded();
    const [{ id }] = life.household.memberships[0].payments;
    expect(supervise(life, voidPayment, id).covered()).toEqual([]);
    expect(life.pay(250).covered()).toHaveLength(6);
  });

  test('loses cover with a cancellation, and is priced when the year is sold again', () => {
    const life = supervise(upgraded(), cancelMembership, 'period');
    expect(life.covered()).toEqual([]);
    life.act('renew', 'again', { type: 'paying' }, aPeriod());
    expect(life.figures('again').outstanding).toBe(300);
  });
});

describe('two different families that a merge joins', () => {
  test("do not both pass as the core family of one's premium", () => {
    const kept = new FamilyLife(['head', 'b'], 250, LAWFUL).wait(1);
    const account = join(kept, 'b', neighbours(['x', 'twin', 'y'], undefined, LAWFUL), 'twin');
    expect([kept.covered(), account.outstanding]).toEqual([['b', 'head'], 100_00]);
  });

  test("are priced around the kept head, even where only the other's premium was paid", () => {
    const kept = new FamilyLife(FIVE, undefined, LAWFUL).wait(1);
    const account = join(kept, 'b', neighbours(['x', 'twin'], 250, LAWFUL), 'twin');
    expect([account.price.total, account.outstanding]).toEqual([300_00, 50_00]);
    expect(kept.cover('x').state).toBe('covered');
  });

  test('are not charged for someone who keeps indigent cover', () => {
    const kept = new FamilyLife(FIVE, 250).wait(1);
    const listed = { type: 'indigent', indigentRef: 'I-1' };
    const account = join(
      kept,
      'b',
      neighbours(['x', 'twin'], undefined, aPeriod(), listed),
      'twin',
    );
    expect([kept.covered(), account.outstanding]).toEqual([[...FIVE, 'x'].sort(), 0]);
  });
});
