import { addisDay, DAY_MS, type Household } from '@cbhi/domain';
import { takeSnapshot } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { enroll, losingTheReply, startField, syncThrough, verdicts } from '../../testing/field';
import { enrollmentInput, indigentInput, payingInput, startPhone } from '../../testing/phone';
import { eraseWork } from '../account/eraseWork';
import { discardLostWork } from '../capture/discardLostWork';
import { noteDroppedCash } from '../capture/discards';
import { enrollHousehold } from '../capture/enrollHousehold';
import { handOver } from '../capture/handOver';
import { recordPayment } from '../capture/recordPayment';
import { recordRefund } from '../capture/recordRefund';
import { withdrawItem } from '../capture/withdrawItem';
import { readCashTotals } from '@/testing/cash';
import { readCashBook, readHandoverSheet } from '../queries/cashBook';
import { countDay, countQueue, viewEntry } from '../queries/queue';

const paying = (receiptNumber, amount = 25_000) => ({
  membership: payingInput({ receiptNumber, amount }),
});
const on = ({ id, memberships }: Household) => ({
  householdId: id,
  membershipId: memberships[0].id,
});
const inHand = async (phone) => (await readCashTotals(phone)).inHand;
const entriesOf = async (phone) => (await readCashBook(phone, 100)).entries;

async function onServer({ server, supervisor }) {
  return (await supervisor()).readCashBook(server.userIds.officer, 100);
}

test('offline work is in the book at once, and a lost reply changes no figure', async () => {
  const field = await startField();
  const { phone } = field;
  const household = await enroll(phone, paying('R-1', 30_000));
  await expect(recordRefund(phone, { ...on(household), amount: 5001 })).rejects.toThrow(
    'refund_too_large',
  );
  await recordRefund(phone, { ...on(household), amount: 5000 });
  await handOver(phone, { amount: 20_000, reference: 'S-1' });
  const totals = { received: 30_000, refunded: 5000, handedOver: 20_000, inHand: 5000 };
  expect(await readCashTotals(phone)).toEqual(totals);
  await syncThrough(phone, losingTheReply);
  expect(await readCashTotals(phone)).toEqual(totals);
  await phone.sync();
  expect(await readCashTotals(phone)).toEqual(totals);
  expect(await onServer(field)).toMatchObject(totals);
  expect((await phone.queue()).map(({ status }) => status)).toEqual(Array(3).fill('archived'));
});

test('the book follows its officer past a reassignment, pruning, a sign-out and to a new phone', async () => {
  const { server, phone, supervisor } = await startField();
  await enroll(phone, paying('R-1'));
  await phone.sync();
  await (await supervisor()).assign(server.userIds.officer, [server.kebeleIds[1]]);
  for (let month = 0; month < 5; month++) {
    server.clock.advance(25 * DAY_MS);
    await phone.signIn(await server.session('officer'));
    await phone.sync();
  }
  expect(await phone.queue()).toEqual([]);
  const book = [{ amount: 25_000, reference: 'R-1', householdNumber: 'H-000001' }];
  expect(await entriesOf(phone)).toMatchObject(book);
  expect(await entriesOf(await startPhone(server))).toMatchObject(book);
  expect(await entriesOf(await startPhone(server, 'officer2'))).toEqual([]);

  await eraseWork(phone);
  expect(await readCashBook(phone, 100)).toMatchObject({ entries: [], complete: false });
  await phone.sync();
  expect(await readCashBook(phone, 100)).toMatchObject({ entries: book, complete: true });
});

test("a supervisor's changes reach the phone with who and why, and a restore undoes them", async () => {
  const { server, phone, supervisor } = await startField();
  const household = await enroll(phone, paying('R-1', 250_000));
  const handoverId = await handOver(phone, { amount: 20_000, reference: 'S-1' });
  await phone.sync();
  const restore = await takeSnapshot(server);
  const office = await supervisor();
  const paymentId = household.memberships[0].payments[0].id;
  await office.correctPayment(paymentId, { amount: 25_000, reason: 'One zero too many' });
  await office.countHandover(handoverId, { counted: 19_000, reason: 'Short' });
  await phone.sync();
  const { inHand: left, changed } = await readCashBook(phone, 100);
  expect(left).toBe(6000);
  expect(changed.flatMap(({ changes }) => changes.map(({ reason }) => reason)).sort()).toEqual([
    'One zero too many',
    'Short',
  ]);

  await restore();
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  expect(await readCashBook(phone, 100)).toMatchObject({ inHand: 230_000, changed: [] });
});

