import { button, expect, goOffline, goOnline, shown, signIn, syncNow, test } from './support';
import { seedIndigentList } from './support/indigent-list';
import { chip, field, reachType } from './support/wizard';

test('an officer picks a family from the list offline, and sees who is left', async ({
  page,
  server,
}) => {
  await seedIndigentList(server, ['Tola Gidey Bikila', 'አበበ ከበደ አለሙ', 'Hana Girma Teka']);
  await signIn(page);
  await expect(button(page, /Indigent list.*Not yet enrolled: 3 of 3/)).toBeVisible();
  await goOffline(page);
  const families = page.getByTestId('listed-family');
  const reference = field(page, 'Indigent list reference');

  await button(page, /New household/).click();
  await reachType(page, { head: { name: 'Abebe Kebede Alemu' } });
  await chip(page, 'Indigent').click();
  await reference.fill('L-99');
  await expect(shown(page, "Not on this kebele's list")).toBeVisible();
  await button(page, 'Choose from the list').click();
  await expect(families.first()).toContainText('አበበ ከበደ አለሙ');
  await families.first().click();
  await expect(reference).toHaveValue('L-2');
  await expect(shown(page, 'On the list as አበበ ከበደ አለሙ')).toBeVisible();
  await expect(shown(page, "Not on this kebele's list")).toBeHidden();
  await button(page, 'Next').click();
  await button(page, /^Confirm/).click();
  await button(page, 'Done').click();

  await button(page, /Indigent list.*Not yet enrolled: 2 of 3/).click();
  await expect(families).toHaveText([/Tola.*Not yet/, /Hana.*Not yet/, /አበበ.*Enrolled/]);
  await field(page, 'Search').fill('ሐና');
  await expect(families).toHaveText([/Hana/]);
  await button(page, 'Close').click();
  await goOnline(page);
  await syncNow(page);

  await page.goto('/app/');
  await button(page, /New household/).click();
  await reachType(page, { head: { name: 'Sara Teka Mamo' } });
  await chip(page, 'Indigent').click();
  await reference.fill('l-2');
  await expect(shown(page, /Abebe Kebede Alemu.*H-000001/)).toBeVisible();
});
