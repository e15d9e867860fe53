import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db';
import { authorize, call, exchangeCode, seedDatabase } from '../testing';
import { scratchFolder } from '../testing/folders';
import { openSession } from '../users';

const CBHI = ['--import', 'tsx', join(import.meta.dirname, 'main.ts')];

async function start(args, env) {
  const child = spawn(process.execPath, [...CBHI, ...args], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const url = /^[A-Z].* (http:\/\/[\d.:]+)/.exec(line)?.[1];
    if (url) return { child, url };
  }
  throw new Error('The command printed no address.');
}

test('serve prints its address, leaves out the web app, and stops cleanly', async () => {
  const folder = scratchFolder();
  const { child, url } = await start(['serve'], { CBHI_DATA_DIR: folder });
  expect((await fetch(`${url}/health`)).status).toBe(200);
  expect((await fetch(`${url}/app/`)).ok).toBe(false);
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
  expect(readdirSync(folder)).toEqual(['cbhi.sqlite']);
});

test('the demo serves the app on loopback, from its own database, to its own accounts', async () => {
  const [folder, web] = [scratchFolder(), scratchFolder()];
  writeFileSync(join(web, 'index.html'), 'the app');
  const { url } = await start(['demo', '--web-dir', web], {
    CBHI_DATA_DIR: folder,
    HOST: '127.0.0.2',
  });
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await (await fetch(`${url}/app/`)).text()).toBe('the app');
  expect((await exchangeCode(url, await authorize(url, 'officer', 'cbhi-demo'))).status).toBe(200);
  expect(readdirSync(folder)).toEqual(['demo']);
});

test('serve makes the daily backup, and the supervisor sees when', async () => {
  const [folder, backups] = [scratchFolder(), scratchFolder()];
  const db = await openDatabase({ file: join(folder, 'cbhi.sqlite') });
  const { userIds } = await seedDatabase(db, Date.now());
  const { accessToken: token } = await openSession(db, userIds.supervisor, Date.now());
  await db.destroy();
  const { url } = await start(['serve'], { CBHI_DATA_DIR: folder, CBHI_BACKUP_DIR: backups });
  const lastBackup = async () =>
    (await call(`${url}/server-status`, 'GET', { token })).body.backup.at;
  await expect.poll(lastBackup, { timeout: 60_000, interval: 500 }).toMatch(/^20/);
  expect(readdirSync(backups)).toEqual([expect.stringMatching(/-daily-000001-.*\.sqlite$/)]);
});

test.runIf(existsSync('/dev/full'))('serve goes on when its log is on a full disk', async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const full = openSync('/dev/full', 'w');
  const child = spawn(process.execPath, [...CBHI, 'serve'], {
    env: { PORT: String(port), CBHI_DATA_DIR: scratchFolder() },
    stdio: ['ignore', full, full],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const health = async () => (await fetch(`http://127.0.0.1:${port}/health`)).status;
  await expect.poll(health, { timeout: 60_000, interval: 200 }).toBe(200);
  expect([await health(), await health(), child.exitCode]).toEqual([200, 200, null]);
});
