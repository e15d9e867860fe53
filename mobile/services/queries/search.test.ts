import { expect, test } from 'vitest';
import { enroll, startField } from '@/testing/field';
import { listVillages } from './search';

test('the village just used is suggested before those used more', async () => {
  const { phone, kebeleId } = await startField();
  for (const village of ['Gote 1', 'Gote 2', 'Gote 2', 'Gote 9']) await enroll(phone, { village });
  expect(await listVillages(phone, kebeleId)).toEqual(['Gote 9', 'Gote 2', 'Gote 1']);
});
