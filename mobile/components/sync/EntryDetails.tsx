import type { ReactElement } from 'react';
import { SyncChip } from '@/components/household/StateChips';
import { Hero } from '@/components/layout';
import { Card, ValueRow } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { cashOn } from '@/services/database/queue';
import type { EntryView } from '@/services/queries/queue';
import { EntryProblem } from './EntryProblem';

const AMOUNT_LABELS = {
  receipt: 'syncItem.cash',
  refund: 'cash.refunded',
  handover: 'cash.handedOver',
} as const;

export function EntryDetails({ view: { entry, action } }: { view: EntryView }): ReactElement {
  const { t, format } = useWording();
  const cash = cashOn(entry);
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
        {cash?.kind === 'receipt' && !!cash.reference && (
          <ValueRow label={t('syncItem.receipt')} value={cash.reference} />
        )}
        {cash && (
          <ValueRow large label={t(AMOUNT_LABELS[cash.kind])} value={format.money(cash.amount)} />
        )}
      </Card>
    </>
  );
}
