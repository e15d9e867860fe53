import type { TestServer } from '@cbhi/server/testing';
import { button, changePeriod, expect, seedHousehold, shown, signIn, test } from './support';
import { expectSavedAndSynced, typeDaughter } from './support/household';
import { inspect } from './support/inspect';
import { Tour } from './support/tour';
import {
  addDependents,
  chip,
  expectStep,
  field,
  fillBirth,
  fillHead,
  reachType,
  startWizard,
} from './support/wizard';

const TOWN = { name: 'Town', premiumPerHousehold: '400.00', premiumPerExtraMember: '80.00' };
const LAWFUL = { extraRule: 'core_family', bands: [TOWN], registrationFee: '20.00' };
const ADULT_SON = { add: 'Son', name: 'Dawit Abebe', born: '2002-01-15' } as const;

async function useTariff(server: TestServer, settings: Record<string, unknown>): Promise<void> {
  const { version } = await changePeriod(server, server.period.id, settings);
  Object.assign(server.period, { version });
}

async function readHousehold(server: TestServer, householdNumber: string) {
  const token = await server.token('supervisor');
  return (await server.call('GET', `/households/${householdNumber}`, { token })).body;
}

test('a plain scheme sees no band, fee, disability or leaving out', async ({ page }) => {
  await startWizard(page);
  await fillHead(page);
  await button(page, 'Next').click();
  await addDependents(page, [ADULT_SON]);
  await expect(page.getByRole('radiogroup')).toHaveCount(2);
  await button(page, 'Next').click();
  await expectStep(page, 'Membership type');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await button(page, 'Next').click();
  await expect(page.getByTestId('price-lines')).toHaveText(/^Up to 5 members250 ETBAbebe, Dawit$/);
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('the wizard prices a band, the fee and each extra person, and leaves one out', async ({
  page,
  server,
}) => {
  await useTariff(server, LAWFUL);
  await startWizard(page);
  await reachType(page, {
    dependents: [ADULT_SON, { add: 'Daughter', name: 'Hana Abebe', born: '2004-03-03' }],
  });
  await button(page, 'Back').click();
  await button(page, /^Hana Abebe/).click();
  await chip(page, 'Yes').click();
  await inspect(page, 'tariff-disabled');
  await button(page, 'Next').click();
  await chip(page, 'Town').click();
  await inspect(page, 'tariff-band');
  await button(page, 'Next').click();
  await expect(page.getByTestId('price-lines')).toHaveText(
    /Core family · Town400 ETBAbebe, HanaExtra: Dawit Abebe80 ETB.*Registration fee20 ETB/,
  );
  await inspect(page, 'tariff-lines');
  await button(page, 'Leave out for now: Dawit Abebe').click();
  await expect(field(page, 'Amount received (ETB)')).toHaveValue('420');
  await field(page, 'Receipt number').fill('R-1');
  await button(page, 'Paid at the bank?').click();
  await inspect(page, 'tariff-left-out');
  await button(page, 'Next').click();
  await expectStep(page, 'Review and confirm');
  await expect(shown(page, 'Dawit Abebe is not covered until 80 ETB more is paid')).toBeVisible();
  await inspect(page, 'tariff-review');
  await button(page, 'Record 420 ETB at the bank').click();

  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  const number = await page.getByTestId('household-number').innerText();
  expect(await readHousehold(server, number)).toMatchObject({
    household: {
      members: [{ covered: true }, { covered: false }, { covered: true, disabled: true }],
      memberships: [
        { band: 'Town', status: 'active', premiumDue: '420.00', payments: [{ method: 'bank' }] },
      ],
    },
  });
});

test('a renewal proposes last year’s band, and charges no registration fee', async ({
  page,
  server,
}) => {
  await changePeriod(server, server.lastPeriod.id, { bands: [TOWN] });
  await useTariff(server, LAWFUL);
  const { id } = await seedHousehold(server, {
    lastYear: true,
    band: 'Town',
    dependents: [{ fullName: 'Kebede Alemu', relationship: 'parent', dateOfBirth: '1950-01-01' }],
  });
  await signIn(page);
  await page.goto(`/app/household/${id}/renew`);
  await expect(chip(page, 'Town')).toBeChecked();
  await expect(page.getByTestId('premium-due')).toContainText('480 ETB');
  await button(page, 'Leave out for now: Kebede Alemu').click();
  await field(page, 'Receipt number').fill('R-2');
  await inspect(page, 'tariff-renewal');
  await button(page, 'Renew and record 400 ETB').click();
  await expectSavedAndSynced(page);
  const renewed = server.db.selectFrom('memberships').where('kind', '=', 'renewal');
  expect(await renewed.select('band').execute()).toEqual([{ band: 'Town' }]);
});

test('a new dependent costs extra only outside the core family, and typed cash stays', async ({
  page,
  server,
}) => {
  await useTariff(server, { extraRule: 'core_family' });
  const { id } = await seedHousehold(server, { head: { dateOfBirth: '1970-01-01' } });
  await signIn(page);
  await page.goto(`/app/household/${id}/add-member`);
  await typeDaughter(page, 'Meron Kebede');
  await expect(field(page, 'Receipt number')).toBeHidden();
  await fillBirth(page, '2000-06-05');
  await expect(page.getByTestId('extra-charge')).toHaveText(/Meron Kebede50 ETB/);
  await field(page, 'Receipt number').fill('R-3');
  await inspect(page, 'tariff-add-member');

  await chip(page, 'Yes').click();
  await expect(page.getByTestId('balance')).toHaveText(/Owed back.*50 ETB/);
  await chip(page, 'Pay later').click();
  await button(page, 'Given back to the family').click();
  await button(page, 'Add dependent').click();
  await expectSavedAndSynced(page);

  await button(page, /Edit Meron Kebede/).click();
  await expect(chip(page, 'Yes')).toBeChecked();
});

for (const language of ['am', 'om'] as const) {
  test(`the tariff’s fields, the questions and the drafts fit, in ${language}`, async ({
    page,
    server,
  }) => {
    test.slow();
    await useTariff(server, LAWFUL);
    const tour = new Tour(page, language, 'navy', 'officer');
    const { t, names } = tour;
    const next = () => tour.press('common.next');
    async function setAside(): Promise<void> {
      await tour.press('common.close');
      await tour.see('set-aside');
      await tour.press('enroll.setAside');
    }
    await seedHousehold(server, { head: { fullName: names.due[0] } });
    await tour.launch();
    await tour.signIn();
    await tour.press('home.newHousehold');
    await tour.fillPerson(names.enrolled[0], '1960');
    await tour.choose('sex.M');
    await tour.fill('enroll.village', names.village);
    await next();
    await tour.press('enroll.addSpoken', { who: t('enroll.add.daughter') });
    await tour.fillPerson(names.due[0].slice(0, 2), '1990');
    await tour.see('proposals');
    await tour.fill('member.fullName', names.enrolled[2]);
    await next();
    await tour.see('band');
    await next();
    await tour.press('membership.leaveOut');
    await tour.fill('membership.receipt', '004101');
    await tour.press('membership.paidAtBank');
    await tour.see('price');
    await tour.back();
    await tour.choose('membershipType.indigent');
    await tour.seeDialog('cash-fate', 'membership.keepPayment');
    await setAside();
    await tour.press('home.newHousehold');
    await tour.fill('member.fullName', names.enrolled[1]);
    await setAside();
    // In Afaan Oromo the wizard's Next has the same label, so Home must be back first.
    await expect(page.getByText(`${names.enrolled[1]} · ${names.enrolled[0]}`)).toBeVisible();
    await tour.press('home.resume');
    await tour.seeDialog('drafts', 'common.close');
  });
}
