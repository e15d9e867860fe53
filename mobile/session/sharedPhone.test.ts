import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { deletePhoto } from '@/platform/photos';
import { useSession } from '@/stores/session';
import { requestSync } from '@/stores/sync';
import { startField } from '@/testing/field';
import { enrollmentInput } from '@/testing/phone';
import { openSqliteDriver } from '@/testing/sqliteDriver';
import { enrollHousehold } from '@/services/capture/enrollHousehold';
import { saveDraft } from '@/services/database/drafts';
import { readDeviceState, updateDeviceState } from '@/services/database/deviceState';
import { listQueue } from '@/services/queries/queue';
import { searchHouseholds } from '@/services/queries/search';
import { closeSession, resumeSession, signIn, signOut } from '.';
import { loadCredentials } from './credentials';

const folder = mkdtempSync(join(tmpdir(), 'cbhi-phone-'));
const keychain = new Map();
let serverUrl, authorization;

vi.stubGlobal('requestAnimationFrame', setTimeout);
vi.stubGlobal('cancelAnimationFrame', clearTimeout);
vi.mock('expo-crypto', () => ({ randomUUID: () => randomUUID() }));
vi.mock('@/platform/database', () => ({
  openUserDatabase: async (userId) => openSqliteDriver(join(folder, userId)),
  eraseUserDatabase: async (userId) => rmSync(join(folder, userId)),
}));
vi.mock('@/platform/secureStorage', () => ({
  secureStorage: {
    get: async (key) => keychain.get(key),
    set: async (key, value) => keychain.set(key, value),
    remove: async (key) => keychain.delete(key),
  },
}));
vi.mock('@/platform/network', () => ({
  isOnline: async () => true,
  onConnectionRegained: () => () => {},
  onForeground: () => () => {},
}));
vi.mock('@/platform/photos', () => ({
  readPhoto: vi.fn(),
  deletePhoto: vi.fn(),
  keepPhotosFor: vi.fn(),
  clearCameraFiles: vi.fn(),
  erasePhotosExcept: async () => {},
}));
vi.mock('@/platform/interruptedSignIn', () => ({}));
vi.mock('@/platform/serverAddress', () => ({ builtInServerUrl: null }));
vi.mock('@/platform/shareFile', () => ({ eraseSharedFiles: () => {} }));
vi.mock('@/platform/signIn', () => ({ requestAuthorization: async () => authorization }));
vi.mock('@/stores/settings', () => ({
  adoptProfileLanguage: vi.fn(),
  useSettings: { getState: () => ({ serverUrl, language: 'en' }) },
}));

afterAll(async () => {
  await closeSession(null);
  rmSync(folder, { recursive: true });
});

test("the next user of a phone neither sees nor sends the last one's work", async () => {
  const { server, kebeleId, colleague } = await startField();
  await colleague();
  serverUrl = server.url;
  const enter = async (username) => {
    authorization = await server.authorize(username);
    await signIn();
    await requestSync('manual');
    return useSession.getState().user.device;
  };
  const authors = () => server.db.selectFrom('households').select('createdBy').execute();

  const first = await enter('officer');
  for (let n = 0; n < 2; n++) await enrollHousehold(first, enrollmentInput(kebeleId));
  await server.call('POST', '/auth/revoke', { token: (await loadCredentials()).token });
  await requestSync('manual');
  expect(useSession.getState()).toMatchObject({
    phase: 'signedOut',
    notice: { reason: 'revoked' },
  });

  const second = await enter('officer2');
  expect(await listQueue(second)).toEqual([]);
  const search = { typed: '', kebeleIds: [kebeleId], limit: 10 };
  expect(await searchHouseholds(second, search)).toMatchObject({ total: 0 });
  expect(await authors()).toEqual([]);
  await signOut();

  expect(await listQueue(await enter('officer'))).toMatchObject(Array(2).fill({ state: 'synced' }));
  expect(await authors()).toEqual(Array(2).fill({ createdBy: server.userIds.officer }));
});

async function signedInOfficer() {
  const { server, kebeleId } = await startField();
  serverUrl = server.url;
  authorization = await server.authorize('officer');
  await signIn();
  await requestSync('manual');
  return { device: useSession.getState().user.device, kebeleId };
}

test("signing out removes a draft's photos, and nothing that arrives meanwhile is stored", async () => {
  const { device, kebeleId } = await signedInOfficer();
  await enrollHousehold(device, enrollmentInput(kebeleId));
  await requestSync('manual');
  await saveDraft(device, 'enrollment', {
    dependents: [{ photoUri: 'a.jpg' }, { photoUri: null }],
  });
  const { pulls } = await device.db.read(readDeviceState);
  let lateReply;
  vi.mocked(deletePhoto).mockImplementation(async () => {
    lateReply = device.db.write((sql) => updateDeviceState(sql, { pulls }));
    await lateReply;
  });

  await signOut();

  expect(vi.mocked(deletePhoto).mock.calls).toEqual([['a.jpg']]);
  await expect(lateReply).rejects.toThrow();
});

test('work for one server never goes to another that has a user of the same name', async () => {
  const { device, kebeleId } = await signedInOfficer();
  await enrollHousehold(device, enrollmentInput(kebeleId));
  await closeSession(null);

  const elsewhere = await signedInOfficer();
  expect(await listQueue(elsewhere.device)).toEqual([]);
});

test('a double tap on Try again opens one session', async () => {
  await signedInOfficer();
  await closeSession(null);
  const devices = new Set();
  const stop = useSession.subscribe(({ user }) => devices.add(user.device));
  await Promise.all([resumeSession(), resumeSession()]);
  stop();
  expect(devices.size).toBe(1);
});

test("a server that claims a user's id cannot open that user's database", async () => {
  const { device, kebeleId } = await signedInOfficer();
  await enrollHousehold(device, enrollmentInput(kebeleId));
  await closeSession(null);
  const { server: other } = await startField();
  const { id: _id, ...account } = await other.db
    .selectFrom('users')
    .selectAll()
    .where('username', '=', 'officer')
    .executeTakeFirstOrThrow();
  await other.db
    .insertInto('users')
    .values({ ...account, id: device.userId, username: 'impostor' })
    .execute();
  serverUrl = other.url;
  authorization = await other.authorize('impostor');

  await signIn();

  const opened = useSession.getState().user.device;
  expect(opened.userId).toBe(device.userId);
  expect(await listQueue(opened)).toEqual([]);
});
