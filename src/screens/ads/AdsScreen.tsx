import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/List';
import { PillButton } from '../../components/PillButton';
import { Screen, Title } from '../../components/Screen';
import { SearchAndFilter } from '../../components/SearchAndFilter';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useAds, useUnreadThreads } from '../../redux/ads/endpoints';
import { useIsReadOnly } from '../../redux/hooks';
import { AdFilters, NO_FILTERS } from './AdFilters';
import { renderAd } from './AdTile';

function PostButton() {
  const navigation = useNavigation();
  const { t } = useWords();
  return <Button label={t('ads.post')} onPress={() => navigation.navigate('PostAd')} />;
}

export function AdsScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const [q, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const { categories, minPrice, maxPrice } = filters;
  const ads = useAds({ query: { q, category: categories.join(), minPrice, maxPrice } });
  const threads = useUnreadThreads();

  const unread = threads.data?.unread ?? 0;
  const applied = categories.length + Number((minPrice ?? maxPrice) !== undefined);

  const header = (
    <>
      <Title detail={t('ads.hint')}>{t('ads.title')}</Title>
      <Freshness queries={[ads]} />
      <SearchAndFilter
        label={t('ads.search')}
        onSearch={setQuery}
        applied={applied}
        onFilter={() => setFiltering(true)}
      >
        {!isReadOnly && (
          <PillButton
            icon="tag"
            text={t('ads.mine')}
            onPress={() => navigation.navigate('MyAds')}
          />
        )}
        <PillButton
          icon="message-circle"
          text={t('chat.title')}
          count={unread}
          onPress={() => navigation.navigate('Threads')}
        />
      </SearchAndFilter>
    </>
  );

  return (
    <Screen>
      <PagedList
        query={ads}
        also={[threads]}
        isGrid
        header={header}
        renderItem={renderAd}
        actions={!isReadOnly && <PostButton />}
        empty={
          q !== '' || applied > 0
            ? { icon: 'search', title: t('ads.noMatch'), hint: t('ads.noMatchHint') }
            : { icon: 'package', title: t('ads.empty'), hint: t('ads.emptyHint') }
        }
      />
      {isFiltering && (
        <AdFilters
          filters={filters}
          onDone={chosen => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </Screen>
  );
}

export function MyAdsScreen() {
  const { t } = useWords();
  const ads = useAds({ query: { mine: 'true' } });
  return (
    <Screen>
      <PagedList
        query={ads}
        isGrid
        header={
          <>
            <Title>{t('ads.mine')}</Title>
            <Freshness queries={[ads]} />
          </>
        }
        renderItem={renderAd}
        actions={!useIsReadOnly() && <PostButton />}
        empty={{ icon: 'tag', title: t('ads.noneMine'), hint: t('ads.emptyHint') }}
      />
    </Screen>
  );
}
