import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldsContext } from '@/hooks/useField';
import { radius, size, space } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { createStyles, SurfacePalette } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { onFirstTap } from '@/stores/lastTap';
import { useSettings } from '@/stores/settings';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the foot of the screen. iOS shows one modal at a time: close it before `confirm`. */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  const palette = useSettings((settings) => settings.palette);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <SurfacePalette value={palette}>
        <FieldsContext value={null}>
          <Panel {...panel} />
        </FieldsContext>
      </SurfacePalette>
      <DoubleTapGuard />
    </Modal>
  );
}

function Panel({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  return (
    <KeyboardAvoidingView
      enabled={keyboardOpen}
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + space.xl }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onFirstTap(onClose)}
      />
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        <View style={styles.head}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: size.pageWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.sheet,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
  content: { gap: space.md, paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.lg },
}));
