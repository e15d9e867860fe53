import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { addisDay } from '@cbhi/domain';
import type { Database } from '../db';
import { backUp } from './back-up';
import { readLineage, type Lineage } from './lineage';

/** Starts each file's name, so that no installation deletes another's backups from a shared folder. */
function prefixOf({ secret }: Lineage): string {
  return `cbhi-${createHash('sha256').update(secret).digest('hex').slice(0, 6)}`;
}

/** Returns the file. An upgrade that fails and is tried again makes no second copy. */
export async function backUpBeforeUpgrade(
  db: Database,
  folder: string,
  version: number,
): Promise<string> {
  const lineage = await readLineage(db);
  const state = createHash('sha256').update(JSON.stringify(lineage)).digest('hex').slice(0, 6);
  const file = join(folder, `${prefixOf(lineage)}-before-upgrade-${version}-${state}.sqlite`);
  if (!existsSync(file)) await backUp(db, file);
  return file;
}

export interface DailyBackups {
  folder: string;
  kept: number;
  write(file: string): Promise<void>;
}

/**
 * Makes today's backup unless the latest is today's, and only then deletes the oldest. They are in
 * the order of their serial numbers, so a wrong clock costs one place and never the newest file.
 * Returns the new file, if any.
 */
export async function makeDailyBackup(
  db: Database,
  { folder, kept, write }: DailyBackups,
  now: number,
): Promise<string | undefined> {
  const lineage = await readLineage(db);
  if (lineage.writes === 0) return undefined;
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const prefix = `${prefixOf(lineage)}-daily-`;
  const own = readdirSync(folder).filter((name) => name.startsWith(prefix));
  const whole = own
    .filter((name) => /^\d{6}-[\d-]+\.sqlite$/.test(name.slice(prefix.length)))
    .sort();
  const ending = `-${addisDay(now)}.sqlite`;
  if (whole.at(-1)?.endsWith(ending)) return undefined;

  const remove = (name: string): void => rmSync(join(folder, name), { force: true });
  own.filter((name) => name.includes('.partial')).forEach(remove);
  const serial = parseInt(whole.at(-1)?.slice(prefix.length) ?? '0') + 1;
  const name = prefix + String(serial).padStart(6, '0') + ending;
  await write(join(folder, name));
  [...whole, name].slice(0, -kept).forEach(remove);
  return join(folder, name);
}
