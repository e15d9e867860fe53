import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defineTask } from 'expo-task-manager';

const SYNC = 'cbhi-sync';
// The least time between runs. Once it has passed, the system waits for a network.
const MINUTES_BETWEEN_RUNS = 30;

/** Call it as the bundle loads: the system starts the app for this with no screen. */
export function defineBackgroundSync(sync: () => Promise<void>): void {
  defineTask(SYNC, async () => {
    await sync();
    return BackgroundTaskResult.Success;
  });
}

export function setBackgroundSync(on: boolean): Promise<void> {
  return on
    ? registerTaskAsync(SYNC, { minimumInterval: MINUTES_BETWEEN_RUNS })
    : unregisterTaskAsync(SYNC);
}

/** Rejects on Android when the app has no screen. */
export function keepScreenAwake(on: boolean): Promise<void> {
  return on ? activateKeepAwakeAsync(SYNC) : deactivateKeepAwake(SYNC);
}
