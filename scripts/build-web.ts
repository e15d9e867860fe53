import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { mobileRoot, repoRoot, runExpo } from './expo';

const BASE = '/app';
const WORKER = 'service-worker.js';
const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

// A file of its own, so that the page needs no inline script.
const REGISTRATION = `addEventListener('load', () => navigator.serviceWorker?.register('${BASE}/${WORKER}'));\n`;

function assertReplaceable(folder: string): void {
  if (existsSync(folder) && readdirSync(folder).length > 0 && !existsSync(join(folder, WORKER))) {
    throw new Error(`${folder} holds something other than a web build. Name an empty folder.`);
  }
}

async function addOfflineStart(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  writeFileSync(join(folder, 'register.js'), REGISTRATION);
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(
      '</body>',
      `<script src="${BASE}/register.js" defer></script></body>`,
    ),
  );

  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo puts the icon font and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    modifyURLPrefix: { '': `${BASE}/` },
    navigateFallback: `${BASE}/index.html`,
    navigateFallbackAllowlist: [new RegExp(`^${BASE}/`)],
    swDest: join(folder, WORKER),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    // A new build waits until the old one's tabs close, so no open page loses the files it runs on.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

const outDir = resolve(process.argv[2] ?? join(repoRoot, 'dist/web'));
assertReplaceable(outDir);

// Building aside keeps the last build whole if this one fails, and lets several run at once.
mkdirSync(join(mobileRoot, '.expo'), { recursive: true });
const staging = mkdtempSync(join(mobileRoot, '.expo/web-'));
try {
  runExpo(['export', '--platform', 'web', '--output-dir', staging], {
    env: { CBHI_WEB_BASE: BASE },
  });
  await addOfflineStart(staging);
  rmSync(outDir, { recursive: true, force: true });
  cpSync(staging, outDir, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
console.log(`Web build: ${outDir}`);
