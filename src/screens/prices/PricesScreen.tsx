import { useState } from 'react';
import { View } from 'react-native';
import { PRODUCT_CATEGORIES } from '../../../contract/prices.rules';
import { Chips } from '../../components/Chips';
import { Group } from '../../components/Group';
import { PagedList } from '../../components/List';
import { News } from '../../components/Notice';
import { PillButton, Pills } from '../../components/PillButton';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useIsOnline } from '../../redux/hooks';
import { useProducts, useRecentProducts } from '../../redux/prices/endpoints';
import { UNNAMED } from '../../services/upcItemDb';
import type { ScreenProps } from '../../utils/routes';
import { ProductRow } from './ProductRow';

const RECENT_WHILE_ONLINE = 3;

function Search({ navigation, route: { params } }: ScreenProps<'Prices'>) {
  const { t } = useWords();
  const { q: named = '', unnamed } = params ?? {};
  const [q, setQuery] = useState(named);
  const [category, setCategory] = useState('');
  const products = useProducts({ query: { q, category } });
  const isFiltered = q !== '' || category !== '';
  const [opened, isOnline] = [useRecentProducts(), useIsOnline()];
  const recent = isOnline ? opened.slice(0, isFiltered ? 0 : RECENT_WHILE_ONLINE) : opened;

  const header = (
    <>
      <Title detail={t('prices.hint')}>{t('prices.title')}</Title>
      <Freshness queries={[products]} />
      {unnamed && UNNAMED.includes(unnamed) && q === '' && (
        <News tone="waiting" icon="edit-3" text={t(`scan.${unnamed}`)} hint={t('scan.typeName')} />
      )}
      <View>
        <SearchField
          label={t('prices.search')}
          initial={named}
          autoFocus={unnamed !== undefined}
          onSearch={setQuery}
        />
        <Pills>
          <PillButton
            icon="maximize"
            text={t('scan.title')}
            onPress={() => navigation.navigate('Scan')}
          />
        </Pills>
        <Chips
          label={t('home.categories')}
          options={[
            { value: '', label: t('common.all') },
            ...PRODUCT_CATEGORIES.map(value => ({ value, label: t(`productCategory.${value}`) })),
          ]}
          selected={category}
          onSelect={setCategory}
        />
      </View>
      {recent.length > 0 && (
        <Group title={t('prices.recent')}>
          {recent.map(product => (
            <ProductRow key={product.id} product={product} />
          ))}
        </Group>
      )}
    </>
  );
  return (
    <Screen>
      <PagedList
        query={products}
        header={header}
        title={recent.length > 0 ? t('prices.products') : undefined}
        renderItem={product => <ProductRow product={product} />}
        empty={
          isFiltered
            ? { icon: 'search', title: t('prices.noMatch'), hint: t('prices.noMatchHint') }
            : { icon: 'tag', title: t('prices.empty'), hint: t('prices.emptyHint') }
        }
      />
    </Screen>
  );
}

/** Each scan starts the search afresh. */
export const PricesScreen = (props: ScreenProps<'Prices'>) => (
  <Search key={props.route.params?.scan} {...props} />
);
