import { displayMoney, firstProblem, handoverProblems, MAX_AMOUNT, parseMoney } from '@cbhi/domain';
import type { Santim } from '@cbhi/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormShell } from '@/components/household/FormPage';
import { Hero } from '@/components/layout';
import { Card, Divider, TextField, ValueRow } from '@/components/ui';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { handOver } from '@/services/capture/handOver';
import { confirm } from '@/stores/dialog';
import { AmountField } from './AmountField';

const openSaved = (id: string): void => router.replace(`/cash/${id}`);

export function HandoverForm({ inHand }: { inHand: Santim }): ReactElement {
  const { t, format } = useWording();
  const problemText = useProblemText();
  // Fixed when the form opens: a sync must not change an amount that the officer has counted out.
  const [proposed] = useState(displayMoney(Math.min(Math.max(0, inHand), MAX_AMOUNT)));
  const [typed, setTyped] = useState(proposed);
  const [reference, setReference] = useState('');
  const [attempted, setAttempted] = useState(false);
  const { submit, busy, error } = useSubmit(handOver, {
    dirty: typed !== proposed || reference !== '',
    doneMessage: t('handover.done'),
    onSaved: openSaved,
  });
  const parsed = parseMoney(typed);
  const amount = parsed.ok ? parsed.value : 0;
  const problems = {
    ...handoverProblems({ amount, reference }),
    ...(!parsed.ok && { amount: parsed.problem }),
  };
  const left = inHand - amount;

  async function save(): Promise<void> {
    setAttempted(true);
    if (firstProblem(problems)) return;
    const sums = { inHand: format.money(Math.max(0, inHand)), extra: format.money(-left) };
    const question = {
      title: t('handover.moreTitle'),
      message: t('handover.moreMessage', sums),
      confirmLabel: t('handover.confirm', { amount: format.money(amount) }),
      cancelLabel: t('membership.checkAmount'),
    };
    if (left >= 0 || (await confirm(question))) submit({ amount, reference });
  }

  const label = amount
    ? t('handover.confirm', { amount: format.money(amount) })
    : t('handover.action');
  return (
    <FormShell error={error} action={{ label, busy, onPress: () => void save() }}>
      <Hero slim eyebrow={t('cash.book')} title={t('handover.action')} />
      <Card>
        <AmountField
          label={t('handover.amount')}
          value={typed}
          onChangeText={setTyped}
          problem={attempted && problems.amount}
        />
        <TextField
          label={t('handover.reference')}
          value={reference}
          onChangeText={setReference}
          autoCapitalize="characters"
          error={attempted ? problemText(problems.reference) : undefined}
        />
      </Card>
      {!busy && (
        <Card tight>
          <ValueRow label={t('cash.inHand')} value={format.money(inHand)} />
          <Divider />
          <ValueRow
            large
            label={t(left < 0 ? 'cash.owedToOfficer' : 'handover.left')}
            value={format.money(Math.abs(left))}
          />
        </Card>
      )}
    </FormShell>
  );
}
