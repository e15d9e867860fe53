import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { version } from './package.json';

// Expo compiles this file, but not the TypeScript that it imports.
const { withNativeSettings }: typeof import('./plugins') = requireTypeScript(
  './plugins/index.ts',
  __filename,
);

const NAVY = '#062C49';
const APP_ID = 'et.cbhi.enrollment';

const config: ExpoConfig = {
  name: 'CBHI Enrollment',
  slug: 'cbhi-enrollment',
  scheme: 'cbhi',
  version,
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  backgroundColor: NAVY,
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/emblem.png', backgroundColor: '#0C6A80' },
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9 the camera does not open without it.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSExceptionDomains: {
          localhost: { NSExceptionAllowsInsecureHTTPLoads: true },
          '127.0.0.1': { NSExceptionAllowsInsecureHTTPLoads: true },
        },
      },
    },
  },
  web: { output: 'single', favicon: './assets/images/mark.png', themeColor: NAVY },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-web-browser',
    'expo-background-task',
    // The app only asks whether the phone has a screen lock.
    ['expo-local-authentication', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/emblem.png', imageWidth: 220, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes a member’s photo for their insurance record.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is saved as the household’s location, when you ask for it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // Set by the web build alone: on phones a base address would end up in asset paths and links.
    baseUrl: process.env.CBHI_WEB_BASE,
  },
};

export default withNativeSettings(config);
