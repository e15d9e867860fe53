import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { mobileRoot, repoRoot, runExpo } from './expo';
import { checkRelease } from './phone/checkRelease';
import { mergedPermissions } from './phone/permissions';

const BUNDLES = join(repoRoot, 'dist/phone');
const HERMES_MAGIC = 'c61fbc03c103191f';
const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
// docs/phones.md gives the reason for each.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

type Read = (path: string) => string;

const captures = (text: string, pattern: RegExp): (string | undefined)[] =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort();

function buildBundles(): void {
  rmSync(BUNDLES, { recursive: true, force: true });
  const staging = mkdtempSync(join(mobileRoot, '.expo/phone-'));
  try {
    runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', staging]);
    cpSync(staging, BUNDLES, { recursive: true });
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
  for (const platform of ['android', 'ios']) {
    const folder = join(BUNDLES, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]!));
    assert.equal(
      bundle.toString('hex', 0, 8),
      HERMES_MAGIC,
      `The ${platform} bundle is not Hermes bytecode`,
    );
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
}

function checkAndroid(read: Read): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /android:scheme="cbhi"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:networkSecurityConfig="@xml\/network_security_config"/);
  assert.match(manifest, /android:configChanges="[^"]*uiMode[^"]*\|fontScale\|density"/);
  assert.deepEqual(mergedPermissions(manifest), ANDROID_PERMISSIONS);

  const network = read('android/app/src/main/res/xml/network_security_config.xml');
  assert.match(network, /<base-config cleartextTrafficPermitted="false"/);
  assert.deepEqual(captures(network, />([^<>]+)<\/domain>/g), ['127.0.0.1', 'localhost']);
}

function checkIos(read: Read): void {
  const info = read('ios/CBHIEnrollment/Info.plist');
  assert.match(read('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  assert.match(read('ios/CBHIEnrollment/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.match(info, /<string>cbhi<\/string>/);
  assert.match(info, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
  assert.doesNotMatch(info, /<key>NSAllows\w+<\/key>\s*<true\/>/);
  assert.deepEqual(captures(info, /<key>NS(\w+)UsageDescription<\/key>/g), [
    'Camera',
    'LocationWhenInUse',
  ]);
}

function checkBuildNumbers(read: Read): void {
  const [major, minor, patch] = JSON.parse(read('package.json')).version.split('.');
  const expected = [major + minor.padStart(3, '0') + patch.padStart(3, '0')];
  assert.deepEqual(captures(read('android/app/build.gradle'), /versionCode (\d+)/g), expected);
  assert.deepEqual(
    captures(read('ios/CBHIEnrollment/Info.plist'), /CFBundleVersion<\/key>\s*<string>(\d+)/g),
    expected,
  );
}

/** Generates the native projects from a copy of the config, so that a developer's own are untouched. */
function checkNativeProjects(): void {
  const copy = mkdtempSync(join(mobileRoot, '.expo/native-'));
  try {
    for (const input of CONFIG_INPUTS)
      cpSync(join(mobileRoot, input), join(copy, input), { recursive: true });
    runExpo(['prebuild', '--no-install'], { cwd: copy });
    const read: Read = (path) => readFileSync(join(copy, path), 'utf8');
    checkAndroid(read);
    checkIos(read);
    checkBuildNumbers(read);
    checkRelease(copy);
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
  console.log(
    'Native config: SQLCipher on, no backups, expected permissions, cleartext to loopback only',
  );
  console.log('Release command: right up to Gradle, which was not run');
}

mkdirSync(join(mobileRoot, '.expo'), { recursive: true });
checkNativeProjects();
buildBundles();
