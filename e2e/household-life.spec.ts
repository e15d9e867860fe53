import { addisDay, shiftDate } from '@cbhi/domain';
import {
  button,
  changePeriod,
  expect,
  openTab,
  seedHousehold,
  signIn,
  syncNow,
  test,
} from './support';
import {
  expectSavedAndSynced,
  field,
  householdHero,
  openHousehold,
  search,
} from './support/household';
import { decide, supervise } from './support/supervisor';

const FAMILY = {
  head: { fullName: 'Kebede Alemu', sex: 'M', dateOfBirth: '1960-01-01', phone: '0911234567' },
  dependents: [
    { fullName: 'Tigist Worku', sex: 'F', dateOfBirth: '1965-01-01', relationship: 'spouse' },
    { fullName: 'Dawit Kebede', dateOfBirth: '1992-01-01' },
  ],
};

const rowOf = (page, name) =>
  page.getByTestId('household').getByTestId('member-row').filter({ hasText: name });
const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

test('offline, the head changes, a removal is undone, and the server agrees', async ({
  page,
  server,
  context,
}) => {
  const { householdNumber } = await seedHousehold(server, FAMILY);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await context.setOffline(true);

  await button(page, 'Change the head').click();
  await choose(page, 'New head', /Dawit/);
  await expect(
    page.getByRole('radiogroup', { name: /Tigist/ }).getByRole('radio', { name: 'Parent' }),
  ).toBeChecked();
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Dawit')).toContainText(/Head.*0911234567.*Covered until/s);

  await button(page, 'Remove Tigist Worku').click();
  await choose(page, 'Reason', 'Died');
  await button(page, 'Remove member').click();
  await button(page, 'Bring back Tigist Worku').click();
  await button(page, 'Bring back').click();
  await expect(rowOf(page, 'Tigist')).toContainText(/Parent.*Covered until/s);

  await context.setOffline(false);
  await expectSavedAndSynced(page);
  const { body } = await server.call('GET', `/households/${householdNumber}`, {
    token: await server.token('officer'),
  });
  expect(body.household.members.map((one) => [one.relationship, one.covered])).toEqual([
    ['parent', true],
    ['parent', true],
    ['head', true],
  ]);
});

test('a household whose last member dies is closed, and still found', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Remove Almaz Tesfaye').click();
  await choose(page, 'Reason', 'Died');
  await button(page, 'Remove member').click();
  await expect(householdHero(page)).toContainText('Closed');
  await expect(button(page, /Add a head/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(await search(page, householdNumber)).toContainText('Closed');
});

test("a part-paid early renewal leaves today's cover in view, and later cover names its first day", async ({
  page,
  server,
}) => {
  const today = addisDay(server.clock.now());
  const dates = {
    coverageStart: shiftDate(today, 40, 'day'),
    coverageEnd: shiftDate(today, 400, 'day'),
  };
  Object.assign(server.period, {
    version: (await changePeriod(server, server.period.id, dates)).version,
  });
  const renewing = await seedHousehold(server, { lastYear: true, ...FAMILY });
  await changePeriod(server, server.lastPeriod.id, { coverageEnd: shiftDate(today, 39, 'day') });
  const joining = await seedHousehold(server);
  await signIn(page);
  await expect(await search(page, joining.householdNumber)).toContainText('Covered from');

  await openHousehold(page, renewing.householdNumber);
  await button(page, /^Renew/).click();
  await field(page, /Receipt/).fill('R-0400');
  await field(page, /Amount/).fill('100');
  await button(page, /100 ETB/).click();
  await expect(householdHero(page)).toContainText('Active');
  await expect(rowOf(page, 'Dawit')).toContainText('Covered until');
  await expect(button(page, /150 ETB outstanding/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('household-row')).toContainText(/Active.*Outstanding: 150 ETB/);
});

test('a supervisor sets the tariff that the law prescribes', async ({ page, server }) => {
  await supervise(page, 'Periods and premiums');
  await button(page, 'Edit').first().click();
  await choose(page, 'The premium covers', 'The core family');
  await field(page, /Registration fee/).fill('40');
  await button(page, /Add a band/).click();
  await field(page, 'Band 1: name').fill('Town');
  await field(page, /Band 1: household/).fill('1,710');
  await button(page, 'Save').click();
  await expect(page.getByTestId('period').first()).toContainText(
    /The core family.*40 ETB.*Town1,710 ETB/,
  );
  const { body } = await server.call('GET', '/periods', { token: await server.token('officer') });
  expect(body.periods[0]).toMatchObject({
    extraRule: 'core_family',
    registrationFee: '40.00',
    bands: [{ name: 'Town', premiumPerHousehold: '1710.00' }],
  });
});

test("a supervisor reprices, splits and moves a household, and it leaves the officer's phone", async ({
  page,
  server,
  newPhone,
}) => {
  const { householdNumber } = await seedHousehold(server, FAMILY);
  const officer = await newPhone();
  await signIn(officer);
  await signIn(page, 'supervisor');
  await openHousehold(page, householdNumber);
  await button(page, "Supervisor's changes").click();

  await button(page, 'Correct the type').click();
  await choose(page, 'Membership type', 'Indigent');
  await field(page, 'Indigent list reference').fill('IL-9');
  await field(page, 'Reason').fill('Listed after the window');
  await page.getByRole('dialog').getByRole('button', { name: 'Correct the type' }).click();
  await expect(page.getByTestId('membership').last()).toContainText(/Indigent.*Owed back250 ETB/);

  await button(page, /^Split/).click();
  await choose(page, /Dawit/, 'Head');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/now in household H-\d+/);
  await button(page, 'Close').click();

  await button(page, 'Move to another kebele').click();
  await page.getByRole('radio', { name: 'Bachima' }).click();
  await decide(page.locator('body'), 'Move to Bachima');
  await expect(button(page, 'Move to Bachima')).toBeHidden();

  await syncNow(officer);
  await openTab(officer, 'Find');
  await expect(officer.getByTestId('household-row')).toHaveText([/Dawit Kebede.*Active/]);
});
