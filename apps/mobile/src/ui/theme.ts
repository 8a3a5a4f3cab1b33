import { palettes, type Palette } from '@vigie/tokens';
import type { ComponentType } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

export type Icon = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  fill?: string;
}>;

/** The system's own on a phone. */
export const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export function useColors(): Palette {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Builds a style sheet once for each palette, and answers with the hook that picks between them. */
export function makeStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Palette) => Styles,
): () => Readonly<Styles> {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useColors() === palettes.dark ? dark : light;
  };
}
