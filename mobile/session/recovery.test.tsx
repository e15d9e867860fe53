import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { aPeriod, FakeApi, NOW } from '@cbhi/domain/testing';
import { launchCameraAsync } from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { takeInterruptedSignIn } from '@/platform/interruptedSignIn';
import { readPhoto, takePhoto } from '@/platform/photos';
import { requestAuthorization } from '@/platform/signIn';
import { useSession } from '@/stores/session';
import { killApp, launchApp, press, settle } from '@/testing/jest/app';
import { device, wipeDevice } from '@/testing/jest/device';
import { createApiClient } from '@/services/api/officer';
import { loadDraft, saveDraft } from '@/services/database/drafts';
import { closeSession, signOut } from '.';

jest.mock('@/services/api/officer', () => ({ createApiClient: jest.fn() }));
jest.mock('@/platform/signIn', () => ({ requestAuthorization: jest.fn() }));
jest.mock('@/platform/interruptedSignIn', () => ({
  takeInterruptedSignIn: jest.fn(async () => null),
}));

const PERIOD = aPeriod({ id: randomUUID(), schemeId: randomUUID() });
const PLACE = { woreda: 'Fogera', zone: 'South Gondar', region: 'Amhara' };
const KEBELE = {
  id: randomUUID(),
  schemeId: PERIOD.schemeId,
  code: 'W01',
  name: 'Woreta 01',
  ...PLACE,
};
const [TIGIST, HAILU] = ['Tigist', 'Hailu'].map((displayName) => ({
  id: randomUUID(),
  displayName,
  role: 'officer',
  language: 'en',
  kebeleIds: [KEBELE.id],
}));
const KEY_LOST = 'This phone has lost the key to your saved work';

let api;

const phone = () => useSession.getState().user.device;
const files = () => readdirSync(device.documents, { recursive: true });
const setAside = () => files().filter((name) => name.includes('unreadable'));
const pictures = () => files().filter((name) => name.endsWith('.jpg'));

async function signInAs(officer) {
  requestAuthorization.mockImplementation(async () => api.authorize(officer));
  await press('Sign in');
}

async function switchTo(officer) {
  await act(() => closeSession(null));
  await signInAs(officer);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  wipeDevice();
  api = new FakeApi({
    kebeles: [KEBELE],
    periods: [PERIOD],
    now: () => Date.now(),
    wait: async () => {},
  });
  createApiClient.mockReturnValue(api);
  await launchApp();
  await signInAs(TIGIST);
  await saveDraft(phone(), 'note', { by: 'Tigist' });
});

afterEach(killApp);

test("a user whose key is lost starts over after confirming, and a colleague's work stays", async () => {
  await switchTo(HAILU);
  await killApp();
  device.keychain.delete(`cbhi.databaseKey.${HAILU.id}`);
  device.keychain.delete(`cbhi.databaseKey.${HAILU.id}.spare`);
  await launchApp();
  await press('Try again');
  expect(screen.getByText(KEY_LOST)).toBeOnTheScreen();

  await press('Start over');
  await press('Cancel');
  expect(setAside()).toEqual([]);

  await press('Start over');
  fireEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1));
  await settle();
  await signInAs(HAILU);
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
  expect(setAside()).toEqual([expect.stringContaining(HAILU.id)]);

  await switchTo(TIGIST);
  expect(await loadDraft(phone(), 'note')).toEqual({ by: 'Tigist' });
});

test('a Keystore that fails for a while is named, and no starting over is offered', async () => {
  await killApp();
  const read = jest.spyOn(device.keychain, 'get').mockImplementation((key) => {
    if (key.includes('databaseKey')) throw new Error('Keystore operation failed');
    return Map.prototype.get.call(device.keychain, key);
  });
  await launchApp();
  expect(screen.getByText('The phone’s secure storage did not answer')).toBeOnTheScreen();
  expect(screen.queryByText('Start over')).toBeNull();

  read.mockRestore();
  await press('Try again');
  expect(await loadDraft(phone(), 'note')).toEqual({ by: 'Tigist' });
});

test('a token that a faulty read deleted comes back with no new sign-in', async () => {
  await killApp();
  device.keychain.delete('credentials');
  await launchApp();
  await press('Try again');
  expect(await loadDraft(phone(), 'note')).toEqual({ by: 'Tigist' });
});

test('a token that outlived the app, as on iOS, leads to a plain sign-in', async () => {
  await killApp();
  rmSync(join(device.documents, 'SQLite'), { recursive: true });
  await launchApp();
  expect(useSession.getState()).toMatchObject({ phase: 'signedOut', notice: null });
  await signInAs(TIGIST);
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
});

test('a sign-in during which the system ended the app finishes at launch', async () => {
  await act(signOut);
  await killApp();
  takeInterruptedSignIn.mockResolvedValueOnce({
    serverUrl: 'https://cbhi.example',
    authorization: api.authorize(HAILU),
  });
  await launchApp();
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
  expect(phone().userId).toBe(HAILU.id);
});

test("a launch erases the photos of abandoned forms, and keeps a draft's", async () => {
  const [drafted, abandoned] = [await takePhoto(), await takePhoto()];
  await saveDraft(phone(), 'note', { head: { photoUri: drafted.uri } });
  await killApp();
  await launchApp();
  expect(await readPhoto(abandoned.uri)).toBeNull();
  expect(pictures()).toEqual([drafted.uri]);
});

test("the camera's leftovers never pass to the next user, and signing out leaves only others' photos", async () => {
  const { uri } = await takePhoto();
  await saveDraft(phone(), 'note', { photoUri: uri });
  await launchCameraAsync();
  await switchTo(HAILU);
  expect(pictures()).toEqual([uri]);

  await takePhoto();
  await launchCameraAsync();
  await act(signOut);
  expect(pictures()).toEqual([uri]);
});
