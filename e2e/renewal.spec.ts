import { DAY_MS, HOUR_MS, startOfAddisDay, addisDay } from '@cbhi/domain';
import {
  button,
  changePeriod,
  doubleTap,
  expect,
  goOffline,
  goOnline,
  seedHousehold,
  shown,
  signIn,
  test,
} from './support';
import {
  expectSavedAndSynced,
  field,
  householdHero,
  openHousehold,
  openOnlyMatch,
  typeDaughter,
} from './support/household';

test('a renewal found by number takes 4 taps from Home to saved', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener(
      'pointerdown',
      () => (sessionStorage.taps = Number(sessionStorage.taps) + 1),
      true,
    );
  });

  await button(page, /Find household/).click();
  await expect(field(page, 'Search')).toBeFocused();
  await page.keyboard.type(householdNumber);
  await openOnlyMatch(page);
  await button(page, /^Renew/).click();
  await expect(field(page, /Receipt/)).toBeFocused();
  await page.keyboard.type('R-0100');
  await button(page, 'Renew and record 250 ETB').click();

  await expectSavedAndSynced(page);
  await expect(page.getByTestId('membership').first()).toContainText(/Active.*Renewal.*R-0100/);
  expect(await page.evaluate(() => Number(sessionStorage.taps))).toBe(4);
});

test('check 9: a second renewal in the period is rejected', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { lastYear: true, indigentRef: 'IL-7' });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
  await expect(page.getByRole('radio', { name: /Indigent/ })).toBeChecked();
  await expect(field(page, /reference/i)).toHaveValue('');
  await button(page, 'Still listed under this reference').click();
  await button(page, 'Confirm renewal').click();
  await expect(page.getByTestId('membership')).toHaveCount(2);
  await expectSavedAndSynced(page);

  await button(page, 'Renew').click();
  await expect(shown(page, 'Already enrolled for this period')).toBeVisible();
  await expect(button(page, 'Confirm renewal')).toBeHidden();
  expect(await server.db.selectFrom('memberships').select('id').execute()).toHaveLength(2);
});

test('a dependent added while renewing raises the premium and keeps the typed receipt and its amount', async ({
  page,
  server,
}) => {
  const dependents = ['Abel', 'Sara', 'Yonas', 'Liya'].map((name) => ({
    fullName: `${name} Kebede`,
  }));
  const { householdNumber } = await seedHousehold(server, { lastYear: true, dependents });
  await changePeriod(server, server.period.id, { premiumPerExtraMember: '50.00' });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill('R-0101');
  await button(page, 'Add dependent').click();
  await typeDaughter(page, 'Meron Kebede');
  await button(page, /^Add/).click();

  await expect(field(page, /Receipt/)).toHaveValue('R-0101');
  await expect(page.getByTestId('balance')).toHaveText(/Outstanding\s*50 ETB/);
  await expect(button(page, 'Renew and record 250 ETB')).toBeVisible();
  await field(page, /Amount/).fill('300');
  await button(page, 'Renew and record 300 ETB').click();
  await expectSavedAndSynced(page);
  await expect(householdHero(page)).toContainText('Active');
});

test('check 6: with the window closed, New household and Renew are disabled and Update member saves', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { lastYear: true });
  await changePeriod(server, server.period.id, { status: 'closed' });
  await signIn(page);
  await expect(button(page, /New household/)).toBeDisabled();
  await openHousehold(page, householdNumber);
  await expect(button(page, /^Renew/)).toBeDisabled();

  await button(page, 'Edit Almaz Tesfaye').click();
  await field(page, /Phone/).fill('0911234567');
  await button(page, 'Save').click();
  await expect(page.getByTestId('member-row')).toContainText('0911234567');
  await expectSavedAndSynced(page);
});

test.describe('on a phone set to another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('at 01:00 in Addis Ababa after the last day, the window is closed', async ({
    page,
    server,
  }) => {
    const { householdNumber } = await seedHousehold(server, { lastYear: true });
    const lastDay = addisDay(server.clock.now());
    const { version } = await changePeriod(server, server.period.id, { windowEnd: lastDay });
    Object.assign(server.period, { version });
    await signIn(page);
    await openHousehold(page, householdNumber);
    await expect(button(page, /^Renew/)).toBeEnabled();

    const oneAtNight = startOfAddisDay(lastDay) + DAY_MS + HOUR_MS;
    server.clock.set(oneAtNight);
    await page.clock.setSystemTime(oneAtNight);
    await page.reload();
    await expect(button(page, /^Renew/)).toBeDisabled();
    await expect(seedHousehold(server)).rejects.toThrow('window_closed');
  });
});

test('a part payment is completed after the window has closed', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { amount: '100.00' });
  await changePeriod(server, server.period.id, { status: 'closed' });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await expect(householdHero(page)).toContainText('Pending payment');

  await button(page, /Record payment.*150 ETB outstanding/).click();
  await expect(field(page, /Receipt/)).toBeFocused();
  await page.keyboard.type('R-0200');
  await button(page, 'Record 150 ETB').click();
  await expect(householdHero(page)).toContainText('Active');
  await expectSavedAndSynced(page);
  expect(
    await server.db.selectFrom('payments').select('amount').orderBy('amount').execute(),
  ).toEqual([{ amount: 100_00 }, { amount: 150_00 }]);
});

test('a renewal refused for its receipt is corrected and resent', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await goOffline(page);
  await seedHousehold(server, { head: { fullName: 'Hirut Bekele' }, receiptNumber: 'R-0300' });
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill('R-0300');
  await button(page, 'Renew and record 250 ETB').click();
  await expect(householdHero(page)).toContainText('Not synced yet');
  await goOnline(page);

  await button(page, /Renewal.*Failed/).click();
  await button(page, /^Correct/).click();
  await expect(field(page, /Receipt/)).toHaveValue('R-0300');
  await field(page, /Receipt/).fill('R-0301');
  await button(page, 'Renew and record 250 ETB').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await server.db.selectFrom('payments').select('receiptNumber').execute()).toContainEqual({
    receiptNumber: 'R-0301',
  });
});

test('a double tap on Remove member does not confirm the renewal under it', async ({
  page,
  server,
}) => {
  const dependents = ['Abel', 'Sara', 'Yonas', 'Liya', 'Meron'].map((name) => ({
    fullName: `${name} Kebede`,
  }));
  const { householdNumber } = await seedHousehold(server, { lastYear: true, dependents });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill('R-0102');
  await field(page, /Amount/).fill('250');
  await expect(page.getByTestId('balance')).toHaveText(/Outstanding\s*50 ETB/);
  await button(page, 'Remove Abel Kebede').click();
  await page.getByRole('radio', { name: 'Moved away' }).click();
  await doubleTap(button(page, 'Remove member'), button(page, 'Renew and record 250 ETB'));

  await button(page, 'Renew and record 250 ETB').click();
  await expectSavedAndSynced(page);
  await expect(page.getByTestId('membership').first()).toContainText(/Paid\s*250 ETB/);
});

test('a premium raised by a sync leaves a renewal’s written receipt as it was', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await goOffline(page);
  await openHousehold(page, householdNumber);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill('R-0103');
  await changePeriod(server, server.period.id, { premiumPerHousehold: '400.00' });
  await goOnline(page);
  await expect(page.getByTestId('balance')).toHaveText(/Outstanding\s*150 ETB/);
  await button(page, 'Renew and record 250 ETB').click();
  await expect(householdHero(page)).toContainText('Pending payment');
});
