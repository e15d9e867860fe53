import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Database } from './database';
import { isPostgres } from './engine';

/** Node's, SQLite's and PostgreSQL's. A quota reaches SQLite as a failed write. */
const NO_ROOM = [
  'ENOSPC',
  'EDQUOT',
  'SQLITE_FULL',
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMSIZE',
  '53100',
];
const LEAST_FREE_BYTES = 1_000_000;
/** More than a photo. */
const PROBE_BYTES = 256_000;

export function isDiskFull(error: unknown): boolean {
  return NO_ROOM.includes(String((error as { code?: unknown } | null)?.code));
}

/** For a write that can be done without, where the rest of the work must go on. */
export async function unlessDiskFull(write: () => Promise<unknown>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  }
}

export async function freeBytes(path: string): Promise<number> {
  const { bavail, bsize } = await statfs(path);
  return bavail * bsize;
}

/** Knows whether the database has room: from its disk, and from writes that have failed. */
export class DiskWatch {
  private writeFailed = false;
  private probing: Promise<void> | undefined;

  constructor(private readonly db: Database) {}

  noteFailedWrite(): void {
    this.writeFailed = true;
  }

  async isFull(): Promise<boolean> {
    if (this.writeFailed) {
      await (this.probing ??= this.probe().finally(() => (this.probing = undefined)));
    }
    if (this.writeFailed || isPostgres(this.db)) return this.writeFailed;
    const { rows } = await sql<{ file: string }>`select file from pragma_database_list`.execute(
      this.db,
    );
    return (await freeBytes(rows[0]?.file ?? '')) < LEAST_FREE_BYTES;
  }

  private probe(): Promise<void> {
    return unlessDiskFull(async () => {
      for (const writeProbe of [randomBytes(PROBE_BYTES), null]) {
        await this.db.updateTable('installation').set({ writeProbe }).execute();
      }
      this.writeFailed = false;
    });
  }
}
