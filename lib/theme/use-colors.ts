import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
