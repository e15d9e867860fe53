import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedHousehold } from '@/components/enroll/SavedHousehold';
import { Page, TopRow } from '@/components/layout';
import { PrintSlipButton } from '@/components/slip';
import { Button, EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { viewHousehold } from '@/services/queries/household';

export default function EnrolledScreen(): ReactElement {
  const { t } = useTranslation();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { openPeriod } = useWorkspace();
  const {
    data: view,
    isPending,
    isError,
    refetch,
  } = useDeviceQuery('household', viewHousehold, [id]);
  return (
    <Page
      top={<TopRow back={() => router.dismissTo('/')} backLabel={t('common.done')} />}
      footer={
        openPeriod && (
          <Button
            icon="add"
            label={t('enroll.nextHousehold')}
            onPress={() => router.replace('/enroll')}
          />
        )
      }
    >
      {isPending && <LoadingState />}
      {isError && <ErrorState message={t('problems.storage')} onRetry={() => void refetch()} />}
      {view === null && <EmptyState icon="home-outline" title={t('enroll.gone')} />}
      {view && (
        <>
          <SavedHousehold view={view} />
          <PrintSlipButton household={view.household} />
          <Button
            kind="link"
            label={t('enroll.openHousehold')}
            onPress={() => router.push(`/household/${id}`)}
          />
        </>
      )}
    </Page>
  );
}
