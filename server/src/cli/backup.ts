import { toInstant } from '@cbhi/domain';
import type { Command } from 'commander';
import { backUp, prepareRestored, readReplaced, restoreBackup, type Prepared } from '../backup';
import { saveReachedAt } from '../clock';
import { unlessDiskFull } from '../db';
import { print, settingsOf, typedPath, withDatabase, type Shell } from './shell';

interface RestoreOptions {
  afterPgRestore?: true;
  replaced?: string;
}

function printNextSteps(shell: Shell, { accessKept }: Prepared): void {
  print(
    shell,
    accessKept
      ? 'Passwords and deactivations are carried over from the replaced database.'
      : 'WARNING: no newer database could be read. Before you serve, repeat every deactivation and password reset made since the backup.',
    'Everyone must sign in again. Phones then resend what they synced since the backup.',
    'Repeat what supervisors and operators did since then.',
  );
}

async function restoreSqlite(shell: Shell, file: string): Promise<void> {
  const { database } = settingsOf(shell);
  if ('url' in database) {
    throw new Error(
      'DATABASE_URL is set. Restore with pg_restore, then run "cbhi restore --after-pg-restore".',
    );
  }
  const files = { backupFile: typedPath(shell, file), databaseFile: database.file };
  const restored = await restoreBackup(files, Date.now());
  print(shell, `Restored ${database.file}`);
  if (!restored.hadChecksum)
    print(shell, 'The backup has no checksum, so only its structure was checked.');
  if (restored.keptAs) print(shell, `The replaced database is kept as ${restored.keptAs}`);
  printNextSteps(shell, restored);
}

async function finishPostgresRestore(shell: Shell, replacedUrl?: string): Promise<void> {
  if ('file' in settingsOf(shell).database) {
    throw new Error('Set DATABASE_URL to the restored PostgreSQL database.');
  }
  const replaced = replacedUrl ? await readReplaced({ url: replacedUrl }) : undefined;
  const prepared = await withDatabase(shell, (db) => prepareRestored(db, replaced, Date.now()));
  print(shell, 'The restored database is ready to serve.');
  printNextSteps(shell, prepared);
}

async function backUpNow(shell: Shell, file: string): Promise<void> {
  await withDatabase(shell, async (db) => {
    const backedUpAt = toInstant(Date.now());
    await backUp(db, file);
    await unlessDiskFull(() => db.updateTable('installation').set({ backedUpAt }).execute());
  });
  print(shell, `Backed up to ${file} and verified.`);
}

async function confirmClock(shell: Shell): Promise<void> {
  const now = Date.now();
  await withDatabase(shell, (db) => saveReachedAt(db, now));
  print(shell, `The server's records now take ${toInstant(now)} to be the right time.`);
}

export function addBackupCommands(program: Command, shell: Shell): void {
  program
    .command('backup')
    .description('copy the SQLite database to a new file, also while serving')
    .argument('<file>', 'the file to write, which must not exist')
    .action((typed: string) => backUpNow(shell, typedPath(shell, typed)));

  program
    .command('restore')
    .description('put a backup in place of the database, with the server stopped')
    .argument('[file]', 'a file made by "cbhi backup"')
    .option('--after-pg-restore', 'make a restored PostgreSQL database safe to serve')
    .option(
      '--replaced <url>',
      'with it: the PostgreSQL database that was in use, to keep its passwords and deactivations',
    )
    .action((file: string | undefined, options: RestoreOptions, command: Command) => {
      if (Boolean(file) === Boolean(options.afterPgRestore)) {
        command.error('error: give either a backup file or --after-pg-restore');
      }
      if (file && options.replaced) command.error('error: --replaced goes with --after-pg-restore');
      return file ? restoreSqlite(shell, file) : finishPostgresRestore(shell, options.replaced);
    });

  program
    .command('confirm-clock')
    .description("say that this computer's clock is right, although the server's records are later")
    .action(() => confirmClock(shell));
}
