import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

interface DiscProps extends Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> {
  color: string;
  diameter: number;
}

/** A faint circle behind the content, clipped by its parent. */
export function Disc({ color, diameter, ...place }: DiscProps): ReactElement {
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        backgroundColor: color,
        ...shape,
        ...place,
      }}
    />
  );
}
