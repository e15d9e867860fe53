import { expect, test, vi } from 'vitest';
import { enroll, startField } from '@/testing/field';
import { openCorrection } from './enrollmentDraft';

vi.mock('@/platform/photos', () => ({}));
vi.mock('@/platform/log', () => ({}));

test('a resumed correction keeps its changes, and does not pass for an unchanged one', async () => {
  const { phone } = await startField();
  await enroll(phone);
  const [{ id }] = await phone.queue();
  const first = await openCorrection(phone, id);
  expect(first.uncorrected).toBe(first.store.getState().draft);
  await first.store.getState().update({ village: 'Wenz Dar' });

  const resumed = await openCorrection(phone, id);
  expect(resumed.store.getState().draft.village).toBe('Wenz Dar');
  expect(resumed.uncorrected).toBeUndefined();
});

test("correcting one enrollment leaves another's waiting correction alone", async () => {
  const { phone } = await startField();
  await enroll(phone);
  await enroll(phone);
  const ids = (await phone.queue()).map(({ id }) => id);
  for (const id of ids)
    await (await openCorrection(phone, id)).store.getState().update({ village: id });
  for (const id of ids)
    expect((await openCorrection(phone, id)).store.getState().draft.village).toBe(id);
});
