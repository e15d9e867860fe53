import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** react-native-web selects on a timer after focus, and so can swallow a quickly typed first key. */
export function Input({
  selectTextOnFocus,
  onFocus,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      {...rest}
      // The browser version reads only this older name for submitBehavior.
      blurOnSubmit={false}
      onFocus={(event) => {
        if (selectTextOnFocus && event.target instanceof HTMLInputElement) event.target.select();
        onFocus?.(event);
      }}
    />
  );
}
