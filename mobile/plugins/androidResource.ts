import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Writes a file under the Android project's `res` folder. */
export const withResource: ConfigPlugin<{ path: string; text: string }> = (
  config,
  { path, text },
) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
      return mod;
    },
  ]);

/** Writes an XML resource, and points an attribute of the application at it. */
export const withApplicationXml: ConfigPlugin<{ attribute: string; name: string; text: string }> = (
  config,
  { attribute, name, text },
) =>
  withAndroidManifest(withResource(config, { path: `xml/${name}.xml`, text }), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  });
