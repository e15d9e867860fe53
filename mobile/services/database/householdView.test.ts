import { expect, test } from 'vitest';
import { enroll, find, startField } from '@/testing/field';
import { childInput, payingInput } from '@/testing/phone';
import { addDependent } from '../capture/addDependent';
import { recordPayment } from '../capture/recordPayment';
import { withdrawItem } from '../capture/withdrawItem';
import { viewHousehold } from '../queries/household';
import { countedOf } from './householdView';

const receiptsIn = (household) =>
  household.memberships.flatMap((one) => one.payments.map((payment) => payment.receiptNumber));

test('an enrollment counts while unsent, and is listed without cover once held or rejected', async () => {
  const { phone, supervisor } = await startField();
  phone.setClock(0);
  const { id } = await enroll(phone);
  expect((await find(phone))[0].setback).toBeUndefined();

  await phone.sync();
  const [held] = await find(phone);
  expect(held).toMatchObject({ memberships: [{}], setback: { state: 'held' } });
  expect(countedOf(held)).toMatchObject({ id, members: held.members, memberships: [] });

  const office = await supervisor();
  const [item] = (await office.listHeldItems()).items;
  await office.decideHeldItem(item, { action: 'reject', reason: 'No such family' });
  await phone.sync();
  const { household } = await viewHousehold(phone, id);
  expect(household.setback.state).toBe('rejected');
  expect(countedOf(household).memberships).toEqual([]);
});

test('a refused payment does not count, while unsent work beside it does', async () => {
  const { phone, colleague } = await startField();
  const membership = payingInput({ receiptNumber: 'A1', amount: 100 });
  const { id: householdId, memberships } = await enroll(phone, { membership });
  await phone.sync();
  const other = await colleague();
  await enroll(other, { membership: payingInput({ receiptNumber: 'A2' }) });
  await other.sync();
  await recordPayment(phone, {
    householdId,
    membershipId: memberships[0].id,
    receiptNumber: 'A2',
    amount: 24_900,
  });
  await phone.sync();
  await addDependent(phone, { householdId, member: childInput() });

  const { household, unsynced } = await viewHousehold(phone, householdId);
  expect(household.setback.state).toBe('refused');
  expect(receiptsIn(household)).toEqual(['A1', 'A2']);
  expect(receiptsIn(countedOf(household))).toEqual(['A1']);
  expect(countedOf(household).members).toHaveLength(2);

  await withdrawItem(phone, unsynced[0].id);
  expect((await viewHousehold(phone, householdId)).household.setback).toBeUndefined();
});
