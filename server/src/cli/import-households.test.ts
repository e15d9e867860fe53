import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addisDay, cardKey, shiftDate } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { createLocator, planRegister, readRegisterFile, saveRegister } from '../importing';
import { savePeriod, selectKebeles } from '../reference';
import { startOffice } from '../testing/command-line';
import { enrollment, fetchHousehold, itemNow, push } from '../testing/items';

const HEADER =
  'Household ID,Full Name,Sex,Date of Birth,Relationship,Kebele,Membership Type,Disabled';
const PAYING = [
  '03/P-001,Abebe Kebede Alemu,M,1970-13-5,head,Ambomesk,Paying,',
  '03/P-001,Dawit Abebe Kebede,M,1995-1-1,son,Ambomesk,,yes',
];
const LAPSED = ['03/P-002,አልማዝ ተስፋዬ በቀለ,F,1975-2-3,head,Ambo Mesk,,'];
const INDIGENT = ['03/I-003,Tola Gidey Bikila,M,1960-4-5,head,Bachima,Indigent,'];
const UNTIL = shiftDate(addisDay(Date.now()), 10, 'day');

async function setUp() {
  const { server, folder, cbhi } = await startOffice({ startAt: Date.now() });
  const write = (name, lines) => writeFileSync(join(folder, name), lines.join('\n'));
  const importRows = (rows, options = '') => {
    write('r.csv', [HEADER, ...rows]);
    const line = `import households r.csv --woreda K2 --calendar ethiopian --covered-until ${UNTIL}`;
    return cbhi(`${line} ${options}`.trim());
  };
  const token = await server.token('supervisor');
  const find = (number) => fetchHousehold(server, token, encodeURIComponent(number));
  const stored = () =>
    server.db.selectFrom('households').selectAll().orderBy('householdNumber').execute();
  return { server, folder, cbhi, write, importRows, find, stored, token };
}

test('members are covered until the day given, with no cash, and are found by their old id', async () => {
  const { server, importRows, find } = await setUp();
  const { out, err } = await importRows([...PAYING, ...LAPSED, ...INDIGENT]);
  expect(out).toMatch(
    /All +3 +4 +1 +1 +1\nImported 3 households. Already imported: 0. Left out: 0/,
  );
  expect(err).toContain('Saved 3 of 3');
  expect(await find('03/P-001')).toMatchObject({
    householdNumber: expect.stringMatching(/^H-/),
    cardNumber: '03/P-001',
    kebeleId: server.kebeleIds[0],
    members: [
      { dateOfBirth: '1978-09-10', relationship: 'head', disabled: false, covered: true },
      { relationship: 'child', disabled: true, covered: true },
    ],
    memberships: [{ imported: true, status: 'active', coverageEnd: UNTIL, payments: [] }],
  });
  expect(await find('3 p 2')).toMatchObject({
    members: [{ covered: false }],
    memberships: [{ imported: true, status: 'expired' }],
  });
  expect((await find('03/I-003')).memberships).toMatchObject([{ type: 'indigent' }]);
  const token = await server.token('officer');
  expect((await server.call('GET', '/households/03%2FI-003', { token })).status).toBe(404);
});

test('a lapsed household renews with no registration fee', async () => {
  const { server, importRows, find, token } = await setUp();
  await importRows(LAPSED);
  const author = { schemeId: server.schemeId, userId: server.userIds.supervisor };
  const settings = { ...server.period, registrationFee: 5000 };
  const period = await savePeriod(server.db, author, settings, server.clock.now());
  const renewal = itemNow(server, 'renew', randomUUID(), {
    householdId: (await find('03/P-002')).id,
    periodId: period.id,
    periodVersion: period.version,
    type: 'paying',
  });
  expect(await push(server, token, [renewal])).toMatchObject([{ state: 'synced' }]);
  expect((await find('03/P-002')).memberships).toContainEqual(
    expect.objectContaining({ kind: 'renewal', premiumDue: '250.00' }),
  );
});

test('a dry run saves nothing, and a mended file adds only what was left out', async () => {
  const { importRows, stored } = await setUp();
  const slipped = [PAYING[0], PAYING[1].replace('1995-1-1', ''), ...LAPSED];
  expect((await importRows(slipped, '--dry-run')).out).toMatch(
    /^Left out 03\/P-001:\n {2}row 3: no date of birth\n.*Would import 1 households.*Left out: 1/s,
  );
  expect(await stored()).toEqual([]);
  await importRows(slipped);
  expect((await importRows([...PAYING, ...LAPSED])).out).toContain(
    'Imported 1 households. Already imported: 1. Left out: 0',
  );
  expect((await stored()).map((one) => one.cardNumber)).toEqual(['03/P-002', '03/P-001']);
});

test('a second run adds nobody, even after the card number is edited and zeros are lost', async () => {
  const { server, importRows, find, stored, token } = await setUp();
  await importRows(LAPSED);
  const edit = { changes: { cardNumber: { to: 'NEW-7' } } };
  await push(server, token, [
    itemNow(server, 'updateHousehold', (await find('03/P-002')).id, edit),
  ]);
  expect((await importRows([LAPSED[0].replace('002', '2')])).out).toContain('Already imported: 1');
  expect(await stored()).toMatchObject([{ cardNumber: 'NEW-7' }]);
  // Imported ids are made from this key. With another, a second run would add everyone again.
  expect(cardKey('03/07/p-0020/')).toBe('3-7-P-20');
});

