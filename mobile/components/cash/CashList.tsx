import type { CashEntry, ReceiptGap } from '@cbhi/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PageList } from '@/components/layout/PageList';
import { Button, NothingHere, Subheading, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { bookLines, type BookLine } from './bookLines';

interface CashListProps {
  book: { entries: CashEntry[]; more: boolean; gaps?: ReceiptGap[] };
  header: ReactElement;
  renderEntry: (entry: CashEntry) => ReactElement;
  onMore: () => void;
}

/** A cash book by day, for a Page with `scroll={false}`. */
export function CashList({ book, header, renderEntry, onMore }: CashListProps): ReactElement {
  const { t, format } = useWording();
  const lines = useMemo(() => bookLines(book.entries, book.more, book.gaps), [book]);

  function renderLine({ item: line }: { item: BookLine }): ReactElement {
    if (line.type === 'entry') return renderEntry(line.entry);
    if (line.type === 'gap') {
      const { first, last } = line.gap;
      return (
        <Text variant="small" color="warning" center>
          {t(first === last ? 'cash.gapOne' : 'cash.gapMany', { first, last })}
        </Text>
      );
    }
    const received = !!line.received && (
      <Text variant="small" color="muted">
        {t('cash.dayReceived', { amount: format.money(line.received) })}
      </Text>
    );
    return <Subheading title={format.date(line.day)} trailing={received} />;
  }

  return (
    <PageList
      data={lines}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      renderItem={renderLine}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NothingHere
          icon="cash-outline"
          title={t('cash.noEntries')}
          message={t('cash.noEntriesHint')}
        />
      }
      ListFooterComponent={
        book.more ? <Button kind="second" label={t('cash.earlier')} onPress={onMore} /> : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
