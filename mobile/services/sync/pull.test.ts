import { addisDay, ApiError, DAY_MS, LIMITS, shiftDate } from '@cbhi/domain';
import { createSamplePeople, paidEnrollmentItem } from '@cbhi/domain/testing';
import { expect, test } from 'vitest';
import { enroll, find, startField, syncThrough, verdicts } from '@/testing/field';
import { memberInput, payingInput, Phone, startPhone } from '@/testing/phone';
import { renewMembership } from '../capture/renewMembership';
import { readWorkspace } from '../queries/workspace';

test('a broken first pull of 2,000 households resumes, and each arrives once', async () => {
  const { server, phone: first, kebeleId } = await startField();
  const { now } = server.clock;
  const terms = { newId: first.newId, kebeleId, period: server.period, capturedAt: now() };
  const people = createSamplePeople(1, addisDay(now()));
  for (let sent = 0; sent < 2000; sent += LIMITS.batchItems) {
    const items = Array.from({ length: LIMITS.batchItems }, (_, n) =>
      paidEnrollmentItem({ ...terms, receiptNumber: `A${sent + n}`, head: people.household(1)[0] }),
    );
    await first.api.sync(first.token, { items });
  }
  const phone = await Phone.open({
    session: await server.session('officer'),
    now,
    api: server.url,
  });
  const arrived = [];
  const line = (works) => (real) => ({
    sync: async (token, request) => {
      const reply = await real.sync(token, request);
      arrived.push(...(reply.pages ?? []).flatMap((page) => page.households.households.id));
      return reply;
    },
    pull: async (...request) => {
      if (!works) throw new ApiError('network_error');
      const page = await real.pull(...request);
      arrived.push(...page.households.households.id);
      return page;
    },
  });

  expect(await syncThrough(phone, line(false))).toMatchObject({ problem: 'network_error' });
  expect(await find(phone)).toHaveLength(arrived.length);
  const { pulls } = await readWorkspace(phone);
  expect(pulls[kebeleId]).toMatchObject({ complete: false, remaining: 2000 - arrived.length });

  await syncThrough(phone, line(true));
  expect([arrived.length, (await find(phone)).length]).toEqual([2000, 2000]);
  expect((await readWorkspace(phone)).pulls[kebeleId]).toMatchObject({ complete: true });
});

test('the reply to an enrollment carries back only the members that the server changed', async () => {
  const { phone, colleague } = await startField();
  await enroll(phone, { members: [memberInput({ fullName: 'Almaz Tesfaye' })] });
  await enroll(phone, { members: [memberInput({ fullName: 'Hirut  Bekele' })] });
  const pages = [];
  await syncThrough(phone, (real) => ({
    sync: async (...request) => {
      const reply = await real.sync(...request);
      pages.push(...reply.pages);
      return reply;
    },
  }));
  expect(pages.flatMap((page) => page.households.members.fullName)).toEqual(['Hirut Bekele']);
  expect(await find(phone)).toEqual(await find(await colleague()));
});

test.each(['ጸሀይ', 'Tsehay', '+251 91 123 4567'])(
  'a search for %s finds ፀሐይ on another phone',
  async (typed) => {
    const { phone, colleague } = await startField();
    await enroll(phone);
    const members = [memberInput({ fullName: 'ፀሐይ ገብሩ', sex: 'F', phone: '0911234567' })];
    const { id } = await enroll(phone, { members });
    await phone.sync();
    expect(await find(await colleague(), typed)).toMatchObject([{ id }]);
  },
);

test('next year, another phone finds and renews a family by its T- number', async () => {
  const { server, phone, supervisor } = await startField();
  const { id, temporaryNumber } = await enroll(phone);
  await enroll(phone);
  await phone.sync();
  server.clock.advance(365 * DAY_MS);
  const days = ['windowStart', 'windowEnd', 'coverageStart', 'coverageEnd'];
  const nextYear = days.map((day) => [day, shiftDate(server.period[day], 1, 'year')]);
  await (await supervisor()).savePeriod({ ...server.period, ...Object.fromEntries(nextYear) });

  const other = await startPhone(server);
  expect(await find(other, temporaryNumber)).toMatchObject([{ id, householdNumber: 'H-000001' }]);
  await renewMembership(other, { householdId: id, membership: payingInput() });
  await other.sync();
  expect(await verdicts(other)).toEqual(['synced']);
  const { body } = await server.call('GET', `/households/${temporaryNumber}`, {
    token: other.token,
  });
  expect(body.household.memberships.map(({ kind }) => kind)).toEqual(['new', 'renewal']);
});
