import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { disabledLook, pressedLook, size } from '@/constants/theme';
import { onFirstTap } from '@/stores/lastTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Every quick tap counts, as on an arrow that steps through days. Otherwise a double tap is one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const THUMB = { minHeight: size.touch, minWidth: size.touch };

/** The base of all that can be tapped: a thumb-sized button that shows being pressed or disabled. */
export function Touchable({ style, onPress, repeats, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={repeats ? () => onPress() : onFirstTap(onPress)}
      style={({ pressed }) => [
        THUMB,
        style,
        pressed && pressedLook,
        rest.disabled && !rest['aria-busy'] && disabledLook,
      ]}
    />
  );
}
