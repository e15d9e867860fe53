import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { repoRoot } from './expo';

// The CommonJS libraries in the bundle expect these, and an ES module has neither.
const COMMONJS_GLOBALS = `
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

await build({
  entryPoints: [join(repoRoot, 'server/src/cli/main.ts')],
  outfile: join(repoRoot, manifest.bin.cbhi),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Native modules, the sign-in font and the XLSX reader, which a thread loads, are installed with
  // the package.
  external: Object.keys(manifest.dependencies),
  banner: { js: COMMONJS_GLOBALS },
  logLevel: 'warning',
});
