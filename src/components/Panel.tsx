import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from './theme';
import { themed } from './useTheme';

const DISC = 190;

interface Props {
  color: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of solid colour for white text: a gift card or a balance. */
export function Panel({ color, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { backgroundColor: color }, style]}>
      <View aria-hidden style={styles.disc} />
      {children}
    </View>
  );
}

const useStyles = themed(colors => ({
  panel: { gap: space.xs, padding: space.l, borderRadius: radius.card, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    end: -DISC / 4,
    bottom: -DISC / 2.5,
    width: DISC,
    height: DISC,
    borderRadius: radius.round,
    backgroundColor: colors.sheen,
  },
}));
