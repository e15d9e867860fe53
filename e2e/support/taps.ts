import { expect, type Locator, type Page } from '@playwright/test';

// An ordinary `click()` needs none of this: it waits by itself until the double-tap guard has lifted.

export async function centreOf(target: Locator): Promise<[x: number, y: number]> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** Runs `taps` with the page's clock stopped, so that a slow machine cannot stretch a double tap. */
export async function inOneMoment(page: Page, taps: () => Promise<void>): Promise<void> {
  // An earlier tap's timer would run on in real time, and lift the next guard early.
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await taps();
  await page.clock.resume();
}

/** Taps `target`, and again in the same place once `opened` shows. */
export async function doubleTap(target: Locator, opened: Locator): Promise<void> {
  const page = target.page();
  const spot = await centreOf(target);
  await inOneMoment(page, async () => {
    await page.mouse.click(...spot);
    // Some screens are drawn on a timer.
    await expect(async () => {
      await page.clock.runFor(5);
      await expect(opened).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.mouse.click(...spot);
  });
}
