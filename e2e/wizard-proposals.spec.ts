import { button, expect, seedHousehold, shown, signIn, test } from './support';
import { inspect } from './support/inspect';
import {
  addDependents,
  chip,
  enrollHousehold,
  expectStep,
  field,
  fillBirth,
  fillHead,
  startWizard,
} from './support/wizard';

test('each word of a name is completed from the kebele, and the focus moves on', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { head: { fullName: 'Almaz Tesfaye Wolde' } });
  await startWizard(page);
  for (const [letter, name] of [
    ['a', 'Almaz'],
    ['w', 'Wolde'],
    ['t', 'Tesfaye'],
  ] as const) {
    await expect(field(page, 'Full name')).toBeFocused();
    await page.keyboard.type(letter);
    await expect(button(page, `Use the name ${name}`)).toBeVisible();
    if (name === 'Wolde') await inspect(page, 'wizard-name-proposals');
    await button(page, `Use the name ${name}`).click();
  }
  await expect(field(page, 'Full name')).toHaveValue('Almaz Wolde Tesfaye');
  await expect(field(page, 'Day')).toBeFocused();
});

test('a common name proposes the sex, and a child’s whole name is one tap', async ({
  page,
  server,
}) => {
  await seedHousehold(server, {
    head: { fullName: 'Abebe Girma Alemu', sex: 'M' },
    dependents: [{ fullName: 'Dawit Abebe Girma' }, { fullName: 'Yonas Abebe Girma' }],
  });
  await startWizard(page);
  await field(page, 'Full name').fill('Ab');
  await button(page, 'Use the name Abebe').click();
  await expect(page.getByRole('radio', { name: 'Male', exact: true })).toBeChecked();
  await fillHead(page);
  await button(page, 'Next').click();
  await button(page, 'Add: Son').click();
  await field(page, 'Full name').fill('D');
  await button(page, 'Use the name Dawit Abebe Kebede').click();
  await expect(field(page, 'Full name')).toHaveValue('Dawit Abebe Kebede');
  await expect(field(page, 'Day')).toBeFocused();
});

test('a widow’s second child is offered the first one’s father', async ({ page }) => {
  await startWizard(page);
  await fillHead(page, { head: { name: 'Tigist Worku Desta', sex: 'Female' } });
  await button(page, 'Next').click();
  await addDependents(page, [{ add: 'Son', name: 'Dawit Molla Belay', born: '2010-01-15' }]);
  await button(page, 'Add: Daughter').click();
  await expect(field(page, 'Full name')).toHaveValue('');
  await page.keyboard.type('Hana');
  await button(page, 'Add “Molla Belay”').click();
  await expect(field(page, 'Full name')).toHaveValue('Hana Molla Belay');
});

test('the last village is proposed, takes one touch to replace, and alone makes no draft', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { village: 'Shina' });
  await signIn(page);
  await enrollHousehold(page, { village: 'Gote 7' });
  await button(page, 'Next household').click();
  await expect(field(page, 'Village or gote')).toHaveValue('Gote 7');
  await button(page, 'Close').click();
  await expect(page.getByTestId('sync-tile')).toBeVisible();
  await expect(shown(page, 'not finished')).toBeHidden();

  await button(page, /New household/).click();
  await button(page, 'Shina').click();
  await expect(field(page, 'Village or gote')).toHaveValue('Shina');
});

test('a year alone is saved as an estimate, and the next person starts at the year', async ({
  page,
  server,
}) => {
  await startWizard(page);
  await fillHead(page);
  await fillBirth(page, '1985--');
  await button(page, /Switch calendar/).click();
  await expect(field(page, 'Year')).toHaveValue('1985');
  await expect(shown(page, /about \d+ yr/)).toBeVisible();
  await inspect(page, 'wizard-year-alone');
  await button(page, 'Next').click();
  await button(page, 'Add: Spouse').click();
  await field(page, 'Full name').fill('Tigist Haile');
  await page.keyboard.press('Enter');
  await page.keyboard.type('88');
  await expect(field(page, 'Year')).toHaveValue('1988');
  await button(page, 'Next').click();
  await chip(page, 'Indigent').click();
  await field(page, 'Indigent list reference').fill('IL-1');
  await button(page, 'Next').click();
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('household-number')).toHaveText(/^H-/);
  const members = server.db.selectFrom('members').select(['dateOfBirth', 'dobEstimated']);
  const births = await members.orderBy('dateOfBirth').execute();
  expect(births.map(({ dateOfBirth, dobEstimated }) => [dateOfBirth, !!dobEstimated])).toEqual([
    ['1993-03-12', true],
    ['1996-03-12', true],
  ]);
});

test('a child older than the head is asked about once, and the officer may go on', async ({
  page,
}) => {
  await startWizard(page);
  await fillHead(page);
  await button(page, 'Next').click();
  await addDependents(page, [{ add: 'Son', name: 'Dawit Abebe', born: '1975-01-15' }]);
  await button(page, 'Next').click();
  await expect(page.getByRole('dialog')).toContainText(/Abebe Kebede Alemu.*parent of Dawit Abebe/);
  await inspect(page, 'wizard-age-question');
  await button(page, 'Check the ages').click();
  await expectStep(page, 'Dependents');
  await button(page, 'Next').click();
  await button(page, 'Yes, go on').click();
  await expectStep(page, 'Membership type');
  await button(page, 'Back').click();
  await button(page, 'Next').click();
  await expectStep(page, 'Membership type');
});

test('an infant head is asked about, in the wizard and in an edit', async ({ page, server }) => {
  const { id, memberIds } = await seedHousehold(server);
  const lastYear = `${new Date().getFullYear() - 1}-01-01`;
  await startWizard(page);
  await fillHead(page, { head: { born: lastYear } });
  await button(page, 'Next').click();
  await expect(page.getByRole('dialog')).toContainText('very young to head a household');

  await page.goto(`/app/household/${id}/member?memberId=${memberIds[0]}`);
  await fillBirth(page, lastYear);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/Almaz Tesfaye.*very young/);
});
