import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@cbhi/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, takeSnapshot } from '../testing';
import { enrollment, itemNow, push } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise } from '../testing/sync';

let server, token, enrolled, memberId;
beforeEach(async () => {
  server = await startTestServer();
  token = await server.token('officer');
  enrolled = enrollment(server, { receiptNumber: 'R-1' });
  memberId = enrolled.payload.members[0].id;
});
afterEach(() => server.close());

const upload = (mark, { as = token, ack = '', member = memberId } = {}) =>
  server.call('PUT', `/photos/${member}${ack && `?ack=${ack}`}`, {
    token: as,
    body: Buffer.from([0xff, 0xd8, 0xff, mark]),
    headers: { 'content-type': 'image/jpeg' },
  });
const marksIn = async (table = 'photos') =>
  (await server.db.selectFrom(table).select('jpeg').execute()).map(({ jpeg }) => jpeg[3]);

test('after a restore, a resent photo does not replace a later one', async () => {
  await push(server, token, [enrolled]);
  const restore = await takeSnapshot(server);
  const first = (await upload(1)).body.ack;
  const second = (await upload(2, { as: await server.token('supervisor') })).body.ack;
  await restore();
  token = await server.token('officer');
  await upload(2, { as: await server.token('supervisor'), ack: second });
  expect((await upload(1, { ack: first })).status).toBe(200);
  expect(await marksIn()).toEqual([2]);
  await upload(3, { ack: first });
  expect(await marksIn()).toEqual([3]);
});

describe.each([
  [
    'deactivated',
    () => supervise(server, 'POST', `/officers/${server.userIds.officer}/deactivate`, {}),
  ],
  [
    'moved 15 days ago',
    async () => {
      const body = { userId: server.userIds.officer, kebeleIds: [server.kebeleIds[1]] };
      await supervise(server, 'PUT', '/assignments', body);
      server.clock.advance(15 * DAY_MS);
    },
  ],
])('the photo of an officer who was %s', (_, leave) => {
  const sendHeld = async (item) =>
    expect(outcomesOf(await push(server, token, [item]))[0]).toMatch(/^held_/);

  test('waits with its held item, and arrives when that is accepted', async () => {
    await leave();
    await sendHeld(enrolled);
    expect((await upload(1)).status).toBe(200);
    expect(await marksIn()).toEqual([]);
    await decide(server, enrolled);
    expect([await marksIn(), await marksIn('waitingPhotos')]).toEqual([[1], []]);
  });

  test('may come after its item was accepted, once', async () => {
    await leave();
    await sendHeld(enrolled);
    await decide(server, enrolled);
    await upload(1);
    await upload(2);
    expect(await marksIn()).toEqual([1]);
  });

  test('replaces a member’s photo only if its edit is accepted', async () => {
    await push(server, token, [enrolled]);
    await upload(1);
    const edit = itemNow(server, 'updateMember', memberId, { changes: { sex: { to: 'M' } } });
    server.clock.advance(MINUTE_MS);
    await leave();
    await sendHeld(edit);
    expect((await upload(2)).body.ack).toBeUndefined();
    expect(await marksIn()).toEqual([1]);
    await decide(server, edit);
    expect(await marksIn()).toEqual([2]);
  });

  test('is refused for a member that none of their work is about', async () => {
    await pushAs(server, 'supervisor', enrolled);
    await leave();
    expect((await upload(1)).status).toBe(404);
    expect((await upload(1, { member: randomUUID() })).status).toBe(404);
  });
});

test('a waiting photo outlives a correction of its item, but not a discard', async () => {
  const other = enrollment(server, { receiptNumber: 'R-1' });
  await push(server, token, [enrollment(server, { receiptNumber: 'R-1' })]);
  for (const [mark, item] of [enrolled, other].entries()) {
    item.payload.timeUncertain = true;
    await push(server, token, [item]);
    await upload(mark, { member: item.payload.members[0].id });
    expect((await decide(server, item)).body.error).toBe('receipt_used');
  }
  const correction = { ...structuredClone(enrolled), id: randomUUID(), replaces: enrolled.id };
  correction.payload.membership.payment.receiptNumber = 'R-2';
  await push(server, token, [correction, itemNow(server, 'discard', other.id, {})]);
  expect([await marksIn(), await marksIn('waitingPhotos')]).toEqual([[0], []]);
});
