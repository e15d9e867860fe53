import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { authorize, exchangeCode } from '../testing';
import { scratchFolder } from '../testing/folders';

async function start(args, env) {
  const main = join(import.meta.dirname, 'main.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', main, ...args], {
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
