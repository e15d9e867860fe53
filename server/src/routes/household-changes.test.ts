import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@cbhi/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, fetchHousehold, itemNow, push } from '../testing/items';

let server, officer, supervisor;

beforeEach(async () => {
  server = await startTestServer();
  [officer, supervisor] = [await server.token('officer'), await server.token('supervisor')];
});
afterEach(() => server.close());

const FAMILY = [
  ['Abebe Kebede Alemu', 'M', '1970-01-01', 'head'],
  ['Tigist Worku Desta', 'F', '1975-01-01', 'spouse'],
  ['Dawit Abebe Kebede', 'M', '1998-01-01', 'child'],
  ['Hana Abebe Kebede', 'F', '2020-01-01', 'child'],
];

const post = (path, body) => server.call('POST', path, { token: supervisor, body });
const read = (number) => fetchHousehold(server, supervisor, number);
const coveredIn = async (number) =>
  (await read(number)).members
    .filter((one) => one.covered)
    .map((one) => one.fullName.split(' ')[0]);

async function enroll({ people = FAMILY, amount = '250', sale = {}, period = server.period } = {}) {
  const item = enrollment(server, { period });
  item.payload.members = people.map(([fullName, sex, dateOfBirth, relationship]) => ({
    id: randomUUID(),
    fullName,
    sex,
    dateOfBirth,
    relationship,
  }));
  Object.assign(item.payload.membership, sale).payment.amount = amount;
  const [{ householdNumber, error }] = await push(server, officer, [item]);
  return error ?? read(householdNumber);
}

async function setTariff(settings) {
  const { body } = await server.call('PUT', `/periods/${server.period.id}`, {
    token: supervisor,
    body: settings,
  });
  return body.period;
}

const LAWFUL = {
  extraRule: 'core_family',
  registrationFee: '20',
  bands: [{ name: 'Town', premiumPerHousehold: '400', premiumPerExtraMember: '100' }],
};

test('a membership keeps the tariff that it was sold under, and is repriced under it too', async () => {
  const period = await setTariff(LAWFUL);
  const { householdNumber, memberships } = await enroll({
    period,
    amount: '520',
    sale: { band: 'town' },
  });
  expect(memberships[0]).toMatchObject({ band: 'Town', premiumDue: '520.00', status: 'active' });
  expect(await enroll({ period, sale: { band: 'City' } })).toBe('band_unknown');

  expect(await setTariff({ premiumPerHousehold: '900' })).toMatchObject({
    extraRule: 'core_family',
    bands: [{ name: 'Town' }],
  });
  const reprice = async (body) => {
    await post(`/memberships/${memberships[0].id}/reprice`, {
      ...body,
      reason: 'Wrong at the sale',
    });
    return (await read(householdNumber)).memberships[0];
  };
  expect(await reprice({ type: 'paying', band: null })).toMatchObject({
    premiumDue: '320.00',
    owedBack: '200.00',
  });
  expect(await reprice({ type: 'indigent', indigentRef: 'I-4' })).toMatchObject({
    status: 'active',
    premiumDue: '0.00',
    owedBack: '520.00',
  });
});

test('a phone on release 1.0 is not sent a period that it would misprice', async () => {
  await setTariff(LAWFUL);
  const { body } = await server.call('POST', '/sync', {
    token: officer,
    body: { items: [], revision: 0 },
    unnamed: true,
  });
  expect(body.reference.periods.map(({ id }) => id)).toEqual([server.lastPeriod.id]);
});

test("a moved household leaves its old kebele's phones, whose earlier work is still accepted", async () => {
  const { id, householdNumber, memberships } = await enroll({ amount: '100' });
  const [from, to] = server.kebeleIds;
  const pull = async (since = '') =>
    (await server.call('GET', `/households?kebele=${from}&since=${since}`, { token: officer }))
      .body;
  const payment = (receiptNumber) =>
    itemNow(server, 'pay', randomUUID(), {
      membershipId: memberships[0].id,
      receiptNumber,
      amount: '150',
    });
  const [{ cursor }, earlier] = [await pull(), payment('P-1')];
  server.clock.advance(HOUR_MS);
  await post(`/households/${id}/move`, { kebeleId: to });
  server.clock.advance(HOUR_MS);

  const page = await pull(cursor);
  expect([page.movedAwayIds, page.households.households.id]).toEqual([[id], []]);
  expect((await pull(page.cursor)).movedAwayIds).toBeUndefined();
  expect(await push(server, officer, [earlier, payment('P-2')])).toMatchObject([
    { state: 'synced' },
    { error: 'held_late' },
  ]);
  expect(await fetchHousehold(server, officer, householdNumber)).toBeUndefined();
  expect(
    await fetchHousehold(server, await server.token('officer2'), householdNumber),
  ).toMatchObject({ kebeleId: to, memberships: [{ status: 'active' }] });
});

