import {
  button,
  centreOf,
  doubleTap,
  expect,
  goOffline,
  inOneMoment,
  openTab,
  signIn,
  test,
} from './support';
import { enrollHousehold, expectStep, fillHead, reachReview, startWizard } from './support/wizard';

test('a double tap on Next does not skip the dependents', async ({ page }) => {
  await startWizard(page);
  await fillHead(page);
  await doubleTap(button(page, 'Next'), button(page, 'Add: Spouse'));
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await expectStep(page, 'Dependents');
});

test('a double tap confirms no unread review, and skips no new number', async ({ page }) => {
  await startWizard(page);
  await reachReview(page);
  const confirm = button(page, /^Confirm/);
  await expect(confirm).toBeEnabled();
  await button(page, 'Back').click();
  await doubleTap(button(page, 'Next'), confirm);
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await expectStep(page, 'Review and confirm');

  await doubleTap(confirm, page.getByTestId('household-number'));
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await expect(page.getByTestId('household-number')).toBeVisible();
});

test('a double tap on Sign out never erases unsynced work', async ({ page }) => {
  await signIn(page);
  await goOffline(page);
  await enrollHousehold(page);
  await button(page, 'Done').click();
  await openTab(page, 'Settings');
  const signOut = button(page, 'Sign out');
  const erase = button(page, /^Erase/);

  // Scrolling, the phone's size and the language can each put one button where the other comes.
  await signOut.click();
  const [, eraseAt] = await centreOf(erase);
  await button(page, /^Stay/).click();
  await signOut.evaluate((element, y) => {
    element.style.cssText = `position: fixed; z-index: 1; left: 16px; right: 16px; top: ${y - 26}px`;
  }, eraseAt);

  await doubleTap(signOut, erase);
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await expect(erase).toBeVisible();
  await erase.click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a double tap neither closes a sheet nor picks from it', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Settings');
  await doubleTap(button(page, /Change kebele/), page.getByRole('dialog'));
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a quick tap somewhere else counts at once', async ({ page }) => {
  await signIn(page);
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  const spots = [await centreOf(tab('Find')), await centreOf(tab('Sync'))];
  await inOneMoment(page, async () => {
    for (const spot of spots) await page.mouse.click(...spot);
  });
  await expect(tab('Sync')).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a second touch beside the first leaves a sheet open', async ({ page }) => {
    await signIn(page);
    const [x, y] = await centreOf(button(page, /Change kebele/));
    await inOneMoment(page, async () => {
      await page.touchscreen.tap(x, y);
      await expect(page.getByRole('dialog')).toBeVisible();
      await page.touchscreen.tap(x + 15, y - 15);
    });
    await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
});
