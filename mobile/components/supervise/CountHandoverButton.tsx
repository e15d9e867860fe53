import { displayMoney, parseMoney, type CashEntry } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/cash/AmountField';
import { useWording } from '@/hooks/useWording';
import { ReasonButton } from './ReasonButton';

export function CountHandoverButton({ handover }: { handover: CashEntry }): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState(displayMoney(handover.amount));
  const parsed = parseMoney(typed);
  const counted = parsed.ok ? parsed.value : undefined;
  const again = handover.state === 'confirmed';
  return (
    <ReasonButton
      kind="second"
      label={t(again ? 'supervise.cash.recount' : 'supervise.cash.count')}
      consequence={t('supervise.cash.countedHint')}
      done={t('common.done')}
      ready={parsed.ok}
      needsReason={again || counted !== handover.amount}
      change={(api, reason) =>
        api.countHandover(handover.id, { counted, reason: reason.trim() || undefined })
      }
    >
      <AmountField
        label={t('supervise.cash.counted')}
        value={typed}
        onChangeText={setTyped}
        problem={!parsed.ok && parsed.problem}
      />
    </ReasonButton>
  );
}
