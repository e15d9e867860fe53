import { shiftDate } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { enroll, find, startField } from '@/testing/field';
import { childInput, indigentInput, memberInput, payingInput } from '@/testing/inputs';
import { recordPayment } from '../capture/recordPayment';
import { searchHouseholds } from './search';
import { countByVillage } from './workLists';

test('a family owes until it pays or its cover ends, and the counts agree with the lists', async () => {
  const { phone, kebeleId } = await startField();
  const partPaid = () => payingInput({ amount: 10_000 });
  const first = await enroll(phone, { village: 'Gote 2', membership: partPaid() });
  const second = await enroll(phone, { village: 'Gote 1', membership: partPaid() });
  await enroll(phone, { village: 'gote 1' });
  await enroll(phone, { village: 'Gote 1', membership: indigentInput() });
  const { id: membershipId, periodId, coverageEnd } = first.memberships[0]!;
  const list = async (filter: object) => {
    const search = { typed: '', kebeleIds: [kebeleId], limit: 10, ...filter };
    return (await searchHouseholds(phone, search)).households.map(({ id }) => id);
  };

  expect(await list({ owingOn: coverageEnd })).toEqual([second.id, first.id]);
  expect(await list({ owingOn: shiftDate(coverageEnd, 1, 'day') })).toEqual([]);
  expect(await list({ village: 'Gote 1' })).toHaveLength(3);

  const rest = { receiptNumber: 'R-900', amount: 15_000 };
  await recordPayment(phone, { householdId: first.id, membershipId, ...rest });
  expect(await list({ owingOn: coverageEnd })).toEqual([second.id]);
  expect(await countByVillage(phone, kebeleId, periodId, coverageEnd)).toEqual([
    { village: 'Gote 1', all: 3, notRenewed: 0, owing: 1 },
    { village: 'Gote 2', all: 1, notRenewed: 0, owing: 0 },
  ]);
  expect(await countByVillage(phone, kebeleId, 'next year', coverageEnd)).toMatchObject([
    { notRenewed: 3 },
    { notRenewed: 1 },
  ]);
});

test('the words typed must be one person’s, and a head comes before a dependent', async () => {
  const { phone } = await startField();
  const family = (head: string, child: string) =>
    enroll(phone, { members: [memberInput({ fullName: head }), childInput({ fullName: child })] });
  const asChild = await family('Abebe Worku', 'Hirut Tesfaye');
  const asHead = await family('Hirut Tesfaye', 'Dawit Kebede');
  await family('Tesfaye Desta', 'Hirut Mulu');
  expect((await find(phone, 'ሂሩት ተስፋዬ')).map(({ id }) => id)).toEqual([asHead.id, asChild.id]);
});
