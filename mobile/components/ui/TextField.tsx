import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useField } from '@/hooks/useField';
import { space } from '@/constants/theme';
import { FieldNote } from './FieldNote';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'noteId'> {
  label: string;
  /** Only screen readers get the label, as in a search box. */
  labelHidden?: boolean;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  onFocus,
  ...input
}: TextFieldProps): ReactElement {
  const noteId = useId();
  const { field, reveal } = useField(error);
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {!labelHidden && (
        <Text aria-hidden variant="strong">
          {label}
        </Text>
      )}
      <InputBox
        {...input}
        aria-label={label}
        accessibilityHint={error || hint}
        noteId={error || hint ? noteId : undefined}
        invalid={!!error}
        onFocus={(event) => {
          reveal();
          onFocus?.(event);
        }}
      />
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
