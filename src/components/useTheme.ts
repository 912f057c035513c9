import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './theme';

export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Palette => PALETTES[use(SchemeContext)];

/** A style sheet that needs colours, as a hook. It is built once for light and once for dark. */
export function themed<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
