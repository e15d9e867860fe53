import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonKind = 'main' | 'second' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where several buttons share one label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function paint(
  { colors, tones }: Theme,
  kind: ButtonKind,
): { fill: string; border: string; ink: string } {
  return {
    main: { fill: colors.main, border: colors.main, ink: colors.onMain },
    second: { fill: colors.control, border: colors.controlBorder, ink: colors.text },
    danger: { fill: tones.danger.fill, border: tones.danger.fill, ink: tones.danger.text },
    link: { fill: 'transparent', border: 'transparent', ink: colors.link },
  }[kind];
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, border, ink } = paint(useTheme(), kind);
  return (
    <Touchable
      {...rest}
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" center style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
