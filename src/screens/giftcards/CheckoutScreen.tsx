import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { giftCardPoints } from '../../../contract/points';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { News } from '../../components/Notice';
import { OrderNotice } from '../../components/OrderNotice';
import { Footnote, Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { canOrder, redemptionRequested } from '../../redux/giftcards/slice';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';
import { useArrival } from './useArrival';
import { useRedeemable } from './useRedeemable';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { id, denomination } = route.params;
  const { t, points } = useWords();
  const dispatch = useDispatch();
  const { query, wallet, product, balance: balanceNow, obstacleTo } = useRedeemable(id);
  const { checkout, issued } = useAppSelector(state => state.wallet);
  const isThisCard = (card: { productId: string; denomination: number } | undefined) =>
    card?.productId === id && card.denomination === denomination;

  const [issuedBefore] = useState(issued);
  const isDone = issued !== issuedBefore && isThisCard(issued);
  useArrival(isDone ? issued : undefined);

  if (!product) return <MissingScreen query={query} />;

  const cost = giftCardPoints(denomination);
  const obstacle = obstacleTo(product.denominations.find(({ value }) => value === denomination));
  const isFree = canOrder(checkout) && !isDone;
  const own = isThisCard(checkout.order) ? checkout.order : undefined;
  const isPlacing = isDone || (own !== undefined && checkout.phase === 'placing');
  // While an order is open, the server's balance may or may not have it taken off.
  const balance = isFree ? balanceNow : own?.balanceBefore;
  const card = { productId: id, brand: product.brand, denomination, balanceBefore: balanceNow };

  const actions = (
    <>
      {!isPlacing && <OrderNotice />}
      {checkout.phase === 'unsaved' && (
        <News tone="bad" icon="alert-circle" text={t('error.storage')} />
      )}
      {(isFree || isPlacing) && (
        <Button
          label={
            obstacle && !isPlacing ? t(obstacle) : t('checkout.confirm', { points: points(cost) })
          }
          disabled={obstacle !== undefined}
          isBusy={isPlacing}
          onPress={() => dispatch(redemptionRequested({ card, after: issued?.id }))}
        />
      )}
      <Footnote>
        {t(!isFree && checkout.order && !own ? 'checkout.oneAtATime' : 'checkout.final')}
      </Footnote>
    </>
  );

  return (
    <Screen>
      <Page actions={actions}>
        <Title>{t('checkout.title')}</Title>
        <Freshness queries={[query, wallet]} />
        <CardFace brand={product} denomination={denomination} />
        <Group>
          {balance !== undefined && (
            <TextRow
              title={t(isFree ? 'checkout.balance' : 'checkout.before')}
              value={points(balance)}
            />
          )}
          <TextRow title={t('checkout.cost')} value={points(cost)} />
          {balance !== undefined && balance >= cost && (
            <TextRow title={t('checkout.after')} value={points(balance - cost)} />
          )}
        </Group>
      </Page>
    </Screen>
  );
}
