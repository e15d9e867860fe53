import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Android and iOS count up to about 300 ms between the two touches of a double tap. */
export const DOUBLE_TAP_MS = 400;
/** How far a second tap may stray. Less than a touch target, so that a neighbour stays in reach. */
export const DOUBLE_TAP_REACH = 40;

interface LastTap {
  spot: { x: number; y: number } | null;
  /** While true, a touch near the spot is the rest of a double tap, and does nothing. */
  blocked: boolean;
}

export const useLastTap = create<LastTap>(() => ({ spot: null, blocked: false }));

let unblock: ReturnType<typeof setTimeout> | undefined;

/** Also called when a page, sheet or dialog appears, which on a slow phone is long after the tap. */
export function blockLastTap(): void {
  if (!useLastTap.getState().spot) return;
  useLastTap.setState({ blocked: true });
  clearTimeout(unblock);
  unblock = setTimeout(() => useLastTap.setState({ blocked: false }), DOUBLE_TAP_MS);
}

/** Runs `act`, unless this press only repeats the last one. */
export function onFirstTap(act: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no place.
    const here = x && y ? { x, y } : null;
    const { spot, blocked } = useLastTap.getState();
    const distance = here && spot && Math.max(Math.abs(here.x - spot.x), Math.abs(here.y - spot.y));
    // On a busy phone the second tap can arrive before DoubleTapGuard is drawn.
    if (blocked && distance !== null && distance < DOUBLE_TAP_REACH) return;
    useLastTap.setState({ spot: here });
    blockLastTap();
    act();
  };
}
