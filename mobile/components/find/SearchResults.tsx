import type { Household } from '@cbhi/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column, Row } from '@/components/layout';
import { DRAW_DISTANCE } from '@/components/layout/PageList';
import { Button, NothingHere, ErrorState, LoadingState, Notice, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { HouseholdSearch } from '@/hooks/household/useHouseholdSearch';
import type { WorkLists } from '@/hooks/household/useWorkLists';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { WhileOnTop } from '@/platform/WhileOnTop';
import { requestSync, useSync } from '@/stores/sync';
import { HouseholdRow } from './HouseholdRow';
import { VillagePicker } from './VillagePicker';

const FROM_THE_TOP = { disabled: true };

function IncompleteNotice(): ReactElement {
  const { t } = useWording();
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

function NothingFound({ typed, work }: { typed: string; work: WorkLists }): ReactElement {
  const { t } = useWording();
  const { openPeriod } = useWorkspace();
  const { list, village } = work.filter;
  const filtered = list !== 'all' || village !== undefined;
  // A family that a filter hides must not be enrolled again.
  const showAll = filtered && (
    <Button kind="second" label={t('find.showAll')} onPress={() => work.choose({ list: 'all' })} />
  );
  if (filtered && !typed.trim())
    return (
      <NothingHere icon="checkmark-done-outline" title={t('find.nobodyLeft')}>
        {showAll}
      </NothingHere>
    );
  return (
    <NothingHere
      icon="search-outline"
      title={t('find.empty')}
      message={t(filtered ? 'find.emptyFiltered' : 'find.emptyHint')}
    >
      <Column style={styles.actions}>
        {showAll}
        <Button
          label={t('find.newHousehold')}
          icon="add"
          disabled={!openPeriod}
          onPress={() => router.push('/enroll')}
        />
      </Column>
    </NothingHere>
  );
}

export function SearchResults({
  search,
  work,
}: {
  search: HouseholdSearch;
  work: WorkLists;
}): ReactElement {
  const { t } = useWording();
  const { found, error, incomplete, retry, loadMore } = search;
  const { typed, notRenewedIn, owingOn, village } = found ?? {};
  const list = useRef<FlashListRef<Household>>(null);
  // Rows beyond the edge are drawn only once the list moves, since each slows every keystroke.
  const [scrolled, setScrolled] = useState(false);
  const toTop = useLatestCallback(() => {
    if (scrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => toTop(), [toTop, typed, notRenewedIn, owingOn, village]);

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!found) return <LoadingState />;
  return (
    <WhileOnTop>
      <FlashList
        ref={list}
        // The default is an animated one, which FlashList would wrap to animate it again.
        renderScrollComponent={ScrollView}
        data={found.households}
        renderItem={({ item }) => (
          <HouseholdRow household={item} matched={found.matched[item.id]} />
        )}
        drawDistance={scrolled ? DRAW_DISTANCE : 0}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        onEndReached={loadMore}
        onEndReachedThreshold={scrolled ? 1 : 0}
        ListHeaderComponent={
          <Column style={styles.header}>
            {incomplete && <IncompleteNotice />}
            <Row style={styles.summary}>
              <VillagePicker work={work} />
              {found.total > 0 && (
                <Text variant="small" color="muted" aria-live="polite">
                  {t('find.count', { n: found.total })}
                </Text>
              )}
            </Row>
          </Column>
        }
        ListEmptyComponent={<NothingFound typed={found.typed} work={work} />}
      />
    </WhileOnTop>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.xs },
  summary: { justifyContent: 'space-between' },
  actions: { alignSelf: 'stretch', marginTop: space.xs },
});
