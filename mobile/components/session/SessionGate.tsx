import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { withScreenBoundary } from '@/components/layout/ScreenBoundary';
import { useScreenLock } from '@/hooks/useScreenLock';
import { dismissQuestions } from '@/stores/dialog';
import { useSession } from '@/stores/session';

// An officer's screens share one stack, since each further navigator slows their opening.
export const SIGNED_IN_ROUTES = [
  '(tabs)',
  'enroll/index',
  'household/[id]/index',
  'household/[id]/add-member',
  'household/[id]/edit',
  'household/[id]/head',
  'household/[id]/member',
  'household/[id]/pay',
  'household/[id]/refund',
  'household/[id]/remove-member',
  'household/[id]/renew',
  'household/[id]/restore-member',
  'cash/index',
  'cash/[id]',
  'cash/hand-over',
  'sync-item/[id]',
  'supervise',
];

/** Offers either the app or the sign-in, never both, and neither without a screen lock. */
export function SessionGate(): ReactElement | null {
  const phase = useSession((session) => session.phase);
  const hasLock = useScreenLock();
  const started = phase !== 'starting';
  useEffect(() => {
    if (started) void SplashScreen.hideAsync();
  }, [started]);
  // An open question may name a household, and must not wait there for the next user.
  useEffect(() => {
    if (phase === 'signedOut' || hasLock === false) dismissQuestions();
  }, [phase, hasLock]);

  if (!started || hasLock === null) return null;
  return (
    <Stack screenLayout={withScreenBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasLock && phase === 'signedIn'}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={hasLock && phase === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={!hasLock}>
        <Stack.Screen name="(auth)/screen-lock" />
      </Stack.Protected>
    </Stack>
  );
}
