import { expect, test } from 'vitest';
import { enroll, find, startField, verdicts } from '@/testing/field';
import type { Sql } from '../database/connection';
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

test('a migration may be a function, and what is derived from households is rebuilt after it', async () => {
  const { phone } = await startField();
  await enroll(phone);
  await phone.sync();
  await enroll(phone);
  const rename = async (sql: Sql) => {
    await sql.run(
      "UPDATE households SET base = json_set(base, '$.members[0].fullName', 'Renamed Head')",
    );
  };

  await migrate(phone.db, [...MIGRATIONS, 'DELETE FROM listings; DELETE FROM lookups', rename]);
  expect(await find(phone)).toHaveLength(2);
  expect(await find(phone, 'Renamed')).toHaveLength(1);
});
