import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useLargeText } from './Text';
import { space } from './theme';
import { useColors } from './useTheme';

export const pageStyles = StyleSheet.create({
  /** A list takes what room is left, so that a long one does not squeeze the field below it. */
  list: { flex: 1 },
  content: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  stack: { gap: space.l },
  actions: { gap: space.s },
  pinned: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

/** A screen's actions stay in view, unless large text would leave no room for anything else. */
export function useActions(actions: ReactNode): { inline?: ReactNode; pinned?: ReactNode } {
  const isLarge = useLargeText();
  const borderColor = useColors().line;
  if (!actions) return {};
  const view = (
    <View style={[pageStyles.actions, !isLarge && pageStyles.pinned, { borderColor }]}>
      {actions}
    </View>
  );
  return isLarge ? { inline: view } : { pinned: view };
}

export function Page({ children, actions }: { children: ReactNode; actions?: ReactNode }) {
  const { inline, pinned } = useActions(actions);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[pageStyles.content, pageStyles.stack]}>
        {children}
        {inline}
      </ScrollView>
      {pinned}
    </>
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="detail" color="muted" centered>
      {children}
    </Text>
  );
}
