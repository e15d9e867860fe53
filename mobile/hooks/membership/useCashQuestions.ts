import { amountDoubt, type CashFate, type Santim } from '@cbhi/domain';
import type { CashInput } from '@/services/capture/inputs';
import { choose, confirm, type Answer } from '@/stores/dialog';
import { useWording } from '@/hooks/useWording';

const FATE_LABELS = {
  given_back: 'membership.cashFate.givenBack',
  never_taken: 'membership.cashFate.neverTaken',
} as const;
const FATES = ['given_back', 'never_taken'] as const;

interface CashQuestions {
  /** What can have become of a payment that was never recorded. */
  fates: Answer<(typeof FATES)[number]>[];
  aboutGap: (receipt: string, last: string) => Promise<boolean>;
  /** True at once when the amount is an ordinary one. */
  aboutAmount: (amount: Santim, due: Santim) => Promise<boolean>;
  /** What became of a payment that will not be recorded. Null when the officer keeps it. */
  aboutFate: (cash: CashInput) => Promise<{ fate: CashFate; words: string } | null>;
}

export function useCashQuestions(): CashQuestions {
  const { t, format } = useWording();
  const fates: CashQuestions['fates'] = FATES.map((value) => ({
    value,
    label: t(FATE_LABELS[value]),
    kind: 'second',
  }));
  return {
    fates,

    aboutGap: (receipt, last) =>
      confirm({
        title: t('membership.gapTitle', { receipt }),
        message: t('membership.gapMessage', { last }),
        confirmLabel: t('membership.gapConfirm'),
        cancelLabel: t('membership.checkReceipt'),
      }),

    async aboutAmount(amount, due) {
      const doubt = amountDoubt(amount, due);
      if (!doubt) return true;
      const sums = {
        amount: format.money(amount),
        due: format.money(due),
        extra: format.money(Math.abs(amount - due)),
      };
      const slip = doubt === 'digit_slip';
      return confirm({
        title: t(slip ? 'membership.slipTitle' : 'membership.overpayTitle', sums),
        message: t(slip ? 'membership.slipMessage' : 'membership.overpayMessage', sums),
        confirmLabel: t('membership.overpayConfirm', sums),
        cancelLabel: t('membership.checkAmount'),
        danger: slip,
      });
    },

    async aboutFate({ receiptNumber: receipt, amount }) {
      const fate = await choose({
        title: t('membership.cashFateTitle', { amount: format.money(amount) }),
        message: t('membership.cashFateMessage'),
        answers: fates,
        cancelLabel: t('membership.keepPayment'),
      });
      const written = receipt ? [t('drafts.receipt', { receipt })] : [];
      return (
        fate && {
          fate,
          words: [...written, format.money(amount), t(FATE_LABELS[fate])].join(' · '),
        }
      );
    },
  };
}
