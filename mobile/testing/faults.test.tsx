import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { aPeriod, FakeApi, NOW } from '@cbhi/domain/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { HeadStep } from '@/components/enroll/HeadStep';
import { requestAuthorization } from '@/platform/signIn';
import { createApiClient } from '@/services/api/officer';
import { runSync } from '@/services/sync/runSync';
import { DOUBLE_TAP_MS } from '@/stores/lastTap';
import { killApp, launchApp, press, settle } from './jest/app';
import { wipeDevice } from './jest/device';

jest.mock('@/services/api/officer', () => ({ createApiClient: jest.fn() }));
jest.mock('@/platform/signIn', () => ({ requestAuthorization: jest.fn() }));
jest.mock('@/components/enroll/HeadStep', () => ({ HeadStep: jest.fn() }));
jest.mock('@/services/sync/runSync', () => {
  const real = jest.requireActual('@/services/sync/runSync');
  return { ...real, runSync: jest.fn(real.runSync) };
});

const PERIOD = aPeriod({ id: randomUUID(), schemeId: randomUUID() });
const KEBELE = {
  ...{ id: randomUUID(), schemeId: PERIOD.schemeId, code: 'W01', name: 'Woreta 01' },
  ...{ woreda: 'Fogera', zone: 'South Gondar', region: 'Amhara' },
};

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  wipeDevice();
  const api = new FakeApi({
    kebeles: [KEBELE],
    periods: [PERIOD],
    now: () => Date.now(),
    wait: async () => {},
  });
  const officer = { id: randomUUID(), displayName: 'Tigist', role: 'officer', language: 'en' };
  createApiClient.mockReturnValue(api);
  requestAuthorization.mockImplementation(async () =>
    api.authorize({ ...officer, kebeleIds: [KEBELE.id] }),
  );
  await launchApp();
  await press('Sign in');
});

afterEach(killApp);

test('a screen that fails leads back Home, and Settings shares a log without its words', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  HeadStep.mockImplementation(() => {
    throw new RangeError('Almaz Tesfaye');
  });
  await press(/New household/);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  quiet.mockRestore();

  await press('Go to Home');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  await press('Settings', 'tab');
  await press(/Share the problem log/);
  const shared = readFileSync(shareAsync.mock.lastCall[0], 'utf8');
  expect(shared).toContain('screen RangeError');
  expect(shared).not.toContain('Almaz');
});

test.each([
  [new TypeError('undefined is not a function'), /The app made a mistake/],
  [new Error('Error code 13: database or disk is full'), /Free some space/],
])('a sync that throws %s says so truthfully', async (error, words) => {
  await press('Sync', 'tab');
  runSync.mockRejectedValueOnce(error);
  await press('Sync now');
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a dialog ignores the place that opened it, for a moment from when it shows', async () => {
  const tap = (button) => fireEvent.press(button, { nativeEvent: { pageX: 180, pageY: 420 } });
  const stay = () => screen.queryByRole('button', { name: /^Stay/ });
  await press('Settings', 'tab');
  tap(screen.getByRole('button', { name: 'Sign out' }));
  // A slow phone draws the dialog long after the tap.
  act(() => jest.advanceTimersByTime(2 * DOUBLE_TAP_MS));
  await settle();
  tap(stay());
  expect(stay()).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  tap(stay());
  await settle();
  expect(stay()).toBeNull();
});
