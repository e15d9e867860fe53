import { cashOf, isHoldReason } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncChip } from '@/components/household/StateChips';
import { Hero } from '@/components/layout';
import { Card, Notice, ValueRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProblemText } from '@/hooks/useProblemText';
import type { EntryView } from '@/services/queries/queue';

export function EntryDetails({ view: { entry, action } }: { view: EntryView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reason = useProblemText()(entry.error);
  const cash = cashOf(action);
  const needsOfficer = entry.state === 'failed' && !isHoldReason(entry.error);
  return (
    <>
      <Hero
        eyebrow={t(`actionKind.${entry.kind}`)}
        title={entry.headName}
        subtitle={entry.householdNumber}
      >
        <SyncChip state={entry.state} />
      </Hero>
      {!!reason && (
        <Notice
          tone={needsOfficer ? 'danger' : 'warning'}
          title={reason}
          message={entry.note ? t('syncItem.note', { note: entry.note }) : undefined}
        />
      )}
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
