import { headOf, membershipHistory } from '@cbhi/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/supervise/Loaded';
import { MembershipControls } from '@/components/supervise/MembershipControls';
import { MoveHouseholdButton } from '@/components/supervise/MoveHouseholdButton';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, NothingHere, Notice } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { viewHousehold } from '@/services/queries/household';

export default function SuperviseHousehold(): ReactElement {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDeviceQuery(viewHousehold, [id]);
  const household = query.data?.household;
  const subtitle =
    household && [household.householdNumber, headOf(household)?.fullName].join(' · ');
  return (
    <SupervisePage title={t('supervise.household.title')} subtitle={subtitle}>
      <Loaded query={query}>
        {(view) =>
          view ? (
            <>
              {view.syncState !== 'synced' && (
                <Notice tone="warning" title={t('supervise.household.unsynced')} />
              )}
              <Button
                kind="second"
                icon="time-outline"
                label={t('history.title')}
                onPress={() => router.push({ pathname: '/supervise/history', params: { id } })}
              />
              <MoveHouseholdButton household={view.household} />
              <Button
                kind="second"
                icon="git-branch-outline"
                label={t('supervise.transfer.title')}
                onPress={() =>
                  router.push({
                    pathname: '/supervise/transfer',
                    params: { id: view.household.id },
                  })
                }
              />
              {membershipHistory(view.household).map((membership) => (
                <MembershipControls
                  key={membership.id}
                  household={view.household}
                  membership={membership}
                />
              ))}
            </>
          ) : (
            <NothingHere icon="home-outline" title={t('supervise.household.missing')} />
          )
        }
      </Loaded>
    </SupervisePage>
  );
}
