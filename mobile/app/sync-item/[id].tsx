import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LoadingPage, Page, TopRow } from '@/components/layout';
import { EntryActions } from '@/components/sync/EntryActions';
import { EntryDetails } from '@/components/sync/EntryDetails';
import { NothingHere, ErrorState } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { viewEntry } from '@/services/queries/queue';

export default function SyncItemScreen(): ReactElement {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: view, isPending, error, refetch } = useDeviceQuery(viewEntry, [id]);
  if (isPending) return <LoadingPage />;
  return (
    <Page top={<TopRow back />}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {view === null && (
        <NothingHere
          icon="checkmark-done-outline"
          title={t('syncItem.gone')}
          action={{ label: t('home.openSync'), onPress: () => router.dismissTo('/sync') }}
        />
      )}
      {view && (
        <>
          <EntryDetails view={view} />
          <EntryActions view={view} />
        </>
      )}
    </Page>
  );
}
