import { i18n } from '@/i18n';
import { adoptProfileLanguage, chooseLanguage } from './settings';

test('the profile sets the language only until the user picks one', () => {
  adoptProfileLanguage('am');
  expect(i18n.language).toBe('am');
  chooseLanguage('om');
  adoptProfileLanguage('ti');
  expect(i18n.language).toBe('om');
});
