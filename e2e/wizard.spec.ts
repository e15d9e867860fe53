import type { Locator, Page } from '@playwright/test';
import { button, expect, seedHousehold, shown, signIn, syncNow, test } from './support';
import {
  chip,
  enrollHousehold,
  expectStep,
  FAMILY,
  field,
  fillBirth,
  fillHead,
  reachReview,
  reachType,
  startWizard,
} from './support/wizard';

test('check 3: a paying family is active for the period and gets its number at sync', async ({
  page,
  server,
}) => {
  await signIn(page);
  await enrollHousehold(page, { dependents: FAMILY, receipt: 'R-0012', amount: '250' });
  await expect(shown(page, 'Members: 4')).toBeVisible();
  await expect(shown(page, /^Active$/)).toBeVisible();
  const { coverageStart, coverageEnd } = server.period;
  const written = (date: string): string => {
    const [, day, month, year] = new Date(date).toUTCString().split(' ');
    return `${Number(day)} ${month} ${year}`;
  };
  await expect(page.getByRole('main').getByTestId('coverage')).toContainText(
    `${written(coverageStart)} – ${written(coverageEnd)}`,
  );
  await button(page, 'Done').click();
  await syncNow(page);
  await page.getByRole('tab', { name: 'Find' }).click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Abebe');
  await expect(button(page, /Abebe Kebede Alemu.*H-\d{6}/).first()).toBeVisible();
});

test('check 4: 100 of 250 shows 150 outstanding and leaves payment pending', async ({ page }) => {
  await startWizard(page);
  await reachReview(page, { amount: '100' });
  await expect(shown(page, 'Outstanding')).toBeVisible();
  await expect(shown(page, '150 ETB')).toBeVisible();
  await button(page, 'Confirm 100 ETB received').click();
  await expect(shown(page, 'Household saved')).toBeVisible();
  await expect(shown(page, /Pending payment|Payment pending/)).toBeVisible();
});

test('check 5: an indigent family needs a reference, then is active for nothing', async ({
  page,
}) => {
  await startWizard(page);
  await reachType(page);
  await chip(page, 'Indigent').click();
  await button(page, 'Next').click();
  const reference = field(page, 'Indigent list reference');
  await expect(reference).toHaveAccessibleDescription(/Enter the family’s reference/);
  await expect(button(page, 'Next')).toBeDisabled();
  await reference.fill('IL-77');
  await button(page, 'Next').click();
  await button(page, 'Confirm').click();
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect(page.getByRole('main').getByTestId('premium-due')).toHaveText(/due\s*0 ETB/);
});

test('check 7: a birth in the future shows an error and disables Next', async ({ page }) => {
  await startWizard(page);
  await fillHead(page, { head: { born: `${new Date().getFullYear() + 1}-05-12` } });
  await expect(field(page, 'Year')).toHaveAccessibleDescription(/birth is in the future/);
  await expect(button(page, 'Next')).toBeDisabled();
  await fillBirth(page, '1980-05-12');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('check 10: a receipt already used in the period is refused', async ({ page, server }) => {
  await seedHousehold(server, { receiptNumber: 'R-0012' });
  await startWizard(page);
  await reachType(page);
  await chip(page, 'Paying').click();
  await button(page, 'Next').click();
  await field(page, 'Receipt number').fill('R-0012');
  await expect(field(page, 'Receipt number')).toHaveAccessibleDescription(/already used/);
  await expect(button(page, 'Next')).toBeDisabled();
  await field(page, 'Receipt number').fill('R-0013');
  await button(page, 'Next').click();
  await expectStep(page, 'Review and confirm');
});

/** Counts taps, and types only where the focus already is. */
function thumb(page: Page) {
  const counted = {
    taps: 0,
    async tap(target: Locator) {
      counted.taps += 1;
      await target.click();
    },
    async keyboardNext() {
      counted.taps += 1;
      await page.keyboard.press('Enter');
    },
    async type(label: string, text: string) {
      await expect(field(page, label)).toBeFocused();
      await page.keyboard.type(text);
    },
    async typeBirth(born: string) {
      const [year = '', month = '', day = ''] = born.split('-');
      await counted.type('Day', day);
      await counted.type('Month', month);
      await counted.type('Year', year);
    },
  };
  return counted;
}

test('a paying head and 3 dependents take 13 taps from Home to saved', async ({ page }) => {
  await signIn(page);
  const officer = thumb(page);
  await officer.tap(button(page, /New household/));
  await officer.type('Full name', 'Abebe Kebede Alemu');
  await officer.tap(page.getByRole('radio', { name: 'Male', exact: true }));
  await officer.typeBirth('1980-05-12');
  await officer.type('Village or gote', 'Gote 1');
  await officer.tap(button(page, 'Next'));
  for (const { add, name, born } of FAMILY) {
    await officer.tap(button(page, `Add: ${add}`));
    await officer.type('Full name', name);
    await officer.keyboardNext();
    await officer.typeBirth(born);
  }
  await officer.tap(button(page, 'Next'));
  await expect(chip(page, 'Paying')).toBeChecked();
  await officer.tap(button(page, 'Next'));
  await officer.type('Receipt number', 'R-0012');
  await officer.tap(button(page, 'Next'));
  await officer.tap(button(page, 'Confirm 250 ETB received'));
  await expect(shown(page, 'Gote 1 · Members: 4')).toBeVisible();
  expect(officer.taps).toBe(13);
});

test('Confirm pressed twice makes one household', async ({ page }) => {
  await startWizard(page);
  await reachReview(page);
  await expect(button(page, /^Confirm/)).toBeEnabled();
  await button(page, /^Confirm/).evaluate((confirm: HTMLElement) => {
    confirm.click();
    confirm.click();
  });
  await button(page, 'Done').click();
  await expect(page.getByTestId('today-new')).toHaveText(/^\D*1\D*$/);
  await expect(shown(page, 'A household is not finished')).toBeHidden();
});

test('the slip holds the number, the family and the receipt', async ({ page }) => {
  await signIn(page);
  await enrollHousehold(page, { dependents: FAMILY, amount: '100', village: 'Gote <b>1' });
  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  const number = await page.getByTestId('household-number').innerText();
  const printed = page.waitForFunction(() => document.querySelector('iframe')?.srcdoc);
  await button(page, 'Print slip').click();
  const slip = await page.context().newPage();
  await slip.setContent(String(await (await printed).jsonValue()));
  await expect(slip.getByRole('heading', { level: 1 })).toHaveText(number);
  for (const row of [
    'Village or gote Gote <b>1',
    'Premium due 250 ETB',
    'Received 100 ETB',
    'Receipt number R-0012',
    'Outstanding 150 ETB',
    'Abebe Kebede Alemu',
    ...FAMILY.map(({ name }) => name),
  ])
    await expect(slip.getByRole('row', { name: row })).toBeVisible();
});

test('the wizard is behind the sign-in gate', async ({ page }) => {
  await page.goto('/app/enroll');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(field(page, 'Full name')).toBeHidden();
});
