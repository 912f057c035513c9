import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pictureUrl } from '../services/pictureUrl';
import { radius, space } from './theme';
import { themed } from './useTheme';

const DISC = 190;
const BLUR = 40;

interface Props {
  color: string;
  /** The card takes this picture's colours, once it has loaded. */
  tintUrl?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The shade keeps white text readable on any picture, even a white one. */
function Tint({ url }: { url: string }) {
  const styles = useStyles();
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View aria-hidden style={styles.tint}>
      <Image
        source={{ uri: pictureUrl(url) }}
        blurRadius={BLUR}
        resizeMode="stretch"
        onLoad={() => setLoaded(true)}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
      {isLoaded && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
    </View>
  );
}

/** A card of solid colour for white text: a gift card or a balance. */
export function Panel({ color, tintUrl, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { backgroundColor: color }, style]}>
      {tintUrl ? <Tint url={tintUrl} /> : null}
      <View aria-hidden style={styles.disc} />
      {children}
    </View>
  );
}

const useStyles = themed(colors => ({
  panel: { gap: space.xs, padding: space.l, borderRadius: radius.card, overflow: 'hidden' },
  // A blur fades at its edges, so they lie outside.
  tint: { position: 'absolute', inset: -2 * BLUR },
  shade: { backgroundColor: colors.shade },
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
