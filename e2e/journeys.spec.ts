import type { TestServer } from '@cbhi/server/testing';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  seedHousehold,
  shown,
  signIn,
  syncNow,
  test,
} from './support';
import { householdHero, openHousehold, search } from './support/household';
import { decide, supervise } from './support/supervisor';
import { enrollHousehold, expectStep, field, reachReview, type Enrollment } from './support/wizard';

const ALMAZ = { name: 'Almaz Tesfaye', sex: 'Female', born: '1990-08-02' } as const;
const FAMILY: Enrollment = {
  dependents: [
    { add: 'Spouse', name: 'Tigist Haile', born: '1985-02-20' },
    { add: 'Son', name: 'Dawit Abebe', born: '2012-09-01' },
    { add: 'Daughter', name: 'ሜሮን አበበ', born: '2016-11-30' },
  ],
};

/** From Home back to Home, with no signal. Returns the temporary number. */
async function enrollOffline(page: Page, enrollment?: Enrollment): Promise<string> {
  await goOffline(page);
  const number = await enrollHousehold(page, enrollment);
  await button(page, 'Done').click();
  return number;
}

/** Ends on the record of an enrollment whose receipt another phone used first. */
async function haveEnrollmentRefused(page: Page, server: TestServer): Promise<string> {
  await signIn(page);
  const number = await enrollOffline(page, { ...FAMILY, receipt: 'R-0012' });
  await seedHousehold(server, { receiptNumber: 'R-0012' });
  await goOnline(page);
  await syncNow(page);
  await page.getByTestId('queue-row').filter({ hasText: 'already used in this period' }).click();
  return number;
}

/** Enrolls a second Almaz Tesfaye past the warning, syncs, and returns her household's number. */
async function enrollNamesake(page: Page): Promise<string> {
  await signIn(page);
  await button(page, /New household/).click();
  await reachReview(page, { head: ALMAZ });
  await expect(page.getByTestId('duplicate-warning')).toContainText(
    'Almaz Tesfaye may already be enrolled',
  );
  await button(page, /^Confirm/).click();
  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  const number = await page.getByTestId('household-number').innerText();
  await button(page, 'Done').click();
  return number;
}

async function receipts(server: TestServer): Promise<string[]> {
  const payments = await server.db.selectFrom('payments').select('receiptNumber').execute();
  return payments.map(({ receiptNumber }) => receiptNumber).sort();
}

test('check 8: an offline enrollment is sent on reconnecting, and its T- number is replaced', async ({
  page,
}) => {
  await signIn(page);
  const number = await enrollOffline(page);
  expect(number).toMatch(/^T-/);
  await openTab(page, 'Sync');
  await expect(shown(page, 'Waiting to send: 1')).toBeVisible();
  await expect(page.getByTestId('queue-row')).toContainText(number);

  await goOnline(page);
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await expect(page.getByTestId('queue-row')).toContainText(/H-.*Synced/);
  await expect(page.getByTestId('queue-row')).not.toContainText(number);
});

test('a family enrolled offline survives a reload, syncs by itself and reaches a second phone', async ({
  page,
  newPhone,
}) => {
  await signIn(page);
  const number = await enrollOffline(page, FAMILY);
  await page.reload();
  await expect(page.getByTestId('sync-tile')).toContainText('1');
  await openHousehold(page, number);
  await expect(shown(page, 'Members (4)')).toBeVisible();

  await goOnline(page);
  await expect(householdHero(page)).toContainText(/H-.*Synced/);
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(page.getByTestId('sync-tile')).toContainText('All sent');

  const other = await newPhone();
  await signIn(other);
  await (await search(other, number)).click();
  await expect(householdHero(other)).toContainText(/H-.*Abebe Kebede Alemu.*Active/);
  await expect(shown(other, 'Members (4)')).toBeVisible();
  await expect(shown(other, 'ሜሮን አበበ')).toBeVisible();
});

test('check 11: a possible duplicate is warned of, flagged after sync, and merged on the phone too', async ({
  page,
  server,
  newPhone,
}) => {
  const { householdNumber: earlier } = await seedHousehold(server);
  const later = await enrollNamesake(page);
  const office = await newPhone();
  await supervise(office, 'Possible duplicates');
  const flag = office.getByTestId('flag');
  await expect(flag).toContainText(earlier);
  await expect(flag).toContainText(later);
  await decide(flag, 'Merge');
  await expect(shown(office, 'No duplicates to review')).toBeVisible();

  await syncNow(page);
  await expect(await search(page, 'Almaz')).toHaveCount(1);
  await (await search(page, later)).click();
  await expect(householdHero(page)).toContainText(earlier);
  await expect(shown(page, 'Members (1)')).toBeVisible();
  await expect(shown(page, 'Owed back to the family')).toBeVisible();
  expect(await receipts(server)).toHaveLength(2);
});

test('two namesakes whom the supervisor keeps both stay enrolled', async ({
  page,
  server,
  newPhone,
}) => {
  await seedHousehold(server);
  await enrollNamesake(page);
  const office = await newPhone();
  await supervise(office, 'Possible duplicates');
  await decide(office.getByTestId('flag'), 'Keep both');
  await expect(shown(office, 'No duplicates to review')).toBeVisible();

  await syncNow(page);
  await expect(await search(page, 'Almaz')).toContainText(['Active', 'Active']);
});

test('an unsent household is edited under its number, then deleted outright', async ({
  page,
  server,
}) => {
  await signIn(page);
  const number = await enrollOffline(page);
  await openHousehold(page, number);
  await button(page, 'Edit enrollment').click();
  await button(page, 'Edit: Head of household').click();
  await field(page, 'Full name').fill('Abebe Kebede Worku');
  for (const step of ['Dependents', 'Membership type', 'Premium', 'Review and confirm']) {
    await button(page, 'Next').click();
    await expectStep(page, step);
  }
  await button(page, /^Confirm/).click();
  await expect(page.getByTestId('household-number')).toHaveText(number);
  await button(page, 'Done').click();
  await openHousehold(page, number);
  await expect(householdHero(page)).toContainText('Abebe Kebede Worku');

  await button(page, 'Delete household').click();
  await expect(page.getByRole('dialog')).toContainText('What became of the 250 ETB?');
  await button(page, 'Given back to the family').click();
  await expect(shown(page, 'No household found')).toBeVisible();
  await goOnline(page);
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await server.db.selectFrom('households').select('id').execute()).toEqual([]);
});

test('a refused enrollment is corrected and resent with its whole family', async ({
  page,
  server,
}) => {
  const number = await haveEnrollmentRefused(page, server);
  await button(page, 'Correct and resend').click();
  await button(page, 'Put it right').click();
  await field(page, 'Receipt number').fill('R-0013');
  await button(page, 'Next').click();
  await button(page, /^Confirm/).click();
  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  await button(page, 'Done').click();
  await expect(page.getByTestId('sync-tile')).toContainText('All sent');

  await (await search(page, number)).click();
  await expect(shown(page, 'Members (4)')).toBeVisible();
  expect(await receipts(server)).toEqual(['R-0012', 'R-0013']);
});

test('a refused enrollment is discarded after a warning about its cash', async ({
  page,
  server,
}) => {
  const number = await haveEnrollmentRefused(page, server);
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText(/250 ETB.*R-0012/s);
  await button(page, 'Given back to the family').click();
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  await expect(await search(page, 'Almaz')).toHaveCount(1);
  await field(page, 'Search').fill(number);
  await expect(shown(page, 'No household found')).toBeVisible();
  expect(await receipts(server)).toEqual(['R-0012']);
});
