import { expect, test } from 'vitest';
import { enroll, startField } from '@/testing/field';
import { memberInput } from '@/testing/phone';
import { updateMember } from './updateMember';

test.each([
  ['a removed photo is not sent', null, 0],
  ['a photo that an edit leaves alone is sent', undefined, 1],
])('%s', async (_, photoUri, stored) => {
  const { phone, server } = await startField();
  const head = memberInput({ photoUri: phone.takePhoto() });
  const { id } = await enroll(phone, { members: [head] });
  await updateMember(phone, { householdId: id, memberId: head.id, details: {}, photoUri });
  await phone.sync();
  expect(await server.db.selectFrom('photos').select('memberId').execute()).toHaveLength(stored);
});
