import type { ReactElement } from 'react';
import { Page, TopRow } from '@/components/layout';
import { PageList } from '@/components/layout/PageList';
import { QueueRow } from '@/components/sync/QueueRow';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { NothingHere, ErrorState, LoadingState } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { listQueue } from '@/services/queries/queue';

export default function SyncTab(): ReactElement {
  const { t } = useWording();
  const queue = useDeviceQuery(listQueue, []);

  function withoutRows(): ReactElement {
    if (queue.isPending) return <LoadingState />;
    if (queue.isError)
      return <ErrorState error={queue.error} onRetry={() => void queue.refetch()} />;
    return (
      <NothingHere
        icon="cloud-done-outline"
        title={t('sync.empty')}
        message={t('sync.emptyHelp')}
      />
    );
  }

  return (
    <Page top={<TopRow />} scroll={false}>
      <PageList
        data={queue.data}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <QueueRow entry={item} />}
        ListHeaderComponent={SyncSummary}
        ListEmptyComponent={withoutRows()}
      />
    </Page>
  );
}
