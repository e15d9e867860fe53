import {
  button,
  changePeriod,
  expect,
  seedHousehold,
  shown,
  signIn,
  syncNow,
  test,
} from './support';
import {
  changeRecords,
  expectSavedAndSynced,
  field,
  householdHero,
  openHousehold,
  search,
  typeDaughter,
} from './support/household';

const FOUR_CHILDREN = ['Abel', 'Sara', 'Yonas', 'Liya'].map((name) => ({
  fullName: `${name} Kebede`,
}));

test('a later dependent costs an extra premium, and alone is uncovered until it is paid', async ({
  page,
  server,
}) => {
  const period = await changePeriod(server, server.period.id, { premiumPerExtraMember: '50.00' });
  Object.assign(server.period, { version: period.version });
  const { householdNumber } = await seedHousehold(server, { dependents: FOUR_CHILDREN });
  await signIn(page);
  await openHousehold(page, householdNumber);

  await button(page, 'Add dependent').click();
  await expect(shown(page, 'Extra premium: 50 ETB')).toBeVisible();
  await typeDaughter(page, 'Meron Kebede');
  await field(page, /Receipt/).fill('R-0400');
  await button(page, 'Add and record 50 ETB').click();
  await expect(page.getByTestId('membership')).toContainText(/Premium300 ETBPaid300 ETB/);

  await button(page, 'Add dependent').click();
  await typeDaughter(page, 'Tigist Kebede');
  await page.getByRole('radio', { name: 'Pay later' }).click();
  await button(page, 'Add dependent').click();
  await expect(page.getByTestId('member-row').filter({ hasText: 'Not yet covered' })).toHaveText([
    /Tigist Kebede/,
  ]);
  await expectSavedAndSynced(page);
  await expect(householdHero(page)).toContainText('Active');
  await expect(button(page, /Record payment.*50 ETB outstanding/)).toBeVisible();
});

test('a head who has died is replaced by the member that the officer chooses', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, {
    dependents: [{ fullName: 'ከበደ አለሙ', relationship: 'spouse', dateOfBirth: '1985-02-01' }, {}],
  });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Remove Almaz Tesfaye').click();
  await page.getByRole('radio', { name: 'Died' }).click();
  await button(page, 'Remove member').click();
  await expect(shown(page, 'Choose which member becomes the new head.')).toBeInViewport();
  await page.getByRole('radio', { name: /ከበደ አለሙ/ }).click();
  await button(page, 'Remove member').click();

  await expect(householdHero(page)).toContainText('ከበደ አለሙ');
  await expect(page.getByTestId('former-member')).toContainText(/Almaz Tesfaye.*Died/);
  await expectSavedAndSynced(page);
  expect(await changeRecords(server)).toEqual([
    { field: 'relationship', oldValue: 'spouse', newValue: 'head' },
    { field: 'removedReason', oldValue: null, newValue: 'died' },
  ]);
});

test('a member edit leaves a change record of the changed field alone', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { head: { dobEstimated: true } });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Edit Almaz Tesfaye').click();
  await field(page, /name/i).fill('Almaz Tesfaye Alemu');
  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Keep editing' }).click();
  await button(page, 'Save').click();

  await expect(householdHero(page)).toContainText('Almaz Tesfaye Alemu');
  await expectSavedAndSynced(page);
  expect(await changeRecords(server)).toEqual([
    { field: 'fullName', oldValue: 'Almaz Tesfaye', newValue: 'Almaz Tesfaye Alemu' },
  ]);
});

test('a paper card number added later finds the household', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Update details').click();
  await field(page, 'Paper card number').fill('AM/4471');
  await button(page, 'Save').click();
  await expect(shown(page, 'AM/4471')).toBeVisible();
  await button(page, 'Back').click();
  await expect(await search(page, 'am 4471')).toHaveText([/Almaz Tesfaye/]);
});

test.describe('on a phone in Addis Ababa', () => {
  test.use({ timezoneId: 'Africa/Addis_Ababa' });

  test('1 January 1990 is the same day after three syncs', async ({ page, server }) => {
    const { householdNumber } = await seedHousehold(server);
    await signIn(page);
    await openHousehold(page, householdNumber);
    await button(page, 'Edit Almaz Tesfaye').click();
    await field(page, 'Day').fill('01');
    await field(page, 'Month').fill('01');
    await button(page, 'Save').click();
    await expectSavedAndSynced(page);
    await button(page, 'Back').click();
    for (let run = 0; run < 3; run += 1) await syncNow(page);

    await openHousehold(page, householdNumber);
    await button(page, 'Edit Almaz Tesfaye').click();
    await expect(shown(page, /^1 Jan 1990/)).toBeVisible();
    expect(await changeRecords(server)).toEqual([
      { field: 'dateOfBirth', oldValue: '1990-03-15', newValue: '1990-01-01' },
    ]);
  });
});
