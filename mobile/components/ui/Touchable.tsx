import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { disabledLook, pressedLook, size } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const THUMB = { minHeight: size.touch, minWidth: size.touch };

/** The base of all that can be tapped: a thumb-sized button that shows being pressed or disabled. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [
        THUMB,
        style,
        pressed && pressedLook,
        rest.disabled && !rest['aria-busy'] && disabledLook,
      ]}
    />
  );
}
