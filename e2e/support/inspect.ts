import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Lists the words that leave the screen, are cut off or break in the middle. */
function findMisfits(): string[] {
  const misfits = document.documentElement.scrollWidth > innerWidth ? ['the page overflows'] : [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent?.checkVisibility() || parent.closest('[aria-hidden="true"]')) continue;
    const clips: DOMRect[] = [];
    for (let box: Element | null = parent; box; box = box.parentElement) {
      const { overflowX, position } = getComputedStyle(box);
      if (overflowX !== 'visible' || box.matches('button')) clips.push(box.getBoundingClientRect());
      if (position === 'fixed') break;
    }
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{N}]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const cut = clips.some((clip) => left < clip.left - 1 || right > clip.right + 1);
      if (cut || left < 0 || right > innerWidth) misfits.push(`cut off: ${word}`);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        misfits.push(`broken: ${word}`);
    }
  }
  const pen = document.createElement('canvas').getContext('2d')!;
  for (const input of document.querySelectorAll<HTMLInputElement>(
    'input[placeholder]:placeholder-shown',
  )) {
    if (!input.checkVisibility()) continue;
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    pen.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (pen.measureText(input.placeholder).width > room)
      misfits.push(`cut off: ${input.placeholder}`);
  }
  return misfits;
}

/** Saves the screen as a phone shows it, and again at the full length of what scrolls. */
async function photograph(page: Page, path: string): Promise<void> {
  await page.evaluate(() =>
    document.querySelectorAll('div, main').forEach((box) => {
      box.scrollTop = 0;
    }),
  );
  // A toast belongs to the screen before.
  const style = '[role="status"] { visibility: hidden }';
  await page.screenshot({ path: `${path}.png`, style });
  const phone = page.viewportSize()!;
  const below = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div, main')]
        .filter((box) => !box.closest('[aria-hidden="true"]'))
        .filter((box) => getComputedStyle(box).overflowY === 'auto')
        .map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  await page.setViewportSize({ ...phone, height: phone.height + below });
  await page.screenshot({ path: `${path}.full.png`, style });
  await page.setViewportSize(phone);
}

/** Checks the screen that shows for access faults and for text that does not fit. */
export async function inspect(page: Page, name: string): Promise<void> {
  await expect(
    page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])')),
  ).toHaveCount(0);
  // A spinner never ends, but a sheet that is sliding in does.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  // The pointer would leave whatever it last pressed looking hovered.
  await page.mouse.move(0, 0);
  const folder = process.env.CBHI_SCREENSHOTS;
  if (folder) await photograph(page, join(folder, name));
  expect.soft(await page.evaluate(findMisfits), `Text on ${name}`).toEqual([]);
  // Asked again, since a button that is enabled during a scan is judged by its dimmed colours.
  await expect
    .configure({ soft: true })
    .poll(() => findAccessFaults(page), { message: `Access on ${name}` })
    .toEqual([]);
}

async function findAccessFaults(page: Page): Promise<string[]> {
  // The legacy mode opens no second page, and the app has no frames that would need one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: WCAG_TAGS })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
