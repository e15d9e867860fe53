import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@cbhi/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase, takeSerials } from '../db';
import { markAsDemo } from '../demo/marker';
import { startTestServer } from '../testing';
import { scratchFolder } from '../testing/folders';
import { backUp, beginEpoch, restoreBackup } from '.';

const NOW = Date.parse('2027-01-06T07:00:00Z');
const epochOf = async (db) =>
  (await db.selectFrom('installation').select('epoch').executeTakeFirst()).epoch;

async function open(file) {
  const db = await openDatabase({ file });
  onTestFinished(() => db.destroy());
  return db;
}

async function backedUp() {
  const folder = scratchFolder();
  const files = { databaseFile: join(folder, 'cbhi.sqlite'), backupFile: join(folder, 'monday') };
  const db = await open(files.databaseFile);
  await takeSerials(db, 'household', 123, NOW);
  await backUp(db, files.backupFile);
  return { folder, db, files };
}

test('a new epoch revokes every token and moves both counters, to numbers of an ordinary length', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { db, clock } = server;
  const token = await server.token('officer');
  await server.authorize('officer');
  const before = await epochOf(db);
  await takeSerials(db, 'household', 5, clock.now() - 30_000 * HOUR_MS);

  expect(await beginEpoch(db, clock.now())).not.toBe(before);
  expect(await epochOf(db)).not.toBe(before);
  expect((await server.call('GET', '/kebeles', { token })).status).toBe(401);
  expect(await db.selectFrom('authorizationCodes').selectAll().execute()).toEqual([]);
  expect(await takeSerials(db, 'household', 1, clock.now())).toBe(1_587_279);
  expect((await server.session('officer')).deviceNumber).toBe(1_002);
});

describe('a SQLite backup', () => {
  test('is private, and never replaces a file', async () => {
    const { db, files } = await backedUp();
    expect(statSync(files.backupFile).mode & 0o777).toBe(0o600);
    await expect(backUp(db, files.backupFile)).rejects.toThrow(/already exists/);
  });

  test('is restored under a new epoch, past the counters of the database it keeps aside', async () => {
    const { db, files } = await backedUp();
    const before = await epochOf(db);
    await takeSerials(db, 'household', 900_000, NOW);
    await db.destroy();

    const { epoch, keptAs } = await restoreBackup(files, NOW);
    const restored = await open(files.databaseFile);
    expect(await epochOf(restored)).toBe(epoch);
    expect(epoch).not.toBe(before);
    expect(await takeSerials(restored, 'household', 1, NOW)).toBe(900_124);
    expect(await epochOf(await open(keptAs))).toBe(before);
  });

  test('replaces a database that can no longer be read', async () => {
    const { db, files } = await backedUp();
    await db.destroy();
    writeFileSync(files.databaseFile, 'ruined'.repeat(1000));

    const { keptAs } = await restoreBackup(files, NOW + 2 * HOUR_MS);
    expect(await takeSerials(await open(files.databaseFile), 'household', 1, NOW)).toBe(258_621);
    expect(readFileSync(keptAs, 'utf8')).toMatch(/^ruined/);
  });

  test('is not restored while the database is open', async () => {
    const { db, files } = await backedUp();
    await expect(restoreBackup(files, NOW)).rejects.toThrow(/Stop the server/);
    expect(await takeSerials(db, 'household', 1, NOW)).toBe(124);
  });

  test.each([
    ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['empty', () => ''],
    ['not a database', () => 'code,name\n'.repeat(100)],
  ])('that is %s changes nothing', async (_, spoil) => {
    const { folder, db, files } = await backedUp();
    await db.destroy();
    const before = readFileSync(files.databaseFile);
    writeFileSync(files.backupFile, spoil(readFileSync(files.backupFile)));

    await expect(restoreBackup(files, NOW)).rejects.toThrow(/Nothing was changed/);
    expect(readFileSync(files.databaseFile).equals(before)).toBe(true);
    expect(readdirSync(folder).sort()).toEqual(['cbhi.sqlite', 'monday']);
  });

  test('of demo data is not restored', async () => {
    const { folder, db, files } = await backedUp();
    await markAsDemo(db);
    const backupFile = join(folder, 'demo');
    await backUp(db, backupFile);
    await db.destroy();
    await expect(restoreBackup({ ...files, backupFile }, NOW)).rejects.toThrow(/demo data/);
  });
});
