import { createHash } from 'node:crypto';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { device } from '@/testing/jest/device';
import { takeInterruptedSignIn } from './interruptedSignIn';
import { requestAuthorization } from './signIn';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const signIn = () => requestAuthorization('https://cbhi.example', 'am');

test('the code comes back with the verifier of the challenge that was sent', async () => {
  let sent;
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    sent = new URL(url).searchParams;
    return { type: 'success', url: `cbhi://signed-in?code=abc&state=${sent.get('state')}` };
  });
  const { code, codeVerifier, redirectUri } = await signIn();
  expect([code, redirectUri, sent.get('ui_locales')]).toEqual(['abc', 'cbhi://signed-in', 'am']);
  expect(sent.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

test('a reply to another request is refused', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: 'cbhi://signed-in?code=abc&state=other',
  });
  await expect(signIn()).rejects.toThrow('invalid_grant');
});

test.each(['ERR_NO_MATCHING_ACTIVITY', 'PREFERRED_PACKAGE_NOT_FOUND'])(
  'a phone with no browser is told so (%s)',
  async (code) => {
    openAuthSessionAsync.mockRejectedValueOnce({ code });
    await expect(signIn()).rejects.toThrow('no_browser');
  },
);

test('leaving the page is not an error', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await signIn()).toBeNull();
});

test('a sign-in that the system cut short is taken up once, and only by its own link', async () => {
  let link, keychainAtKill, takenTooSoon;
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    link = `cbhi://signed-in?code=abc&state=${new URL(url).searchParams.get('state')}`;
    keychainAtKill = new Map(device.keychain);
    getLinkingURL.mockReturnValue(link);
    takenTooSoon = await takeInterruptedSignIn();
    return { type: 'success', url: link };
  });
  const authorization = await signIn();
  expect([takenTooSoon, device.keychain.size]).toEqual([null, 0]);

  device.keychain = keychainAtKill;
  getLinkingURL.mockReturnValueOnce('cbhi://signed-in?code=abc&state=other');
  expect(await takeInterruptedSignIn()).toBeNull();
  expect(await takeInterruptedSignIn()).toEqual({
    serverUrl: 'https://cbhi.example',
    authorization,
  });
  expect(await takeInterruptedSignIn()).toBeNull();
});
