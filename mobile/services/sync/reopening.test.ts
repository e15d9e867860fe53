import { addisDay, DAY_MS } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { enroll, find, losingTheReply, startField, syncThrough, verdicts } from '@/testing/field';
import { payingInput, startPhone } from '@/testing/phone';
import { withdrawItem } from '../capture/withdrawItem';
import { readCashTotals } from '@/testing/cash';

async function inHand(server, phone) {
  const { body } = await server.call('GET', '/cash', { token: await server.token('officer') });
  return { server: body.inHand, phone: (await readCashTotals(phone)).inHand / 100 };
}

/** The phone knows of the rejection, and not yet that it has been reopened. */
async function reopened() {
  const { server, phone, supervisor } = await startField();
  phone.setClock(0);
  await enroll(phone, { membership: payingInput({ receiptNumber: '0101' }) });
  await phone.sync();
  const office = await supervisor();
  const [item] = (await office.listHeldItems()).items;
  await office.decideHeldItem(item, { action: 'reject', reason: 'No such family' });
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['rejected']);
  await office.decideHeldItem(item, { action: 'reopen' });
  return { server, phone, office, item };
}

test('reopened work is held again once its phone has synced, and can then be accepted', async () => {
  const { server, phone, office, item } = await reopened();
  expect(await office.decideHeldItems([item], { action: 'accept' })).toEqual(['held_reopened']);
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ status: 'held', error: 'held_clock', note: null }]);
  await office.decideHeldItem(item, { action: 'accept' });
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
  expect(await inHand(server, phone)).toEqual({ server: '250.00', phone: 250 });
});

test('it cannot be discarded while the server may hold it again', async () => {
  const { phone, item } = await reopened();
  await syncThrough(phone, losingTheReply);
  expect((await find(phone))[0].setback.state).toBe('rejected');
  await expect(withdrawItem(phone, item.id, 'given_back')).rejects.toThrow();
});

test('work that was discarded and entered again meanwhile counts once', async () => {
  const { server, phone, office, item } = await reopened();
  await withdrawItem(phone, item.id, 'other_record');
  await enroll(phone, { membership: payingInput({ receiptNumber: '0101' }) });
  await phone.sync();
  expect((await office.listHeldItems()).items).toEqual([]);
  expect(await office.decideHeldItems([item], { action: 'reopen' })).toEqual(['already_decided']);
  expect(await find(phone)).toHaveLength(1);
  expect(await inHand(server, phone)).toEqual({ server: '250.00', phone: 250 });
});

test('work whose cash was given back is not accepted, though a delayed request holds it again', async () => {
  const { server, phone, office, item } = await reopened();
  const [{ item: copy }] = await phone.queue();
  await withdrawItem(phone, item.id, 'given_back');
  await server.call('POST', '/sync', {
    token: phone.token,
    body: { items: [{ ...copy, resend: 1 }] },
  });
  await phone.sync();
  expect(await office.decideHeldItems([item], { action: 'accept' })).toEqual(['held_discarded']);
  await office.decideHeldItem(item, { action: 'reject', reason: 'Given back' });
  await phone.sync();
  expect(await find(phone)).toEqual([]);
  expect(await inHand(server, phone)).toEqual({ server: '0.00', phone: 0 });
});

test('work that is accepted without its phone reaches that phone as accepted', async () => {
  const { server, phone, office, item } = await reopened();
  await office.decideHeldItem(item, { action: 'accept', withoutPhone: true });
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
  expect(await inHand(server, phone)).toEqual({ server: '250.00', phone: 250 });
});

test('if that phone had given the cash back, the supervisor is told, and a void mends it', async () => {
  const { server, phone, office, item } = await reopened();
  await withdrawItem(phone, item.id, 'given_back');
  await office.decideHeldItem(item, { action: 'accept', withoutPhone: true });
  await phone.sync();
  expect((await office.listChecks()).checks).toMatchObject([
    { kind: 'discarded_accepted', amount: 25_000, fate: 'given_back', households: [{}] },
  ]);
  const [{ memberships }] = await find(phone);
  await office.voidPayment(memberships[0].payments[0].id, 'Given back');
  await phone.sync();
  expect(await inHand(server, phone)).toEqual({ server: '0.00', phone: 0 });
});

test("the manual's way to enter a lost phone's receipts after the window", async () => {
  const { server, phone: lost, supervisor } = await startField();
  const receipt = { membership: payingInput({ receiptNumber: '0101' }) };
  await enroll(lost, receipt);
  server.clock.advance(50 * DAY_MS);
  const office = await supervisor();
  const ended = await office.savePeriod({ ...server.period, status: 'closed' }, server.period);
  const phone = await startPhone(server);
  await expect(enroll(phone, receipt)).rejects.toThrow('window_closed');

  const windowEnd = addisDay(server.clock.now());
  const open = await office.savePeriod({ ...ended, status: 'open', windowEnd }, ended);
  await phone.sync();
  await enroll(phone, receipt);
  await phone.sync();
  await office.savePeriod(ended, open);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced']);
  expect(await inHand(server, phone)).toEqual({ server: '250.00', phone: 250 });

  // The lost phone turns up after all.
  await lost.signIn(await server.session('officer'));
  await lost.sync();
  const { items } = await office.listHeldItems();
  await office.decideHeldItems(items, { action: 'reject', reason: 'Entered from paper' });
  await lost.sync();
  await withdrawItem(lost, items[0].id, 'never_taken');
  await lost.sync();
  expect(await inHand(server, lost)).toEqual({ server: '250.00', phone: 250 });
  expect(await find(lost)).toHaveLength(1);
});

test('an earlier reply that comes again does not make it discardable', async () => {
  const { phone, office, item } = await reopened();
  await office.decideHeldItem(item, { action: 'reject', reason: 'No such family' });
  let earlier;
  const repeating = (real) => ({
    sync: async (token, request) => {
      const reply = await real.sync(token, request);
      return (earlier ??= reply);
    },
  });
  await syncThrough(phone, repeating);
  expect(await verdicts(phone)).toEqual(['rejected']);
  await office.decideHeldItem(item, { action: 'reopen' });
  await syncThrough(phone, repeating);
  await expect(withdrawItem(phone, item.id, 'given_back')).rejects.toThrow();
  await phone.sync();
  expect(await phone.queue()).toMatchObject([{ status: 'held' }]);
});
