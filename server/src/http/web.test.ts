import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';

const script = `entry-${'a'.repeat(32)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'cbhi-web-'));
let server: TestServer;
beforeAll(async () => {
  const webDir = join(folder, 'web');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<p>app</p>');
  writeFileSync(join(webDir, script), '0;'.repeat(2000));
  writeFileSync(join(folder, 'private.txt'), 'private');
  server = await startTestServer({ webDir });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

describe('the web build', () => {
  it('is where the root leads', async () => {
    expect((await server.call('GET', '/')).headers.get('location')).toBe('/app/');
  });

  it.each(['/app/', '/app/signed-in?code=a.b', '/app/households/1'])(
    'answers %s with its page',
    async (path) => {
      const { body, headers } = await server.call('GET', path);
      expect(body).toBe('<p>app</p>');
      expect(headers.get('cache-control')).toBe('no-cache');
      expect(headers.get('content-security-policy')).toContain("'wasm-unsafe-eval'");
      expect(headers.has('cross-origin-opener-policy')).toBe(false);
    },
  );

  it('sends hashed files compressed, to be kept', async () => {
    const { body, headers } = await server.call('GET', `/app/${script}`);
    expect(body).toHaveLength(4000);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  it('says that a script is missing, and does not let that be cached', async () => {
    const { status, headers } = await server.call('GET', `/app/old/${script}`);
    expect(status).toBe(404);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  it.each(['..%2Fprivate.txt', '%00.js'])('serves nothing for %s', async (path) => {
    expect([400, 403, 404]).toContain((await server.call('GET', `/app/${path}`)).status);
  });
});
