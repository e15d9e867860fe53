import { headOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/layout';
import { useStanding } from '@/hooks/household/useStanding';
import type { HouseholdView } from '@/services/queries/household';
import { MembershipChip, SyncChip } from './StateChips';

export function HouseholdHero({ household, syncState }: HouseholdView): ReactElement {
  const { t } = useTranslation();
  const { status, expiry } = useStanding(household);
  return (
    <Hero
      testID="household-hero"
      eyebrow={household.householdNumber}
      title={headOf(household)?.fullName ?? household.householdNumber}
      subtitle={[household.village, expiry].filter(Boolean).join(' · ')}
    >
      {status && <MembershipChip status={status} />}
      {/* Beside "Pending payment", a bare "Pending" would be read as money. */}
      <SyncChip
        state={syncState}
        label={syncState === 'pending' ? t('household.unsynced') : undefined}
      />
    </Hero>
  );
}
