import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LOOPBACK_ONLY = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

// From Android 12 on, allowBackup no longer stops a transfer to a new phone.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const NO_EXTRACTION = `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH_END =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE_FROM_ICLOUD = `for name in ["SQLite", "photos"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent(name)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

    `;

const withAndroidRules: ConfigPlugin = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'network_security_config.xml'), LOOPBACK_ONLY);
      writeFileSync(join(folder, 'data_extraction_rules.xml'), NO_EXTRACTION);
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('AppDelegate.swift has changed: the backup exclusion has no place');
    if (!contents.includes(EXCLUDE_FROM_ICLOUD)) {
      mod.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_FROM_ICLOUD + LAUNCH_END);
    }
    return mod;
  });

/** Keeps households' data out of backups, and off any unencrypted connection that leaves the phone. */
export const withPrivateData: ConfigPlugin = (config) =>
  withoutICloudBackup(withAndroidRules(config));
