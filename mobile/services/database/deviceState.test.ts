import { expect, test } from 'vitest';
import { openSqliteDriver } from '@/testing/sqliteDriver';
import { DeviceDatabase } from './connection';
import { readDeviceState, updateDeviceState } from './deviceState';
import { migrate } from './migrations';

test('values written in a transaction are seen inside it, and undone with it', async () => {
  const db = new DeviceDatabase(openSqliteDriver());
  await migrate(db);
  await db.write((sql) => updateDeviceState(sql, { revision: 1 }));
  const failing = db.write(async (sql) => {
    await readDeviceState(sql);
    await updateDeviceState(sql, { revision: 2 });
    throw new Error(`Failed at revision ${(await readDeviceState(sql)).revision}`);
  });
  await expect(failing).rejects.toThrow('Failed at revision 2');
  expect(await db.read(readDeviceState)).toMatchObject({ revision: 1 });
  await db.close();
});
