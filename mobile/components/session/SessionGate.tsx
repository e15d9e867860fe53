import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { withScreenBoundary } from '@/components/layout/ScreenBoundary';
import { resumeSession } from '@/session';
import { dismissQuestions } from '@/stores/dialog';
import { useSession } from '@/stores/session';

const SIGNED_IN_ROUTES = ['(tabs)', 'enroll', 'household', 'supervise', 'sync-item/[id]', 'cash'];

/** Opens the cached session, then offers either the app or the sign-in, never both. */
export function SessionGate(): ReactElement | null {
  const phase = useSession((session) => session.phase);
  useEffect(() => {
    void resumeSession().then(() => SplashScreen.hideAsync());
  }, []);
  // An open question may name a household, and must not wait there for the next user.
  useEffect(() => {
    if (phase === 'signedOut') dismissQuestions();
  }, [phase]);

  if (phase === 'starting') return null;
  return (
    <Stack screenLayout={withScreenBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={phase === 'signedIn'}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
