import { DAY_MS } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { editHead, enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { memberInput } from '@/testing/phone';
import { beginEpoch } from '../../../server/src/backup';
import { inTransaction, insertRows } from '../../../server/src/db';
import { eraseWork } from '../account';
import { updateHousehold } from '../capture/updateHousehold';
import { updateMember } from '../capture/updateMember';

/** What a sync writes, parents first. */
const TABLES = [
  'counters',
  'households',
  'members',
  'memberships',
  'payments',
  'photos',
  'duplicateFlags',
  'changeLog',
  'syncItems',
];

/** Copies rows rather than a file, so that it works on both databases. Returns what restores them. */
async function backUp({ db, clock }) {
  const saved = [];
  for (const table of TABLES) saved.push([table, await db.selectFrom(table).selectAll().execute()]);
  return () =>
    inTransaction(db, async (trx) => {
      for (const table of [...TABLES].reverse()) await trx.deleteFrom(table).execute();
      for (const [table, rows] of saved) await insertRows(trx, table, rows);
      await beginEpoch(trx, clock.now());
    });
}

const numbersOn = async (phone) =>
  Object.fromEntries((await find(phone)).map((one) => [one.id, one.householdNumber]));

test('after a restore, a lost family is resent and keeps its number', async () => {
  const { server, phone, colleague } = await startField();
  const second = await colleague();
  const monday = await enroll(phone);
  await phone.sync();
  const restore = await backUp(server);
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
  const restore = await backUp(server);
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
  const restore = await backUp(server);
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
