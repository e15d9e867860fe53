import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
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
import { field } from './support/household';
import { renewWithCash } from './support/renewal';
import { decide, supervise } from './support/supervisor';
import { LOOKS, Tour } from './support/tour';

const row = (page: Page, text: string | RegExp): Locator =>
  page.getByTestId('cash-row').filter({ hasText: text, visible: true });
const inHand = (page: Page): Locator => page.getByTestId('cash-in-hand').filter({ visible: true });

async function openBook(page: Page): Promise<void> {
  await page.goto('/app/');
  await button(page, /Cash in hand/).click();
}

test("an officer's week: receipts, a refund and a hand-over offline, then the office's count", async ({
  page,
  server,
  newPhone,
}) => {
  test.slow();
  const head = (fullName: string) => ({ head: { fullName } });
  const due = { lastYear: true, amount: '0.00' };
  const first = await seedHousehold(server, { ...due, ...head('Lemlem Haile') });
  const second = await seedHousehold(server, { ...due, ...head('Tolosa Gemechu') });
  const overpaid = await seedHousehold(server, {
    ...head('Girma Tadesse'),
    receiptNumber: '004100',
    amount: '300.00',
  });
  await signIn(page);
  await goOffline(page);

  await renewWithCash(page, first.id, '004101');
  await renewWithCash(page, second.id, '004102');
  await page.goto(`/app/household/${overpaid.id}`);
  await button(page, 'Refund 50 ETB').click();
  await field(page, /Amount given back/).fill('60');
  await expect(shown(page, 'This is more than the family is owed.')).toBeVisible();
  await field(page, /Amount given back/).fill('50');
  await button(page, 'Refund 50 ETB').click();
  await expect(page.getByTestId('household-hero')).toBeVisible();
  await expect(button(page, /^Refund/).filter({ hasText: 'ETB' })).toBeHidden();

  await openBook(page);
  await expect(inHand(page)).toContainText('750 ETB');
  await expect(row(page, 'Refund')).toContainText(/−50 ETB.*Girma Tadesse.*Not synced yet/);
  await button(page, 'Hand over cash').click();
  await button(page, 'Hand over 750 ETB').click();
  await expect(shown(page, /Enter the number on the bank slip/)).toBeVisible();
  await field(page, /Bank slip/).fill('<b>CBE-77');
  await button(page, 'Hand over 750 ETB').click();
  await button(page, 'Print the sheet').click();
  const sheet = page.frameLocator('iframe').locator('body');
  await expect(sheet).toContainText(/<b>CBE-77.*004100.*004101.*004102.*−50 ETB.*−750 ETB/s);
  await button(page, 'Back').click();
  await expect(inHand(page)).toContainText(/\D0 ETB/);

  await button(page, 'Back').click();
  await goOnline(page);
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  const office = await newPhone();
  await supervise(office, 'In hand, hand-overs');
  await button(office, /Hirut Bekele.*750 ETB to confirm/s).click();
  await button(office, 'Confirm the count').click();
  const dialog = office.getByRole('dialog');
  await dialog.getByRole('textbox', { name: /Amount counted/ }).fill('700');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill('One note short');
  await dialog.getByRole('button', { name: 'Confirm the count' }).click();
  await expect(inHand(office)).toContainText('50 ETB');
  await row(office, '004102').getByRole('button', { name: 'Correct the payment' }).click();
  await dialog.getByRole('textbox', { name: 'Receipt number' }).fill('004105');
  await dialog.getByRole('button', { name: 'Close' }).click();
  await decide(row(office, '004102'), 'Correct the payment', 'Misread');

  await syncNow(page);
  const reinstalled = await newPhone();
  await signIn(reinstalled);
  for (const phone of [page, reinstalled]) {
    await openBook(phone);
    await expect(inHand(phone)).toContainText('50 ETB');
    await expect(row(phone, 'Hand-over')).toContainText(/750 ETB to 700 ETB · One note short/);
    await expect(shown(phone, 'Receipts 004102 to 004104 are not in the book')).toBeVisible();
  }
  const { body } = await server.call('GET', '/cash', { token: await server.token('officer') });
  expect(body).toMatchObject({ received: '800.00', refunded: '50.00', inHand: '50.00' });
});

