import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const repoRoot = join(import.meta.dirname, '..');
export const mobileRoot = join(repoRoot, 'mobile');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const expoCli = createRequire(join(mobileRoot, 'package.json')).resolve('expo/bin/cli');

/** Runs Expo's command with no account, telemetry or network. Its output shows only on failure. */
export function runExpo(args: string[], { cwd = mobileRoot, env = {} } = {}): void {
  try {
    execFileSync(process.execPath, [expoCli, ...args], {
      cwd,
      // The app's config is read by tsx, which must not inherit the caller's --tsconfig.
      env: { ...process.env, TSX_TSCONFIG_PATH: undefined, CI: '1', ...EXPO_ENV, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  } catch (error) {
    process.stderr.write((error as { stdout?: Buffer }).stdout ?? '');
    throw new Error(`expo ${args[0]} failed`);
  }
}
