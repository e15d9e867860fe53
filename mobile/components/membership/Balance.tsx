import type { Santim } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ValueRow } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

/** What is outstanding or owed back. Nothing when the amount is exact. */
export function Balance({ due, amount }: { due: Santim; amount: Santim }): ReactElement | null {
  const { t, format } = useWording();
  if (amount === due) return null;
  return (
    <ValueRow
      large
      testID="balance"
      color="warning"
      label={t(amount < due ? 'membership.outstanding' : 'household.owedBack')}
      value={format.money(Math.abs(due - amount))}
    />
  );
}
