import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { mobileRoot } from '../expo';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}
interface NativeModules {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const autolinking = createRequire(join(mobileRoot, 'package.json')).resolve('expo/bin/autolinking');

function linked<Answer>(command: string): Answer {
  const args = [autolinking, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: mobileRoot, encoding: 'utf8' }));
}

/** Of every npm package that the Android build links. Those from Maven are not on this machine. */
function libraryManifests(): string[] {
  const { reactNativePath, dependencies } = linked<NativeModules>('react-native-config');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ...linked<ExpoModules>('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
  ]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

const requestsIn = (manifest: string): string[] =>
  manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];

const nameOf = (request: string): string =>
  /android:name="(?:android\.permission\.)?([^"]+)"/.exec(request)![1]!;

/** As Gradle merges them: the app's and its libraries', less those that the app removes. */
export function mergedPermissions(appManifest: string): string[] {
  const removed = requestsIn(appManifest)
    .filter((request) => request.includes('tools:node="remove"'))
    .map(nameOf);
  const requested = [appManifest, ...libraryManifests()].flatMap(requestsIn).map(nameOf);
  return [...new Set(requested)].filter((name) => !removed.includes(name)).sort();
}
