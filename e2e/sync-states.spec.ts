import { DAY_MS, SYNC_FORMAT } from '@cbhi/domain';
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
import { inspect } from './support/inspect';
import { labelsOf } from './support/labels';
import { renewWithCash } from './support/renewal';

// The service worker would take requests before a route sees them.
test.describe('with a server of another format', () => {
  test.use({ serviceWorkers: 'block' });

  for (const [side, format] of [
    ['app', SYNC_FORMAT + 1],
    ['server', SYNC_FORMAT - 1],
  ] as const) {
    test(`Home and Sync say that the ${side} needs an update`, async ({ page }) => {
      await signIn(page);
      await page.route('**/sync', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), format } });
      });
      await syncNow(page);
      await expect(shown(page, labelsOf('en')(`sync.outdated.${side}`)).last()).toBeVisible();
      await inspect(page, `en-navy/outdated-${side}`);

      await openTab(page, 'Settings');
      await page.getByRole('radio', { name: 'አማርኛ' }).click();
      const t = labelsOf('am');
      await openTab(page, t('tabs.home'));
      await expect(shown(page, t(`sync.outdated.${side}`)).last()).toBeVisible();
      await inspect(page, `am-navy/outdated-${side}`);
    });
  }
});

test('a refused renewal gives no cover, and its offline discard is named at sign-out', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0012');
  await seedHousehold(server, { receiptNumber: 'R-0012', head: { fullName: 'Hirut Bekele' } });
  await goOnline(page);
  await syncNow(page);
  await openTab(page, 'Find');
  const row = page.getByTestId('household-row').filter({ hasText: 'Almaz Tesfaye' });
  await expect(row).toContainText(/Expired.*Needs correction/);
  await inspect(page, 'en-navy/refused-in-find');
  await row.click();
  await expect(page.getByTestId('household-hero')).toContainText(/Expired.*Needs correction/);
  await inspect(page, 'en-navy/refused-household');

  await goOffline(page);
  await button(page, /Renewal.*Failed/).click();
  await button(page, 'Discard').click();
  await button(page, 'Given back to the family').click();
  await expect(shown(page, 'Waiting to send: 1')).toBeVisible();
  await inspect(page, 'en-navy/discard-waiting');
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Unsynced records: 1.*Almaz Tesfaye · Record discarded/,
  );
});

test('an officer locked out by a clock 8 days ahead gets back in offline once it is corrected', async ({
  page,
}) => {
  await signIn(page);
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(shown(page, 'If the phone’s date is wrong')).toBeVisible();
  await inspect(page, 'en-navy/session-expired');

  await page.clock.setSystemTime(Date.now());
  await button(page, labelsOf('en')('common.retry')).click();
  await expect(shown(page, 'your supervisor must approve what you save')).toBeVisible();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
});
