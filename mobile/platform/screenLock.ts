import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';

/** Not `isEnrolledAsync`, which counts only fingerprints and faces. */
export async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Where a lock is set. iOS lets no app open that page. */
export const lockSettings: { system: 'android' | 'ios'; open?: () => Promise<void> } =
  Platform.OS === 'android'
    ? { system: 'android', open: () => Linking.sendIntent('android.settings.SECURITY_SETTINGS') }
    : { system: 'ios' };
