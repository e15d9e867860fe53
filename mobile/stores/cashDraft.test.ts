import { expect, test, vi } from 'vitest';
import { newCashDraft } from '@/forms/cashDraft';
import { amountOf, EMPTY_CASH, EMPTY_TYPE, withReceipt } from '@/forms/membershipForm';
import { listWaitingDrafts, needsAttention } from '@/forms/waitingDrafts';
import { recordPayment } from '@/services/capture/recordPayment';
import { renewMembership } from '@/services/capture/renewMembership';
import { readSubject } from '@/services/queries/subject';
import { enroll, startField } from '@/testing/field';
import { payingInput } from '@/testing/phone';
import { openCashDraft } from './cashDraft';

vi.mock('@/platform/photos', () => ({}));
vi.mock('@/platform/log', () => ({}));

const written = (receipt) => withReceipt(EMPTY_CASH, receipt, 150_00);

/** A synced household that owes 150 birr. */
async function start() {
  const field = await startField();
  const { phone, server } = field;
  const enrollOwing = () => enroll(phone, { membership: payingInput({ amount: 100_00 }) });
  const household = await enrollOwing();
  await phone.sync();
  const open = async (kind, id = household.id, name?: string) => {
    const fresh = newCashDraft(kind, await readSubject(phone, id), server.period.id);
    return (await openCashDraft(phone, fresh, name)).getState();
  };
  const waiting = async () => (await listWaitingDrafts(phone)).filter(needsAttention);
  const office = await field.supervisor();
  const cancel = async () => {
    await office.cancelMembership(household.memberships[0].id, 'Entered in error');
    await phone.sync();
  };
  return { ...field, office, household, enrollOwing, open, waiting, cancel };
}

test('a payment is kept once changed, and no longer once the change is undone', async () => {
  const { open, waiting } = await start();
  const form = await open('pay');
  expect(await waiting()).toEqual([]);
  await form.update({ cash: written('P-7') });
  expect(await waiting()).toMatchObject([{ kind: 'pay', receiptNumber: 'P-7', amount: 150_00 }]);
  await form.update({ cash: written('') });
  expect(await waiting()).toEqual([]);
});

test('the draft goes with a save, and outlasts one that is refused', async () => {
  const { phone, household, open, waiting } = await start();
  const { name, update, finish } = await open('pay');
  await update({ cash: written('P-7') });
  const [{ id: membershipId, payments }] = household.memberships;
  const pay = (receiptNumber) => {
    const input = { householdId: household.id, membershipId, receiptNumber, amount: 150_00 };
    return finish(() => recordPayment(phone, input, { draft: name }));
  };
  await expect(pay(payments[0].receiptNumber)).rejects.toMatchObject({ problem: 'receipt_used' });
  expect(await waiting()).toHaveLength(1);
  await pay('P-7');
  expect(await waiting()).toEqual([]);
});

test('a renewal that came second goes on as a payment of the same amount', async () => {
  const { phone, household, open, waiting, cancel, colleague } = await start();
  await cancel();
  await (await open('renew')).update({ cash: written('P-7') });
  expect(await waiting()).toMatchObject([{ kind: 'renew', canResume: true }]);
  const other = await colleague();
  const renewal = { householdId: household.id, membership: payingInput() };
  const { memberships } = await renewMembership(other, renewal);
  await other.sync();
  await phone.sync();
  expect(await waiting()).toMatchObject([
    { kind: 'pay', membershipId: memberships[1].id, canResume: true },
  ]);
  expect(amountOf((await open('pay')).draft.cash, 0)).toBe(150_00);
});

test('a renewal that came second with no receipt is let go', async () => {
  const { phone, household, open, waiting, cancel } = await start();
  await cancel();
  await (await open('renew')).update({ membership: { ...EMPTY_TYPE, type: 'indigent' } });
  expect(await waiting()).toHaveLength(1);
  await renewMembership(phone, { householdId: household.id, membership: payingInput() });
  expect(await waiting()).toEqual([]);
  expect((await open('pay')).blank).toBe(true);
});

test('a payment whose membership is cancelled lapses, and a renewal takes up its receipt', async () => {
  const { open, waiting, cancel } = await start();
  await (await open('pay')).update({ cash: written('P-7') });
  await cancel();
  expect(await waiting()).toMatchObject([{ canResume: false, onPhone: true }]);
  expect((await open('renew')).draft.cash.receiptNumber).toBe('P-7');
});

test('a payment whose household has moved away lapses under the head’s name', async () => {
  const { server, phone, office, household, open, waiting } = await start();
  await (await open('pay')).update({ cash: written('P-7') });
  await office.moveHousehold(household.id, server.kebeleIds[1]);
  await phone.sync();
  expect(await waiting()).toMatchObject([
    { fullName: 'Abebe Kebede Tesfaye', canResume: false, onPhone: false },
  ]);
});

test('after a merge, the drafts of both records open on the one that is kept', async () => {
  const { phone, office, household, enrollOwing, open, waiting } = await start();
  const twin = await enrollOwing();
  await phone.sync();
  await (await open('pay')).update({ cash: written('P-7') });
  await (await open('pay', twin.id)).update({ cash: written('P-8') });
  const [flag] = (await office.listFlags()).flags;
  await office.resolveFlag(flag.id, { action: 'merge', keepMemberId: household.members[0].id });
  await phone.sync();

  const drafts = await waiting();
  expect(drafts.map(({ householdId }) => householdId)).toEqual([household.id, household.id]);
  for (const { name, receiptNumber } of drafts)
    expect((await open('pay', household.id, name)).draft.cash.receiptNumber).toBe(receiptNumber);
});

test.each([
  ['no cash', { receiptNumber: '', amount: 0 }, 'P-7'],
  ['cash', { amount: 100_00 }, ''],
])(
  'the correction of a renewal with %s, which then syncs, leaves only a receipt that is in no book',
  async (_carried, cash, left) => {
    const { server, phone, household, open, waiting, cancel } = await start();
    await cancel();
    await renewMembership(phone, { householdId: household.id, membership: payingInput(cash) });
    const { id } = (await phone.queue()).find(({ kind }) => kind === 'renew');
    const subject = await readSubject(phone, household.id, id);
    const form = await openCashDraft(phone, newCashDraft('renew', subject, server.period.id));
    await form.getState().update({ cash: written('P-7') });
    expect(await waiting()).toMatchObject([{ kind: 'renew', corrects: id, canResume: true }]);
    await phone.sync();
    expect(await waiting()).toHaveLength(left ? 1 : 0);
    expect((await open('pay')).draft).toMatchObject({
      corrects: null,
      cash: { receiptNumber: left },
    });
  },
);
