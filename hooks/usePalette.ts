import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

export function useSchemeName(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useSchemeName()];
}

/** Builds both style sheets once, and returns a hook that picks the current one. */
export function paletteStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useSheet() {
    return sheets[useSchemeName()];
  };
}
