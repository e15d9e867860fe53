import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import decodeQR from 'qr/decode.js';
import { itemNow, push } from '../server/src/testing/items';
import {
  button,
  expect,
  goOffline,
  goOnline,
  seedHousehold,
  signIn,
  syncNow,
  test,
} from './support';
import { openHousehold, search } from './support/household';
import { inspect } from './support/inspect';
import { enrollHousehold } from './support/wizard';

/** The card as it goes to the printer, on a page of its own. */
async function printCard(page) {
  await button(page, 'Membership card').click();
  await inspect(page, 'card-sheet');
  const printed = page.waitForFunction(() => document.querySelector('iframe')?.srcdoc);
  await button(page, 'Print the card').click();
  const card = await page.context().newPage();
  await card.setViewportSize({ width: 720, height: 1040 });
  await card.setContent(String(await (await printed).jsonValue()));
  const font = readFileSync('mobile/assets/fonts/NotoSansEthiopic-Regular.ttf', 'base64');
  await card.addStyleTag({
    content: `@font-face{font-family:App;src:url(data:font/ttf;base64,${font})}body{font-family:App}`,
  });
  await card.evaluate(() => document.fonts.ready);
  return card;
}

async function scan(card) {
  const picture = (await card.locator('svg').screenshot()).toString('base64');
  const { width, height, data } = await card.evaluate(async (png) => {
    const image = await createImageBitmap(
      new Blob([Uint8Array.from(atob(png), (one) => one.charCodeAt(0))]),
    );
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return {
      width: image.width,
      height: image.height,
      data: [...canvas.getImageData(0, 0, image.width, image.height).data],
    };
  }, picture);
  return decodeQR({ width, height, data: Uint8Array.from(data) });
}

test("an indigent family of 15 fits one page, in Ge'ez, with a colleague's photo and no mark", async ({
  page,
  server,
}) => {
  const dependents = Array.from({ length: 14 }, () => ({ fullName: 'ገብረማርያም ወልደጊዮርጊስ ኃይለመስቀል' }));
  const { householdNumber, memberIds } = await seedHousehold(server, {
    dependents,
    indigentRef: 'IL-17',
    village: 'Gote <b>1',
  });
  const body = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 60, height: 80 } });
  await server.call('PUT', `/photos/${memberIds[0]}`, {
    token: await server.token('officer'),
    body,
    headers: { 'content-type': 'image/jpeg' },
  });
  await signIn(page);
  await openHousehold(page, householdNumber);

  const card = await printCard(page);
  if (process.env.CBHI_SCREENSHOTS)
    await card.screenshot({ path: `${process.env.CBHI_SCREENSHOTS}/card.png` });
  await expect(card.getByRole('listitem').filter({ hasText: 'Covered' })).toHaveCount(15);
  await expect(card.locator('header')).toContainText('Gote <b>1');
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 60);
  await expect(card.locator('body')).not.toContainText(/indigent|IL-17|ETB/i);
  expect(await scan(card)).toBe(householdNumber);
  expect(String(await card.pdf({ format: 'A4' })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a sixth member who is not paid for is not shown as covered, on a shared card either', async ({
  page,
  server,
}) => {
  const { id, householdNumber } = await seedHousehold(server, { dependents: [{}, {}, {}, {}] });
  const joiner = {
    householdId: id,
    fullName: 'Meron Kebede',
    sex: 'F',
    dateOfBirth: '2020-01-01',
    relationship: 'child',
  };
  await push(server, await server.token('officer'), [
    itemNow(server, 'addMember', randomUUID(), joiner),
  ]);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Membership card').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share the card').click();
  await page.setContent(readFileSync(await (await download).path(), 'utf8'));
  await expect(page.getByRole('listitem')).toHaveText([
    ...Array(5).fill(/Covered \d/),
    /Meron.*Not covered/,
  ]);
});

test('a card printed offline still finds its household once that has its number', async ({
  page,
  server,
}) => {
  await signIn(page);
  await goOffline(page);
  await enrollHousehold(page, {});
  const code = await scan(await printCard(page));
  expect(code).toMatch(/^T-/);

  await goOnline(page);
  await button(page, 'Done').click();
  await syncNow(page);
  await expect(await search(page, code)).toContainText('H-000001');
  const { body } = await server.call('GET', `/households/${code}`, {
    token: await server.token('officer'),
  });
  expect(body.household.householdNumber).toBe('H-000001');
});
