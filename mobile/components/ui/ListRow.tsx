import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a photo. */
  leading?: ReactNode;
  /** Beside the tappable part, so it may hold buttons of its own. */
  trailing?: ReactNode;
  /** Under the subtitle, such as status chips. */
  children?: ReactNode;
  onPress?: () => void;
  onPressIn?: () => void;
  /** Draws its own card, for a row that stands directly on the page. */
  card?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone,
    leading,
    trailing,
    children,
    onPress,
    onPressIn,
    card,
    disabled,
    testID,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {!!children && <View style={styles.extra}>{children}</View>}
      </View>
      {onPress && !trailing && <Icon name="chevron-forward" color={colors.muted} />}
    </>
  );
  const body = [styles.body, card && styles.cardBody];
  return (
    <View
      testID={testID}
      style={[styles.row, card && styles.card, card && !!trailing && styles.cardEnd]}
    >
      {onPress ? (
        <Touchable onPress={onPress} onPressIn={onPressIn} disabled={disabled} style={body}>
          {content}
        </Touchable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  card: {
    borderRadius: radius.notice,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  cardEnd: { paddingRight: space.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingVertical: space.sm,
  },
  cardBody: { paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
  words: { flex: 1 },
  extra: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xs,
  },
}));
