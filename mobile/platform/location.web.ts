import { firstGoodFix, type NoPosition, type Position } from './position';

// expo-location's browser version accepts a cached position of any age: the last household's.
export function captureLocation(): Promise<Position | NoPosition> {
  return firstGoodFix(async (onFix, onFailure) => {
    const watch = navigator.geolocation.watchPosition(
      ({ coords }) => onFix(coords),
      (error) => onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'failed'),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watch);
  });
}
