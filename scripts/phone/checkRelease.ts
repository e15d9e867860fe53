import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { releaseAndroid, type Release } from './release';

const PASSWORD = 'not-a-real-password';

const standInForGradle: Release['runGradle'] = (args, { cwd, env }) => {
  const read = (path: string): string => readFileSync(join(cwd, path), 'utf8');
  assert.deepEqual(args, [
    ':app:assembleRelease',
    '-PreactNativeArchitectures=armeabi-v7a,arm64-v8a',
  ]);
  const script = read('app/build.gradle');
  assert.match(script.slice(script.lastIndexOf('buildTypes')), /= signingConfigs\.release/);
  for (const [, name] of script.matchAll(/getenv\('(CBHI_\w+)'\)/g))
    assert.ok(env[name!], `Gradle is not given ${name}`);
  assert.ok(!script.includes(PASSWORD));

  assert.match(
    read('app/src/main/res/xml/network_security_config.xml'),
    /<domain-config>\s*<domain includeSubdomains="false">192\.168\.1\.10<\/domain>\s*<trust-anchors>\s*<certificates src="@raw\/office_ca"/,
  );
  assert.match(read('app/src/main/res/raw/office_ca.pem'), /^-----BEGIN CERTIFICATE-----/);

  const outputs = join(cwd, 'app/build/outputs/apk/release');
  mkdirSync(outputs, { recursive: true });
  writeFileSync(join(outputs, 'app-release.apk'), 'an APK');
};

/** Runs the release command on a copy of the app, with everything real except Gradle. */
export function checkRelease(appFolder: string): void {
  const owner = mkdtempSync(join(tmpdir(), 'cbhi-release-'));
  const release = (changes: Release['env']): string =>
    releaseAndroid({
      appFolder,
      outputFolder: owner,
      runGradle: standInForGradle,
      env: {
        INIT_CWD: owner,
        CBHI_KEYSTORE: 'cbhi.keystore',
        CBHI_KEYSTORE_PASSWORD: PASSWORD,
        CBHI_CA_FILE: 'ca.pem',
        EXPO_PUBLIC_SERVER_URL: 'https://192.168.1.10:8443',
        ...changes,
      },
    });
  try {
    writeFileSync(join(owner, 'cbhi.keystore'), '');
    writeFileSync(join(owner, 'ca.pem'), rootCertificates[0]!);
    for (const [changes, refusal] of [
      [{ CBHI_KEYSTORE: undefined }, /Set CBHI_KEYSTORE/],
      [{ CBHI_KEYSTORE_PASSWORD: '' }, /Set CBHI_KEYSTORE/],
      [{ CBHI_KEYSTORE: 'mistyped' }, /no keystore at/],
      [{ CBHI_KEYSTORE: join(appFolder, 'android/app/debug.keystore') }, /outside the checkout/],
      [{ CBHI_KEY_ALIAS: 'AndroidDebugKey' }, /debug key/],
      [{ EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.10' }, /https address/],
    ] as const)
      assert.throws(() => release(changes), refusal);
    assert.equal(readFileSync(release({}), 'utf8'), 'an APK');
  } finally {
    rmSync(owner, { recursive: true, force: true });
  }
}
