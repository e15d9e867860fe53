import { expect, test } from 'vitest';
import { find, startField, verdicts } from '@/testing/field';
import { childInput, enrollmentInput, memberInput } from '@/testing/inputs';
import { enrollHousehold } from './enrollHousehold';
import { updateMember } from './updateMember';

test("a correction that drops a member drops their unsent edits, and keeps the others'", async () => {
  const { phone, kebeleId } = await startField();
  const [head, child] = [memberInput(), childInput()];
  const input = enrollmentInput(kebeleId, { members: [head, child] });
  const { id: householdId } = await enrollHousehold(phone, input);
  for (const { id } of [head, child])
    await updateMember(phone, { householdId, memberId: id, details: { phone: '0922000000' } });
  const [enrollment] = await phone.queue();
  await enrollHousehold(phone, { ...input, members: [head] }, { corrects: enrollment.id });

  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
  expect(await find(phone)).toMatchObject([{ members: [{ id: head.id, phone: '0922000000' }] }]);
});
