import type { TestServer } from '@cbhi/server/testing';
import type { Page } from '@playwright/test';
import { button, expect, seedHousehold, shown, signIn, test } from './support';
import { expectSavedAndSynced, typeDaughter } from './support/household';
import { inspect } from './support/inspect';
import {
  addDependents,
  chip,
  enrollHousehold,
  expectStep,
  field,
  reachReview,
  reachType,
  startWizard,
  type Enrollment,
} from './support/wizard';

const children = (count: number): NonNullable<Enrollment['dependents']> =>
  ['Dawit', 'Yonas', 'Abel', 'Nahom', 'Kaleb'].slice(0, count).map((name, place) => ({
    add: 'Son',
    name: `${name} Abebe`,
    born: `${2008 + 3 * place}-02-02`,
  }));

const payments = (server: TestServer) =>
  server.db
    .selectFrom('payments')
    .select(['receiptNumber', 'amount'])
    .orderBy('receiptNumber')
    .execute();

async function reachPremium(page: Page, name?: string): Promise<void> {
  await reachType(page, { head: { name } });
  await button(page, 'Next').click();
  await expectStep(page, 'Premium');
}

async function goThrough(page: Page, ...steps: string[]): Promise<void> {
  for (const step of steps) {
    await button(page, 'Next').click();
    await expectStep(page, step);
  }
}

test('a typed receipt keeps its amount when a member is added', async ({ page, server }) => {
  await startWizard(page);
  await reachReview(page, { dependents: children(4) });
  await button(page, 'Edit: Dependents').click();
  await addDependents(page, children(5).slice(4));
  await goThrough(page, 'Membership type', 'Premium', 'Review and confirm');
  await expect(page.getByTestId('balance')).toHaveText(/Outstanding\s*50 ETB/);
  await button(page, 'Confirm 250 ETB received').click();
  await expect.poll(() => payments(server)).toEqual([{ receiptNumber: 'R-0012', amount: 250_00 }]);
});

test('a typed receipt keeps its amount when a member is removed', async ({ page }) => {
  await startWizard(page);
  await reachReview(page, { dependents: children(5) });
  await button(page, 'Edit: Dependents').click();
  await button(page, 'Remove Kaleb Abebe').click();
  await button(page, 'Remove').click();
  await goThrough(page, 'Membership type', 'Premium');
  await expect(field(page, 'Amount received (ETB)')).toHaveValue('300');
  await expect(page.getByTestId('balance')).toHaveText(/Owed back.*50 ETB/);
});

test('switching to indigent asks what became of a typed payment', async ({ page, server }) => {
  await startWizard(page);
  await reachReview(page);
  await button(page, 'Edit: Membership type').click();
  await chip(page, 'Indigent').click();
  await expect(page.getByRole('dialog')).toContainText('What became of the 250 ETB?');
  await inspect(page, 'cash-fate-question');
  await button(page, 'Keep the payment').click();
  await expect(chip(page, 'Paying')).toBeChecked();

  await chip(page, 'Indigent').click();
  await button(page, 'Given back to the family').click();
  await field(page, 'Indigent list reference').fill('IL-7');
  await button(page, 'Next').click();
  await button(page, 'Confirm').click();
  await expect
    .poll(() => server.db.selectFrom('memberships').select('indigentNote').execute())
    .toEqual([{ indigentNote: 'Receipt R-0012 · 250 ETB · Given back to the family' }]);
  expect(await payments(server)).toEqual([]);
});

test('a renewal and a new dependent ask the same before dropping typed cash', async ({
  page,
  server,
}) => {
  const due = await seedHousehold(server, { lastYear: true });
  const full = await seedHousehold(server, {
    head: { fullName: 'Hirut Bekele' },
    dependents: children(4).map(({ name }) => ({ fullName: name })),
  });
  await signIn(page);
  await page.goto(`/app/household/${due.id}/renew`);
  await field(page, 'Receipt number').fill('R-7');
  await chip(page, 'Indigent').click();
  await expect(page.getByRole('dialog')).toContainText('What became of the 250 ETB?');

  await page.goto(`/app/household/${full.id}/add-member`);
  await typeDaughter(page, 'Meron Kebede');
  await field(page, 'Receipt number').fill('R-8');
  await chip(page, 'Pay later').click();
  await expect(page.getByRole('dialog')).toContainText('What became of the 50 ETB?');
  await button(page, 'Never taken').click();
  await expect(field(page, 'Receipt number')).toBeHidden();
});

test('2500 for 250 is asked about, and a receipt with no digit is refused', async ({ page }) => {
  await startWizard(page);
  await reachPremium(page);
  for (const receipt of ['abc', '-']) {
    await field(page, 'Receipt number').fill(receipt);
    if (receipt === 'abc') await button(page, 'Next').click();
    await expect(field(page, 'Receipt number')).toHaveAccessibleDescription(/digit/);
    await expect(button(page, 'Next')).toBeDisabled();
  }
  await field(page, 'Receipt number').fill('R-1');
  await field(page, 'Amount received (ETB)').fill('2500');
  await button(page, 'Next').click();
  await expect(page.getByRole('dialog')).toContainText('Did you receive 2,500 ETB?');
  await inspect(page, 'cash-slip-question');
  await button(page, 'Change the amount').click();
  await expectStep(page, 'Premium');
});

test('the next receipt is named on the button that takes it, and a jump is asked about', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true, amount: '0.00' });
  await signIn(page);
  await enrollHousehold(page, { receipt: '004101' });
  await button(page, 'Next household').click();
  await reachPremium(page, 'Girma Tadesse Molla');
  await expect(button(page, 'Next · receipt 004102')).toBeVisible();
  await inspect(page, 'cash-next-receipt');
  await field(page, 'Receipt number').fill('004150');
  await button(page, 'Next').click();
  await expect(page.getByRole('dialog')).toContainText(/004150.*004101/);
  await inspect(page, 'cash-gap-question');
  await button(page, 'Yes, it is right').click();
  await expectStep(page, 'Review and confirm');
  await button(page, 'Back').click();
  await goThrough(page, 'Review and confirm');
  await button(page, /^Confirm/).click();
  await expect(page.getByTestId('household-number')).toBeVisible();

  await page.goto(`/app/household/${id}/renew`);
  await button(page, 'Renew and record 250 ETB · receipt 004151').click();
  await expectSavedAndSynced(page);
  const receipts = (await payments(server)).map(({ receiptNumber }) => receiptNumber);
  expect(receipts).toEqual(['004101', '004150', '004151']);
});

test('a family that pays nothing yet takes no receipt', async ({ page, server }) => {
  await signIn(page);
  await enrollHousehold(page, { receipt: '004101' });
  await button(page, 'Next household').click();
  await reachPremium(page, 'Girma Tadesse Molla');
  await expect(button(page, 'Next · receipt 004102')).toBeVisible();
  await field(page, 'Amount received (ETB)').fill('0');
  await button(page, 'Next').click();
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  expect(await payments(server)).toHaveLength(1);
});

test('the receipt of a family that was set aside is not given to the next', async ({ page }) => {
  await startWizard(page);
  await reachReview(page, { receipt: '004101' });
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toContainText('250 ETB on receipt 004101');
  await button(page, 'Set aside for later').click();
  await button(page, /New household/).click();
  await reachPremium(page, 'Girma Tadesse Molla');
  await expect(button(page, 'Next · receipt 004102')).toBeVisible();
  await field(page, 'Receipt number').fill('004101');
  await expect(shown(page, 'unfinished form of Abebe Kebede Alemu')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
});
