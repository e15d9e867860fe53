import { resolve } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { listen, readSettings } from './settings';

describe('settings', () => {
  it('default to SQLite in the data folder, on loopback', () => {
    expect(readSettings({ DATABASE_URL: '' })).toEqual({
      port: 8080,
      host: '127.0.0.1',
      dataDir: resolve('data'),
      database: { file: resolve('data/cbhi.sqlite') },
    });
  });

  it('read a deployment behind a proxy', () => {
    const settings = readSettings({
      DATABASE_URL: 'postgres://localhost/cbhi',
      CBHI_TRUSTED_PROXY: '127.0.0.1, 10.0.0.0/8',
      CBHI_PUBLIC_URL: 'https://cbhi.example/',
    });
    expect(settings).toMatchObject({
      database: { url: 'postgres://localhost/cbhi' },
      trustedProxy: ['127.0.0.1', '10.0.0.0/8'],
      publicUrl: 'https://cbhi.example',
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['CBHI_TRUSTED_PROXY', 'true'],
    ['CBHI_PUBLIC_URL', 'cbhi.example'],
    ['CBHI_PUBLIC_URL', 'https://cbhi.example/path'],
    ['CBHI_TLS_CERT', 'cert.pem'],
  ])('name %s when it is "%s"', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(name);
  });
});

describe('listening', () => {
  const attempt = async (settings: object) => {
    const app = { listen: vi.fn() };
    await listen(app, { port: 0, host: '', ...settings });
    return app.listen.mock.calls.length;
  };

  it.each(['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example'])('refuses plain HTTP on %s', (host) =>
    expect(attempt({ host })).rejects.toThrow('plain HTTP'),
  );

  it.each([
    { host: '127.0.0.1' },
    { host: '::1' },
    { host: 'localhost' },
    { host: '0.0.0.0', trustedProxy: ['127.0.0.1'] },
    { host: '0.0.0.0', tls: { cert: '', key: '' } },
  ])('is allowed with %j', (settings) => expect(attempt(settings)).resolves.toBe(1));
});
