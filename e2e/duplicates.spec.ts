import { button, expect, goOffline, seedHousehold, shown, signIn, syncNow, test } from './support';
import { householdHero, openHousehold, search } from './support/household';
import { decide, supervise } from './support/supervisor';
import { field, startWizard } from './support/wizard';

const CARD_FIELD = 'Paper card number (optional)';
const STRANGER = { fullName: 'Tolosa Gemechu', sex: 'M', dateOfBirth: '1960-02-02' } as const;
const DEPENDENTS = [
  { fullName: 'Kebede Alemu', dateOfBirth: '1985-01-10', relationship: 'spouse' },
  { fullName: 'Dawit Kebede' },
  { fullName: 'Hana Kebede', sex: 'F', dateOfBirth: '2021-04-04' },
] as const;

test('a card that is taken names the family in this kebele, and not one in another', async ({
  page,
  server,
}) => {
  const { householdNumber } = await seedHousehold(server, { cardNumber: 'AB-0012' });
  await seedHousehold(server, { by: 'officer2', head: STRANGER, cardNumber: '77' });
  await startWizard(page);
  const warning = page.getByTestId('card-warning');
  await field(page, CARD_FIELD).fill('77');
  await expect(warning).toContainText('That family is in another kebele.');
  await expect(warning).not.toContainText(STRANGER.fullName);

  await goOffline(page);
  await field(page, CARD_FIELD).fill('ab 12');
  await expect(warning).toContainText(`Almaz Tesfaye · ${householdNumber}`);
  await field(page, CARD_FIELD).fill('ab 13');
  await expect(warning).toBeHidden();
});

test("a household's details warn of another's card, and not of its own", async ({
  page,
  server,
}) => {
  await seedHousehold(server, { head: STRANGER, cardNumber: '77' });
  const { householdNumber } = await seedHousehold(server, { cardNumber: '12' });
  await signIn(page);
  await openHousehold(page, householdNumber);
  await button(page, 'Update details').click();
  await expect(field(page, 'Paper card number')).toHaveValue('12');
  await expect(page.getByTestId('card-warning')).toBeHidden();
  await field(page, 'Paper card number').fill('077');
  await expect(page.getByTestId('card-warning')).toContainText(STRANGER.fullName);
});

test('a family that enrolled again in another kebele is merged and moved in one decision', async ({
  page,
  server,
  newPhone,
}) => {
  const earlier = await seedHousehold(server, { dependents: [...DEPENDENTS] });
  const renamed = { ...DEPENDENTS[2], fullName: 'Mimi Kebede' };
  await seedHousehold(server, { by: 'officer2', dependents: [...DEPENDENTS.slice(0, 2), renamed] });
  await signIn(page);
  const office = await newPhone();
  await supervise(office, 'Possible duplicates');
  const flag = office.getByTestId('flag');
  const outcome = flag.getByTestId('merge-outcome');
  await expect(outcome.getByText(/^After: Covered until/)).toHaveCount(5);

  await flag
    .getByRole('radiogroup', { name: /^Mimi Kebede/ })
    .getByRole('radio', { name: /^Hana Kebede/ })
    .click();
  await expect(outcome.getByText(/^After: Covered until/)).toHaveCount(4);
  await expect(outcome).toContainText(/Owed back.*250/);
  await flag
    .getByRole('radiogroup', { name: /^Head of/ })
    .getByRole('radio', { name: 'Kebede Alemu' })
    .click();
  await decide(flag, 'Merge and move');
  await expect(shown(office, 'No duplicates to review')).toBeVisible();

  await syncNow(page);
  await search(page, earlier.householdNumber);
  await expect(shown(page, 'No household found')).toBeVisible();
  const there = await newPhone();
  await signIn(there, 'officer2');
  await openHousehold(there, earlier.householdNumber);
  await expect(householdHero(there)).toContainText('Kebede Alemu');
  await expect(shown(there, 'Members (4)')).toBeVisible();
});

test('two strangers with one card are offered no merge until it is asked for', async ({
  page,
  server,
}) => {
  await seedHousehold(server, { cardNumber: '77' });
  await seedHousehold(server, { by: 'officer2', head: STRANGER, cardNumber: '77' });
  await supervise(page, 'Possible duplicates');
  const flag = page.getByTestId('flag');
  await expect(flag).toContainText('Same card number');
  await expect(flag.getByRole('button', { name: 'Merge', exact: true })).toBeHidden();
  await decide(flag, 'Keep both');
  await expect(shown(page, 'No duplicates to review')).toBeVisible();
});
