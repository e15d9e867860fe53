import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppShell } from '@/components/layout/AppShell';
import { useAppReady } from '@/hooks/useAppReady';
import { completeAuthorization } from '@/platform/signInReturn';

void SplashScreen.preventAutoHideAsync();

// The sign-in popup only hands over its code. It must not start a second copy of the app.
const isSignInPopup = completeAuthorization();

export default function RootLayout(): ReactElement | null {
  const ready = useAppReady();
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready || isSignInPopup) return null;
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
