import { firstGoodFix, type NoPosition, type Position } from './position';

// expo-location's browser version accepts a cached position of any age: the last household's.
export function captureLocation(signal: AbortSignal): Promise<Position | NoPosition> {
  return firstGoodFix(async (onFix, onFailure) => {
    const watch = navigator.geolocation.watchPosition(
      ({ coords }) => onFix(coords),
      // After any other error the watch goes on.
      (error) => error.code === error.PERMISSION_DENIED && onFailure('denied'),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watch);
  }, signal);
}
