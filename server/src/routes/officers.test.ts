import { DAY_MS, toInstant } from '@cbhi/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { authorizePath, exchangeCode, startTestServer, TEST_PASSWORD } from '../testing';
import { enrollment, push } from '../testing/items';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const supervise = async (method, path, body) =>
  server.call(method, path, { token: await server.token('supervisor'), body });
const act = (action, body = {}, who = 'officer') =>
  supervise('POST', `/officers/${server.userIds[who]}/${action}`, body);

test('an added officer signs in with the password that was made, and has their kebeles', async () => {
  const kebeleIds = [server.kebeleIds[1]];
  const { body } = await supervise('POST', '/officers', {
    username: ' Abebe ',
    displayName: 'አበበ ከበደ',
    role: 'supervisor',
    kebeleIds,
  });
  expect(body).toMatchObject({ username: 'abebe', password: expect.stringMatching(/^\w{14}$/) });
  const { user } = await server.signIn('abebe', body.password);
  expect(user).toMatchObject({ id: body.id, role: 'officer', kebeleIds });
});

test.each([
  [{ username: 'officer2' }, 409, 'username_taken'],
  [{ username: 'አበበ' }, 400, 'username_invalid'],
  [{ displayName: ' ' }, 400, 'display_name_required'],
  [{ displayName: 'A\0' }, 400, 'text_invalid'],
  [{ password: 'short' }, 400, 'password_length'],
])('%j adds nobody', async (change, status, error) => {
  const officer = { username: 'abebe', displayName: 'Abebe', ...change };
  expect(await supervise('POST', '/officers', officer)).toMatchObject({ status, body: { error } });
  expect((await supervise('GET', '/officers')).body.officers).toHaveLength(2);
});

test("a reset replaces an officer's password, and never a supervisor's", async () => {
  await act('reset-password', { password: 'a new password' });
  await expect(server.authorize('officer')).rejects.toThrow('401');
  expect((await server.signIn('officer', 'a new password')).user.role).toBe('officer');
  expect((await act('reset-password', {}, 'supervisor')).status).toBe(404);
});

test('a reactivated officer signs in again, to the same kebeles', async () => {
  await act('deactivate');
  await act('reactivate');
  expect((await server.signIn('officer')).user.kebeleIds).toEqual([server.kebeleIds[0]]);
});

test("the list gives each officer's last sync and app version", async () => {
  await push(server, await server.token('officer'), []);
  expect((await supervise('GET', '/officers')).body.officers).toMatchObject([
    { lastSyncAt: toInstant(server.clock.now()), appVersion: expect.stringMatching(/^\d+\./) },
    { lastSyncAt: null, appVersion: null },
  ]);
});

describe("a deactivated officer's phone, two years on,", () => {
  let oldToken, unsent;
  beforeEach(async () => {
    oldToken = await server.token('officer');
    unsent = enrollment(server, {});
    await act('deactivate');
    server.clock.advance(730 * DAY_MS);
  });

  async function expectOnlyHandsOver(token) {
    expect(await push(server, token, [unsent])).toMatchObject([{ error: 'held_deactivated' }]);
    expect((await server.call('GET', '/kebeles', { token })).status).toBe(401);
    expect((await supervise('GET', '/held-items')).body.items).toMatchObject([{ id: unsent.id }]);
  }

  const submit = (form) =>
    server.call('POST', authorizePath('verifier'), {
      body: new URLSearchParams({ username: 'officer', password: TEST_PASSWORD, ...form }),
    });

  test('hands over its work with the token that it kept', () => expectOnlyHandsOver(oldToken));

  test('hands over its work through the sign-in page', async () => {
    expect(await submit({})).toMatchObject({
      status: 403,
      body: expect.stringContaining('name="handOver" value="true"'),
    });
    expect((await submit({ handOver: 'true', password: 'wrong' })).status).toBe(401);
    const { headers } = await submit({ handOver: 'true' });
    const { body } = await exchangeCode(server.url, {
      code: new URL(headers.get('location')).searchParams.get('code'),
      codeVerifier: 'verifier',
      redirectUri: 'cbhi://signed-in',
    });
    expect(body.user.kebeleIds).toEqual([]);
    await expectOnlyHandsOver(body.accessToken);
  });
});
