import {
  currentMembership,
  membershipStatus,
  type Household,
  type MembershipStatus,
} from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { countedOf } from '@/services/database/householdView';

/** The status of the household's current membership, and its expiry in words. */
export function useStanding(household: Household | undefined): {
  status?: MembershipStatus;
  expiry?: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useWorkspace();
  const membership = household && currentMembership(countedOf(household), today);
  const status = membership && membershipStatus(household, membership, today);
  if (!membership || status === 'cancelled') return { status };
  const date = format.date(membership.coverageEnd);
  return { status, expiry: t(status === 'expired' ? 'find.ended' : 'find.until', { date }) };
}
