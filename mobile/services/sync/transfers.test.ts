import {
  accountOf,
  activeMembers,
  addisDay,
  coverOf,
  HOUR_MS,
  liveMembership,
  shiftDate,
} from '@cbhi/domain';
import { expect, test } from 'vitest';
import { enroll, find, startField, verdicts } from '@/testing/field';
import { childInput, memberInput, payingInput } from '@/testing/phone';
import { addDependent } from '../capture/addDependent';
import { renewMembership } from '../capture/renewMembership';

const NAMES = ['Almaz', 'Dawit', 'Hana', 'Kebede', 'Lemlem'];

function enrollFamily(phone, father, size, birr) {
  const children = NAMES.slice(0, size - 1).map((name) =>
    childInput({ fullName: `${name} ${father}`, dateOfBirth: '2001-01-01' }),
  );
  return enroll(phone, {
    members: [memberInput({ fullName: father }), ...children],
    membership: payingInput({ amount: birr * 100 }),
  });
}

const read = async (phone, { id }) => (await find(phone)).find((one) => one.id === id);

async function renew(phone, household, birr) {
  const soldForIds = activeMembers(await read(phone, household)).map(({ id }) => id);
  const membership = payingInput({ amount: birr * 100, soldForIds });
  await renewMembership(phone, { householdId: household.id, membership });
}

/** Next year's window is open. One phone renews a family of six offline, and its sixth then moves. */
async function startWithMover(birr) {
  const field = await startField();
  const { server, phone } = field;
  const from = await enrollFamily(phone, 'Abebe Kebede', 6, 300);
  const to = await enrollFamily(phone, 'Tolosa Gemechu', 5, 250);
  await phone.sync();
  const office = await field.supervisor();
  const today = addisDay(server.clock.now());
  await office.savePeriod({ ...server.period, windowEnd: today }, server.period);
  const next = await office.savePeriod({
    ...server.period,
    windowStart: shiftDate(today, 1, 'day'),
    coverageStart: shiftDate(server.period.coverageEnd, 1, 'day'),
    coverageEnd: shiftDate(server.period.coverageEnd, 1, 'year'),
  });
  server.clock.advance(24 * HOUR_MS);
  await phone.sync();
  await renew(phone, from, birr);
  server.clock.advance(HOUR_MS);

  const mover = { memberId: from.members[5].id, relationship: 'other' };
  const move = () => office.transferPeople(from.id, { toHouseholdId: to.id, members: [mover] });
  const other = await field.colleague();

  /** For next year: outstanding and owed back in birr, and how many people are covered. */
  async function standings() {
    for (const one of [phone, other, phone]) await one.sync();
    expect(new Set([...(await verdicts(phone)), ...(await verdicts(other))])).toEqual(
      new Set(['synced']),
    );
    return [await read(phone, from), await read(phone, to)].map((household) => {
      const { outstanding, owedBack } = accountOf(household, liveMembership(household, next.id));
      const covers = [...coverOf(household, next.coverageStart).values()];
      const covered = covers.filter(({ state }) => state === 'covered').length;
      return [outstanding / 100, owedBack / 100, covered];
    });
  }
  const totals = () => office.readTotals(next.id);
  return { phone, other, to, move, standings, totals };
}

test.each(['old', 'new'])(
  "a mover whom both households paid for is owed back once, when the %s one's renewal arrives first",
  async (first) => {
    const { phone, other, to, move, standings, totals } = await startWithMover(300);
    await move();
    await other.sync();
    await renew(other, to, 300);
    await (first === 'old' ? phone : other).sync();
    expect(await standings()).toEqual([
      [0, 0, 5],
      [0, 50, 6],
    ]);
    expect((await totals()).rows.map(({ owedBack }) => owedBack)).toEqual([0, 5000]);
  },
);

test('a mover is not asked for again by a household that had renewed before they came', async () => {
  const { other, to, move, standings } = await startWithMover(300);
  await renew(other, to, 250);
  await other.sync();
  await move();
  expect(await standings()).toEqual([
    [0, 0, 5],
    [0, 0, 6],
  ]);
});

test.each(['before', 'after'])(
  'an unpaid mover takes their charge along, when the renewal arrives %s the move',
  async (when) => {
    const { phone, other, to, move, standings } = await startWithMover(250);
    if (when === 'before') await phone.sync();
    await move();
    await other.sync();
    await renew(other, to, 250);
    await other.sync();
    expect(await standings()).toEqual([
      [0, 0, 5],
      [50, 0, 0],
    ]);
  },
);

test('a baby born after a split is covered by way of the household that holds the membership', async () => {
  const { server, phone, supervisor } = await startField();
  const office = await supervisor();
  const old = await enrollFamily(phone, 'Abebe Kebede', 5, 250);
  await phone.sync();
  const number = await office.transferPeople(old.id, {
    members: [{ memberId: old.members[1].id, relationship: 'head' }],
  });
  await phone.sync();
  const [split] = await find(phone, number);

  const baby = childInput({ fullName: 'Sara Girma', dateOfBirth: '2027-01-05' });
  const payment = { membershipId: old.memberships[0].id, receiptNumber: 'B-1', amount: 5000 };
  await addDependent(phone, { householdId: old.id, member: baby, payment });
  await phone.sync();
  await office.transferPeople(old.id, {
    toHouseholdId: split.id,
    members: [{ memberId: baby.id, relationship: 'child' }],
  });
  await phone.sync();
  const covers = coverOf(await read(phone, split), addisDay(server.clock.now()));
  expect([...covers.values()]).toMatchObject(
    Array(2).fill({ state: 'covered', until: server.period.coverageEnd }),
  );
});
