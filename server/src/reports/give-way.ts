import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 1;
/** Waking from the pause takes less, and starting on any request takes more. */
const OTHER_WORK_MS = 0.3;

async function busyDuring<T>(work: () => Promise<T>): Promise<{ result: T; busyMs: number }> {
  const before = performance.eventLoopUtilization();
  const result = await work();
  return { result, busyMs: performance.eventLoopUtilization(before).active };
}

/**
 * Runs one short step of a report, then pauses. If other work was waiting, it rests for as long as the
 * step kept the process busy. SQLite answers without a pause, so a phone's sync would otherwise wait
 * for the whole report.
 */
export async function givingWay<T>(step: () => Promise<T>): Promise<T> {
  const { result, busyMs } = await busyDuring(step);
  const pause = await busyDuring(() => sleep(PAUSE_MS));
  if (pause.busyMs > OTHER_WORK_MS) await sleep(busyMs);
  return result;
}
