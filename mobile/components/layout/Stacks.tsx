import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Side by side, wrapping when the text is long or large. */
export function Row({ gap = 'sm', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[styles.row, { gap: space[gap] }, style]} />;
}

export function Column({ gap = 'sm', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
