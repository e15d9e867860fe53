import { saveIndigentEntries } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { startField } from '../../testing/field';
import { eraseWork } from '../account/eraseWork';
import { readIndigentList, searchFamilies } from './indigentList';

async function fieldWithList() {
  const field = await startField();
  const { server, phone } = field;
  const entries = server.kebeleIds.map((kebeleId, index) => ({
    reference: `L-${index + 1}`,
    kebeleId,
    headName: 'ፀሐይ በቀለ',
    village: 'Wenz Dar',
  }));
  await saveIndigentEntries(server.db, server.period, entries);
  await phone.sync();
  const list = (place = 0) => readIndigentList(phone, server.period.id, server.kebeleIds[place]);
  return { ...field, list };
}

test("the list follows the officer's kebeles, and stays through idle syncs", async () => {
  const { server, phone, supervisor, list } = await fieldWithList();
  await phone.sync();
  expect([await list(0), await list(1)]).toMatchObject([[{ reference: 'L-1' }], []]);
  await (await supervisor()).assign(server.userIds.officer, [server.kebeleIds[1]]);
  await phone.sync();
  expect([await list(0), await list(1)]).toMatchObject([[], [{ reference: 'L-2' }]]);
});

test('the list leaves the phone at sign-out, and when the account is closed', async () => {
  const { server, phone, supervisor, list } = await fieldWithList();
  await eraseWork(phone);
  expect(await list()).toBeNull();
  await phone.sync();
  expect(await list()).toHaveLength(1);
  await (await supervisor()).deactivateOfficer(server.userIds.officer);
  await phone.sync();
  expect(await list()).toBeNull();
});

test('a family is found by reference, village or name in either script', async () => {
  const families = await (await fieldWithList()).list();
  const found = (typed) => searchFamilies(families, typed).length;
  expect(['', 'l-1', 'wenz', 'Tsehay', 'L-2', 'Almaz'].map(found)).toEqual([1, 1, 1, 1, 0, 0]);
});
