import { createInstance } from 'i18next';
import am from '@/locales/am.json';
import en from '@/locales/en.json';
import om from '@/locales/om.json';
import ti from '@/locales/ti.json';
import { declareLanguage } from '@/platform/language';
import { useSettings } from '@/stores/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so labels are worded to fit any number and never use `count`.
void i18n.init({
  resources: {
    am: { translation: am },
    en: { translation: en },
    om: { translation: om },
    ti: { translation: ti },
  },
  lng: useSettings.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React draws labels as text. Whoever puts one into HTML escapes it there.
  interpolation: { escapeValue: false },
});
declareLanguage(useSettings.getState().language);

useSettings.subscribe(({ language }, before) => {
  if (language === before.language) return;
  void i18n.changeLanguage(language);
  declareLanguage(language);
});
