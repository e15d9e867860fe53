import {
  CLIENT_ID,
  emptyReplySchema,
  pageReplySchema,
  photoReplySchema,
  receivedSyncReplySchema,
  tokenReplySchema,
  type ApiClient,
} from '@cbhi/domain';
import { API_PATHS } from './endpoints';
import { gzipBody } from './gzipBody';
import type { Http, Request } from './http';

// Below this, gzip's own header and ours outweigh what it saves.
const WORTH_COMPRESSING = 500;

/** axios sends a view's whole buffer, so the bytes get one of their own. */
function bytesOf(view: Uint8Array): ArrayBufferLike {
  return new Uint8Array(view).buffer;
}

function jsonBody(body: object): Pick<Request, 'data' | 'headers'> {
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (json.length < WORTH_COMPRESSING) return { data: json, headers };
  return {
    data: gzipBody(json),
    headers: { ...headers, 'Content-Encoding': 'gzip' },
  };
}

export function createApiClient(http: Http): ApiClient {
  return {
    signIn: ({ code, codeVerifier, redirectUri }) =>
      http(tokenReplySchema, {
        method: 'POST',
        url: API_PATHS.token,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: {
          grant_type: 'authorization_code',
          client_id: CLIENT_ID,
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        },
      }),
    signOut: async (token) => {
      await http(emptyReplySchema, { method: 'POST', url: API_PATHS.revoke, token, data: {} });
    },
    sync: (token, request) =>
      http(receivedSyncReplySchema, {
        method: 'POST',
        url: API_PATHS.sync,
        token,
        ...jsonBody(request),
      }),
    pull: (token, kebele, since) =>
      http(pageReplySchema, { url: API_PATHS.households, token, params: { kebele, since } }),
    uploadPhoto: (token, memberId, jpeg, ack) => {
      const body = { data: bytesOf(jpeg), headers: { 'Content-Type': 'image/jpeg' } };
      return http(photoReplySchema, {
        method: 'PUT',
        params: { ack },
        url: API_PATHS.photo(memberId),
        token,
        ...body,
      });
    },
  };
}
