import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, PHONE_TIME_HEADER, SYNC_FORMAT, toInstant } from '@cbhi/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, fetchHousehold, itemNow, push } from '../testing/items';
import { outcomesOf, pushAs, supervise, unacceptedCash } from '../testing/sync';

let server, token;
beforeEach(async () => {
  server = await startTestServer();
  token = await server.token('officer');
});
afterEach(() => server.close());

const sync = async (options, body = {}) => {
  const whole = { items: [], revision: 0, cursors: {}, ...body };
  return (await server.call('POST', '/sync', { token, body: whole, ...options })).body;
};
const withFaydaId = (item) => {
  const copy = structuredClone(item);
  copy.payload.members[0].faydaId = '1234';
  return copy;
};

test('a phone on this format gets results, reference data and pages', async () => {
  expect(await sync({}, { items: [enrollment(server)] })).toMatchObject({
    format: SYNC_FORMAT,
    results: [{ state: 'synced' }],
    reference: { user: { displayName: expect.not.stringContaining('Update') } },
    pages: [{ kebeleId: server.kebeleIds[0] }],
  });
});

test('a 1.0 phone hands over its work, gets no pages, and is told at each sync to update', async () => {
  const { revision } = await sync({});
  const reply = await sync({ unnamed: true }, { items: [enrollment(server)], revision });
  expect(reply).toMatchObject({
    format: SYNC_FORMAT,
    revision,
    results: [{ state: 'synced', householdNumber: 'H-000001' }],
    reference: {
      user: { displayName: expect.stringContaining('⚠') },
      periods: [{ id: server.period.id }, { status: 'closed' }],
    },
  });
  expect(reply).not.toHaveProperty('pages');
});

test.each([
  { registrationFee: '10.00' },
  { extraRule: 'core_family' },
  { bands: [{ name: 'Town', premiumPerHousehold: '900.00', premiumPerExtraMember: '0.00' }] },
])('a period with %j is withheld from a 1.0 phone, and not held against it', async (terms) => {
  const path = `/periods/${server.period.id}`;
  await supervise(server, 'PUT', path, { ...terms, premiumPerHousehold: '400.00' });
  expect((await sync({ unnamed: true })).reference.periods).toMatchObject([{ status: 'closed' }]);
  server.clock.advance(DAY_MS);
  await push(server, token, [enrollment(server)]);
  expect((await fetchHousehold(server, token, 'H-000001')).memberships[0].premiumDue).toBe(
    '250.00',
  );
});

test('a doubted clock tells a 1.0 phone no time, and keeps its work', async () => {
  const item = enrollment(server);
  await sync({ headers: { [PHONE_TIME_HEADER]: String(server.clock.now()) } });
  server.clock.setError(20 * DAY_MS);
  expect(await sync({ unnamed: true }, { items: [item] })).toMatchObject({ error: 'server_clock' });
  expect(await sync({}, { items: [item] })).toMatchObject({
    clockDoubted: true,
    results: [{ error: 'server_clock' }],
  });
  server.clock.setError(0);
  expect(await unacceptedCash(server)).toMatchObject([{ id: item.id }]);
  expect((await sync({ unnamed: true }, { items: [item] })).results[0].state).toBe('synced');
});

test.each(['3', 'next'])('a phone on format %s gets results and nothing else', async (format) => {
  const headers = { 'sync-format': format, 'app-version': '<new>' };
  expect(await sync({ headers }, { items: [enrollment(server)] })).toEqual({
    format: SYNC_FORMAT,
    results: [expect.objectContaining({ state: 'synced' })],
    epoch: expect.any(String),
    serverTime: expect.any(String),
  });
});

test('a closing that was withheld from a phone is not held against its work', async () => {
  await supervise(server, 'PUT', `/periods/${server.period.id}`, { status: 'closed' });
  await sync({ headers: { 'sync-format': '3' } });
  server.clock.advance(DAY_MS);
  expect(outcomesOf(await push(server, token, [enrollment(server)]))).toEqual(['synced']);
});

test('outside clients, which name no format, still read periods and households', async () => {
  await push(server, token, [enrollment(server)]);
  const get = async (path) => (await server.call('GET', path, { token, unnamed: true })).body;
  expect((await get('/periods')).periods).toHaveLength(2);
  const page = await get(`/households?kebele=${server.kebeleIds[0]}`);
  expect(page.households.households.householdNumber).toEqual(['H-000001']);
});

test('each user’s last sync and app version are kept', async () => {
  const last = () => server.db.selectFrom('lastSyncs').selectAll().execute();
  await sync({ unnamed: true });
  expect(await last()).toMatchObject([{ userId: server.userIds.officer, appVersion: null }]);
  await sync({});
  expect(await last()).toMatchObject([{ appVersion: '2.0.0', format: SYNC_FORMAT }]);
  server.clock.advance(MINUTE_MS);
  await sync({});
  expect(await last()).toMatchObject([{ at: toInstant(server.clock.now()) }]);
});

test('an unsupported item is kept whole, and its cash is shown to the supervisor', async () => {
  const newField = withFaydaId(enrollment(server, { receiptNumber: 'R-1' }));
  const newType = {
    ...itemNow(server, 'pay', randomUUID(), { gift: { receiptNumber: 'R-2', amount: '40.00' } }),
    table: 'donations',
  };
  const results = await push(server, token, [newField, newType]);
  expect(outcomesOf(results)).toEqual(['unsupported', 'unsupported']);
  expect(await unacceptedCash(server)).toMatchObject([
    { kind: 'enroll', subject: expect.stringContaining('Almaz'), amount: '250.00' },
    { kind: null, error: 'unsupported', receiptNumber: 'R-2', amount: '40.00' },
  ]);
  const rows = await server.db.selectFrom('syncItems').select('body').orderBy('position').execute();
  expect(rows.map((row) => JSON.parse(row.body))).toEqual([newField, newType]);
});

test('an unsupported item is judged afresh when resent, as of its first arrival', async () => {
  const item = enrollment(server);
  await push(server, token, [withFaydaId(item)]);
  await supervise(server, 'PUT', `/periods/${server.period.id}`, { status: 'closed' });
  server.clock.advance(20 * DAY_MS);
  expect(outcomesOf(await pushAs(server, 'officer', item))).toEqual(['synced']);
  expect(await unacceptedCash(server)).toEqual([]);
});

test('the cash of an unsupported correction is listed once', async () => {
  const refused = enrollment(server, { kebeleId: server.kebeleIds[1] });
  const correction = { ...withFaydaId(refused), id: randomUUID(), replaces: refused.id };
  await push(server, token, [refused, correction]);
  expect(await unacceptedCash(server)).toMatchObject([{ id: correction.id }]);
});
