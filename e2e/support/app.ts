import { TEST_PASSWORD, type TestUser } from '@cbhi/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the page, so text is looked for among what shows. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** From the sign-in screen, through the server's own page. */
export async function submitSignIn(page: Page, username: TestUser): Promise<void> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in').click()]);
  await popup.getByLabel('Username').fill(username);
  await popup.getByLabel('Password').fill(TEST_PASSWORD);
  await button(popup, 'Sign in').click();
}

/** Opens the app and ends on Home, with the kebele's households on the phone. */
export async function signIn(page: Page, username: TestUser = 'officer'): Promise<void> {
  await page.goto('/app/');
  await submitSignIn(page, username);
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(page.getByText('The household list is incomplete')).toBeHidden();
}

/** Waits until the app is cached, so that it can be reloaded with no network. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** From any tab. Ends on Sync once the run is over, whatever it brought. */
export async function syncNow(page: Page): Promise<void> {
  await openTab(page, 'Sync');
  const sync = button(page, 'Sync now');
  await expect(sync).toBeEnabled();
  await Promise.all([page.waitForResponse('**/sync'), sync.click()]);
  await expect(sync).toBeEnabled();
}
