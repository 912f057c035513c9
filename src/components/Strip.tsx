import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from './theme';

/** A row that scrolls sideways, out to the edges of the screen. */
export function Strip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.l, flexGrow: 0 },
  content: { gap: space.s, paddingHorizontal: space.l },
});
