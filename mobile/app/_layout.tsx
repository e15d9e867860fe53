import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '@/components/layout/AppShell';
import { SessionGate } from '@/components/session/SessionGate';
import { useAppReady } from '@/hooks/useAppReady';
import { completeAuthorization } from '@/platform/signInReturn';
import { queryClient } from '@/services/queryClient';

void SplashScreen.preventAutoHideAsync();

// The sign-in popup only hands over its code. It must not start a second copy of the app.
const isSignInPopup = completeAuthorization();

export default function RootLayout(): ReactElement | null {
  const ready = useAppReady();
  if (!ready || isSignInPopup) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppShell>
        <SessionGate />
      </AppShell>
    </QueryClientProvider>
  );
}
