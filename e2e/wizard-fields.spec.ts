import type { Page } from '@playwright/test';
import { button, expect, seedHousehold, shown, signIn, test } from './support';
import { inspect } from './support/inspect';
import {
  addDependents,
  chip,
  expectStep,
  FAMILY,
  field,
  fillBirth,
  fillHead,
  reachReview,
  startWizard,
} from './support/wizard';

test('Ethiopian dates are right at New Year and in Pagume', async ({ page }) => {
  await startWizard(page);
  await fillHead(page, { head: { born: '2015-01-01' } });
  await button(page, /Switch calendar/).click();
  await expect(shown(page, '1 Meskerem 2015 E.C.')).toBeVisible();
  await fillBirth(page, '2016-13-06');
  await expect(shown(page, 'The Ethiopian calendar has no such day')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await fillBirth(page, '2015-13-06');
  await expect(shown(page, '6 Pagume 2015 E.C.')).toBeVisible();
});

test('a saved date stays the same day in the other calendar', async ({ page, server }) => {
  const { id, memberIds } = await seedHousehold(server, { head: { dateOfBirth: '2003-09-11' } });
  await signIn(page);
  await page.goto(`/app/household/${id}/member?memberId=${memberIds[0]}`);
  await button(page, /Switch calendar/).click();
  await expect(shown(page, '6 Pagume 1995 E.C.')).toBeVisible();
  await button(page, /Switch calendar/).click();
  await expect(shown(page, '11 Sep 2003')).toBeVisible();
});

test('a day that does not exist disables Next at once, and a half-typed one does not', async ({
  page,
}) => {
  await startWizard(page);
  await fillHead(page, { head: { born: '198-02-31' } });
  await expect(button(page, 'Next')).toBeEnabled();
  await field(page, 'Year').fill('1980');
  await expect(button(page, 'Next')).toBeDisabled();
  await field(page, 'Day').fill('28');
  await expect(button(page, 'Next')).toBeEnabled();
});

test('Review warns of a dependent as last typed, not as first checked', async ({
  page,
  server,
}) => {
  const born = '1990-03-01';
  await seedHousehold(server, { head: { fullName: 'Almaz Tesfaye', sex: 'F', dateOfBirth: born } });
  await startWizard(page);
  await reachReview(page, { dependents: [{ add: 'Spouse', name: 'Tigist Haile', born }] });
  await expect(button(page, /^Confirm/)).toBeEnabled();
  await expect(page.getByTestId('duplicate-warning')).toBeHidden();

  await button(page, /Edit.*Dependents/).click();
  await button(page, /^Tigist Haile/).click();
  await field(page, 'Full name').fill('Almaz Tesfaye');
  for (const step of ['Membership type', 'Premium', 'Review and confirm']) {
    await button(page, 'Next').click();
    await expectStep(page, step);
  }
  await expect(page.getByTestId('duplicate-warning')).toContainText('Almaz Tesfaye');
});

test('a baby’s age can be estimated in months', async ({ page }) => {
  await startWizard(page);
  await fillHead(page);
  await button(page, 'Next').click();
  await button(page, 'Add: Daughter').click();
  await field(page, 'Full name').fill('Hana Abebe');
  await button(page, 'Date not known? Enter age').click();
  await field(page, 'Estimated age').fill('7');
  await chip(page, 'Months').click();
  await button(page, 'Next').click();
  await expectStep(page, 'Membership type');
  await button(page, 'Back').click();
  await expect(shown(page, 'about 7 mo')).toBeVisible();
});

test('a denied location is explained and does not stop the enrollment', async ({ page }) => {
  await startWizard(page);
  await page.context().grantPermissions([]);
  await fillHead(page);
  await button(page, 'Add GPS location (optional)').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await button(page, 'Next').click();
  await expectStep(page, 'Dependents');
});

/** Enlarges text as a phone's setting does, which leaves icons and spacing alone. */
async function doubleText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')]
      .filter((text) => !text.dataset.doubled && !/\p{Private_Use}/u.test(text.textContent))
      .filter((text) => text.matches('input, textarea') || text.firstChild instanceof Text)
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight };
      });
    for (const { text, fontSize, lineHeight } of texts) {
      text.dataset.doubled = 'true';
      // On a phone the date boxes stop growing at 140%.
      const scale = text.matches('[role="group"] input') ? 1.4 : 2;
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

for (const size of [100, 200]) {
  test(`each step is accessible and fits 360 px with text at ${size}%`, async ({ page }) => {
    test.slow();
    async function see(name: string): Promise<void> {
      if (size === 200) await doubleText(page);
      await inspect(page, `wizard-${name}-${size}`);
    }
    await startWizard(page);
    await fillHead(page);
    await see('head');
    await button(page, 'Next').click();
    await addDependents(page, FAMILY.slice(0, 2));
    await see('dependents');
    await button(page, 'Next').click();
    await chip(page, 'Indigent').click();
    await see('type');
    await chip(page, 'Paying').click();
    await button(page, 'Next').click();
    await field(page, 'Receipt number').fill('R-0012');
    await field(page, 'Amount received (ETB)').fill('100');
    await see('premium');
    await button(page, 'Next').click();
    await expectStep(page, 'Review and confirm');
    await see('review');
    await button(page, /^Confirm/).click();
    await expect(page.getByTestId('household-number')).toBeVisible();
    await see('saved');
  });
}

test('an unfinished year and an age with a fraction each say how to put them right', async ({
  page,
}) => {
  await startWizard(page);
  await fillHead(page, { head: { born: '198-05-12' } });
  await button(page, 'Next').click();
  await expect(field(page, 'Year')).toBeFocused();
  await expect(shown(page, 'all 4 digits of the year')).toBeInViewport();

  await button(page, 'Date not known? Enter age').click();
  await field(page, 'Estimated age').fill('1.5');
  await expect(shown(page, 'Enter a whole number')).toBeVisible();
});

test('Review warns of a child who was entered twice', async ({ page }) => {
  const son = { add: 'Son', name: 'Dawit Abebe', born: '2010-01-15' } as const;
  await startWizard(page);
  await reachReview(page, { dependents: [son, { ...son, name: 'Yonas Abebe' }, son] });
  await expect(shown(page, 'may be entered twice')).toHaveText([
    'Dawit Abebe may be entered twice',
  ]);
  await expect(button(page, /^Confirm/)).toBeEnabled();
  await button(page, 'Put it right').click();
  await expectStep(page, 'Dependents');
});
