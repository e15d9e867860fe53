import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DialogHost, DoubleTapGuard, ToastHost } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { i18n } from '@/i18n';

/** What every screen stands in. The router supplies the safe-area provider above it. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const { colors, statusBar } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      >
        <StatusBar style={statusBar} />
        {children}
        <ToastHost />
        <DialogHost />
        <DoubleTapGuard />
      </ThemeProvider>
    </I18nextProvider>
  );
}
