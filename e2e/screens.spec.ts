import { button, expect, goOffline, goOnline, seedHousehold, shown, test } from './support';
import { LOOKS, Tour } from './support/tour';

// CBHI_ALL_LOOKS=1 tours all eight pairs. CBHI_SCREENSHOTS=<folder> saves each screen there.
test.describe.configure({ timeout: 240_000 });

async function enroll(tour: Tour) {
  const { page, t, names } = tour;
  const next = () => button(page, t('common.next')).click();
  await tour.press('home.newHousehold');
  await next();
  await expect(shown(page, t('problems.sex_required'))).toBeVisible();
  await tour.see('mistakes');
  await tour.fillPerson(names.enrolled[0], '1980');
  await tour.choose('sex.M');
  await tour.fill('enroll.village', names.village);
  await page.getByRole('heading', { level: 1 }).click();
  await tour.see('head');
  await next();
  await tour.press('enroll.addSpoken', { who: t('enroll.add.spouse') });
  await tour.fillPerson(names.enrolled[1], '1985');
  await tour.press('enroll.addSpoken', { who: t('enroll.add.daughter') });
  await expect(page.getByRole('textbox', { name: t('member.fullName') })).toHaveValue('');
  await tour.fillPerson(names.enrolled[2], '2012');
  await tour.see('dependents');
  await next();
  await tour.choose('membershipType.indigent');
  await expect(button(page, t('indigentList.pick'))).toBeVisible();
  await tour.see('type');
  await tour.press('indigentList.pick');
  await tour.seeDialog('indigent-list', 'common.close');
  await tour.choose('membershipType.paying');
  await next();
  await tour.fill('membership.receipt', '004512');
  await tour.see('premium');
  await next();
  const amount = t('common.money', { amount: '250' });
  const confirm = button(page, t('membership.confirmCash', { amount }));
  await expect(confirm).toBeEnabled();
  await tour.see('review');
  await confirm.click();
  await expect(button(page, t('enroll.nextHousehold'))).toBeVisible();
  await tour.see('saved');
  await button(page, t('common.done')).click();
}

async function serveMembers(tour: Tour) {
  const { page, t, names, language } = tour;
  // The rows move when the new household joins them, and a press at that moment lands on another.
  await tour.tab('find');
  await expect(shown(page, t('find.count', { n: '5' }))).toBeVisible();
  await tour.openHousehold(names.due[0]);
  await tour.see('household');
  for (const [screen, label] of [
    ['update-member', `${t('common.edit')} ${names.due[1]}`],
    ['remove-member', t('household.removeNamed', { name: names.due[0] })],
    ['add-dependent', t('household.addDependent')],
    ['update-details', t('household.updateDetails')],
  ] as const) {
    await button(page, label).click();
    await expect(page.getByTestId('household-hero')).toBeHidden();
    await tour.see(screen);
    await tour.back();
  }
  await tour.press('household.addDependent');
  await tour.choose('sex.F');
  await tour.fillPerson(names.indigent, language === 'en' ? '1971' : '1963');
  await expect(page.getByTestId('duplicate-warning')).toHaveCount(2);
  await tour.see('possible-duplicate');
  await tour.back();
  await tour.seeDialog('discard', 'household.discard');

  await tour.press('household.renew');
  await tour.fill('membership.receipt', '004513');
  await tour.see('renew');
  await tour.press('renew.confirmCash', { amount: t('common.money', { amount: '250' }) });
  await expect(page.getByTestId('household-hero')).toContainText(t('status.active'));
  await tour.press('household.renew');
  await expect(shown(page, t('problems.already_enrolled'))).toBeVisible();
  await tour.see('already-enrolled');
  await tour.back();
  await expect(page.getByTestId('household-hero')).toBeVisible();
  await tour.back();

  await tour.openHousehold(names.owing);
  await tour.press('household.recordPayment');
  await tour.fill('membership.receipt', '004514');
  await tour.see('payment');
  await tour.press('pay.confirm', { amount: t('common.money', { amount: '150' }) });
  await expect(page.getByTestId('household-hero')).toContainText(t('status.active'));
  await tour.back();
}

