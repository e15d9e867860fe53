import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { WhileOnTop } from '@/platform/WhileOnTop';

export const DRAW_DISTANCE = 250;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A list of cards under a header that scrolls with it, for a Page with `scroll={false}`. */
export function PageList<Item>(props: FlashListProps<Item>): ReactElement {
  // The rows in sight are shown first, and those beyond the edge follow.
  const drawDistance = useDeferredValue(props.data?.length ? DRAW_DISTANCE : 0, 0);
  return (
    <WhileOnTop>
      <FlashList
        drawDistance={drawDistance}
        keyboardShouldPersistTaps="handled"
        // New rows arrive at the top, where they must be seen and not scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        {...props}
      />
    </WhileOnTop>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { paddingBottom: space.md },
  content: { paddingBottom: space.lg },
});