test('a son who is split off keeps his cover for as long as the membership gives it', async () => {
  const { id, householdNumber, members, memberships } = await enroll();
  server.clock.advance(DAY_MS);
  const { body: split } = await post(`/households/${id}/transfer`, {
    members: [{ memberId: members[2].id, relationship: 'head' }],
  });
  expect([await coveredIn(householdNumber), await coveredIn(split.householdNumber)]).toEqual([
    ['Abebe', 'Tigist', 'Hana'],
    ['Dawit'],
  ]);

  await post(`/payments/${memberships[0].payments[0].id}/void`, { reason: 'Never taken' });
  expect(await coveredIn(split.householdNumber)).toEqual([]);
  const paid = itemNow(server, 'pay', randomUUID(), {
    membershipId: memberships[0].id,
    receiptNumber: '7',
    amount: '250',
  });
  const renamed = itemNow(server, 'updateMember', members[2].id, {
    changes: { fullName: { to: 'Dawud Abebe Kebede' }, relationship: { to: 'other' } },
  });
  await push(server, officer, [paid, renamed]);
  await setTariff({ coverageEnd: '2031-01-01' });
  expect((await read(split.householdNumber)).members).toMatchObject([
    {
      fullName: 'Dawud Abebe Kebede',
      relationship: 'head',
      cover: { state: 'covered', until: '2031-01-01' },
    },
  ]);
});

test('one decision merges a family entered twice, and an edit of the dropped record reaches the kept one', async () => {
  const [kept, dropped] = [await enroll(), await enroll()];
  const { body } = await server.call('GET', '/duplicate-flags', { token: supervisor });
  await post(`/duplicate-flags/${body.flags[0].id}/resolve`, { action: 'merge' });
  await push(server, officer, [
    itemNow(server, 'updateMember', dropped.members[3].id, {
      changes: { fullName: { to: 'Hanna Abebe Kebede' } },
    }),
    itemNow(server, 'removeMember', dropped.members[1].id, { reason: 'entered_in_error' }),
  ]);
  expect(await coveredIn(dropped.householdNumber)).toEqual(['Abebe', 'Tigist', 'Dawit', 'Hanna']);
  expect((await read(kept.householdNumber)).memberships[0]).toMatchObject({
    premiumDue: '250.00',
    owedBack: '250.00',
  });
});

test('a cancellation owes everything back, unless it is made with no refund', async () => {
  for (const [noRefund, owedBack] of [
    [undefined, '250.00'],
    [true, '0.00'],
  ]) {
    const { householdNumber, memberships } = await enroll();
    await post(`/memberships/${memberships[0].id}/cancel`, { reason: 'Left the scheme', noRefund });
    expect((await read(householdNumber)).memberships[0]).toMatchObject({
      status: 'cancelled',
      owedBack,
    });
  }
});

const OTHER_HEAD = ['Mulu Girma Haile', 'F', '1950-01-01', 'head'];

test('someone who joins a paid household is covered there once their old membership is cancelled', async () => {
  const [from, to] = [await enroll(), await enroll({ people: [OTHER_HEAD] })];
  await post(`/households/${from.id}/transfer`, {
    toHouseholdId: to.id,
    members: [{ memberId: from.members[2].id, relationship: 'other' }],
  });
  await post(`/memberships/${from.memberships[0].id}/cancel`, { reason: 'Left the scheme' });
  expect(await coveredIn(to.householdNumber)).toEqual(['Mulu', 'Dawit']);
});

test.each(['move', 'transfer'])(
  'a %s that brings a person beside their other record is flagged',
  async (way) => {
    const flags = async () =>
      (await server.call('GET', '/duplicate-flags', { token: supervisor })).body.flags;
    const [here, there] = server.kebeleIds;
    const family = await enroll();
    await post(`/households/${family.id}/move`, { kebeleId: there });
    const other = await enroll({ people: [OTHER_HEAD, FAMILY[3]] });
    await post(`/households/${family.id}/transfer`, {
      members: [{ memberId: family.members[2].id, relationship: 'head' }],
    });
    expect(await flags()).toEqual([]);
    const members = [{ memberId: family.members[3].id, relationship: 'other' }];
    const body = way === 'move' ? { kebeleId: here } : { toHouseholdId: other.id, members };
    await post(`/households/${family.id}/${way}`, body);
    expect(await flags()).toHaveLength(1);
  },
);
