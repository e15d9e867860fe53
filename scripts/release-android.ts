import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { mobileRoot, repoRoot } from './expo';
import { releaseAndroid } from './phone/release';

try {
  const apk = releaseAndroid({
    env: process.env,
    appFolder: mobileRoot,
    outputFolder: join(repoRoot, 'dist/release'),
    // Through a shell, which on Windows finds gradlew.bat.
    runGradle: (args, options) =>
      execSync([`"${join(options.cwd, 'gradlew')}"`, ...args].join(' '), {
        ...options,
        stdio: 'inherit',
      }),
  });
  console.log(`Signed and ready: ${apk}`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
