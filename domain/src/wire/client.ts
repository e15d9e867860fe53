import type { Problem } from '../problems';
import type { PageReply, SyncReply, SyncRequest, TokenReply } from './api';

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** A call that brought no usable reply. `offline` covers a timeout too: neither uses up an attempt. */
export class ApiError extends Error {
  constructor(
    readonly problem: Problem,
    readonly details: { status?: number; serverMessage?: string; retryAfterMs?: number } = {},
  ) {
    super(problem);
    this.name = 'ApiError';
  }
}

/** All that an officer's phone asks of the server. Every method rejects with an `ApiError`. */
export interface ApiClient {
  signIn(authorization: Authorization): Promise<TokenReply>;
  signOut(token: string): Promise<void>;
  sync(token: string, request: SyncRequest): Promise<SyncReply>;
  pull(token: string, kebeleId: string, since: string): Promise<PageReply>;
  /** `ack` is from this photo's earlier upload, when a restore makes the phone send it again. */
  uploadPhoto(
    token: string,
    memberId: string,
    jpeg: Uint8Array,
    ack?: string,
  ): Promise<{ ack?: string }>;
}
