import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';

interface TopRowProps {
  /** A Back pill in place of the wordmark. True goes back; a function does its own thing. */
  back?: boolean | (() => void);
  backLabel?: string;
  /** Icon buttons, on the right. */
  children?: ReactNode;
}

function goBack(): void {
  // A page opened by its address has nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TopRow({ back, backLabel, children }: TopRowProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.row}>
      {back ? (
        <Pill
          icon="arrow-back"
          label={backLabel ?? t('common.back')}
          onPress={back === true ? goBack : back}
        />
      ) : (
        <View style={styles.wordmark}>
          <Image aria-hidden source={require('@/assets/images/mark.png')} style={styles.mark} />
          <Text variant="heading">
            {t('common.brand')}{' '}
            <Text variant="heading" color="link">
              {t('common.brandJob')}
            </Text>
          </Text>
        </View>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  wordmark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { width: size.badge, height: size.badge, borderRadius: radius.control },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
