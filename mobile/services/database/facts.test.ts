import { expect, test } from 'vitest';
import { openSqliteDriver } from '../../testing/sqliteDriver';
import { DeviceDatabase } from './connection';
import { readFacts, writeFacts } from './facts';
import { migrate } from './migrations';

test('facts written in a transaction are seen inside it, and undone with it', async () => {
  const db = new DeviceDatabase(openSqliteDriver());
  await migrate(db);
  await db.write((sql) => writeFacts(sql, { revision: 1 }));
  const failing = db.write(async (sql) => {
    await readFacts(sql);
    await writeFacts(sql, { revision: 2 });
    throw new Error(`Failed at revision ${(await readFacts(sql)).revision}`);
  });
  await expect(failing).rejects.toThrow('Failed at revision 2');
  expect(await db.read(readFacts)).toMatchObject({ revision: 1 });
  await db.close();
});
