import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardTop } from '@/hooks/useKeyboardOpen';

interface AboveKeyboardProps {
  /** The room that the content already leaves at its foot, which the keyboard may cover. */
  inset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * For a view that starts at the top of the screen. Android draws edge to edge and does not resize for
 * the keyboard, and KeyboardAvoidingView misses one that was open before it was mounted.
 */
export function AboveKeyboard({ inset, style, children }: AboveKeyboardProps): ReactElement {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(0, height - keyboardTop - inset);
  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
