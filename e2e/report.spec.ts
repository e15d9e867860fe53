import { DAY_MS } from '@cbhi/domain';
import readXlsxFile from 'read-excel-file/node';
import { button, expect, seedHousehold, shown, test } from './support';
import { supervise } from './support/supervisor';

test('a supervisor reads the report, enters the eligible households and downloads it', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { lastYear: true });
  await seedHousehold(server, { dependents: [{}] });
  await seedHousehold(server, { amount: '1.00' });
  await seedHousehold(server, { by: 'officer2', indigentRef: 'L-17' });
  await supervise(page, 'Report');
  const card = (title: string) => page.getByTestId('figures').filter({ hasText: title });
  await expect(card('Households enrolled')).toContainText(/enrolled2.*New, paying1New, indigent1/);
  await expect(card('to date')).toContainText(/0 of 1 \(0%\)Part-paid.*1Outstanding249 ETB/);
  await expect(card('Money')).toContainText('Subsidy to claim250 ETB');

  await button(page, 'Eligible households').click();
  await page.getByRole('textbox', { name: 'Ambo Mesk' }).fill('4');
  await page.getByRole('textbox', { name: 'Bachima' }).fill('1.5');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a whole number, up to a million.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Bachima' }).fill('1');
  await button(page, 'Save').click();
  await expect(page.getByTestId('progress')).toContainText(
    'Ambo Mesk1 of 4 (25%)Bachima1 of 1 (100%)',
  );

  await button(page, /Figures for/).click();
  await page.getByRole('radio', { name: /Hirut Bekele/ }).click();
  await expect(card('cash books')).toContainText(/Received251 ETB.*at the end501 ETB/);

  const downloaded = page.waitForEvent('download');
  await button(page, 'Download as Excel').click();
  const [woreda] = await readXlsxFile(await (await downloaded).path());
  expect(woreda?.data).toContainEqual(['Eligible households', 5]);
});

test('a month says when late work has changed it, and a range must be in order', async ({
  page,
  server,
}) => {
  const now = server.clock.now();
  const { id } = await seedHousehold(server, { lastYear: true });
  server.clock.set(now - DAY_MS);
  await server.call('POST', `/households/${id}/move`, {
    token: await server.token('supervisor'),
    body: { kebeleId: server.kebeleIds[1] },
  });
  server.clock.set(now);
  await supervise(page, 'Report');
  await page.getByRole('radio', { name: 'Month' }).click();
  await button(page, /Month/).click();
  await page
    .getByRole('radio', { name: /E\.C\./ })
    .last()
    .click();
  await expect(shown(page, 'Late work has changed a past month')).toBeVisible();

  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByRole('textbox', { name: /Year/ }).last().fill('2020');
  await expect(shown(page, 'The last day is before the first.')).toBeVisible();
  await expect(page.getByTestId('figures')).toHaveCount(0);
});
