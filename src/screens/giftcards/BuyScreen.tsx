import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { mostPoints, pricePaise } from '../../../contract/giftcards.rules';
import { pointsInPaise } from '../../../contract/points';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { FailureNotice, News } from '../../components/Notice';
import { OrderNotice } from '../../components/OrderNotice';
import { Footnote, Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { SwitchRow } from '../../components/SwitchRow';
import { useWords } from '../../components/useWords';
import { ordersRead, ordersWanted } from '../../redux/giftcards/slice';
import { useMayBuy } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import { isRefusal } from '../../services/failure';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';
import { usePay } from './PaymentState';
import { useRedeemable } from './useRedeemable';

/** Checkout, for a card that is paid for in money. */
export function BuyScreen({ navigation, route }: ScreenProps<'Buy'>) {
  const { id, denomination } = route.params;
  const { t, percent, points, rupees } = useWords();
  const dispatch = useDispatch();
  const { query, wallet, product, balance = 0 } = useRedeemable(id);
  const { send, isBusy, failure } = useWrite('POST /giftcard-orders');
  const [pay, mayBuy] = [usePay(), useMayBuy()];
  // It stays as it was offered, since a hold whose reply was lost has already taken it off the balance.
  const [pointsUsed, setPointsUsed] = useState(0);
  const [askedPaise, setAskedPaise] = useState<number>();
  if (!product) return <MissingScreen query={query} />;

  const card = product.denominations.find(({ value }) => value === denomination);
  const basisPoints = Math.round(product.discountPct * 100);
  const usable = pointsUsed || mostPoints(denomination, basisPoints, balance);
  const paise = pricePaise(denomination, basisPoints, pointsUsed);
  const discountPaise = denomination * 100 - pointsInPaise(pointsUsed) - paise;
  const price = rupees(paise / 100);
  const obstacle = !card?.inStock
    ? 'cards.outOfStock'
    : (card.price === null || !mayBuy) && 'pay.notForSale';

  async function buy() {
    setAskedPaise(paise);
    const { data: order } =
      (await send({
        body: {
          productId: id,
          denomination,
          payMethod: 'card',
          expectedPrice: paise / 100,
          points: pointsUsed,
        },
      })) ?? {};
    dispatch(order ? ordersRead([order]) : ordersWanted());
    if (!order) return;
    navigation.navigate('Order', { id: order.id });
    pay(order);
  }

  const actions = (
    <>
      {isRefusal(failure, 'price_changed') && askedPaise !== paise ? (
        <News
          tone="waiting"
          icon="tag"
          text={t('pay.newPrice', { price })}
          hint={t('pay.nothingPaid')}
        />
      ) : (
        <FailureNotice failure={failure} />
      )}
      <Button
        label={obstacle ? t(obstacle) : t('pay.pay', { price })}
        disabled={obstacle !== false}
        isBusy={isBusy}
        onPress={() => void buy()}
      />
      <Footnote>{t('pay.final')}</Footnote>
    </>
  );

  return (
    <Screen>
      <Page actions={actions}>
        <Title>{t('checkout.title')}</Title>
        <Freshness queries={[query, wallet]} />
        <OrderNotice />
        <CardFace brand={product} denomination={denomination} />
        <Group>
          {usable > 0 && (
            <SwitchRow
              title={t('pay.usePoints', { points: points(usable) })}
              detail={t('pay.pointsWorth', { amount: rupees(pointsInPaise(usable) / 100) })}
              isOn={pointsUsed > 0}
              onChange={isOn => setPointsUsed(isOn ? usable : 0)}
            />
          )}
          {discountPaise > 0 && (
            <TextRow
              title={t('pay.discount', { rate: percent(product.discountPct) })}
              value={`−${rupees(discountPaise / 100)}`}
            />
          )}
          <TextRow title={t('pay.toPay')} value={price} />
        </Group>
      </Page>
    </Screen>
  );
}
