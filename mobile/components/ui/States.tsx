import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { useProblemText } from '@/hooks/useProblemText';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { Button, type ButtonProps } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface NothingHereProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function NothingHere({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: NothingHereProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} />
      <Text variant="heading" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.link} />
      <Text color="muted" center>
        {label ?? t('common.loading')}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  /** Worded for the user, when there is no `message`. */
  error?: Error | null;
  onRetry?: () => void;
}

export function ErrorState({ title, message, error, onRetry }: ErrorStateProps): ReactElement {
  const problemText = useProblemText();
  const { t } = useWording();
  return (
    <View role="alert">
      <NothingHere
        icon="alert-circle-outline"
        tone="danger"
        title={title ?? t('common.somethingWrong')}
        message={message ?? problemText(error)}
        action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
  },
  action: { alignSelf: 'stretch', marginTop: space.xs },
});
