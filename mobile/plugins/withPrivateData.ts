import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { withApplicationXml } from './androidResource';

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
const EXCLUDE_FROM_ICLOUD = `for name in ["SQLite", "photos", "spares"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent(name)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

    `;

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

/** Keeps households' data out of backups and phone-to-phone transfers. */
export const withPrivateData: ConfigPlugin = (config) =>
  withApplicationXml(withoutICloudBackup(config), {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    text: NO_EXTRACTION,
  });
