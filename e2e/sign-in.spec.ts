import { DAY_MS } from '@cbhi/domain';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  shown,
  signIn,
  submitSignIn,
  syncNow,
  test,
} from './support';

test('check 1: offline with no cached session, the app says to connect and Home cannot be reached', async ({
  page,
}) => {
  await page.goto('/app/');
  await goOffline(page);
  for (const path of ['/app/', '/app/sync', '/app/cash']) {
    await page.goto(path);
    await expect(shown(page, 'Connect to sign in')).toBeVisible();
    await expect(button(page, 'Sign in')).toBeDisabled();
    await expect(page.getByRole('tab')).toHaveCount(0);
  }
  await expect(shown(page, /^Version \d/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, 'Sign in')).toBeEnabled();
  await expect(shown(page, 'Connect to sign in')).toBeHidden();
});

test('a refused sign-in shows the server’s message', async ({ page, server }) => {
  await page.route('**/auth/token', async (route) => {
    server.clock.advance(DAY_MS);
    await route.continue();
  });
  await page.goto('/app/');
  const refusal = page.waitForResponse('**/auth/token');
  await submitSignIn(page, 'officer');
  const { message } = await (await refusal).json();
  await expect(page.getByRole('alert')).toContainText(message);
});

test('a server address without TLS is refused beside its field', async ({ page }) => {
  await page.goto('/app/');
  await button(page, 'Server address').click();
  await page.getByRole('textbox', { name: 'Server address' }).fill('http://cbhi.example.org');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a secure server address')).toBeVisible();
});

test('only a supervisor has the Supervisor tab', async ({ page, newPhone }) => {
  await signIn(page);
  await expect(page.getByRole('tab')).toHaveCount(4);
  const desk = await newPhone();
  await signIn(desk, 'supervisor');
  await expect(desk.getByRole('tab', { name: 'Supervisor' })).toBeVisible();
});

test('a second tab is told that the app is open elsewhere, and starts once the first closes', async ({
  page,
  context,
}) => {
  await signIn(page);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(shown(second, 'The app is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(second.getByTestId('sync-tile')).toBeVisible();
});

test('a phone more than a day from the server’s time shows a warning', async ({ page, server }) => {
  await signIn(page);
  await expect(shown(page, 'This phone’s date is wrong')).toBeHidden();
  server.clock.advance(2 * DAY_MS);
  await syncNow(page);
  await openTab(page, 'Home');
  await expect(shown(page, 'This phone’s date is wrong')).toBeVisible();
});
