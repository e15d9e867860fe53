import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldNoteProps {
  id?: string;
  hint?: string;
  error?: string | null;
}

/** The line under a field: its error, which is also spoken, or else its hint. */
export function FieldNote({ id, hint, error }: FieldNoteProps): ReactElement | null {
  const { colors } = useTheme();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (error) {
    return (
      <View style={styles.error}>
        <Icon name="alert-circle" size={18} color={colors.danger} />
        <Text id={id} role="alert" variant="label" color="danger">
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text id={id} variant="small" color="muted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: space.xxs } });
