import { useState } from 'react';
import { BookingRow } from '../../components/BookingRow';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/List';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useBookings } from '../../redux/dining/endpoints';
import type { ScreenProps } from '../../utils/routes';

const TIMES = ['upcoming', 'past'] as const;

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>) {
  const { t } = useWords();
  const [when, setWhen] = useState<(typeof TIMES)[number]>('upcoming');
  const bookings = useBookings({ query: { when } });
  const header = (
    <>
      <Title>{t('booking.mine')}</Title>
      <Freshness queries={[bookings]} />
      <Chips
        label={t('booking.mine')}
        options={TIMES.map(value => ({ value, label: t(`booking.${value}`) }))}
        selected={when}
        onSelect={setWhen}
      />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={bookings}
        header={header}
        renderItem={booking => <BookingRow booking={booking} />}
        empty={{
          icon: 'calendar',
          title: t('booking.none'),
          action: {
            label: t('booking.find'),
            onPress: () => navigation.navigate('Dining', undefined, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
