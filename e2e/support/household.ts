import type { TestServer } from '@cbhi/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';
import { openTab, shown } from './app';

export function field(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name });
}

export function householdHero(page: Page): Locator {
  return page.getByTestId('household-hero');
}

/** Find keeps the earlier rows on screen until the new ones come, so this waits for those. */
export async function openOnlyMatch(page: Page): Promise<void> {
  const rows = page.getByTestId('household-row');
  await expect(rows).toHaveCount(1);
  await rows.click();
}

/** From any tab. The list is emptied first, so that no earlier row can pass for a result. */
export async function search(page: Page, text: string): Promise<Locator> {
  await openTab(page, 'Find');
  await field(page, 'Search').fill('H-999999');
  await expect(shown(page, 'No household found')).toBeVisible();
  await field(page, 'Search').fill(text);
  return page.getByTestId('household-row');
}

/** From any tab, through Find. */
export async function openHousehold(page: Page, householdNumber: string): Promise<void> {
  await (await search(page, householdNumber)).filter({ hasText: householdNumber }).click();
  await expect(householdHero(page)).toContainText(householdNumber);
}

/** Waits until a form has closed and the server has what it saved. */
export async function expectSavedAndSynced(page: Page): Promise<void> {
  await expect(householdHero(page)).toBeVisible();
  await expect(householdHero(page)).toContainText('Synced');
}

export function changeRecords(server: TestServer): Promise<Record<string, string | null>[]> {
  return server.db
    .selectFrom('changeLog')
    .select(['field', 'oldValue', 'newValue'])
    .where('entity', 'in', ['member', 'household'])
    .orderBy('field')
    .execute();
}

/** Fills in Add dependent, which opens with the name focused. */
export async function typeDaughter(page: Page, fullName: string): Promise<void> {
  await expect(field(page, 'Full name')).toBeFocused();
  await page.keyboard.type(fullName);
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.keyboard.type('05062020');
  await page.getByRole('radio', { name: 'Child' }).click();
}
