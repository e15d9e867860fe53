import { createHmac, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cbhi/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { readInstallation } from '../db';
import { startTestServer, takeSnapshot } from '../testing';
import { enrollment, fetchHousehold, itemNow } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise, unacceptedCash } from '../testing/sync';

let server, enrolled;
beforeEach(async () => {
  server = await startTestServer();
  enrolled = enrollment(server, { receiptNumber: 'R-1' });
  await pushAs(server, 'officer', enrolled);
});
afterEach(() => server.close());

const send = async (...items) => outcomesOf(await pushAs(server, 'officer', ...items));
const household = async () => fetchHousehold(server, await server.token('officer'), 'H-000001');
const payment = (receiptNumber, amount = '250.00') =>
  itemNow(server, 'pay', randomUUID(), {
    membershipId: enrolled.payload.membership.id,
    receiptNumber,
    amount,
  });
/** Sends an item, and returns it as its phone would resend it after a restore. */
const acknowledged = async (username, item) => {
  const [{ ack }] = await pushAs(server, username, item);
  return { ...item, ack };
};

describe('an id that was used before', () => {
  test('replays for the same content, however it is spelt', async () => {
    const reversed = (_, value) =>
      value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
    const copy = { ...JSON.parse(JSON.stringify(enrolled), reversed), resend: 4 };
    expect(await pushAs(server, 'officer', copy)).toMatchObject([{ householdNumber: 'H-000001' }]);
  });

  test('fails for other content, and the first result stays', async () => {
    const accepted = payment('R-2');
    const refused = payment('R-1');
    const held = enrollment(server, { capturedAt: 0 });
    const discard = itemNow(server, 'discard', randomUUID(), {});
    const waiting = { ...payment('R-4'), after: held.id };
    const firsts = [enrolled, accepted, refused, held, waiting, discard];
    const outcomes = ['synced', 'synced', 'receipt_used', 'held_clock', 'blocked', 'synced'];
    const others = firsts.map(({ id }) => ({ ...payment('R-3'), id }));
    const changed = others.map(() => 'item_changed');
    expect(await send(...firsts, ...others)).toEqual([...outcomes, ...changed]);
    expect(await send(...others, ...firsts)).toEqual([...changed, ...outcomes]);
    expect((await household()).memberships[0].premiumPaid).toBe('500.00');
  });

  test('with other cash shows that cash to the supervisor, once', async () => {
    const other = { ...enrollment(server, { receiptNumber: 'R-7' }), id: enrolled.id };
    expect(await send(other, other, enrolled)).toEqual(['item_changed', 'item_changed', 'synced']);
    await send(other);
    const { body } = await supervise(server, 'GET', '/checks?kind=item_changed');
    expect(body.checks).toMatchObject([{ amount: '250.00', reference: 'R-7' }]);
  });
});

describe('after a restore', () => {
  const edit = (changes, more = {}) =>
    itemNow(server, 'updateHousehold', enrolled.recordId, { changes, ...more });

  test.each([0, MINUTE_MS])('edits %i ms apart keep their first order', async (apart) => {
    const restore = await takeSnapshot(server);
    const first = await acknowledged(
      'officer',
      edit({ village: { to: 'Wrong' }, cardNumber: { to: 'C-1' } }),
    );
    server.clock.advance(apart);
    const second = await acknowledged('supervisor', edit({ village: { to: 'Right' } }));
    for (const time of [1, 2]) {
      await restore();
      await pushAs(server, 'supervisor', second);
      expect(await send(first)).toEqual(['synced']);
      expect(await household(), `restore ${time}`).toMatchObject({
        village: 'Right',
        cardNumber: 'C-1',
      });
    }
  });

  test('edits that release 1.0 acknowledged keep the order of their arrival', async () => {
    const { secret } = await readInstallation(server.db);
    const [first, second] = ['Wrong', 'Right'].map((to, index) => {
      const item = edit({ village: { to } });
      const { id, table, op, recordId, payload } = item;
      const claim = `.${(server.clock.now() + index).toString(36)}`;
      const signed = [claim, server.userIds.officer, id, table, op, recordId, payload];
      const mac = createHmac('sha256', secret).update(JSON.stringify(signed)).digest('base64url');
      return { ...item, ack: `${claim}.${mac.slice(0, 16)}` };
    });
    expect(await send(second, first)).toEqual(['synced', 'synced']);
    expect((await household()).village).toBe('Right');
  });

  test('a resent edit does not undo one that was made since', async () => {
    const restore = await takeSnapshot(server);
    const rename = (to) =>
      itemNow(server, 'updateMember', enrolled.payload.members[0].id, {
        changes: { fullName: { to } },
      });
    const lost = await acknowledged('officer', rename('Almaz Old'));
    await restore();
    server.clock.advance(MINUTE_MS);
    await pushAs(server, 'supervisor', rename('Almaz New'));
    await send(lost);
    expect((await household()).members[0].fullName).toBe('Almaz New');
  });

  test('a held edit that gave way gives way again', async () => {
    const restore = await takeSnapshot(server);
    const changes = { village: { from: 'Gote 2', to: 'Stale' } };
    const held = edit(changes, { capturedAt: '2001-01-01T00:00:00Z' });
    await send(held);
    const winner = await acknowledged('supervisor', edit({ village: { to: 'Right' } }));
    server.clock.advance(MINUTE_MS);
    await decide(server, held);
    const loser = await acknowledged('officer', held);
    await restore();
    await send(loser);
    await pushAs(server, 'supervisor', winner);
    expect((await household()).village).toBe('Right');
  });

  test('a payment on a voided receipt returns once the void is repeated', async () => {
    const restore = await takeSnapshot(server);
    const path = `/payments/${enrolled.payload.membership.payment.id}/void`;
    const voidFirst = () => supervise(server, 'POST', path, { reason: 'Wrong amount' });
    await voidFirst();
    const again = await acknowledged('officer', payment('R-1', '260.00'));
    await restore();
    expect(await send(again)).toEqual(['receipt_used']);
    expect(await unacceptedCash(server)).toMatchObject([{ amount: '260.00' }]);
    await voidFirst();
    expect(await send(again)).toEqual(['synced']);
    expect((await household()).memberships[0].premiumPaid).toBe('260.00');
    expect(await unacceptedCash(server)).toEqual([]);
  });

  test('a renewal in the place of a cancelled membership returns in the same way', async () => {
    const restore = await takeSnapshot(server);
    const path = `/memberships/${enrolled.payload.membership.id}/cancel`;
    const cancel = () => supervise(server, 'POST', path, { reason: 'Wrong type' });
    await cancel();
    const terms = { periodId: server.period.id, periodVersion: 1, type: 'paying' };
    const renewal = await acknowledged(
      'officer',
      itemNow(server, 'renew', randomUUID(), { householdId: enrolled.recordId, ...terms }),
    );
    await restore();
    expect(await send(renewal)).toEqual(['already_enrolled']);
    await cancel();
    expect(await send(renewal)).toEqual(['synced']);
  });
});
