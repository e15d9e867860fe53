import { proposeReceipt } from '@cbhi/domain';
import { expect, test, vi } from 'vitest';
import { openEnrollment } from '@/stores/enrollmentDraft';
import { enroll, startField } from '@/testing/field';
import { payingInput } from '@/testing/phone';
import { listRecentReceipts } from '../queries/proposals';
import { withdrawItem } from './withdrawItem';

vi.mock('@/platform/photos', () => ({}));
vi.mock('@/platform/log', () => ({}));

const enrollOn = (phone, receiptNumber) =>
  enroll(phone, { membership: payingInput({ receiptNumber }) });
const proposalOn = async (phone) => proposeReceipt(await listRecentReceipts(phone));

test.each([
  ['given_back', 'R-0014'],
  ['other_record', 'R-0013'],
  ['never_taken', 'R-0013'],
])('after work on R-0013 is deleted as %s, %s is proposed', async (fate, proposed) => {
  const { phone } = await startField();
  await enrollOn(phone, 'R-0012');
  await enrollOn(phone, 'R-0013');
  await withdrawItem(phone, (await phone.queue())[1].id, fate);
  expect(await proposalOn(phone)).toBe(proposed);
});

test("a discarded draft's receipt is not proposed again, and can still be typed", async () => {
  const { phone, kebeleId } = await startField();
  await enrollOn(phone, 'R-0012');
  const { store } = await openEnrollment(phone, 'enrollment', kebeleId);
  await store.getState().update({ cash: { receiptNumber: 'R-0013', amount: null } });
  await store.getState().discard();
  expect(await proposalOn(phone)).toBe('R-0014');
  expect((await enrollOn(phone, 'R-0013')).memberships[0].payments).toHaveLength(1);
});
