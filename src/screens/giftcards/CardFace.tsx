import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { brandColor, space } from '../../components/theme';
import { useWords } from '../../components/useWords';

interface Props {
  brand: { brand: string; logoUrl: string | null };
  denomination: number;
  detail?: string;
  /** The brand is the screen's title. */
  isTitle?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CardFace({
  brand: { brand, logoUrl },
  denomination,
  detail,
  isTitle,
  style,
}: Props) {
  const { t, rupees } = useWords();
  return (
    <Panel color={brandColor(brand)} tintUrl={logoUrl} style={style}>
      <View style={styles.top}>
        <Text variant="section" color="inverse" heading={isTitle ? 1 : 2}>
          {brand}
        </Text>
        {logoUrl ? (
          <BrandMark brand={{ name: brand, logoUrl }} card />
        ) : (
          <Icon name="gift" color="inverse" size={space.xl} />
        )}
      </View>
      <Text variant="figure" color="inverse">
        {rupees(denomination)}
      </Text>
      <Text variant="label" color="inverse">
        {detail ?? t('cards.one')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.m,
    marginBottom: space.xl,
  },
});
