import { DAY_MS, HOUR_MS, PHONE_TIME_HEADER, toInstant } from '@cbhi/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../app';
import { call, startTestServer, TEST_PASSWORD } from '../testing';
import { startOffice } from '../testing/command-line';
import { enrollment } from '../testing/items';
import { admitGuess } from '../users/guesses';
import { saveReachedAt } from '.';

const YEARS_2 = 730 * DAY_MS;
const ERRORS = [
  ['20 hours ahead', 20 * HOUR_MS],
  ['2 years ahead', YEARS_2],
  ['20 hours behind', -20 * HOUR_MS],
  ['2 years behind', -YEARS_2],
];

/** A woreda whose three users have signed in, and whose first officer has synced. */
async function startWoreda(options = {}) {
  const lines = [];
  const log = { write: (line) => lines.push(line) };
  const server = await startTestServer({ log, ...options });
  onTestFinished(() => server.close());
  const { clock, db } = server;
  const tokens = {};
  for (const name of ['officer', 'officer2', 'supervisor']) tokens[name] = await server.token(name);
  let { url } = server;
  const as = (name, method, path, body, lead = 0) => {
    const headers = lead === null ? {} : { [PHONE_TIME_HEADER]: String(clock.now() + lead) };
    return call(url + path, method, { token: tokens[name], body, headers });
  };
  const woreda = {
    ...server,
    lines,
    as,
    /** `lead` is the phone's own error, or null for a phone that does not tell its time. */
    sync: (name, lead = 0, items = []) => as(name, 'POST', '/sync', { items }, lead),
    async health() {
      const { body } = await call(`${url}/health`, 'GET');
      return body.status ?? body.error;
    },
    /** Off for `pause`, and then on again with its clock wrong by `error`. */
    async restart(pause, error) {
      clock.advance(pause);
      clock.setError(error);
      const app = await buildApp({ db, log, now: clock.serverNow, uptime: clock.now });
      onTestFinished(() => app.close());
      url = await app.listen({ host: '127.0.0.1', port: 0 });
    },
  };
  await woreda.sync('officer');
  return woreda;
}

describe.each(ERRORS)('a clock that is %s', (_, error) => {
  test('is noticed as soon as it is set, and trusted again once it is corrected', async () => {
    const woreda = await startWoreda();
    woreda.clock.setError(error);
    expect(await woreda.health()).toBe('server_clock');
    expect(woreda.lines.join()).toMatch(/clock is doubted/);
    const close = ['supervisor', 'PUT', `/periods/${woreda.period.id}`, { status: 'closed' }];
    const refused = await woreda.as(...close);
    expect(refused).toMatchObject({ status: 503, body: { error: 'server_clock' } });
    expect(refused.headers.get('retry-after')).toBe('60');

    woreda.clock.setError(0);
    expect(await woreda.health()).toBe('ok');
    expect((await woreda.as(...close)).status).toBe(200);
  });

  test('after a weekend off is noticed by the second phone at the latest', async () => {
    const woreda = await startWoreda();
    await woreda.restart(3 * DAY_MS, error);
    await woreda.sync('officer');
    await woreda.sync('officer2');
    expect(await woreda.health()).toBe('server_clock');
    await woreda.restart(0, 0);
    expect((await woreda.sync('officer')).status).toBe(200);
    expect(await woreda.health()).toBe('ok');
  });
});

test('a long shutdown is not a fault', async () => {
  const woreda = await startWoreda();
  await woreda.restart(YEARS_2, 0);
  expect(await woreda.health()).toBe('ok');
  expect((await woreda.sync('officer')).status).toBe(401);
  expect(await woreda.health()).toBe('ok');
});

