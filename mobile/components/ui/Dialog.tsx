import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { answerQuestion, useQuestions } from '@/stores/dialog';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconBadge } from './Icon';
import { Text } from './Text';

/** Draws the questions asked through `confirm` and `choose`, one at a time. */
export function DialogHost(): ReactElement | null {
  const { t } = useWording();
  const styles = useStyles();
  const question = useQuestions((state) => state.waiting[0]);
  if (!question) return null;

  const { title, message, answers, cancelLabel = t('common.cancel') } = question;
  const danger = answers.some(({ kind }) => kind === 'danger');
  const decline = () => answerQuestion(question, null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={decline}
    >
      <SafeAreaView style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {danger && <IconBadge name="warning-outline" tone="danger" />}
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {!!message && <Text color="muted">{message}</Text>}
            {/* Cancel comes first in focus order, so a stray Enter never confirms. */}
            <View style={styles.buttons}>
              {cancelLabel !== null && (
                <Button kind="second" label={cancelLabel} onPress={decline} />
              )}
              {[...answers].reverse().map(({ value, ...button }) => (
                <Button key={value} {...button} onPress={() => answerQuestion(question, value)} />
              ))}
            </View>
          </ScrollView>
        </View>
      </SafeAreaView>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialogWidth,
    flexShrink: 1,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  content: { gap: space.sm, padding: space.lg },
  buttons: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.sm },
}));
