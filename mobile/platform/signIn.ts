import type { Language } from '@cbhi/domain';
import { AuthRequest, CodeChallengeMethod } from 'expo-auth-session';
import { signInRedirectUri } from './signInReturn';

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Opens the server's sign-in page. Null when the user leaves it; throws when it answers an error. */
export async function requestAuthorization(
  serverUrl: string,
  language: Language,
): Promise<Authorization | null> {
  const redirectUri = signInRedirectUri();
  const request = new AuthRequest({
    clientId: 'cbhi-app',
    redirectUri,
    codeChallengeMethod: CodeChallengeMethod.S256,
    extraParams: { ui_locales: language },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${serverUrl}/auth/authorize` },
    // Phones are shared between officers, so the page must not remember the last one.
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw new Error(`Sign-in failed: ${result.error?.code}`);
  if (result.type !== 'success') return null;

  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new Error('Sign-in returned no code');
  return { code, codeVerifier: request.codeVerifier, redirectUri };
}
