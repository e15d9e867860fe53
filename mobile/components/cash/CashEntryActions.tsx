import type { CashEntry, CashFate } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Button } from '@/components/ui';
import { useCashFate } from '@/hooks/cash/useCashFate';
import { useDevice, useSave, useWorkspace } from '@/hooks/useDevice';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { printHtml } from '@/platform/print';
import { canDiscardCash, discardLostWork } from '@/services/capture/discardLostWork';
import { readHandoverSheet, type CashEntryView } from '@/services/queries/cashBook';
import { toast } from '@/stores/toast';
import { sheetHtml } from './sheetHtml';

function PrintSheetButton({ handover }: { handover: CashEntry }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const device = useDevice();
  const { displayName: officerName } = useWorkspace().profile;
  async function print(): Promise<void> {
    const sheet = await readHandoverSheet(device, handover);
    await printHtml(sheetHtml(sheet, { ...wording, officerName }));
  }
  return (
    <Button
      icon="print-outline"
      label={t('handover.print')}
      onPress={() => void print().catch(() => toast(t('slip.failed'), 'danger'))}
    />
  );
}

function SayFateButton({ entry }: { entry: CashEntry }): ReactElement {
  const { t } = useWording();
  const askFate = useCashFate();
  const showFailure = useFailureToast();
  const discard = useSave((device, fate: CashFate) => discardLostWork(device, entry, fate));
  async function ask(): Promise<void> {
    const fate = await askFate(entry.kind, entry.amount);
    if (fate) await discard.mutateAsync(fate);
  }
  return (
    <Button
      label={t('cash.sayFate')}
      busy={discard.isPending}
      onPress={() => void ask().catch(showFailure)}
    />
  );
}

export function CashEntryActions({ view }: { view: CashEntryView }): ReactElement {
  const { t } = useWording();
  const { entry, hasHousehold, inQueue } = view;
  return (
    <Column>
      {entry.kind === 'handover' && entry.state !== 'discarded' && (
        <PrintSheetButton handover={entry} />
      )}
      {!inQueue && canDiscardCash(entry) && <SayFateButton entry={entry} />}
      {inQueue && canDiscardCash(entry) && (
        <Button
          kind="second"
          label={t('cash.openRecord')}
          onPress={() => router.push(`/sync-item/${entry.itemId}`)}
        />
      )}
      {hasHousehold && (
        <Button
          kind="second"
          label={t('syncItem.open')}
          onPress={() => router.push(`/household/${entry.householdId}`)}
        />
      )}
    </Column>
  );
}
