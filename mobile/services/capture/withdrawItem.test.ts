import { expect, test } from 'vitest';
import { enroll, startField } from '@/testing/field';
import { memberInput } from '@/testing/phone';
import { readPhotos } from '../database/photos';
import { addDependent } from './addDependent';
import { withdrawItem } from './withdrawItem';

test("a withdrawn dependent's photo is not kept or sent", async () => {
  const { phone } = await startField();
  const { id } = await enroll(phone);
  const member = memberInput({ relationship: 'other', photoUri: phone.takePhoto() });
  await addDependent(phone, { householdId: id, member });
  await withdrawItem(phone, (await phone.queue())[1].id);
  expect(await phone.db.read((sql) => readPhotos(sql, id))).toEqual([]);
});
