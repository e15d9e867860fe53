import {
  currentMembership,
  membershipStatus,
  type Household,
  type MembershipStatus,
} from '@cbhi/domain';
import { useMemo } from 'react';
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
  const status = membership && membershipStatus(membership, today);
  const end = membership?.coverageEnd;
  // A list's rows are reused at each keystroke, mostly for families with the same dates.
  const expiry = useMemo(() => {
    if (!end || status === 'cancelled') return undefined;
    return t(status === 'expired' ? 'find.ended' : 'find.until', { date: format.date(end) });
  }, [end, status, t, format]);
  return { status, expiry };
}
