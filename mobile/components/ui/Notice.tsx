import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themes, type Tone } from '@/constants/theme';
import { createStyles, SurfacePalette } from '@/hooks/useTheme';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
  testID?: string;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  action,
  children,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const urgent = tone === 'danger' || tone === 'warning';
  // On Daylight a notice is as white as the cards around it.
  const outline = { borderColor: themes.daylight.tones[tone].text };
  return (
    <View testID={testID} style={[styles.notice, urgent && outline]}>
      <SurfacePalette value="daylight">
        <View
          accessible
          role={urgent ? 'alert' : undefined}
          aria-live={urgent ? 'polite' : undefined}
          style={styles.row}
        >
          <IconBadge name={icon ?? TONE_ICONS[tone]} tone={tone} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            {!!message && (
              <Text variant="small" color="muted">
                {message}
              </Text>
            )}
          </View>
        </View>
        {children}
        {action && <Button kind="second" {...action} />}
      </SurfacePalette>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    gap: space.sm,
    padding: space.sm + 2,
    borderRadius: radius.notice,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, justifyContent: 'center' },
}));
