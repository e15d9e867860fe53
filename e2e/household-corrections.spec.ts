import type { Page } from '@playwright/test';
import { button, expect, goOffline, goOnline, seedHousehold, shown, signIn, test } from './support';
import { changeRecords, field, openHousehold, typeDaughter } from './support/household';

async function correct(page: Page, record: string): Promise<void> {
  await button(page, new RegExp(`^${record}.*Pending`)).click();
  await button(page, /^(Correct|Edit$)/).click();
}

test('unsent changes to a household reopen as typed, and only their corrections are sent', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { amount: '100.00' });
  await signIn(page);
  await goOffline(page);

  await openHousehold(page, householdNumber);
  await button(page, /^Record payment/).click();
  await field(page, /Receipt/).fill('R-0500');
  await button(page, 'Record 150 ETB').click();
  await correct(page, 'Payment');
  await expect(field(page, /Receipt/)).toHaveValue('R-0500');
  await field(page, /Amount/).fill('120');
  await button(page, 'Record 120 ETB').click();

  await openHousehold(page, householdNumber);
  await button(page, 'Edit Almaz Tesfaye').click();
  await field(page, /Phone/).fill('0911234567');
  await button(page, 'Save').click();
  await correct(page, 'Member updated');
  await expect(field(page, /Phone/)).toHaveValue('0911234567');
  await field(page, /Phone/).fill('0711234567');
  await button(page, 'Save').click();

  await openHousehold(page, householdNumber);
  await button(page, 'Add dependent').click();
  await typeDaughter(page, 'Meron Kebede');
  await button(page, 'Add dependent').click();
  await correct(page, 'Dependent added');
  await expect(field(page, 'Full name')).toHaveValue('Meron Kebede');
  await field(page, 'Full name').fill('Meron Kebede Alemu');
  await button(page, 'Add dependent').click();

  await expect(shown(page, 'Waiting to send: 3')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await changeRecords(server)).toEqual([
    { field: 'joined', oldValue: null, newValue: 'child' },
    { field: 'phone', oldValue: null, newValue: '0711234567' },
  ]);
  expect(
    await server.db.selectFrom('payments').select('amount').orderBy('amount').execute(),
  ).toEqual([{ amount: 100_00 }, { amount: 120_00 }]);
  expect(
    await server.db.selectFrom('members').select('fullName').orderBy('fullName').execute(),
  ).toEqual([{ fullName: 'Almaz Tesfaye' }, { fullName: 'Meron Kebede Alemu' }]);
});
