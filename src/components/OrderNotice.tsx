import { useDispatch } from 'react-redux';
import { orderChecked, refusalDismissed } from '../redux/giftcards/slice';
import { useAppSelector } from '../redux/hooks';
import { News } from './Notice';
import { useWords } from './useWords';

/** Shown wherever points or cards are: an order until it settles, and a refusal until it is dismissed. */
export function OrderNotice() {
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
