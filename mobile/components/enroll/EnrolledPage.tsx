import type { Household } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FurtherDown, Page, TopRow } from '@/components/layout';
import { CardButton } from '@/components/card/CardButton';
import { PrintSlipButton } from '@/components/slip';
import { Button, NothingHere } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { viewHousehold } from '@/services/queries/household';
import { SavedHousehold } from './SavedHousehold';

/** Shows the household as it was committed, and then follows it to its permanent number. */
export function EnrolledPage({ saved }: { saved: Household }): ReactElement {
  const { t } = useWording();
  const { openPeriod } = useWorkspace();
  const { data: view } = useDeviceQuery(viewHousehold, [saved.id]);
  const household = view?.household ?? saved;
  return (
    <Page
      top={<TopRow back={() => router.dismissTo('/')} backLabel={t('common.done')} />}
      footer={
        openPeriod && (
          <FurtherDown>
            <Button
              icon="add"
              label={t('enroll.nextHousehold')}
              onPress={() => router.replace('/enroll')}
            />
          </FurtherDown>
        )
      }
    >
      {view === null ? (
        <NothingHere icon="home-outline" title={t('enroll.gone')} />
      ) : (
        <SavedHousehold household={household} syncState={view?.syncState ?? 'pending'} />
      )}
      {view !== null && (
        <FurtherDown>
          <PrintSlipButton household={household} />
          <CardButton household={household} />
          <Button
            kind="link"
            label={t('enroll.openHousehold')}
            onPress={() => router.push(`/household/${household.id}`)}
          />
        </FurtherDown>
      )}
    </Page>
  );
}
