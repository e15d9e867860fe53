import type { Household } from '@cbhi/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout';
import { NothingHere, ErrorState, LoadingState, Notice, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { HouseholdSearch } from '@/hooks/household/useHouseholdSearch';
import { useWorkspace } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { requestSync, useSync } from '@/stores/sync';
import { HouseholdRow } from './HouseholdRow';

const FROM_THE_TOP = { disabled: true };

function renderRow({ item }: { item: Household }): ReactElement {
  return <HouseholdRow household={item} />;
}

function IncompleteNotice(): ReactElement {
  const { t } = useTranslation();
  const busy = useSync((sync) => sync.phase !== null);
  return (
    <Notice
      tone="warning"
      title={t('find.incomplete')}
      message={t('find.incompleteHint')}
      action={{ label: t('find.syncNow'), busy, onPress: () => void requestSync('manual') }}
    />
  );
}

function NothingFound({ filtered }: { filtered: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openPeriod } = useWorkspace();
  return (
    <NothingHere
      icon="search-outline"
      title={t('find.empty')}
      message={t(filtered ? 'find.emptyFiltered' : 'find.emptyHint')}
      action={{
        label: t('find.newHousehold'),
        icon: 'add',
        disabled: !openPeriod,
        onPress: () => router.push('/enroll'),
      }}
    />
  );
}

export function SearchResults({ search }: { search: HouseholdSearch }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { found, error, incomplete, retry, loadMore } = search;
  const { typed, notRenewedIn } = found ?? {};
  const list = useRef<FlashListRef<Household>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [typed, notRenewedIn]);

  if (error) return <ErrorState message={problemText(error)} onRetry={retry} />;
  if (!found) return <LoadingState />;
  return (
    <FlashList
      ref={list}
      data={found.households}
      renderItem={renderRow}
      drawDistance={60}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <Column style={styles.header}>
          {incomplete && <IncompleteNotice />}
          {found.total > 0 && (
            <Text variant="small" color="muted" aria-live="polite">
              {t('find.count', { n: found.total })}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={<NothingFound filtered={notRenewedIn !== undefined} />}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.xs } });
