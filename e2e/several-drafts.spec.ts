import type { Page } from '@playwright/test';
import { button, expect, openTab, seedHousehold, shown, signIn, test } from './support';
import { expectSavedAndSynced, openHousehold, typeDaughter } from './support/household';
import { inspect } from './support/inspect';
import { expectStep, field, reachReview, startWizard, takePhoto } from './support/wizard';

async function setAside(page: Page): Promise<void> {
  await button(page, 'Close').click();
  await button(page, 'Set aside for later').click();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(page).toHaveURL(/app\/?$/);
}

/** Abebe at the review, and Hirut with a half-typed Ethiopian date. */
async function setTwoAside(page: Page): Promise<void> {
  await startWizard(page);
  await reachReview(page);
  await setAside(page);
  await button(page, /New household/).click();
  await expect(field(page, 'Full name')).toHaveValue('');
  await field(page, 'Full name').fill('Hirut Bekele');
  await button(page, /Switch calendar/).click();
  await field(page, 'Day').fill('12');
  await field(page, 'Year').fill('198');
  await setAside(page);
}

test('two families are set aside, and each resumes with all that was typed', async ({ page }) => {
  await setTwoAside(page);
  await page.reload();
  await expect(shown(page, 'Hirut Bekele · Abebe Kebede Alemu')).toBeVisible();
  await inspect(page, 'drafts-home');
  await button(page, 'Continue').click();
  await inspect(page, 'drafts-list');
  await button(page, /Abebe Kebede Alemu.*Receipt R-0012/).click();
  await button(page, 'Confirm 250 ETB received').click();
  await button(page, 'Done').click();

  await expect(shown(page, 'Hirut Bekele · Ambo Mesk')).toBeVisible();
  await button(page, 'Continue').click();
  await expectStep(page, 'Head of household');
  await expect(button(page, /^Ethiopian calendar/)).toBeVisible();
  await expect(field(page, 'Day')).toHaveValue('12');
  await expect(field(page, 'Year')).toHaveValue('198');
  await button(page, 'Close').click();
  await inspect(page, 'drafts-leave-question');
  await button(page, 'Discard').click();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(shown(page, 'not finished')).toBeHidden();
});

test('signing out names every draft', async ({ page, server }) => {
  const { id } = await seedHousehold(server);
  await setTwoAside(page);
  await page.goto(`/app/household/${id}/add-member`);
  await typeDaughter(page, 'Meron Kebede');
  await takePhoto(page);
  await page.goto('/app/');
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Meron Kebede[^]*Hirut Bekele[^]*Abebe Kebede Alemu/,
  );
});

test('a dependent’s form returns from Home with its photo, and is gone once saved', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server);
  await signIn(page);
  await page.goto(`/app/household/${id}/add-member`);
  await typeDaughter(page, 'Meron Kebede');
  await takePhoto(page);
  const camera = page.waitForEvent('filechooser');
  await button(page, 'Retake photo').click();
  await camera;
  await page.goto('/app/');
  await expect(shown(page, 'A member’s form is not finished')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(field(page, 'Full name')).toHaveValue('Meron Kebede');
  await expect(page.getByRole('img', { name: 'Member’s photo' }).first()).toBeVisible();
  await button(page, 'Add dependent').click();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(shown(page, 'not finished')).toBeHidden();
  await page.goto(`/app/household/${id}`);
  await expectSavedAndSynced(page);
  await expect(shown(page, 'Meron Kebede')).toBeVisible();
});

test('a discarded edit leaves no draft', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Edit Almaz Tesfaye').click();
  await field(page, 'Full name').fill('Almaz Tesfay');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit Almaz Tesfaye').click();
  await expect(field(page, 'Full name')).toHaveValue('Almaz Tesfaye');
});
