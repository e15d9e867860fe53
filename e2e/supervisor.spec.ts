import { randomUUID } from 'node:crypto';
import { makeItem, toInstant } from '@cbhi/domain';
import type { TestServer } from '@cbhi/server/testing';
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
import { field, openHousehold } from './support/household';
import { decide, supervise } from './support/supervisor';

/** A payment from a phone whose date was wrong, which the server holds. */
async function sendHeldPayment(
  server: TestServer,
  membershipId: string,
  receiptNumber: string,
  amount: string,
) {
  const capturedAt = toInstant(server.clock.now());
  const payload = { capturedAt, timeUncertain: true, membershipId, receiptNumber, amount };
  const items = [makeItem('pay', { id: randomUUID(), recordId: randomUUID(), payload })];
  await server.call('POST', '/sync', { token: await server.token('officer'), body: { items } });
}

test('an officer has no Supervisor tab, and its links lead to Home', async ({ page }) => {
  await signIn(page);
  await expect(page.getByRole('tab')).toHaveCount(4);
  await page.goto('/app/supervise/periods');
  await expect(page.getByTestId('sync-tile')).toBeVisible();
});

test('a scheme’s first period is created, opened, edited and closed', async ({ page }) => {
  await signIn(page, 'otherSupervisor');
  await openTab(page, 'Supervisor');
  await button(page, /Periods and premiums/).click();
  await expect(shown(page, 'No period yet')).toBeVisible();
  await button(page, 'New period').click();
  await field(page, 'Premium per household').fill('250,50');
  await button(page, 'Save').click();
  await expect(shown(page, 'can be read in two ways').first()).toBeVisible();
  await field(page, 'Premium per household').fill('1,250.50');
  await button(page, 'Save').click();

  // The list under the form is refreshed before the form closes.
  const period = page.getByTestId('period').filter({ visible: true });
  await expect(period).toContainText(/Draft.*1,250.50 ETB/);
  await decide(period, 'Open period');
  await expect(period.getByText('Open', { exact: true })).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Each extra member').fill('40');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(period).toContainText('40 ETB');
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(shown(page, /Open until/)).toBeVisible();

  await openTab(page, 'Supervisor');
  await button(page, /Periods and premiums/).click();
  await decide(period, 'Close period');
  await expect(period).toContainText('Closed');
});

test('an officer who is moved to another kebele works there after a sync', async ({
  page,
  server,
  newPhone,
}) => {
  const { householdNumber } = await seedHousehold(server, { by: 'officer2' });
  const phone = await newPhone();
  await signIn(phone);
  await supervise(page, 'Officers');
  await button(page, /Hirut Bekele/).click();
  await page.getByRole('checkbox', { name: /Ambo Mesk/ }).click();
  await page.getByRole('checkbox', { name: /Bachima/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Hirut Bekele.*Bachima/)).toBeVisible();

  await syncNow(phone);
  await openHousehold(phone, householdNumber);
});

test('a deactivated officer is listed as such', async ({ page }) => {
  await supervise(page, 'Officers');
  await button(page, /Tolosa Gemechu/).click();
  await decide(page.locator('body'), 'Deactivate officer');
  await expect(
    page.getByRole('main').filter({ hasText: 'Hirut Bekele', visible: true }),
  ).toContainText(/Tolosa Gemechu.*Deactivated/s);
});

test('a merge leaves a person in the household that covers them, unless told otherwise', async ({
  page,
  server,
}) => {
  const dependents = [{ fullName: 'Dawit Kebede' }];
  await seedHousehold(server, { lastYear: true, dependents });
  await signIn(page, 'supervisor');
  // After the supervisor's last sync.
  const covered = await seedHousehold(server, { head: { fullName: 'ፀሐይ በቀለ' }, dependents });
  await openTab(page, 'Supervisor');
  await button(page, /Possible duplicates/).click();
  const flag = page.getByTestId('flag');
  await expect(flag).toContainText(`stays in ${covered.householdNumber}`);
  await expect(flag).toContainText(/Not covered.*Covered until/);
  await flag.getByRole('radio', { name: 'Earlier record' }).click();
  await expect(flag).toContainText(`removed from ${covered.householdNumber}`);
  await flag.getByRole('radio', { name: 'Later record' }).click();
  await decide(flag, 'Merge');
  await expect(flag).toBeHidden();

  await button(page, 'Back').click();
  await syncNow(page);
  await openHousehold(page, covered.householdNumber);
  await expect(shown(page, 'Members (2)')).toBeVisible();
});

test('held work is accepted or rejected, and the totals account for all its cash', async ({
  page,
  server,
}) => {
  const first = await seedHousehold(server, { amount: '100.00' });
  const second = await seedHousehold(server, { head: { fullName: 'ፀሐይ በቀለ' }, amount: '200.00' });
  await seedHousehold(server, { by: 'officer2', indigentRef: 'L-17' });
  await sendHeldPayment(server, first.membershipId, 'R-1', '150.00');
  await sendHeldPayment(server, second.membershipId, 'R-2', '50.00');
  await supervise(page, 'Held work');
  const items = page.getByTestId('unaccepted');
  await decide(items.filter({ hasText: 'Receipt R-1' }), 'Accept');
  await expect(items).toHaveCount(1);
  await decide(items, 'Reject', 'Not in the receipt book');
  await expect(shown(page, 'No held work')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Report/).click();
  const figures = page.getByTestId('figures');
  await expect(figures.filter({ hasText: 'Money' })).toContainText('Paid in cash450 ETB');
  await expect(figures.filter({ hasText: 'to date' })).toContainText('Outstanding50 ETB');
  await expect(items).toContainText(/rejected.*Receipt R-2/);
  await button(page, /Figures for/).click();
  await page.getByRole('radio', { name: /Tolosa Gemechu/ }).click();
  await expect(figures.first()).toContainText('New, indigent1');
});

test('a payment is voided and a membership cancelled, each with its reason', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server);
  await signIn(page, 'supervisor');
  await page.goto(`/app/supervise/household/${id}`);
  const dialog = page.getByRole('dialog');
  await button(page, 'Void payment').click();
  await dialog.getByRole('button', { name: 'Void payment' }).click();
  await expect(dialog).toContainText('Give a reason.');
  await dialog.getByRole('button', { name: 'Close' }).click();

  const membership = page.getByTestId('membership');
  await decide(membership, 'Void payment', 'Wrong family');
  await expect(membership).toContainText(/Pending payment.*Voided: Wrong family/);
  await decide(membership, 'Cancel membership', 'Moved away');
  await expect(membership).toContainText('Cancelled: Moved away');
});

test('offline, the supervisor is told that a connection is needed, and can try again', async ({
  page,
}) => {
  await signIn(page, 'supervisor');
  await goOffline(page);
  await openTab(page, 'Supervisor');
  // The tab's own notice moves its rows down as it appears.
  const notice = shown(page, 'Supervisor work needs a connection');
  await expect(notice).toBeVisible();
  await button(page, /Officers/).click();
  await expect(page.getByRole('heading', { name: 'Officers' })).toBeVisible();
  await expect(notice).toBeVisible();
  await goOnline(page);
  await button(page, 'Try again').click();
  await expect(button(page, /Hirut Bekele/)).toBeVisible();
});

test('a supervisor whose sign-in was revoked is led back to sign in', async ({ page, server }) => {
  await signIn(page, 'supervisor');
  await server.db
    .updateTable('sessions')
    .set({ expiresAt: toInstant(0) })
    .execute();
  await openTab(page, 'Supervisor');
  await expect(button(page, 'Sign in')).toBeVisible();
});
