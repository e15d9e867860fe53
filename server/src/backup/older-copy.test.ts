import { SYNC_FORMAT, SYNC_FORMAT_HEADER } from '@cbhi/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { call, startTestServer, takeSnapshot } from '../testing';
import { enrollment } from '../testing/items';

let server, token, lines;
beforeEach(async () => {
  lines = [];
  server = await startTestServer({ log: { write: (line) => lines.push(line) } });
  token = await server.token('officer');
});
afterEach(() => server.close());

const headers = { [SYNC_FORMAT_HEADER]: String(SYNC_FORMAT) };
const sync = (body) =>
  call(`${server.url}/sync`, 'POST', { token, headers, body: { items: [], ...body } });
const family = (receiptNumber) => enrollment(server, { receiptNumber });

test('an older copy of the database is treated as restored once a phone has seen further', async () => {
  const putBack = await takeSnapshot(server, { sameEpoch: true });
  const lost = family('R-1');
  const { epoch, cash, results } = (await sync({ items: [lost], cashCursor: '' })).body;
  await putBack();

  const next = family('R-2');
  const request = { items: [next], epoch, cashCursor: cash.cursor };
  const replies = await Promise.all([sync(request), sync(request)]);
  const answered = replies.filter(({ status }) => status !== 401).map(({ body }) => body);
  expect(answered).toMatchObject(answered.map(() => ({ results: [], epoch: answered[0].epoch })));
  expect(answered[0].epoch).not.toBe(epoch);
  expect(lines.join()).toContain('older copy');
  expect((await sync({})).status).toBe(401);

  token = await server.token('officer');
  const items = [next, { ...lost, ack: results[0].ack }];
  const { body } = await sync({ ...request, items, epoch: answered[0].epoch });
  expect(body.results.map((result) => result.householdNumber)).toEqual([
    expect.stringMatching(/^H-[1-9]\d{5}$/),
    'H-000001',
  ]);
});

test('a cursor that the server never gave starts the book over, and no epoch', async () => {
  const { epoch, cash } = (await sync({ items: [family('R-1')], cashCursor: '' })).body;
  expect((await sync({ epoch, cashCursor: cash.cursor })).body).not.toHaveProperty('cash');
  const [, digest, mac] = cash.cursor.split('.');
  for (const cashCursor of [`999.${digest}`, `999.${digest}.${mac}`])
    expect((await sync({ epoch, cashCursor })).body).toMatchObject({
      epoch,
      cash: { fromStart: true },
    });
});
