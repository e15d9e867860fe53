import { headOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Hero } from '@/components/layout';
import { useStanding } from '@/hooks/household/useStanding';
import type { HouseholdView } from '@/services/queries/household';
import { MembershipChip, HouseholdSyncChip, SetbackChip } from './StateChips';

export function HouseholdHero({ household, syncState }: HouseholdView): ReactElement {
  const { status, expiry } = useStanding(household);
  return (
    <Hero
      testID="household-hero"
      eyebrow={household.householdNumber}
      title={headOf(household)?.fullName ?? household.householdNumber}
      subtitle={[household.village, expiry].filter(Boolean).join(' · ')}
    >
      {status && <MembershipChip status={status} />}
      {household.setback ? (
        <SetbackChip state={household.setback.state} />
      ) : (
        <HouseholdSyncChip state={syncState} />
      )}
    </Hero>
  );
}
