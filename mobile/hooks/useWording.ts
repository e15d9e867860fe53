import { i18n } from '@/i18n';
import { createFormat, type Wording } from '@/i18n/format';
import { calendarOf, useSettings, type Settings } from '@/stores/settings';

const wordings = new Map<string, Wording>();

/** Shared by all who ask, since every row of a list does, and `useTranslation` is slow to mount. */
function wordingOf(settings: Settings): Wording {
  const calendar = calendarOf(settings);
  const key = `${settings.language} ${calendar}`;
  let wording = wordings.get(key);
  if (!wording) {
    const t = i18n.getFixedT(settings.language);
    wording = { t, format: createFormat(t, calendar) };
    wordings.set(key, wording);
  }
  return wording;
}

export function useWording(): Wording {
  return useSettings(wordingOf);
}
