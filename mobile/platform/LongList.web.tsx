import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll's end is reported late. If the list is covered by then, it would seem to be at its top. */
function renderScroller({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...rest}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

/**
 * Pauses while another screen covers it. In a browser a covered screen has no layout, so FlashList
 * would find every row 0 high, draw them all and ask for more.
 */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList renderScrollComponent={renderScroller} {...props} />
    </Activity>
  );
}
