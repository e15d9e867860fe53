import { openDatabaseAsync } from 'expo-sqlite';
import { wipeDevice } from '@/testing/jest/device';
import { reuseStatements } from './reuseStatements';

beforeEach(wipeDevice);

async function open() {
  const connection = await openDatabaseAsync('notes.db');
  const prepare = jest.spyOn(connection, 'prepareAsync');
  const driver = reuseStatements(connection);
  await driver.execAsync('CREATE TABLE notes (text TEXT UNIQUE)');
  const add = (text) => driver.runAsync('INSERT INTO notes VALUES (?)', [text]);
  const list = () => driver.getAllAsync('SELECT text FROM notes ORDER BY text', []);
  return { driver, prepare, add, list };
}

test('a statement is prepared once, and sees each new value and row', async () => {
  const { driver, prepare, add, list } = await open();
  await add('a');
  expect(await list()).toEqual([{ text: 'a' }]);
  await add('b');
  expect(await list()).toEqual([{ text: 'a' }, { text: 'b' }]);
  expect(prepare).toHaveBeenCalledTimes(2);
  await driver.closeAsync();
});

test('a statement that failed, or was dropped to make room, works again', async () => {
  const { driver, prepare, add, list } = await open();
  await add('a');
  await expect(add('a')).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  await add('b');
  for (let shape = 0; shape < 250; shape++) await driver.getAllAsync(`SELECT ${shape}`, []);
  prepare.mockClear();
  await add('c');
  expect(prepare).toHaveBeenCalledTimes(1);
  expect(await list()).toHaveLength(3);
  await driver.closeAsync();
});
