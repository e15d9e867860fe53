import { LIMITS, type CashEntry, type OfficerBook } from '@cbhi/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CashList } from '@/components/cash/CashList';
import { CashRow } from '@/components/cash/CashRow';
import { CashSums } from '@/components/cash/CashSums';
import { Column, Page, TopRow } from '@/components/layout';
import { CorrectPaymentButton } from '@/components/supervise/CorrectPaymentButton';
import { CountHandoverButton } from '@/components/supervise/CountHandoverButton';
import { LoadFailure } from '@/components/supervise/Loaded';
import { LoadingState, Subheading } from '@/components/ui';
import { useLatest } from '@/hooks/cash/useLatest';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

const FIRST_ENTRIES = 100;

function renderEntry(entry: CashEntry): ReactElement {
  const { id, kind, state, amount, reference = '' } = entry;
  // The list reuses its rows, and what was typed for one entry must not pass to another.
  const key = [id, amount, reference].join();
  const mend =
    state === 'confirmed' ? (
      <CountHandoverButton key={key} handover={entry} />
    ) : (
      kind === 'receipt' &&
      state === 'recorded' && (
        <CorrectPaymentButton key={key} payment={{ id, amount, receiptNumber: reference }} />
      )
    );
  return <CashRow entry={entry}>{mend}</CashRow>;
}

function BookHeader({ book }: { book: OfficerBook }): ReactElement {
  const { t } = useWording();
  return (
    <Column gap="md">
      <CashSums totals={book} officerName={book.officerName} />
      {book.unconfirmed.length > 0 && <Subheading title={t('supervise.cash.waiting')} />}
      {book.unconfirmed.map((handover) => (
        <CashRow key={handover.id} dated entry={handover}>
          <CountHandoverButton handover={handover} />
        </CashRow>
      ))}
    </Column>
  );
}

export default function OfficerCashBook(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [limit, setLimit] = useState(FIRST_ENTRIES);
  const query = useSupervisorQuery('readCashBook', id, limit);
  const book = useLatest(query.data);
  return (
    <Page scroll={false} top={<TopRow back />}>
      <LoadFailure query={query} />
      {!book && query.isPending && <LoadingState />}
      {book && (
        <CashList
          book={book}
          header={<BookHeader book={book} />}
          renderEntry={renderEntry}
          onMore={() => setLimit(Math.min(limit * 2, LIMITS.cashEntriesShown))}
        />
      )}
    </Page>
  );
}