test('a long book arrives in pages, and then a sync brings none of it again', async () => {
  const { server, phone } = await startField();
  for (let family = 0; family < 3; family++) {
    const household = await enroll(phone, paying(`F-${family}`, 100));
    for (let count = 1; count < 100; count++)
      await recordPayment(phone, {
        ...on(household),
        receiptNumber: `R${family}-${count}`,
        amount: 100,
      });
    await phone.sync();
  }
  await enroll(phone, paying('G-1', 100));
  await phone.sync();
  const second = await startPhone(server);
  expect(await readCashBook(second, 10)).toMatchObject({ inHand: 30_100, more: true, gaps: [] });

  const colleague = await startPhone(server, 'officer2');
  await enroll(colleague, paying('H-1'));
  await colleague.sync();
  const sizes = [];
  await syncThrough(second, (real) => ({
    sync: async (token, request) => {
      const reply = await real.sync(token, request);
      sizes.push(JSON.stringify([request, reply]).length);
      return reply;
    },
  }));
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(600);
});

test('deleting unsent work, or dropping its payment, tells the supervisor of the cash', async () => {
  const field = await startField();
  const { phone, kebeleId } = field;
  await enroll(phone, paying('R-1', 100));
  const { id: householdId } = await enroll(phone, paying('R-2', 200));
  const [deleted, edited] = await phone.queue();
  await withdrawItem(phone, deleted.id, 'given_back');
  const indigent = enrollmentInput(kebeleId, { householdId, membership: indigentInput() });
  await noteDroppedCash(phone, edited.id, 'never_taken');
  await enrollHousehold(phone, indigent, { corrects: edited.id });
  expect(await inHand(phone)).toBe(0);
  await phone.sync();
  const { entries, inHand: left } = await onServer(field);
  expect(left).toBe(0);
  expect(entries.map(({ amount, state, fate }) => [amount, state, fate]).sort()).toEqual([
    [100, 'discarded', 'given_back'],
    [200, 'discarded', 'never_taken'],
  ]);
});

test('refused cash names the holder of its receipt, and can be given up from a new phone', async () => {
  const field = await startField();
  const { server, phone } = field;
  const second = await startPhone(server);
  const winner = await enroll(phone, paying('R-12'));
  await enroll(second, paying('r0012', 30_000));
  await phone.sync();
  await second.sync();
  expect(await verdicts(second)).toEqual(['receipt_used']);
  expect(await viewEntry(second, (await second.queue())[0].id)).toMatchObject({
    receiptHolder: winner.members[0].fullName,
    cash: { kind: 'receipt', amount: 30_000 },
  });

  const reinstalled = await startPhone(server);
  expect(await inHand(reinstalled)).toBe(55_000);
  const refused = (await entriesOf(reinstalled)).find(({ state }) => state === 'refused');
  await discardLostWork(reinstalled, refused, 'never_taken');
  expect(await inHand(reinstalled)).toBe(25_000);
  await reinstalled.sync();
  await second.sync();
  const figures = [
    inHand(reinstalled),
    inHand(second),
    onServer(field).then((book) => book.inHand),
  ];
  expect(await Promise.all(figures)).toEqual([25_000, 25_000, 25_000]);
});

test('cash that is put on another record counts once, from when it is entered there', async () => {
  const field = await startField();
  const { phone } = field;
  const right = await enroll(phone, paying('R-1', 10_000));
  await enroll(phone, paying('R-2', 15_000));
  await withdrawItem(phone, (await phone.queue())[1].id, 'other_record');
  expect(await inHand(phone)).toBe(10_000);
  await recordPayment(phone, { ...on(right), receiptNumber: 'R-2', amount: 15_000 });
  await phone.sync();
  const book = await onServer(field);
  expect([await inHand(phone), book.inHand]).toEqual([25_000, 25_000]);
  expect(book.entries).toContainEqual(expect.objectContaining({ fate: 'other_record' }));
});

