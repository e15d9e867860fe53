import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text, type TextColor } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: TextColor;
  /** For a total. */
  large?: boolean;
  testID?: string;
}

/** A label and its value on one line; the value drops below when both do not fit. */
export function ValueRow({ label, value, color, large, testID }: ValueRowProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.row}>
      <Text color="muted">{label}</Text>
      <Text variant={large ? 'heading' : 'strong'} color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
});
