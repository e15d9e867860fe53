import { accountOf, addisDay, DAY_MS, membershipStatus, sumOf } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { editHead, enroll, find, startField, verdicts } from '@/testing/field';
import {
  childInput,
  enrollmentInput,
  indigentInput,
  memberInput,
  payingInput,
} from '@/testing/phone';
import { addDependent } from '../capture/addDependent';
import { enrollHousehold } from '../capture/enrollHousehold';
import { recordPayment } from '../capture/recordPayment';
import { renewMembership } from '../capture/renewMembership';
import { withdrawItem } from '../capture/withdrawItem';
import { listNotices } from '../database/notices';
import { receivedOn } from '../../testing/cash';
import { readCashBook } from '../queries/cashBook';
import { listQueue, viewEntry } from '../queries/queue';

const cashIn = (totals) => sumOf(totals.rows, (row) => row.cash);
const paidWith = (receiptNumber) => ({ membership: payingInput({ receiptNumber }) });

test('one used receipt among 40 fails alone, and is corrected after the window', async () => {
  const { server, phone, kebeleId, colleague, supervisor } = await startField();
  const other = await colleague();
  await enroll(other, paidWith('a 2'));
  await other.sync();
  const inputs = Array.from({ length: 40 }, (_, n) => enrollmentInput(kebeleId, paidWith(`A${n}`)));
  for (const input of inputs) await enrollHousehold(phone, input);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(
    inputs.map((_, n) => (n === 2 ? 'receipt_used' : 'synced')),
  );

  const office = await supervisor();
  await office.savePeriod({ ...server.period, status: 'closed' }, server.period);
  server.clock.advance(2 * DAY_MS);
  await phone.sync();
  await expect(enroll(phone)).rejects.toThrow('window_closed');
  const [refused] = await listQueue(phone);
  await enrollHousehold(phone, { ...inputs[2], ...paidWith('B2') }, { corrects: refused.id });
  await phone.sync();

  expect(await verdicts(phone)).toEqual(Array(40).fill('synced'));
  const totals = await office.readTotals(server.period.id);
  expect([cashIn(totals), totals.unacceptedCash]).toEqual([41 * 25_000, []]);
});

test('two renewals of one household make one membership and lose no cash', async () => {
  const { server, phone, colleague, supervisor } = await startField();
  const { id: householdId, memberships } = await enroll(phone, { membership: indigentInput() });
  await phone.sync();
  const office = await supervisor();
  await office.cancelMembership(memberships[0].id, 'Not on the indigent list');
  await phone.sync();
  const second = await colleague();
  for (const each of [phone, second])
    await renewMembership(each, { householdId, membership: payingInput() });
  await phone.sync();
  await second.sync();

  const [refused] = await second.queue();
  expect(refused).toMatchObject({ state: 'failed', error: 'already_enrolled' });
  const before = await office.readTotals(server.period.id);
  expect(before.unacceptedCash).toMatchObject([{ amount: 25_000 }]);
  const { movablePayment } = await viewEntry(second, refused.id);
  await recordPayment(second, movablePayment, { corrects: refused.id });
  await second.sync();

  const [household] = await find(second);
  const live = household.memberships.filter((one) => one.cancelReason === null);
  expect(live.map((one) => accountOf(household, one))).toMatchObject([
    { premiumPaid: 50_000, owedBack: 25_000 },
  ]);
  const after = await office.readTotals(server.period.id);
  expect([cashIn(after), after.unacceptedCash]).toEqual([50_000, []]);
  expect(await receivedOn(second, addisDay(server.clock.now()))).toBe(25_000);
});

