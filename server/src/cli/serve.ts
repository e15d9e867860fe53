import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Option, type Command } from 'commander';
import { serveUntilStopped } from './serving';
import { print, settingsOf, typedPath, withDatabase, type Shell } from './shell';

interface WebOptions {
  web?: boolean;
  webDir?: string;
}

function webDirOption(): Option {
  return new Option('--web-dir <folder>', 'serve the web app from this build');
}

function findWebBuild(shell: Shell, { webDir }: WebOptions): string {
  const folder = webDir
    ? typedPath(shell, webDir)
    : fileURLToPath(new URL('../../../dist/web', import.meta.url));
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error(`There is no web build in ${folder}. Make one with "npm run build:web".`);
  }
  return folder;
}

async function serve(shell: Shell, options: WebOptions): Promise<void> {
  const webDir = options.web || options.webDir ? findWebBuild(shell, options) : undefined;
  const serving = { ...settingsOf(shell), webDir, log: shell.stdout };
  await withDatabase(
    shell,
    (db) => serveUntilStopped(db, serving, (address) => print(shell, `Serving at ${address}`)),
    { create: true },
  );
}

export function addServeCommands(program: Command, shell: Shell): void {
  program
    .command('serve')
    .description('serve the API and the sign-in page until stopped')
    .option('--web', 'also serve the web app, whose data a browser stores unencrypted')
    .addOption(webDirOption())
    .action((options: WebOptions) => serve(shell, options));
}
