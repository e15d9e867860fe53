import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { createWording } from './format';

test('a label that is asked for again follows its values, a missing one too', async () => {
  const resources = { en: { translation: { owes: '{{name}} owes {{n}}' } } };
  const { t } = createWording(
    await createInstance().init({ lng: 'en', resources }),
    'en',
    'gregorian',
  );
  const asked = [
    ['Abebe', 1],
    ['Abebe', 2],
    [undefined, 2],
    ['Abebe', 1],
  ];
  expect(asked.map(([name, n]) => t('owes', { name, n }))).toEqual([
    'Abebe owes 1',
    'Abebe owes 2',
    ' owes 2',
    'Abebe owes 1',
  ]);
});
