import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { istTime } from '../../../contract/calendar';
import type { GiftCardOrder } from '../../../contract/payments';
import { Button } from '../../components/Button';
import { News } from '../../components/Notice';
import { useWords } from '../../components/useWords';
import { cancelRequested, sheetRequested } from '../../redux/giftcards/slice';
import { useAppSelector, useMayBuy } from '../../redux/hooks';
import type { ScreenProps } from '../../utils/routes';

const useStep = ({ id }: GiftCardOrder) => useAppSelector(state => state.wallet.steps[id]);

export function usePay() {
  const { t, rupees } = useWords();
  const dispatch = useDispatch();
  return (order: GiftCardOrder) => {
    const description = t('pay.card', { brand: order.brand, amount: rupees(order.denomination) });
    dispatch(sheetRequested({ order, description }));
  };
}

/** Where the money is, for an order that has no card. */
export function PaymentState({ order }: { order: GiftCardOrder }) {
  const { t, points } = useWords();
  const step = useStep(order);
  const { status, cause, holdsUntil, pointsUsed } = order;
  const pointsBack = pointsUsed > 0 && t('pay.pointsBack', { points: points(pointsUsed) });
  const sentences = (...all: (string | false | null)[]) => all.filter(Boolean).join(' ');

  if (status === 'refunded') {
    const why = cause && t(`cause.${cause}`, '');
    return (
      <News
        tone="muted"
        icon="corner-up-left"
        text={t('order.refunded')}
        hint={sentences(why, order.reason, pointsBack)}
      />
    );
  }
  if (order.isWithBank || step === 'paid' || step === 'confirming')
    return (
      <News tone="waiting" icon="clock" text={t('pay.withBank')} hint={t('pay.withBankHint')} />
    );
  if (status === 'pending') {
    const time = istTime(Date.parse(holdsUntil ?? order.createdAt));
    return (
      <News
        tone="waiting"
        icon="clock"
        text={t('order.pending')}
        hint={t('pay.heldUntil', { time })}
      />
    );
  }
  return (
    <News
      tone="bad"
      icon="alert-circle"
      text={sentences(cause && t(`cause.${cause}`, ''), t('pay.noCard'))}
      hint={sentences(pointsBack, t('pay.lateMoney'))}
    />
  );
}

export function PaymentActions({ order }: { order: GiftCardOrder }) {
  const navigation = useNavigation<ScreenProps<'Order'>['navigation']>();
  const { t, rupees } = useWords();
  const dispatch = useDispatch();
  const [step, pay, mayBuy] = [useStep(order), usePay(), useMayBuy()];
  if (step === 'paid' || step === 'confirming') return null;

  if (order.status === 'failed') {
    const again = () =>
      navigation.popTo('Buy', { id: order.productId, denomination: order.denomination });
    return mayBuy && <Button label={t('common.retry')} onPress={again} />;
  }
  return (
    <>
      {order.razorpay && !step && (
        <Button
          label={t('pay.pay', { price: rupees(order.amountPaid) })}
          onPress={() => pay(order)}
        />
      )}
      <Button
        look="secondary"
        label={t('pay.cancel')}
        isBusy={step === 'cancelling'}
        onPress={() => dispatch(cancelRequested(order.id))}
      />
    </>
  );
}