for (const { language, palette } of LOOKS) {
  test(`an officer’s day offline is accessible and fits, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    const tour = new Tour(page, language, palette, 'officer');
    await tour.seedKebele(server);
    await tour.launch();
    await tour.see('sign-in');
    await tour.press('signIn.server');
    await tour.seeDialog('server-address', 'common.close');
    await tour.signIn('password');
    await goOffline(page);
    await tour.tab('find');
    await expect(shown(page, tour.t('find.count', { n: '4' }))).toBeVisible();
    await tour.see('find');
    await tour.press('find.allVillages');
    await tour.seeDialog('villages', 'common.close');
    await tour.fill('common.search', 'H-999');
    await expect(shown(page, tour.t('find.empty'))).toBeVisible();
    await tour.see('nothing-found');
    await tour.press('find.clear');
    await tour.tab('home');
    await enroll(tour);
    await serveMembers(tour);

    await tour.tab('home');
    await expect(page.getByTestId('sync-tile')).toContainText('3');
    await tour.see('home');
    await tour.press('cash.inHand');
    await expect(page.getByTestId('cash-unsynced')).toContainText('650');
    await tour.see('cash');
    await tour.back();
    await tour.tab('settings');
    await tour.see('settings');
    await tour.press('home.changeKebele');
    await tour.seeDialog('kebele', 'common.close');
    await tour.press('settings.signOut');
    await tour.seeDialog('sign-out', 'settings.stay');
    await tour.tab('sync');
    await tour.see('sync');

    await seedHousehold(server, { head: { fullName: 'Lemlem Haile' }, receiptNumber: '004513' });
    await goOnline(page);
    const refused = page
      .getByTestId('queue-row')
      .filter({ hasText: tour.t('problems.receipt_used') });
    await expect(refused).toBeVisible();
    await expect(button(page, tour.t('sync.now'))).toBeEnabled();
    await tour.see('sync-failed');
    await refused.click();
    await expect(button(page, tour.t('syncItem.correct'))).toBeVisible();
    await tour.see('failed-record');
    await tour.press('syncItem.correct');
    await expect(page.getByRole('heading', { name: tour.t('renew.title') })).toBeVisible();
    await tour.see('correction');

    await page.goto('/app/nowhere');
    await expect(shown(page, tour.t('notFound.title'))).toBeVisible();
    await tour.see('not-found');
  });

  test(`a supervisor’s screens are accessible and fit, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    const tour = new Tour(page, language, palette, 'supervisor');
    await tour.seedKebele(server);
    await tour.launch();
    await tour.signIn();
    await tour.tab('supervisor');
    await expect(page.getByText(tour.t('supervise.waiting', { n: '1' }))).toHaveCount(2);
    await tour.see('supervisor');

    await tour.press('supervise.periods.title');
    await tour.see('periods');
    await tour.press('common.edit');
    await expect(button(page, tour.t('common.save'))).toBeVisible();
    await tour.see('period');
    await tour.back();
    await tour.back();
    await tour.press('supervise.officers.title');
    await tour.see('officers');
    await button(page, /Hirut Bekele/).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await tour.see('officer');
    await tour.press('supervise.officers.resetPassword');
    await tour.seeDialog('reset-password', 'common.close');
    await tour.back();
    await tour.press('supervise.officers.add');
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await tour.see('new-officer');
    await tour.back();
    await tour.back();
    for (const section of ['duplicates', 'held']) {
      await tour.press(`supervise.${section}.title`);
      await tour.see(section);
      await tour.back();
    }
    await tour.press('supervise.report.title');
    await tour.press('report.eligible');
    await page.getByRole('textbox', { name: 'Ambo Mesk' }).fill('5');
    await tour.see('eligible');
    await tour.press('common.save');
    await expect(page.getByTestId('progress')).toContainText('40%');
    await tour.see('report');
    await tour.back();

    await tour.openHousehold(tour.names.owing);
    await tour.press('household.supervise');
    await expect(button(page, tour.t('supervise.household.void'))).toBeVisible();
    await tour.see('cancel-or-void');
    await tour.press('supervise.household.void');
    await expect(page.getByRole('dialog')).toBeVisible();
    await tour.see('reason');
  });
}
