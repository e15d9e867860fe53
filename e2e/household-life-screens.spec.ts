import { randomUUID } from 'node:crypto';
import { itemNow, push } from '../server/src/testing/items';
import { button, changePeriod, expect, seedHousehold, test } from './support';
import { LOOKS, Tour } from './support/tour';

test.describe.configure({ timeout: 240_000 });

/** Paid for a couple under the core-family rule, with two unpaid extra people, and a third who died. */
async function seedFamily(server, { due, enrolled, village }) {
  const bands = [{ name: village, premiumPerHousehold: '1710', premiumPerExtraMember: '300' }];
  const tariff = { extraRule: 'core_family', registrationFee: '40', bands };
  server.period.version = (await changePeriod(server, server.period.id, tariff)).version;
  const { id, memberIds } = await seedHousehold(server, {
    village,
    band: village,
    amount: '1750',
    head: { fullName: due[0] },
    dependents: [
      { fullName: enrolled[0], relationship: 'spouse', dateOfBirth: '1985-01-01' },
      { fullName: due[1], relationship: 'other' },
    ],
  });
  const joiner = { householdId: id, sex: 'F', dateOfBirth: '1955-01-01', relationship: 'parent' };
  await push(server, await server.token('officer'), [
    ...enrolled
      .slice(1)
      .map((fullName) => itemNow(server, 'addMember', randomUUID(), { ...joiner, fullName })),
    itemNow(server, 'removeMember', memberIds[2], { reason: 'died' }),
  ]);
}

for (const { language, palette } of LOOKS) {
  test(`a household’s life is accessible and fits, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    const tour = new Tour(page, language, palette, 'supervisor');
    const { t, names } = tour;
    await seedFamily(server, names);
    await tour.launch();
    await tour.signIn();
    await tour.openHousehold(names.due[0]);
    await tour.see('life-cover');

    await tour.press('household.recordPayment');
    await page.getByRole('radio', { name: names.enrolled[2] }).click();
    await tour.see('life-pay');
    await tour.back();
    await tour.press('household.discard');
    await button(page, t('restoreMember.named', { name: names.due[1] })).click();
    await expect(page.getByText(t('restoreMember.hint'))).toBeVisible();
    await expect(page.getByText(t('restoreMember.uncovers'))).toBeVisible();
    await tour.see('life-bring-back');
    await tour.back();
    await tour.press('changeHead.title');
    await page.getByRole('radio', { name: names.enrolled[0] }).click();
    await tour.see('life-head');
    await tour.press('common.save');

    await tour.press('household.supervise');
    await expect(button(page, t('supervise.household.void'))).toBeVisible();
    await tour.see('life-changes');
    await tour.press('supervise.household.repriceBand');
    await tour.seeDialog('life-reprice', 'common.close');
    await tour.press('supervise.transfer.title');
    await tour.choose('supervise.transfer.existing');
    await tour.see('life-transfer');

    await page.goto(`/app/supervise/period?id=${server.period.id}`);
    await expect(button(page, t('supervise.tariff.addBand'))).toBeVisible();
    await tour.see('life-tariff');
  });
}
