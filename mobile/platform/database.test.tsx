import { device, wipeDevice } from '@/testing/jest/device';
import { DatabaseKeyMissingError, eraseUserDatabase, openUserDatabase } from './database';

beforeEach(wipeDevice);

async function saveNote(userId) {
  const database = await openUserDatabase(userId);
  await database.execAsync('CREATE TABLE notes (text)');
  await database.runAsync('INSERT INTO notes VALUES (?)', userId);
  await database.closeAsync();
}

test('a commit is on the disk before it returns', async () => {
  const database = await openUserDatabase('a');
  expect(await database.getFirstAsync('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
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

test('a database whose key cannot be read is never given a new one', async () => {
  await saveNote('a');
  device.keychain.clear();
  await expect(openUserDatabase('a')).rejects.toThrow(DatabaseKeyMissingError);
  expect(device.keychain.size).toBe(0);
});
