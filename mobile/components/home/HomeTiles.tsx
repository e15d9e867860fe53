import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { inHandLabel } from '@/components/cash/cashText';
import { Row } from '@/components/layout';
import { ActionTile, ListRow } from '@/components/ui';
import { useCashBook } from '@/hooks/cash/useCashBook';
import { useWorkspace } from '@/hooks/useDevice';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useWording } from '@/hooks/useWording';
import { requestSync } from '@/stores/sync';
import { IndigentListRow } from './IndigentListRow';

export function HomeTiles(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { openPeriod, deactivated } = useWorkspace();
  const counts = useQueueCounts();
  const cash = useCashBook().data;
  return (
    <>
      <Row>
        <ActionTile
          main
          icon="person-add-outline"
          title={t('home.newHousehold')}
          caption={openPeriod ? undefined : t('home.closedHint')}
          disabled={!openPeriod || deactivated}
          onPress={() => router.push('/enroll')}
        />
        <ActionTile
          icon="search-outline"
          title={t('home.find')}
          caption={t('home.findHint')}
          onPress={() => router.navigate('/find')}
        />
        <ActionTile
          testID="sync-tile"
          icon="cloud-upload-outline"
          tone={counts?.unsynced ? 'warning' : 'success'}
          title={t('tabs.sync')}
          figure={counts?.unsynced}
          caption={counts && t(counts.unsynced ? 'home.pending' : 'home.allSent')}
          onPress={() => {
            void requestSync('manual');
            router.navigate('/sync');
          }}
        />
      </Row>
      <ListRow
        card
        icon="cash-outline"
        title={inHandLabel(cash?.inHand ?? 0, wording)}
        subtitle={cash && format.money(Math.abs(cash.inHand))}
        onPress={() => router.push('/cash')}
      />
      <IndigentListRow />
    </>
  );
}
