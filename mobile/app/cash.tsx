import { shiftDate } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CashTotals } from '@/components/cash/CashTotals';
import { ReceiptRow } from '@/components/cash/ReceiptRow';
import { Page, TopRow } from '@/components/layout';
import { PageList } from '@/components/layout/PageList';
import { NothingHere, ErrorState, IconButton, LoadingState } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { summariseCash } from '@/services/queries/cashSummary';

export default function CashScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const [day, setDay] = useState(today);
  const { data: cash, isPending, error, refetch } = useDeviceQuery('cash', summariseCash, [day]);
  return (
    <Page
      scroll={false}
      top={
        <TopRow back>
          <IconButton
            repeats
            icon="chevron-back"
            label={t('cash.previous')}
            onPress={() => setDay(shiftDate(day, -1, 'day'))}
          />
          <IconButton
            repeats
            icon="chevron-forward"
            label={t('cash.next')}
            disabled={day >= today}
            onPress={() => setDay(shiftDate(day, 1, 'day'))}
          />
        </TopRow>
      }
    >
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {cash && (
        <PageList
          data={cash.receipts}
          keyExtractor={(receipt) => receipt.paymentId}
          renderItem={({ item }) => <ReceiptRow receipt={item} />}
          ListHeaderComponent={<CashTotals day={day} cash={cash} />}
          ListEmptyComponent={<NothingHere icon="cash-outline" title={t('cash.empty')} />}
        />
      )}
    </Page>
  );
}
