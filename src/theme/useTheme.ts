import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

type ColorScheme = 'light' | 'dark';

/** Forces a colour scheme on a subtree, such as the controls over the camera. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  return (useContext(ColorSchemeOverride) ?? systemScheme) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that yields the style sheet for the active colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
