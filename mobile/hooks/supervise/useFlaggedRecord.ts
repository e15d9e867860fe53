import type { FlaggedMember, MembershipStatus } from '@cbhi/domain';
import { useStanding } from '@/hooks/household/useStanding';
import { useDeviceQuery } from '@/hooks/useDevice';
import { viewHousehold } from '@/services/queries/household';

export interface FlaggedRecord extends FlaggedMember {
  /** Their household's, once it is on this phone. */
  status: MembershipStatus | undefined;
}

export function useFlaggedRecord(member: FlaggedMember): FlaggedRecord {
  const view = useDeviceQuery('household', viewHousehold, [member.householdId]).data;
  const { status } = useStanding(view?.household);
  return { ...member, status };
}
