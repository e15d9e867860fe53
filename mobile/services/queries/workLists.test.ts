import { shiftDate } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { enroll, find, startField } from '@/testing/field';
import { childInput, indigentInput, memberInput, payingInput } from '@/testing/inputs';
import { recordPayment } from '../capture/recordPayment';
import { removeMember } from '../capture/removeMember';
import { restoreMember } from '../capture/restoreMember';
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

test('a closed household is still found, and is on no work list until it reopens', async () => {
  const { phone, kebeleId } = await startField();
  const { id, members, memberships } = await enroll(phone, {
    membership: payingInput({ amount: 10_000 }),
  });
  const head = { householdId: id, memberId: members[0].id };
  const counts = () => countByVillage(phone, kebeleId, 'next year', memberships[0].coverageEnd);
  await removeMember(phone, { ...head, reason: 'moved' });
  expect(await counts()).toMatchObject([{ all: 1, notRenewed: 0, owing: 0 }]);
  await phone.sync();
  expect(await counts()).toMatchObject([{ all: 1, notRenewed: 0, owing: 0 }]);
  expect(await find(phone, 'Abebe')).toMatchObject([{ id }]);
  await restoreMember(phone, head);
  expect(await counts()).toMatchObject([{ all: 1, notRenewed: 1, owing: 1 }]);
});

test('a household that was split off needs no renewal for the year whose cover it brought', async () => {
  const { server, phone, kebeleId } = await startField();
  const members = [memberInput(), childInput({ dateOfBirth: '2000-01-01' })];
  const { id } = await enroll(phone, { members });
  await phone.sync();
  await server.call('POST', `/households/${id}/transfer`, {
    token: await server.token('supervisor'),
    body: { members: [{ memberId: members[1].id, relationship: 'head' }] },
  });
  await phone.sync();
  const counts = (periodId) => countByVillage(phone, kebeleId, periodId, server.period.coverageEnd);
  expect(await counts(server.period.id)).toMatchObject([{ all: 2, notRenewed: 0 }]);
  expect(await counts('next year')).toMatchObject([{ notRenewed: 2 }]);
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
