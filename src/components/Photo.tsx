import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pictureUrl } from '../services/pictureUrl';
import { Icon } from './Icon';
import { space } from './theme';
import { themed } from './useTheme';

interface Props {
  url: string;
  /** None where the words beside it say all. */
  label?: string;
  /** It is fitted in, where it would be cropped. */
  isWhole?: boolean;
  /** It gives the shape, which is there before the photo is, so that nothing moves. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ url, label, isWhole, style }: Props) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {failedUrl === url && <Icon name="image" color="outline" size={space.xxl} />}
      <Image
        aria-hidden
        source={{ uri: pictureUrl(url) }}
        resizeMode={isWhole ? 'contain' : 'cover'}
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
