import { useState } from 'react';
import { isHeld, MEAL_MS, referenceOf, statusAt } from '../../../contract/dining.rules';
import { BOOKING_LOOKS } from '../../components/BookingRow';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PushOffer } from '../../components/PushOffer';
import { ActionRow, TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Sheet, SheetFailure } from '../../components/Sheet';
import { Freshness, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useBooking } from '../../redux/dining/endpoints';
import { useAppSelector, useIsReadOnly, useNow } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { ScreenProps } from '../../utils/routes';
import { Contact } from './Contact';

function CancelSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useWords();
  const { send, isBusy, failure } = useWrite('POST /bookings/:id/cancel');
  async function cancel() {
    if ((await send({ params: { id } }))?.data) onClose();
  }
  return (
    <Sheet title={t('booking.cancel')} closeLabel={t('booking.keep')} onClose={onClose}>
      <Text>{t('booking.cancelHint')}</Text>
      <SheetFailure failure={failure} />
      <Button
        look="danger"
        label={t('booking.cancelNow')}
        isBusy={isBusy}
        onPress={() => void cancel()}
      />
    </Sheet>
  );
}

export function BookingScreen({ navigation, route: { params } }: ScreenProps<'Booking'>) {
  const { t, slot, percent, number } = useWords();
  const [now, isReadOnly] = [useNow(), useIsReadOnly()];
  const name = useAppSelector(state => state.session.user?.name);
  const query = useBooking(params.id);
  const [isCancelling, setCancelling] = useState(false);
  if (!query.data) return <MissingScreen query={query} />;

  const { id, restaurant, slotAt, partySize, discountPct } = query.data;
  const slotMs = Date.parse(slotAt);
  const status = statusAt(query.data.status, slotMs, now);
  const stands = isHeld(status) && now < slotMs + MEAL_MS;
  return (
    <Screen>
      <Page>
        <Title detail={slot(slotAt)}>{restaurant.name}</Title>
        <Freshness queries={[query]} />
        <Notice
          {...BOOKING_LOOKS[status]}
          text={t(`booking.${status}`)}
          hint={stands || !isHeld(status) ? t(`bookingHint.${status}`) : undefined}
        />
        <Group>
          <TextRow title={t('booking.name')} value={name} />
          <TextRow title={t('booking.guests')} value={number(partySize)} />
          <TextRow title={t('booking.reference')} value={referenceOf(id)} />
          {stands && discountPct !== null && (
            <TextRow
              color="good"
              icon="percent"
              title={t('dining.off', { rate: percent(discountPct) })}
              detail={t('booking.claim')}
            />
          )}
        </Group>
        {status === 'requested' && <PushOffer reason={t('booking.push')} />}
        <Contact venue={restaurant} />
        <Group>
          <TextRow
            icon="calendar"
            title={t('booking.mine')}
            onPress={() => navigation.navigate('Bookings', undefined, { pop: true })}
          />
          {isHeld(status) && now < slotMs && !isReadOnly && (
            <ActionRow
              icon="x"
              color="bad"
              title={t('booking.cancel')}
              onPress={() => setCancelling(true)}
            />
          )}
        </Group>
      </Page>
      {isCancelling && status !== 'cancelled' && (
        <CancelSheet id={id} onClose={() => setCancelling(false)} />
      )}
    </Screen>
  );
}
