import type { CashFate } from '@cbhi/domain';
import { useDevice, useSave } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { withdrawItem } from '@/services/capture/withdrawItem';
import { viewEntry } from '@/services/queries/queue';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { useCashFate } from './useCashFate';

interface WithdrawWording {
  /** These two are for a record with no cash. */
  title: string;
  confirmLabel: string;
  warnings: string[];
  done: string;
}

interface Withdrawal {
  /** Asks, then deletes or discards the record. Gives whether it is gone. */
  withdraw: (itemId: string, wording: WithdrawWording) => Promise<boolean>;
  busy: boolean;
}

/** The one way in which a screen gives up a record, so that its cash is always asked about. */
export function useWithdraw(): Withdrawal {
  const { t, format } = useWording();
  const device = useDevice();
  const problemText = useProblemText();
  const askFate = useCashFate();
  const { mutateAsync, isPending } = useSave((own, input: { itemId: string; fate?: CashFate }) =>
    withdrawItem(own, input.itemId, input.fate),
  );

  async function askAndWithdraw(itemId: string, wording: WithdrawWording): Promise<boolean> {
    const { warnings, done, ...question } = wording;
    const cash = (await viewEntry(device, itemId))?.cash;
    const fate = cash && (await askFate(cash.kind, cash.amount, warnings));
    if (fate === null) return false;
    const message = warnings.join('\n\n');
    if (!cash && !(await confirm({ ...question, message, danger: true }))) return false;
    await mutateAsync({ itemId, fate });
    const moves = cash && fate === 'other_record';
    toast(moves ? t('cash.recordItNow', { amount: format.money(cash.amount) }) : done, 'success');
    return true;
  }

  return {
    busy: isPending,
    withdraw: (itemId, wording) =>
      askAndWithdraw(itemId, wording).catch((error: Error) => {
        toast(problemText(error) ?? t('common.somethingWrong'), 'danger');
        return false;
      }),
  };
}
