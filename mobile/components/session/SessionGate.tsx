import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { withScreenBoundary } from '@/components/layout/ScreenBoundary';
import { useScreenLock } from '@/hooks/useScreenLock';
import { resumeSession } from '@/session';
import { dismissQuestions } from '@/stores/dialog';
import { useSession } from '@/stores/session';

const SIGNED_IN_ROUTES = ['(tabs)', 'enroll', 'household', 'supervise', 'sync-item/[id]', 'cash'];

/** Opens the cached session, then offers either the app or the sign-in, never both, and neither without a screen lock. */
export function SessionGate(): ReactElement | null {
  const phase = useSession((session) => session.phase);
  const hasLock = useScreenLock();
  useEffect(() => {
    void resumeSession().then(() => SplashScreen.hideAsync());
  }, []);
  // An open question may name a household, and must not wait there for the next user.
  useEffect(() => {
    if (phase === 'signedOut' || hasLock === false) dismissQuestions();
  }, [phase, hasLock]);

  if (phase === 'starting' || hasLock === null) return null;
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
