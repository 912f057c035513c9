import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ListedRestaurant, Restaurant } from '../../../contract/dining';
import { isOpenAt, weekOf } from '../../../contract/hours.rules';
import { BrandMark } from '../../components/BrandMark';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { spoken } from '../../utils/format';

function useFacts({ discountPct, rating, hours }: Restaurant) {
  const { t, percent, number } = useWords();
  const now = useNow();
  return {
    discount: discountPct !== null && t('dining.off', { rate: percent(discountPct) }),
    rating: rating !== null && t('dining.rating', { rating: number(Math.round(rating * 10) / 10) }),
    closed: !isOpenAt(weekOf(hours), now) && t('dining.closedNow'),
  };
}

export function RestaurantTags({ restaurant }: { restaurant: Restaurant }) {
  const { discount, rating, closed } = useFacts(restaurant);
  return (
    <View style={styles.tags}>
      {discount && <Tag tone="good" text={discount} />}
      {rating && <Tag tone="waiting" icon="star" text={rating} />}
      {closed && <Tag tone="muted" text={closed} />}
    </View>
  );
}

export function RestaurantRow({ restaurant }: { restaurant: ListedRestaurant }) {
  const navigation = useNavigation();
  const { distance } = useWords();
  const { id, name, cuisine, address, distanceM } = restaurant;
  const where = distanceM === null ? address : `${distance(distanceM)} · ${address}`;
  return (
    <Row
      label={spoken(name, cuisine, where, ...Object.values(useFacts(restaurant)))}
      leading={<BrandMark brand={restaurant} />}
      onPress={() => navigation.navigate('Restaurant', { id })}
    >
      <Text variant="strong">{name}</Text>
      <Text variant="detail">{cuisine}</Text>
      <Text variant="detail" color="muted">
        {where}
      </Text>
      <RestaurantTags restaurant={restaurant} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
