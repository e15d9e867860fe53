import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

// Gradle reads the environment itself, so no password is written to a file or a command line.
// With no keystore a release build fails, where Expo's own would take the public debug key.
const SIGNING = `
android {
    signingConfigs {
        release {
            storeFile = System.getenv('CBHI_KEYSTORE') ? file(System.getenv('CBHI_KEYSTORE')) : null
            storePassword = System.getenv('CBHI_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('CBHI_KEY_ALIAS')
            keyPassword = System.getenv('CBHI_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}
`;

/** Rises with the version, as an update needs: 2.1.3 gives 2001003. */
export function buildNumberOf(version: string): number {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(version);
  if (!parts) throw new Error(`The version must be three numbers below 1000, and is "${version}"`);
  return parts.slice(1).reduce((number, part) => number * 1000 + Number(part), 0);
}

/** Makes each release install over the last: the owner's key, and a higher build number. */
export const withRelease: ConfigPlugin = (config) => {
  const number = buildNumberOf(config.version ?? '');
  const numbered = {
    ...config,
    android: { ...config.android, versionCode: number },
    ios: { ...config.ios, buildNumber: String(number) },
  };
  return withAppBuildGradle(numbered, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
};
