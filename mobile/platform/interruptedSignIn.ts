import type { Authorization } from '@cbhi/domain';
import { getLinkingURL } from 'expo-linking';
import { secureStorage } from './secureStorage';
import { signInRedirectUri } from './signInReturn';

const KEY = 'signInAttempt';

interface SignInAttempt {
  serverUrl: string;
  state: string;
  codeVerifier: string;
}

let waiting = false;

/** Keeps the attempt while the browser is open, since Android may end the app to make room for it. */
export async function rememberDuring<Result>(
  attempt: SignInAttempt,
  prompt: () => Promise<Result>,
): Promise<Result> {
  await secureStorage.set(KEY, JSON.stringify(attempt));
  waiting = true;
  try {
    return await prompt();
  } finally {
    await secureStorage.remove(KEY).finally(() => (waiting = false));
  }
}

/** The sign-in whose return link started the app, if there is one. It is given only once. */
export async function takeInterruptedSignIn(): Promise<{
  serverUrl: string;
  authorization: Authorization;
} | null> {
  const link = getLinkingURL();
  const redirectUri = signInRedirectUri();
  if (waiting || !link?.startsWith(redirectUri)) return null;
  const attempt: SignInAttempt | null = JSON.parse((await secureStorage.get(KEY)) ?? 'null');
  const answer = new URL(link).searchParams;
  const code = answer.get('code');
  if (!code || !attempt || answer.get('state') !== attempt.state) return null;
  await secureStorage.remove(KEY);
  const { serverUrl, codeVerifier } = attempt;
  return { serverUrl, authorization: { code, codeVerifier, redirectUri } };
}
