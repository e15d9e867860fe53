import { randomUUID } from 'node:crypto';
import { addisDay, DAY_MS, toInstant } from '@cbhi/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, takeSnapshot } from '../testing';
import { enrollment, fetchHousehold, itemNow } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise } from '../testing/sync';
import { deactivateUser } from '../users';
import { listOfficersCash } from '.';

let server, enrolled, membershipId, paymentId;
beforeEach(async () => {
  server = await startTestServer();
  enrolled = enrollment(server, { receiptNumber: 'R-1' });
  membershipId = enrolled.payload.membership.id;
  paymentId = enrolled.payload.membership.payment.id;
  await pushAs(server, 'officer', enrolled);
});
afterEach(() => server.close());

const send = async (...items) => outcomesOf(await pushAs(server, 'officer', ...items));
const get = async (path, username = 'officer') =>
  server.call('GET', path, { token: await server.token(username) });
const inHand = async () => (await get('/cash')).body.inHand;
const entries = async () => (await get('/cash/entries')).body.entries;
const shown = async (kind) => (await get(`/checks?kind=${kind}`, 'supervisor')).body.checks;
const payment = (receiptNumber, amount, more = {}) =>
  itemNow(server, 'pay', randomUUID(), { membershipId, receiptNumber, amount, ...more });
const refund = (amount) => itemNow(server, 'refund', randomUUID(), { membershipId, amount });
const handover = (amount, reference = 'S-1') =>
  itemNow(server, 'handover', randomUUID(), { amount, reference });
const correct = (body) => supervise(server, 'POST', `/payments/${paymentId}/correct`, body);

test('in hand is received less refunded and handed over, and may be below zero', async () => {
  await send(payment('R-2', '100.05'), refund('40'), handover('400'));
  expect((await get('/cash')).body).toMatchObject({
    received: '350.05',
    refunded: '40.00',
    handedOver: '400.00',
    inHand: '-89.95',
  });
});

test("a supervisor reads an officer's book, and a colleague cannot", async () => {
  for (const path of ['/cash', '/cash/entries']) {
    const named = `${path}?officer=${server.userIds.officer}`;
    expect((await get(named, 'supervisor')).body.inHand).toBe('250.00');
    expect((await get(named, 'officer2')).status).toBe(403);
    expect((await get(named, 'otherSupervisor')).status).toBe(404);
    expect((await get(path, 'officer2')).body.inHand).toBe('0.00');
  }
});

test('a bank payment counts for the family and is shown, but is in nobody’s hand', async () => {
  await send(payment('R-2', '70', { method: 'bank' }), payment('R-2', '9', { method: 'bank' }));
  expect(await inHand()).toBe('250.00');
  expect(await shown('bank_payment')).toMatchObject([
    { amount: '70.00', reference: 'R-2', households: [{ number: 'H-000001' }] },
  ]);
});

test('a refund that two phones each paid out counts twice, and is shown', async () => {
  await send(payment('R-2', '50'), refund('50'));
  expect(await shown('over_refund')).toEqual([]);
  expect(await send(refund('50'))).toEqual(['synced']);
  expect(await inHand()).toBe('200.00');
  expect(await shown('over_refund')).toMatchObject([{ amount: '50.00' }]);
});

describe('work that is not accepted', () => {
  test('counts whether it is refused, held, rejected, blocked or unreadable', async () => {
    const held = enrollment(server, { capturedAt: 0 });
    const results = await send(
      payment('R-1', '1'),
      held,
      { ...payment('R-3', '2'), after: held.id },
      payment('R-4', '4', { membershipId: 'none' }),
      payment('R-5', '8', { tip: true }),
    );
    expect(results).toEqual([
      'receipt_used',
      'held_clock',
      'blocked',
      'invalid_item',
      'unsupported',
    ]);
    expect(await inHand()).toBe('515.00');
    await decide(server, held, { action: 'reject', reason: 'Unknown family' });
    expect(await inHand()).toBe('515.00');
  });

  test('counts once through its corrections, and under a second item id', async () => {
    const refused = payment('R-1', '10');
    const mended = { ...payment('R-2', '10'), recordId: refused.recordId, replaces: refused.id };
    await send(refused, mended, { ...mended, id: randomUUID(), replaces: undefined });
    await send({ ...payment('R-3', '10'), replaces: refused.id });
    expect(await inHand()).toBe('260.00');
  });

  test('names its household only to an officer of that kebele', async () => {
    await send(payment('R-1', '5'));
    expect((await entries()).map((entry) => entry.householdNumber)).toEqual([
      'H-000001',
      'H-000001',
    ]);
    await pushAs(server, 'officer2', payment('R-9', '5'));
    const { body } = await get('/cash/entries', 'officer2');
    expect(body.entries).toHaveLength(1);
    expect(JSON.stringify(body)).not.toContain('H-000001');
  });

  test('leaves the book with a discard, which is shown with or without its answer', async () => {
    const [silent, answered, unseen] = ['1', '2', '4'].map((amount) => payment('R-1', amount));
    const discard = ({ id, recordId, payload: { amount, capturedAt: at } }, fate) =>
      itemNow(server, 'discard', id, { cash: { id: recordId, kind: 'receipt', amount, at, fate } });
    await send(silent, answered);
    await send(
      itemNow(server, 'discard', silent.id, {}),
      discard(answered, 'given_back'),
      discard(unseen, 'never_taken'),
    );
    expect(await inHand()).toBe('250.00');
    const listed = await shown('discarded_cash');
    expect(listed.map(({ amount, fate }) => [amount, fate]).sort()).toEqual([
      ['1.00', undefined],
      ['2.00', 'given_back'],
      ['4.00', 'never_taken'],
    ]);
  });

  test('that waits is told so once another phone has given it up', async () => {
    const waiting = { ...payment('R-2', '1'), after: randomUUID() };
    await send(waiting, itemNow(server, 'discard', waiting.id, {}));
    expect(await send({ ...waiting, resend: 1 })).toEqual(['already_decided']);
  });

  test('a discard cannot take accepted cash out of the book', async () => {
    const at = toInstant(server.clock.now());
    const cash = { id: paymentId, kind: 'receipt', amount: '250', at, fate: 'given_back' };
    await send(itemNow(server, 'discard', enrolled.id, { cash }));
    expect(await entries()).toMatchObject([{ state: 'recorded' }]);
  });
});

