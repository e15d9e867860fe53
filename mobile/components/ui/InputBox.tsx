import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, size, space } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { Input } from '@/platform/Input';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  /** The id of the hint or error that describes this input. */
  noteId?: string;
}

/** The bordered input inside a field. Names are not dictionary words, so nothing is corrected. */
export function InputBox({
  icon,
  trailing,
  invalid,
  noteId,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, statusBar } = useTheme();
  const [focused, setFocused] = useState(false);
  const described = { 'aria-invalid': invalid, 'aria-describedby': noteId };
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={colors.muted} />
        </View>
      )}
      <Input
        autoCorrect={false}
        autoComplete="off"
        submitBehavior={rest.multiline ? 'newline' : 'submit'}
        keyboardAppearance={statusBar === 'light' ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.link}
        {...described}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: space.sm + 2 },
  trailing: { minWidth: size.touch, alignItems: 'center', paddingHorizontal: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.touch, textAlignVertical: 'top' },
}));
