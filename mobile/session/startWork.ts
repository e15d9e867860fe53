import { MINUTE_MS } from '@cbhi/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { logError, logEvent } from '@/platform/log';
import { isOnline, onConnectionRegained, onForeground } from '@/platform/network';
import { phoneFaultOf } from '@/platform/storageErrors';
import { useSession } from '@/stores/session';
import { IDLE_SYNC, useSync } from '@/stores/sync';
import { noteTimeSeen } from '@/services/account/noteTimeSeen';
import { afterChange } from '@/services/afterChange';
import { createCardsApi } from '@/services/api/cards';
import { createHttp } from '@/services/api/http';
import { createApiClient } from '@/services/api/officer';
import { createSupervisorApi } from '@/services/api/supervisor';
import type { Device } from '@/services/device';
import { readWorkspace, type Workspace } from '@/services/queries/workspace';
import { queryClient, rereadDevice } from '@/services/queryClient';
import { runSync, type SyncOptions, type SyncOutcome } from '@/services/sync/runSync';
import { SyncScheduler } from '@/services/sync/scheduler';
import type { Credentials } from './credentials';

/** Keeps the screens and the sync going for a signed-in user. Returns what stops them. */
export function startWork(
  device: Device,
  { token, serverUrl }: Credentials,
  workspace: Workspace,
  onLapse: (reason: 'expired' | 'revoked') => void,
): () => void {
  const http = createHttp(serverUrl, isOnline, { phoneTime: device.phoneTime });
  const link = { device, api: createApiClient(http), token, isOnline };
  const apis = { supervisor: createSupervisorApi(http, token), cards: createCardsApi(http, token) };
  let working = true;
  let shown = workspace;

  const refreshWorkspace = async (): Promise<void> => {
    await noteTimeSeen(device).catch((error) => logError('clock', error));
    // A read that fails leaves the last workspace on screen, and the screens' own queries report it.
    const next = await readWorkspace(device).catch((error) => logError('workspace', error));
    if (!working || !next) return;
    if (next.clock.sessionExpired) return onLapse('expired');
    // Nearly every screen reads it, so one that has not changed keeps its identity and redraws none.
    shown = replaceEqualDeep(shown, next);
    useSession.setState({ user: { device, ...apis, workspace: shown } });
  };

  const sync = async (options: SyncOptions): Promise<SyncOutcome> => {
    const report: typeof useSync.setState = (state) => void (working && useSync.setState(state));
    try {
      const outcome = await runSync(link, { ...options, onPhase: (phase) => report({ phase }) });
      report({ phase: null, problem: outcome.problem });
      if (outcome.problem) logEvent('sync.stopped', { problem: outcome.problem });
      if (working && outcome.problem === 'unauthorized') onLapse('revoked');
      return outcome;
    } catch (error) {
      logError('sync', error);
      report({ phase: null, problem: phoneFaultOf(error) });
      return { problem: null };
    }
  };

  const scheduler = new SyncScheduler(sync);
  const timer = setInterval(() => void refreshWorkspace(), MINUTE_MS);
  const subscriptions = [
    device.db.onChange(() => void refreshWorkspace()),
    afterChange(device, rereadDevice),
    onConnectionRegained(() => void scheduler.request('reconnected')),
    onForeground(() => void refreshWorkspace().then(() => scheduler.request('foreground'))),
  ];
  queryClient.clear();
  useSync.setState({ ...IDLE_SYNC, scheduler });
  useSession.setState({ phase: 'signedIn', notice: null, user: { device, ...apis, workspace } });
  void scheduler.request('reconnected');

  return () => {
    working = false;
    scheduler.stop();
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    useSync.setState(IDLE_SYNC);
  };
}
