import { ApiError, CLIENT_ID, type Authorization, type Language } from '@cbhi/domain';
import { AuthRequest, CodeChallengeMethod } from 'expo-auth-session';
import { rememberDuring } from './interruptedSignIn';
import { signInRedirectUri } from './signInReturn';

function refuse(): never {
  throw new ApiError('invalid_grant');
}

// What expo-web-browser throws on Android when every browser is removed or disabled.
const NO_BROWSER = ['ERR_NO_MATCHING_ACTIVITY', 'PREFERRED_PACKAGE_NOT_FOUND'];

function failToOpen({ code = '' }: { code?: string }): never {
  if (NO_BROWSER.includes(code)) throw new ApiError('no_browser');
  refuse();
}

/** Opens the server's sign-in page. Null when the user leaves it; throws when it gives no code. */
export async function requestAuthorization(
  serverUrl: string,
  language: Language,
): Promise<Authorization | null> {
  const redirectUri = signInRedirectUri();
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    codeChallengeMethod: CodeChallengeMethod.S256,
    extraParams: { ui_locales: language },
  });
  const endpoints = { authorizationEndpoint: `${serverUrl}/auth/authorize` };
  // Making the address also makes the verifier.
  await request.makeAuthUrlAsync(endpoints).catch(refuse);
  const { state, codeVerifier = refuse() } = request;
  const result = await rememberDuring({ serverUrl, state, codeVerifier }, () =>
    // Phones are shared between officers, so the page must not remember the last one.
    request.promptAsync(endpoints, { preferEphemeralSession: true }).catch(failToOpen),
  );
  if (result.type === 'error') refuse();
  if (result.type !== 'success') return null;
  return { code: result.params.code ?? refuse(), codeVerifier, redirectUri };
}
