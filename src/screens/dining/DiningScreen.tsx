import { useState } from 'react';
import type { Position } from '../../../contract/places.rules';
import { PagedList } from '../../components/List';
import { LocationNotice } from '../../components/LocationNotice';
import { PillButton } from '../../components/PillButton';
import { Screen, Title } from '../../components/Screen';
import { SearchAndFilter } from '../../components/SearchAndFilter';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useCuisines, useRestaurants } from '../../redux/dining/endpoints';
import { useIsReadOnly } from '../../redux/hooks';
import { useAround, useLocation } from '../../redux/location/useAround';
import type { ScreenProps } from '../../utils/routes';
import { DiningFilters, NO_FILTERS } from './DiningFilters';
import { RestaurantRow } from './RestaurantRow';

export function DiningScreen({ navigation }: ScreenProps<'Dining'>) {
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const [q, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const { cuisines, minDiscount } = filters;
  const useListAt = (position: Position | undefined) =>
    useRestaurants({
      query: { q, cuisine: cuisines.join(), minDiscount: minDiscount || undefined, ...position },
    });
  const restaurants = useAround(useLocation().position, useListAt);
  const known = useCuisines({});
  const applied = cuisines.length + Number(minDiscount > 0);

  const header = (
    <>
      <Title detail={t('dining.hint')}>{t('dining.title')}</Title>
      <Freshness queries={[restaurants]} />
      <SearchAndFilter
        label={t('dining.search')}
        onSearch={setQuery}
        applied={applied}
        onFilter={() => setFiltering(true)}
      >
        {!isReadOnly && (
          <PillButton
            icon="calendar"
            text={t('booking.mine')}
            onPress={() => navigation.navigate('Bookings')}
          />
        )}
      </SearchAndFilter>
      <LocationNotice hint={t('dining.byName')} />
    </>
  );

  return (
    <Screen>
      <PagedList
        query={restaurants}
        header={header}
        renderItem={restaurant => <RestaurantRow restaurant={restaurant} />}
        empty={
          q !== '' || applied > 0
            ? { icon: 'search', title: t('dining.noMatch'), hint: t('ads.noMatchHint') }
            : { icon: 'coffee', title: t('dining.empty'), hint: t('dining.emptyHint') }
        }
      />
      {isFiltering && (
        <DiningFilters
          filters={filters}
          known={known}
          onDone={chosen => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </Screen>
  );
}
