import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const HANDLED_BY_THE_APP = ['fontScale', 'density'];

/** Otherwise Android starts the app's screen anew when the text or display size changes, and an open form is lost. */
export const withLastingScreen: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...HANDLED_BY_THE_APP])].join('|');
    return mod;
  });
