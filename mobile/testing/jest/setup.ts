import { rmSync } from 'node:fs';
import '@/i18n';
import { device as mockDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-image', () => require('./camera').imageDecoder);
jest.mock('expo-image-picker', () => require('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  selectionAsync: async () => {},
  notificationAsync: async () => {},
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(async (_options, report) => {
    report({ coords: { latitude: 11.7, longitude: 37.6 }, timestamp: Date.now() });
    return { remove: () => {} };
  }),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: string }) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockDevice.network,
  addNetworkStateListener: (listener: () => void) => {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));

afterAll(() => rmSync(mockDevice.documents, { recursive: true, force: true }));
