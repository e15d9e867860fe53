import { expect, test } from 'vitest';
import { editHead, enroll, find, startField, verdicts } from '@/testing/field';
import { startPhone } from '@/testing/phone';

async function startWithMove() {
  const field = await startField();
  const { server, phone } = field;
  const household = await enroll(phone);
  await phone.sync();
  const move = async () =>
    server.call('POST', `/households/${household.id}/move`, {
      token: await server.token('supervisor'),
      body: { kebeleId: server.kebeleIds[1] },
    });
  return { ...field, household, move };
}

test("a household that moves away leaves the phone, and the phone's earlier edit reaches it", async () => {
  const { server, phone, household, move } = await startWithMove();
  await editHead(phone, household, { phone: '0911000000' });
  server.clock.advance(60_000);
  await move();
  await phone.sync();
  expect(await verdicts(phone)).toEqual(['synced', 'synced']);
  expect(await find(phone, '', server.kebeleIds)).toEqual([]);
  expect(await find(await startPhone(server, 'officer2'))).toMatchObject([
    { members: [{ phone: '0911000000' }] },
  ]);
});

test("a household that moves between a user's own kebeles stays", async () => {
  const { server, move } = await startWithMove();
  const phone = await startPhone(server, 'supervisor');
  await move();
  await phone.sync();
  expect(await find(phone)).toMatchObject([{ kebeleId: server.kebeleIds[1] }]);
});

test("an officer who moves with a household sees a colleague's later edit, not their own old one", async () => {
  const { server, phone, household, move, supervisor } = await startWithMove();
  await editHead(phone, household, { phone: '0911000000' });
  server.clock.advance(60_000);
  await move();
  await (await supervisor()).assign(phone.userId, [server.kebeleIds[1]]);
  await phone.sync();
  const other = await startPhone(server, 'officer2');
  await editHead(other, household, { phone: '0922000000' });
  await other.sync();
  await phone.sync();
  expect(await find(phone)).toMatchObject([{ members: [{ phone: '0922000000' }] }]);
});
