import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { householdCoverText, type HouseholdCoverText } from '@/i18n/coverText';
import type { PhoneHousehold } from '@/services/database/householdView';

/** Today's cover, in a few words. */
export function useHouseholdCover(household: PhoneHousehold): HouseholdCoverText {
  return householdCoverText(household, useWorkspace().today, useWording());
}
