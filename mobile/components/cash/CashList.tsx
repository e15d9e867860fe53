import type { CashEntry, ReceiptGap } from '@cbhi/domain';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_LOOK } from '@/components/layout/listLook';
import { Button, NothingHere, Subheading, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { bookLines, type BookLine } from './bookLines';

const LINES_IN_SIGHT = 3;
const SCREENS_DRAWN = 5;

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
    // Not a FlashList, which measures and draws in several passes: the book opened a third later.
    <FlatList
      {...LIST_LOOK}
      initialNumToRender={LINES_IN_SIGHT}
      windowSize={SCREENS_DRAWN}
      data={lines}
      keyExtractor={(line) => line.key}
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
