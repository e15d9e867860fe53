import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { requestAuthorization } from './signIn';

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
  await expect(signIn()).rejects.toThrow('state_mismatch');
});

test('leaving the page is not an error', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await signIn()).toBeNull();
});
