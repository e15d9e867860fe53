import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device, wipeDevice } from '@/testing/jest/device';
import { eraseUserDatabase, openUserDatabase, setAsideUserDatabase } from './database';
import { DatabaseKeyLostError, KeyStoreError } from './storageErrors';

const FOLDER = join(device.documents, 'SQLite');

beforeEach(wipeDevice);

async function saveNote(storeId) {
  const database = await openUserDatabase(storeId);
  await database.execAsync('CREATE TABLE notes (text)');
  await database.runAsync('INSERT INTO notes VALUES (?)', storeId);
  await database.closeAsync();
}

test('a commit is on the disk before it returns', async () => {
  const database = await openUserDatabase('a');
  expect(await database.getFirstAsync('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
  expect(await database.getFirstAsync('PRAGMA page_size')).toEqual({ page_size: 16384 });
  expect(await database.getFirstAsync('PRAGMA synchronous')).toEqual({ synchronous: 2 });
  await database.closeAsync();
});

test('each user has their own database and key, and erasing one leaves the other', async () => {
  await saveNote('a');
  await saveNote('b');
  expect(new Set(device.keychain.values()).size).toBe(2);

  await eraseUserDatabase('a');
  const [erased, kept] = [await openUserDatabase('a'), await openUserDatabase('b')];
  expect(await erased.getAllAsync('SELECT name FROM sqlite_master')).toEqual([]);
  expect(await kept.getAllAsync('SELECT text FROM notes')).toEqual([{ text: 'b' }]);
  await Promise.all([erased.closeAsync(), kept.closeAsync()]);
});

test('a database whose key is lost is never given a new one', async () => {
  await saveNote('a');
  device.keychain.clear();
  await expect(openUserDatabase('a')).rejects.toThrow(KeyStoreError);
  await expect(openUserDatabase('a')).rejects.toThrow(DatabaseKeyLostError);
  expect(device.keychain.size).toBe(0);
});

test('a database without a key is set aside whole, and outlasts the one that follows it', async () => {
  await saveNote('a');
  writeFileSync(join(FOLDER, 'a.db-wal'), 'log');
  const contents = () => readdirSync(FOLDER).map((name) => readFileSync(join(FOLDER, name)));
  const before = contents();
  device.keychain.clear();
  await expect(setAsideUserDatabase('a')).rejects.toThrow(KeyStoreError);

  await setAsideUserDatabase('a');
  await saveNote('a');
  await eraseUserDatabase('a');
  expect(contents()).toEqual(before);
});

test('a database that has its key is never set aside', async () => {
  await saveNote('a');
  await setAsideUserDatabase('a');
  expect(readdirSync(FOLDER)).toEqual(['a.db']);
});

/** As expo-secure-store behaves on Android while the Keystore cannot find its keys. */
const loseWhatIsRead = () =>
  jest.spyOn(device.keychain, 'get').mockImplementation((key) => void device.keychain.delete(key));

async function readNotes(storeId) {
  const database = await openUserDatabase(storeId);
  return database.getAllAsync('SELECT text FROM notes').finally(() => database.closeAsync());
}

test('a fault that deletes what is read costs nothing, however often the app tries during it', async () => {
  await saveNote('a');
  const before = new Map(device.keychain);
  for (let faults = 0; faults < 2; faults++) {
    const fault = loseWhatIsRead();
    for (let tries = 0; tries < 3; tries++)
      await expect(openUserDatabase('a')).rejects.toThrow(KeyStoreError);
    fault.mockRestore();
    expect(await readNotes('a')).toEqual([{ text: 'a' }]);
    expect(device.keychain).toEqual(before);
  }
});

test('a key that 1.0 stored gains its spare at the first opening', async () => {
  const key = 'ab'.repeat(32);
  device.keychain.set('cbhi.databaseKey.a', key);
  await saveNote('a');
  device.keychain.delete('cbhi.databaseKey.a');
  await expect(openUserDatabase('a')).rejects.toThrow(KeyStoreError);
  expect(await readNotes('a')).toEqual([{ text: 'a' }]);
  expect(device.keychain.get('cbhi.databaseKey.a')).toBe(key);
});

test('no database is begun under a key that does not read back', async () => {
  const fault = loseWhatIsRead();
  await expect(openUserDatabase('a')).rejects.toThrow(KeyStoreError);
  fault.mockRestore();
  expect(existsSync(join(FOLDER, 'a.db'))).toBe(false);
});

test('an erased database leaves no copy of its key', async () => {
  await saveNote('a');
  await eraseUserDatabase('a');
  expect(device.keychain.size).toBe(0);
});
