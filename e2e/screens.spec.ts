import { LANGUAGES } from '@cbhi/domain';
import { button, expect, goOffline, goOnline, seedHousehold, test } from './support';
import { Tour } from './support/tour';

// CBHI_ALL_LOOKS=1 tours all eight pairs. CBHI_SCREENSHOTS=<folder> saves each screen there.
const USUAL = ['en navy', 'am daylight', 'om navy', 'ti daylight'];
const LOOKS = LANGUAGES.flatMap((language) =>
  (['navy', 'daylight'] as const).map((palette) => ({ language, palette })),
).filter(
  ({ language, palette }) => process.env.CBHI_ALL_LOOKS || USUAL.includes(`${language} ${palette}`),
);

test.describe.configure({ timeout: 240_000 });

async function enroll(tour: Tour) {
  const { page, t, names } = tour;
  const next = () => button(page, t('common.next')).click();
  await tour.press('home.newHousehold');
  await tour.fillPerson(names.enrolled[0], '1980');
  await tour.choose('sex.M');
  await tour.fill('enroll.village', names.village);
  await page.getByRole('heading', { level: 1 }).click();
  await tour.see('04-head');
  await next();
  await tour.press('enroll.addSpoken', { who: t('enroll.add.spouse') });
  await tour.fillPerson(names.enrolled[1], '1985');
  await tour.press('enroll.addSpoken', { who: t('enroll.add.daughter') });
  await expect(page.getByRole('textbox', { name: t('member.fullName') })).toHaveValue('');
  await tour.fillPerson(names.enrolled[2], '2012');
  await tour.see('05-dependents');
  await next();
  await tour.choose('membershipType.indigent');
  await tour.see('06-type');
  await tour.choose('membershipType.paying');
  await next();
  await tour.fill('membership.receipt', '004512');
  await tour.see('07-premium');
  await next();
  await tour.see('08-review');
  await tour.press('membership.confirmCash', { amount: t('common.money', { amount: '250' }) });
  await expect(page.getByTestId('household-number')).toBeVisible();
  await tour.see('09-saved');
  await button(page, t('common.done')).click();
}

async function serveMembers(tour: Tour) {
  const { page, t, names } = tour;
  // The rows move when the new household joins them, and a press at that moment lands on another.
  await tour.tab('find');
  await expect(page.getByTestId('household-row')).toHaveCount(5);
  await tour.openHousehold(names.due[0]);
  await tour.see('10-household');
  for (const [screen, label] of [
    ['11-update-member', `${t('common.edit')} ${names.due[1]}`],
    ['12-remove-member', t('household.removeNamed', { name: names.due[0] })],
    ['13-add-dependent', t('household.addDependent')],
    ['14-update-details', t('household.updateDetails')],
  ] as const) {
    await button(page, label).click();
    await expect(page.getByTestId('household-hero')).toBeHidden();
    await tour.see(screen);
    await tour.back();
  }
  await tour.press('household.renew');
  await tour.fill('membership.receipt', '004513');
  await tour.see('15-renew');
  await tour.press('renew.confirmCash', { amount: t('common.money', { amount: '250' }) });
  await expect(page.getByTestId('household-hero')).toContainText(t('status.active'));
  await tour.back();

  await tour.openHousehold(names.owing);
  await tour.press('household.recordPayment');
  await tour.fill('membership.receipt', '004514');
  await tour.see('16-payment');
  await tour.press('pay.confirm', { amount: t('common.money', { amount: '150' }) });
  await expect(page.getByTestId('household-hero')).toContainText(t('status.active'));
  await tour.back();
}

for (const { language, palette } of LOOKS) {
  test(`an officer’s day offline is accessible and fits, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    const tour = new Tour(page, language, palette);
    await tour.seedKebele(server);
    await tour.launch();
    await tour.see('01-sign-in');
    await tour.signIn('officer');
    await goOffline(page);
    await tour.tab('find');
    await expect(page.getByTestId('household-row')).toHaveCount(4);
    await tour.see('03-find');
    await tour.tab('home');
    await enroll(tour);
    await serveMembers(tour);

    await tour.tab('home');
    await expect(page.getByTestId('sync-tile')).toContainText('3');
    await tour.see('02-home');
    await tour.press('cash.title');
    await expect(page.getByTestId('cash-unsynced')).toContainText('650');
    await tour.see('17-cash');
    await tour.back();
    await tour.tab('settings');
    await tour.see('18-settings');
    await tour.press('settings.signOut');
    await expect(page.getByRole('dialog')).toBeVisible();
    await tour.see('19-sign-out');
    await tour.press('settings.stay');
    await tour.tab('sync');
    await tour.see('20-sync');

    await seedHousehold(server, { head: { fullName: 'Lemlem Haile' }, receiptNumber: '004513' });
    await goOnline(page);
    await page
      .getByTestId('queue-row')
      .filter({ hasText: tour.t('problems.receipt_used') })
      .click();
    await expect(button(page, tour.t('syncItem.correct'))).toBeVisible();
    await tour.see('21-failed-record');
  });

  test(`a supervisor’s screens are accessible and fit, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    const tour = new Tour(page, language, palette);
    await tour.seedKebele(server);
    await tour.launch();
    await tour.signIn('supervisor');
    await tour.tab('supervisor');
    await expect(page.getByText(tour.t('supervise.waiting', { n: '1' }))).toHaveCount(2);
    await tour.see('22-supervisor');

    await tour.press('supervise.periods.title');
    await tour.see('23-periods');
    await tour.press('common.edit');
    await expect(button(page, tour.t('common.save'))).toBeVisible();
    await tour.see('24-period');
    await tour.back();
    await tour.back();
    await tour.press('supervise.officers.title');
    await tour.see('25-officers');
    await button(page, /Hirut Bekele/).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await tour.see('26-officer');
    await tour.back();
    await tour.back();
    for (const [index, section] of ['duplicates', 'held', 'totals'].entries()) {
      await tour.press(`supervise.${section}.title`);
      await tour.see(`${27 + index}-${section}`);
      await tour.back();
    }

    await tour.openHousehold(tour.names.owing);
    await tour.press('household.supervise');
    await expect(button(page, tour.t('supervise.household.void'))).toBeVisible();
    await tour.see('30-cancel-or-void');
    await tour.press('supervise.household.void');
    await expect(page.getByRole('dialog')).toBeVisible();
    await tour.see('31-reason');
  });
}
