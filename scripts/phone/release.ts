import { copyFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { repoRoot, runExpo } from '../expo';

type Env = Record<string, string | undefined>;

export interface Release {
  env: Env;
  /** The Expo project, whose `android` folder is made anew. */
  appFolder: string;
  outputFolder: string;
  runGradle(args: string[], options: { cwd: string; env: Env }): void;
}

// The other two that React Native builds are for emulators.
const PHONE_ABIS = 'armeabi-v7a,arm64-v8a';
const APK = 'app/build/outputs/apk/release/app-release.apk';

/** Checks the owner's settings before any slow work, and fills in the usual ones. */
function releaseSettings(env: Env): Env {
  // npm runs a script in the checkout, and keeps the folder that the command was typed in here.
  const pathOf = (typed: string): string => resolve(env.INIT_CWD ?? '.', typed);
  if (!env.CBHI_KEYSTORE || !env.CBHI_KEYSTORE_PASSWORD)
    throw new Error('Set CBHI_KEYSTORE and CBHI_KEYSTORE_PASSWORD. docs/phones.md says how.');
  const keystore = pathOf(env.CBHI_KEYSTORE);
  if (keystore.startsWith(repoRoot + sep))
    throw new Error(
      'Keep the keystore outside the checkout, where no build or commit can take it.',
    );
  if (!existsSync(keystore)) throw new Error(`There is no keystore at ${keystore}.`);
  if (env.CBHI_KEY_ALIAS?.toLowerCase() === 'androiddebugkey')
    throw new Error("That is Android's debug key, whose password is public. Make your own.");
  const server = env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (!URL.canParse(server) || !server.startsWith('https://'))
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's https address.");
  return {
    ...env,
    NODE_ENV: 'production',
    CBHI_KEYSTORE: keystore,
    CBHI_KEY_ALIAS: env.CBHI_KEY_ALIAS || 'cbhi',
    CBHI_KEY_PASSWORD: env.CBHI_KEY_PASSWORD || env.CBHI_KEYSTORE_PASSWORD,
    CBHI_CA_FILE: env.CBHI_CA_FILE && pathOf(env.CBHI_CA_FILE),
  };
}

/** Builds the signed APK, and returns its path. */
export function releaseAndroid({ appFolder, outputFolder, ...release }: Release): string {
  const env = releaseSettings(release.env);
  runExpo(['prebuild', '--clean', '--no-install', '--platform', 'android'], {
    cwd: appFolder,
    env,
  });
  const project = join(appFolder, 'android');
  release.runGradle([':app:assembleRelease', `-PreactNativeArchitectures=${PHONE_ABIS}`], {
    cwd: project,
    env,
  });
  const { version } = JSON.parse(readFileSync(join(appFolder, 'package.json'), 'utf8'));
  const apk = join(outputFolder, `cbhi-enrollment-${version}.apk`);
  mkdirSync(outputFolder, { recursive: true });
  copyFileSync(join(project, APK), apk);
  return apk;
}
