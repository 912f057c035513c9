import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { orderChecked, refusalDismissed } from '../redux/giftcards/slice';
import { useAppSelector } from '../redux/hooks';
import { isUnsettled } from '../utils/orders';
import { News, Notice } from './Notice';
import { useWords } from './useWords';

function RedemptionNotice() {
  const { t, rupees, failure: describe } = useWords();
  const dispatch = useDispatch();
  const { phase, order } = useAppSelector(state => state.wallet.checkout);
  const check = { label: t('checkout.checkAgain'), onPress: () => dispatch(orderChecked()) };

  if (phase === 'unreadable') {
    return (
      <News
        tone="waiting"
        icon="lock"
        text={t('checkout.unreadable')}
        hint={t('checkout.unreadableHint')}
        action={check}
      />
    );
  }
  if (!order) return null;

  const card = { brand: order.brand, amount: rupees(order.denomination) };
  if (order.refusal) {
    return (
      <News
        tone="bad"
        icon="alert-circle"
        text={t('checkout.refused', card)}
        hint={describe(order.refusal)}
        action={{ label: t('common.dismiss'), onPress: () => dispatch(refusalDismissed()) }}
      />
    );
  }
  return (
    <News
      tone="waiting"
      icon="clock"
      text={t('checkout.unsettled', card)}
      hint={t('checkout.unsettledHint')}
      action={phase === 'waiting' ? check : { label: t('checkout.checking') }}
    />
  );
}

/** Shown wherever points or cards are: an order until it settles, and a refusal until it is dismissed. */
export function OrderNotice() {
  const navigation = useNavigation();
  const { t, rupees } = useWords();
  const orders = useAppSelector(state => state.wallet.orders);
  return (
    <>
      <RedemptionNotice />
      {orders?.filter(isUnsettled).map(({ id, brand, denomination }) => (
        <Notice
          key={id}
          tone="waiting"
          icon="clock"
          text={t('pay.open', { brand, amount: rupees(denomination) })}
          action={{ label: t('pay.view'), onPress: () => navigation.navigate('Order', { id }) }}
        />
      ))}
    </>
  );
}
