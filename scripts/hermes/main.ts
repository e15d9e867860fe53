import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { repoRoot } from '../expo';
import { runOnHermes } from './run';

const RULES = join(repoRoot, 'domain/src');

/** A runner that missed failures would pass anything. */
async function checkRunner(): Promise<void> {
  const run = (body: string) => runOnHermes(`import { expect, test } from 'vitest'; ${body}`);
  const mixed = await run(`
    test('is Hermes', () => expect(HermesInternal).toBeDefined());
    test.each([[1, 1], [1, 2]])('rows', (a, b) => expect({ a }).toEqual({ a: b }));
    test('later', async () => { await null; expect(() => {}).toThrow(); });
    test('promise', () => expect(Promise.resolve(1)).resolves.toBe(2));`);
  assert.deepEqual([mixed.passed, mixed.failures.length], [2, 3], mixed.failures.join('\n'));
  assert.deepEqual((await run('')).failures, ['No test ran']);
  assert.deepEqual((await run(`test('', () => new Promise(() => {}))`)).failures, [
    'A test never ended',
  ]);
}

const [filter = ''] = process.argv.slice(2);
const files = readdirSync(RULES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.test.ts') && file.includes(filter))
  .sort();
assert.ok(files.length > 0, 'No test file was found');

await checkRunner();
// One bundle for all files, since compiling the libraries takes longer than most tests.
const groups = files.map(
  (file) =>
    `describe(${JSON.stringify(file)}, () => require(${JSON.stringify(join(RULES, file))}));`,
);
const { passed, failures } = await runOnHermes(
  `import { describe } from 'vitest'; ${groups.join('\n')}`,
);
for (const failure of failures) console.error(`FAIL ${failure}\n`);
console.log(`On Hermes: ${passed} passed and ${failures.length} failed, in ${files.length} files`);
if (failures.length > 0) process.exitCode = 1;
