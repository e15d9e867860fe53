import { button, expect, openTab, seedHousehold, shown, signIn, syncNow, test } from './support';
import { field } from './support/household';

test('a family is found across scripts, homophones and phone forms', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, {
    head: { fullName: 'ፀሐይ በቀለ' },
    dependents: [{ phone: '0911234567' }],
  });
  await seedHousehold(server);
  await signIn(page);
  await openTab(page, 'Find');
  const rows = page.getByTestId('household-row');

  for (const typed of ['ጸሀይ', 'Tsehay', '+251 91 123 4567', householdNumber]) {
    await expect(rows).toHaveCount(2);
    await expect(field(page, 'Search')).toBeFocused();
    await page.keyboard.insertText(typed);
    await expect(rows).toHaveText([/ፀሐይ በቀለ.*Addis Amba.*Active.*Until/]);
    await button(page, 'Clear the search').click();
  }
});

test('the filter leaves the families that have not renewed, and no match offers a new household', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { head: { fullName: 'Hirut Bekele' }, lastYear: true });
  await seedHousehold(server);
  await signIn(page);
  await openTab(page, 'Find');
  await page.getByRole('radio', { name: 'Not yet renewed' }).click();
  await expect(page.getByTestId('household-row')).toHaveText([/Hirut Bekele/]);

  await field(page, 'Search').fill('Zewditu');
  await expect(shown(page, 'No household found')).toBeVisible();
  await button(page, 'New household').click();
  await expect(page).toHaveURL(/enroll/);
});

test('any member finds the family, and the row says who', async ({ page, server }) => {
  await seedHousehold(server, {
    head: { fullName: 'Abebe Kebede' },
    dependents: [{ fullName: 'ትዕግስት ኃይሌ', relationship: 'parent', dateOfBirth: '1960-01-01' }],
  });
  await seedHousehold(server, { head: { fullName: 'Tigist Worku' } });
  await signIn(page);
  await openTab(page, 'Find');
  await field(page, 'Search').fill('Tigist');
  const rows = page.getByTestId('household-row');
  await expect(rows).toHaveText([/^Tigist Worku/, /^Abebe Kebede.*Parent: ትዕግስት ኃይሌ/]);
  await field(page, 'Search').fill('Tigist Haile');
  await expect(rows).toHaveText([/^Abebe Kebede/]);
});

test('the work lists count and narrow by village', async ({ page, server }) => {
  const seed = (fullName: string, village: string, rest = {}) =>
    seedHousehold(server, { head: { fullName }, village, ...rest });
  await seed('Hirut Bekele', 'Gote 1', { lastYear: true });
  await seed('Worku Desta', 'Gote 2', { lastYear: true });
  await seed('Zewditu Alemu', 'Gote 2', { amount: '100.00' });
  await seed('Abebe Kebede', 'Gote 2');
  await signIn(page);
  await openTab(page, 'Find');
  const lists = page.getByTestId('find').getByRole('radio');
  const rows = page.getByTestId('household-row');
  await expect(lists).toHaveText(['4All', '2Not yet renewed', '1Owing']);
  await lists.last().click();
  await expect(rows).toHaveText([/Zewditu Alemu.*Outstanding: 150 ETB/]);

  await button(page, 'All villages').click();
  await page.getByRole('radio', { name: 'Gote 1' }).click();
  await expect(lists).toHaveText(['1All', '1Not yet renewed', '0Owing']);
  await expect(shown(page, 'Nobody is left on this list')).toBeVisible();
  await field(page, 'Search').fill('Abebe');
  await expect(shown(page, 'No household found')).toBeVisible();
  await button(page, 'Show all households').click();
  await expect(rows).toHaveText([/Abebe Kebede/]);
});

test('a long list loads as it is scrolled, and a search follows what a sync brings', async ({
  page,
  server,
}) => {
  for (let family = 0; family < 35; family++) await seedHousehold(server);
  await seedHousehold(server, { head: { fullName: 'Zewditu Alemu' } });
  await signIn(page);
  await openTab(page, 'Find');
  const rows = page.getByTestId('household-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await shown(page, 'Zewditu Alemu').count()).toBe(1);
  }).toPass();

  await field(page, 'Search').fill('Zewditu');
  await expect(rows).toHaveText([/Zewditu Alemu/]);
  await expect(rows).toBeInViewport();
  await seedHousehold(server, { head: { fullName: 'Zewditu Worku' } });
  await syncNow(page);
  await openTab(page, 'Find');
  await expect(field(page, 'Search')).toHaveValue('Zewditu');
  await expect(rows).toHaveText([/Zewditu/, /Zewditu/]);
});

for (const height of [560, 740, 1400]) {
  test(`in a window made ${height} high, scrolling shows every household once, evenly spaced`, async ({
    page,
    server,
  }) => {
    const numbers = [];
    for (let family = 0; family < 40; family++)
      numbers.push((await seedHousehold(server)).householdNumber);
    await signIn(page);
    await openTab(page, 'Find');
    await expect(shown(page, 'Households: 40')).toBeVisible();
    await page.setViewportSize({ width: 360, height });
    const rows = page.getByTestId('household-row');
    await rows.first().hover();

    const seen = new Set();
    await expect(async () => {
      const inSight = (
        await rows.evaluateAll((all) =>
          all.map((row) => ({ text: row.textContent, ...row.getBoundingClientRect().toJSON() })),
        )
      )
        .filter(({ top, bottom }) => bottom > 0 && top < height)
        .sort((a, b) => a.top - b.top);
      const gaps = inSight
        .slice(1)
        .map(({ top }, place) => Math.round(top - inSight[place].bottom));
      expect(new Set(gaps)).toEqual(new Set([10]));
      expect(new Set(inSight.map(({ text }) => text)).size).toBe(inSight.length);
      for (const { text } of inSight) seen.add(text.match(/H-\d+/)[0]);
      await page.mouse.wheel(0, 200);
      expect([...seen].sort()).toEqual(numbers);
    }).toPass({ intervals: [50], timeout: 60_000 });
  });
}

test('the list keeps its place behind a household, and returns to its top for a new search', async ({
  page,
  server,
}) => {
  for (let family = 0; family < 30; family++) await seedHousehold(server);
  await seedHousehold(server, { head: { fullName: 'Zewditu Alemu' } });
  await signIn(page);
  await openTab(page, 'Find');
  const rows = page.getByTestId('household-row');
  const last = rows.filter({ hasText: 'Zewditu Alemu' });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass();
  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();

  await field(page, 'Search').fill('H-0000');
  await expect(shown(page, 'Households: 31')).toBeInViewport();
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});
