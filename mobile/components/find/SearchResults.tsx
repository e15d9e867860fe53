import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Button, NothingHere, ErrorState, LoadingState, Notice, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { HouseholdSearch } from '@/hooks/household/useHouseholdSearch';
import type { WorkLists } from '@/hooks/household/useWorkLists';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { requestSync, useSync } from '@/stores/sync';
import { HouseholdList } from './HouseholdList';
import { VillagePicker } from './VillagePicker';

function IncompleteNotice(): ReactElement {
  const { t } = useWording();
  const busy = useSync((sync) => sync.phase !== null);
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title={t('find.incomplete')}
        message={t('find.incompleteHint')}
        action={{ label: t('find.syncNow'), busy, onPress: () => void requestSync('manual') }}
      />
    </View>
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
  inSight,
}: {
  search: HouseholdSearch;
  work: WorkLists;
  inSight: number;
}): ReactElement {
  const { t } = useWording();
  const { found, error, incomplete, retry, loadMore } = search;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!found) return <LoadingState />;
  const { typed, total, notRenewedIn, owingOn, village } = found;
  const header = (
    <>
      {incomplete && <IncompleteNotice />}
      <Row style={styles.summary}>
        <VillagePicker work={work} />
        {total > 0 && (
          <Text variant="small" color="muted" aria-live="polite">
            {t('find.count', { n: total })}
          </Text>
        )}
      </Row>
      {total === 0 && <NothingFound typed={typed} work={work} />}
    </>
  );
  return (
    <HouseholdList
      found={found}
      inSight={inSight}
      question={JSON.stringify([typed, notRenewedIn, owingOn, village])}
      header={header}
      onMore={loadMore}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.sm },
  summary: { justifyContent: 'space-between', marginBottom: space.xs },
  actions: { alignSelf: 'stretch', marginTop: space.xs },
});
