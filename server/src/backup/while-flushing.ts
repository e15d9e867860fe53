import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const FLUSH_EVERY_MS = 5;

const FLUSHER = `
  const { fdatasyncSync, openSync } = require('node:fs');
  const { workerData } = require('node:worker_threads');
  const descriptor = openSync(workerData.file, 'r+');
  setInterval(() => fdatasyncSync(descriptor), workerData.everyMs);`;

/**
 * Flushes a file piece by piece while `write` fills it. Flushed all at once, a large file keeps the
 * disk busy for so long that every sync's commit waits. It takes a thread, as SQLite's copying blocks.
 */
export async function whileFlushing(file: string, write: () => Promise<unknown>): Promise<void> {
  const workerData = { file, everyMs: FLUSH_EVERY_MS };
  const worker = new Worker(FLUSHER, { eval: true, execArgv: [], workerData });
  // A failed flush is reported only once, so it must fail the backup here.
  let failure: unknown;
  worker.on('error', (error) => (failure = error));
  try {
    await once(worker, 'online');
    await write();
  } finally {
    await worker.terminate();
  }
  if (failure) throw failure;
}
