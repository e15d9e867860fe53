import { expect, test } from 'vitest';
import { changeHead } from '../../services/capture/changeHead';
import { enrollHousehold } from '../../services/capture/enrollHousehold';
import { removeMember } from '../../services/capture/removeMember';
import { withdrawItem } from '../../services/capture/withdrawItem';
import { readIndigentList } from '../../services/queries/indigentList';
import { indigentInput } from '../phone';
import { expectAgreement } from './compare';
import { Office } from './office';
import { Officer, ownName, pays, santim } from './officer';
import { FILES } from './people';
import * as sheet from './sheet';

function tariff([household, extra], [townHousehold, townExtra], fee) {
  const amounts = (one, more) => ({
    premiumPerHousehold: santim(one),
    premiumPerExtraMember: santim(more),
  });
  return {
    ...amounts(household, extra),
    bands: [{ name: 'Town', ...amounts(townHousehold, townExtra) }],
    registrationFee: santim(fee),
    extraRule: 'core_family',
    includedMembers: 5,
    status: 'open',
  };
}

test('over two years, phones, reports, exports and clinics agree with the sheet', async () => {
  // The coordinator sets up.
  const office = await Office.open('2027-01-05', FILES);
  await office.cbhi('import kebeles kebeles.csv');
  await office.cbhi('users add mulugeta --name Mulugeta --role supervisor --kebele K1');
  await office.cbhi('users add hirut --name Hirut --kebele K1 K2');
  await office.cbhi('users add dawit --name Dawit --kebele K1 K2');
  await office.serve();
  const register =
    'import households register.csv --woreda K1 --calendar ethiopian --covered-until 2027-03-09';
  expect(await office.cbhi(register)).toContain('Imported 3 households');
  expect(await office.cbhi(`${register} --places places.csv`)).toContain('Already imported: 3');
  office.clinicKey = (await office.cbhi('keys add clinic --woreda K1')).trim();

  const hirut = await Officer.start(office, 'hirut');
  const dawit = await Officer.start(office, 'dawit');
  const agreeWith = (page) => expectAgreement(office, [hirut, dawit], page);
  const meetOn = async (day) => {
    office.today = day;
    await office.signInSupervisor('mulugeta');
    await hirut.sync();
    await dawit.sync();
  };

  await office.signInSupervisor('mulugeta');
  const first = await office.supervisor.savePeriod({
    ...tariff([1260, 300], [1710, 400], 40),
    windowStart: '2027-01-09',
    windowEnd: '2027-02-20',
    coverageStart: '2027-03-10',
    coverageEnd: '2028-03-09',
  });
  await office.cbhi(`import indigent indigent-1.csv --period ${first.id}`);
  await meetOn('2027-01-09');

  // Five days offline. Abebe leaves out his mother, and Solomon pays part.
  office.today = '2027-01-10';
  await hirut.renew('Abebe', pays(1260, 'R-1001'), 'Workitu');
  await hirut.renew('Fatuma', indigentInput('01-1'));
  await hirut.renew('Lemma', pays(1560, 'R-1002'));
  await hirut.enroll('Ambo Mesk', 'Kassa Mulu', pays(1300, 'R-1003'));
  await hirut.enroll('Ambo Mesk', 'Tesfaye Genet Bontu', pays(1300, 'R-1004'));
  await hirut.enroll('Ambo Mesk', 'Solomon', pays(500, 'R-1005'));
  // Girma pays the bank, Tesfaye's family pays again in town, and Dawit mistypes a receipt.
  office.today = '2027-01-12';
  await dawit.renew('Girma', pays(1710, 'R-2001', { band: 'Town', method: 'bank' }));
  await dawit.enroll('Merawi', 'Zewditu Meron', indigentInput('02-1'));
  await dawit.enroll('Merawi', 'Tesfaye Genet Bontu', pays(1300, 'R-2002'));
  const jemal = await dawit.enroll('Merawi', 'Jemal Sofia', pays(1750, 'r1004', { band: 'Town' }));
  await meetOn('2027-01-14');
  await agreeWith(sheet.AFTER_THE_FIRST_SYNC);

  // The receipt is corrected, the duplicate merged, and Kassa turns out to be on the indigent list.
  await meetOn('2027-01-16');
  const [refused] = await dawit.failedWork();
  expect(refused.error).toBe('receipt_used');
  const membership = { ...jemal.membership, receiptNumber: 'R-2003' };
  await enrollHousehold(dawit.phone, { ...jemal, membership }, { corrects: refused.id });
  const { flags } = await office.supervisor.listFlags();
  expect(flags).toHaveLength(1);
  await office.supervisor.resolveFlag(flags[0].id, { action: 'merge' });
  const list = await readIndigentList(hirut.phone, first.id, await hirut.kebeleId('Ambo Mesk'));
  expect(list.filter(({ enrolled }) => !enrolled)).toMatchObject([{ reference: '01-2' }]);
  await office.supervisor.repriceMembership((await hirut.find('Kassa')).membershipId, {
    type: 'indigent',
    indigentRef: '01-2',
    reason: 'On the list',
  });
  await agreeWith(sheet.AFTER_THE_MERGE);

  // Refunds, 8,000 typed for 800, and a hand-over that is 100 short.
  office.today = '2027-01-20';
  await hirut.refund('Kassa', 1300);
  await dawit.refund('Tesfaye', 1300);
  await hirut.takePayment('Solomon', 8000, 'R-1006');
  await meetOn('2027-01-25');
  const slip = { amount: santim(800), reason: 'Typing slip' };
  await office.supervisor.correctPayment(await hirut.paymentId('Solomon', 'R-1006'), slip);
  const short = { counted: santim(5320), reason: 'Counted twice' };
  await office.supervisor.countHandover(await hirut.handOver(5420, 'CBE-1'), short);
  await office.supervisor.countHandover(await dawit.handOver(1750, 'CBE-2'), {});

  // Work done in Tir arrives after that month's end.
  office.today = '2027-02-06';
  await dawit.enroll('Merawi', 'Demeke', pays(1300, 'R-2004'));
  await meetOn('2027-02-10');
  const { changedMonths } = await office.supervisor.readReport({ month: '2019-05' });
  expect(changedMonths).toMatchObject([{ month: '2019-05' }]);
  await agreeWith(sheet.AFTER_THE_CAMPAIGN);
  await meetOn('2027-02-21');
  await office.supervisor.savePeriod({ ...first, status: 'closed' }, first);

  // A birth, a death, a change of head, and two people who cost extra.
  await meetOn('2027-04-10');
  await hirut.add('Liya', 'Abebe');
  await hirut.takePayment('Abebe', 300, 'R-1007');
  const newHeadId = (await hirut.find('Aster')).memberId;
  await removeMember(hirut.phone, { ...(await hirut.find('Lemma')), reason: 'died', newHeadId });
  const girma = await dawit.find('Girma');
  await changeHead(dawit.phone, {
    householdId: girma.householdId,
    newHeadId: (await dawit.find('Hana')).memberId,
    relationships: [{ memberId: girma.memberId, relationship: 'spouse' }],
  });
  await dawit.add('Kedir', 'Jemal');
  await meetOn('2027-04-12');
  const restore = await office.backUp();

  // After the backup: a birth, a payment that was never taken, a hand-over, a move and a split.
  office.today = '2027-04-14';
  await hirut.add('Amina', 'Fatuma');
  await dawit.takePayment('Jemal', 400, 'R-2005');
  const handover = await hirut.handOver(400, 'CBE-3');
  const supervise = async () => {
    const { supervisor } = office;
    await supervisor.voidPayment(await dawit.paymentId('Jemal', 'R-2005'), 'Never taken');
    await supervisor.countHandover(handover, {});
    const solomon = await hirut.find('Solomon');
    await supervisor.moveHousehold(solomon.householdId, await hirut.kebeleId('Merawi'));
    const { householdId, memberId } = await hirut.find('Yonas');
    await supervisor.transferPeople(householdId, { members: [{ memberId, relationship: 'head' }] });
  };
  await meetOn('2027-04-15');
  await supervise();
  await meetOn('2027-04-16');
  await hirut.add('Selam', 'Yonas');
  await agreeWith(sheet.IN_SPRING);

  // The restore. Phones resend their work, and the supervisor repeats theirs.
  office.today = '2027-04-20';
  await restore();
  await meetOn('2027-04-20');
  await supervise();
  await meetOn('2027-04-21');
  await agreeWith(sheet.IN_SPRING);

  // The next year. Samuel has turned 18, Kassa is off the list, and both officers renew Aster.
  await meetOn('2028-01-05');
  const second = await office.supervisor.savePeriod({
    ...tariff([1400, 350], [1900, 450], 50),
    windowStart: '2028-01-10',
    windowEnd: '2028-02-20',
    coverageStart: '2028-03-10',
    coverageEnd: '2029-03-09',
  });
  await office.cbhi(`import indigent indigent-2.csv --period ${second.id}`);
  await meetOn('2028-01-10');
  office.today = '2028-01-12';
  await hirut.renew('Abebe', pays(2100, 'R-1008'));
  await hirut.renew('Aster', pays(1400, 'R-1009'));
  await hirut.renew('Yonas', pays(1400, 'R-1010'));
  await hirut.renew('Kassa', pays(1400, 'R-1011'));
  await hirut.renew('Fatuma', indigentInput('01-1'));
  await hirut.enroll('Ambo Mesk', 'Bekele', pays(1450, 'R-1012'));
  await dawit.renew('Aster', pays(1400, 'R-2006'));
  await dawit.renew('Jemal', pays(2350, 'R-2007', { band: 'Town' }));
  await dawit.renew('Hana', pays(1900, 'R-2008', { band: 'Town', method: 'bank' }));
  await dawit.renew('Zewditu', indigentInput('02-1'));
  await meetOn('2028-01-14');
  const [twice] = await dawit.failedWork();
  expect(twice.error).toBe('already_enrolled');
  await withdrawItem(dawit.phone, twice.id, 'given_back');
  await agreeWith(sheet.AFTER_THE_RENEWALS);

  // A renewal arrives weeks late and is held, and all the cash is handed over.
  await meetOn('2028-02-18');
  await dawit.renew('Solomon', pays(1400, 'R-2009'));
  await meetOn('2028-03-15');
  const { items } = await office.supervisor.listHeldItems();
  expect(await office.supervisor.decideHeldItems(items, { action: 'accept' })).toEqual([null]);
  await office.supervisor.countHandover(await hirut.handOver(7750, 'CBE-4'), {});
  await office.supervisor.countHandover(await dawit.handOver(5050, 'CBE-5'), {});
  await agreeWith(sheet.IN_THE_SECOND_YEAR);

  expect([...(await hirut.failedWork()), ...(await dawit.failedWork())]).toEqual([]);
  const { checks } = await office.supervisor.listChecks();
  const listed = checks.map(({ kind, households }) => `${kind} ${ownName(households[0].headName)}`);
  expect(listed.sort()).toEqual([
    'bank_payment Hana',
    'bank_payment Hana',
    'discarded_cash Aster',
    'late_adult Jemal',
    'void Jemal',
  ]);
});
