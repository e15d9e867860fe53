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
