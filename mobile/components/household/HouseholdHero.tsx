import { headOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Hero } from '@/components/layout';
import { useHouseholdCover } from '@/hooks/household/useHouseholdCover';
import type { HouseholdView } from '@/services/queries/household';
import { CoverChip, HouseholdSyncChip, SetbackChip } from './StateChips';

export function HouseholdHero({ household, syncState }: HouseholdView): ReactElement {
  const cover = useHouseholdCover(household);
  return (
    <Hero
      testID="household-hero"
      eyebrow={household.householdNumber}
      title={headOf(household)?.fullName ?? household.householdNumber}
      subtitle={[household.village, cover.dates].filter(Boolean).join(' · ')}
    >
      <CoverChip cover={cover} />
      {household.setback ? (
        <SetbackChip state={household.setback.state} />
      ) : (
        <HouseholdSyncChip state={syncState} />
      )}
    </Hero>
  );
}
