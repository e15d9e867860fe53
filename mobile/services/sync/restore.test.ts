import { DAY_MS } from '@cbhi/domain';
import { takeSnapshot } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { editHead, enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { memberInput, startPhone } from '@/testing/phone';
import { addKebeles, savePeriod, selectKebeles } from '../../../server/src/reference';
import { addUser } from '../../../server/src/users';
import { eraseWork } from '../account/eraseWork';
import { updateHousehold } from '../capture/updateHousehold';
import { updateMember } from '../capture/updateMember';
import { withdrawItem } from '../capture/withdrawItem';

const numbersOn = async (phone) =>
  Object.fromEntries((await find(phone)).map((one) => [one.id, one.householdNumber]));

test('after a restore, a lost family is resent and keeps its number', async () => {
  const { server, phone, colleague } = await startField();
  const second = await colleague();
  const monday = await enroll(phone);
  await phone.sync();
  const restore = await takeSnapshot(server);
  server.clock.advance(DAY_MS);
  const tuesday = await enroll(phone, { members: [memberInput({ photoUri: phone.takePhoto() })] });
  await phone.sync();
  await second.sync();
  await editHead(second, tuesday, { phone: '0922000000' });
  await second.sync();
  server.clock.advance(DAY_MS);
  await restore();

  // The phone that depends on the lost household comes back first, and brings a new one.
  const wednesday = await enroll(second);
  for (const [each, username] of [
    [second, 'officer2'],
    [phone, 'officer'],
  ]) {
    expect(await each.sync()).toMatchObject({ problem: 'unauthorized' });
    await each.signIn(await server.session(username));
    await each.sync();
  }
  await second.sync();
  await phone.sync();

  const numbers = await numbersOn(phone);
  expect(numbers).toMatchObject({ [monday.id]: 'H-000001', [tuesday.id]: 'H-000002' });
  expect(Number(numbers[wednesday.id].slice(2))).toBeGreaterThan(2);
  expect([...(await verdicts(phone)), ...(await verdicts(second))]).toEqual(
    Array(4).fill('synced'),
  );
  expect(await find(phone, '0922000000')).toMatchObject([{ id: tuesday.id }]);
  expect(await find(second)).toEqual(await find(phone));
  expect(await server.db.selectFrom('payments').select('id').execute()).toHaveLength(3);
  expect(await server.db.selectFrom('photos').select('memberId').execute()).toHaveLength(1);
});

test.each([
  ['a member', updateMember, { phone: '0922000000' }, { members: [{ phone: '0922000000' }] }],
  ['a household', updateHousehold, { village: 'Gote 9' }, { village: 'Gote 9' }],
])('after a restore, a corrected edit of %s keeps its values', async (_, edit, details, shown) => {
  const { server, phone, colleague } = await startField();
  const second = await colleague();
  const restore = await takeSnapshot(server);
  const { id, members } = await enroll(phone);
  await phone.sync();
  await second.sync();
  const target = { householdId: id, memberId: members[0].id };
  await edit(second, { ...target, details });
  await second.sync();
  await restore();

  // The verdict comes before any pull, so this phone's copy still shows the edit that the server lost.
  await second.signIn(await server.session('officer2'));
  await syncThrough(second, (real) => ({
    sync: (token, request) => real.sync(token, { ...request, cursors: undefined }),
  }));
  const [refused] = await second.queue();
  expect(refused.error).toBe('not_found');
  await edit(second, { ...target, details: {} }, { corrects: refused.id });

  await phone.signIn(await server.session('officer'));
  for (const each of [phone, second, phone]) await each.sync();
  expect(await find(phone)).toMatchObject([shown]);
});

test('a phone that had signed out resends too, also after the window', async () => {
  const { server, phone } = await startField();
  const restore = await takeSnapshot(server);
  const { id } = await enroll(phone);
  await phone.sync();
  await eraseWork(phone);
  server.clock.advance(60 * DAY_MS);
  await restore();
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await find(phone)).toMatchObject([
    { id, householdNumber: 'H-000001', memberships: [{ late: false }] },
  ]);
});

/** A new kebele with its officer, and a period if its woreda has none. */
async function openPost({ db, clock, period, userIds }, woreda) {
  const place = { region: 'Amhara', zone: 'West Gojjam', woreda, code: 'K9', name: 'Kudmi' };
  await addKebeles(db, [place]);
  const { id, schemeId } = await selectKebeles(db).where('code', '=', 'K9').executeTakeFirst();
  const officer = { username: 'abeba', displayName: 'Abeba', role: 'officer', passwordHash: '' };
  await addUser(db, { ...officer, schemeId, kebeleIds: [id] }, clock.now());
  if (schemeId === period.schemeId) return id;
  const author = { schemeId, userId: userIds.supervisor };
  await savePeriod(db, author, { ...period, id: undefined, version: undefined }, clock.now());
  return id;
}

