import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { addDays, istDay, istTime, type Day } from '../../../contract/calendar';
import type { Restaurant } from '../../../contract/dining';
import {
  isPhone,
  MAX_PARTY_SIZE,
  MAX_PHONE_LENGTH,
  slotFault,
} from '../../../contract/dining.rules';
import { weekOf } from '../../../contract/hours.rules';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Field, FieldError } from '../../components/Field';
import { Form } from '../../components/Form';
import { FailureNotice, Notice, ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Question } from '../../components/Question';
import { Screen, Title } from '../../components/Screen';
import { MessageView, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useRestaurant } from '../../redux/dining/endpoints';
import { useIsReadOnly, useNow } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import { faultsField } from '../../services/failure';
import { bookableDays, freeSlots } from '../../utils/hours';
import type { ScreenProps } from '../../utils/routes';

const PARTY_SIZES = Array.from({ length: MAX_PARTY_SIZE }, (_, at) => String(at + 1)).map(
  value => ({ value, label: value }),
);

function BookingForm({ restaurant: { id, hours, discountPct } }: { restaurant: Restaurant }) {
  const navigation = useNavigation();
  const { t, weekday, shortDay, slot, percent } = useWords();
  const now = useNow();
  const { send, isBusy, failure, dismiss } = useWrite('POST /bookings');
  const [partySize, setPartySize] = useState(2);
  const [chosenDay, setDay] = useState<Day>();
  const [slotMs, setSlot] = useState<number>();
  const [phone, setPhone] = useState('');
  const [isTried, setTried] = useState(false);

  const week = useMemo(() => weekOf(hours), [hours]);
  const days = useMemo(() => bookableDays(week, now), [week, now]);
  const day = days.find(each => each >= (chosenDay ?? '')) ?? days[0];
  if (!day) return <MessageView icon="calendar" title={t('booking.noSlots')} />;

  const nameOf = (date: Day) =>
    date === istDay(now)
      ? t('booking.today')
      : date === addDays(istDay(now), 1)
        ? t('booking.tomorrow')
        : `${weekday(date)} ${shortDay(date)}`;
  const fault =
    slotMs === undefined ? (isTried ? 'needTime' : undefined) : slotFault(slotMs, week, now);
  // The server's clock has the last word.
  const slotError = fault ?? (faultsField(failure, 'slotAt') ? 'slotGone' : undefined);
  const isPhoneBad = phone.trim() !== '' && !isPhone(phone.trim());
  const chooseSlot = (epochMs: number | undefined) => {
    setSlot(epochMs);
    dismiss();
  };

  async function submit() {
    setTried(true);
    if (slotMs === undefined || isPhoneBad) return;
    // A slot that has since come too near is still sent: this may be the repeat of a request whose reply was lost.
    const slotAt = new Date(slotMs).toISOString();
    const answer = await send({
      body: { restaurantId: id, slotAt, partySize, phone, expectedDiscountPct: discountPct ?? 0 },
    });
    if (answer?.data) navigation.dispatch(StackActions.replace('Booking', { id: answer.data.id }));
  }

  return (
    <>
      {discountPct !== null && (
        <Notice
          tone="good"
          icon="percent"
          text={t('booking.withDiscount', { rate: percent(discountPct) })}
        />
      )}
      <Question label={t('booking.guests')}>
        <Chips
          label={t('booking.guests')}
          options={PARTY_SIZES}
          selected={String(partySize)}
          onSelect={size => setPartySize(Number(size))}
        />
      </Question>
      <Question label={t('booking.date')}>
        <Chips
          label={t('booking.date')}
          options={days.map(value => ({ value, label: nameOf(value) }))}
          selected={day}
          onSelect={date => {
            setDay(date);
            chooseSlot(
              freeSlots(date, week, now).find(each => slotMs && istTime(each) === istTime(slotMs)),
            );
          }}
        />
      </Question>
      <Question label={t('booking.time')}>
        <Chips
          isWrapped
          label={t('booking.time')}
          options={freeSlots(day, week, now).map(each => ({
            value: String(each),
            label: istTime(each),
          }))}
          selected={String(slotMs)}
          onSelect={each => {
            setDay(day);
            chooseSlot(Number(each));
          }}
        />
        <FieldError error={slotError && t(`booking.${slotError}`)} />
      </Question>
      <Field
        label={t('booking.phone')}
        error={isTried && isPhoneBad ? t('booking.badPhone') : undefined}
        value={phone}
        onChangeText={setPhone}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="tel"
      />
      {!slotError && <FailureNotice failure={failure} />}
      {slotMs !== undefined && !slotError && (
        <Text
          variant="strong"
          centered
        >{`${slot(new Date(slotMs).toISOString())} · ${t('booking.party', { count: partySize })}`}</Text>
      )}
      <Button label={t('booking.request')} isBusy={isBusy} onPress={() => void submit()} />
      <Footnote>{t('booking.free')}</Footnote>
    </>
  );
}

export function BookScreen({ route: { params } }: ScreenProps<'Book'>) {
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const query = useRestaurant(params.id);
  if (!query.data) return <MissingScreen query={query} />;
  return (
    <Screen>
      <Form>
        <Title detail={query.data.name}>{t('booking.book')}</Title>
        {isReadOnly ? <ReadOnlyNotice /> : <BookingForm restaurant={query.data} />}
      </Form>
    </Screen>
  );
}
