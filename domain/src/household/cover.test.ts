import { describe, expect, test } from 'vitest';
import { aPeriod } from '../testing/factories';
import { FamilyLife, NEXT_YEAR } from '../testing/family-life';
import { clearedByNext } from './allocation';
import { chargesForNewMember } from './charges';
import { householdCoverOf } from './cover';
import { headOf, isClosed } from './members';
import { isBetterPaidOnNext } from './owing';

const FIVE = ['b', 'c', 'd', 'e', 'head'];
const paidFive = () => new FamilyLife(FIVE, 250).wait(1);
const paidSix = () => new FamilyLife([...FIVE, 'f'], 300).wait(1);
const BABY = { relationship: 'child', dateOfBirth: '2025-06-01', disabled: false };

describe('at 250 for five people and 50 for each more', () => {
  test('a fifth member joins free, and a sixth alone waits for the extra premium', () => {
    const life = new FamilyLife(FIVE.slice(1), 250);
    expect(chargesForNewMember(life.household, BABY, life.today)).toEqual([]);
    expect(life.add('b').covered()).toEqual(FIVE);
    expect(chargesForNewMember(life.household, BABY, life.today)).toMatchObject([
      { amount: 50_00, due: 50_00 },
    ]);
    expect(life.wait(1).add('a').covered()).toEqual(FIVE);
    expect(life.cover('a')).toMatchObject({ reason: 'extra_unpaid', due: 50_00 });
    expect(life.figures()).toEqual({ status: 'active', due: 250, outstanding: 50, owedBack: 0 });
    expect(life.pay(50).figures()).toEqual({
      status: 'active',
      due: 300,
      outstanding: 0,
      owedBack: 0,
    });
  });

  test('an unpaid charge leaves with its person', () => {
    expect(paidFive().add('a').wait(9).remove('a').figures()).toMatchObject({
      due: 250,
      outstanding: 0,
    });
  });

  test('a birth and a death cost nothing, in either order', () => {
    for (const life of [paidFive().add('baby').remove('b'), paidFive().remove('b').add('baby')]) {
      expect(life.figures()).toEqual({ status: 'active', due: 250, outstanding: 0, owedBack: 0 });
      expect(life.cover('baby').state).toBe('covered');
    }
  });

  test('money taken for a person covers that person', () => {
    const life = paidFive().add('A').wait(1).add('B', 50);
    expect([life.cover('A').state, life.cover('B').state]).toEqual(['uncovered', 'covered']);
  });

  test('a part payment for one person does not uncover another', () => {
    const life = paidFive().add('A').pay(50).wait(1).add('B', 10);
    expect(life.cover('A').state).toBe('covered');
    expect(life.cover('B')).toMatchObject({ due: 40_00 });
  });

  test('a family of six that paid for five is covered once one moves away', () => {
    const life = new FamilyLife([...FIVE, 'f'], 250);
    expect(life.cover('head')).toMatchObject({ reason: 'unpaid', due: 50_00 });
    expect(life.wait(3).remove('f', 'moved').figures()).toMatchObject({
      status: 'active',
      outstanding: 0,
    });
  });

  test('an unpaid sixth who is paid for at renewal is charged once, and covered from that day', () => {
    const life = paidFive().add('a').wait(300).renew(300);
    expect(life.figures()).toEqual({ status: 'active', due: 250, outstanding: 0, owedBack: 0 });
    expect(life.cover('a')).toMatchObject({ state: 'covered', until: '2027-05-31' });
    expect(life.cover('a', '2025-12-01').state).toBe('uncovered');
  });

  test('a baby born after an early renewal costs 50, on the next year, and not 100', () => {
    const life = paidFive().wait(300).renew(250).wait(1);
    expect(chargesForNewMember(life.household, BABY, life.today)).toMatchObject([
      { membership: { id: 'next' }, amount: 50_00, due: 50_00 },
    ]);
    const toCollect = () => householdCoverOf(life.household, life.today).outstanding;
    life.add('a');
    expect(toCollect()).toBe(50_00);
    expect(life.household.memberships.map((one) => clearedByNext(life.household, one))).toEqual([
      50_00, 0,
    ]);
    expect(life.pay(50, 'a', 'next').cover('a').state).toBe('covered');
    expect(toCollect()).toBe(0);
  });

  test('a baby born after a part-paid renewal is paid for on this year, where 50 covers them', () => {
    const life = paidFive().wait(300).renew(100).wait(1);
    expect(chargesForNewMember(life.household, BABY, life.today)).toMatchObject([
      { membership: { id: 'period' }, amount: 50_00, due: 50_00 },
      { membership: { id: 'next' }, amount: 50_00, due: 200_00 },
    ]);
    expect(life.add('a', 50).cover('a').state).toBe('covered');
  });

  test.each([
    [250, true],
    [100, false],
  ])('with %i paid on the next year, a baby is better paid for there: %s', (birr, better) => {
    const { household } = paidFive().wait(300).renew(birr).wait(1).add('a');
    expect(isBetterPaidOnNext(household, household.memberships[0])).toBe(better);
  });

  test("the next year clears a newcomer's charge on this one, and not the family's own debt", () => {
    const life = new FamilyLife(FIVE, 100).wait(1).add('a').wait(300).renew(120);
    // 150 of this year's 250, and 180 of the next year's 300.
    expect(householdCoverOf(life.household, life.today).outstanding).toBe(330_00);
    life.pay(150).pay(180, undefined, 'next');
    expect(householdCoverOf(life.household, life.today)).toMatchObject({
      count: 6,
      outstanding: 0,
    });
  });

  test('renewing refunds nothing of what was paid for a sixth during the year', () => {
    expect(paidFive().add('a', 50).wait(300).renew(300).figures()).toMatchObject({
      due: 300,
      owedBack: 0,
    });
  });

  test('a death refunds nothing and frees a place; a mistaken entry is refunded', () => {
    expect(paidSix().remove('f').figures()).toMatchObject({ due: 300, owedBack: 0 });
    const refilled = paidSix().remove('f').wait(1).add('a');
    expect(refilled.cover('a').state).toBe('covered');
    expect(refilled.remove('a', 'entered_in_error').figures()).toMatchObject({
      due: 300,
      owedBack: 0,
    });
    const mistaken = paidSix().remove('f', 'entered_in_error');
    expect(mistaken.figures()).toMatchObject({ due: 250, owedBack: 50 });
    expect(mistaken.refund(50).figures()).toEqual({
      status: 'active',
      due: 250,
      outstanding: 0,
      owedBack: 0,
    });
  });

  test('when the last member dies the household is closed, and a new head reopens it', () => {
    const life = new FamilyLife(['head'], 100).wait(1).remove('head');
    expect(isClosed(life.household)).toBe(true);
    expect(householdCoverOf(life.household, life.today)).toEqual({
      best: undefined,
      count: 0,
      members: 0,
      outstanding: 0,
    });
    expect(() => life.add('child')).toThrow('one_head');
    expect(life.add(['heir', { relationship: 'head' }], 150).covered()).toEqual(['heir']);
  });

  test('paid cover that has not begun is covered from its first day', () => {
    const life = new FamilyLife(FIVE, 250, aPeriod({ coverageStart: '2025-07-20' }));
    expect(life.cover('head')).toMatchObject({ state: 'upcoming', from: '2025-07-20' });
    expect(life.covered('2025-07-20')).toEqual(FIVE);
  });

  test("a part-paid early renewal does not hide today's cover", () => {
    const life = paidFive().wait(340).renew(100);
    expect(householdCoverOf(life.household, life.today)).toMatchObject({
      best: { state: 'covered', until: '2026-05-31' },
      count: 5,
      outstanding: 150_00,
    });
    expect(life.cover('head', '2026-06-01')).toMatchObject({ reason: 'unpaid', due: 150_00 });
  });

  test('an earlier day is judged by what had happened by then', () => {
    const life = new FamilyLife(FIVE, 100).wait(10).pay(150).wait(10).remove('b').wait(10);
    expect(
      ['2025-06-15', '2025-06-25', '2025-07-05'].map((day) => life.covered(day).length),
    ).toEqual([0, 5, 4]);
    expect(life.cover('head', '2026-06-01')).toMatchObject({
      reason: 'expired',
      endedOn: '2026-05-31',
    });
  });

  test('an undone removal brings back the same person, in their own place', () => {
    const life = paidFive().remove('b').wait(1).add('baby').wait(1).act('restoreMember', 'b', {});
    expect(life.covered()).toEqual(FIVE);
    expect(life.figures().outstanding).toBe(50);
  });

  test('two phones that remove one person for different reasons settle alike in either order', () => {
    for (const reasons of [
      ['died', 'entered_in_error'],
      ['entered_in_error', 'died'],
    ]) {
      const life = paidSix().remove('f', reasons[0]).remove('f', reasons[1]);
      expect([life.household.members[5].removedReason, life.figures().owedBack]).toEqual([
        'died',
        0,
      ]);
    }
  });

  test("undoing a move never undoes another phone's record of a death", () => {
    const moved = () => paidFive().remove('b', 'moved');
    const undo = (life) => life.act('restoreMember', 'b', { undoes: 'moved' });
    for (const life of [undo(moved()).remove('b'), undo(moved().remove('b'))]) {
      expect(life.household.members[0].removedReason).toBe('died');
    }
  });

  test('a membership that was never paid for is not said to have given cover', () => {
    expect(new FamilyLife(FIVE, 100).wait(400).cover('head')).toEqual({
      state: 'uncovered',
      reason: 'expired',
    });
  });

  test('a head who returns after a successor was named does not make two heads', () => {
    const life = paidFive().remove('head', 'moved', 'b').act('restoreMember', 'head', {});
    expect(life.household.members.filter((one) => one.relationship === 'head')).toMatchObject([
      { id: 'b' },
    ]);
  });

  test('a renewal priced before another phone added a sixth still covers the five, in either order', () => {
    const sale = { soldForIds: FIVE };
    for (const life of [
      paidFive().add('a').renew(250, NEXT_YEAR, sale),
      paidFive().renew(250, NEXT_YEAR, sale).add('a'),
    ]) {
      expect(life.covered('2026-07-01')).toEqual(FIVE);
      expect(life.figures('next')).toEqual({
        status: 'active',
        due: 250,
        outstanding: 50,
        owedBack: 0,
      });
    }
  });
});

