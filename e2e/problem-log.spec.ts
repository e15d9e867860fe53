import { readFileSync } from 'node:fs';
import { button, expect, openTab, signIn, test } from './support';

test('an uncaught error reaches the shared log after a restart, without its words', async ({
  page,
}) => {
  await signIn(page);
  await Promise.all([
    page.waitForEvent('pageerror'),
    page.evaluate(() => reportError(new RangeError('Almaz Tesfaye'))),
  ]);
  await page.reload();
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Share the problem log/).click(),
  ]);
  const log = readFileSync(await download.path(), 'utf8');
  expect(log).toContain('uncaught RangeError');
  expect(log).not.toContain('Almaz');
});
