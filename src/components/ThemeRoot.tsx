import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PALETTES } from './theme';
import { SchemeContext } from './useTheme';

/** Gives all that it holds the system's light or dark look. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: PALETTES[scheme].ground }]}>{children}</View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
