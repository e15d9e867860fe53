import { ApiError, MINUTE_MS } from '@cbhi/domain';
import { expect, test } from 'vitest';
import {
  clientAnswered,
  clientOf,
  editHead,
  enroll,
  find,
  losingTheReply,
  startField,
  syncThrough,
  verdicts,
} from '@/testing/field';
import { memberInput } from '@/testing/phone';
import { listNotices } from '../database/notices';
import { viewHousehold } from '../queries/household';
import { countQueue } from '../queries/queue';

const rows = (server, table) => server.db.selectFrom(table).selectAll().execute();

test('a resend after a lost reply makes one household with the same number', async () => {
  const { server, phone } = await startField();
  await enroll(phone);
  await syncThrough(phone, losingTheReply);
  const [{ householdNumber }] = await rows(server, 'households');
  expect(await phone.queue()).toMatchObject([{ state: 'pending' }]);

  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
  expect(await find(phone)).toMatchObject([{ householdNumber }]);
  expect(await rows(server, 'households')).toMatchObject([{ householdNumber }]);
  expect(await rows(server, 'payments')).toHaveLength(1);
});

test('a name corrected after a lost reply arrives, with one change record', async () => {
  const { server, phone } = await startField();
  const household = await enroll(phone);
  await syncThrough(phone, losingTheReply);
  const fullName = 'Abebaw Kebede Tesfaye';
  await editHead(phone, household, { fullName });
  await syncThrough(phone, losingTheReply);
  await phone.sync();

  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
  expect(await find(phone)).toMatchObject([{ members: [{ fullName }] }]);
  expect(await rows(server, 'members')).toMatchObject([{ fullName }]);
  expect(await rows(server, 'changeLog')).toMatchObject([
    { field: 'fullName', oldValue: 'Abebe Kebede Tesfaye', newValue: fullName },
  ]);
});

test('an edit made during a push stays pending and survives the pull', async () => {
  const { server, phone } = await startField();
  const household = await enroll(phone);
  let requests = 0;
  await syncThrough(phone, (real) => ({
    sync: async (token, request) => {
      if (++requests > 1) throw new ApiError('offline');
      const reply = await real.sync(token, request);
      await editHead(phone, household, { phone: '0911234567' });
      return reply;
    },
  }));
  expect(await viewHousehold(phone, household.id)).toMatchObject({
    syncState: 'pending',
    household: { householdNumber: 'H-000001', members: [{ phone: '0911234567' }] },
  });

  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
  expect(await rows(server, 'members')).toMatchObject([{ phone: '0911234567' }]);
  expect(await listNotices(phone)).toEqual([]);
});

test('a family enrolled while news of the closing is still coming down is accepted', async () => {
  const { server, phone, supervisor } = await startField();
  await (await supervisor()).savePeriod({ ...server.period, status: 'closed' }, server.period);
  let requests = 0;
  await syncThrough(phone, (real) => ({
    sync: async (token, request) => {
      const reply = await real.sync(token, request);
      if (++requests > 1) return reply;
      server.clock.advance(20 * MINUTE_MS);
      await enroll(phone);
      return reply;
    },
  }));
  expect(await verdicts(phone)).toEqual(['synced']);
  await expect(enroll(phone)).rejects.toThrow('window_closed');
});

