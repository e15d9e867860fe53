import { addisDay, DAY_MS, openPeriod } from '@cbhi/domain';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db';
import { loadPeriods } from '../reference';
import { createScratchDatabase, seedDatabase } from '../testing';
import { findUser, verifyPassword } from '../users';
import { DEMO_PASSWORD, prepareDemo } from '.';

const NOW = Date.parse('2027-01-06T07:00:00Z');

async function emptyDatabase() {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.target);
  onTestFinished(() => db.destroy().then(scratch.drop));
  return db;
}

test("the demo has last year's households, and a period open on whichever day it starts", async () => {
  const db = await emptyDatabase();
  for (const days of [0, 0, 31, 200, 170, -365]) {
    const now = NOW + days * DAY_MS;
    await prepareDemo(db, now);
    const periods = await loadPeriods(db, await findUser(db, 'officer'));
    expect(openPeriod(periods, addisDay(now))).toMatchObject({ premiumPerHousehold: 250_00 });
  }
  const memberships = await db.selectFrom('memberships').selectAll().execute();
  expect(memberships).toHaveLength(150);
  const lawful = await loadPeriods(db, await findUser(db, 'officer3'));
  expect(openPeriod(lawful, addisDay(NOW))).toMatchObject({ extraRule: 'core_family' });
  expect(memberships.filter((one) => one.band === 'Town')).toHaveLength(14);
  expect(memberships.filter((one) => one.late || one.coverageEnd >= addisDay(NOW))).toEqual([]);
  expect(await verifyPassword((await findUser(db, 'officer2')).passwordHash, DEMO_PASSWORD)).toBe(
    true,
  );
});

test('the demo never adds its accounts to real data', async () => {
  const db = await emptyDatabase();
  await seedDatabase(db, NOW);
  await expect(prepareDemo(db, NOW)).rejects.toThrow(/real data/);
});
