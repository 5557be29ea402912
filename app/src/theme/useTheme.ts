import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns a hook that yields the styles of the current scheme, each created once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(COLORS_BY_SCHEME[scheme])));
  return function useStyles() {
    return getStyles(use(ColorSchemeContext));
  };
}
