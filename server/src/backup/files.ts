import { randomBytes } from 'node:crypto';
import { closeSync, fsyncSync, openSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/** SQLite keeps part of a database in files with these endings. */
export const COMPANIONS = ['-wal', '-shm', '-journal'];

/** An empty private file beside `file`, so that a rename can put it in place in one step. */
export function createStagingFile(file: string): string {
  const staging = `${file}.${randomBytes(4).toString('hex')}.partial`;
  writeFileSync(staging, '', { flag: 'wx', mode: 0o600 });
  return staging;
}

export function removeDatabase(file: string): void {
  for (const ending of ['', ...COMPANIONS]) rmSync(file + ending, { force: true });
}

function flush(path: string, flags: string): void {
  const descriptor = openSync(path, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function flushFile(file: string): void {
  flush(file, 'r+');
}

/** Makes a rename survive a power cut. Windows cannot open a folder. */
export function flushFolder(folder: string): void {
  if (process.platform !== 'win32') flush(folder, 'r');
}

export function readDatabase<T>(file: string, read: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    return read(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Throws unless this is a whole database of ours. */
export function verifyDatabase(sqlite: Sqlite.Database): void {
  const verdict = sqlite.pragma('integrity_check(1)', { simple: true });
  if (verdict !== 'ok') throw new Error(String(verdict));
  if (sqlite.prepare('pragma foreign_key_check').get()) throw new Error('its records are damaged');
  if (!sqlite.prepare('select epoch from installation').get()) throw new Error('it is empty');
}
