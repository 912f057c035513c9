import { useDispatch } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { pendingOrderRetried } from '../redux/intents';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';
import { useWords } from './useWords';

/** Shown wherever points or cards are, while a redemption's outcome is unknown. */
export function PendingOrderNotice() {
  const { t, rupees } = useWords();
  const dispatch = useDispatch();
  const order = useAppSelector(state =>
    state.writes.redeem?.isBusy ? undefined : state.wallet.pendingOrder,
  );
  const text =
    order && t('checkout.unsettled', { brand: order.brand, amount: rupees(order.denomination) });
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Notice
      tone="waiting"
      icon="clock"
      text={text}
      hint={t('checkout.unsettledHint')}
      action={{ label: t('checkout.checkAgain'), onPress: () => dispatch(pendingOrderRetried()) }}
    />
  );
}
