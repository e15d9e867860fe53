import type { Santim } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/dialog';
import { useFormat } from '@/hooks/useFormat';

interface CashWording {
  /** A confirming button's label, which names the cash that it records. */
  confirmLabel: (amount: Santim | null | undefined) => string;
  /** True at once unless the amount is above what is due. Then it asks. */
  acceptAmount: (amount: Santim, due: Santim) => Promise<boolean>;
}

export function useCashWording(): CashWording {
  const { t } = useTranslation();
  const { money } = useFormat();
  return {
    confirmLabel: (amount) =>
      amount ? t('membership.confirmCash', { amount: money(amount) }) : t('membership.confirm'),
    acceptAmount: async (amount, due) =>
      amount <= due ||
      confirm({
        title: t('membership.overpayTitle'),
        message: t('membership.overpayMessage', {
          amount: money(amount),
          extra: money(amount - due),
          due: money(due),
        }),
        confirmLabel: t('membership.overpayConfirm', { amount: money(amount) }),
      }),
  };
}
