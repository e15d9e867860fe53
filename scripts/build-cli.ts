import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { repoRoot } from './expo';

// The CommonJS libraries in the bundle expect these, and an ES module has neither.
const COMMONJS_GLOBALS = `
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

// The XLSX reader's unzipper asks for it only to open a file on S3, which we never do.
const UNUSED_S3_CLIENT = '@aws-sdk/client-s3';

await build({
  entryPoints: [join(repoRoot, 'server/src/cli/main.ts')],
  outfile: join(repoRoot, manifest.bin.cbhi),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Native modules and the sign-in font cannot be bundled, so they are installed with the package.
  external: [...Object.keys(manifest.dependencies), UNUSED_S3_CLIENT],
  banner: { js: COMMONJS_GLOBALS },
  logLevel: 'warning',
});
