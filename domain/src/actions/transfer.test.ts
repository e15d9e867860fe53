import { expect, test } from 'vitest';
import { needsRenewalToJoin } from '../household/charges';
import { valueOrThrow } from '../problems';
import { aHousehold, aPeriod } from '../testing/factories';
import { FamilyLife } from '../testing/family-life';
import { contextAt } from './apply';
import { transferMembers } from './transfer';

const SIX = ['head', 'b', 'c', 'd', 'e', 'f'];

function transfer(from, to, movers, succession = {}) {
  const named = Object.entries(movers).map(([memberId, relationship]) => ({
    memberId,
    newId: `new ${memberId}`,
    relationship,
  }));
  to.time = from.time;
  to.household.id = 'another household';
  const outcome = transferMembers(
    from.household,
    to.household,
    named,
    succession,
    contextAt('supervisor', from.time),
  );
  [from.household, to.household] = valueOrThrow(outcome).households;
}

function splitOff() {
  const life = new FamilyLife(['head'], 0);
  life.household = aHousehold({ members: [], memberships: [], splitFrom: 'household', version: 0 });
  return life;
}

test('people who are split off keep their cover and its place, and renew with no fee', () => {
  const [from, to] = [new FamilyLife(SIX, 300).wait(30), splitOff()];
  transfer(from, to, { f: 'child', e: 'head' });
  expect([from.covered(), to.covered()]).toEqual([
    ['b', 'c', 'd', 'head'],
    ['new e', 'new f'],
  ]);
  expect(to.cover('new e')).toMatchObject({ until: '2026-05-31' });
  expect(from.figures()).toMatchObject({ due: 300, owedBack: 0 });
  expect(from.add('baby').figures().outstanding).toBe(50);

  expect(() => to.renew(250, aPeriod())).toThrow('already_enrolled');
  const next = aPeriod({
    id: 'next',
    coverageStart: '2026-06-01',
    coverageEnd: '2027-05-31',
    registrationFee: 40_00,
  });
  expect(to.renew(250, next).figures('next')).toMatchObject({ status: 'active', due: 250 });
});

test('someone who joins a split-off household waits for its renewal, which is known beforehand', () => {
  const [from, to] = [new FamilyLife(SIX, 300).wait(30), splitOff()];
  transfer(from, to, { e: 'head' });
  const waits = (life) => needsRenewalToJoin(life.household, life.today);
  expect([waits(from), waits(to)]).toEqual([false, true]);
  expect(to.add('baby').cover('baby')).toEqual({ state: 'uncovered', reason: 'not_enrolled' });
  expect(waits(to.renew(250))).toBe(false);
});

test('a covered person who joins a full household is not charged again', () => {
  const [from, to] = [new FamilyLife(SIX, 300).wait(30), new FamilyLife(SIX.slice(0, 5), 250)];
  transfer(from, to, { f: 'other' });
  expect([to.cover('new f').state, to.figures().outstanding]).toEqual(['covered', 0]);
});

test('an unpaid person takes their charge to the household that they join', () => {
  const [from, to] = [
    new FamilyLife(SIX.slice(0, 5), 250).add('f').wait(30),
    new FamilyLife(SIX.slice(0, 5), 250),
  ];
  transfer(from, to, { f: 'other' });
  expect([from.figures().outstanding, to.figures().outstanding]).toEqual([0, 50]);
});

test('a head who goes needs a successor, and a new household needs a head', () => {
  const from = new FamilyLife(SIX, 300);
  expect(() => transfer(from, splitOff(), { head: 'head' })).toThrow('new_head_required');
  expect(() => transfer(from, splitOff(), { b: 'child' })).toThrow('one_head');
});
