import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES, type Tone } from './tokens';

/** The root layout provides the app's scheme. An illustrated card overrides it with `light`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export type TextColor = keyof Palette['text'] | Tone;

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

export function useTextColor(color: TextColor): string {
  const palette = usePalette();
  return color in palette.text
    ? palette.text[color as keyof Palette['text']]
    : palette[color as Tone].text;
}

/** Builds a style sheet once per scheme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
