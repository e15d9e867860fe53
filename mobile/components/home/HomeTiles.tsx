import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout';
import { ActionTile, ListRow } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { summariseCash } from '@/services/queries/cashSummary';
import { requestSync } from '@/stores/sync';
import { IndigentListRow } from './IndigentListRow';

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { openPeriod, deactivated, today } = useWorkspace();
  const counts = useQueueCounts();
  const cash = useDeviceQuery('cash', summariseCash, [today]).data;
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
        title={t('cash.title')}
        subtitle={cash && format.money(cash.total)}
        onPress={() => router.push('/cash')}
      />
      <IndigentListRow />
    </>
  );
}
