import { CLIENT_ID, versionHeaders, type Authorization, type TokenReply } from '@cbhi/domain';
import { digest, newSecret } from '../users/secrets';

export interface TestReply<Body> {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and still in its wire form. */
  body: Body;
}

export interface CallOptions {
  token?: string;
  /** Bytes and forms go as they are, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  /** Leaves out the headers that name the app's version, as release 1.0 and outside clients do. */
  unnamed?: boolean;
}

export async function call<Body = Record<string, unknown>>(
  url: string,
  method: string,
  { token, body, headers, unnamed }: CallOptions = {},
): Promise<TestReply<Body>> {
  const asIs = body === undefined || body instanceof Uint8Array || body instanceof URLSearchParams;
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!asIs && { 'content-type': 'application/json' }),
      ...(!unnamed && versionHeaders('2.0.0')),
      ...headers,
    },
    body: asIs ? (body as RequestInit['body']) : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const read = await (isJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, body: read as Body };
}

const TEST_REDIRECT_URI = 'cbhi://signed-in';

export function authorizePath(codeVerifier: string, changes: Record<string, string> = {}): string {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: TEST_REDIRECT_URI,
    code_challenge: digest(codeVerifier),
    code_challenge_method: 'S256',
    ...changes,
  });
  return `/auth/authorize?${query}`;
}

/** Submits the sign-in page of the server at `url`, as a browser would. */
export async function authorize(
  url: string,
  username: string,
  password: string,
): Promise<Authorization> {
  const codeVerifier = newSecret();
  const body = new URLSearchParams({ username, password });
  const { status, headers } = await call(url + authorizePath(codeVerifier), 'POST', { body });
  const location = headers.get('location');
  const code = location && new URL(location).searchParams.get('code');
  if (!code) throw new Error(`The sign-in page answered ${status}`);
  return { code, codeVerifier, redirectUri: TEST_REDIRECT_URI };
}

export function exchangeCode(url: string, grant: Authorization): Promise<TestReply<TokenReply>> {
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: CLIENT_ID,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  return call(`${url}/auth/token`, 'POST', { body });
}
