import * as Location from 'expo-location';

export type LocationResult = { lat: number; lng: number } | 'denied' | 'unavailable';

// A first satellite fix with no data connection is slow.
const FIX_TIMEOUT_MS = 30_000;

export async function captureLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      }),
    ]);
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
