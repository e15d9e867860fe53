import type { CashEntry } from '@cbhi/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CashList } from '@/components/cash/CashList';
import { CashRow } from '@/components/cash/CashRow';
import { CashSums } from '@/components/cash/CashSums';
import { Column, LoadingPage, Page, TopRow } from '@/components/layout';
import { Button, ErrorState, Notice, Subheading } from '@/components/ui';
import { FIRST_ENTRIES, useCashBook } from '@/hooks/cash/useCashBook';
import { useReadAhead, useWorkspace } from '@/hooks/useDevice';
import { useLatest } from '@/hooks/cash/useLatest';
import { useWording } from '@/hooks/useWording';
import { viewCashEntry, type CashBook } from '@/services/queries/cashBook';

const ENTRIES_IN_SIGHT = 5;

function OwnCashRow({ entry, dated }: { entry: CashEntry; dated?: boolean }): ReactElement {
  const readAhead = useReadAhead(viewCashEntry);
  return (
    <CashRow
      entry={entry}
      dated={dated}
      onPressIn={() => readAhead(entry.id)}
      onPress={() => router.push(`/cash/${entry.id}`)}
    />
  );
}

function BookHeader({ book }: { book: CashBook }): ReactElement {
  const { t } = useWording();
  const { profile } = useWorkspace();
  // A change to a recent entry is seen in its place.
  const buried = book.changed.filter(
    ({ id }) => !book.entries.slice(0, ENTRIES_IN_SIGHT).some((one) => one.id === id),
  );
  return (
    <Column gap="md">
      <CashSums totals={book} officerName={profile.displayName} />
      {!book.complete && <Notice tone="warning" title={t('cash.incomplete')} />}
      {buried.length > 0 && <Subheading title={t('cash.changedLately')} />}
      {buried.map((entry) => (
        <OwnCashRow key={entry.id} dated entry={entry} />
      ))}
    </Column>
  );
}

export default function CashScreen(): ReactElement {
  const { t } = useWording();
  const [limit, setLimit] = useState(FIRST_ENTRIES);
  const { data, error, refetch } = useCashBook(limit);
  const book = useLatest(data);
  if (!book && !error) return <LoadingPage />;
  const footer = book && book.inHand > 0 && (
    <Button
      icon="arrow-redo-outline"
      label={t('handover.action')}
      onPress={() => router.push('/cash/hand-over')}
    />
  );
  return (
    <Page scroll={false} top={<TopRow back />} footer={footer}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {book && (
        <CashList
          book={book}
          header={<BookHeader book={book} />}
          renderEntry={(entry) => <OwnCashRow entry={entry} />}
          onMore={() => setLimit(limit * 2)}
        />
      )}
    </Page>
  );
}
