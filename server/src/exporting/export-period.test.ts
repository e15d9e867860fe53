import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, onTestFinished, test } from 'vitest';
import { insertRows } from '../db';
import { enrollInventedHouseholds } from '../demo/households';
import { startTestServer } from '../testing';
import { scratchFolder } from '../testing/folders';
import { householdRow, membershipRow } from '../testing/households';
import { exportPeriod } from '.';

async function setUp() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const folder = scratchFolder();
  const text = (name) => readFileSync(join(folder, `${name}.csv`), 'utf8');
  return {
    server,
    folder,
    text,
    rows: (name) => parse(text(name), { bom: true, columns: true }),
    run: () => exportPeriod(server.db, server.period, folder, server.clock.now()),
  };
}

test("an export opens in Excel with Ge'ez, phones and worked-out money, and no formula", async () => {
  const { server, run, rows, text } = await setUp();
  const { db, userIds, kebeleIds, period, clock } = server;
  const work = { userId: userIds.officer, kebeleId: kebeleIds[0], period, households: 1 };
  await enrollInventedHouseholds(db, work, clock.now());
  await db.updateTable('households').set({ village: '=1+1;"x"' }).execute();
  await db.updateTable('members').set({ fullName: 'አልማዝ ተስፋዬ', phone: '0911234567' }).execute();
  await db.updateTable('payments').set({ amount: 100_50 }).execute();

  expect((await run()).map((file) => file.rows)).toEqual([5, 1, 1, 0, 3]);
  expect(text('members')).toMatch(/^\uFEFFhousehold_number,/);
  expect(rows('members')[0]).toMatchObject({
    household_number: 'H-000001',
    kebele_code: 'K1',
    village: `'=1+1;"x"`,
    full_name: 'አልማዝ ተስፋዬ',
    phone: '091 123 4567',
    active: 'true',
  });
  expect(rows('memberships')).toMatchObject([
    { status: 'pending_payment', premium_due: '250.00', outstanding: '149.50' },
  ]);
  expect(rows('payments')).toMatchObject([
    { amount: '100.50', received_by: 'officer', voided: 'false' },
  ]);
  expect(rows('history')).toMatchObject([
    { household_number: 'H-000001', event: 'enrolled', by: 'officer' },
    { event: 'sold', to: 'paying' },
    { event: 'paid', to: '100.50' },
  ]);
});

test("an export holds each of the period's memberships once, across pages, and no others", async () => {
  const { server, run, rows } = await setUp();
  const households = Array.from({ length: 700 }, () => householdRow(server));
  const current = households.slice(250).map((one) => membershipRow(one, server.period));
  const past = households.map((one) => ({ ...membershipRow(one, server.lastPeriod), position: 1 }));
  await insertRows(server.db, 'households', households);
  await insertRows(server.db, 'memberships', [...current, ...past]);

  await run();
  expect(
    rows('memberships')
      .map((row) => row.membership_id)
      .sort(),
  ).toEqual(current.map(({ id }) => id).sort());
});

test('an export never replaces an earlier one', async () => {
  const { run, folder } = await setUp();
  await run();
  await expect(run()).rejects.toThrow(/already exists/);
  expect(readdirSync(folder).sort()).toEqual([
    'history.csv',
    'members.csv',
    'memberships.csv',
    'payments.csv',
    'refunds.csv',
  ]);
});
