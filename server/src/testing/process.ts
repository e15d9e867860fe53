import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { DatabaseTarget } from '../db';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  /** SIGKILL, which leaves it no chance to finish anything. */
  kill(): Promise<void>;
}

/** `cbhi serve` on a free loopback port, over a scratch database. */
export async function spawnServer(target: DatabaseTarget): Promise<ServerProcess> {
  const database =
    'url' in target ? { DATABASE_URL: target.url } : { CBHI_DATA_DIR: dirname(target.file) };
  // Loaded into Node itself: the tsx command would put the server in a grandchild, out of the kill's reach.
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'serve'], {
    env: {
      ...database,
      PATH: process.env.PATH,
      PORT: '0',
      CBHI_RATE_LIMIT: '100000000',
      CBHI_BACKUPS_KEPT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /^Serving at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server ended before it listened')), reject);
  });
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
