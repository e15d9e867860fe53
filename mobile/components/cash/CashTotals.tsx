import type { IsoDate } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Hero } from '@/components/layout';
import { Card, Divider, Subheading, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import type { CashSummary } from '@/services/queries/cashSummary';

export function CashTotals({ day, cash }: { day: IsoDate; cash: CashSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile } = useWorkspace();
  return (
    <Column gap="md">
      <Hero eyebrow={t('cash.title')} title={format.date(day)} subtitle={profile.displayName} />
      <Card tight>
        <ValueRow
          large
          testID="cash-total"
          label={t('cash.total')}
          value={format.money(cash.total)}
        />
        <Divider />
        <ValueRow
          testID="cash-unsynced"
          label={t('cash.unsynced')}
          value={format.money(cash.unsynced)}
          color={cash.unsynced > 0 ? 'warning' : undefined}
        />
        <ValueRow
          testID="cash-outstanding"
          label={t('cash.outstanding')}
          value={format.money(cash.outstanding)}
        />
      </Card>
      {cash.receipts.length > 0 && (
        <Subheading title={`${t('cash.receipts')} · ${cash.receipts.length}`} />
      )}
    </Column>
  );
}
