import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, makeItem, toInstant, membersSentIn, unpackHouseholds } from '@cbhi/domain';
import { FakeApi, paidEnrollmentItem } from '@cbhi/domain/testing';
import { startTestServer, TEST_START } from '@cbhi/server/testing';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createHttp } from './http';
import { createApiClient } from './officer';

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xd9]);

async function startReal() {
  const server = await startTestServer();
  return {
    api: createApiClient(createHttp(server.url, async () => true)),
    kebeleIds: server.kebeleIds,
    period: server.period,
    authorize: () => server.authorize('officer'),
    advance: server.clock.advance,
    close: server.close,
  };
}

async function startFake() {
  const schemeId = randomUUID();
  const kebeleIds = [randomUUID(), randomUUID()];
  const place = { schemeId, woreda: 'Mecha', zone: 'West Gojjam', region: 'Amhara' };
  const kebeles = kebeleIds.map((id, n) => ({ ...place, id, code: `K${n}`, name: `Kebele ${n}` }));
  const period = {
    id: randomUUID(),
    schemeId,
    version: 1,
    status: 'open' as const,
    windowStart: '2026-12-07',
    windowEnd: '2027-02-05',
    coverageStart: '2026-12-07',
    coverageEnd: '2027-12-06',
    premiumPerHousehold: 25_000,
    premiumPerExtraMember: 5_000,
    includedMembers: 5,
  };
  let time = TEST_START;
  const wait = vi.fn(async () => {});
  const api = new FakeApi({ kebeles, periods: [period], now: () => time, wait });
  const user = { id: randomUUID(), displayName: 'Hirut Bekele', kebeleIds: [kebeleIds[0]] };
  return {
    api,
    kebeleIds,
    period,
    wait,
    authorize: async () => api.authorize({ ...user, role: 'officer', language: 'en' }),
    advance: (ms) => void (time += ms),
    close: async () => {},
  };
}

let subject, api, token, kebeleId;

async function begin(start) {
  subject = await start();
  api = subject.api;
  kebeleId = subject.kebeleIds[0];
  token = (await api.signIn(await subject.authorize())).accessToken;
}
afterEach(() => subject.close());

const enrollment = (receiptNumber, changes = {}) =>
  paidEnrollmentItem({
    newId: randomUUID,
    kebeleId,
    period: subject.period,
    capturedAt: TEST_START,
    receiptNumber,
    ...changes,
  });
const send = async (...items) => (await api.sync(token, { items })).results;
const verdicts = async (...items) => (await send(...items)).map((one) => one.error ?? one.state);
const pullAll = async () => unpackHouseholds((await api.pull(token, kebeleId, '')).households);
const refusal = (call, problem) => expect(call).rejects.toMatchObject({ problem });

