import { cashOf } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Button, Notice, Text } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useWithdraw } from '@/hooks/cash/useWithdraw';
import { useSave } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { recordPayment, type PaymentInput } from '@/services/capture/recordPayment';
import type { EntryView } from '@/services/queries/queue';
import { requestSync, useSync } from '@/stores/sync';
import { correctionRoute } from './correctionRoute';

/** The ways forward for one record, the likeliest first. */
export function EntryActions({ view }: { view: EntryView }): ReactElement {
  const { entry, action, before, canCorrect, canWithdraw, movablePayment, receiptHolder, cash } =
    view;
  const { t, format } = useWording();
  const problemText = useProblemText();
  const syncing = useSync((sync) => sync.phase !== null);
  const move = useSave((device, payment: PaymentInput) =>
    recordPayment(device, payment, { corrects: entry.id }),
  );
  const { withdraw, busy } = useWithdraw();
  const receipt = cashOf(action)?.receiptNumber;
  const failed = entry.state === 'failed';
  const removal = failed ? 'discard' : 'delete';
  const form = canCorrect && correctionRoute(action, entry.householdId);

  async function finish(saving: Promise<unknown>, message: string): Promise<void> {
    try {
      await saving;
      toast(message, 'success');
      router.dismissTo('/sync');
    } catch (error) {
      toast(problemText(error as Error) ?? t('common.somethingWrong'), 'danger');
    }
  }

  async function askToWithdraw(): Promise<void> {
    const record = [entry.headName, t(`actionKind.${entry.kind}`), receipt].filter(Boolean);
    const warnings = [t('syncItem.withdrawHelp', { record: record.join(' · ') })];
    if (entry.kind === 'enroll') warnings.push(t('syncItem.withdrawLater'));
    const question = {
      title: t(`syncItem.${removal}Title`),
      confirmLabel: t(`syncItem.${removal}`),
    };
    if (await withdraw(entry.id, { ...question, warnings, done: t('common.done') }))
      router.dismissTo('/sync');
  }

  return (
    <Column>
      {receiptHolder && (
        <Notice title={t('syncItem.receiptTaken', { receipt, name: receiptHolder })} />
      )}
      {movablePayment && receiptHolder && (
        <Button
          icon="create-outline"
          label={t('syncItem.changeReceipt')}
          onPress={() => {
            const { householdId: id, membershipId } = movablePayment;
            const params = { id, membershipId, corrects: entry.id };
            router.replace({ pathname: '/household/[id]/pay', params });
          }}
        />
      )}
      {movablePayment && !receiptHolder && (
        <Button
          label={t('syncItem.move', { amount: format.money(movablePayment.amount) })}
          busy={move.isPending}
          onPress={() => void finish(move.mutateAsync(movablePayment), t('syncItem.moved'))}
        />
      )}
      {/* A correction takes this record's place, so its form takes this screen's. */}
      {form && (
        <Button
          kind={movablePayment ? 'second' : 'main'}
          icon="create-outline"
          label={t(failed ? 'syncItem.correct' : 'common.edit')}
          onPress={() => router.replace(form)}
        />
      )}
      {entry.status === 'undelivered' && (
        <Button
          icon="sync-outline"
          label={t('sync.now')}
          busy={syncing}
          onPress={() => void requestSync('manual')}
        />
      )}
      {(before || entry.kind === 'enroll') && (
        <Button
          kind="second"
          label={t('syncItem.open')}
          onPress={() => router.push(`/household/${entry.householdId}`)}
        />
      )}
      {canWithdraw && failed && cash?.kind === 'receipt' && (
        <Text variant="small" color="muted">
          {t('syncItem.cashWays')}
        </Text>
      )}
      {canWithdraw && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t(`syncItem.${removal}`)}
          busy={busy}
          onPress={() => void askToWithdraw()}
        />
      )}
    </Column>
  );
}
