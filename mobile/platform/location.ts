import * as Location from 'expo-location';

export type LocationResult = { lat: number; lng: number } | 'denied' | 'unavailable';

// A first satellite fix with no data connection is slow.
const FIX_TIMEOUT_MS = 30_000;
// An "approximate" permission or a cell tower gives a point kilometres from the house.
const WORST_ACCURACY_METRES = 200;

export async function captureLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    // With only GPS on, Android would ask for network location, and take a no as a failure.
    const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
    const position = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog,
      }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      }),
    ]);
    return position && (position.coords.accuracy ?? 0) <= WORST_ACCURACY_METRES
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