test('a woreda, kebele, officer and period that are added again after a restore get their work back', async () => {
  const { server } = await startField();
  const restore = await takeSnapshot(server);
  await openPost(server, 'Sekela');
  const { storeId } = await server.session('abeba');
  const phone = await startPhone(server, 'abeba');
  const sent = await enroll(phone);
  await phone.sync();
  await enroll(phone);
  await restore();

  await openPost(server, 'Sekela');
  const session = await server.session('abeba');
  expect(session.storeId).toBe(storeId);
  await phone.signIn(session);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
  expect(await numbersOn(phone)).toMatchObject({ [sent.id]: 'H-000001' });
});

test('work in a kebele that a restore lost waits alone, until the kebele is back', async () => {
  const { server, phone, kebeleId, supervisor } = await startField();
  const restore = await takeSnapshot(server);
  const added = await openPost(server, 'Mecha');
  await (await supervisor()).assign(server.userIds.officer, [kebeleId, added]);
  await phone.sync();
  await enroll(phone, { kebeleId: added });
  await enroll(phone, { kebeleId });
  await phone.sync();
  await restore();

  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['not_found', 'synced']);
  await openPost(server, 'Mecha');
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
});

test('unsent work waits for a window whose opening a restore lost', async () => {
  const { server, phone } = await startField();
  const { db, schemeId, userIds, period, clock } = server;
  const setStatus = (status) =>
    savePeriod(
      db,
      { schemeId, userId: userIds.supervisor },
      { id: period.id, status },
      clock.now(),
    );
  await setStatus('draft');
  const restore = await takeSnapshot(server);
  await setStatus('open');
  await phone.sync();
  await enroll(phone);
  await restore();

  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['not_found']);
  await setStatus('open');
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
});

test("a colleague's correction of a field and a photo stands, whichever phone resends first", async () => {
  const { server, phone, colleague } = await startField();
  const { id: householdId, members } = await enroll(phone);
  await phone.sync();
  const second = await colleague();
  const restore = await takeSnapshot(server);
  for (const [n, each] of [phone, second].entries()) {
    server.clock.advance(60_000);
    await each.sync();
    const photoUri = each.takePhoto(Uint8Array.of(0xff, 0xd8, 0xff, n));
    const details = { phone: `091100000${n}` };
    await updateMember(each, { householdId, memberId: members[0].id, details, photoUri });
    await each.sync();
  }
  server.clock.advance(60_000);
  await restore();
  await second.signIn(await server.session('officer2'));
  await phone.signIn(await server.session('officer'));
  for (const each of [second, phone]) await each.sync();

  expect(await find(phone)).toMatchObject([{ members: [{ phone: '0911000001' }] }]);
  const { jpeg } = await server.db.selectFrom('photos').select('jpeg').executeTakeFirstOrThrow();
  expect(jpeg.at(-1)).toBe(1);
});

test("after a restore, a closed account's phone tells what had become of its held work", async () => {
  const { server, phone, supervisor } = await startField();
  await enroll(phone);
  await enroll(phone);
  let office = await supervisor();
  await office.deactivateOfficer(phone.userId);
  await phone.sync();
  const restore = await takeSnapshot(server);
  const [kept, givenUp] = (await office.listHeldItems()).items;
  await office.decideHeldItem(kept, { action: 'accept' });
  await office.decideHeldItem(givenUp, { action: 'reject', reason: 'No such family' });
  await phone.sync();
  await withdrawItem(phone, givenUp.id);
  await phone.sync();

  await restore();
  office = await supervisor();
  const errors = (await office.listHeldItems()).items.map(({ error }) => error);
  expect(errors).toEqual(['held_restored', 'held_restored']);
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect((await office.listHeldItems()).items).toEqual([]);
  expect(await find(await startPhone(server, 'supervisor'))).toMatchObject([
    { householdNumber: 'H-000001' },
  ]);
});

test('an older copy put in place of the database gets its lost family back, and repeats no number', async () => {
  const { server, phone } = await startField();
  const putBack = await takeSnapshot(server, { sameEpoch: true });
  await enroll(phone);
  await phone.sync();
  await putBack();
  await enroll(phone);
  expect(await phone.sync()).toMatchObject({ problem: 'unauthorized' });
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  const numbers = (await find(await startPhone(server))).map((one) => one.householdNumber);
  expect(numbers.sort()).toEqual(['H-000001', expect.stringMatching(/^H-[1-9]/)]);
});
