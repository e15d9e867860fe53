import { ApiError } from '@cbhi/domain';
import {
  DatabaseBusyError,
  DatabaseKeyLostError,
  KeyStoreError,
  phoneFaultOf,
} from '@/platform/storageErrors';
import type { SignInNotice } from '@/stores/session';

/** What to tell a user whose session could not begin. */
export function noticeOf(error: unknown): SignInNotice {
  if (error instanceof ApiError) {
    const problem = error.problem === 'network_error' ? 'offline' : error.problem;
    return { reason: 'refused', problem, serverMessage: error.details.serverMessage };
  }
  if (error instanceof DatabaseKeyLostError) return { reason: 'key_lost', storeId: error.storeId };
  if (error instanceof KeyStoreError) return { reason: 'key_store' };
  return { reason: error instanceof DatabaseBusyError ? 'open_elsewhere' : phoneFaultOf(error) };
}
