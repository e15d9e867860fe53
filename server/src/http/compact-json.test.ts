import { COMPACT_JSON_TYPE, compactJson, expandJson } from '@cbhi/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment } from '../testing/items';

let server, token;
beforeAll(async () => {
  server = await startTestServer();
  token = await server.token('officer');
});
afterAll(() => server.close());

const headers = { accept: COMPACT_JSON_TYPE, 'content-type': COMPACT_JSON_TYPE };
const post = (body) => server.call('POST', '/sync', { token, body, headers });

test('a compact push is answered compactly, with what a plain one is told', async () => {
  const request = { items: Array.from({ length: 20 }, () => enrollment(server)), cursors: {} };
  const reply = await post(compactJson(request));
  const plain = await server.call('POST', '/sync', { token, body: request });
  expect(reply.headers.get('content-type')).toContain(COMPACT_JSON_TYPE);
  expect(plain.body.results.map(({ state }) => state)).toEqual(Array(20).fill('synced'));
  expect(expandJson(JSON.parse(reply.body))).toEqual(plain.body);
});

test('a short reply stays plain', async () => {
  expect((await post(compactJson({ items: [] }))).body).toMatchObject({ results: [] });
});

test('a body that is not compact JSON is refused in plain JSON', async () => {
  expect(await post({ outline: { items: [''] }, texts: [] })).toMatchObject({
    status: 400,
    body: { error: 'invalid_request' },
  });
});
