import { correctionProblems, displayMoney, parseMoney, type Santim } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/cash/AmountField';
import { FieldNote, TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { ReasonButton } from './ReasonButton';

interface CorrectPaymentProps {
  payment: { id: string; amount: Santim; receiptNumber: string };
}

/** Give it a key that changes with the payment, so that its fields start from the corrected values. */
export function CorrectPaymentButton({ payment }: CorrectPaymentProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const [typed, setTyped] = useState(displayMoney(payment.amount));
  const [receipt, setReceipt] = useState(payment.receiptNumber);
  const parsed = parseMoney(typed);
  const correction = {
    amount: parsed.ok && parsed.value !== payment.amount ? parsed.value : undefined,
    receiptNumber: receipt.trim() === payment.receiptNumber ? undefined : receipt,
  };
  const problems = correctionProblems(correction);
  const amountProblem = parsed.ok ? problems.amount : parsed.problem;
  const unchanged = parsed.ok && Object.values(correction).every((value) => value === undefined);
  return (
    <ReasonButton
      kind="second"
      label={t('supervise.cash.correct')}
      consequence={t('supervise.cash.correctHint')}
      done={t('common.done')}
      ready={!unchanged && !amountProblem && !problems.receiptNumber}
      change={(api, reason) => api.correctPayment(payment.id, { ...correction, reason })}
    >
      <AmountField
        label={t('membership.amount')}
        value={typed}
        onChangeText={setTyped}
        problem={amountProblem}
      />
      <TextField
        label={t('membership.receipt')}
        value={receipt}
        onChangeText={setReceipt}
        error={problemText(problems.receiptNumber)}
      />
      {unchanged && <FieldNote hint={t('supervise.cash.unchanged')} />}
    </ReasonButton>
  );
}
