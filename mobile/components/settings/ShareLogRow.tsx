import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useShareLog } from '@/hooks/useShareLog';
import { useWording } from '@/hooks/useWording';

export function ShareLogRow(): ReactElement {
  const { t } = useWording();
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
