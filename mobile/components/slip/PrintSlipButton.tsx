import { findById, type Household } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { printHtml } from '@/platform/print';
import { slipHtml } from './slipHtml';

export function PrintSlipButton({ household }: { household: Household }): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { today, kebeles } = useWorkspace();

  function print(): void {
    const kebeleName = findById(kebeles, household.kebeleId)?.name ?? '';
    printHtml(slipHtml(household, { t, format, today, kebeleName, language: i18n.language })).catch(
      () => toast(t('slip.failed'), 'danger'),
    );
  }

  return <Button kind="second" icon="print-outline" label={t('slip.print')} onPress={print} />;
}
