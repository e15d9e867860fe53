import { addisDay, DAY_MS, HOUR_MS, toInstant } from '@cbhi/domain';
import { takeSnapshot } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { memberInput, startPhone } from '@/testing/phone';
import { noteTimeSeen } from '../account/noteTimeSeen';
import { receivedOn } from '../../testing/cash';
import { findPossibleDuplicates } from '../queries/checks';
import { readWorkspace } from '../queries/workspace';

function telling(time, clockDoubted = undefined) {
  return (real) => ({
    sync: async (token, request) => ({
      ...(await real.sync(token, request)),
      serverTime: toInstant(time),
      clockDoubted,
    }),
  });
}

async function acceptHeld(office) {
  for (const item of (await office.listHeldItems()).items)
    await office.decideHeldItem(item, { action: 'accept' });
}

test.each([730, -730])(
  'a server clock %i days off prunes nothing that a restore needs',
  async (days) => {
    const { server, phone } = await startField();
    const restore = await takeSnapshot(server);
    await enroll(phone);
    const wrong = telling(server.clock.now() + days * DAY_MS);
    await (days < 0 ? syncThrough(phone, wrong) : phone.sync());
    for (let n = 0; n < 5; n++) await syncThrough(phone, wrong);
    await phone.sync();
    await restore();
    await phone.signIn(await server.session('officer'));
    await phone.sync();
    expect(await find(await startPhone(server, 'supervisor'))).toHaveLength(1);
  },
);

test('accepted items leave the phone after 90 days of syncs', async () => {
  const { server, phone } = await startField();
  await enroll(phone);
  const kept = [];
  for (let week = 0; week <= 13; week++) {
    await phone.signIn(await server.session('officer'));
    await phone.sync();
    kept.push((await phone.queue()).length);
    server.clock.advance(7 * DAY_MS);
  }
  expect(kept).toEqual([...Array(13).fill(1), 0]);
});

test('a time that the server itself doubts is not learnt', async () => {
  const { server, phone } = await startField();
  await syncThrough(phone, telling(server.clock.now() + 730 * DAY_MS, true));
  expect(await readWorkspace(phone)).toMatchObject({
    today: addisDay(server.clock.now()),
    clock: { warning: false },
  });
});

test.each([3, 8])(
  'after a clock %i days ahead is corrected, work goes on and cash counts once',
  async (days) => {
    const { server, phone, supervisor } = await startField();
    const today = addisDay(server.clock.now());
    phone.clockError = days * DAY_MS;
    await noteTimeSeen(phone);
    const wrongDay = (await readWorkspace(phone)).today;
    await enroll(phone);
    server.clock.advance(HOUR_MS);
    phone.clockError = 0;
    expect(await readWorkspace(phone)).toMatchObject({
      today,
      clock: { uncertain: true, sessionExpired: false },
    });
    await enroll(phone);
    await phone.sync();
    expect(await verdicts(phone)).toEqual(['held_clock', 'held_clock']);

    await acceptHeld(await supervisor());
    await phone.sync();
    expect(await receivedOn(phone, today)).toBe(50_000);
    expect(await receivedOn(phone, wrongDay)).toBe(0);
  },
);

test('setting the clock back into a window that has closed buys no accepted work', async () => {
  const { server, phone, supervisor } = await startField();
  const lastDay = server.clock.now();
  await (
    await supervisor()
  ).savePeriod({ ...server.period, windowEnd: addisDay(lastDay) }, server.period);
  await phone.sync();
  server.clock.advance(2 * DAY_MS);
  await noteTimeSeen(phone);
  await expect(enroll(phone)).rejects.toThrow('window_closed');
  phone.setClock(lastDay + HOUR_MS);
  await enroll(phone);
  await enroll(phone);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['held_clock', 'held_clock']);
});

test('a phone whose clock has fallen to 1970 asks for a sign-in after seven days', async () => {
  const { server, phone } = await startField();
  const expired = [];
  phone.setClock(0);
  for (let day = 0; day <= 7; day++) {
    await noteTimeSeen(phone);
    expired.push((await readWorkspace(phone)).clock.sessionExpired);
    server.clock.advance(DAY_MS);
  }
  expect(expired).toEqual([...Array(7).fill(false), true]);
  await phone.signIn(await server.session('officer'));
  expect((await readWorkspace(phone)).clock.sessionExpired).toBe(false);
});

test('a clock at 1970 does not narrow the search for someone whose age is an estimate', async () => {
  const { phone, kebeleId } = await startField();
  const aged = (dateOfBirth) => memberInput({ dateOfBirth, dobEstimated: true });
  await enroll(phone, { members: [aged('1960-07-01')] });
  phone.setClock(0);
  const { today } = await readWorkspace(phone);
  const found = await findPossibleDuplicates(phone, kebeleId, [aged('1966-07-01')], today);
  expect(found).toHaveLength(1);
});

test('reading the workspace writes nothing', async () => {
  const { server, phone } = await startField();
  server.clock.advance(DAY_MS);
  await phone.db.read((sql) => sql.script('PRAGMA query_only = ON'));
  expect(await readWorkspace(phone)).toMatchObject({ today: addisDay(server.clock.now()) });
});
