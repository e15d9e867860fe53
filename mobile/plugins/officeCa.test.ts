import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, createServer } from 'node:tls';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readOfficeCa } from './officeCa';

const ADDRESS = '192.168.1.10';
const manual = readFileSync(join(import.meta.dirname, '../../docs/phones.md'), 'utf8');
const [makeCa, makeCertificate] = [...manual.matchAll(/```sh\n(IP=[^`]*)```/g)].map(
  (block) => block[1],
);
const folder = mkdtempSync(join(tmpdir(), 'cbhi-ca-'));
const read = (name) => readFileSync(join(folder, name), 'utf8');
const run = (recipe) => execFileSync('sh', ['-ec', recipe], { cwd: folder, stdio: 'pipe' });
const build = (name, address = `https://${ADDRESS}:8443`) =>
  readOfficeCa({ CBHI_CA_FILE: join(folder, name), EXPO_PUBLIC_SERVER_URL: address });

beforeAll(() => run(makeCa + makeCertificate));
afterAll(() => rmSync(folder, { recursive: true }));

/** Connects over loopback, and checks the certificate as if for `host`. */
async function handshake(host, ca) {
  const server = createServer({ cert: read('server.pem'), key: read('server.key') });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socket = new Socket().connect(server.address().port, '127.0.0.1');
  const client = connect({ socket, host, ca });
  try {
    await once(client, 'secureConnect');
    return 'trusted';
  } catch (error) {
    return error.message;
  } finally {
    client.destroy();
    server.close();
  }
}

test("the manual's recipe gives a server that is trusted through the build's CA alone", async () => {
  const { host, pem } = build('ca.pem');
  expect(host).toBe(ADDRESS);
  expect(await handshake(host, pem)).toBe('trusted');
  expect(await handshake(host, undefined)).toMatch(/unable to verify/);
  expect(await handshake('192.168.1.11', pem)).toMatch(/does not match/);
});

test('a renewed certificate needs no new build, and the CA vouches for no other host', async () => {
  const { pem } = build('ca.pem');
  run(makeCertificate.replace('subjectAltName=IP:$IP', 'subjectAltName=DNS:bank.example'));
  expect(await handshake('bank.example', pem)).toMatch(/subtree violation/);
  run(makeCertificate.replace(ADDRESS, '192.168.1.11'));
  expect(await handshake('192.168.1.11', pem)).toMatch(/subtree violation/);
  run(makeCertificate);
  expect(await handshake(ADDRESS, pem)).toBe('trusted');
});

test('a private key in the same file stays out of the app', () => {
  writeFileSync(join(folder, 'both.pem'), read('ca.key') + read('ca.pem'));
  expect(build('both.pem').pem).toBe(read('ca.pem'));
});

test('a wrong file or address stops the build', () => {
  expect(readOfficeCa({})).toBeNull();
  expect(() => build('server.pem')).toThrow('not a CA');
  expect(() => build('ca.key')).toThrow('no certificate');
  expect(() => build('missing.pem')).toThrow('no certificate');
  for (const address of ['', `http://${ADDRESS}`, 'https://localhost'])
    expect(() => build('ca.pem', address)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
