import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { initials } from '../../contract/format';
import { pictureUrl } from '../services/pictureUrl';
import { Text } from './Text';
import { brandColor, radius, size } from './theme';
import { useColors } from './useTheme';

interface Props {
  brand: { name: string; logoUrl?: string | null };
  large?: boolean;
  /** In the proportions of a gift card. */
  card?: boolean;
  /** A person's is round, and a little smaller. */
  person?: boolean;
}

/** The brand's logo. A monogram stands in until it has loaded, and where there is none. */
export function BrandMark({ brand: { name, logoUrl }, large, card, person }: Props) {
  const colors = useColors();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const side = large ? size.markLarge : person ? size.avatar : size.mark;
  const shape = card
    ? { width: side * 1.6, height: side, borderRadius: radius.small }
    : { width: side, height: side, borderRadius: person ? radius.round : side / 4 };
  const showsLogo = Boolean(logoUrl) && loadedUrl === logoUrl;
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        shape,
        { backgroundColor: showsLogo ? colors.logoGround : brandColor(name) },
      ]}
    >
      {!showsLogo && (
        <Text
          variant="section"
          color="inverse"
          allowFontScaling={false}
          style={{ fontSize: side * 0.38, lineHeight: side * 0.5 }}
        >
          {initials(name)}
        </Text>
      )}
      {logoUrl && (
        <Image
          source={{ uri: pictureUrl(logoUrl) }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
