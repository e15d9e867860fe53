import { findById, type Household } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { printHtml } from '@/platform/print';
import { slipHtml } from './slipHtml';

export function PrintSlipButton({ household }: { household: Household }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { today, kebeles } = useWorkspace();

  function print(): void {
    const kebeleName = findById(kebeles, household.kebeleId)?.name ?? '';
    printHtml(slipHtml(household, { ...wording, today, kebeleName })).catch(() =>
      toast(t('slip.failed'), 'danger'),
    );
  }

  return <Button kind="second" icon="print-outline" label={t('slip.print')} onPress={print} />;
}
