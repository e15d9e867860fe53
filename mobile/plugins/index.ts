import type { ConfigPlugin } from 'expo/config-plugins';
import { withLastingScreen } from './withLastingScreen';
import { withNetworkRules } from './withNetworkRules';
import { withPrivateData } from './withPrivateData';
import { withRelease } from './withRelease';

/** What the native projects need beyond the settings that Expo offers. */
export const withNativeSettings: ConfigPlugin = (config) =>
  withRelease(withLastingScreen(withNetworkRules(withPrivateData(config))));
