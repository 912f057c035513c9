import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GiftCardOrder } from '../../../contract/payments';
import { Chips } from '../../components/Chips';
import { List } from '../../components/List';
import { OrderNotice } from '../../components/OrderNotice';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useMyOrders } from '../../redux/giftcards/endpoints';
import { useNow } from '../../redux/hooks';
import { isCard, matchesSearch, shelfOf, SHELVES, type Shelf } from '../../utils/orders';
import type { ScreenProps } from '../../utils/routes';
import { Greeting } from './Greeting';
import { OwnCard } from './OwnCard';

export function MyCardsScreen({ navigation, route }: ScreenProps<'MyCards'>) {
  const { t, day, rupees } = useWords();
  const now = useNow();
  const query = useMyOrders();
  const [q, setQuery] = useState('');
  const [chosen, setShelf] = useState<Shelf>('ready');

  const all = query.data ?? [];
  const shelves = SHELVES.filter(
    each => each === 'ready' || all.some(order => shelfOf(order, now) === each),
  );
  const shelf = shelves.includes(chosen) ? chosen : 'ready';
  const onShelf = query.data?.filter(
    order => shelfOf(order, now) === shelf && matchesSearch(order, q),
  );
  const greeted = onShelf?.find(({ id }) => id === route.params?.issuedId);
  // A card that was paid for late is not the newest order.
  const shown = greeted
    ? [greeted, ...(onShelf ?? []).filter(order => order !== greeted)]
    : onShelf;

  function renderItem(order: GiftCardOrder) {
    const open = () => navigation.navigate('Order', { id: order.id });
    return isCard(order) ? (
      <OwnCard
        card={order}
        lastRow={<TextRow color="tint" title={t('cards.open')} onPress={open} />}
      />
    ) : (
      <TextRow
        title={t('pay.card', { brand: order.brand, amount: rupees(order.denomination) })}
        detail={`${t(`order.${order.status}`)} · ${day(order.createdAt)}`}
        onPress={open}
      />
    );
  }

  return (
    <Screen>
      <List
        query={{ ...query, data: shown }}
        apart={shelf !== 'notIssued'}
        header={
          <>
            <Title detail={!greeted && all.some(isCard) ? t('cards.mineHint') : undefined}>
              {t('cards.mine')}
            </Title>
            <Freshness queries={[query]} />
            <OrderNotice />
            {(all.length > 1 || shelves.length > 1) && (
              <View style={styles.filters}>
                <SearchField label={t('cards.search')} onSearch={setQuery} />
                {shelves.length > 1 && (
                  <Chips
                    label={t('cards.show')}
                    options={shelves.map(value => ({ value, label: t(`shelf.${value}`) }))}
                    selected={shelf}
                    onSelect={setShelf}
                  />
                )}
              </View>
            )}
            {greeted && <Greeting card={greeted} />}
          </>
        }
        renderItem={renderItem}
        empty={
          q
            ? { icon: 'search', title: t('home.noMatch') }
            : {
                icon: 'credit-card',
                title: t(all.some(isCard) ? 'cards.noneHere' : 'cards.empty'),
                hint: t('cards.mineEmptyHint'),
                action: {
                  label: t('cards.browse'),
                  onPress: () => navigation.navigate('GiftCards'),
                },
              }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.s } });
