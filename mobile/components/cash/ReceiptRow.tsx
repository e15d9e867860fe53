import { addisTime } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HouseholdSyncChip } from '@/components/household/StateChips';
import { Row } from '@/components/layout';
import { ListRow, StatusChip } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { CashReceipt } from '@/services/queries/cashSummary';

export function ReceiptRow({ receipt }: { receipt: CashReceipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      card
      title={`${receipt.receiptNumber} · ${format.money(receipt.amount)}`}
      subtitle={`${receipt.headName} · ${addisTime(Date.parse(receipt.receivedAt))}`}
      onPress={() => router.push(`/household/${receipt.householdId}`)}
    >
      <Row>
        {receipt.state === 'voided' ? (
          <StatusChip icon="close-circle-outline" label={t('cash.voided')} />
        ) : (
          <HouseholdSyncChip state={receipt.state} />
        )}
      </Row>
    </ListRow>
  );
}
