import { LANGUAGES, tokenReplySchema } from '@cbhi/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  authorizePath,
  exchangeCode,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
} from '../testing';
import { deactivateUser, resetPassword, TOKEN_LIFETIME_MS } from '../users';
import { CODE_LIFETIME_MS } from './codes';
import { GUESS_WINDOW_MS, GUESSES } from '../users/guesses';
import { LABELS } from './labels';
import { FONT_PATH } from './style';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer({ trustedProxy: ['127.0.0.1'] })));
afterEach(() => server.close());

const page = (changes = {}) => server.call<string>('GET', authorizePath('verifier', changes));
const submit = (
  username: string,
  password: string,
  { from = '192.0.2.1', ...changes }: Record<string, string> = {},
) =>
  server.call<string>('POST', authorizePath('verifier', changes), {
    body: new URLSearchParams({ username, password }),
    headers: { 'x-forwarded-for': from },
  });
const statusWith = async (token: string) =>
  (await server.call('GET', '/kebeles', { token })).status;

describe('the sign-in page', () => {
  it.each(LANGUAGES)('speaks %s when asked', async (language) => {
    const { body } = await page({ ui_locales: `fr ${language}-ET` });
    expect(body).toContain(`<html lang="${language}">`);
    expect(body).toContain(LABELS[language].password);
  });

  it("has a font for Ge'ez", async () => {
    expect((await server.call('GET', FONT_PATH)).body).toMatch(/^wOF2/);
  });

  it('can be a popup, and cannot be framed', async () => {
    const { headers } = await page();
    expect(headers.has('cross-origin-opener-policy')).toBe(false);
    expect(headers.get('content-security-policy')).toMatch(
      /frame-ancestors 'none'.*form-action 'self' cbhi:/,
    );
  });

  it('shows what was typed as text', async () => {
    const { body } = await submit('"><b>\0', 'x', { state: '"><b>' });
    expect(body).toContain(LABELS.en.wrongPassword);
    expect(body).not.toContain('<b>');
  });

  it('returns to the web app with the state', async () => {
    const redirect_uri = `${server.url}/app/signed-in`;
    const { headers } = await submit(' Officer ', TEST_PASSWORD, { redirect_uri, state: 'a&b' });
    expect(headers.get('location')?.replace(/code=[\w-]+/, 'code')).toBe(
      `${redirect_uri}?code&state=a%26b`,
    );
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://elsewhere.example/app/signed-in' },
    { redirect_uri: 'cbhi://signed-in/more' },
    { client_id: 'other' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
  ])('gives no form and no code for %j', async (changes) => {
    for (const reply of [await page(changes), await submit('officer', TEST_PASSWORD, changes)]) {
      expect(reply.status).toBe(400);
      expect(reply.body).not.toContain('<form');
    }
  });

  it('answers an unknown user as it does a wrong password', async () => {
    const [known, unknown] = [await submit('officer', 'wrong'), await submit('unknown', 'wrong')];
    expect(unknown.status).toBe(known.status);
    expect(unknown.body.replace('"unknown"', '"officer"')).toBe(known.body);
  });
});

describe('guessing', () => {
  const guessAtOnce = async (times: number, from: (index: number) => string) => {
    const guesses = Array.from({ length: times }, (_, index) =>
      submit('officer', 'wrong', { from: from(index) }),
    );
    return (await Promise.all(guesses)).filter((reply) => reply.status === 401).length;
  };

  it('stops for one account at one address, even in parallel, until the window ends', async () => {
    expect(await guessAtOnce(70, () => '192.0.2.1')).toBe(GUESSES.fromOneAddress);
    expect((await submit('officer', TEST_PASSWORD)).status).toBe(429);
    expect((await submit('officer2', TEST_PASSWORD)).status).toBe(303);
    server.clock.advance(GUESS_WINDOW_MS);
    expect((await submit('officer', TEST_PASSWORD)).status).toBe(303);
  });

  it("does not lock out the account's owner elsewhere", async () => {
    await guessAtOnce(70, () => '192.0.2.1');
    expect((await submit('officer', TEST_PASSWORD, { from: '192.0.2.2' })).status).toBe(303);
  });

  it('stops across many addresses too, until the password is reset', async () => {
    expect(await guessAtOnce(60, (index) => `192.0.2.${index}`)).toBe(GUESSES.fromAllAddresses);
    await resetPassword(server.db, server.userIds.officer, 'a new password');
    expect((await submit('officer', 'a new password')).status).toBe(303);
  });
});

describe('a code', () => {
  it('buys a token, the profile and a device number of its own', async () => {
    const first = tokenReplySchema.parse(await server.signIn('officer'));
    const second = await server.signIn('supervisor');
    expect(first.user).toMatchObject({ role: 'officer', kebeleIds: [server.kebeleIds[0]] });
    expect(second.user.kebeleIds).toEqual([...server.kebeleIds].sort());
    expect(second.deviceNumber).toBe(first.deviceNumber + 1);
  });

  it('works once, even in parallel', async () => {
    const grant = await server.authorize('officer');
    const replies = await Promise.all([1, 2, 3].map(() => exchangeCode(server.url, grant)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401, 401]);
  });

  it.each([{ codeVerifier: 'other' }, { redirectUri: 'cbhi://other' }])(
    'is used up by %j',
    async (change) => {
      const grant = await server.authorize('officer');
      expect(await exchangeCode(server.url, { ...grant, ...change })).toMatchObject({
        status: 401,
        body: { error: 'invalid_grant', message: expect.stringContaining('Sign in again') },
      });
      expect((await exchangeCode(server.url, grant)).status).toBe(401);
    },
  );

  it.each<[string, () => unknown]>([
    ['a few minutes', () => server.clock.advance(CODE_LIFETIME_MS)],
    ['deactivation', () => deactivateUser(server.db, server.userIds.officer, 0)],
    ['a password reset', () => resetPassword(server.db, server.userIds.officer, 'a new password')],
  ])('does not outlast %s', async (_, event) => {
    const grant = await server.authorize('officer');
    await event();
    expect((await exchangeCode(server.url, grant)).status).toBe(401);
  });
});

describe('a token', () => {
  it('lasts 30 days', async () => {
    const token = await server.token('officer');
    server.clock.advance(TOKEN_LIFETIME_MS - 1);
    expect(await statusWith(token)).toBe(200);
    server.clock.advance(1);
    expect(await statusWith(token)).toBe(401);
  });

  it('is stored only as a hash', async () => {
    const token = await server.token('officer');
    expect(
      JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token);
  });

  it("ends at sign-out, while the user's others go on", async () => {
    const [token, other] = [await server.token('officer'), await server.token('officer')];
    await server.call('POST', '/auth/revoke', { token });
    expect([await statusWith(token), await statusWith(other)]).toEqual([401, 200]);
  });
});
