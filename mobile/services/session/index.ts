import { ApiError } from '@cbhi/domain';
import { DatabaseBusyError, eraseUserDatabase } from '@/platform/database';
import { isOnline } from '@/platform/network';
import { builtInServerUrl } from '@/platform/serverAddress';
import { requestAuthorization } from '@/platform/signIn';
import { useSession, type SignInNotice } from '@/stores/session';
import { adoptProfileLanguage, useSettings } from '@/stores/settings';
import { eraseWork, recordSignIn } from '../account';
import { parseServerAddress } from '../api/address';
import { createHttp } from '../api/http';
import { createApiClient } from '../api/officer';
import type { Device } from '../device';
import { readWorkspace } from '../queries/workspace';
import {
  forgetCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { openDevice } from './openDevice';
import { startWork } from './startWork';

let current: { device: Device; credentials: Credentials; stop(): void } | null = null;

function showSignIn(notice: SignInNotice | null): void {
  useSession.setState({ phase: 'signedOut', notice });
}

function noticeOfStorage(error: unknown): SignInNotice {
  return { reason: error instanceof DatabaseBusyError ? 'open_elsewhere' : 'storage' };
}

/** Stops work and closes the database. Nothing in it is erased. */
export async function closeSession(notice: SignInNotice | null): Promise<void> {
  const closing = current;
  current = null;
  closing?.stop();
  showSignIn(notice);
  await closing?.device.db.close();
}

async function lapse(reason: 'expired' | 'revoked'): Promise<void> {
  await Promise.all([closeSession({ reason }), reason === 'revoked' && forgetCredentials()]);
}

async function enter(
  credentials: Credentials,
  prepare?: (device: Device) => Promise<void>,
): Promise<void> {
  const device = await openDevice(credentials.userId);
  let entered = false;
  try {
    await prepare?.(device);
    const workspace = await readWorkspace(device);
    if (workspace.clock.sessionExpired) return showSignIn({ reason: 'expired' });
    const stop = startWork(device, credentials, workspace, (reason) => void lapse(reason));
    current = { device, credentials, stop };
    entered = true;
  } finally {
    if (!entered) await device.db.close();
  }
}

/** At launch, and to try again after a storage notice. It needs no network. */
export async function resumeSession(): Promise<void> {
  if (current) return;
  try {
    const credentials = await loadCredentials();
    if (credentials) await enter(credentials);
    else showSignIn(null);
  } catch (error) {
    showSignIn(noticeOfStorage(error));
  }
}

/** Call it straight from the tap, or a browser blocks the page. Any failure becomes the session's notice. */
export async function signIn(): Promise<void> {
  const { serverUrl: chosen, language } = useSettings.getState();
  const address = parseServerAddress(chosen ?? builtInServerUrl);
  if (!address.ok) return showSignIn({ reason: 'refused', problem: address.problem });
  const serverUrl = address.value;
  try {
    const authorization = await requestAuthorization(serverUrl, language).catch(() => {
      throw new ApiError('invalid_grant');
    });
    if (!authorization) return;
    const reply = await createApiClient(createHttp(serverUrl, isOnline)).signIn(authorization);
    const credentials = { userId: reply.user.id, token: reply.accessToken, serverUrl };
    adoptProfileLanguage(reply.user.language);
    await enter(credentials, async (device) => {
      await recordSignIn(device, reply);
      await saveCredentials(credentials);
    });
  } catch (error) {
    if (!(error instanceof ApiError)) return showSignIn(noticeOfStorage(error));
    const problem = error.problem === 'network_error' ? 'offline' : error.problem;
    showSignIn({ reason: 'refused', problem, serverMessage: error.details.serverMessage });
  }
}

/** Erases unsynced work too: the caller must have had that confirmed. */
export async function signOut(): Promise<void> {
  if (!current) return;
  const { device, credentials, stop } = current;
  const keepsItems = await eraseWork(device);
  stop();
  await forgetCredentials();
  // Offline, the token cannot be revoked; it is gone from the phone and expires by itself.
  createApiClient(createHttp(credentials.serverUrl, isOnline))
    .signOut(credentials.token)
    .catch(() => undefined);
  await closeSession(null);
  if (!keepsItems) await eraseUserDatabase(device.userId);
}
