import type { Household } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { refundableOn } from '@/services/capture/recordRefund';

interface RefundButtonProps {
  household: Household;
  membershipId: string;
}

/** Shows only while the family is owed money on the membership. */
export function RefundButton({ household, membershipId }: RefundButtonProps): ReactElement | null {
  const { t, format } = useWording();
  const owed = refundableOn(household, membershipId);
  if (owed === 0) return null;
  const params = { id: household.id, membershipId };
  return (
    <Button
      kind="second"
      icon="arrow-undo-outline"
      label={t('refund.action', { amount: format.money(owed) })}
      onPress={() => router.push({ pathname: '/household/[id]/refund', params })}
    />
  );
}
