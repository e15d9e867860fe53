import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { DialogHost, DoubleTapGuard, ToastHost } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { SettingsProvider } from './SettingsProvider';

function Frame({ children }: { children: ReactNode }): ReactElement {
  const { colors, statusBar } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <StatusBar style={statusBar} />
      {children}
      <ToastHost />
      <DialogHost />
      <DoubleTapGuard />
    </ThemeProvider>
  );
}

/** What every screen stands in. The router supplies the safe-area provider above it. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  return (
    <SettingsProvider>
      <Frame>{children}</Frame>
    </SettingsProvider>
  );
}
