import { Command, CommanderError } from 'commander';
import manifest from '../../package.json';
import { addBackupCommands } from './backup';
import { addImportCommands } from './imports';
import { addKebeleCommands } from './kebeles';
import { addKeyCommands } from './keys';
import { addPeriodCommands } from './periods';
import { addReportCommand } from './report';
import { addServeCommands } from './serve';
import type { Shell } from './shell';
import { addUserCommands } from './users';

const EXIT = { done: 0, failed: 1, misused: 2 };

const SETTINGS_HELP = `
Settings, from the environment:
  PORT                         port to listen on (8080; 0 takes a free one)
  HOST                         address to listen on (127.0.0.1)
  CBHI_DATA_DIR                folder of the SQLite database (./data)
  CBHI_BACKUP_DIR              folder of the automatic backups (backups, in the data folder)
  CBHI_BACKUPS_KEPT            daily backups to keep (7; 0 makes none)
  DATABASE_URL                 postgres://..., to use PostgreSQL instead
  CBHI_TLS_CERT, CBHI_TLS_KEY  PEM files, to serve HTTPS
  CBHI_TRUSTED_PROXY           addresses of the TLS proxy in front
  CBHI_PUBLIC_URL              the address that users see
  CBHI_RATE_LIMIT              requests a minute for each user (600)

From an empty database:
  cbhi import kebeles kebeles.csv
  cbhi kebeles Mecha
  cbhi users add almaz --name "Almaz Tesfaye" --role supervisor --kebele CODE
  cbhi serve

Exit codes: 0 done, 1 failed, 2 wrong usage.`;

export function buildProgram(shell: Shell): Command {
  const program = new Command('cbhi')
    .description('Runs and looks after a CBHI Enrollment server.')
    .version(manifest.version)
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError('Add --help to see how this command is used.')
    .configureOutput({
      writeOut: (text) => shell.stdout.write(text),
      writeErr: (text) => shell.stderr.write(text),
    })
    .exitOverride();
  addServeCommands(program, shell);
  addImportCommands(program, shell);
  addKebeleCommands(program, shell);
  addUserCommands(program, shell);
  addPeriodCommands(program, shell);
  addReportCommand(program, shell);
  addKeyCommands(program, shell);
  addBackupCommands(program, shell);
  return program;
}

/** Returns the exit code. */
export async function runCommand(args: string[], shell: Shell): Promise<number> {
  try {
    await buildProgram(shell).parseAsync(args, { from: 'user' });
    return EXIT.done;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT.done : EXIT.misused;
    shell.stderr.write(`error: ${(error as Error).message}\n`);
    return EXIT.failed;
  }
}
