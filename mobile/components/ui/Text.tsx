import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

export type TextColor = 'text' | 'muted' | 'link' | 'success' | 'warning' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  center?: boolean;
  /** Makes this a heading for screen readers. */
  level?: 1 | 2 | 3;
}

// Large type is legible already, and at twice its size one word would outgrow a small phone.
const LARGEST_SCALE: Partial<Record<keyof typeof typography, number>> = {
  figure: 1.4,
  title: 1.4,
  heading: 1.7,
  tab: 1.15,
};

export function Text({
  variant = 'body',
  color = 'text',
  center,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[styles[variant], styles[color], styles.fitting, center && styles.center, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  ...typography,
  text: { color: colors.text },
  muted: { color: colors.muted },
  link: { color: colors.link },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  fitting: { flexShrink: 1 },
  center: { textAlign: 'center' },
}));
