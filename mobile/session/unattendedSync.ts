import { defineBackgroundSync, keepScreenAwake, setBackgroundSync } from '@/platform/background';
import { useSession } from '@/stores/session';
import { requestSync, useSync } from '@/stores/sync';
import { resumeSession } from '.';

// Without either of these helps, work still goes when the app is next open.
const ignore = (): void => {};

/** Lets a sync start and finish with nobody touching the phone. */
export function allowUnattendedSync(): void {
  // It shares the screens' session and scheduler, so two runs never overlap.
  defineBackgroundSync(async () => {
    await resumeSession();
    await requestSync('reconnected');
  });

  useSession.subscribe(({ phase, notice }, before) => {
    if (phase === before.phase) return;
    // A notice may be a passing fault, which the next run gets past.
    if (phase === 'signedIn' || !notice) setBackgroundSync(phase === 'signedIn').catch(ignore);
  });

  // A phone whose screen sleeps soon cuts the app's network too.
  useSync.subscribe(({ phase }, before) => {
    if (!phase !== !before.phase) keepScreenAwake(phase !== null).catch(ignore);
  });
}
