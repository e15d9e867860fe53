import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import { DAY_MS } from '@cbhi/domain';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../cli/program';
import { openDatabase, takeSerials } from '../db';
import {
  createRelease1Database,
  readRelease1File,
  seedDatabase,
  startTestServer,
  TEST_START,
} from '../testing';
import { scratchFolder } from '../testing/folders';
import { deactivateUser, findUser, resetPassword, verifyPassword } from '../users';
import { findClinic } from '../users/clinic-keys';
import { backUp, restoreBackup } from '.';

const onPostgres = Boolean(process.env.DATABASE_URL);

async function cbhi(env, ...args) {
  let output = '';
  const stream = { write: (text) => (output += text) };
  const code = await runCommand(args, {
    env,
    stdin: Readable.from([]),
    stdout: stream,
    stderr: stream,
  });
  return { code, output };
}
const says = (code, words) => ({ code, output: expect.stringMatching(words) });

async function using(file, work) {
  const db = await openDatabase({ file });
  return work(db).finally(() => db.destroy());
}

async function installation() {
  const folder = scratchFolder();
  const [databaseFile, backupFile] = [join(folder, 'cbhi.sqlite'), join(folder, 'monday')];
  const { userIds } = await using(databaseFile, async (db) => {
    const seed = await seedDatabase(db, TEST_START);
    await takeSerials(db, 'household', 1, TEST_START);
    await backUp(db, backupFile);
    return seed;
  });
  const run = (...args) => cbhi({ CBHI_DATA_DIR: folder, PORT: '0' }, ...args);
  return { folder, databaseFile, backupFile, userIds, run };
}

async function endAccess(db, userIds) {
  await deactivateUser(db, userIds.officer, TEST_START);
  await resetPassword(db, userIds.officer2, 'a-new-password');
}

async function expectAccessEnded(db) {
  expect((await findUser(db, 'officer')).deactivatedAt).not.toBeNull();
  expect((await findUser(db, 'supervisor')).deactivatedAt).toBeNull();
  const { passwordHash } = await findUser(db, 'officer2');
  expect(await verifyPassword(passwordHash, 'a-new-password')).toBe(true);
}

