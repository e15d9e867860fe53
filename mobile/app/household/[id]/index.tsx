import { accountOf, isRunning, membershipHistory } from '@cbhi/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormerMembers } from '@/components/household/FormerMembers';
import { HouseholdDetailsCard } from '@/components/household/HouseholdDetailsCard';
import { HouseholdHero } from '@/components/household/HouseholdHero';
import { NoHousehold } from '@/components/household/HouseholdLoader';
import { MainActions, openPayment } from '@/components/household/MainActions';
import { MemberList } from '@/components/household/MemberList';
import { MembershipCard } from '@/components/household/MembershipCard';
import { UnsyncedWork } from '@/components/household/UnsyncedWork';
import { FurtherDown, Page, TopRow } from '@/components/layout';
import { CardButton } from '@/components/card/CardButton';
import { PrintSlipButton } from '@/components/slip';
import { Button, Subheading } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { viewHousehold } from '@/services/queries/household';

export default function HouseholdScreen(): ReactElement {
  const { t } = useWording();
  const { profile, today } = useWorkspace();
  const params = useLocalSearchParams<{ id: string }>();
  const query = useDeviceQuery(viewHousehold, [params.id]);
  const view = query.data;
  if (!view) return <NoHousehold query={query} />;

  const { household, photos, syncState } = view;
  const { id } = household;
  return (
    <Page top={<TopRow back />} testID="household">
      <HouseholdHero {...view} />
      {syncState === 'failed' && <UnsyncedWork {...view} />}
      <MainActions household={household} />
      <PrintSlipButton household={household} />
      <CardButton household={household} />
      <FurtherDown>
        <MemberList household={household} photos={photos} />
        {syncState === 'pending' && <UnsyncedWork {...view} />}
        <Subheading title={t('household.history')} />
        {membershipHistory(household).map((membership) => (
          <MembershipCard
            key={membership.id}
            household={household}
            membership={membership}
            onPay={
              !isRunning(membership, today) && accountOf(household, membership).outstanding > 0
                ? () => openPayment(id, membership.id)
                : undefined
            }
          />
        ))}
        {profile.role === 'supervisor' && (
          <Button
            kind="second"
            label={t('household.supervise')}
            onPress={() => router.push({ pathname: '/supervise/household/[id]', params: { id } })}
          />
        )}
        <FormerMembers household={household} />
        <HouseholdDetailsCard household={household} />
      </FurtherDown>
    </Page>
  );
}