test("the server's premium wins, and the officer is told", async () => {
  const { server, phone, colleague } = await startField();
  const children = Array.from({ length: 3 }, () => childInput());
  const members = [memberInput(), ...children];
  const { id: householdId } = await enroll(phone, {
    members,
    membership: payingInput({ amount: 100 }),
  });
  await phone.sync();
  const second = await colleague();
  for (const each of [second, phone])
    await addDependent(each, { householdId, member: childInput() });
  await second.sync();
  await phone.sync();

  expect(await listNotices(phone)).toMatchObject([
    { householdId, differences: [{ field: 'premiumDue', from: 25_000, to: 30_000 }] },
  ]);
  const [household] = await find(phone);
  const { memberships } = household;
  expect(accountOf(household, memberships[0]).price.total).toBe(30_000);
  expect(membershipStatus(household, memberships[0], addisDay(server.clock.now()))).toBe(
    'pending_payment',
  );
});

test('the last edit to arrive wins field by field, and both values are logged', async () => {
  const { server, phone, colleague } = await startField();
  const household = await enroll(phone);
  await phone.sync();
  const second = await colleague();
  await editHead(second, household, { phone: '0922000000' });
  server.clock.advance(60_000);
  await editHead(phone, household, { phone: '0911000000', fullName: 'Abebaw Kebede' });
  for (const each of [phone, second, phone]) await each.sync();

  expect(await find(phone)).toMatchObject([
    { members: [{ phone: '0922000000', fullName: 'Abebaw Kebede' }] },
  ]);
  expect(await find(second)).toEqual(await find(phone));
  const log = server.db.selectFrom('changeLog').selectAll().where('field', '=', 'phone');
  expect(await log.orderBy('newValue').execute()).toMatchObject([
    { userId: phone.userId, oldValue: null, newValue: '0911000000' },
    { userId: second.userId, oldValue: '0911000000', newValue: '0922000000' },
  ]);
});

test('a discarded item leaves the phone, and its cash stays in view of the supervisor', async () => {
  const { server, phone, colleague, supervisor } = await startField();
  const other = await colleague();
  await enroll(other, paidWith('A1'));
  await other.sync();
  const household = await enroll(phone, paidWith('A1'));
  await editHead(phone, household, { phone: '0911000000' });
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['receipt_used', 'blocked']);
  const [refused] = await phone.queue();
  await withdrawItem(phone, refused.id);
  await phone.sync();

  expect(await listQueue(phone)).toEqual([]);
  expect(await find(phone)).toHaveLength(1);
  const { unacceptedCash } = await (await supervisor()).readTotals(server.period.id);
  expect(unacceptedCash).toMatchObject([{ id: refused.id, amount: 25_000, discarded: true }]);
});

test("the day's cash summary equals the server's totals to the santim", async () => {
  const { server, phone, supervisor } = await startField();
  const pay = (household, amount) => ({
    ...payingInput({ amount }),
    householdId: household.id,
    membershipId: household.memberships[0].id,
  });
  const partly = await enroll(phone, { membership: payingInput({ amount: 10_010 }) });
  await recordPayment(phone, pay(partly, 20));
  await enroll(phone, { membership: payingInput({ amount: 25_033 }) });
  await enroll(phone, { membership: indigentInput() });
  const members = [memberInput(), ...Array.from({ length: 4 }, () => childInput())];
  const full = await enroll(phone, { members });
  await addDependent(phone, {
    householdId: full.id,
    member: childInput(),
    payment: pay(full, 5_000),
  });
  const mistaken = await enroll(phone, { membership: payingInput({ amount: 2_507 }) });
  expect(await readCashBook(phone, 10)).toMatchObject({ inHand: 67_570, unaccepted: 67_570 });
  await phone.sync();
  const office = await supervisor();
  await office.voidPayment(mistaken.memberships[0].payments[0].id, 'Wrong amount');
  await phone.sync();

  const { rows } = await office.readTotals(server.period.id);
  expect(rows).toMatchObject([{ cash: 65_063, outstanding: 39_970, voided: 2_507 }]);
  expect(await readCashBook(phone, 10)).toMatchObject({
    inHand: rows[0].cash,
    unaccepted: 0,
  });
});
