import type { Household, Member } from '@cbhi/domain';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { LongList } from '@/platform/LongList';
import type { Found } from '@/services/queries/search';
import { HouseholdRow } from './HouseholdRow';

interface Match {
  household: Household;
  matched?: Member[];
}

interface HouseholdListProps {
  found: Found;
  /** How many households fill the screen. */
  inSight: number;
  /** The list returns to its top when this changes. */
  question: string;
  header: ReactNode;
  onMore: () => void;
}

const NONE: Match[] = [];
const FROM_THE_TOP = { disabled: true };

const TopOfList = createContext<ReactNode>(null);

function Top(): ReactNode {
  return use(TopOfList);
}

function RoomToScroll(): ReactElement {
  return <View style={styles.room} />;
}

function renderMatch({ item }: ListRenderItemInfo<Match>): ReactElement {
  return <HouseholdRow {...item} />;
}

/**
 * FlashList measures and draws in several passes, which is too slow for every keystroke. So the rows
 * in sight are its header, which changes without redrawing it, and it gets the others on a scroll.
 */
export function HouseholdList({
  found: { households, matched, total },
  inSight,
  question,
  header,
  onMore,
}: HouseholdListProps): ReactElement {
  const matches = households.map((household) => ({ household, matched: matched[household.id] }));
  const others = matches.length > inSight ? matches.slice(inSight) : NONE;
  const list = useRef<FlashListRef<Match>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  const onScroll = useLatestCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrolled.current = contentOffset.y > 0;
    const left = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (scrolled.current && left < 2 * layoutMeasurement.height) onMore();
  });

  const top = (
    <>
      {header}
      {matches.slice(0, inSight).map((match, place) => (
        <HouseholdRow key={place} {...match} />
      ))}
    </>
  );
  return (
    <TopOfList value={top}>
      <LongList
        ref={list}
        data={others}
        renderItem={renderMatch}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={onScroll}
        ListHeaderComponent={Top}
        ListFooterComponent={total > households.length ? RoomToScroll : null}
      />
    </TopOfList>
  );
}

const styles = StyleSheet.create({ room: { height: 200 } });
