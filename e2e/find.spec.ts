import { button, expect, openTab, seedHousehold, shown, signIn, test } from './support';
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
