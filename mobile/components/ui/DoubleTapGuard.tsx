import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockLastTap, DOUBLE_TAP_REACH, useLastTap } from '@/stores/lastTap';

/**
 * An invisible square over the last tap, for a moment, so that nothing that appears under the finger
 * takes a second tap. Every window needs one as its last child: the app's own, and each `Modal`.
 */
export function DoubleTapGuard(): ReactElement | null {
  const spot = useLastTap((tap) => (tap.blocked ? tap.spot : null));
  useLayoutEffect(blockLastTap, []);
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View
        testID="double-tap-guard"
        // A phone leaves out a view that draws nothing.
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.square, { left: spot.x - DOUBLE_TAP_REACH, top: spot.y - DOUBLE_TAP_REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
  square: { position: 'absolute', width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH },
});
