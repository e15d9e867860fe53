import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  testID,
}: StatusChipProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="label" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.notice,
  },
});
