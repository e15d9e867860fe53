import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

export function AppVersion(): ReactElement {
  const { t } = useWording();
  return (
    <Text variant="small" color="muted" center>
      {t('settings.version', { version: Constants.expoConfig?.version })}
    </Text>
  );
}