test('the loser of two renewals on one receipt can change its number, and each birr counts once', async ({
  page,
  server,
  newPhone,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true, amount: '0.00' });
  const other = await newPhone();
  await signIn(page);
  await signIn(other);
  await goOffline(page);
  await renewWithCash(page, id, 'R-12');
  await renewWithCash(other, id, 'r0012');
  await syncNow(other);
  await goOnline(page);
  await syncNow(page);

  await page.getByTestId('queue-row').filter({ hasText: 'Already enrolled' }).click();
  await expect(shown(page, /Receipt R-12 is already on the record of Almaz/)).toBeVisible();
  await button(page, 'Discard').click();
  await expect(button(page, 'Entered twice, or by mistake')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Change the receipt number').click();
  await field(page, /Receipt/).fill('R-13');
  await button(page, /^Record 250 ETB/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /250 ETB/ })
    .click();
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /Cash in hand/)).toContainText('500 ETB');
});

for (const { language, palette } of LOOKS) {
  test(`the cash screens are accessible and fit, in ${language} on ${palette}`, async ({
    page,
    server,
    newPhone,
  }) => {
    test.slow();
    const tour = new Tour(page, language, palette, 'officer');
    await tour.seedKebele(server);
    const head = { fullName: tour.names.enrolled[0], sex: 'M' } as const;
    const overpaid = await seedHousehold(server, {
      head,
      receiptNumber: '004515',
      amount: '300.00',
    });
    const capturedAt = new Date(server.clock.now()).toISOString();
    const payload = {
      capturedAt,
      membershipId: overpaid.membershipId,
      receiptNumber: '4515',
      amount: '20',
    };
    const lost = {
      id: randomUUID(),
      table: 'payments',
      op: 'insert',
      recordId: randomUUID(),
      payload,
    };
    await server.call('POST', '/sync', {
      token: await server.token('officer'),
      body: { items: [lost] },
    });
    await tour.launch();
    await tour.signIn();

    await page.goto(`/app/household/${overpaid.id}/refund`);
    await expect(shown(page, tour.t('refund.owed'))).toBeVisible();
    await tour.see('cash-refund');
    await page.goto('/app/');
    await tour.press('cash.inHand');
    await expect(row(page, '004515')).toBeVisible();
    await tour.see('cash-book');
    await row(page, tour.t('cash.state.refused')).click();
    await tour.press('cash.sayFate');
    await expect(page.getByRole('dialog')).toBeVisible();
    await tour.see('cash-fate');
    await tour.press('cash.fate.given_back');
    await expect(shown(page, tour.t('cash.state.discarded')).last()).toBeVisible();
    await tour.back();
    await tour.press('handover.action');
    await tour.fill('handover.reference', 'CBE-20931');
    await tour.see('cash-hand-over');
    await page.getByRole('button').last().click();
    await expect(shown(page, tour.t('cash.state.unconfirmed')).last()).toBeVisible();
    await tour.see('cash-handed-over');

    const office = new Tour(await newPhone(), language, palette, 'supervisor');
    await office.launch();
    await office.signIn();
    await office.tab('supervisor');
    await office.press('supervise.cash.caption');
    await expect(office.page.getByTestId('officer-cash').first()).toBeVisible();
    await office.see('cash-officers');
    await button(office.page, /Hirut Bekele/).click();
    await expect(inHand(office.page)).toBeVisible();
    await office.see('cash-book');
    await office.press('supervise.cash.count');
    await office.seeDialog('cash-count', 'common.close');
    await office.press('supervise.cash.correct');
    await office.seeDialog('cash-correct', 'common.close');
  });
}
