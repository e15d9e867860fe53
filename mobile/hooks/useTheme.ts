import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type PaletteName, type Theme } from '@/constants/theme';

/** The user's choice, except on a surface that is dark, or light, in both palettes. */
export const SurfacePalette = createContext<PaletteName>('navy');

export function useTheme(): Theme {
  return themes[useContext(SurfacePalette)];
}

/** Returns the hook that gives the current palette's style sheet, built when it is first needed. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets: Partial<Record<PaletteName, T>> = {};
  const sheetOf = (theme: Theme): T => (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
