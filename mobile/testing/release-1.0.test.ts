import { writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import {
  createRelease1Database,
  createScratchDatabase,
  readRelease1File,
  RELEASE_1_END,
  serveDatabase,
} from '@cbhi/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import * as expected from '../../fixtures/release-1.0/expected';
import { restoreBackup } from '../../server/src/backup';
import { listPhotoFiles } from '../services/account/photoFiles';
import { loadDraft } from '../services/database/drafts';
import { receivedOn } from './cash';
import { countQueue } from '../services/queries/queue';
import { find } from './field';
import { Phone } from './phone';
import { openSqliteDriver } from './sqliteDriver';

const OFFICER_ID = 'f0cbced8-b3f2-414f-87b1-94aabadcf3a5';
const PERIOD_ID = '91850eee-1472-4b33-8fdc-57ff377c380f';
const { token, photoFiles } = JSON.parse(String(readRelease1File('phone.json')));

const sum = (rows, field) => rows.reduce((total, row) => total + Number(row[field]), 0);
const pairs = (rows, key, value) => Object.fromEntries(rows.map((row) => [row[key], value(row)]));
const names = (members) => members.map((member) => member.fullName);

async function serve(database) {
  const server = await serveDatabase(database, { startAt: RELEASE_1_END });
  onTestFinished(() => server.close());
  const token = await server.token('supervisor');
  return { ...server, get: async (path) => (await server.call('GET', path, { token })).body };
}

async function openPhone(url) {
  const driver = openSqliteDriver();
  await driver.execAsync(String(readRelease1File('phone.sql')));
  const session = { accessToken: token, user: { id: OFFICER_ID } };
  const phone = await Phone.reopen({ session, driver, api: url, now: () => RELEASE_1_END });
  for (const uri of photoFiles) phone.photos.set(uri, Uint8Array.of(255, 216, 255, 224, 255, 217));
  return phone;
}

async function familyOn(server, number) {
  const { household } = await server.get(`/households/${number}`);
  const { members, memberships } = household;
  const membership = memberships.find((one) => !one.cancelReason) ?? memberships[0];
  const payments = memberships.flatMap((one) => one.payments);
  const birr = (some) => pairs(some, 'receiptNumber', (one) => Number(one.amount));
  return {
    number: household.householdNumber,
    village: household.village,
    people: names(members.filter((one) => one.active)),
    left: pairs(
      members.filter((one) => !one.active),
      'fullName',
      (one) => one.removedReason,
    ),
    photos: names(members.filter((one) => one.photoUri)),
    paid: birr(payments.filter((one) => !one.voidReason)),
    voided: birr(payments.filter((one) => one.voidReason)),
    membership: `${membership.type} ${membership.status}`,
    uncovered: names(members.filter((one) => membership.uncoveredMemberIds.includes(one.id))),
    outstanding: sum(memberships, 'outstanding'),
    owedBack: sum(memberships, 'owedBack'),
  };
}

async function expectFamilies(server, families) {
  for (const family of Object.values(families)) {
    expect(await familyOn(server, family.number)).toEqual(family);
  }
}

async function expectTotals(server, totals) {
  const { rows } = await server.get(`/periods/${PERIOD_ID}/totals`);
  for (const [field, birr] of Object.entries(totals)) expect(sum(rows, field), field).toBe(birr);
}

/** Everyone whom Find shows, by their household's head. */
async function peopleOn(phone) {
  const households = await find(phone);
  const people = households.map(({ members }) =>
    names(members.filter((one) => !one.removedReason)),
  );
  return Object.fromEntries(people.map((family) => [family[0], family]));
}

const PEOPLE_ON_PHONE = Object.fromEntries([
  ...Object.values(expected.AFTER_SYNC).map(({ people }) => [people[0], people]),
  ...Object.keys(expected.UNACCEPTED).map((name) => [name, [name]]),
]);

async function unsyncedOn(phone) {
  const entries = (await phone.queue()).filter((entry) => entry.state !== 'synced');
  return pairs(entries, 'headName', (entry) => entry.error);
}

async function expectCash(phone) {
  for (const [day, birr] of Object.entries(expected.CASH_BY_DAY)) {
    expect(await receivedOn(phone, day), day).toBe(birr * 100);
  }
}

test("1.0's server database opens with every person and figure", async () => {
  const server = await serve(await createRelease1Database());
  await expectFamilies(server, expected.ON_SERVER);
  await expectTotals(server, expected.TOTALS.onServer);
  expect(await familyOn(server, 'H-000011')).toEqual(expected.ON_SERVER.mekonnen);
  expect((await server.get('/held-items')).items).toMatchObject([
    { subject: 'Henok Fikre Zeleke · T-2-14', error: 'held_clock', amount: '250.00' },
  ]);
  expect((await server.signIn('officer')).user.displayName).toBe('Hirut Bekele');
});

test("1.0's phone database opens offline with its people, cash, queue, draft and photos", async () => {
  const phone = await openPhone('http://127.0.0.1');
  expect(await peopleOn(phone)).toEqual(PEOPLE_ON_PHONE);
  expect(await find(phone, 'Abebe Kebede Tesfaye')).toMatchObject([{ village: 'Gote 9' }]);
  expect(await find(phone, '0911000001')).toMatchObject([{ householdNumber: 'H-000001' }]);
  await expectCash(phone);
  expect(await unsyncedOn(phone)).toMatchObject(expected.UNACCEPTED);
  expect(await countQueue(phone)).toMatchObject({ failed: 2, photosWaiting: 1 });
  expect(await loadDraft(phone, 'enrollment')).toMatchObject(expected.DRAFT);
  expect((await phone.db.read(listPhotoFiles)).sort()).toEqual(photoFiles);
});

test("1.0's queue arrives exactly once, under its old sign-in, even from a second copy", async () => {
  const server = await serve(await createRelease1Database());
  for (const phone of [await openPhone(server.url), await openPhone(server.url)]) {
    expect(await phone.sync()).toMatchObject({ problem: null });
    await expectFamilies(server, expected.AFTER_SYNC);
    await expectTotals(server, expected.TOTALS.afterSync);
    expect(await unsyncedOn(phone)).toEqual(expected.UNACCEPTED);
    expect(await peopleOn(phone)).toEqual(PEOPLE_ON_PHONE);
    await expectCash(phone);
  }
  expect(await server.get('/households/H-000017')).toMatchObject({ error: 'not_found' });
});

test("1.0's held item can still be accepted", async () => {
  const server = await serve(await createRelease1Database());
  const [{ id }] = (await server.get('/held-items')).items;
  const request = { token: await server.token('supervisor'), body: { action: 'accept' } };
  await server.call('POST', `/held-items/${OFFICER_ID}/${id}/resolve`, request);
  expect(await familyOn(server, 'H-000016')).toMatchObject({
    people: ['Henok Fikre Zeleke'],
    paid: { 'R-1012': 250 },
    membership: 'paying active',
  });
});

test.skipIf(process.env.DATABASE_URL)(
  "1.0's backup restores, and 1.0's phone brings back what it lacks",
  async () => {
    const database = await createScratchDatabase();
    const backupFile = `${database.target.file}.backup`;
    writeFileSync(backupFile, gunzipSync(readRelease1File('backup.sqlite.gz')));
    await restoreBackup({ backupFile, databaseFile: database.target.file }, RELEASE_1_END);
    const server = await serve(database);
    await expectFamilies(server, expected.IN_BACKUP);
    await expectTotals(server, expected.TOTALS.inBackup);

    const phone = await openPhone(server.url);
    await phone.signIn(await server.session('officer'));
    expect(await phone.sync()).toMatchObject({ problem: null });
    const { chaltu: _c, obsa: _o, birtukan, yared, ...numbered } = expected.AFTER_SYNC;
    await expectFamilies(server, numbered);
    // The phone had been told no number for these two, so they get new ones.
    for (const family of [birtukan, yared]) {
      const [{ householdNumber: number }] = await find(phone, family.people[0]);
      expect(Number(number.slice(2))).toBeGreaterThan(15);
      expect(await familyOn(server, number)).toEqual({ ...family, number });
    }
  },
);
