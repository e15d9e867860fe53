import type { Authorization } from '@cbhi/domain';
import { eraseUserDatabase, setAsideUserDatabase } from '@/platform/database';
import { takeInterruptedSignIn } from '@/platform/interruptedSignIn';
import { isOnline } from '@/platform/network';
import { logError } from '@/platform/log';
import { clearCameraFiles, erasePhotosExcept } from '@/platform/photos';
import { builtInServerUrl } from '@/platform/serverAddress';
import { eraseSharedFiles } from '@/platform/shareFile';
import { requestAuthorization } from '@/platform/signIn';
import { useSession, type SignInNotice } from '@/stores/session';
import { adoptProfileLanguage, useSettings } from '@/stores/settings';
import { eraseWork } from '@/services/account/eraseWork';
import { noteTimeSeen } from '@/services/account/noteTimeSeen';
import { listPhotoFiles } from '@/services/account/photoFiles';
import { hasRecordedSignIn, recordSignIn } from '@/services/account/signIn';
import { parseServerAddress } from '@/services/api/address';
import { createHttp } from '@/services/api/http';
import { createApiClient } from '@/services/api/officer';
import type { Device } from '@/services/device';
import { readWorkspace } from '@/services/queries/workspace';
import {
  forgetCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { noticeOf } from './notices';
import { openDevice } from './openDevice';
import { startWork } from './startWork';

let current: { device: Device; credentials: Credentials; stop(): void } | null = null;

let line: Promise<unknown> = Promise.resolve();

/** Sessions begin and end one at a time: a second copy would go on syncing with nothing to stop it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const turn = line.then(change);
  line = turn.catch(() => undefined);
  return turn;
}

function showSignIn(notice: SignInNotice | null): void {
  useSession.setState({ phase: 'signedOut', notice });
}

function showFailure(error: unknown): void {
  logError('session', error);
  showSignIn(noticeOf(error));
}

/** Stops work and closes the database. Nothing in it is erased. */
export async function closeSession(notice: SignInNotice | null): Promise<void> {
  const closing = current;
  current = null;
  closing?.stop();
  showSignIn(notice);
  await closing?.device.db.close();
}

function lapse(device: Device, reason: 'expired' | 'revoked'): Promise<void> {
  return inTurn(async () => {
    if (current?.device !== device) return;
    await Promise.all([closeSession({ reason }), reason === 'revoked' && forgetCredentials()]);
  });
}

async function enter(
  credentials: Credentials,
  prepare?: (device: Device) => Promise<void>,
): Promise<void> {
  const device = await openDevice(credentials);
  let entered = false;
  try {
    await prepare?.(device);
    if (!(await hasRecordedSignIn(device))) return showSignIn(null);
    await noteTimeSeen(device);
    const workspace = await readWorkspace(device);
    if (workspace.clock.sessionExpired) return showSignIn({ reason: 'expired' });
    const stop = startWork(device, credentials, workspace, (reason) => void lapse(device, reason));
    current = { device, credentials, stop };
    entered = true;
    // Retaken photos and those of abandoned forms. What cannot go now goes at the next launch.
    erasePhotosExcept(credentials.storeId, () => device.db.read(listPhotoFiles)).catch(
      () => undefined,
    );
  } finally {
    if (!entered) await device.db.close();
  }
}

async function resume(): Promise<void> {
  if (current) return;
  try {
    const credentials = await loadCredentials();
    if (credentials) await enter(credentials);
    else showSignIn(null);
  } catch (error) {
    showFailure(error);
  }
}

/** At launch, and to try again after a storage notice. It needs no network. */
export function resumeSession(): Promise<void> {
  return inTurn(resume);
}

async function redeem(serverUrl: string, authorization: Authorization): Promise<void> {
  const http = createHttp(serverUrl, isOnline, { phoneTime: Date.now });
  const reply = await createApiClient(http).signIn(authorization);
  const { user, storeId, accessToken } = reply;
  const credentials = { userId: user.id, storeId, token: accessToken, serverUrl };
  adoptProfileLanguage(user.language);
  await inTurn(async () => {
    if (current) await closeSession(null);
    // A shot that the camera left may be the last user's.
    clearCameraFiles();
    await enter(credentials, async (device) => {
      await recordSignIn(device, reply);
      await saveCredentials(credentials);
    });
  });
}

/** Call it straight from the tap, or a browser blocks the page. Any failure becomes the session's notice. */
export async function signIn(): Promise<void> {
  const { serverUrl: chosen, language } = useSettings.getState();
  const address = parseServerAddress(chosen ?? builtInServerUrl);
  if (!address.ok) return showSignIn({ reason: 'refused', problem: address.problem });
  try {
    const authorization = await requestAuthorization(address.value, language);
    if (authorization) await redeem(address.value, authorization);
  } catch (error) {
    showFailure(error);
  }
}

/** Ends a sign-in during which the system ended the app. `onFound` is called only if there is one. */
export async function finishInterruptedSignIn(onFound: () => void): Promise<void> {
  try {
    const interrupted = await takeInterruptedSignIn();
    if (!interrupted) return;
    onFound();
    await redeem(interrupted.serverUrl, interrupted.authorization);
  } catch (error) {
    showFailure(error);
  }
}

/** For a user whose key is lost, once they have confirmed it. Their next sign-in begins a new database. */
export function startOver(storeId: string): Promise<void> {
  return inTurn(() => setAsideUserDatabase(storeId).then(() => showSignIn(null), showFailure));
}

/** Erases unsynced work too: the caller must have had that confirmed. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    if (!current) return;
    const { device, credentials, stop } = current;
    current = null;
    stop();
    // Closed right behind the erasure. A reply stored after it would move the cursors past the
    // erased households, and the next sign-in would never pull them.
    const erased = eraseWork(device);
    await Promise.allSettled([erased, device.db.close()]);
    let keepsItems: boolean;
    try {
      keepsItems = await erased;
      await forgetCredentials();
    } catch (error) {
      await resume();
      throw error;
    }
    // Offline, the token cannot be revoked; it is gone from the phone and expires by itself.
    createApiClient(createHttp(credentials.serverUrl, isOnline))
      .signOut(credentials.token)
      .catch(() => undefined);
    showSignIn(null);
    clearCameraFiles();
    eraseSharedFiles();
    await erasePhotosExcept(credentials.storeId, async () => []);
    if (!keepsItems) await eraseUserDatabase(credentials.storeId);
  });
}
