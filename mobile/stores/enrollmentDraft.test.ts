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
