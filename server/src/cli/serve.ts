import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Option, type Command } from 'commander';
import { openDatabase, type Database } from '../db';
import { dailyBackups } from './daily-backups';
import { serveUntilStopped } from './serving';
import { print, settingsOf, typedPath, withDatabase, type Shell } from './shell';

/** `dist/web`, as seen from this source file and from the packaged bundle in `dist/cli`. */
const WEB_BUILD = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../dist/web' : '../web', import.meta.url),
);

interface WebOptions {
  web?: boolean;
  webDir?: string;
}

function webDirOption(): Option {
  return new Option('--web-dir <folder>', 'serve the web app from this build');
}

function findWebBuild(shell: Shell, { webDir }: WebOptions): string {
  const folder = webDir ? typedPath(shell, webDir) : WEB_BUILD;
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error(`There is no web build in ${folder}. Make one with "npm run build:web".`);
  }
  return folder;
}

async function serve(shell: Shell, options: WebOptions): Promise<void> {
  const webDir = options.web || options.webDir ? findWebBuild(shell, options) : undefined;
  const settings = settingsOf(shell);
  const run = (db: Database): Promise<void> =>
    serveUntilStopped(
      db,
      { ...settings, webDir, log: shell.stdout, alongside: dailyBackups(shell, db) },
      (address) => print(shell, `Serving at ${address}`),
    );
  await withDatabase(shell, run, { create: true });
}

async function demo(shell: Shell, options: WebOptions): Promise<void> {
  // Loaded here, so that a real server never holds the demo's accounts.
  const { DEMO_ACCOUNTS, DEMO_PASSWORD, prepareDemo } = await import('../demo');
  const { port, dataDir, rateLimit } = settingsOf(shell);
  const webDir = options.webDir || existsSync(WEB_BUILD) ? findWebBuild(shell, options) : undefined;
  const folder = join(dataDir, 'demo');
  const db = await openDatabase({ file: join(folder, 'demo.sqlite') });
  try {
    await prepareDemo(db, Date.now());
    // Loopback whatever HOST says, since the password is published.
    await serveUntilStopped(db, { host: '127.0.0.1', port, rateLimit, webDir }, (address) =>
      print(
        shell,
        webDir
          ? `CBHI Enrollment demo: ${address}/app/`
          : `CBHI Enrollment demo: ${address} (the API alone; "npm start" builds the web app too)`,
        `Sign in as ${DEMO_ACCOUNTS.map(({ username }) => username).join(', ')}`,
        `Password: ${DEMO_PASSWORD}`,
        `Everyone in it is invented. Ctrl-C stops it. To start afresh, delete ${folder}`,
      ),
    );
  } finally {
    await db.destroy();
  }
}

export function addServeCommands(program: Command, shell: Shell): void {
  program
    .command('serve')
    .description('serve the API and the sign-in page until stopped')
    .option('--web', 'also serve the web app, whose data a browser stores unencrypted')
    .addOption(webDirOption())
    .action((options: WebOptions) => serve(shell, options));

  program
    .command('demo')
    .description('try the app on this computer, with invented data in a database of its own')
    .addOption(webDirOption())
    .action((options: WebOptions) => demo(shell, options));
}
