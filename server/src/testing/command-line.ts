import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { onTestFinished } from 'vitest';
import { runCommand } from '../cli/program';
import type { DatabaseTarget } from '../db';
import { startTestServer, type TestServer, type TestServerOptions } from '.';
import { scratchFolder } from './folders';

export type CommandLine = (
  line: string,
  typed?: string,
  isTTY?: boolean,
) => Promise<{ out: string; err: string; code: number }>;

export function commandLine(env: NodeJS.ProcessEnv): CommandLine {
  return async (line, typed = '', isTTY = false) => {
    const result = { out: '', err: '' };
    const code = await runCommand(line.split(' '), {
      env,
      stdin: Object.assign(Readable.from([typed]), { isTTY }),
      stdout: { write: (text) => (result.out += text) },
      stderr: { write: (text) => (result.err += text) },
    });
    return { ...result, code };
  };
}

export function commandLineIn(folder: string, target: DatabaseTarget): CommandLine {
  return commandLine({
    ...('url' in target ? { DATABASE_URL: target.url } : { CBHI_DATA_DIR: dirname(target.file) }),
    NODE_ENV: 'test',
    npm_lifecycle_event: 'cbhi',
    INIT_CWD: folder,
  });
}

/** A running server, and `cbhi` on its database, typed in a folder of its own. */
export async function startOffice(
  options?: TestServerOptions,
): Promise<{ server: TestServer; folder: string; cbhi: CommandLine }> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const folder = scratchFolder();
  return { server, folder, cbhi: commandLineIn(folder, server.target) };
}
