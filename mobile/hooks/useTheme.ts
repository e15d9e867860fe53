import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type PaletteName, type Theme } from '@/constants/theme';
import { useSettings } from '@/stores/settings';

/** Set by surfaces that are dark, or light, in both palettes, so that their content stays legible. */
export const SurfacePalette = createContext<PaletteName | null>(null);

export function useTheme(): Theme {
  const chosen = useSettings((settings) => settings.palette);
  return themes[useContext(SurfacePalette) ?? chosen];
}

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = {
    navy: StyleSheet.create(build(themes.navy)),
    daylight: StyleSheet.create(build(themes.daylight)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}
