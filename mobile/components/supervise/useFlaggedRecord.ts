import {
  currentMembership,
  membershipStatus,
  type FlaggedMember,
  type MembershipStatus,
} from '@cbhi/domain';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { viewHousehold } from '@/services/queries/household';

export interface FlaggedRecord extends FlaggedMember {
  /** Their household's, once it is on this phone. */
  status: MembershipStatus | undefined;
}

export function useFlaggedRecord(member: FlaggedMember): FlaggedRecord {
  const { today } = useWorkspace();
  const view = useDeviceQuery('household', viewHousehold, [member.householdId]).data;
  const membership = view ? currentMembership(view.household, today) : undefined;
  return { ...member, status: membership && membershipStatus(membership, today) };
}
