import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { mobileRoot } from '../expo';
import type { Tally } from './vitest';

const here = import.meta.dirname;
const BINARIES: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES = join(
  here,
  'node_modules/hermes-engine-cli',
  BINARIES[process.platform] ?? 'linux64-bin',
  'hermes',
);
const LONGEST_RUN_MS = 600_000;

async function bundle(testSource: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `${testSource}\nimport { runTests } from 'vitest'; runTests();`,
      resolveDir: here,
    },
    inject: [join(here, 'globals.ts')],
    alias: { vitest: join(here, 'vitest.ts'), 'node:crypto': join(here, 'nodeCrypto.ts') },
    bundle: true,
    format: 'iife',
    target: 'es2022',
    write: false,
    logLevel: 'silent',
  });
  // The app's own preset, so that the rules run as a phone gets them.
  const compiled = await transformAsync(outputFiles[0]!.text, {
    cwd: mobileRoot,
    filename: 'tests.js',
    sourceType: 'script',
    configFile: false,
    compact: true,
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
    caller: { name: 'metro', ...{ engine: 'hermes', platform: 'android' } },
  });
  return compiled!.code!;
}

/** A source that does not load, stops before its end or holds no test counts as a failure. */
export async function runOnHermes(testSource: string): Promise<Tally> {
  const folder = await mkdtemp(join(tmpdir(), 'cbhi-hermes-'));
  try {
    const script = join(folder, 'tests.js');
    await writeFile(script, await bundle(testSource));
    const { stdout } = await promisify(execFile)(HERMES, ['-w', script], {
      timeout: LONGEST_RUN_MS,
    });
    const last = stdout.trim().split('\n').at(-1)!;
    if (!last.startsWith('{"passed"')) throw new Error('A test never ended');
    const tally: Tally = JSON.parse(last);
    if (tally.passed + tally.failures.length === 0) throw new Error('No test ran');
    return tally;
  } catch (error) {
    return { passed: 0, failures: [(error as Error).message] };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
