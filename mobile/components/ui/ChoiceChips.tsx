import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useField } from '@/hooks/useField';
import { radius, space } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/platform/haptics';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label: string;
  labelHidden?: boolean;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Two to a row, equally wide. */
  grid?: boolean;
  hint?: string;
  error?: string | null;
  disabled?: boolean;
  testID?: string;
}

export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { label, labelHidden, options, value, onChange, grid, hint, error, disabled, testID } =
    props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useField(error);
  return (
    <View ref={field} collapsable={false} testID={testID} style={styles.field}>
      {!labelHidden && <Text variant="strong">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? colors.onMain : colors.text;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => {
                haptics.select();
                onChange(option.value);
              }}
              style={[
                styles.chip,
                grid && styles.half,
                !!error && styles.invalid,
                chosen && styles.chosen,
              ]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={ink} />}
              <Text variant="strong" center style={{ color: ink }}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  half: { minWidth: '48%' },
  invalid: { borderColor: colors.danger },
  chosen: { borderColor: colors.main, backgroundColor: colors.main },
}));
