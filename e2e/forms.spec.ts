import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  seedHousehold,
  shown,
  signIn,
  test,
} from './support';
import { changeRecords, field, householdHero, openHousehold } from './support/household';
import { renewWithCash } from './support/renewal';

// About what a small phone has left above its keyboard.
test.use({ viewport: { width: 360, height: 420 } });

const WHOLE = { ratio: 1 };

test('Renew, pressed at the foot of the members, goes back to the missing receipt', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true, dependents: [{}] });
  await signIn(page);
  await page.goto(`/app/household/${id}/renew`);
  await expect(field(page, /Receipt/)).toBeFocused();
  await expect(field(page, /Receipt/)).toBeInViewport(WHOLE);

  // The second press finds the error already showing.
  for (let press = 1; press <= 2; press++) {
    await button(page, 'Add dependent').scrollIntoViewIfNeeded();
    await expect(field(page, /Receipt/)).not.toBeInViewport();
    await button(page, 'Renew and record 250 ETB').click();
    await expect(shown(page, 'Enter the receipt number')).toBeInViewport(WHOLE);
  }
});

test('a dependent with no relationship is stopped at that choice', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Add dependent').click();
  await field(page, 'Full name').fill('Meron Kebede');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.keyboard.type('05062020');
  await button(page, 'Add dependent').click();
  await expect(shown(page, 'Choose how this person is related')).toBeInViewport(WHOLE);
});

test('an error that appears while typing is not hidden by the button', async ({ page, server }) => {
  const { householdNumber } = await seedHousehold(server);
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Edit Almaz Tesfaye').click();
  await field(page, 'Year').fill('2999');
  await expect(shown(page, 'The date of birth is in the future')).toBeInViewport(WHOLE);
});

test('the form that corrects a refused record says why it was refused', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, {
    lastYear: true,
    head: { fullName: 'Lemlem Haile' },
  });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0012');
  await seedHousehold(server, { receiptNumber: 'R-0012', by: 'officer2' });
  await goOnline(page);
  await button(page, 'Open Sync').click();
  await expect(button(page, 'Sync now')).toBeEnabled();
  await page.getByTestId('queue-row').filter({ hasText: 'already used' }).click();
  await button(page, 'Correct and resend').click();
  await expect(field(page, /Receipt/)).toHaveValue('R-0012');
  await expect(shown(page, 'This receipt number is already used')).toBeVisible();
});

test('on Daylight a save is announced in a dark toast that leaves Back clear', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server);
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Daylight' }).click();
  await page.goto(`/app/household/${id}/edit`);
  await field(page, 'Village or gote').fill('Gote 9');
  await button(page, 'Save').click();

  // Read in one go, since it soon leaves.
  const { x, fill } = await page
    .locator('[role="status"] > *', { hasText: 'Saved' })
    .evaluate((toast) => ({
      x: toast.getBoundingClientRect().x,
      fill: getComputedStyle(toast).backgroundColor,
    }));
  expect(fill).toBe('rgb(14, 58, 90)');
  await expect(householdHero(page)).toContainText('Gote 9');
  const back = (await button(page, 'Back').boundingBox())!;
  expect(x).toBeGreaterThan(back.x + back.width);
});

test('a member renamed to a namesake is saved only after a question', async ({ page, server }) => {
  await seedHousehold(server);
  const { id, memberIds } = await seedHousehold(server, { head: { fullName: 'Hirut Bekele' } });
  await signIn(page);
  await page.goto(`/app/household/${id}/member?memberId=${memberIds[0]}`);
  await field(page, 'Full name').fill('Almaz Tesfaye');
  await expect(page.getByTestId('duplicate-warning')).toBeAttached();
  await button(page, 'Save').click();

  const question = page.getByRole('dialog');
  await expect(question).toContainText('Almaz Tesfaye may already be enrolled');
  await question.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => changeRecords(server)).toMatchObject([{ newValue: 'Almaz Tesfaye' }]);
});