describe('under core_family, at 1,260 with 300 for each extra person and a fee of 40', () => {
  const period = aPeriod({
    extraRule: 'core_family',
    premiumPerHousehold: 1260_00,
    premiumPerExtraMember: 300_00,
    registrationFee: 40_00,
    bands: [{ name: 'Town', premiumPerHousehold: 1710_00, premiumPerExtraMember: 400_00 }],
  });
  const people = [
    ['head', { phone: '0911223344' }],
    ['wife', { relationship: 'spouse', dateOfBirth: '1992-01-01' }],
    ['second wife', { relationship: 'spouse', dateOfBirth: '1995-01-01' }],
    ['17', { dateOfBirth: '2007-06-02' }],
    ['18', { dateOfBirth: '2007-06-01' }],
    ['disabled', { dateOfBirth: '2000-01-01', disabled: true }],
    ['mother', { relationship: 'parent', dateOfBirth: '1950-01-01' }],
  ];
  const paid = () => new FamilyLife(people, 1900, period).wait(1);

  test('the price names who costs what', () => {
    expect(paid().account().price.lines).toEqual([
      {
        kind: 'household',
        memberIds: ['head', 'wife', 'second wife', '17', 'disabled'],
        amount: 1260_00,
      },
      { kind: 'extra', memberIds: ['18'], amount: 300_00 },
      { kind: 'extra', memberIds: ['mother'], amount: 300_00 },
      { kind: 'registration', memberIds: [], amount: 40_00 },
    ]);
  });

  test('a band has its own amounts, an unknown one is refused, and a renewal has no fee', () => {
    const life = new FamilyLife(people, 0, period, { band: ' town' });
    expect(life.figures().due).toBe(1710 + 800 + 40);
    expect(life.household.memberships[0].band).toBe('Town');
    expect(() => new FamilyLife(people, 0, period, { band: 'City' })).toThrow('band_unknown');
    const next = { ...period, id: 'next', coverageStart: '2026-06-01', coverageEnd: '2027-05-31' };
    expect(life.renew(0, next).figures('next').due).toBe(1260 + 900);
  });

  test('an indigent family pays nothing, and its newcomers are covered', () => {
    const life = new FamilyLife(people, undefined, period, {
      type: 'indigent',
      indigentRef: 'I-1',
      band: 'Town',
    });
    life.add(['uncle', { relationship: 'other' }]);
    expect(life.figures()).toEqual({ status: 'active', due: 0, outstanding: 0, owedBack: 0 });
    expect(life.covered()).toHaveLength(8);
  });

  test('a sale may leave out an extra person, but nobody of the core family', () => {
    const without = (left) => ({
      soldForIds: people.map(([id]) => id).filter((id) => id !== left),
    });
    const life = new FamilyLife(people, 1600, period, without('mother'));
    expect(life.figures()).toEqual({ status: 'active', due: 1600, outstanding: 300, owedBack: 0 });
    expect(life.cover('mother')).toMatchObject({ reason: 'extra_unpaid', due: 300_00 });
    expect(() => new FamilyLife(people, 1600, period, without('wife'))).toThrow('left_out');
  });

  test('a change of head never changes the price, and the family keeps its phone', () => {
    const life = paid().act('changeHead', '18', {
      relationships: [{ memberId: 'wife', relationship: 'parent' }],
    });
    life.correct('17', { relationship: 'other' }).correct('head', { dateOfBirth: '1980-01-01' });
    expect(headOf(life.household)).toMatchObject({ id: '18', phone: '0911223344' });
    expect(life.household.members[0].relationship).toBe('parent');
    expect(life.figures()).toEqual({ status: 'active', due: 1900, outstanding: 0, owedBack: 0 });
  });

  test('a correction that makes someone cost extra uncovers that person alone, until it is undone', () => {
    const life = paid()
      .add(['aunt', { relationship: 'other' }])
      .pay(300)
      .wait(1)
      .correct('17', { dateOfBirth: '2005-01-01' });
    expect(life.covered()).toEqual([
      '18',
      'aunt',
      'disabled',
      'head',
      'mother',
      'second wife',
      'wife',
    ]);
    expect(life.figures()).toMatchObject({ status: 'active', outstanding: 300 });
    expect(life.correct('17', { dateOfBirth: '2009-01-01' }).covered()).toHaveLength(8);
  });

  test('a correction that makes someone core is owed back', () => {
    expect(paid().correct('18', { disabled: true }).figures()).toMatchObject({
      due: 1600,
      owedBack: 300,
    });
  });
});
