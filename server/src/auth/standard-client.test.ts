import { CLIENT_ID } from '@cbhi/domain';
import * as oauth from 'oauth4webapi';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer, TEST_PASSWORD } from '../testing';

const REDIRECT = 'cbhi://signed-in';
const OVER_LOOPBACK = { [oauth.allowInsecureRequests]: true };
const client = { client_id: CLIENT_ID };

let server, issuer;
beforeEach(async () => {
  server = await startTestServer();
  issuer = { issuer: server.url, token_endpoint: `${server.url}/auth/token` };
});
afterEach(() => server.close());

async function authorize() {
  const [verifier, state] = [oauth.generateRandomCodeVerifier(), oauth.generateRandomState()];
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    redirect_uri: REDIRECT,
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    state,
  });
  const { headers } = await server.call('POST', `/auth/authorize?${query}`, {
    body: new URLSearchParams({ username: 'officer', password: TEST_PASSWORD }),
  });
  const answer = oauth.validateAuthResponse(
    issuer,
    client,
    new URL(headers.get('location')),
    state,
  );
  return async (as = client) =>
    oauth.processAuthorizationCodeResponse(
      issuer,
      as,
      await oauth.authorizationCodeGrantRequest(
        issuer,
        as,
        oauth.None(),
        answer,
        REDIRECT,
        verifier,
        OVER_LOOPBACK,
      ),
    );
}

test('a standard OAuth client signs in and calls the API', async () => {
  const token = await (await authorize())();
  expect(token).toMatchObject({
    token_type: 'bearer',
    expires_in: 30 * 24 * 3600,
    accessToken: token.access_token,
    user: { role: 'officer' },
  });
  const url = new URL('/kebeles', server.url);
  const reply = await oauth.protectedResourceRequest(
    token.access_token,
    'GET',
    url,
    undefined,
    undefined,
    OVER_LOOPBACK,
  );
  expect((await reply.json()).kebeles).toMatchObject([{ code: 'K1' }]);
});

test('it reads why a used code, another client and another grant are refused', async () => {
  const exchange = await authorize();
  await exchange();
  await expect(exchange()).rejects.toMatchObject({
    error: 'invalid_grant',
    error_description: expect.stringContaining('Sign in again'),
  });
  await expect(exchange({ client_id: 'other' })).rejects.toMatchObject({ error: 'invalid_client' });
  const reply = await oauth.refreshTokenGrantRequest(
    issuer,
    client,
    oauth.None(),
    'x',
    OVER_LOOPBACK,
  );
  await expect(oauth.processRefreshTokenResponse(issuer, client, reply)).rejects.toMatchObject({
    status: 400,
    error: 'unsupported_grant_type',
  });
});

test.each([{}, { grant_type: 'authorization_code' }])('%j is an invalid_request', async (form) => {
  expect(
    await server.call('POST', '/auth/token', { body: new URLSearchParams(form) }),
  ).toMatchObject({
    status: 400,
    body: {
      error: 'invalid_request',
      error_description: expect.stringMatching(/^[^"\\]+$/),
      serverTime: expect.any(String),
    },
  });
});
