import { headOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Notice, Text } from '@/components/ui';
import { useCardHolders } from '@/hooks/household/useCardHolders';
import { useWording } from '@/hooks/useWording';

const MOST_SHOWN = 3;

interface CardWarningProps {
  householdId: string;
  cardNumber: string;
}

/** It never blocks: the mistake may be in the other family's record. */
export function CardWarning({ householdId, cardNumber }: CardWarningProps): ReactElement | null {
  const { t } = useWording();
  const { onPhone, elsewhere } = useCardHolders(householdId, cardNumber);
  if (onPhone.length === 0 && !elsewhere) return null;
  return (
    <Notice
      testID="card-warning"
      tone="warning"
      icon="card-outline"
      title={t('household.cardTaken')}
      message={t('household.cardTakenHint')}
    >
      {onPhone.slice(0, MOST_SHOWN).map((household) => (
        <Text key={household.id} variant="label">
          {[headOf(household)?.fullName, household.householdNumber, household.village].join(' · ')}
        </Text>
      ))}
      {onPhone.length === 0 && <Text variant="label">{t('household.cardTakenElsewhere')}</Text>}
    </Notice>
  );
}