test('a timeout marks nothing as synced and uses no attempt', async () => {
  const { phone } = await startField();
  await enroll(phone);
  const silent = await clientOf(() => {}, 20);
  expect(await syncThrough(phone, () => silent)).toMatchObject({ problem: 'offline' });
  expect(await phone.queue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('an HTML page with status 200 marks nothing as synced', async () => {
  const { phone } = await startField();
  await enroll(phone);
  const portal = await clientAnswered(200, { 'content-type': 'text/html' }, '<h1>Top up</h1>');
  expect(await syncThrough(phone, () => portal)).toMatchObject({ problem: 'bad_reply' });
  expect(await phone.queue()).toMatchObject([{ state: 'pending', error: 'bad_reply' }]);
});

test('results for 8 of 10 items mark only those 8 as synced', async () => {
  const { server, phone } = await startField();
  for (let n = 0; n < 10; n++) await enroll(phone);
  const outcome = await syncThrough(phone, (real) => ({
    sync: async (token, request) => {
      const reply = await real.sync(token, request);
      return { ...reply, results: reply.results.slice(0, 8) };
    },
  }));
  expect(outcome.problem).toBe('bad_reply');
  expect(await verdicts(phone)).toEqual([...Array(8).fill('synced'), 'bad_reply', 'bad_reply']);
  expect(await countQueue(phone)).toMatchObject({ unsynced: 2 });

  await phone.sync();
  expect(await countQueue(phone)).toMatchObject({ unsynced: 0 });
  expect(await rows(server, 'households')).toHaveLength(10);
});

test('a failing or missing photo never holds back the household', async () => {
  const { server, phone } = await startField();
  const [kept, lost] = [phone.takePhoto(), phone.takePhoto()];
  await enroll(phone, { members: [memberInput({ photoUri: kept })] });
  await enroll(phone, { members: [memberInput({ photoUri: lost })] });
  phone.photos.delete(lost);
  const { uploadPhoto } = await clientAnswered(500);
  for (let n = 0; n < 6; n++) await syncThrough(phone, () => ({ uploadPhoto }));

  const numbers = (await find(phone)).map((household) => household.householdNumber);
  expect(numbers.sort()).toEqual(['H-000001', 'H-000002']);
  expect(await countQueue(phone)).toMatchObject({
    unsynced: 0,
    photosWaiting: 1,
    photosMissing: 1,
  });

  await phone.sync({ restart: true });
  expect(await countQueue(phone)).toMatchObject({ photosWaiting: 0, photosMissing: 1 });
  const [photo] = await rows(server, 'photos');
  expect(new Uint8Array(photo.jpeg)).toEqual(phone.photos.get(kept));
});

test('a 413 halves the batch until it fits', async () => {
  const { phone } = await startField();
  for (let n = 0; n < 8; n++) await enroll(phone);
  const strict = await clientAnswered(413);
  const sizes = [];
  await syncThrough(phone, (real) => ({
    sync: (token, request) => {
      sizes.push(request.items.length);
      return (request.items.length > 2 ? strict : real).sync(token, request);
    },
  }));
  expect(sizes).toEqual([8, 4, 2, 2, 2, 2]);
  expect(await verdicts(phone)).toEqual(Array(8).fill('synced'));
});

test('a batch that timed out is halved at the next sync, until all is through', async () => {
  const { phone } = await startField();
  for (let n = 0; n < 8; n++) await enroll(phone);
  const silent = await clientOf(() => {}, 20);
  const sizes = [];
  const weakLink = (real) => ({
    sync: (token, request) => {
      sizes.push(request.items.length);
      return (request.items.length > 2 ? silent : real).sync(token, request);
    },
  });
  for (let n = 0; n < 3; n++) await syncThrough(phone, weakLink);
  expect(sizes).toEqual([8, 4, 2, 2, 2, 2]);
  expect(await verdicts(phone)).toEqual(Array(8).fill('synced'));
  expect(await phone.state()).toMatchObject({ batchSize: 200 });
});

test.each([408, 429])('a %i asks for a wait and uses no attempt', async (status) => {
  const { phone } = await startField();
  await enroll(phone);
  const busy = await clientAnswered(status, { 'retry-after': '30' });
  const outcome = await syncThrough(phone, () => busy);
  expect(outcome).toEqual({ problem: 'rate_limited', retryAfterMs: 30_000 });
  expect(await phone.queue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test.each([404, 401])(
  "a proxy's bare %i uses one try, like any reply that makes no sense",
  async (status) => {
    const { phone } = await startField();
    await enroll(phone);
    const proxy = await clientAnswered(status, {}, 'No');
    expect(await syncThrough(phone, () => proxy)).toMatchObject({ problem: 'bad_reply' });
    expect(await phone.queue()).toMatchObject([{ status: 'sent', attempts: 1 }]);
  },
);

test('items that used their five tries go again as soon as the server answers', async () => {
  const { phone } = await startField();
  await enroll(phone);
  const down = await clientAnswered(503);
  for (let n = 0; n < 5; n++) await syncThrough(phone, () => down);
  expect(await phone.queue()).toMatchObject([{ status: 'undelivered', error: 'server_error' }]);
  await enroll(phone);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
});

test.each(['server_full', 'server_clock'])(
  'a 503 for %s is named, and uses no try',
  async (error) => {
    const { phone } = await startField();
    await enroll(phone);
    const body = JSON.stringify({ error, message: '', serverTime: '2027-01-06T07:00:00Z' });
    const unwell = await clientAnswered(503, {}, body);
    expect(await syncThrough(phone, () => unwell)).toMatchObject({ problem: error });
    expect(await phone.queue()).toMatchObject([{ status: 'sent', attempts: 0 }]);
  },
);