test("a closed account's cash stays in its book once the supervisor accepts it", async () => {
  const { server, phone, supervisor } = await startField();
  const office = await supervisor();
  await enroll(phone, paying('R-1'));
  await office.deactivateOfficer(server.userIds.officer);
  await phone.sync();
  await office.decideHeldItem((await office.listHeldItems()).items[0], { action: 'accept' });
  await phone.sync();
  expect(await entriesOf(phone)).toMatchObject([{ state: 'recorded', amount: 25_000 }]);
});

test("a closed account's hand-over that is rejected is back in both books", async () => {
  const field = await startField();
  const { server, phone, supervisor } = field;
  const office = await supervisor();
  await enroll(phone, paying('R-1'));
  await phone.sync();
  await handOver(phone, { amount: 25_000, reference: 'S-1' });
  await office.deactivateOfficer(server.userIds.officer);
  await phone.sync();
  const [item] = (await office.listHeldItems()).items;
  await office.decideHeldItem(item, { action: 'reject', reason: 'It never came' });
  await phone.sync();
  expect([await inHand(phone), (await onServer(field)).inHand]).toEqual([25_000, 25_000]);
  await syncThrough(phone, losingTheReply);
  expect(await inHand(phone)).toBe(25_000);
});

test.each([
  ['a restore', false],
  ['a sign-out and a restore', true],
])('refunds and hand-overs count as unsent work, and return once after %s', async (_, signsOut) => {
  const field = await startField();
  const { server, phone } = field;
  const household = await enroll(phone, paying('R-1', 30_000));
  await phone.sync();
  const restore = await takeSnapshot(server);
  await recordRefund(phone, { ...on(household), amount: 5000 });
  await handOver(phone, { amount: 20_000, reference: 'S-1' });
  expect(await countQueue(phone)).toMatchObject({ unsynced: 2 });
  await phone.sync();
  if (signsOut) await eraseWork(phone);

  await restore();
  await phone.signIn(await server.session('officer'));
  await phone.sync();
  const totals = { received: 30_000, refunded: 5000, handedOver: 20_000, inHand: 5000 };
  expect(await readCashTotals(phone)).toEqual(totals);
  expect(await onServer(field)).toMatchObject(totals);
  expect(await countQueue(phone)).toMatchObject({ unsynced: 0 });
});

test('a sheet has what came since the last hand-over, and the book shows skipped receipts', async () => {
  const { server, phone } = await startField();
  const later = (work) => (server.clock.advance(1000), work());
  await later(() => enroll(phone, paying('004101')));
  await later(() => handOver(phone, { amount: 20_000, reference: 'S-1' }));
  await later(() => enroll(phone, paying('004150')));
  await later(() =>
    enroll(phone, { membership: { ...paying('004151').membership, method: 'bank' } }),
  );
  await later(() => handOver(phone, { amount: 29_000, reference: 'S-2' }));
  const { entries, gaps } = await readCashBook(phone, 100);
  expect(gaps).toEqual([{ first: '004102', last: '004149', before: '004150' }]);
  expect(await readHandoverSheet(phone, entries[0])).toMatchObject({
    broughtForward: 5000,
    entries: [{ reference: '004150' }],
    left: 1000,
  });
});

test("Home's counts leave out refused work, and are the same on the officer's other phone", async () => {
  const { server, phone, kebeleId } = await startField();
  const second = await startPhone(server);
  await enroll(phone, paying('R-1'));
  await enroll(second, paying('R-1'));
  await enroll(second, paying('R-2'));
  for (const one of [phone, second, phone]) await one.sync();
  for (const one of [phone, second])
    expect(await countDay(one, kebeleId, addisDay(server.clock.now()))).toMatchObject({ new: 2 });
});
