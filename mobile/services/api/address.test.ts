import { expect, test } from 'vitest';
import { parseServerAddress } from './address';
import { createHttp } from './http';
import { createApiClient } from './officer';

test.each([
  [' CBHI.example/app/ ', 'https://cbhi.example'],
  ['https://cbhi.example:8443', 'https://cbhi.example:8443'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
])('%s is read as %s', (typed, value) => {
  expect(parseServerAddress(typed)).toEqual({ ok: true, value });
});

test.each([
  '',
  'http://cbhi.example',
  'http://192.168.1.10:8080',
  'http://localhost.cbhi.example',
  'http://localhost@cbhi.example',
  'ftp://cbhi.example',
])('"%s" is refused, since it is not under TLS', (typed) => {
  expect(parseServerAddress(typed)).toEqual({ ok: false, problem: 'insecure_address' });
});

test('the client refuses to call an address that was refused', async () => {
  const api = createApiClient(createHttp('', async () => true));
  await expect(api.sync('token', { items: [] })).rejects.toThrow('insecure_address');
});
