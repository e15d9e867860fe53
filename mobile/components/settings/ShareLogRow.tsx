import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useShareLog } from '@/hooks/useShareLog';

export function ShareLogRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      card
      icon="share-outline"
      title={t('fault.shareLog')}
      subtitle={t('fault.shareLogHint')}
      onPress={useShareLog()}
    />
  );
}
