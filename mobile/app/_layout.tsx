import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppShell } from '@/components/layout/AppShell';
import { FaultPage } from '@/components/layout/ScreenBoundary';
import { SessionGate } from '@/components/session/SessionGate';
import { useAppReady } from '@/hooks/useAppReady';
import { keepLogIn, logError } from '@/platform/log';
import { logFile } from '@/platform/logFile';
import { completeAuthorization } from '@/platform/signInReturn';
import { onUncaughtError } from '@/platform/uncaughtErrors';
import { queryClient } from '@/services/queryClient';
import { resumeSession } from '@/session';

keepLogIn(logFile);
onUncaughtError((error) => logError('uncaught', error));
void SplashScreen.preventAutoHideAsync();

// The sign-in popup only hands over its code. It must not start a second copy of the app.
const isSignInPopup = completeAuthorization();

/** For a failure outside every screen, which takes the navigator with it. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logError('app', error), [error]);
  return (
    <AppShell>
      <FaultPage onRetry={() => void retry()} />
    </AppShell>
  );
}

export default function RootLayout(): ReactElement | null {
  // Here and not in SessionGate, so that the database opens while the fonts load.
  useEffect(() => {
    if (!isSignInPopup) void resumeSession();
  }, []);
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
