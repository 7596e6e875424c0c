import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { lightColors, type Colors } from './theme';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook for a StyleSheet that `buildStyles` builds once per palette. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles =
      stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
