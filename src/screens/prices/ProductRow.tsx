import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Product } from '../../../contract/prices';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

const ICONS = {
  phones: 'smartphone',
  computers: 'monitor',
  storage: 'hard-drive',
  appliances: 'home',
  other: 'box',
} as const;

export function ProductMark({ product: { imageUrl, category } }: { product: Product }) {
  const styles = useStyles();
  if (imageUrl) return <Photo url={imageUrl} isWhole style={[styles.mark, styles.picture]} />;
  return (
    <View style={styles.mark}>
      <Icon name={ICONS[category]} color="muted" size={space.xl} />
    </View>
  );
}

export function ProductRow({ product }: { product: Product }) {
  const navigation = useNavigation();
  const { t, rupees } = useWords();
  const { id, title, quotes } = product;
  const [lowest, lowestNet] = [
    Math.min(...quotes.map(({ price }) => price)),
    Math.min(...quotes.map(quote => quote.priceAfterCashback)),
  ];
  const from = t('prices.from', { count: quotes.length, price: rupees(lowest) });
  const net = lowestNet < lowest && t('prices.afterCashback', { price: rupees(lowestNet) });
  return (
    <Row
      label={spoken(title, from, net)}
      leading={<ProductMark product={product} />}
      onPress={() => navigation.navigate('Product', { id })}
    >
      <Text variant="strong">{title}</Text>
      <Text variant="detail">{from}</Text>
      {net && (
        <Text variant="label" color="good">
          {net}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themed(colors => ({
  mark: {
    width: size.markLarge,
    height: size.markLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.m,
    backgroundColor: colors.fill,
  },
  picture: { backgroundColor: colors.logoGround },
}));
