import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { OfferList } from '../../components/OfferList';
import { itemsOf, useFresh } from '../../components/query';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { Text } from '../../components/Text';
import { pill, size, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../components/useWords';
import {
  useCategoriesInfiniteQuery,
  useMerchantsInfiniteQuery,
  useOffersInfiniteQuery,
  usePointsQuery,
} from '../../redux/api';
import { useAppSelector } from '../../redux/hooks';
import { TopBrands } from './TopBrands';

function BalancePill({ balance }: { balance: number }) {
  const navigation = useNavigation();
  const { t, points } = useWords();
  return (
    <Touchable
      label={t('home.balance', { points: points(balance) })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
    >
      <View style={pill}>
        <Icon name="star" size={space.l} />
        <Text variant="label" color="tint">
          {points(balance)}
        </Text>
      </View>
    </Touchable>
  );
}

export function HomeScreen() {
  const { t, category: categoryName } = useWords();
  const company = useAppSelector(state => state.session.user?.company.name);
  const [q, setQuery] = useState('');
  const [category, setCategory] = useState('');

  const offers = useFresh('catalog', useOffersInfiniteQuery({ q, category }));
  const categories = useFresh('catalog', useCategoriesInfiniteQuery(undefined));
  const merchants = useFresh('catalog', useMerchantsInfiniteQuery({}));
  const points = useFresh('money', usePointsQuery(undefined));

  const isFiltered = q !== '' || category !== '';
  const brands =
    itemsOf(merchants)?.filter(brand => brand.liveOffers > 0 || brand.cashbackRatePct) ?? [];
  const chips = (itemsOf(categories) ?? []).map(({ name }) => ({
    value: name,
    label: categoryName(name),
  }));

  const header = (
    <View style={styles.filters}>
      <View>
        <Title>{t('home.title')}</Title>
        <View style={styles.top}>
          <Text color="muted">{company}</Text>
          {points.currentData && <BalancePill balance={points.currentData.balance} />}
        </View>
      </View>
      <Freshness queries={[offers, categories, merchants]} />
      <SearchField label={t('home.search')} onSearch={setQuery} />
      <Chips
        label={t('home.categories')}
        options={[{ value: '', label: t('common.all') }, ...chips]}
        selected={category}
        onSelect={setCategory}
      />
      {!isFiltered && brands.length > 0 && <TopBrands brands={brands} />}
    </View>
  );

  return (
    <Screen place="tab">
      <OfferList
        query={offers}
        also={[categories, merchants, points]}
        header={header}
        title={t(isFiltered ? 'home.results' : 'home.latest')}
        empty={
          isFiltered
            ? { icon: 'search', title: t('home.noMatch'), hint: t('home.noMatchHint') }
            : { icon: 'tag', title: t('home.empty'), hint: t('home.emptyHint') }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  filters: { gap: space.s },
});
