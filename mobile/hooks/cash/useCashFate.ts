import { CASH_FATES, type CashFate, type CashKind, type Santim } from '@cbhi/domain';
import { useWording } from '@/hooks/useWording';
import { choose } from '@/stores/dialog';

type AskFate = (kind: CashKind, amount: Santim, warnings?: string[]) => Promise<CashFate | null>;

/** Asks where the cash went on work that is being given up. Null when the officer keeps the work. */
export function useCashFate(): AskFate {
  const { t, format } = useWording();
  return (kind, santim, warnings = []) => {
    const amount = format.money(santim);
    const taken = kind === 'receipt';
    const fates: readonly CashFate[] = taken ? CASH_FATES : ['never_taken'];
    const effect = taken ? t('cash.fateMessage') : t('syncItem.withdrawPaidOut', { amount });
    return choose({
      title: t('cash.fateTitle', { amount }),
      message: [...warnings, effect].join('\n\n'),
      answers: fates.map((value) => ({ value, label: t(`cash.fate.${value}`), kind: 'second' })),
    });
  };
}
