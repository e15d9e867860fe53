import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { markAsDemo } from '../demo/marker';
import { commandLine, startOffice } from '../testing/command-line';
import { scratchFolder } from '../testing/folders';
import { findUser, verifyPassword } from '../users';

async function setUp() {
  const { server, folder, cbhi } = await startOffice();
  const hasPassword = async (username, password) =>
    verifyPassword((await findUser(server.db, username)).passwordHash, password);
  return { server, folder, cbhi, hasPassword };
}

const failure = (message, code = 1) => ({ code, err: expect.stringMatching(message) });

test('an import lists what it skips, is safe to repeat, and its codes can be found', async () => {
  const { cbhi, folder } = await setUp();
  const rows = [
    'code,name,woreda,zone,region',
    'A1,Sibo,Bure,Ilu,Oromia',
    'K1,X,Bure,Ilu,Oromia',
    'A2,,Bure,Ilu,Oromia',
  ];
  writeFileSync(join(folder, 'k.csv'), rows.join('\n'));
  expect((await cbhi('import kebeles k.csv')).out.split('\n')).toEqual([
    'Skipped line 3: K1 already belongs to Mecha, West Gojjam, Amhara',
    'Skipped line 4: no name',
    'Imported 1 kebeles (1 new, 0 changed, 0 unchanged). New schemes: 1. Rows skipped: 2.',
    '',
  ]);
  expect((await cbhi('import kebeles k.csv')).out).toContain('(0 new, 0 changed, 1 unchanged)');
  expect((await cbhi('kebeles bure oromia')).out).toMatch(
    /^CODE.*\nA1 +Sibo +Bure +Ilu +Oromia\n$/,
  );
});

test('a user is added, listed, given a new password, deactivated and brought back', async () => {
  const { cbhi, hasPassword } = await setUp();
  await cbhi('users add almaz --name Almaz --kebele K1 K2', 'piped password\r\n');
  expect(await hasPassword('almaz', 'piped password')).toBe(true);
  const { out } = await cbhi('users reset-password almaz --generate');
  expect(await hasPassword('almaz', /Password: (\w+)/.exec(out)[1])).toBe(true);
  await cbhi('users deactivate almaz');
  const listed = (await cbhi('users list --kebele K1')).out;
  expect(listed).toMatch(/almaz +Almaz +officer +deactivated +Mecha +K\d K\d/);
  expect(listed).not.toContain('Bure');
  await cbhi('users reactivate almaz');
  expect((await cbhi('users list')).out).toMatch(/almaz +Almaz +officer +active/);
});

test('a password typed at a terminal is asked for twice and never shown', async () => {
  const { cbhi, hasPassword } = await setUp();
  const reset = (typed) => cbhi('users reset-password officer', typed, true);
  expect(await reset('top secret\rtop secert\r')).toMatchObject(failure(/differ/));
  const { out, err } = await reset('top secret\rtop secret\r');
  expect(out + err).not.toContain('secret');
  expect(await hasPassword('officer', 'top secret')).toBe(true);
});

test('mistakes are explained, with one exit code for failure and one for wrong usage', async () => {
  const { cbhi } = await setUp();
  for (const [line, expected] of [
    ['users add almaz --name A --kebele K9', failure(/No kebele has the code "K9"/)],
    ['users add almaz --name A --kebele K1 K3', failure(/one woreda/)],
    ['users add almaz --name A --kebele K1', failure(/No password/)],
    ['users add officer --name A --kebele K1 --generate', { ...failure(/is taken/), out: '' }],
    ['users deactivate nobody', failure(/no user "nobody"/)],
    ['import kebeles absent.csv', failure(/no such file/)],
    ['export 2027 out', failure(/no period "2027"/)],
    ['serve --web-dir absent', failure(/no web build/)],
    ['users add almaz --name A --kebele K1 --role chief', failure(/officer, supervisor/, 2)],
    ['restore', failure(/either/, 2)],
    ['--help', { code: 0, out: expect.stringContaining('DATABASE_URL') }],
  ]) {
    expect(await cbhi(line), line).toMatchObject(expected);
  }
});

test('a listed period is exported to a folder named from where the command was typed', async () => {
  const { cbhi, server, folder } = await setUp();
  expect((await cbhi('periods')).out).toContain(`${server.period.id}  open`);
  expect((await cbhi('periods --kebele K3')).out).toContain('No periods yet');
  await cbhi(`export ${server.period.id} out`);
  expect(existsSync(join(folder, 'out/payments.csv'))).toBe(true);
});

test("each database takes its own way of backing up, and points away from the other's", async () => {
  const { cbhi, server } = await setUp();
  const [backup, afterPgRestore] =
    'url' in server.target
      ? [failure(/pg_dump/), { code: 0 }]
      : [{ code: 0 }, failure(/DATABASE_URL/)];
  expect(await cbhi('backup monday')).toMatchObject(backup);
  expect(await cbhi('restore --after-pg-restore')).toMatchObject(afterPgRestore);
});

test('a wrong data folder is an error, not an empty backup', async () => {
  const folder = scratchFolder();
  const cbhi = commandLine({ CBHI_DATA_DIR: join(folder, 'typo') });
  expect(await cbhi(`backup ${folder}/monday`)).toMatchObject(failure(/no database at/));
});

test('demo data is never served as real', async () => {
  const { cbhi, server } = await setUp();
  await markAsDemo(server.db);
  expect(await cbhi('serve')).toMatchObject(failure(/demo data/));
});
