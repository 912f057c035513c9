import { useNavigation } from '@react-navigation/native';
import type { GiftCardProduct } from '../../../contract/giftcards';
import { BrandMark } from '../../components/BrandMark';
import { PagedList } from '../../components/List';
import { OrderNotice } from '../../components/OrderNotice';
import { Row } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useProducts } from '../../redux/giftcards/endpoints';
import { usePoints } from '../../redux/rewards/endpoints';
import { spoken } from '../../utils/format';

const cheapestOf = (product: GiftCardProduct) =>
  product.denominations.find(({ inStock }) => inStock);

function ProductRow({ product }: { product: GiftCardProduct }) {
  const navigation = useNavigation();
  const { t, category, points } = useWords();
  const price = t('cards.from', { points: points(cheapestOf(product)?.points ?? 0) });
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
      <Text variant="label">{price}</Text>
    </Row>
  );
}

export function CatalogScreen() {
  const { t, points } = useWords();
  const products = useProducts({});
  const wallet = usePoints({});
  const balance = wallet.data && t('cards.youHave', { points: points(wallet.data.balance) });
  return (
    <Screen>
      <PagedList
        query={products}
        also={[wallet]}
        header={
          <>
            <Title detail={balance}>{t('cards.catalog')}</Title>
            <Freshness queries={[products, wallet]} />
            <OrderNotice />
          </>
        }
        keep={product => cheapestOf(product) !== undefined}
        renderItem={product => <ProductRow product={product} />}
        empty={{ icon: 'gift', title: t('cards.empty'), hint: t('cards.emptyHint') }}
      />
    </Screen>
  );
}