describe.skipIf(onPostgres)('on SQLite', () => {
  test.each([
    ['2.0', (backupFile) => readFileSync(backupFile)],
    ['1.0', () => gunzipSync(readRelease1File('backup.sqlite.gz'))],
  ])(
    'a backup from %s that is copied into place is refused until it is restored',
    async (_, read) => {
      const { databaseFile, backupFile, run } = await installation();
      const bytes = read(backupFile);
      writeFileSync(databaseFile, bytes);
      for (const command of [['serve'], ['users', 'list']]) {
        expect(await run(...command)).toEqual(says(1, /copied into place.*cbhi restore/));
      }
      expect(await run('restore', databaseFile)).toEqual(says(1, /Move it elsewhere/));
      expect(readFileSync(databaseFile).equals(bytes)).toBe(true);

      copyFileSync(databaseFile, backupFile);
      expect(await run('restore', backupFile)).toEqual(says(0, /WARNING.*deactivation/));
      expect(await run('users', 'list')).toEqual(says(0, /Hirut Bekele/));
    },
  );

  test('access that was ended after the backup stays ended', async () => {
    const { databaseFile, backupFile, userIds, run } = await installation();
    await using(databaseFile, (db) => endAccess(db, userIds));
    for (let times = 0; times < 2; times++) {
      expect(await run('restore', backupFile)).toEqual(says(0, /carried over/));
      await using(databaseFile, expectAccessEnded);
    }
  });

  test("a clinic's key that was revoked after the backup stays revoked", async () => {
    const { folder, databaseFile, run } = await installation();
    const [tuesday, keys] = [join(folder, 'tuesday'), []];
    for (const name of ['Revoked', 'Kept'])
      keys.push((await run('keys', 'add', name, '--woreda', 'K1')).output.split('\n')[0]);
    await using(databaseFile, (db) => backUp(db, tuesday));
    await run('keys', 'revoke', 'Revoked');
    expect(await run('restore', tuesday)).toEqual(says(0, /carried over/));
    const clinics = await using(databaseFile, (db) =>
      Promise.all(keys.map((key) => findClinic(db, key))),
    );
    expect(clinics.map(Boolean)).toEqual([false, true]);
  });

  test('a replaced database that is older than the backup brings no access back', async () => {
    const { folder, databaseFile, userIds, run } = await installation();
    const [standby, tuesday] = [join(folder, 'standby'), join(folder, 'tuesday')];
    copyFileSync(databaseFile, standby);
    await using(databaseFile, (db) => endAccess(db, userIds).then(() => backUp(db, tuesday)));
    copyFileSync(standby, databaseFile);
    expect(await run('restore', tuesday)).toEqual(says(0, /WARNING/));
    await using(databaseFile, expectAccessEnded);
  });

  test('a backup with any one byte changed is refused, and the database still opens', async () => {
    const { backupFile, run } = await installation();
    const bytes = readFileSync(backupFile);
    // In a name, the header, unused space, and the checksum.
    for (const at of [bytes.indexOf('Hirut'), 27, 4000, bytes.length - 1]) {
      const changed = Buffer.from(bytes);
      changed[at] ^= 1;
      writeFileSync(backupFile, changed);
      expect(await run('restore', backupFile)).toEqual(says(1, /checksum does not match/));
    }
    expect(await run('users', 'list')).toEqual(says(0, /Hirut Bekele/));
  });

  test("another installation's backup is refused, unless the database is empty", async () => {
    const [ours, theirs] = [await installation(), await installation()];
    expect(await ours.run('restore', theirs.backupFile)).toEqual(says(1, /another installation/));
    expect(readdirSync(ours.folder).sort()).toEqual(['cbhi.sqlite', 'monday']);
    expect(await ours.run('users', 'list')).toEqual(says(0, /Hirut Bekele/));

    const folder = scratchFolder();
    await using(join(folder, 'cbhi.sqlite'), async () => {});
    expect((await cbhi({ CBHI_DATA_DIR: folder }, 'restore', theirs.backupFile)).code).toBe(0);
  });

  test.each([-730, 730])(
    'a clock that is wrong by %d days leaves numbers short and new',
    async (days) => {
      const { databaseFile, backupFile } = await installation();
      const next = () => using(databaseFile, (db) => takeSerials(db, 'household', 1, TEST_START));
      await restoreBackup({ databaseFile, backupFile }, TEST_START + days * DAY_MS);
      expect(await next()).toBe(100_002);

      writeFileSync(databaseFile, 'ruined');
      await restoreBackup({ databaseFile, backupFile }, TEST_START + days * DAY_MS + 1);
      expect(await next()).toSatisfy((serial) => serial > 100_000 && serial < 2_000_000);
    },
  );

  test("1.0's database is backed up once before it is upgraded", async () => {
    const { target, drop } = await createRelease1Database();
    onTestFinished(drop);
    const env = { CBHI_DATA_DIR: join(target.file, '..'), CBHI_BACKUP_DIR: scratchFolder() };
    const versionOf = (file) => {
      const sqlite = new Sqlite(file, { readonly: true });
      onTestFinished(() => void sqlite.close());
      return sqlite.prepare('select max(version) from migrations').pluck().get();
    };
    const nowhere = { ...env, CBHI_BACKUP_DIR: join(target.file, 'backups') };
    expect((await cbhi(nowhere, 'users', 'list')).code).toBe(1);

    expect(await cbhi(env, 'users', 'list')).toEqual(says(0, /Upgrading the database/));
    expect((await cbhi(env, 'users', 'list')).output).not.toMatch(/Upgrading/);
    const backups = readdirSync(env.CBHI_BACKUP_DIR).map((name) => join(env.CBHI_BACKUP_DIR, name));
    expect(backups.map(versionOf)).toEqual([1]);
    expect(await cbhi(env, 'restore', backups[0])).toEqual(says(0, /carried over/));
  });
});

test.runIf(onPostgres)('on PostgreSQL, the replaced database is named by its address', async () => {
  const [restored, replaced] = [await createRelease1Database(), await createRelease1Database()];
  const another = await startTestServer();
  onTestFinished(() => Promise.all([restored.drop(), replaced.drop(), another.close()]));
  const [db, old] = [await openDatabase(restored.target), await openDatabase(replaced.target)];
  onTestFinished(() => Promise.all([db.destroy(), old.destroy()]));
  const idOf = async (name) => (await findUser(old, name)).id;
  await endAccess(old, { officer: await idOf('officer'), officer2: await idOf('officer2') });

  const finish = ({ url }) =>
    cbhi({ DATABASE_URL: restored.target.url }, 'restore', '--after-pg-restore', '--replaced', url);
  expect(await finish(another.target)).toEqual(says(1, /another installation/));
  expect(await finish(replaced.target)).toEqual(says(0, /carried over/));
  await expectAccessEnded(db);
});
