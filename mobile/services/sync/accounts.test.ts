import { ApiError, DAY_MS } from '@cbhi/domain';
import { takeSnapshot } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { editHead, enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { memberInput, payingInput, startPhone } from '@/testing/phone';
import { eraseWork } from '../account/eraseWork';
import { withdrawItem } from '../capture/withdrawItem';
import { countQueue, listQueue } from '../queries/queue';
import { readWorkspace } from '../queries/workspace';

test('a moved officer delivers all unsent work before the old kebele leaves', async () => {
  const { server, phone, kebeleId, supervisor } = await startField();
  for (let n = 0; n < 6; n++) await enroll(phone);
  server.clock.advance(DAY_MS);
  await (await supervisor()).assign(phone.userId, [server.kebeleIds[1]]);
  const uninformed = await phone.api.pull(phone.token, kebeleId, '').catch((error) => error);
  expect(uninformed.problem).toBe('not_found');
  expect(await find(phone, '', [kebeleId])).toHaveLength(6);
  await phone.sync();

  expect(await verdicts(phone)).toEqual(Array(6).fill('synced'));
  expect(await find(phone, '', [kebeleId])).toEqual([]);
  expect(await find(await startPhone(server, 'supervisor'))).toHaveLength(6);
  await expect(enroll(phone, { kebeleId })).rejects.toThrow('kebele_not_assigned');
});

test('the photos of that unsent work arrive too', async () => {
  const { server, phone, supervisor } = await startField();
  await enroll(phone, { members: [memberInput({ photoUri: phone.takePhoto() })] });
  server.clock.advance(DAY_MS);
  await (await supervisor()).assign(phone.userId, [server.kebeleIds[1]]);
  await phone.sync();
  expect(await server.db.selectFrom('photos').select('memberId').execute()).toHaveLength(1);
});

test("a deactivated officer's last queue is held, and the supervisor decides on it", async () => {
  const { server, phone, kebeleId, supervisor } = await startField();
  await enroll(phone);
  await phone.sync();
  await enroll(phone);
  await enroll(phone);
  const office = await supervisor();
  await office.deactivateOfficer(phone.userId);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'held_deactivated', 'held_deactivated']);
  expect(await readWorkspace(phone)).toMatchObject({ deactivated: true, kebeles: [] });
  expect(await find(phone, '', [kebeleId])).toHaveLength(2);

  const { items } = await office.listHeldItems();
  await office.decideHeldItem(items[0], { action: 'accept' });
  await office.decideHeldItem(items[1], { action: 'reject', reason: 'No such family' });
  await phone.sync();
  expect(await phone.queue()).toMatchObject([
    { state: 'synced' },
    { state: 'synced', householdNumber: 'H-000002' },
    { state: 'failed', error: 'rejected', note: 'No such family' },
  ]);
  expect(await find(await startPhone(server, 'supervisor'))).toHaveLength(2);
});

test('sign-out erases households, photos and unsynced work, and keeps acknowledgements', async () => {
  const { server, phone } = await startField();
  const accepted = await enroll(phone);
  await phone.sync();
  await enroll(phone, { members: [memberInput({ photoUri: phone.takePhoto() })] });

  expect(await eraseWork(phone)).toBe(true);
  expect([await find(phone), phone.photos.size]).toEqual([[], 0]);
  expect(await verdicts(phone)).toEqual(['synced']);
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await find(phone)).toMatchObject([{ id: accepted.id }]);
});

test('a discard counts as unsent work until the server has heard of it', async () => {
  const { phone, colleague } = await startField();
  const other = await colleague();
  for (const each of [other, phone]) {
    await enroll(each, { membership: payingInput({ receiptNumber: 'A1' }) });
    await each.sync();
  }
  await withdrawItem(phone, (await phone.queue())[0].id);
  const [discard] = await listQueue(phone);
  expect(discard).toMatchObject({ kind: 'discard', state: 'pending' });
  expect(await countQueue(phone)).toMatchObject({ unsynced: 1 });
  await expect(withdrawItem(phone, discard.id)).rejects.toThrow('already_decided');
  await phone.sync();
  expect(await countQueue(phone)).toMatchObject({ unsynced: 0 });
});

test('sign-out keeps accepted work that is waiting to go again after a restore', async () => {
  const { server, phone } = await startField();
  const restore = await takeSnapshot(server);
  await enroll(phone);
  await phone.sync();
  await restore();
  await phone.signIn(await server.session('officer'));
  let requests = 0;
  await syncThrough(phone, (real) => ({
    sync: (token, request) =>
      ++requests === 1 ? real.sync(token, request) : Promise.reject(new ApiError('offline')),
  }));
  await eraseWork(phone);
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await find(phone)).toMatchObject([{ householdNumber: 'H-000001' }]);
});

test('a discarded enrollment takes its held edit with it, once the supervisor has decided', async () => {
  const { phone, colleague, supervisor } = await startField();
  const other = await colleague();
  const membership = payingInput({ receiptNumber: 'A1' });
  await enroll(other, { membership });
  await other.sync();
  const household = await enroll(phone, { membership });
  await phone.sync();
  await editHead(phone, household, { phone: '0911000000' });
  const office = await supervisor();
  await office.deactivateOfficer(phone.userId);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['receipt_used', 'held_deactivated']);

  await withdrawItem(phone, (await phone.queue())[0].id);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'blocked']);
  const [held] = (await office.listHeldItems()).items;
  await office.decideHeldItem(held, { action: 'reject', reason: 'Given up' });
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
});

test.each(['deactivated', 'moved 15 days before'])(
  'the photo of an officer who was %s arrives with work that is accepted after their last sync',
  async (fate) => {
    const { server, phone, supervisor } = await startField();
    await enroll(phone, { members: [memberInput({ photoUri: phone.takePhoto() })] });
    server.clock.advance(DAY_MS);
    const office = await supervisor();
    if (fate === 'deactivated') await office.deactivateOfficer(phone.userId);
    else await office.assign(phone.userId, [server.kebeleIds[1]]);
    server.clock.advance(15 * DAY_MS);
    await phone.sync();
    expect(await phone.queue()).toMatchObject([{ status: 'held' }]);

    await office.decideHeldItem((await office.listHeldItems()).items[0], { action: 'accept' });
    expect(await server.db.selectFrom('photos').select('memberId').execute()).toHaveLength(1);
  },
);
