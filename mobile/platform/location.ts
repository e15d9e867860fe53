import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { firstGoodFix, type NoPosition, type Position } from './position';

const CAUSE_BY_CODE: Record<string, NoPosition> = {
  ERR_LOCATION_SETTINGS_UNSATISFIED: 'off',
  ERR_LOCATION_UNAUTHORIZED: 'denied',
};

async function search(signal: AbortSignal): Promise<Position | NoPosition> {
  const isOn = await Location.hasServicesEnabledAsync();
  // Android can offer to turn it on. iOS cannot, and would call it a refused permission.
  if (!isOn && Platform.OS === 'ios') return 'off';
  const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';

  const started = Date.now();
  // Not getCurrentPositionAsync, which takes the first fix however rough, and has its own short limit.
  return firstGoodFix(async (onFix) => {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: 0,
        // With only GPS on, Android would ask for network location, and take a no as a failure.
        mayShowUserSettingsDialog: !isOn,
      },
      ({ coords, timestamp }) => {
        // iOS begins with the last position it knew, which is the last household's.
        // Android's stamp may be the satellites' time, and cannot be compared with the phone's.
        if (Platform.OS !== 'ios' || timestamp >= started) onFix(coords);
      },
    );
    return () => subscription.remove();
  }, signal);
}

export function captureLocation(signal: AbortSignal): Promise<Position | NoPosition> {
  return search(signal).catch(
    (error: { code?: string }) => CAUSE_BY_CODE[error.code ?? ''] ?? 'failed',
  );
}
