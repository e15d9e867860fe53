import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';

const RELEASE_1_COMMIT = '60b7d8c';
const CBHI = ['--import', 'tsx', 'server/src/cli/main.ts'];

export interface Release {
  checkout: string;
  webDir: string;
}

const release1Dir = resolve(
  process.env.CBHI_RELEASE_1_DIR ?? join(homedir(), '.cache/cbhi-release-1.0'),
);
export const RELEASE_1: Release = { checkout: release1Dir, webDir: join(release1Dir, 'dist/web') };
export const TODAY: Release = {
  checkout: resolve('.'),
  webDir: resolve(process.env.CBHI_WEB_DIR ?? 'dist/web'),
};

/** From this repository's history, unless an earlier run has left it. */
export default function buildRelease1(): void {
  const { checkout: cwd, webDir } = RELEASE_1;
  if (existsSync(join(webDir, 'index.html'))) return;
  mkdirSync(cwd, { recursive: true });
  const input = execFileSync('git', ['archive', RELEASE_1_COMMIT], { maxBuffer: Infinity });
  execFileSync('tar', ['-x'], { cwd, input });
  // The script installs what it needs first.
  execFileSync('npm', ['run', 'build:web'], { cwd, stdio: 'inherit' });
}

export function runCbhi({ checkout }: Release, dataDir: string, args: string[], input = ''): void {
  const env = { CBHI_DATA_DIR: dataDir };
  execFileSync(process.execPath, [...CBHI, ...args], { cwd: checkout, env, input });
}

export interface Server {
  url: string;
  stop(): Promise<void>;
}

/** `cbhi serve` of one release, with the web app of the same or another. */
export async function serve(
  server: Release,
  app: Release,
  dataDir: string,
  port = '0',
): Promise<Server> {
  const child = spawn(process.execPath, [...CBHI, 'serve', '--web-dir', app.webDir], {
    cwd: server.checkout,
    env: { CBHI_DATA_DIR: dataDir, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((found, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Serving at ')) found(line.replace('Serving at ', ''));
    });
    void exited.then(() => reject(new Error('The server ended before it listened')));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