test('a household that an officer has already enrolled is left out by its card, or else flagged', async () => {
  const { server, importRows, token } = await setUp();
  const carded = enrollment(server, { fullName: 'Hana Girma' });
  carded.payload.cardNumber = '03/P-002';
  const namesake = enrollment(server);
  Object.assign(namesake.payload.members[0], {
    fullName: 'አበበ ከበደ አለሙ',
    sex: 'M',
    dateOfBirth: '1978-09-01',
  });
  await push(server, token, [carded, namesake]);
  const { out } = await importRows([...PAYING, ...LAPSED]);
  expect(out).toContain('row 4: H-000001 already has this card number');
  expect(out).toContain('await the supervisor: 1.');
});

test('a card number that two households hold finds neither', async () => {
  const { server, importRows, token } = await setUp();
  await importRows([LAPSED[0].replace('03/P-002', 'ሀ/12')]);
  const other = enrollment(server, { kebeleId: server.kebeleIds[1] });
  other.payload.cardNumber = 'ሀ-012';
  await push(server, token, [other]);
  const ask = (token) => server.call('GET', `/households/${encodeURIComponent('ሀ/12')}`, { token });
  expect(await ask(token)).toMatchObject({ status: 409, body: { error: 'card_shared' } });
  expect((await ask(await server.token('officer'))).body.household.cardNumber).toBe('ሀ/12');
});

test('a place is never guessed, and a places file settles it, also against a kebele of that name', async () => {
  const { server, folder, write, importRows, stored } = await setUp();
  const rows = [
    '1/1,Abebe Kebede,M,1970-1-1,head,Bacima,Paying,',
    '1/2,Hana Girma,F,1970-1-1,head,Bachima,Paying,',
    '2/3,Sara Teka,F,1970-1-1,head,Bachima,Paying,',
  ];
  const listed = 'place,kebele,id starts with,households,example id\nBacima,,,1,1/1\n';
  expect((await importRows(rows, '--dry-run')).out).toContain(listed);
  const saved = readFileSync(join(folder, 'r-places.csv'), 'utf8');
  expect(saved).toContain(listed);

  write('r-places.csv', [saved.replace('Bacima,,', 'Bacima,K3,')]);
  expect((await importRows(rows, '--places r-places.csv')).err).toMatch(/Row 2.*"K3" is not/);
  write('r-places.csv', [saved.replace('Bacima,,', 'Bacima,K2,'), 'Bachima,Ambo Mesk,1/']);
  await importRows(rows, '--places r-places.csv');
  const [first, second] = server.kebeleIds;
  expect(await stored()).toMatchObject([
    { cardNumber: '1/2', kebeleId: first, village: 'Bachima' },
    { cardNumber: '1/1', kebeleId: second, village: 'Bacima' },
    { cardNumber: '2/3', kebeleId: second },
  ]);
});

test('phones sync between batches, and an interrupted import is finished by a second run', async () => {
  const { server, folder, write, importRows, stored, token } = await setUp();
  const rows = Array.from(
    { length: 550 },
    (_, n) => `${n},Abebe Kebede,M,${1900 + (n % 99)}-1-1,head,K1,Paying,`,
  );
  write('first.csv', [HEADER, ...rows]);
  const listed = await readRegisterFile(
    join(folder, 'first.csv'),
    { calendar: 'ethiopian' },
    UNTIL,
  );
  const locate = await createLocator(await selectKebeles(server.db).execute());
  const { toAdd } = await planRegister(server.db, server.schemeId, listed, locate);
  const interrupted = saveRegister(server.db, server.schemeId, toAdd, UNTIL);
  await interrupted.next();
  expect(await push(server, token, [enrollment(server)])).toMatchObject([{ state: 'synced' }]);

  expect((await importRows(rows)).out).toContain('Imported 50 households. Already imported: 500');
  expect((await interrupted.next()).value).toEqual({ households: 0, done: 504 });
  expect(await stored()).toHaveLength(551);
});

test('an import takes small batches while phones are syncing', async () => {
  const { server, folder, write, token } = await setUp();
  const rows = Array.from({ length: 30 }, (_, n) => `${n},Abebe Kebede,M,1980-1-1,head,K1,Paying,`);
  write('list.csv', [HEADER, ...rows]);
  const listed = await readRegisterFile(join(folder, 'list.csv'), { calendar: 'ethiopian' }, UNTIL);
  const locate = await createLocator(await selectKebeles(server.db).execute());
  const { toAdd } = await planRegister(server.db, server.schemeId, listed, locate);
  const importing = saveRegister(server.db, server.schemeId, toAdd, UNTIL);
  const lastSyncAt = (time) =>
    server.db
      .updateTable('lastSyncs')
      .set({ at: new Date(time).toISOString() })
      .execute();
  await push(server, token, []);

  await lastSyncAt(Date.now());
  expect((await importing.next()).value).toEqual({ households: 4, done: 4 });
  await lastSyncAt(Date.now() - 3_600_000);
  expect((await importing.next()).value).toEqual({ households: 26, done: 30 });
});

test('an empty file, a missing calendar and an Ethiopian last day are refused', async () => {
  const { cbhi, importRows } = await setUp();
  expect(await importRows([])).toMatchObject({
    code: 1,
    err: expect.stringContaining('no household'),
  });
  const line = 'import households r.csv --woreda K1 --covered-until';
  expect(await cbhi(`${line} ${UNTIL}`)).toMatchObject({
    code: 2,
    err: expect.stringContaining('--calendar'),
  });
  expect(await cbhi(`${line} ${shiftDate(UNTIL, -7, 'year')} --calendar ethiopian`)).toMatchObject({
    code: 2,
    err: expect.stringContaining('Gregorian'),
  });
});
