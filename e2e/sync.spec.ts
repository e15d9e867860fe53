import { DAY_MS } from '@cbhi/domain';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  seedHousehold,
  shown,
  signIn,
  submitSignIn,
  syncNow,
  test,
} from './support';
import { field } from './support/household';
import { renewWithCash } from './support/renewal';

test('of two phones that renew one household, the second moves its cash in one tap', async ({
  page,
  newPhone,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true, amount: '0' });
  const other = await newPhone();
  await Promise.all([signIn(page), signIn(other, 'supervisor')]);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0002');
  await renewWithCash(other, id, 'R-0001');
  await syncNow(other);
  await expect(shown(other, 'Everything is sent')).toBeVisible();

  await goOnline(page);
  await syncNow(page);
  await page
    .getByTestId('queue-row')
    .filter({ hasText: 'Already enrolled for this period' })
    .click();
  await button(page, 'Put 250 ETB on the existing membership').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const payments = await server.db.selectFrom('payments').select('membershipId').execute();
  expect(payments).toEqual([payments[0], payments[0]]);
});

test('a receipt that another phone used is corrected and resent', async ({ page, server }) => {
  const { id } = await seedHousehold(server, { lastYear: true, head: { fullName: 'ፀሐይ ገብረማርያም' } });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0012');
  await seedHousehold(server, { receiptNumber: 'R-0012' });
  await goOnline(page);
  await syncNow(page);

  await page.getByTestId('queue-row').filter({ hasText: 'already used in this period' }).click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText(/250 ETB.*R-0012/s);
  await button(page, 'Cancel').click();
  await button(page, 'Correct and resend').click();
  await field(page, /Receipt/).fill('R-0013');
  await button(page, 'Renew and record 250 ETB').click();
  await expect
    .poll(() => server.db.selectFrom('payments').select('receiptNumber').execute())
    .toContainEqual({ receiptNumber: 'R-0013' });
  await page.goto('/app/sync');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});

test('a carrier’s page in place of a reply leaves the work waiting, and Sync says so', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await syncNow(page);
  await page.route(`${server.url}/sync`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Top up</h1>' }),
  );
  await renewWithCash(page, id, 'R-0012');
  await syncNow(page);
  await expect(shown(page, 'Sync did not finish')).toBeVisible();
  await expect(shown(page, 'Waiting to send: 1')).toBeVisible();
  await expect(page.getByTestId('queue-row')).toContainText('answer was incomplete');

  await page.unrouteAll();
  await syncNow(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});

test('Find says that the list is incomplete until a broken first pull ends', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { head: { fullName: 'Almaz Tesfaye' } });
  await page.route(`${server.url}/households?*`, (route) => route.abort());
  await page.route(`${server.url}/sync`, async (route) => {
    const headers = { ...route.request().headers(), accept: 'application/json' };
    const reply = await (await route.fetch({ headers })).json();
    const pages = [{ ...reply.pages[0], cursor: '', more: true, remaining: 1 }];
    await route.fulfill({ json: { ...reply, pages } });
  });
  await page.goto('/app/');
  await submitSignIn(page, 'officer');
  await openTab(page, 'Find');
  await expect(shown(page, 'Almaz Tesfaye')).toBeVisible();
  await expect(shown(page, 'This list is incomplete')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await syncNow(page);
  await openTab(page, 'Find');
  await expect(shown(page, 'Almaz Tesfaye')).toBeVisible();
  await expect(shown(page, 'This list is incomplete')).toBeHidden();
});

test('work kept after a refused token is hidden from the next officer and syncs when its owner returns', async ({
  page,
  server,
}) => {
  const { id } = await seedHousehold(server, { lastYear: true, amount: '0' });
  const payments = () => server.db.selectFrom('payments').select('receiptNumber').execute();
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0001');
  await server.db.deleteFrom('sessions').execute();
  await goOnline(page);
  await expect(shown(page, 'The server ended your sign-in')).toBeVisible();

  await submitSignIn(page, 'officer2');
  await syncNow(page);
  await expect(shown(page, 'No records yet')).toBeVisible();
  expect(await payments()).toEqual([]);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await submitSignIn(page, 'officer');
  await expect.poll(payments).toEqual([{ receiptNumber: 'R-0001' }]);
});

test('the eighth day offline asks for a sign-in and erases nothing', async ({ page, server }) => {
  const { id } = await seedHousehold(server, { lastYear: true });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0001');
  await page.clock.setSystemTime(Date.now() + 6 * DAY_MS);
  await page.reload();
  await expect(page.getByTestId('sync-tile')).toContainText('1');

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(shown(page, 'has not reached the server for 7 days')).toBeVisible();
  server.clock.advance(8 * DAY_MS);
  await goOnline(page);
  await submitSignIn(page, 'officer');
  await openTab(page, 'Sync');
  await expect(page.getByTestId('queue-row')).toContainText(/Almaz Tesfaye.*Synced/);
});

test('the cash in hand adds up offline, and is the same once synced', async ({ page, server }) => {
  const { id } = await seedHousehold(server, { lastYear: true });
  await seedHousehold(server, { head: { fullName: 'ፀሐይ ገብረማርያም' }, amount: '100.00' });
  await signIn(page);
  await goOffline(page);
  await renewWithCash(page, id, 'R-0001');
  await button(page, /Cash in hand/).click();
  await expect(page.getByTestId('cash-in-hand')).toContainText('600 ETB');
  await expect(page.getByTestId('cash-unsynced')).toContainText('250 ETB');

  await goOnline(page);
  await expect(page.getByTestId('cash-unsynced')).toBeHidden();
  await expect(page.getByTestId('cash-in-hand')).toContainText('600 ETB');
});
