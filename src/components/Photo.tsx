import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pictureUrl } from '../services/pictureUrl';
import { Icon } from './Icon';
import { space } from './theme';
import { themed } from './useTheme';

interface Props {
  url: string;
  label: string;
  /** It gives the shape, which is there before the photo is, so that nothing moves. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ url, label, style }: Props) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {failedUrl === url && <Icon name="image" color="outline" size={space.xxl} />}
      <Image
        aria-hidden
        source={{ uri: pictureUrl(url) }}
        onError={() => setFailedUrl(url)}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themed(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
