import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, toInstant } from '@cbhi/domain';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';
import { startOffice } from '../testing/command-line';
import { enrollment, itemNow, push } from '../testing/items';

// The clock starts on 28 Tahsas 2019, and Tir begins three days later.
const [TAHSAS, TIR] = ['month=2019-04', 'month=2019-05'];

let server, cbhi, folder, receipts;

beforeEach(async () => {
  ({ server, cbhi, folder } = await startOffice());
  receipts = 0;
});

async function supervise(method, path, body?) {
  const reply = await server.call(method, path, { token: await server.token('supervisor'), body });
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return reply.body;
}

const report = (scope = `period=${server.period.id}`) => supervise('GET', `/report?${scope}`);

async function changeTerms(changes) {
  const { period } = await supervise('PUT', `/periods/${server.period.id}`, changes);
  server.period = { ...server.period, version: period.version };
}

async function send(item, by = 'officer') {
  const [result] = await push(server, await server.token(by), [item]);
  expect(result.error ?? result.state).toBe('synced');
  return result;
}

const cashOf = (amount, method?) => ({ receiptNumber: `${++receipts}`, amount, method });

/** `people` are a sex and a relationship each, such as "F head". With no amount, they are indigent. */
async function enroll(people, amount?, { by = 'officer', method, ...terms } = {}) {
  const kebeleId = server.kebeleIds[by === 'officer' ? 0 : 1];
  const item = enrollment(server, { kebeleId, ...terms });
  const members = people.map((person) => {
    const [sex, relationship] = person.split(' ');
    const dateOfBirth = relationship === 'child' ? '2018-01-01' : '1980-01-01';
    return { id: randomUUID(), fullName: 'Almaz Tesfaye', sex, relationship, dateOfBirth };
  });
  const payment = amount && { id: randomUUID(), ...cashOf(amount, method) };
  const listing = amount ? {} : { type: 'indigent', indigentRef: 'L-1' };
  const membership = { ...item.payload.membership, payment, ...listing };
  await send({ ...item, payload: { ...item.payload, members, membership } }, by);
  return { id: item.recordId, membershipId: membership.id, paymentId: payment?.id, members };
}

const pay = ({ membershipId }, amount) =>
  send(itemNow(server, 'pay', randomUUID(), { membershipId, ...cashOf(amount) }));

test('a campaign comes to the figures that the manual works out by hand', async () => {
  await changeTerms({ extraRule: 'core_family', registrationFee: '20' });
  await enroll(['M head', 'F spouse', 'F child', 'F parent'], '320');
  await enroll(['F head', 'M child'], '270', { method: 'bank' });
  await enroll(['M head'], '1');
  await enroll(['F head', 'M other'], undefined, { by: 'officer2' });
  const { membershipId } = await enroll(['M head'], '300');
  await send(itemNow(server, 'refund', randomUUID(), { membershipId, amount: '10' }));
  await send(itemNow(server, 'handover', randomUUID(), { amount: '500', reference: 'Slip 1' }));

  const { total, kebeles, officers } = await report();
  expect(total).toEqual({
    ...{ newPaying: 3, newIndigent: 1, renewedPaying: 0, renewedIndigent: 0, partPaid: 1, late: 0 },
    ...{ maleHeads: 2, femaleHeads: 2, coreMale: 3, coreFemale: 4, extraMale: 1, extraFemale: 1 },
    ...{ cash: '621.00', bank: '270.00', refunded: '10.00', voided: '0.00' },
    ...{ contributions: '751.00', extraCharges: '50.00', fees: '60.00', owedBack: '20.00' },
    ...{ outstanding: '269.00', subsidy: '320.00' },
    ...{ enrolledToDate: 4, renewedToDate: 0, eligible: null, lastYear: 0 },
    cashBook: { received: '621.00', refunded: '10.00', handedOver: '500.00', inHand: '111.00' },
  });
  expect(kebeles).toMatchObject([
    { name: 'Ambo Mesk', code: 'K1', enrolledToDate: 3, subsidy: '0.00' },
    { name: 'Bachima', code: 'K2', enrolledToDate: 1, subsidy: '320.00' },
  ]);
  const book = await supervise('GET', `/cash?officer=${server.userIds.officer}`);
  expect(book).toMatchObject(officers[0].cashBook);
  expect(officers.map(({ code, enrolledToDate }) => [code, enrolledToDate])).toEqual([
    ['officer', 3],
    ['officer2', 1],
  ]);
});

