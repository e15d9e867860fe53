import type { Santim } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** What is outstanding or owed back. Nothing when the amount is exact. */
export function Balance({ due, amount }: { due: Santim; amount: Santim }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (amount === due) return null;
  return (
    <ValueRow
      large
      testID="balance"
      color="warning"
      label={t(amount < due ? 'membership.outstanding' : 'household.owedBack')}
      value={money(Math.abs(due - amount))}
    />
  );
}
