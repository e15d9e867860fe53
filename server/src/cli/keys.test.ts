import { expect, test } from 'vitest';
import { startOffice } from '../testing/command-line';
import { enrollment } from '../testing/items';
import { pushAs } from '../testing/sync';

const ask = async (server, key, number = 'H-000001') =>
  (await server.call('GET', `/fhir/Patient?identifier=${number}`, { token: key })).status;

test('a key is made, listed, logged and revoked', async () => {
  const { server, cbhi } = await startOffice();
  await pushAs(server, 'officer', enrollment(server));
  expect((await cbhi('keys list')).out).toMatch(/^No keys yet/);
  const key = (await cbhi('keys add Merawi --woreda K1')).out.trim();
  expect([await ask(server, key), await ask(server, key, 'H-000099')]).toEqual([200, 200]);
  const { out: log } = await cbhi('keys log Merawi');
  expect(log).toContain('H-000001');
  expect(log).toContain('none found');
  expect((await cbhi('keys log Merawi --before 2020-01-01')).out).not.toContain('H-000001');

  await cbhi('keys revoke Merawi');
  expect(await ask(server, key)).toBe(401);
  const { out: listed } = await cbhi('keys list');
  expect(listed).toMatch(/Merawi +\S+Z +\S+Z +Mecha/);
  expect(listed).not.toContain(key);
});

test.each([
  ['keys add Merawi --woreda K1', /already a key "Merawi"/],
  ['keys add Other --woreda NOWHERE', /NOWHERE/],
  ['keys revoke Other', /no key "Other"/],
  ['keys log Other', /no key "Other"/],
])('"%s" fails and says why', async (command, message) => {
  const { cbhi } = await startOffice();
  await cbhi('keys add Merawi --woreda K1');
  expect(await cbhi(command)).toMatchObject({ code: 1, err: expect.stringMatching(message) });
});
