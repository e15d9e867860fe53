import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';

interface TickProps {
  label: string;
  /** At the end of the row. */
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

export function Tick({ label, detail, checked, onPress }: TickProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.row}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} />
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
