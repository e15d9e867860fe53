import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?: () => void;
  spokenLabel?: string;
  testID?: string;
}

export function Pill({
  label,
  icon,
  trailingIcon,
  onPress,
  spokenLabel,
  testID,
}: PillProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={18} />}
      <Text variant={onPress ? 'strong' : 'label'}>{label}</Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={spokenLabel}
      testID={testID}
      style={[styles.pill, styles.tappable]}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.pill}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    backgroundColor: colors.control,
  },
  tappable: { paddingHorizontal: space.md, borderWidth: 1, borderColor: colors.controlBorder },
}));