describe.each([
  ['the fake', startFake],
  ['the real server', startReal],
])('%s', (_name, start) => {
  beforeEach(() => begin(start));

  test('exchanges a code once, and gives each sign-in its own device number', async () => {
    const grant = await subject.authorize();
    const first = await api.signIn(grant);
    expect(first.user).toMatchObject({ role: 'officer', kebeleIds: [kebeleId] });
    await refusal(api.signIn(grant), 'unauthorized');
    const second = await api.signIn(await subject.authorize());
    expect(second.deviceNumber).not.toBe(first.deviceNumber);
  });

  test('refuses a token after sign-out', async () => {
    await api.signOut(token);
    await refusal(send(), 'unauthorized');
  });

  test('refuses a token after 30 days', async () => {
    subject.advance(30 * DAY_MS + 1);
    await refusal(send(), 'unauthorized');
  });

  test('sends reference data and pages once, and then nothing while idle', async () => {
    const items = [enrollment('R-1')];
    const first = await api.sync(token, { items, revision: 0, cursors: {} });
    expect(first.reference.kebeles.map(({ id }) => id)).toEqual([kebeleId]);
    expect(first.reference.periods).toContainEqual(subject.period);
    expect(unpackHouseholds(first.pages[0].households, membersSentIn(items))).toEqual(
      await pullAll(),
    );
    const { epoch, revision } = first;
    const cursors = { [kebeleId]: first.pages[0].cursor };
    const idle = await api.sync(token, { items: [], epoch, revision, cursors });
    expect([idle.reference, idle.pages]).toEqual([undefined, []]);
  });

  test('numbers a household, and replays the result when it is sent again', async () => {
    const item = enrollment('R-1');
    const [result] = await send(item);
    expect(result.householdNumber).toMatch(/^H-\d{6}$/);
    expect(await send(item)).toEqual([result]);
    expect(await pullAll()).toMatchObject([{ householdNumber: result.householdNumber }]);
  });

  test('refuses other content under a used id, and an item that it only partly knows', async () => {
    const item = enrollment('R-1');
    const newer = { ...enrollment('R-3'), priority: 1 };
    expect(await verdicts(item, { ...enrollment('R-2'), id: item.id }, newer)).toEqual([
      'synced',
      'item_changed',
      'unsupported',
    ]);
    expect(await pullAll()).toHaveLength(1);
  });

  test('judges each item of a batch by itself', async () => {
    expect(
      await verdicts(
        enrollment('R-1'),
        enrollment(' r-1'),
        { id: randomUUID(), table: 'households', op: 'insert' },
        enrollment('R-2', { kebeleId: subject.kebeleIds[1] }),
        enrollment('R-3', { capturedAt: TEST_START - 40 * DAY_MS }),
        enrollment('R-4', { capturedAt: 0 }),
        enrollment('R-5'),
      ),
    ).toEqual([
      'synced',
      'receipt_used',
      'invalid_item',
      'kebele_not_assigned',
      'window_closed',
      'held_clock',
      'synced',
    ]);
    expect(await pullAll()).toHaveLength(2);
  });

  test('holds an item back until the one before it is accepted', async () => {
    const first = enrollment('R-1');
    const edit = makeItem('updateHousehold', {
      id: randomUUID(),
      recordId: first.recordId,
      after: first.id,
      payload: { capturedAt: toInstant(TEST_START), changes: { village: { to: 'Gote 9' } } },
    });
    expect(await verdicts(edit)).toEqual(['blocked']);
    expect(await verdicts(first, edit)).toEqual(['synced', 'synced']);
    expect(await pullAll()).toMatchObject([{ village: 'Gote 9' }]);
  });

  test('pulls only what changed past the cursor, and only in scope', async () => {
    await send(enrollment('R-1'));
    const { cursor } = await api.pull(token, kebeleId, '');
    const later = enrollment('R-2');
    await send(later);
    const page = await api.pull(token, kebeleId, cursor);
    expect(page).toMatchObject({ households: { households: { id: [later.recordId] } } });
    await refusal(api.pull(token, subject.kebeleIds[1], ''), 'not_found');
  });

  test('takes nothing from a phone of another epoch, or from a batch that is too large', async () => {
    const reply = await api.sync(token, { items: [enrollment('R-1')], epoch: 'earlier' });
    expect(reply.results).toEqual([]);
    const tooMany = Array.from({ length: LIMITS.batchItems + 1 }, (_, n) => enrollment(`R-${n}`));
    await refusal(send(...tooMany), 'too_large');
    expect(await pullAll()).toEqual([]);
  });

  test('takes a photo only for a known member, and only up to the limit', async () => {
    const item = enrollment('R-1');
    const memberId = item.payload.members[0].id;
    await refusal(api.uploadPhoto(token, memberId, JPEG), 'not_found');
    await send(item);
    await api.uploadPhoto(token, memberId, JPEG);
    const huge = new Uint8Array(LIMITS.photoBytes + 1);
    await refusal(api.uploadPhoto(token, memberId, huge), 'too_large');
  });
});

test('the fake can be told to delay, fail and refuse', async () => {
  await begin(startFake);
  api.delay(3000);
  api.fail('server_error');
  api.refuse('window_closed');
  await refusal(send(enrollment('R-1')), 'server_error');
  expect(subject.wait).toHaveBeenCalledWith(3000);
  expect(await verdicts(enrollment('R-1'), enrollment('R-2'))).toEqual(['window_closed', 'synced']);
  expect(api.households).toMatchObject([{ householdNumber: 'H-000123' }]);
});
