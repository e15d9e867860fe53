import { readFileSync } from 'node:fs';
import { TEST_PASSWORD } from '@cbhi/server/testing';
import { button, expect, goOffline, openTab, seedHousehold, shown, signIn, test } from './support';
import { renewWithCash } from './support/renewal';

test('check 2: Afaan Oromo changes the labels at once and is kept after a restart', async ({
  page,
}) => {
  const om = JSON.parse(readFileSync('mobile/locales/om.json', 'utf8'));
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Afaan Oromo' }).click();
  await expect(page.getByRole('heading', { name: om.tabs.settings })).toBeVisible();
  await expect(button(page, om.settings.signOut)).toBeVisible();

  await page.reload();
  await openTab(page, om.tabs.home);
  await expect(shown(page, om.home.newHousehold)).toBeVisible();
  await expect(shown(page, 'New household')).toBeHidden();
});

test('check 12: signing out with 2 unsynced records is blocked by a question that names them', async ({
  page,
  server,
}) => {
  const first = await seedHousehold(server, { lastYear: true });
  const second = await seedHousehold(server, { lastYear: true, head: { fullName: 'ፀሐይ ገብረማርያም' } });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, first.id, 'R-0001');
  await renewWithCash(page, second.id, 'R-0002');

  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Unsynced records: 2.*Almaz Tesfaye · Renewal\s+– ፀሐይ ገብረማርያም · Renewal/,
  );
  await button(page, 'Stay signed in').click();
  await expect(page.getByRole('tab', { name: 'Sync' })).toContainText('2');

  await button(page, 'Sign out').click();
  await button(page, 'Erase and sign out').click();
  await expect(shown(page, 'Connect to sign in')).toBeVisible();
});

test.describe('on an Amharic phone', () => {
  test.use({ locale: 'am-ET' });

  test('an account with no language of its own keeps the app in Amharic', async ({ page }) => {
    const am = JSON.parse(readFileSync('mobile/locales/am.json', 'utf8'));
    await page.goto('/app/');
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, am.signIn.submit).click(),
    ]);
    await popup.locator('[name=username]').fill('officer');
    await popup.locator('[name=password]').fill(TEST_PASSWORD);
    await popup.getByRole('button').click();
    await expect(shown(page, am.home.newHousehold)).toBeVisible();
  });
});
