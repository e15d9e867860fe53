import { expect, type Locator, type Page } from '@playwright/test';
import { button, openTab, signIn } from './app';

/** Signs in as the supervisor and opens one section of their tab. */
export async function supervise(page: Page, section: string): Promise<void> {
  await signIn(page, 'supervisor');
  await openTab(page, 'Supervisor');
  await button(page, new RegExp(section)).click();
}

/** Presses a button, then the same one in the dialog that it opens, giving a reason if one is due. */
export async function decide(within: Locator, action: string, reason?: string): Promise<void> {
  const dialog = within.page().getByRole('dialog');
  await within.getByRole('button', { name: action, exact: true }).click();
  if (reason) await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await dialog.getByRole('button', { name: action, exact: true }).click();
  await expect(dialog).toBeHidden();
}
