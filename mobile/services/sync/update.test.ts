import { expect, test } from 'vitest';
import { enroll, find, startField, verdicts } from '@/testing/field';
import { migrate, MIGRATIONS } from '../database/migrations';

test('a failed migration rolls back, and 12 pending items still sync', async () => {
  const { phone } = await startField();
  for (let n = 0; n < 12; n++) await enroll(phone);
  const before = await phone.queue();
  const update = [...MIGRATIONS, 'DELETE FROM queue', 'DROP TABLE households; DROP TABLE missing'];

  await expect(migrate(phone.db, update)).rejects.toThrow('no such table');
  expect(await phone.queue()).toEqual(before);
  expect(await find(phone)).toHaveLength(12);
  await migrate(phone.db);
  await phone.sync();
  expect(await verdicts(phone)).toEqual(Array(12).fill('synced'));
});
