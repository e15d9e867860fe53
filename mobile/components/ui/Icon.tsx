import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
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
  // The font is loaded before any screen, so the library's component would only check it again.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors.text }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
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
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
