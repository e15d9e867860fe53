import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@cbhi/domain';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, fetchHousehold, itemNow } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise, unacceptedCash } from '../testing/sync';
import { receiveItems } from '.';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const send = async (...items) => outcomesOf(await pushAs(server, 'officer', ...items));
const receive = async (items, now, options) => {
  const officer = { schemeId: server.schemeId, userId: server.userIds.officer, role: 'officer' };
  return outcomesOf(await receiveItems(server.db, officer, items, now, options));
};
const firstPayment = async () =>
  (await fetchHousehold(server, await server.token('officer'), 'H-000001')).memberships[0]
    .payments[0];

test('receipts of invisible characters are refused', async () => {
  const enrolled = enrollment(server);
  const cash = { membershipId: enrolled.payload.membership.id, receiptNumber: '\u200b' };
  const pay = () => itemNow(server, 'pay', randomUUID(), { ...cash, amount: '0.00' });
  expect(await send(enrolled, pay(), pay())).toEqual([
    'synced',
    'receipt_required',
    'receipt_required',
  ]);
});

test.each(['Gote 2', 'Gote 9'])('a held edit from %s with a NUL is refused', async (from) => {
  const enrolled = enrollment(server);
  const edit = itemNow(server, 'updateHousehold', enrolled.recordId, {
    timeUncertain: true,
    changes: { village: { from, to: 'a\u0000b' } },
  });
  expect(await send(enrolled, edit)).toEqual(['synced', 'held_clock']);
  expect(await decide(server, edit)).toMatchObject({
    status: 400,
    body: { error: 'text_invalid' },
  });
  expect(await send(edit)).toEqual(['text_invalid']);
});

test('an unforeseen error fails one item, which is kept and goes through once it is mended', async () => {
  await sql`create unique index unforeseen on households (village)`.execute(server.db);
  const items = ['A', 'A', 'B'].map((village) => {
    const item = enrollment(server);
    return { ...item, payload: { ...item.payload, village } };
  });
  expect(await send(...items)).toEqual(['synced', 'server_error', 'synced']);
  expect(await unacceptedCash(server)).toMatchObject([{ id: items[1].id, amount: '250.00' }]);

  const from1_0 = { token: await server.token('officer'), unnamed: true };
  const reply = await server.call('POST', '/sync', { ...from1_0, body: { items, revision: 0 } });
  expect(outcomesOf(reply.body.results)).toEqual(['synced', 'blocked', 'synced']);

  await sql`drop index unforeseen`.execute(server.db);
  expect(await send(...items)).toEqual(['synced', 'synced', 'synced']);
});

test.each(['9999-12-31T23:00:00Z', '0000-01-01T00:00:00Z'])(
  'work captured at %s is listed with its cash, and dated on arrival',
  async (capturedAt) => {
    const item = enrollment(server, { capturedAt: Date.parse(capturedAt) });
    expect(await send(item)).toEqual(['held_clock']);
    const listed = [{ id: item.id, capturedAt: null, amount: '250.00' }];
    expect((await supervise(server, 'GET', '/held-items')).body.items).toMatchObject(listed);
    expect(await unacceptedCash(server)).toMatchObject(listed);
    await decide(server, item);
    expect((await firstPayment()).receivedAt).toBe(toInstant(server.clock.now()));
  },
);

test.each([730, -730])('a doubted clock, %i days off, decides nothing', async (days) => {
  const [earlier, item] = [enrollment(server), enrollment(server)];
  await send(earlier);
  const wrongTime = server.clock.now() + days * DAY_MS;
  expect(await receive([earlier, item], wrongTime, { clockDoubted: true })).toEqual([
    'synced',
    'server_clock',
  ]);
  expect(await unacceptedCash(server)).toMatchObject([{ id: item.id, error: 'server_clock' }]);
  expect(await pushAs(server, 'officer', item)).toMatchObject([{ householdNumber: 'H-000002' }]);
});

test.each([730, -730])(
  'work that was held under an unnoticed clock, %i days off, keeps its own date',
  async (days) => {
    const item = enrollment(server);
    expect(await receive([item], server.clock.now() + days * DAY_MS)).toEqual(['held_clock']);
    server.clock.advance(DAY_MS);
    await decide(server, item);
    expect((await firstPayment()).receivedAt).toBe(item.payload.capturedAt);
  },
);