test.each([-YEARS_2, -2 * DAY_MS, 2 * DAY_MS, YEARS_2])(
  'one phone that is wrong by %d ms stops nobody else, even straight after a start',
  async (lead) => {
    const woreda = await startWoreda();
    await woreda.restart(5 * DAY_MS, 0);
    await woreda.sync('officer2', lead);
    expect(await woreda.health()).toBe(lead === -2 * DAY_MS ? 'clock_disputed' : 'ok');
    const { body } = await woreda.sync('officer', null, [enrollment(woreda)]);
    expect(body.results).toMatchObject([{ state: 'synced' }]);
    await woreda.sync('supervisor');
    await woreda.sync('officer2', lead);
    expect(await woreda.health()).toBe('ok');
  },
);

test('the supervisor is told, also by a sign-in under that clock', async () => {
  const woreda = await startWoreda();
  woreda.clock.setError(DAY_MS);
  expect((await woreda.as('supervisor', 'GET', '/server-status')).body.clock).toBe('doubted');
  expect(await woreda.signIn('supervisor', TEST_PASSWORD)).toMatchObject({ clockDoubted: true });
});

test('items from release 1.0 are enough to show a clock that has gone back', async () => {
  const woreda = await startWoreda();
  await woreda.restart(5 * DAY_MS, 0);
  await woreda.sync('officer', null, [enrollment(woreda)]);
  await woreda.restart(0, -20 * HOUR_MS);
  expect(await woreda.health()).toBe('server_clock');
});

test('records from a wrong clock give way to two phones', async () => {
  const woreda = await startWoreda();
  await woreda.restart(0, 20 * DAY_MS);
  await woreda.sync('officer', 20 * DAY_MS);
  await woreda.restart(0, 0);
  await woreda.sync('officer2');
  expect(await woreda.health()).toBe('server_clock');
  await woreda.sync('supervisor');
  expect(await woreda.health()).toBe('ok');
  await woreda.restart(0, 0);
  expect(await woreda.health()).toBe('ok');
});

test('records from a wrong clock give way to "cbhi confirm-clock", with no restart', async () => {
  const { server, cbhi } = await startOffice();
  const health = async () => (await call(`${server.url}/health`, 'GET')).status;
  await saveReachedAt(server.db, server.clock.now() + YEARS_2);
  expect(await health()).toBe(503);
  const now = vi.spyOn(Date, 'now').mockReturnValue(server.clock.now());
  const confirmed = await cbhi('confirm-clock');
  now.mockRestore();
  expect(confirmed).toMatchObject({
    code: 0,
    out: expect.stringContaining(toInstant(server.clock.now())),
  });
  expect(await health()).toBe(200);
});

describe('a clock that ran 2 years ahead', () => {
  test('signs nobody out', async () => {
    const woreda = await startWoreda();
    await woreda.restart(0, YEARS_2);
    expect((await woreda.sync('officer')).body.error).toBe('server_clock');
    await woreda.session('officer');
    woreda.clock.setError(0);
    expect((await woreda.sync('officer')).status).toBe(200);
  });

  test('leaves no token that lasts for years', async () => {
    const { clock, db, ...woreda } = await startWoreda();
    clock.setError(YEARS_2);
    await woreda.health();
    const token = await woreda.token('officer');
    clock.setError(0);
    expect((await woreda.call('GET', '/kebeles', { token })).status).toBe(200);
    const deliveries = db.selectFrom('deliveries').select('subject');
    const later = toInstant(clock.now() + DAY_MS);
    expect(await deliveries.where('deliveredAt', '>', later).execute()).toEqual([]);
    clock.advance(31 * DAY_MS);
    expect((await woreda.call('GET', '/kebeles', { token })).status).toBe(401);
  });

  test('leaves no lock-out', async () => {
    const { clock, db } = await startWoreda();
    const guess = (time) => admitGuess(db, 'officer', '10.0.0.1', time);
    while (await guess(clock.now() + YEARS_2));
    expect(await guess(clock.now())).toBe(true);
  });

  test('leaves no rate limit', async () => {
    const woreda = await startWoreda({ rateLimit: 2 });
    const ahead = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + YEARS_2);
    while ((await woreda.sync('officer')).status === 200);
    ahead.mockRestore();
    expect((await woreda.sync('officer')).status).toBe(200);
  });
});
