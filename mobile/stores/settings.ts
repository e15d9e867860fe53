import { defaultCalendar, LANGUAGES, type Calendar, type Language } from '@cbhi/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PaletteName } from '@/constants/theme';

export interface Settings {
  language: Language;
  /** The user picked the language, so a profile no longer changes it. */
  languageChosen: boolean;
  /** Null follows the language. */
  calendar: Calendar | null;
  palette: PaletteName;
  kebeleId: string | null;
  /** Null is the address built into the app. */
  serverUrl: string | null;
}

function phoneLanguage(): Language {
  const spoken = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  return spoken[0] ?? 'en';
}

let markLoaded: () => void;
/** Resolves once the stored settings are in place, or could not be read and the defaults stand. */
export const settingsLoaded = new Promise<void>((resolve) => {
  markLoaded = resolve;
});

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      language: 'en',
      languageChosen: false,
      calendar: null,
      palette: 'navy',
      kebeleId: null,
      serverUrl: null,
    }),
    {
      name: 'cbhi.settings',
      storage: createJSONStorage(() => AsyncStorage),
      // Asked only when nothing is stored, since the first question about locales is slow.
      merge: (stored, defaults) => ({ ...defaults, ...(stored ?? { language: phoneLanguage() }) }),
      onRehydrateStorage: () => (_stored, error) => {
        if (error) useSettings.setState({ language: phoneLanguage() });
        markLoaded();
      },
    },
  ),
);

export function chooseLanguage(language: Language): void {
  useSettings.setState({ language, languageChosen: true });
}

/** English is what an account has when nobody chose for it, so it gives way to the phone's language. */
export function adoptProfileLanguage(language: Language): void {
  if (useSettings.getState().languageChosen) return;
  useSettings.setState({ language: language === 'en' ? phoneLanguage() : language });
}

export function calendarOf({ calendar, language }: Settings): Calendar {
  return calendar ?? defaultCalendar(language);
}

export function useCalendar(): Calendar {
  return useSettings(calendarOf);
}
