import {
  ApiError,
  CLIENT_ID,
  COMPACT_JSON_TYPE,
  compactJson,
  emptyReplySchema,
  pageReplySchema,
  photoReplySchema,
  receivedSyncReplySchema,
  tokenReplySchema,
  type ApiClient,
  type SyncReply,
  type SyncRequest,
} from '@cbhi/domain';
import { API_PATHS } from './endpoints';
import { gzipBody } from './gzipBody';
import type { Http } from './http';

// Below this, gzip's own header and ours outweigh what it saves.
const WORTH_COMPRESSING = 500;
/** In items. Fewer have too little in common. */
const WORTH_COMPACTING = 5;
const UNSUPPORTED_TYPE = 415;
const ACCEPT = { Accept: COMPACT_JSON_TYPE };

/** axios sends a view's whole buffer, so the bytes get one of their own. */
function bytesOf(view: Uint8Array): ArrayBufferLike {
  return new Uint8Array(view).buffer;
}

function postSync(http: Http, token: string, type: string, json: string): Promise<SyncReply> {
  const gzipped = json.length >= WORTH_COMPRESSING;
  return http(receivedSyncReplySchema, {
    method: 'POST',
    url: API_PATHS.sync,
    token,
    data: gzipped ? gzipBody(json) : json,
    headers: { ...ACCEPT, 'Content-Type': type, ...(gzipped && { 'Content-Encoding': 'gzip' }) },
  });
}

async function sync(http: Http, token: string, request: SyncRequest): Promise<SyncReply> {
  if (request.items.length >= WORTH_COMPACTING) {
    try {
      return await postSync(http, token, COMPACT_JSON_TYPE, JSON.stringify(compactJson(request)));
    } catch (error) {
      // A server that is still on release 1.0 must get the work too.
      if (!(error instanceof ApiError && error.details.status === UNSUPPORTED_TYPE)) throw error;
    }
  }
  return postSync(http, token, 'application/json', JSON.stringify(request));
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
    sync: (token, request) => sync(http, token, request),
    pull: (token, kebele, since) =>
      http(pageReplySchema, {
        url: API_PATHS.households,
        token,
        params: { kebele, since },
        headers: ACCEPT,
      }),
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
