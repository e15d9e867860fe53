import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** `tight` is for a run of rows, which bring their own spacing. */
export function Card({ tight, style, ...rest }: ViewProps & { tight?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, tight && styles.tight, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tight: { gap: 0, paddingVertical: space.sm },
}));