describe('a hand-over', () => {
  const count = ({ recordId }, body) =>
    supervise(server, 'POST', `/handovers/${recordId}/confirm`, body);

  test('needs an amount and a reference, and is taken once', async () => {
    const item = handover('100');
    const again = { ...item, id: randomUUID() };
    expect(await send(item, item, again)).toEqual(['synced', 'synced', 'id_in_use']);
    expect(await inHand()).toBe('150.00');
    expect(await send(handover('0'), handover('1', ' '))).toEqual([
      'amount_required',
      'reference_required',
    ]);
  });

  test('is confirmed, and a different count returns the difference with who and why', async () => {
    const item = handover('250');
    server.clock.advance(1000);
    await send(item);
    expect((await count(item, {})).status).toBe(200);
    expect((await count(item, {})).status).toBe(409);
    expect((await count(item, { counted: '200' })).body.error).toBe('reason_required');
    await count(item, { counted: '200', reason: 'One note short' });
    expect(await inHand()).toBe('50.00');
    expect((await entries()).find(({ kind }) => kind === 'handover').changes).toMatchObject([
      { what: 'confirmed', by: expect.stringMatching(/\w/) },
      { what: 'amount', from: '250.00', to: '200.00', reason: 'One note short' },
    ]);
  });

  test('from a closed account is held, and counts meanwhile', async () => {
    const token = await server.token('officer');
    await deactivateUser(server.db, server.userIds.officer, server.clock.now());
    const item = handover('250');
    const { body } = await server.call('POST', '/sync', { token, body: { items: [item] } });
    expect(outcomesOf(body.results)).toEqual(['held_deactivated']);
    const read = async () =>
      (await get(`/cash/entries?officer=${server.userIds.officer}`, 'supervisor')).body;
    expect(await read()).toMatchObject({ inHand: '0.00', unconfirmed: [] });
    await decide(server, item);
    expect(await read()).toMatchObject({ inHand: '0.00', unconfirmed: [{ id: item.recordId }] });
  });

  test('comes back after a restore', async () => {
    const restore = await takeSnapshot(server);
    const item = handover('250');
    const [{ ack }] = await pushAs(server, 'officer', item);
    await restore();
    expect(await inHand()).toBe('250.00');
    expect(await send({ ...item, ack })).toEqual(['synced']);
    expect(await inHand()).toBe('0.00');
  });
});

describe('a correction', () => {
  test('keeps the collector and the day, frees the old receipt, and is in the book', async () => {
    const [{ at }] = await entries();
    server.clock.advance(2 * DAY_MS);
    await correct({ amount: '25', receiptNumber: 'R-7', reason: 'Typing slip' });
    expect(await entries()).toMatchObject([
      {
        at,
        amount: '25.00',
        reference: 'R-7',
        changes: [
          { what: 'amount', from: '250.00', to: '25.00', reason: 'Typing slip' },
          { what: 'receiptNumber', from: 'R-1', to: 'R-7' },
        ],
      },
    ]);
    const household = await fetchHousehold(server, await server.token('officer'), 'H-000001');
    expect(household.memberships[0].status).toBe('pending_payment');
    expect(await send(payment('r007', '1'), payment('R-1', '1'))).toEqual([
      'receipt_used',
      'synced',
    ]);
  });

  test('is refused for a used or wordless receipt, nothing, no reason, or a void', async () => {
    await send(payment('R-2', '1'));
    const reason = 'Slip';
    const errorOf = async (body) => (await correct(body)).body.error;
    expect(await errorOf({ receiptNumber: 'r02', reason })).toBe('receipt_used');
    expect(await errorOf({ receiptNumber: 'abc', reason })).toBe('receipt_needs_digit');
    expect(await errorOf({ amount: '0', reason })).toBe('amount_required');
    expect(await errorOf({ amount: '1', reason: ' ' })).toBe('reason_required');
    expect(await errorOf({ reason })).toBe('invalid_request');
    await supervise(server, 'POST', `/payments/${paymentId}/void`, { reason: 'Never paid' });
    expect(await errorOf({ amount: '1', reason })).toBe('already_decided');
    expect(await inHand()).toBe('1.00');
  });
});

test("the supervisor's list has each officer's sum, its age and a range of days", async () => {
  server.clock.advance(3 * DAY_MS);
  const later = toInstant(server.clock.now());
  await send(payment('R-2', '60'), payment('R-2', '5'), handover('260'));
  const { officers } = (await get('/cash/officers', 'supervisor')).body;
  const own = ({ officerId }) => officerId === server.userIds.officer;
  expect(officers).toHaveLength(2);
  expect(officers.find(own)).toMatchObject({
    inHand: '55.00',
    unconfirmed: '260.00',
    inHandSince: later,
    lastSyncAt: later,
  });
  const day = addisDay(server.clock.now());
  const ofDay = await listOfficersCash(server.db, server.schemeId, { from: day, to: day });
  expect(ofDay.find(own)).toMatchObject({ received: 6500, handedOver: 26000 });
});
