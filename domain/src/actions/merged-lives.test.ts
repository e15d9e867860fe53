import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountOf } from '../household/account';
import { coverOf } from '../household/cover';
import { activeMembers } from '../household/members';
import { HouseholdSet } from '../sync/household-set';
import { aPeriod } from '../testing/factories';
import { FamilyLife, NEXT_YEAR } from '../testing/family-life';
import { addisDay, DAY_MS } from '../values/dates';
import { sumOf } from '../values/money';
import { contextAt } from './apply';
import { mergeMembers } from './merge';
import { transferMembers } from './transfer';

const life = fc.record({
  cores: fc.array(fc.boolean(), { minLength: 1, maxLength: 6 }),
  birr: fc.constantFrom('indigent', undefined, 100, 250, 300, 500),
  joiner: fc.constantFrom('none', 'unpaid', 'paid'),
  topUp: fc.constantFrom(0, 200),
  renewal: fc.constantFrom(0, 100, 250, 600),
});
const step = fc.record({
  kind: fc.constantFrom('join', 'across', 'transfer'),
  from: fc.nat(2),
  to: fc.nat(2),
  picks: fc.tuple(fc.nat(9), fc.nat(9)),
});

function live({ cores, birr, joiner, topUp, renewal }, name, extraRule) {
  const people = [
    [`${name} head`, { relationship: 'head', dateOfBirth: '1970-01-01' }],
    ...cores.map((core, at) => [
      `${name} ${at}`,
      core ? {} : { relationship: 'other', dateOfBirth: '1990-01-01' },
    ]),
  ];
  const listing = birr === 'indigent' && { type: 'indigent', indigentRef: name, payment: null };
  const id = `${name} year`;
  const one = new FamilyLife(people, listing ? 0 : birr, aPeriod({ extraRule }), {
    id,
    ...listing,
  });
  one.household.id = name;
  one.wait(10);
  if (joiner !== 'none')
    one.add([`${name} later`, { relationship: 'other' }], joiner === 'paid' ? 50 : undefined, id);
  one.wait(10);
  if (topUp) one.pay(topUp, undefined, id);
  one.wait(10);
  const payment = { id: `${name} cash`, receiptNumber: '9', amount: renewal * 100 };
  if (renewal)
    one.act('renew', `${name} next`, { type: 'paying', payment }, { ...NEXT_YEAR, extraRule });
  return one.wait(10);
}

function take({ kind, picks }, from, to, context, turn) {
  const [goer, stayer] = [from, to].map((household, side) => {
    const members = activeMembers(household);
    return members[picks[side] % members.length]?.id;
  });
  if (!goer || !stayer) return undefined;
  const newHeadId = activeMembers(from).find(({ id }) => id !== goer)?.id;
  if (kind === 'transfer') {
    const mover = { memberId: goer, newId: `mover ${turn}`, relationship: 'other' };
    return from === to ? undefined : transferMembers(from, to, [mover], { newHeadId }, context);
  }
  const choices = { joinHouseholds: kind === 'join', samePeople: [] };
  return mergeMembers(
    { household: to, memberId: stayer },
    { household: from, memberId: goer },
    context,
    choices,
  );
}

const moneyIn = (households) =>
  sumOf(households, (one) => sumOf(one.memberships, (each) => accountOf(one, each).premiumPaid));

test('a chain of merges and transfers, over two years, loses no birr and no day of cover', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('headcount', 'core_family'),
      fc.tuple(life, life, life),
      fc.array(step, { minLength: 1, maxLength: 3 }),
      (extraRule, stories, steps) => {
        const lives = stories.map((story, at) => live(story, 'ABC'[at], extraRule));
        const { time, today } = lives[0];
        const days = [-35, -25, -15, -5, 0].map((back) => addisDay(time + back * DAY_MS));
        let households = lives.map(({ household }) => household);
        const money = moneyIn(households);
        const coveredOn = (day) =>
          households.flatMap((one) =>
            [...coverOf(one, day, today)].flatMap(([id, { state }]) =>
              state === 'covered' ? id : [],
            ),
          );
        steps.forEach((one, turn) => {
          const outcome = take(
            one,
            households[one.from],
            households[one.to],
            contextAt('supervisor', time),
            turn,
          );
          if (!outcome?.ok) return;
          const had = [...days, NEXT_YEAR.coverageStart].map((day) => [day, coveredOn(day)]);
          households = households.map(
            (old) => outcome.value.households.find(({ id }) => id === old.id) ?? old,
          );
          const set = new HouseholdSet(households);
          for (const [day, ids] of had) {
            const people = ids.map((id) => set.currentRecordOf(id).member.id);
            expect(coveredOn(day), day).toEqual(expect.arrayContaining(people));
          }
          expect(moneyIn(households)).toBe(money);
        });
      },
    ),
    { seed: 1, numRuns: 80 },
  );
});
