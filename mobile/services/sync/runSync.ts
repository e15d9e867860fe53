import { ApiError, LIMITS, type Problem } from '@cbhi/domain';
import { TIMED_OUT } from '../api/http';
import type { Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { restartPhotoAttempts } from '../database/photos';
import {
  deleteOldArchived,
  MAX_ATTEMPTS,
  recordNoAnswer,
  restartAttempts,
} from '../database/queue';
import { exchange, type Exchange } from './exchange';
import { failureOf } from './failures';
import type { Link } from './link';
import { takeBatch, type Batch } from './outbox';
import { pullTheRest } from './pull';
import { uploadPhotos } from './uploadPhotos';

export type SyncPhase = 'sending' | 'receiving' | 'photos';

export interface SyncOptions {
  /** Gives items that ran out of attempts a new start. */
  restart?: boolean;
  onPhase?(phase: SyncPhase): void;
  shouldYield?(): boolean;
}

/** `problem` is null when the server answered everything, even if it refused some of it. */
export interface SyncOutcome {
  problem: Problem | null;
  retryAfterMs?: number;
}

async function chargeAttempt({ device }: Link, batch: Batch, { problem }: ApiError): Promise<void> {
  const failure = failureOf(problem);
  if (failure === 'wait') return;
  const tries = failure === 'retry' ? 1 : MAX_ATTEMPTS;
  await device.db.write((sql) => recordNoAnswer(sql, batch.entries, problem, tries));
}

/** Sends every item that is ready, at most once each. */
async function push(link: Link): Promise<Omit<Exchange, 'restored'>> {
  const tried = new Set<string>();
  let size = (await link.device.db.read(readDeviceState)).batchSize;
  let unanswered = 0;
  let last: Exchange | undefined;
  for (;;) {
    const batch = await link.device.db.writeQuietly((sql) => takeBatch(sql, size, tried));
    if (last && batch.entries.length === 0) return { ...last, unanswered };
    try {
      const done = await exchange(link, batch);
      if (done.restored) tried.clear();
      else batch.entries.forEach((entry) => tried.add(entry.id));
      unanswered += done.unanswered;
      last = batch.last && !done.restored ? done : undefined;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (batch.entries.length > 1) {
        // A smaller batch may fit a proxy's size limit, or get through a weak link in time.
        size = Math.ceil(batch.entries.length / 2);
        if (error.problem === 'too_large') continue;
        if (error.details.status === TIMED_OUT)
          await link.device.db.writeQuietly((sql) => updateDeviceState(sql, { batchSize: size }));
      }
      await chargeAttempt(link, batch, error);
      throw error;
    }
  }
}

async function exchangeRecords(link: Link, { onPhase }: SyncOptions): Promise<void> {
  onPhase?.('sending');
  const { behind, moreCash, unanswered } = await push(link);
  onPhase?.('receiving');
  await pullTheRest(link, { behind, moreCash });
  if (unanswered > 0) throw new ApiError('bad_reply');
}

/** Returns whether the queue has undelivered items, which deserve new tries now that the server answers. */
async function recordSuccess(sql: Sql): Promise<boolean> {
  const { clock, retentionClock } = await readDeviceState(sql);
  await updateDeviceState(sql, { lastSyncAt: clock.lastContact, batchSize: LIMITS.batchItems });
  await deleteOldArchived(sql, retentionClock);
  return restartAttempts(sql);
}

/** One whole sync: records up, changes down, then photos. It is safe to kill at any point. */
export async function runSync(link: Link, options: SyncOptions = {}): Promise<SyncOutcome> {
  const { db } = link.device;
  // Checked first, so that work captured offline stays editable.
  if (!(await link.isOnline())) return { problem: 'offline' };
  if (options.restart) {
    await db.write(async (sql) => {
      await restartAttempts(sql);
      await restartPhotoAttempts(sql);
    });
  }
  try {
    await exchangeRecords(link, options);
    if (await db.write(recordSuccess)) await exchangeRecords(link, options);
    options.onPhase?.('photos');
    await uploadPhotos(link, options.shouldYield ?? (() => false));
    return { problem: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { problem: error.problem, retryAfterMs: error.details.retryAfterMs };
  }
}
