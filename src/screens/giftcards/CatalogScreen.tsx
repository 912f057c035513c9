import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GiftCardProduct } from '../../../contract/giftcards';
import { BrandMark } from '../../components/BrandMark';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/List';
import { OrderNotice } from '../../components/OrderNotice';
import { Row } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useCardCategories, useProducts } from '../../redux/giftcards/endpoints';
import { useMayBuy } from '../../redux/hooks';
import { usePoints } from '../../redux/rewards/endpoints';
import { spoken } from '../../utils/format';

const cheapestOf = (product: GiftCardProduct) =>
  product.denominations.find(({ inStock }) => inStock);

function ProductRow({ product }: { product: GiftCardProduct }) {
  const navigation = useNavigation();
  const { t, category, percent, points, rupees } = useWords();
  const { points: cost = 0, price: money = null } = cheapestOf(product) ?? {};
  const isForSale = useMayBuy() && money !== null;
  const price = t('cards.from', {
    points: isForSale
      ? t('cards.either', { points: points(cost), price: rupees(money) })
      : points(cost),
  });
  const discount =
    isForSale && product.discountPct > 0 && t('cards.off', { rate: percent(product.discountPct) });
  return (
    <Row
      label={spoken(product.brand, category(product.category), price, discount)}
      leading={<BrandMark brand={{ name: product.brand, logoUrl: product.logoUrl }} card />}
      onPress={() => navigation.navigate('GiftCard', { id: product.id })}
    >
      <Text variant="strong">{product.brand}</Text>
      <View style={styles.line}>
        <Text variant="detail" color="muted">
          {category(product.category)}
        </Text>
        {discount && <Tag tone="good" text={discount} />}
      </View>
      <Text variant="label">{price}</Text>
    </Row>
  );
}

export function CatalogScreen() {
  const { t, category: categoryName, points } = useWords();
  const [q, setQuery] = useState('');
  const [category, setCategory] = useState('');
  const products = useProducts({ query: { q, category } });
  const categories = useCardCategories({});
  const chips = (categories.data ?? []).map(({ name }) => ({
    value: name,
    label: categoryName(name),
  }));
  const wallet = usePoints({});
  const balance = wallet.data && t('cards.youHave', { points: points(wallet.data.balance) });
  return (
    <Screen>
      <PagedList
        query={products}
        also={[wallet, categories]}
        header={
          <>
            <Title detail={balance}>{t('cards.catalog')}</Title>
            <Freshness queries={[products, wallet]} />
            <OrderNotice />
            <View style={styles.filters}>
              <SearchField label={t('cards.search')} onSearch={setQuery} />
              <Chips
                label={t('home.categories')}
                options={[{ value: '', label: t('common.all') }, ...chips]}
                selected={category}
                onSelect={setCategory}
              />
            </View>
          </>
        }
        keep={product => cheapestOf(product) !== undefined}
        renderItem={product => <ProductRow product={product} />}
        empty={
          q || category
            ? { icon: 'search', title: t('home.noMatch'), hint: t('home.noMatchHint') }
            : { icon: 'gift', title: t('cards.empty'), hint: t('cards.emptyHint') }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
