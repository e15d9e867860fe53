import { cashOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncChip } from '@/components/household/StateChips';
import { Hero } from '@/components/layout';
import { Card, ValueRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { EntryView } from '@/services/queries/queue';
import { EntryProblem } from './EntryProblem';

export function EntryDetails({ view: { entry, action } }: { view: EntryView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cash = cashOf(action);
  return (
    <>
      <Hero
        eyebrow={t(`actionKind.${entry.kind}`)}
        title={entry.headName}
        subtitle={entry.householdNumber}
      >
        <SyncChip state={entry.state} />
      </Hero>
      <EntryProblem entry={entry} />
      <Card tight>
        <ValueRow label={t('syncItem.saved')} value={format.dateTime(action.payload.capturedAt)} />
        {!!cash?.receiptNumber && (
          <ValueRow label={t('syncItem.receipt')} value={cash.receiptNumber} />
        )}
        {cash && <ValueRow large label={t('syncItem.cash')} value={format.money(cash.amount)} />}
      </Card>
    </>
  );
}
