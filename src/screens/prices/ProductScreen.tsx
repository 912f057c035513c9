import { StyleSheet, View } from 'react-native';
import { List } from '../../components/List';
import { ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useIsReadOnly } from '../../redux/hooks';
import { useProduct } from '../../redux/prices/endpoints';
import type { ScreenProps } from '../../utils/routes';
import { ProductMark } from './ProductRow';
import { QuoteCard } from './QuoteCard';

export function ProductScreen({ route: { params } }: ScreenProps<'Product'>) {
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const { query, savings } = useProduct(params.id);
  const product = query.data;
  if (!product) return <MissingScreen query={query} />;

  const { quotes } = product;
  const isUpset = quotes.some(({ best, bestAfterCashback }) => best !== bestAfterCashback);
  const header = (
    <>
      <View style={styles.hero}>
        <ProductMark product={product} />
        <Text variant="section" heading={1}>
          {product.title}
        </Text>
      </View>
      <Freshness queries={[query]} />
      {isReadOnly && <ReadOnlyNotice />}
    </>
  );
  return (
    <Screen>
      <List
        apart
        query={{ ...query, data: quotes }}
        header={header}
        renderItem={quote => (
          <QuoteCard
            quote={quote}
            isUpset={isUpset}
            saving={savings?.find(({ merchantId }) => merchantId === quote.merchant.id)}
          />
        )}
        footer={<Footnote>{t('prices.footnote')}</Footnote>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
});
