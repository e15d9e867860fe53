import { randomUUID } from 'node:crypto';
import { makeItem, toInstant } from '@cbhi/domain';
import type { TestServer } from '@cbhi/server/testing';
import type { Page } from '@playwright/test';
import {
  button,
  changePeriod,
  expect,
  goOffline,
  goOnline,
  openTab,
  seedHousehold,
  shown,
  signIn,
  syncNow,
  test,
  type SeededHousehold,
} from './support';
import { expectSavedAndSynced, field, openHousehold, typeDaughter } from './support/household';
import { inspect } from './support/inspect';
import { renewWithCash } from './support/renewal';

const DUE = { lastYear: true, amount: '0.00' };

const payments = (server: TestServer) =>
  server.db
    .selectFrom('payments')
    .select(['receiptNumber', 'amount'])
    .orderBy('receiptNumber')
    .execute();

/** Ends the app and starts it on Home, once what was typed has had time to reach the disk. */
async function restart(page: Page): Promise<void> {
  await page.waitForTimeout(500);
  await page.goto('/app/');
  await expect(page.getByTestId('sync-tile')).toBeVisible();
}

async function openRenewal(page: Page, { householdNumber }: SeededHousehold): Promise<void> {
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
}

async function expectProposed(page: Page, { id }: SeededHousehold, receipt: string): Promise<void> {
  await page.goto(`/app/household/${id}/renew`);
  await expect(button(page, `Renew and record 250 ETB · receipt ${receipt}`)).toBeVisible();
}

async function setWindow(page: Page, server: TestServer, status: string): Promise<void> {
  await changePeriod(server, server.period.id, { status });
  await syncNow(page);
  await openTab(page, 'Home');
}

/** Two families that are due, and a book whose last receipt is R-0012. Ends in the first one's renewal. */
async function startRenewal(
  page: Page,
  server: TestServer,
): Promise<[SeededHousehold, SeededHousehold]> {
  const seed = (fullName: string) => seedHousehold(server, { ...DUE, head: { fullName } });
  const [earlier, family, next] = [
    await seed('Lemlem Haile'),
    await seed('Almaz Tesfaye'),
    await seed('Hirut Bekele'),
  ];
  await signIn(page);
  await renewWithCash(page, earlier.id, 'R-0012');
  await openRenewal(page, family);
  return [family, next];
}

test('a renewal outlasts the app with its receipt and amount, and is saved once', async ({
  page,
  server,
}) => {
  const [, next] = await startRenewal(page, server);
  await field(page, /Receipt/).fill('R-0013');
  await restart(page);
  await expectProposed(page, next, 'R-0014');
  await changePeriod(server, server.period.id, { premiumPerHousehold: '400.00' });
  await restart(page);
  await syncNow(page);
  await openTab(page, 'Home');
  await expect(shown(page, 'A renewal is not finished')).toBeVisible();
  await expect(shown(page, 'Almaz Tesfaye · Ambo Mesk Receipt R-0013')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByTestId('balance')).toHaveText(/Outstanding\s*150 ETB/);
  await page.reload();
  await expect(field(page, /Receipt/)).toHaveValue('R-0013');
  await button(page, 'Renew and record 250 ETB').click();
  await expectSavedAndSynced(page);
  expect((await payments(server)).slice(1)).toEqual([{ receiptNumber: 'R-0013', amount: 250_00 }]);
  await restart(page);
  await expect(shown(page, 'not finished')).toBeHidden();
});

test('a changed amount keeps the receipt that was proposed for it', async ({ page, server }) => {
  const [family, next] = await startRenewal(page, server);
  await field(page, /Amount/).fill('100');
  await expect(button(page, 'Renew and record 100 ETB · receipt R-0013')).toBeVisible();
  await restart(page);
  await expectProposed(page, next, 'R-0014');
  await restart(page);
  await openRenewal(page, family);
  await expect(field(page, /Receipt/)).toHaveValue('R-0013');
  await expect(button(page, 'Renew and record 100 ETB')).toBeVisible();
});

test('a payment returns from Home, and is gone once saved', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { amount: '0.00' });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, /^Record payment/).click();
  await field(page, /Receipt/).fill('R-0200');
  await field(page, /Amount/).fill('100');
  await restart(page);
  await expect(shown(page, 'A payment is not finished')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Record 100 ETB').click();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(shown(page, 'not finished')).toBeHidden();
  await expect.poll(() => payments(server)).toEqual([{ receiptNumber: 'R-0200', amount: 100_00 }]);
});

test('a renewal that another phone made first offers its cash as a payment', async ({
  page,
  server,
}) => {
  const family = await seedHousehold(server, DUE);
  await signIn(page);
  await goOffline(page);
  await openRenewal(page, family);
  await field(page, /Receipt/).fill('R-0013');
  const renewal = makeItem('renew', {
    id: randomUUID(),
    recordId: randomUUID(),
    payload: {
      capturedAt: toInstant(server.clock.now()),
      householdId: family.id,
      periodId: server.period.id,
      periodVersion: server.period.version,
      type: 'paying',
      payment: { id: randomUUID(), receiptNumber: 'B-1', amount: '100.00' },
    },
  });
  const token = await server.token('officer');
  await server.call('POST', '/sync', { token, body: { items: [renewal] } });
  await goOnline(page);

  await expect(shown(page, 'Already enrolled for this period')).toBeVisible();
  await expect(shown(page, 'A payment is not finished')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Your renewal was not saved')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText(/Owed back.*100 ETB/);
  await inspect(page, 'drafts-renewed-meanwhile');
  await button(page, 'Record 250 ETB').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /250 ETB/ })
    .click();
  await expect
    .poll(() => payments(server))
    .toEqual([
      { receiptNumber: 'B-1', amount: 100_00 },
      { receiptNumber: 'R-0013', amount: 250_00 },
    ]);
  await expect(shown(page, 'not finished')).toBeHidden();
});

