import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { repoRoot } from './expo';

// Inside the build, so that it goes when anything else replaces the build.
const STAMP = join(repoRoot, 'dist/web/.sources');
const SOURCE_FOLDERS = ['domain', 'mobile'];
const SOURCE_FILES = ['package-lock.json', 'scripts/build-web.ts', 'scripts/expo.ts'];
const NOT_BUNDLED = /^(\.expo|expo-env\.d\.ts|node_modules|android|ios|testing)$|\.test\.tsx?$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(join(repoRoot, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });
}

/** By content, since a checkout or a copy changes file times and nothing else. */
function fingerprint(): string {
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(sourcesIn)].sort()) {
    hash.update(path).update(readFileSync(join(repoRoot, path)));
  }
  return hash.digest('hex');
}

const current = fingerprint();
const isFresh = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === current;
if (!isFresh) {
  console.error('Building the web app. This takes a minute or two, and only after a change.');
  // `npm pack` prints the archive's name on standard output, and callers read it.
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-web.ts'], {
    cwd: repoRoot,
    stdio: ['ignore', process.stderr, 'inherit'],
  });
  writeFileSync(STAMP, current);
}
