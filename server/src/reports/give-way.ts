import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs one short step of a report, then rests for as long as it kept the process busy. SQLite
 * answers without a pause, so a phone's sync would otherwise wait for the whole report.
 */
export async function givingWay<T>(step: () => Promise<T>): Promise<T> {
  const before = performance.eventLoopUtilization();
  const result = await step();
  await sleep(performance.eventLoopUtilization(before).active);
  return result;
}
