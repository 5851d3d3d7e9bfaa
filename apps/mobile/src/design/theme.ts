import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** Makes a hook that gives these styles in the current theme. Each theme's are built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const built: { light?: T; dark?: T } = {};
  const stylesFor = (scheme: 'light' | 'dark'): T =>
    (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return stylesFor(useScheme());
  };
}
