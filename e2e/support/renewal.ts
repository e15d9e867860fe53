import { expect, type Page } from '@playwright/test';
import { button } from './app';
import { field, householdHero } from './household';

/** Renews for 250 birr, and ends on Home. */
export async function renewWithCash(
  page: Page,
  householdId: string,
  receipt: string,
): Promise<void> {
  await page.goto(`/app/household/${householdId}`);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill(receipt);
  await button(page, 'Renew and record 250 ETB').click();
  await expect(householdHero(page)).toContainText('Active');
  await page.goto('/app/');
  await expect(page.getByTestId('sync-tile')).toBeVisible();
}
