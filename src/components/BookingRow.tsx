import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Booking } from '../../contract/dining';
import { statusAt } from '../../contract/dining.rules';
import { useNow } from '../redux/hooks';
import { spoken } from '../utils/format';
import { BrandMark } from './BrandMark';
import { Row } from './Row';
import { Tag } from './Tag';
import { Text } from './Text';
import { useWords } from './useWords';

export const BOOKING_LOOKS = {
  requested: { tone: 'waiting', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check-circle' },
  declined: { tone: 'bad', icon: 'x-circle' },
  cancelled: { tone: 'muted', icon: 'slash' },
} as const;

export function BookingRow({
  booking: { id, restaurant, slotAt, partySize, status: read },
}: {
  booking: Booking;
}) {
  const navigation = useNavigation();
  const { t, slot } = useWords();
  const status = statusAt(read, Date.parse(slotAt), useNow());
  const [party, state] = [t('booking.party', { count: partySize }), t(`booking.${status}`)];
  return (
    <Row
      label={spoken(restaurant.name, slot(slotAt), party, state)}
      leading={<BrandMark brand={restaurant} />}
      onPress={() => navigation.navigate('Booking', { id })}
    >
      <Text variant="strong">{restaurant.name}</Text>
      <Text variant="detail">{`${slot(slotAt)} · ${party}`}</Text>
      <View style={{ alignItems: 'flex-start' }}>
        <Tag {...BOOKING_LOOKS[status]} text={state} />
      </View>
    </Row>
  );
}
