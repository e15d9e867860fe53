import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollFamily, FAMILY, listFlags, resolveFlag, stranger } from '../testing/families';
import { itemNow, push } from '../testing/items';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const IN_GEEZ = ['ከበደ አለሙ ካሳ', 'አልማዝ ተስፋዬ ግርማ', 'ዳዊት ከበደ አለሙ', 'ሐና ከበደ አለሙ'];
const enroll = (kebele, members, more) => enrollFamily(server, kebele, members, more);
const reasons = async () => (await listFlags(server)).map((flag) => flag.reasons.join());
const edit = async (officer, item) => push(server, await server.token(officer), [item]);

test.each([
  ['one kebele', 0],
  ['two kebeles', 1],
])('a family entered twice in %s is one flag, led by its heads', async (_, kebele) => {
  const first = await enroll(0, FAMILY);
  const second = await enroll(
    kebele,
    FAMILY.map((person, at) => ({ ...person, fullName: IN_GEEZ[at] })),
  );
  expect(await listFlags(server)).toMatchObject([
    { reasons: ['people'], memberId: second.memberIds[0], matchMemberId: first.memberIds[0] },
  ]);
});

test('a widow who enrolls elsewhere with her children is found', async () => {
  await enroll(0, FAMILY);
  await enroll(1, [{ ...FAMILY[1], relationship: 'head' }, ...FAMILY.slice(2)]);
  expect(await reasons()).toEqual(['people']);
});

test('a namesake with another family is flagged in his kebele, and not in another', async () => {
  await enroll(0, FAMILY);
  const namesake = [FAMILY[0], { ...FAMILY[1], fullName: 'Hirut Bekele Tola' }];
  await enroll(1, namesake);
  expect(await reasons()).toEqual([]);
  await enroll(0, [FAMILY[0], { ...FAMILY[1], fullName: 'Meseret Hagos Berhe' }]);
  expect(await reasons()).toEqual(['people']);
});

test('a man who is still 60 years later is flagged, and his grandson is not', async () => {
  const born = (dateOfBirth) => [{ ...FAMILY[0], dateOfBirth, dobEstimated: true }];
  await enroll(0, born('1959-01-06'));
  await enroll(0, born('2003-01-06'));
  expect(await reasons()).toEqual([]);
  await enroll(1, born('1967-01-06'));
  expect(await reasons()).toEqual(['people']);
});

test.each([0, 1])(
  'one card on two families is flagged until it is corrected (%i)',
  async (kebele) => {
    const first = await enroll(0, stranger(0), { cardNumber: 'AB-0012' });
    await enroll(kebele, stranger(1), { cardNumber: 'ab ፲፪' });
    expect(await reasons()).toEqual(['card']);
    const changes = { cardNumber: { to: 'AB-0013' } };
    await edit('officer', itemNow(server, 'updateHousehold', first.id, { changes }));
    expect(await reasons()).toEqual([]);
  },
);

test('a card without a digit is no number', async () => {
  for (const at of [0, 1]) await enroll(at, stranger(at), { cardNumber: 'none' });
  expect(await reasons()).toEqual([]);
});

test('a phone in two kebeles waits behind other flags, and goes once a third family has it', async () => {
  const withPhone = (at) => [{ ...stranger(at)[0], phone: '0911223344' }];
  await enroll(0, withPhone(0));
  await enroll(1, withPhone(1));
  server.clock.advance(1000);
  await enroll(0, FAMILY);
  await enroll(1, FAMILY);
  expect(await reasons()).toEqual(['people', 'phone']);
  for (const at of [2, 3, 4, 5]) await enroll(at % 2, withPhone(at));
  expect(await reasons()).toEqual(['people']);
});

test('one alike person is enough where the phone is shared too', async () => {
  const head = { ...FAMILY[0], phone: '0911223344' };
  await enroll(0, [head, ...FAMILY.slice(1)]);
  await enroll(1, [head]);
  expect(await reasons()).toEqual(['people,phone']);
});

test('a kept family is not flagged again when it changes, but a new likeness is', async () => {
  await enroll(0, FAMILY, { cardNumber: '12' });
  const second = await enroll(1, FAMILY.slice(0, 3), { cardNumber: '12' });
  const [flag] = await listFlags(server);
  await resolveFlag(server, flag.id, { action: 'keep' });
  const changes = { village: { to: 'Gote 9' } };
  await edit('officer2', itemNow(server, 'updateHousehold', second.id, { changes }));
  expect(await reasons()).toEqual([]);
  await edit(
    'officer2',
    itemNow(server, 'addMember', randomUUID(), { householdId: second.id, ...FAMILY[3] }),
  );
  expect(await reasons()).toEqual(['people']);
});

test('an officer learns that a card is held in another kebele, and nothing more', async () => {
  await enroll(1, FAMILY, { cardNumber: 'AB/12' });
  const ask = async (username, number) =>
    (await server.call('GET', `/cards?number=${number}`, { token: await server.token(username) }))
      .body;
  expect(await ask('officer', 'ab-012')).toEqual({
    heldElsewhere: true,
    serverTime: expect.any(String),
  });
  expect((await ask('officer', 'ab-13')).heldElsewhere).toBe(false);
  expect((await ask('officer2', 'ab-12')).heldElsewhere).toBe(false);
  expect((await ask('otherSupervisor', 'ab-12')).heldElsewhere).toBe(false);
});
