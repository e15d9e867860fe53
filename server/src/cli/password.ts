import { createInterface } from 'node:readline';
import type { Shell } from './shell';

/** Asks twice at a terminal, or takes the first line of a pipe. An argument would show in `ps`. */
export async function readPassword({ stdin, stderr }: Shell): Promise<string> {
  const terminal = Boolean(stdin.isTTY);
  // With no output, nothing typed is echoed.
  const reader = createInterface({ input: stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) stderr.write(prompt);
    const { value, done } = await lines.next();
    if (terminal) stderr.write('\n');
    if (done) throw new Error('No password was given. Type it, pipe it in, or use --generate.');
    return value;
  }

  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Again: '))) {
      throw new Error('The two passwords differ. Nothing was changed.');
    }
    return password;
  } finally {
    reader.close();
  }
}
