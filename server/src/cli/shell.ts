import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUpBeforeUpgrade, isBackup } from '../backup';
import { openDatabase, type Database } from '../db';
import { isDemoDatabase } from '../demo/marker';
import { readSettings, type Settings } from '../settings';

/** What a command needs of its process. */
export interface Shell {
  env: NodeJS.ProcessEnv;
  stdin: NodeJS.ReadableStream & { isTTY?: boolean };
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
}

const OWN_NPM_SCRIPTS = ['cbhi', 'start'];
const PATH_SETTINGS = ['CBHI_DATA_DIR', 'CBHI_BACKUP_DIR', 'CBHI_TLS_CERT', 'CBHI_TLS_KEY'];

export function print(shell: Shell, ...lines: string[]): void {
  shell.stdout.write(lines.map((line) => `${line}\n`).join(''));
}

export function printTable(shell: Shell, header: string[], rows: string[][]): void {
  const widths = header.map((title, column) =>
    rows.reduce((width, row) => Math.max(width, row[column]?.length ?? 0), title.length),
  );
  for (const row of [header, ...rows]) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    print(shell, cells.join('  ').trimEnd());
  }
}

/** `npm run` moves to the checkout's root, but a path is meant from where it was typed. */
export function typedPath({ env }: Shell, path: string): string {
  const movedByNpm = OWN_NPM_SCRIPTS.includes(env.npm_lifecycle_event ?? '');
  return resolve((movedByNpm && env.INIT_CWD) || '', path);
}

export function settingsOf(shell: Shell): Settings {
  const env = { ...shell.env };
  for (const name of PATH_SETTINGS) {
    const path = env[name];
    if (path) env[name] = typedPath(shell, path);
  }
  return readSettings(env);
}

async function openSqlite(shell: Shell, file: string): Promise<Database> {
  if (isBackup(file)) {
    throw new Error(
      'it is a backup that was copied into place, and would issue household numbers twice. ' +
        'Move it elsewhere, and run "cbhi restore FILE" on it.',
    );
  }
  return openDatabase({ file }, async (db, version) => {
    const backup = await backUpBeforeUpgrade(db, settingsOf(shell).backupDir, version);
    shell.stderr.write(`Upgrading the database. It is kept as it was in ${backup}\n`);
  });
}

/** Only `create` makes a database, so that a wrong data folder is an error and not an empty backup. */
export async function withDatabase<T>(
  shell: Shell,
  work: (db: Database) => Promise<T>,
  { create = false } = {},
): Promise<T> {
  const { database } = settingsOf(shell);
  if (!create && 'file' in database && !existsSync(database.file)) {
    throw new Error(
      `There is no database at ${database.file}. Check CBHI_DATA_DIR, or begin with "cbhi import kebeles FILE".`,
    );
  }
  const opening = 'file' in database ? openSqlite(shell, database.file) : openDatabase(database);
  const db = await opening.catch((cause: NodeJS.ErrnoException) => {
    const place = 'file' in database ? database.file : 'the database in DATABASE_URL';
    throw new Error(`Cannot open ${place}: ${cause.message || cause.code}`, { cause });
  });
  try {
    if (await isDemoDatabase(db)) {
      throw new Error('This database holds demo data, which only "cbhi demo" opens.');
    }
    return await work(db);
  } finally {
    await db.destroy();
  }
}
