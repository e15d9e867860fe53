import { gzipSync } from 'node:zlib';
import { LIMITS, moneySchema, replyOf } from '@cbhi/domain';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';
import { startTestServer, type TestServer } from './testing';
import { deactivateUser } from './users';
import { buildApp } from './app';
import type { Feature } from './http/feature';
import { FEATURES } from './routes';

const probes: Feature = (app, { db }) => {
  const shape = { amount: moneySchema, text: z.string().optional() };
  app.post(
    '/double',
    {
      config: { access: 'sync' },
      schema: { body: z.object(shape), response: { 200: replyOf(shape) } },
    },
    async ({ body }) => ({ ...body, amount: body.amount * 2 }),
  );
  app.get('/broken/:name', { config: { access: 'public' } }, async () => {
    await db.selectFrom('users').select('id').execute();
    throw Object.assign(new Error('Key (Almaz)\n    at Almaz'), { detail: 'Almaz', code: '23505' });
  });
};

const serverTime = '2027-01-06T07:00:00.000Z';
const gzipped = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
const logged: string[] = [];
let server: TestServer;
let token: string;
beforeAll(async () => {
  server = await startTestServer({
    features: [...FEATURES, probes],
    log: { write: (line) => logged.push(line) },
  });
  token = await server.token('officer');
});
afterAll(() => server.close());

describe('replies', () => {
  it('carry money as text and the time, and are never cached', async () => {
    const reply = await server.call('POST', '/double', { token, body: { amount: '125.25' } });
    expect(reply.body).toEqual({ amount: '250.50', serverTime });
    expect(reply.headers.get('cache-control')).toBe('no-store');
  });

  it('spend few bytes on headers', async () => {
    const { headers } = await server.call('POST', '/double', { token, body: { amount: '1' } });
    expect(
      [...headers].map(([name, value]) => `${name}: ${value}\r\n`).join('').length,
    ).toBeLessThan(350);
  });

  it.each([
    ['/nowhere', 404, 'not_found'],
    ['/app/', 404, 'not_found'],
    ['/broken/%zz', 400, 'invalid_request'],
    ['/kebeles', 401, 'unauthorized'],
    ['/broken/x', 500, 'server_error'],
  ])('to %s fail in the one shape', async (path, status, error) => {
    const reply = await server.call('GET', path);
    expect(reply.status).toBe(status);
    expect(reply.body).toEqual({ error, message: expect.any(String), serverTime });
  });

  it('to a request that Node itself refuses fail in that shape too', async () => {
    const reply = await server.call('GET', '/health', { headers: { cookie: 'a'.repeat(20_000) } });
    expect(reply.status).toBe(431);
    expect(reply.body).toEqual({
      error: 'invalid_request',
      message: expect.any(String),
      serverTime,
    });
  });

  it("name a schema's own problem", async () => {
    const reply = await server.call('POST', '/double', { token, body: { amount: '1.2345' } });
    expect(reply).toMatchObject({ status: 400, body: { error: 'amount_decimals' } });
  });

  it('and logs say nothing of an error but its kind and place', async () => {
    const reply = await server.call('GET', '/broken/Almaz?who=Almaz', { token });
    await server.call('GET', '/nowhere/Almaz');
    const everything = JSON.stringify(reply.body) + logged.join('');
    expect(everything).toMatch(/23505.*\/broken\/:name/s);
    expect(everything).not.toContain('Almaz');
    expect(everything).not.toContain(token);
  });
});

describe('bodies', () => {
  const send = (body: Uint8Array, headers: Record<string, string> = gzipped) =>
    server.call('POST', '/double', { token, body, headers });
  const json = (length: number) =>
    Buffer.from(JSON.stringify({ amount: '1', text: 'a'.repeat(length) }));

  it('travel gzipped both ways', async () => {
    const reply = await send(gzipSync(json(5000)));
    expect(reply.body.text).toHaveLength(5000);
    expect(reply.headers.get('content-encoding')).toBe('gzip');
  });

  it('are refused past the limit once decompressed', async () => {
    const reply = await send(gzipSync(json(LIMITS.bodyBytes * 10)));
    expect(reply).toMatchObject({ status: 413, body: { error: 'too_large', serverTime } });
  });

  it.each([
    ['not gzip', json(10)],
    ['cut short', gzipSync(json(5000)).subarray(0, 30)],
    ['not JSON', gzipSync('{')],
  ])('that are %s are a bad request', async (_, body) => {
    expect(await send(body)).toMatchObject({ status: 400, body: { error: 'invalid_request' } });
  });

  it('are not read before the caller is known', async () => {
    const reply = await server.call('POST', '/double', { body: json(10), headers: gzipped });
    expect(reply.status).toBe(401);
  });
});

describe('access', () => {
  it('must be declared by every route', async () => {
    const careless: Feature = (app) => void app.get('/open', async () => ({}));
    await expect(buildApp({ db: server.db, now: Date.now, features: [careless] })).rejects.toThrow(
      'config.access',
    );
  });

  it('follows the route table for nobody, an officer and a deactivated user', async () => {
    const closed = await server.token('officer2');
    await deactivateUser(server.db, server.userIds.officer2, server.clock.now());
    for (const { method, url, access } of server.app.routeTable) {
      if (access === 'public') continue;
      const status = async (as?: string) => (await server.call(method, url, { token: as })).status;
      expect(await status(), url).toBe(401);
      expect(await status('made-up'), url).toBe(401);
      expect((await status(closed)) === 401, url).toBe(access !== 'sync');
      if (access === 'supervisor') expect(await status(token), url).toBe(403);
    }
  });

  it("limits each user's rate apart from others at the same address", async () => {
    const limited = await startTestServer({ rateLimit: 2 });
    onTestFinished(() => limited.close());
    const [busy, calm] = [await limited.token('officer'), await limited.token('officer2')];
    const ask = (as: string) => limited.call('GET', '/kebeles', { token: as });
    await ask(busy);
    await ask(busy);
    const refused = await ask(busy);
    expect(refused).toMatchObject({ status: 429, body: { error: 'rate_limited', serverTime } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await ask(calm)).status).toBe(200);
    expect((await limited.call('GET', '/health')).status).toBe(200);
  });
});

it('documents routes in their wire form', async () => {
  const { body } = await server.call('GET', '/openapi.json');
  const reply = ['paths', '/double', 'post', 'responses', '200', 'content', 'application/json'];
  expect(body).toHaveProperty([...reply, 'schema', 'properties', 'amount', 'type'], 'string');
  expect(body).toHaveProperty(['paths', '/periods', 'get', 'security'], [{ token: [] }]);
  expect(body).toHaveProperty(['paths', '/periods', 'get', 'parameters', 0, 'name'], 'kebele');
});
