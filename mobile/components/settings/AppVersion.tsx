import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="muted" center>
      {t('settings.version', { version: Constants.expoConfig?.version })}
    </Text>
  );
}
