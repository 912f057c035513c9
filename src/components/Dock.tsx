import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from '../services/keyboard';
import { space } from './theme';
import { themed } from './useTheme';

/** A screen whose foot is typed into, and so rides above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function Dock({ children }: { children: ReactNode }) {
  return <View style={useStyles().dock}>{children}</View>;
}

/** Choices above the dock's field. Tapping one leaves the keyboard up. */
export function DockPanel({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={useStyles().panel}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed(colors => ({
  screen: { flex: 1 },
  dock: {
    flexShrink: 1,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  panel: { flexGrow: 0, maxHeight: 220 },
}));
