import { defineBackgroundSync, keepScreenAwake, setBackgroundSync } from '@/platform/background';
import { logError } from '@/platform/log';
import { useSession } from '@/stores/session';
import { requestSync, useSync } from '@/stores/sync';
import { resumeSession } from '.';

// If the system refuses, work still goes when the app is next open.
const note = (error: unknown): void => logError('sync.unattended', error);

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
    if (phase === 'signedIn' || !notice) setBackgroundSync(phase === 'signedIn').catch(note);
  });

  // A phone whose screen sleeps soon cuts the app's network too.
  useSync.subscribe(({ phase }, before) => {
    if (!phase !== !before.phase) keepScreenAwake(phase !== null).catch(note);
  });
}
