import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { DeletionNotice } from '../../components/DeletionNotice';
import { OfferList } from '../../components/OfferList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useLocation } from '../../redux/location/useAround';
import { useCategories, useMerchants, useOffers } from '../../redux/offers/endpoints';
import { usePoints } from '../../redux/rewards/endpoints';
import { useLatestAnnouncement } from '../../redux/work/endpoints';
import { FeaturedOffers } from './FeaturedOffers';
import { FoundBrands } from './FoundBrands';
import { LatestNews } from './LatestNews';
import { Masthead } from './Masthead';
import { NearbyDeals } from './NearbyDeals';
import { NearMe } from './NearMe';
import { NextTable } from './NextTable';
import { Shortcuts } from './Shortcuts';
import { TopBrands } from './TopBrands';

export function HomeScreen() {
  const { t, category: categoryName } = useWords();
  const { position } = useLocation();
  const [q, setQuery] = useState('');
  const [category, setCategory] = useState('');

  const offers = useOffers({ query: { q, category } });
  const featured = useOffers({ query: { featured: 'true' } });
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
      <Masthead balance={points.data?.balance} />
      <Shortcuts />
      <DeletionNotice />
      <Freshness queries={[offers, categories, merchants]} />
      <View style={styles.find}>
        <View style={styles.search}>
          <SearchField label={t('home.search')} onSearch={setQuery} />
        </View>
        <NearMe />
      </View>
      <Chips
        label={t('home.categories')}
        options={[{ value: '', label: t('common.all') }, ...chips]}
        selected={category}
        onSelect={setCategory}
      />
      {!isFiltered && <FeaturedOffers offers={featured.data} />}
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
        also={[featured, categories, merchants, points, news]}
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
  find: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1 },
  filters: { gap: space.s },
});
