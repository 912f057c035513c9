import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from '../services/keyboard';
import { Field } from './Field';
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

/** The dock's field, which grows to a few lines. Its child is the button beside it. */
export function DockField({ children, ...field }: ComponentProps<typeof Field>) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.screen}>
        <Field isLabelHidden multiline autoCapitalize="sentences" style={styles.input} {...field} />
      </View>
      {children}
    </View>
  );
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
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: { maxHeight: 120 },
  panel: { flexGrow: 0, maxHeight: 220 },
}));
