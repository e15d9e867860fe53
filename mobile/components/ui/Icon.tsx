import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}

/** An icon in a tinted rounded square. */
export function IconBadge({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={name} size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
