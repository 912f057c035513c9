import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bell } from '../../components/Bell';
import { Chips } from '../../components/Chips';
import { DeletionNotice } from '../../components/DeletionNotice';
import { OfferList } from '../../components/OfferList';
import { PillButton } from '../../components/PillButton';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import { useLocation } from '../../redux/location/useAround';
import { useCategories, useMerchants, useOffers } from '../../redux/offers/endpoints';
import { usePoints } from '../../redux/rewards/endpoints';
import { useLatestAnnouncement } from '../../redux/work/endpoints';
import { FoundBrands } from './FoundBrands';
import { LatestNews } from './LatestNews';
import { NearbyDeals } from './NearbyDeals';
import { NextTable } from './NextTable';
import { Shortcuts } from './Shortcuts';
import { TopBrands } from './TopBrands';

function Balance({ balance }: { balance: number }) {
  const navigation = useNavigation();
  const { t, points } = useWords();
  return (
    <PillButton
      icon="star"
      text={points(balance)}
      label={t('home.balance', { points: points(balance) })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
    />
  );
}

export function HomeScreen() {
  const { t, category: categoryName } = useWords();
  const company = useAppSelector(state => state.session.user?.company.name);
  const { position } = useLocation();
  const [q, setQuery] = useState('');
  const [category, setCategory] = useState('');

  const offers = useOffers({ query: { q, category } });
  const categories = useCategories({});
  const merchants = useMerchants({ query: { q, category } });
  const points = usePoints({});
  const news = useLatestAnnouncement({});

  const isFiltered = q !== '' || category !== '';
  const brands =
    merchants.data?.filter(brand => brand.liveOffers > 0 || brand.cashbackRatePct) ?? [];
  // "Nothing found" waits for the brands, which may be all that there is.
  const hasOnlyBrands =
    isFiltered && offers.data?.length === 0 && (brands.length > 0 || merchants.isFetching);
  const chips = (categories.data ?? []).map(({ name }) => ({
    value: name,
    label: categoryName(name),
  }));

  const header = (
    <View style={styles.filters}>
      <View>
        <View style={styles.heading}>
          <Title>{t('home.title')}</Title>
          <Bell />
        </View>
        <View style={styles.top}>
          <Text color="muted">{company}</Text>
          {points.data && <Balance balance={points.data.balance} />}
        </View>
        <Shortcuts />
      </View>
      <DeletionNotice />
      <Freshness queries={[offers, categories, merchants]} />
      <SearchField label={t('home.search')} onSearch={setQuery} />
      <Chips
        label={t('home.categories')}
        options={[{ value: '', label: t('common.all') }, ...chips]}
        selected={category}
        onSelect={setCategory}
      />
      {!isFiltered && <NextTable />}
      {!isFiltered && <LatestNews query={news} />}
      {brands.length > 0 &&
        (isFiltered ? (
          <FoundBrands key={`${q} ${category}`} brands={brands} more={merchants.more} />
        ) : (
          <TopBrands brands={brands} />
        ))}
      {!isFiltered && position && <NearbyDeals position={position} />}
    </View>
  );

  return (
    <Screen place="tab">
      <OfferList
        query={offers}
        also={[categories, merchants, points, news]}
        header={header}
        title={hasOnlyBrands ? undefined : t(isFiltered ? 'cashback.offers' : 'home.latest')}
        empty={
          hasOnlyBrands
            ? undefined
            : isFiltered
              ? { icon: 'search', title: t('home.noMatch'), hint: t('home.noMatchHint') }
              : { icon: 'tag', title: t('home.empty'), hint: t('home.emptyHint') }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  top: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  filters: { gap: space.s },
});
