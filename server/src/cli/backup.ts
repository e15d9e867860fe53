import type { Command } from 'commander';
import { backUp, beginEpoch, restoreBackup } from '../backup';
import { print, settingsOf, typedPath, withDatabase, type Shell } from './shell';

const AFTER_RESTORE = [
  'Everyone must sign in again. Phones then resend what they synced since the backup.',
  'Repeat what supervisors and operators did since then, above all deactivations and password resets.',
];

async function restoreSqlite(shell: Shell, file: string): Promise<void> {
  const { database } = settingsOf(shell);
  if ('url' in database) {
    throw new Error(
      'DATABASE_URL is set. Restore with pg_restore, then run "cbhi restore --after-pg-restore".',
    );
  }
  const files = { backupFile: typedPath(shell, file), databaseFile: database.file };
  const { keptAs } = await restoreBackup(files, Date.now());
  print(shell, `Restored ${database.file}`);
  if (keptAs) print(shell, `The replaced database is kept as ${keptAs}`);
  print(shell, ...AFTER_RESTORE);
}

async function finishPostgresRestore(shell: Shell): Promise<void> {
  if ('file' in settingsOf(shell).database) {
    throw new Error('Set DATABASE_URL to the restored PostgreSQL database.');
  }
  await withDatabase(shell, (db) => beginEpoch(db, Date.now()));
  print(shell, 'The restored database is ready to serve.', ...AFTER_RESTORE);
}

export function addBackupCommands(program: Command, shell: Shell): void {
  program
    .command('backup')
    .description('copy the SQLite database to a new file, also while serving')
    .argument('<file>', 'the file to write, which must not exist')
    .action(async (typed: string) => {
      const file = typedPath(shell, typed);
      await withDatabase(shell, (db) => backUp(db, file));
      print(shell, `Backed up to ${file} and verified.`);
    });

  program
    .command('restore')
    .description('put a backup in place of the database, with the server stopped')
    .argument('[file]', 'a file made by "cbhi backup"')
    .option('--after-pg-restore', 'make a restored PostgreSQL database safe to serve')
    .action((file: string | undefined, options: { afterPgRestore?: true }, command: Command) => {
      if (Boolean(file) === Boolean(options.afterPgRestore)) {
        command.error('error: give either a backup file or --after-pg-restore');
      }
      return file ? restoreSqlite(shell, file) : finishPostgresRestore(shell);
    });
}