test('idle kebeles and officers are listed, with nothing', async () => {
  const { kebeles, officers } = await report(TIR);
  const idle = { enrolledToDate: 0, cash: '0.00' };
  expect([kebeles, officers]).toMatchObject([
    [idle, idle],
    [idle, idle],
  ]);
});

test('what happens in a later month leaves an earlier one as it was', async () => {
  const owing = await enroll(['M head', 'F spouse'], '100');
  const paid = await enroll(['F head', 'M child'], '250');
  await enroll(['F head', 'M child']);
  const before = await report(TAHSAS);
  expect(before.total).toMatchObject({ newPaying: 1, partPaid: 1, outstanding: '150.00' });

  server.clock.advance(5 * DAY_MS);
  await pay(owing, '150');
  await send(itemNow(server, 'removeMember', paid.members[1].id, { reason: 'died' }));
  await send(itemNow(server, 'changeHead', owing.members[1].id, {}));
  expect(await report(TAHSAS)).toEqual({ ...before, serverTime: expect.any(String) });
  expect(await report(TIR)).toMatchObject({
    from: '2027-01-09',
    to: '2027-02-07',
    changedMonths: [],
    total: {
      ...{ newPaying: 1, maleHeads: 1, coreMale: 0, coreFemale: 1, cash: '150.00' },
      ...{ enrolledToDate: 3, partPaid: 0, outstanding: '0.00' },
      cashBook: { received: '150.00', inHand: '500.00' },
    },
  });
  expect((await report('from=2026-12-01&to=2027-02-01')).total).toEqual((await report()).total);
});

test.each([
  ['an enrollment', (_paid, capturedAt) => enroll(['M head'], '250', { capturedAt })],
  ['a void', ({ paymentId }) => supervise('POST', `/payments/${paymentId}/void`, { reason: 'No' })],
  [
    'a hand-over',
    (_paid, time) => {
      const handover = { amount: '250', reference: '1', capturedAt: toInstant(time) };
      return send(itemNow(server, 'handover', randomUUID(), handover));
    },
  ],
])('%s that changes a past month is told, in its report and the next', async (_what, lateWork) => {
  const paid = await enroll(['F head'], '250');
  const inTahsas = server.clock.now();
  server.clock.advance(5 * DAY_MS);
  await lateWork(paid, inTahsas);
  const told = [{ month: '2019-04', changedAt: toInstant(server.clock.now()) }];
  expect((await report(TAHSAS)).changedMonths).toEqual(told);
  expect((await report(TIR)).changedMonths).toEqual(told);
  expect((await report('month=2019-06')).changedMonths).toEqual([]);
});

test('a split and a move count nobody twice, and people follow their household', async () => {
  const family = await enroll(['M head', 'F spouse', 'M other'], '250');
  const members = [{ memberId: family.members[2].id, relationship: 'head' }];
  const { householdId } = await supervise('POST', `/households/${family.id}/transfer`, { members });
  await supervise('POST', `/households/${householdId}/move`, { kebeleId: server.kebeleIds[1] });
  expect(await report()).toMatchObject({
    total: { enrolledToDate: 1, coreMale: 2, coreFemale: 1, cash: '250.00' },
    kebeles: [{ coreMale: 1 }, { enrolledToDate: 0, coreMale: 1 }],
  });
});

test("imported members are last year's, and neither new nor cash", async () => {
  const lines = [
    'Household ID,Full Name,Sex,Date of Birth,Relationship,Kebele,Membership Type',
    'A1,Abebe Kebede,M,1970-1-1,head,Ambo Mesk,paying',
    'A2,Tsehay Bekele,F,1960-1-1,head,Ambo Mesk,indigent',
    'A3,Lemma Guta,M,1950-1-1,head,Ambo Mesk,lapsed',
  ];
  writeFileSync(join(folder, 'old.csv'), lines.join('\n'));
  const options = '--woreda K1 --calendar gregorian --covered-until 2026-12-06';
  expect((await cbhi(`import households old.csv ${options}`)).code).toBe(0);
  const { household } = await supervise('GET', '/households/A1');
  const { id: periodId, version: periodVersion } = server.period;
  const payment = { id: randomUUID(), ...cashOf('250') };
  const sale = { householdId: household.id, periodId, periodVersion, type: 'paying', payment };
  await send(itemNow(server, 'renew', randomUUID(), sale));

  const figures = { newPaying: 0, renewedPaying: 1, renewedToDate: 1, lastYear: 2, cash: '250.00' };
  expect((await report()).total).toMatchObject(figures);
  expect(await report('from=2020-01-01&to=2030-01-01')).toMatchObject({
    total: { ...figures, coreMale: 1, coreFemale: 0 },
    changedMonths: [],
  });
});

