import { useNavigation } from '@react-navigation/native';
import type { GiftCardProduct } from '../../../contract/schemas';
import { BrandMark } from '../../components/BrandMark';
import { PagedList } from '../../components/List';
import { useFresh } from '../../components/query';
import { Row } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { usePointsQuery, useProductsInfiniteQuery } from '../../redux/api';
import { spoken } from '../../utils/format';

function ProductRow({ product }: { product: GiftCardProduct }) {
  const navigation = useNavigation();
  const { t, category, points } = useWords();
  const cheapest = product.denominations.find(({ inStock }) => inStock);
  const price = cheapest
    ? t('cards.from', { points: points(cheapest.points) })
    : t('cards.outOfStock');
  return (
    <Row
      label={spoken(product.brand, category(product.category), price)}
      leading={<BrandMark brand={{ name: product.brand }} card />}
      onPress={() => navigation.navigate('GiftCard', { id: product.id })}
    >
      <Text variant="strong">{product.brand}</Text>
      <Text variant="detail" color="muted">
        {category(product.category)}
      </Text>
      <Text variant="label" color={cheapest ? 'ink' : 'bad'}>
        {price}
      </Text>
    </Row>
  );
}

export function CatalogScreen() {
  const { t, points } = useWords();
  const products = useFresh('catalog', useProductsInfiniteQuery(undefined));
  const wallet = useFresh('money', usePointsQuery(undefined));
  const balance =
    wallet.currentData && t('cards.youHave', { points: points(wallet.currentData.balance) });
  return (
    <Screen>
      <PagedList
        query={products}
        also={[wallet]}
        header={
          <>
            <Title detail={balance}>{t('cards.catalog')}</Title>
            <Freshness queries={[products, wallet]} />
          </>
        }
        renderItem={product => <ProductRow product={product} />}
        empty={{ icon: 'gift', title: t('cards.empty'), hint: t('cards.emptyHint') }}
      />
    </Screen>
  );
}
