import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { paddingBottom: space.md },
  content: { paddingBottom: space.lg },
});

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** The props that make a list one of cards, under a header that scrolls with it. */
export const LIST_LOOK = {
  ItemSeparatorComponent: Gap,
  ListHeaderComponentStyle: styles.header,
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} as const;
