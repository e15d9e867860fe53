import { aPeriod, FakeApi, NOW } from '@cbhi/domain/testing';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getEnrolledLevelAsync } from 'expo-local-authentication';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { randomUUID } from 'node:crypto';
import { AppState, Linking, Platform } from 'react-native';
import { requestAuthorization } from '@/platform/signIn';
import { createApiClient } from '@/services/api/officer';
import { enrollHousehold } from '@/services/capture/enrollHousehold';
import { useSession } from '@/stores/session';
import { requestSync } from '@/stores/sync';
import { enrollmentInput } from '@/testing/inputs';
import { killApp, launchApp, press, settle } from '@/testing/jest/app';
import { device, setOnline, wipeDevice } from '@/testing/jest/device';
import { signOut } from '.';
import { allowUnattendedSync } from './unattendedSync';

jest.mock('@/services/api/officer', () => ({ createApiClient: jest.fn() }));
jest.mock('@/platform/signIn', () => ({ requestAuthorization: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => {},
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const PERIOD = aPeriod({ id: randomUUID(), schemeId: randomUUID() });
const PLACE = { code: 'W01', woreda: 'Fogera', zone: 'South Gondar', region: 'Amhara' };
const KEBELE = { id: randomUUID(), schemeId: PERIOD.schemeId, name: 'Woreta 01', ...PLACE };
const OFFICER = {
  id: randomUUID(),
  displayName: 'Tigist',
  role: 'officer',
  language: 'en',
  kebeleIds: [KEBELE.id],
};
const ASKS_FOR_LOCK = 'Set a screen lock';

allowUnattendedSync();
const [taskName, runTask] = defineTask.mock.lastCall;

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

let api, sent, running, mostAtOnce;

async function returnWithLock(hasLock) {
  getEnrolledLevelAsync.mockResolvedValue(Number(hasLock));
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await settle();
}

async function enrollOffline() {
  act(() => setOnline(false));
  const phone = useSession.getState().user.device;
  await act(() => enrollHousehold(phone, enrollmentInput(KEBELE.id)));
  await settle();
}

async function untilDone(work) {
  const done = Promise.all(work);
  await settle();
  await done;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  wipeDevice();
  getEnrolledLevelAsync.mockResolvedValue(1);
  api = new FakeApi({ kebeles: [KEBELE], periods: [PERIOD], now: Date.now, wait: async () => {} });
  const sync = api.sync.bind(api);
  [sent, running, mostAtOnce] = [[], 0, 0];
  api.sync = async (...args) => {
    mostAtOnce = Math.max(mostAtOnce, ++running);
    await new Promise((resolve) => setTimeout(resolve, 20));
    const reply = await sync(...args).finally(() => running--);
    sent.push(...reply.results.map(({ state }) => state));
    return reply;
  };
  createApiClient.mockReturnValue(api);
  requestAuthorization.mockImplementation(async () => api.authorize(OFFICER));
  await launchApp();
});

afterEach(killApp);

test('a phone with no lock is told how to set one, and is offered a sign-in once it has', async () => {
  await returnWithLock(false);
  expect(screen.getByText(ASKS_FOR_LOCK)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  expect(screen.getByText(Platform.OS === 'ios' ? /Passcode/ : /open Security/)).toBeOnTheScreen();
  if (Platform.OS === 'android') {
    await press('Open the phone’s settings');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.SECURITY_SETTINGS');
  }
  await returnWithLock(true);
  await press('Sign in');
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
});

test('with the lock removed the records are hidden, also after a restart, and the queue still goes', async () => {
  await press('Sign in');
  await enrollOffline();
  await returnWithLock(false);
  expect(screen.queryByText(KEBELE.name, { includeHiddenElements: true })).toBeNull();

  await killApp();
  await launchApp();
  expect(screen.getByText(ASKS_FOR_LOCK)).toBeOnTheScreen();
  act(() => setOnline(true));
  await settle();
  expect(sent).toEqual(['synced']);

  await returnWithLock(true);
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
});

test('the system starts the app with no screen, and the task ends only when the queue has gone', async () => {
  await press('Sign in');
  await enrollOffline();
  await killApp();
  setOnline(true);
  let sentAtEnd;
  await untilDone([runTask().then(() => (sentAtEnd = [...sent]))]);
  expect(sentAtEnd).toEqual(['synced']);

  await launchApp();
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
});

test("the task never overlaps itself or the officer's own sync", async () => {
  await press('Sign in');
  await enrollOffline();
  device.network = { type: 'CELLULAR', isConnected: true };
  await untilDone([runTask(), requestSync('manual'), runTask()]);
  expect([sent, mostAtOnce]).toEqual([['synced'], 1]);
});

test('the task is on only while someone is signed in, and the screen awake only during a sync', async () => {
  const calls = [
    registerTaskAsync,
    unregisterTaskAsync,
    activateKeepAwakeAsync,
    deactivateKeepAwake,
  ];
  const counts = () => calls.map(({ mock }) => mock.calls.length);
  for (const call of calls) call.mockClear();
  await press('Sign in');
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
  expect(counts()).toEqual([1, 0, 1, 1]);

  await act(async () => {
    void requestSync('manual');
    await jest.advanceTimersByTimeAsync(10);
  });
  expect(counts()).toEqual([1, 0, 2, 1]);
  await settle();
  await act(signOut);
  expect(counts()).toEqual([1, 1, 2, 2]);
});
