import { randomUUID } from 'node:crypto';
import { DAY_MS, IMPORT_USER_ID, toInstant } from '@cbhi/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { saveIndigentEntries, startTestServer } from '../testing';
import { enrollFamily, FAMILY, stranger } from '../testing/families';
import { enrollment, itemNow } from '../testing/items';
import { outcomesOf, pushAs, supervise } from '../testing/sync';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const send = async (...items) => outcomesOf(await pushAs(server, 'officer', ...items));
const act = (kind, recordId, payload) => {
  server.clock.advance(1000);
  return send(itemNow(server, kind, recordId, payload));
};
const page = async (query = '') => (await supervise(server, 'GET', `/checks?${query}`)).body;
const open = async () => (await page()).checks;
const see = (checks) =>
  supervise(server, 'POST', '/checks/seen', { ids: checks.map(({ id }) => id) });
const edit = (id, field, to) => act('updateMember', id, { changes: { [field]: { to } } });

test('a child edited into a stranger is listed, is seen, and comes back the next time', async () => {
  const { number, memberIds } = await enrollFamily(server, 0, FAMILY);
  await edit(memberIds[2], 'fullName', 'Dawet Kebede Alemu');
  expect(await open()).toEqual([]);

  const changes = { fullName: { to: 'Tolosa Gemechu' }, dateOfBirth: { to: '1950-01-01' } };
  await act('updateMember', memberIds[2], { changes });
  const checks = await open();
  expect(checks).toMatchObject([
    {
      kind: 'person_changed',
      by: expect.stringMatching(/\w/),
      households: [{ number, headName: 'Kebede Alemu Kassa' }],
      changes: [{ from: 'Dawet Kebede Alemu' }, { from: '2015-09-20', to: '1950-01-01' }],
    },
  ]);

  await see(checks);
  const seen = { by: expect.stringMatching(/\w/), at: toInstant(server.clock.now()) };
  server.clock.advance(1000);
  await see(checks);
  expect(await open()).toEqual([]);
  expect((await page('state=seen')).checks).toMatchObject([{ id: checks[0].id, seen }]);
  await edit(memberIds[2], 'sex', 'F');
  expect(await open()).toMatchObject([{ changes: [{ field: 'sex' }] }]);
});

test('small edits that add up are listed once', async () => {
  const { memberIds } = await enrollFamily(server, 0, FAMILY);
  for (const year of [2013, 2011, 2010])
    await edit(memberIds[2], 'dateOfBirth', `${year}-09-20`);
  expect(await open()).toMatchObject([{ changes: [{ from: '2015-09-20', to: '2011-09-20' }] }]);
});

test('an adult and a first payment are listed when done late, not when they arrive late', async () => {
  const item = enrollment(server);
  const { membership } = item.payload;
  delete membership.payment;
  await send(item);
  const adult = { ...stranger(1)[0], relationship: 'parent', householdId: item.recordId };
  const inTime = itemNow(server, 'addMember', randomUUID(), adult);
  server.clock.advance(70 * DAY_MS);
  await send(inTime);
  expect(await open()).toEqual([]);
  await act('addMember', randomUUID(), { ...adult, fullName: 'Hailu Girma' });
  await act('pay', randomUUID(), {
    membershipId: membership.id,
    receiptNumber: '1',
    amount: '250',
  });
  expect(await open()).toMatchObject([
    { kind: 'late_payment', amount: '250.00', daysAfterWindow: 40 },
    { kind: 'late_adult', person: 'Hailu Girma' },
  ]);
});

test('a shared card is listed until mended, again when it recurs, and never for an import', async () => {
  await enrollFamily(server, 0, stranger(1), { cardNumber: 'AB-012' });
  const second = await enrollFamily(server, 0, stranger(9), { cardNumber: 'ab12' });
  const setCard = (to) => act('updateHousehold', second.id, { changes: { cardNumber: { to } } });
  const checks = await open();
  expect(checks).toMatchObject([{ kind: 'card_twice', households: [{}, {}] }]);
  await server.db.updateTable('households').set({ createdBy: IMPORT_USER_ID }).execute();
  expect(await open()).toEqual([]);

  await setCard('AB-12');
  await see(await open());
  expect(await open()).toEqual([]);
  await setCard('AB-13');
  expect(await open()).toEqual([]);
  await setCard('AB-12');
  expect(await open()).toMatchObject([{ kind: 'card_twice', reference: 'AB-12' }]);
});

test('indigent references that are used twice or are off the list', async () => {
  const entry = { reference: 'L-1', kebeleId: server.kebeleIds[0], headName: 'Almaz', village: '' };
  await saveIndigentEntries(server.db, server.period, [entry]);
  const listed = (indigentRef) => {
    const item = enrollment(server);
    const { payment: _none, ...sale } = item.payload.membership;
    item.payload.membership = { ...sale, type: 'indigent', indigentRef };
    return item;
  };
  await send(listed('L-1'), listed('L-1'), listed('L-2'));
  expect((await page()).counts).toEqual({ reference_twice: 1, reference_off_list: 1 });
  await see(await open());
  await send(listed('L-1'));
  expect(await open()).toMatchObject([{ kind: 'reference_twice', households: [{}, {}, {}] }]);
});

test('gaps, voids, bank payments, over-refunds and discarded cash', async () => {
  const first = enrollment(server, { receiptNumber: '0101' });
  const { id: membershipId, payment } = first.payload.membership;
  const pay = (receiptNumber, more = {}) =>
    itemNow(server, 'pay', randomUUID(), { membershipId, receiptNumber, amount: '10', ...more });
  const refused = pay('0102', { membershipId: 'none' });
  await send(first, refused, pay('0105', { method: 'bank' }));
  await act('discard', refused.id, {});
  await act('refund', randomUUID(), { membershipId, amount: '30' });
  await supervise(server, 'POST', `/payments/${payment.id}/void`, { reason: 'Never paid' });

  const byKind = async () => (await open()).sort((a, b) => a.kind.localeCompare(b.kind));
  expect(await byKind()).toMatchObject([
    { kind: 'bank_payment', amount: '10.00', reference: '0105' },
    { kind: 'discarded_cash', amount: '10.00', reference: '0102' },
    { kind: 'over_refund', amount: '20.00' },
    { kind: 'receipt_gap', reference: '0103 – 0104' },
    { kind: 'void', amount: '250.00', reason: 'Never paid' },
  ]);
  await send(pay('0103'), pay('0104'));
  expect((await page('kind=receipt_gap')).checks).toEqual([]);
  await see(await open());
  expect(await page()).toMatchObject({ checks: [], counts: {} });
  expect((await page('state=seen')).checks).toHaveLength(4);
});

test('the pages hold each check once', async () => {
  const first = enrollment(server, { receiptNumber: '1' });
  const bank = { membershipId: first.payload.membership.id, amount: '1', method: 'bank' };
  const payments = Array.from({ length: 40 }, (_, index) =>
    itemNow(server, 'pay', randomUUID(), { ...bank, receiptNumber: `${3 + 2 * index}` }),
  );
  await send(first, ...payments);
  const pages = [await page('page=0'), await page('page=1')];
  expect(pages).toMatchObject([
    { more: true, counts: { bank_payment: 40, receipt_gap: 40 } },
    { more: false },
  ]);
  expect(new Set(pages.flatMap(({ checks }) => checks.map(({ id }) => id))).size).toBe(80);
});
