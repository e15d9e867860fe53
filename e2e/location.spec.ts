import { button, expect, shown, test } from './support';
import { expectStep, fillHead, startWizard } from './support/wizard';

const HOUSE = { latitude: 11.92, longitude: 37.7 };

test('a slow position arrives while the officer goes on, and a rough one is passed over', async ({
  page,
  context,
}) => {
  await startWizard(page);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 12.5, longitude: 37, accuracy: 3000 });
  await button(page, 'Add GPS location (optional)').click();
  await fillHead(page);
  await button(page, 'Next').click();
  await expectStep(page, 'Dependents');
  await button(page, 'Back').click();
  await expect(shown(page, 'Finding the location')).toBeVisible();

  await context.setGeolocation({ ...HOUSE, accuracy: 20 });
  await expect(shown(page, '11.92')).toBeVisible();
});
