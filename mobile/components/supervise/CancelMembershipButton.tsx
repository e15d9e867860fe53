import type { Santim } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { ReasonButton } from './ReasonButton';

const FATES = ['owedBack', 'noRefund'] as const;

export function CancelMembershipButton({
  membershipId,
  paid,
}: {
  membershipId: string;
  paid: Santim;
}): ReactElement {
  const { t, format } = useWording();
  const [fate, setFate] = useState<(typeof FATES)[number]>('owedBack');
  return (
    <ReasonButton
      label={t('supervise.household.cancel')}
      consequence={t('supervise.household.cancelMessage')}
      done={t('supervise.household.cancelled')}
      change={(api, reason) => api.cancelMembership(membershipId, reason, fate === 'noRefund')}
    >
      {paid > 0 && (
        <ChoiceChips
          label={t('supervise.household.paidMoney', { amount: format.money(paid) })}
          options={FATES.map((value) => ({ value, label: t(`supervise.household.${value}`) }))}
          value={fate}
          onChange={setFate}
        />
      )}
    </ReasonButton>
  );
}