test("this period's households are the next one's last year, and eligible numbers carry forward", async () => {
  await enroll(['M head'], '250');
  await enroll(['M head'], '1');
  const [first, second] = server.kebeleIds;
  const enter = (periodId, kebeles) =>
    supervise('PUT', `/periods/${periodId}/eligible`, { kebeles });
  await enter(server.period.id, [{ id: first, eligible: 600 }]);
  expect((await report()).total.eligible).toBe(null);
  await enter(server.period.id, [{ id: second, eligible: 400 }]);
  const { period } = await supervise('POST', '/periods', {
    ...{ windowStart: '2027-12-07', windowEnd: '2028-02-01', status: 'open' },
    ...{ coverageStart: '2027-12-07', coverageEnd: '2028-12-06', premiumPerHousehold: '300' },
  });
  await enter(period.id, [{ id: second, eligible: 450 }]);
  expect((await report(`period=${period.id}`)).total).toMatchObject({
    eligible: 1050,
    lastYear: 1,
  });
  expect((await report()).total).toMatchObject({ eligible: 1000, lastYear: 0 });
});

test('moving the coverage recounts who is core', async () => {
  await changeTerms({ extraRule: 'core_family' });
  const { members } = await enroll(['M head', 'M child'], '300');
  const changes = { dateOfBirth: { to: '2009-01-01' } };
  await send(itemNow(server, 'updateMember', members[1].id, { changes }));
  expect((await report()).total).toMatchObject({ coreMale: 2, owedBack: '50.00' });
  await changeTerms({ coverageStart: '2027-02-01' });
  expect((await report()).total).toMatchObject({ extraMale: 1, extraCharges: '50.00' });
});

test.each([
  '',
  'month=2019-14',
  'from=2027-01-01',
  'from=2027-01-02&to=2027-01-01',
  'month=2019-04&from=2027-01-01&to=2027-01-02',
])('"%s" is refused as a scope', async (scope) => {
  const token = await server.token('supervisor');
  expect((await server.call('GET', `/report?${scope}`, { token })).status).toBe(400);
});

test('the workbook keeps codes and names as text, from the route and the command', async () => {
  const place = { code: '0012', name: '=1+1 <ባቺማ>' };
  await server.db.updateTable('kebeles').set(place).where('code', '=', 'K1').execute();
  await enroll(['M head'], '250.50');
  const headers = { authorization: `Bearer ${await server.token('supervisor')}` };
  const reply = await fetch(`${server.url}/report.xlsx?${TAHSAS}`, { headers });
  const bytes = Buffer.from(await reply.arrayBuffer());
  const sheets = await readXlsxFile(bytes);
  expect(sheets.map(({ sheet }) => sheet)).toEqual(['Woreda', 'Kebeles', 'Officers']);
  const [header, first] = sheets[1].data;
  expect(Object.fromEntries(header.map((title, at) => [title, first[at]]))).toMatchObject({
    Kebele: place.name,
    Code: '0012',
    'New, paying': 1,
    'Paid in cash': 250.5,
  });
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet2.xml'])).not.toContain('<f>');

  const line = 'report tahsas.xlsx --woreda K2 --month 2019-04';
  expect((await cbhi(line)).out).toContain('Mecha, 2026-12-10 to 2027-01-08');
  expect((await readXlsxFile(join(folder, 'tahsas.xlsx'))).slice(1)).toEqual(sheets.slice(1));
  expect(await cbhi(line)).toMatchObject({ code: 1, err: expect.stringContaining('exists') });
  expect(await cbhi('report tir.xlsx --woreda K2 --month Tir')).toMatchObject({ code: 2 });
});
