import { SYNC_FORMAT } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { clientOf, enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { version } from '../../package.json';
import { createHttp } from '../api/http';
import { createApiClient } from '../api/officer';
import { handOver } from '../capture/handOver';
import { withdrawItem } from '../capture/withdrawItem';
import { updateDeviceState } from '../database/deviceState';
import { readWorkspace } from '../queries/workspace';

/** The real server, whose JSON is changed before the app's own client reads it. */
function rewritten(server, rewrite) {
  const http = createHttp(server.url, async () => true);
  const transformResponse = (text) => rewrite(JSON.parse(text));
  const plain = (request) => ({ ...request, headers: { ...request.headers, Accept: '*/*' } });
  return () =>
    createApiClient((schema, request) => http(schema, { ...plain(request), transformResponse }));
}

/** A server that takes nothing, and gives every item this error. */
function answering(error, more = {}) {
  return (real) => ({
    sync: async (token, request) => ({
      ...(await real.sync(token, { ...request, items: [] })),
      results: request.items.map(({ id }) => ({ id, state: 'failed', error })),
      ...more,
    }),
  });
}

test("a request names the app's version and its sync format", async () => {
  let headers;
  const client = await clientOf((request, response) => {
    ({ headers } = request);
    response.end();
  });
  await client.signOut('token').catch(() => undefined);
  expect(headers).toMatchObject({ 'app-version': version, 'sync-format': String(SYNC_FORMAT) });
});

test('a value that the app does not know fails no accepted work, and asks for an update', async () => {
  const { server, phone, supervisor } = await startField();
  await (await supervisor()).savePeriod({ ...server.period, status: 'closed' }, server.period);
  await enroll(phone);
  const newer = rewritten(server, (reply) => {
    reply.reference.periods[0].status = 'suspended';
    return reply;
  });
  expect(await syncThrough(phone, newer)).toEqual({ problem: null });
  expect(await verdicts(phone)).toEqual(['synced']);
  expect(await find(phone)).toMatchObject([{ householdNumber: 'H-000001' }]);
  expect(await readWorkspace(phone)).toMatchObject({
    outdated: 'app',
    periods: [{ status: 'open' }, {}],
  });

  await phone.sync();
  expect(await readWorkspace(phone)).toMatchObject({
    outdated: null,
    periods: [{ status: 'closed' }, {}],
  });
});

test.each([
  [SYNC_FORMAT + 1, 'app'],
  [SYNC_FORMAT - 1, 'server'],
  [undefined, 'server'],
])(
  'a server of format %s takes work, its pages are not read, and the %s is outdated',
  async (format, outdated) => {
    const { server, phone, colleague } = await startField();
    const other = await colleague();
    await enroll(other);
    await other.sync();
    await enroll(phone);
    await syncThrough(
      phone,
      rewritten(server, (reply) => ({ ...reply, format })),
    );
    expect(await verdicts(phone)).toEqual(['synced']);
    expect(await find(phone)).toHaveLength(1);
    expect(await readWorkspace(phone)).toMatchObject({ outdated });

    await phone.sync();
    expect(await find(phone)).toHaveLength(2);
  },
);

test.each([
  ['held_for_audit', 'held'],
  ['unsupported', 'deferred'],
  ['server_clock', 'deferred'],
])('work answered %s cannot be discarded, and goes again', async (error, status) => {
  const { phone } = await startField();
  await enroll(phone);
  await syncThrough(phone, answering(error));
  const [entry] = await phone.queue();
  expect(entry).toMatchObject({ status, error });
  await expect(withdrawItem(phone, entry.id)).rejects.toThrow('already_decided');
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
});

test('a hand-over that a 1.0 server cannot read waits for its update', async () => {
  const { phone } = await startField();
  await handOver(phone, { amount: 5000, reference: 'S-1' });
  await syncThrough(phone, answering('invalid_item', { format: undefined }));
  expect(await phone.queue()).toMatchObject([{ status: 'deferred' }]);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
});

test('a refusal that the app does not know is asked about again', async () => {
  const { phone } = await startField();
  await enroll(phone);
  await syncThrough(phone, answering('registry_busy'));
  expect(await phone.queue()).toMatchObject([{ status: 'refused' }]);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
});

test('an updated app works offline on what it has, and then pulls everything afresh, once', async () => {
  const { phone } = await startField();
  await enroll(phone);
  await phone.sync();
  await phone.db.write(async (sql) => {
    await sql.run("UPDATE households SET base = json_set(base, '$.village', 'As pulled before')");
    await updateDeviceState(sql, { format: SYNC_FORMAT - 1 });
  });
  phone.online = false;
  await phone.sync();
  expect(await readWorkspace(phone)).toMatchObject({ loaded: true });
  expect(await find(phone)).toMatchObject([{ village: 'As pulled before' }]);

  phone.online = true;
  const replies = [];
  const watched = (real) => ({
    sync: (token, request) =>
      real.sync(token, request).then((reply) => (replies.push(reply), reply)),
  });
  for (let n = 0; n < 2; n++) await syncThrough(phone, watched);
  expect(replies.map(({ reference, pages }) => [!!reference, pages.length])).toEqual([
    [true, 1],
    [false, 0],
  ]);
  expect((await find(phone))[0].village).not.toBe('As pulled before');
});
