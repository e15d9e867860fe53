import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@cbhi/domain';
import { makeDailyBackup } from '../backup';
import type { Database } from '../db';
import type { Serving } from './serving';
import { settingsOf, type Shell } from './shell';

const CHECK_EVERY_MS = 30 * MINUTE_MS;

/** Runs `cbhi backup` as a process of its own, since copying and checking would stall every sync. */
async function runBackup(shell: Shell, file: string, signal: AbortSignal): Promise<void> {
  const args = [...process.execArgv, process.argv[1] as string, 'backup', file];
  await promisify(execFile)(process.execPath, args, { env: shell.env, signal });
}

/** Looks at each start and then every half hour, since an office computer is off at night. */
export function dailyBackups(shell: Shell, db: Database): Serving['alongside'] {
  const { database, backupDir: folder, backupsKept: kept } = settingsOf(shell);
  if ('url' in database || kept === 0) return undefined;
  return async (log, signal) => {
    const write = (file: string): Promise<void> => runBackup(shell, file, signal);
    while (!signal.aborted) {
      try {
        const file = await makeDailyBackup(db, { folder, kept, write }, Date.now());
        if (file) log.info(`Backed up to ${file} and verified.`);
      } catch (error) {
        const { stderr, message } = error as Error & { stderr?: string };
        if (!signal.aborted) log.error(`The daily backup failed: ${stderr?.trim() || message}`);
      }
      await sleep(CHECK_EVERY_MS, undefined, { signal }).catch(() => {});
    }
  };
}
