import { resolve } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

describe('settings', () => {
  it('default to SQLite in the data folder, on loopback', () => {
    expect(readSettings({ DATABASE_URL: '' })).toEqual({
      port: 8080,
      backupDir: resolve('data/backups'),
      backupsKept: 7,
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

  it('name the TLS file that cannot be read', () => {
    const files = { CBHI_TLS_CERT: import.meta.filename, CBHI_TLS_KEY: 'absent.pem' };
    expect(() => readSettings(files)).toThrow(/CBHI_TLS_KEY.*absent\.pem/);
  });
});
