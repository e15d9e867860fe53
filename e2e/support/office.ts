import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const CBHI = ['--import', 'tsx', 'server/src/cli/main.ts'];

/** A woreda office's computer: an empty folder and the real `cbhi` command. */
export class Office {
  private readonly folder = mkdtempSync(join(tmpdir(), 'cbhi-office-'));
  private readonly env = { PATH: process.env.PATH, CBHI_DATA_DIR: this.path('data'), PORT: '0' };
  private server: ChildProcess | undefined;

  path(name: string): string {
    return join(this.folder, name);
  }

  /** Returns what the command printed, and throws if it fails. */
  cbhi(words: string[], input = ''): string {
    return execFileSync(process.execPath, [...CBHI, ...words], {
      env: this.env,
      input,
      encoding: 'utf8',
    });
  }

  /** Returns the app's address, which stays the same after a restart. */
  async serve(): Promise<string> {
    const webDir = process.env.CBHI_WEB_DIR;
    const words = ['serve', '--web', ...(webDir ? ['--web-dir', webDir] : [])];
    const server = spawn(process.execPath, [...CBHI, ...words], {
      env: this.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.server = server;
    const address = await new Promise<URL>((resolve, reject) => {
      server.on('exit', (code) => reject(new Error(`cbhi serve exited with ${code}`)));
      createInterface(server.stdout).on('line', (line) => {
        const announced = /^Serving at (\S+)/.exec(line)?.[1];
        if (announced) resolve(new URL(announced));
      });
    });
    this.env.PORT = address.port;
    return `${address.origin}/app/`;
  }

  async stop(): Promise<void> {
    if (this.server?.kill()) await once(this.server, 'exit');
  }

  async close(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true });
  }
}
