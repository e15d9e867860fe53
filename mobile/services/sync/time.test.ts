import { addisDay, DAY_MS, MINUTE_MS, startOfAddisDay, readClock } from '@cbhi/domain';
import { paidEnrollmentItem } from '@cbhi/domain/testing';
import { afterEach, expect, test, vi } from 'vitest';
import { editHead, enroll, find, startField, verdicts } from '@/testing/field';
import { memberInput } from '@/testing/phone';
import { readWorkspace } from '../queries/workspace';

afterEach(() => vi.unstubAllEnvs());

const WRONG_CLOCKS = ['1970-01-01', '2035-01-06'];

test.each(WRONG_CLOCKS)('work under a clock at %s reaches the supervisor', async (day) => {
  const { server, phone, colleague, supervisor } = await startField();
  phone.setClock(Date.parse(day));
  expect(await readWorkspace(phone)).toMatchObject({
    today: addisDay(server.clock.now()),
    clock: { warning: true, uncertain: true, sessionExpired: false },
  });
  const household = await enroll(phone);
  await editHead(phone, household, { phone: '0911000000' });
  await phone.sync();
  expect((await verdicts(phone))[0]).toBe('held_clock');
  expect(readClock((await phone.state()).clock, phone.phoneTime())).toMatchObject({
    uncertain: false,
    now: server.clock.now(),
  });

  const office = await supervisor();
  for (let round = 0; round < 2; round++) {
    for (const item of (await office.listHeldItems()).items)
      await office.decideHeldItem(item, { action: 'accept' });
    await phone.sync();
  }
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);

  const second = await colleague();
  await editHead(second, household, { phone: '0922000000' });
  await second.sync();
  await phone.sync();
  expect(await find(phone)).toMatchObject([{ members: [{ phone: '0922000000' }] }]);
});

test('a held edit that is accepted late does not undo a later one', async () => {
  const { server, phone, colleague, supervisor } = await startField();
  const household = await enroll(phone);
  await phone.sync();
  const second = await colleague();
  phone.setClock(Date.parse('2035-01-06'));
  await editHead(phone, household, { phone: '0911000000', fullName: 'Abebaw Kebede' });
  await phone.sync();
  server.clock.advance(DAY_MS);
  await editHead(second, household, { phone: '0922000000' });
  await second.sync();
  const office = await supervisor();
  await office.decideHeldItem((await office.listHeldItems()).items[0], { action: 'accept' });
  await phone.sync();
  expect(await find(phone)).toMatchObject([
    { members: [{ phone: '0922000000', fullName: 'Abebaw Kebede' }] },
  ]);
  const log = server.db.selectFrom('changeLog').selectAll().where('oldValue', '=', '0911000000');
  expect(await log.execute()).toMatchObject([{ field: 'phone', newValue: '0922000000' }]);
});

test('winding the clock back reopens no window', async () => {
  const { server, phone } = await startField();
  const insideWindow = server.clock.now();
  server.clock.advance(32 * DAY_MS);
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  for (const time of [insideWindow, 0]) {
    phone.setClock(time);
    await expect(enroll(phone)).rejects.toThrow('window_closed');
  }
});

test.each(['Africa/Addis_Ababa', 'America/Los_Angeles'])(
  'a birth date entered in %s is the same after three syncs',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const { server, phone } = await startField();
    const household = await enroll(phone, {
      members: [memberInput({ dateOfBirth: '1990-01-01' })],
    });
    for (const digit of [1, 2, 3]) {
      await editHead(phone, household, { phone: `091100000${digit}` });
      await phone.sync();
    }
    const members = [{ dateOfBirth: '1990-01-01', phone: '0911000003' }];
    expect(await find(phone)).toMatchObject([{ members }]);
    const { body } = await server.call('GET', '/households/H-000001', { token: phone.token });
    expect(body).toMatchObject({ household: { members } });
  },
);

test('at 01:00 in Addis Ababa after the last day, both sides say closed', async () => {
  const { server, phone, kebeleId } = await startField();
  const { period, clock } = server;
  clock.set(startOfAddisDay(period.windowEnd) + DAY_MS - MINUTE_MS);
  await phone.signIn(await server.session('officer'));
  await enroll(phone);
  clock.set(Date.parse(`${period.windowEnd}T22:00:00Z`));
  await expect(enroll(phone)).rejects.toThrow('window_closed');

  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
  const terms = { newId: phone.newId, kebeleId, period, receiptNumber: 'A1' };
  const items = [paidEnrollmentItem({ ...terms, capturedAt: clock.now() })];
  const { results } = await phone.api.sync(phone.token, { items });
  expect(results).toMatchObject([{ error: 'window_closed' }]);
});
