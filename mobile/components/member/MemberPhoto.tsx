import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius, size } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { displayUri } from '@/platform/photos';

export function MemberPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useWording();
  return (
    <Image
      accessibilityLabel={t('member.photo')}
      source={{ uri: displayUri(uri) }}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: size.control, height: size.control, borderRadius: radius.control },
});