for (const [answer, proposed] of [
  ['Given back to the family', 'R-0014'],
  ['Never taken', 'R-0013'],
] as const) {
  test(`a renewal discarded as "${answer}" leaves ${proposed} next`, async ({ page, server }) => {
    await startRenewal(page, server);
    await field(page, /Receipt/).fill('R-0013');
    for (const last of ['Keep the payment', answer]) {
      await expect(field(page, /Receipt/)).toHaveValue('R-0013');
      await button(page, 'Back').click();
      await button(page, 'Discard').click();
      await expect(page.getByRole('dialog')).toContainText('What became of the 250 ETB?');
      await button(page, last).click();
    }
    await button(page, /^Renew(?! and)/).click();
    await expect(button(page, `Renew and record 250 ETB · receipt ${proposed}`)).toBeVisible();
    await restart(page);
    await expect(shown(page, 'not finished')).toBeHidden();
  });

  test(`a lapsed draft discarded as "${answer}" leaves ${proposed} next`, async ({
    page,
    server,
  }) => {
    const [, next] = await startRenewal(page, server);
    await field(page, /Receipt/).fill('R-0013');
    await restart(page);
    await setWindow(page, server, 'closed');
    const notice = shown(page, /window closed.*receipt R-0013, give it back.*250 ETB/);
    for (const last of ['Cancel', answer]) {
      await expect(notice).toBeVisible();
      await button(page, 'Discard').click();
      await expect(page.getByRole('dialog')).toContainText(
        /What became of the cash on receipt R-0013\?.*250 ETB.*Almaz Tesfaye/,
      );
      await button(page, last).click();
    }
    await expect(notice).toBeHidden();
    await setWindow(page, server, 'open');
    await expect(shown(page, 'not finished')).toBeHidden();
    await expectProposed(page, next, proposed);
  });
}

test('a proposed receipt whose cash was given back is not proposed again', async ({
  page,
  server,
}) => {
  const [, next] = await startRenewal(page, server);
  await field(page, /Amount/).fill('100');
  await expect(button(page, 'Renew and record 100 ETB · receipt R-0013')).toBeVisible();
  await restart(page);
  await setWindow(page, server, 'closed');
  await button(page, 'Discard').click();
  await button(page, 'Given back to the family').click();
  await setWindow(page, server, 'open');
  await expectProposed(page, next, 'R-0014');
});

async function discardForm(page: Page): Promise<void> {
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
}

/** Offline, saves a renewal with this amount on R-0013, and opens its correction. */
async function correctRenewal(page: Page, server: TestServer, amount: string): Promise<void> {
  await startRenewal(page, server);
  await goOffline(page);
  await field(page, /Amount/).fill(amount);
  await button(page, amount === '0' ? /^Renew / : /^Renew and record.*R-0013/).click();
  await expect(page.getByTestId('household-hero')).toContainText('Not synced yet');
  await restart(page);
  await openTab(page, 'Sync');
  await button(page, /Almaz Tesfaye.*Renewal/).click();
  await button(page, /^Edit/).click();
}

test('discarding a new member’s form asks what became of its cash', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { dependents: [{}, {}, {}, {}] });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, /Add dependent/).click();
  await typeDaughter(page, 'Meron Kebede');
  await field(page, /Receipt/).fill('R-0013');
  await discardForm(page);
  await expect(page.getByRole('dialog')).toContainText('What became of the 50 ETB?');
  await button(page, 'Keep the payment').click();
  await expect(field(page, /Receipt/)).toHaveValue('R-0013');
});

test('discarding a correction asks about cash that it added', async ({ page, server }) => {
  await correctRenewal(page, server, '0');
  await field(page, /Amount/).fill('250');
  await field(page, /Receipt/).fill('R-0013');
  await discardForm(page);
  await expect(page.getByRole('dialog')).toContainText('What became of the 250 ETB?');
});

test('discarding a correction leaves the cash that is in the book', async ({ page, server }) => {
  await correctRenewal(page, server, '250');
  await field(page, /Receipt/).fill('R-0014');
  await discardForm(page);
  await expect(button(page, /Almaz Tesfaye.*Renewal/)).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => payments(server))
    .toContainEqual({ receiptNumber: 'R-0013', amount: 250_00 });
});

test('signing out does not call a payment unfinished once it has synced', async ({
  page,
  server,
}) => {
  await correctRenewal(page, server, '250');
  await field(page, /Receipt/).fill('R-0014');
  await restart(page);
  await goOnline(page);
  await openTab(page, 'Sync');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('dialog')).not.toContainText('not finished');
});

test('a form that opens on a draft says that its receipt is not recorded yet', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { amount: '0.00' });
  await signIn(page);
  const openPayment = async (): Promise<void> => {
    await openHousehold(page, householdNumber);
    await button(page, /^Record payment/).click();
  };
  await openPayment();
  await field(page, /Receipt/).fill('R-0200');
  await expect(shown(page, 'not finished')).toBeHidden();
  await restart(page);
  await openPayment();
  await expect(field(page, /Receipt/)).toHaveValue('R-0200');
  await expect(shown(page, 'A payment is not finished')).toBeVisible();
  await expect(shown(page, 'Receipt R-0200')).toBeVisible();
});
