import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, itemNow, push } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise } from '../testing/sync';
import { deactivateUser } from '../users';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const list = async (query = '') =>
  (await supervise(server, 'GET', `/held-items?${query}`)).body.items;
const decideAll = async (items, decision = { action: 'accept' }) =>
  (await supervise(server, 'POST', '/held-items/resolve', { items, decision })).body.errors;
const payment = (membershipId, receiptNumber) =>
  itemNow(server, 'pay', randomUUID(), { membershipId, receiptNumber, amount: '10' });

async function handOver(username, ...items) {
  const token = await server.token(username);
  await deactivateUser(server.db, server.userIds[username], server.clock.now());
  await push(server, token, items);
}

test("120 items of two officers are accepted at once, in their officers' order", async () => {
  const families = Array.from({ length: 59 }, () => enrollment(server));
  const payments = families.map((item, index) => ({
    ...payment(item.payload.membership.id, `P-${index}`),
    after: item.id,
  }));
  await handOver('officer', ...families, ...payments);
  const kebeleId = server.kebeleIds[1];
  await handOver('officer2', enrollment(server, { kebeleId }), enrollment(server, { kebeleId }));

  const items = await list();
  expect(items).toContainEqual(
    expect.objectContaining({ kebeleName: 'Bachima', type: 'paying', amount: '250.00' }),
  );
  expect(await decideAll(items.reverse())).toEqual(Array(120).fill(null));
  expect(await list()).toEqual([]);
  expect(await server.db.selectFrom('payments').select('id').execute()).toHaveLength(120);
});

test('an item that is refused, must wait or is unknown does not stop the others', async () => {
  const [good, twice, left] = ['R-1', 'R-1', 'R-2'].map((receiptNumber) =>
    enrollment(server, { receiptNumber }),
  );
  const early = { ...payment(left.payload.membership.id, 'R-3'), after: left.id };
  await handOver('officer', good, twice, left, early);
  const keys = [good, twice, early, { id: randomUUID() }, good].map(({ id }) => ({
    id,
    officerId: server.userIds.officer,
  }));
  expect(await decideAll(keys)).toEqual([null, 'receipt_used', 'blocked', 'not_found', null]);
  expect((await list()).map(({ id }) => id)).toEqual([left.id, early.id]);
});

test('rejected work is listed with its reason, and only it can be reopened', async () => {
  const item = enrollment(server, { capturedAt: 0 });
  await pushAs(server, 'officer', item);
  expect((await decide(server, item, { action: 'reopen' })).body.error).toBe('already_decided');
  await decideAll(await list(), { action: 'reject', reason: 'Unknown family' });
  const rejected = await list('state=rejected');
  expect(rejected).toMatchObject([{ id: item.id, note: 'Unknown family' }]);
  expect(await decideAll(rejected, { action: 'reopen' })).toEqual([null]);
  expect(await list()).toMatchObject([{ error: 'held_reopened', note: null }]);
  expect(await list('state=rejected')).toEqual([]);
});

test('a correction of reopened work takes its place, and is not taken as approved', async () => {
  const item = enrollment(server, { capturedAt: 0 });
  await pushAs(server, 'officer', item);
  await decide(server, item, { action: 'reject', reason: 'Unknown family' });
  await decide(server, item, { action: 'reopen' });
  const correction = { ...item, id: randomUUID(), replaces: item.id };
  expect(outcomesOf(await pushAs(server, 'officer', correction))).toEqual(['held_clock']);
  expect(await decideAll(await list())).toEqual([null]);
  const cash = await server.call('GET', '/cash', { token: await server.token('officer') });
  expect(cash.body.inHand).toBe('250.00');
});
