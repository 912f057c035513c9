import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** A form's label over choices that say it to a screen reader themselves. */
export function Question({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.question}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.xs } });
