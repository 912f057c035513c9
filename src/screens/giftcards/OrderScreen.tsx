import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { GiftCardOrder } from '../../../contract/payments';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useMyOrders } from '../../redux/giftcards/endpoints';
import { ordersRead } from '../../redux/giftcards/slice';
import { useIsOnline } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { Failure } from '../../services/failure';
import { isCard, type Card } from '../../utils/orders';
import type { ScreenProps } from '../../utils/routes';
import { BrandTerms } from './BrandTerms';
import { OwnCard } from './OwnCard';
import { PaymentActions, PaymentState } from './PaymentState';
import { Scannable } from './Scannable';
import { useArrival } from './useArrival';

const GONE: Failure = { kind: 'refused', status: 404, code: 'not_found' };

function UsedButton({ card: { id, usedAt } }: { card: Card }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { send, isBusy, failure } = useWrite('PATCH /giftcard-orders/:id');
  async function mark() {
    const answer = await send({ params: { id }, body: { used: !usedAt } });
    if (answer?.data) dispatch(ordersRead([answer.data]));
  }
  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        look="secondary"
        label={t(usedAt ? 'cards.markUnused' : 'cards.markUsed')}
        isBusy={isBusy}
        onPress={() => void mark()}
      />
    </>
  );
}

function Receipt({ order }: { order: GiftCardOrder }) {
  const { t, day, points, rupees } = useWords();
  const { amountPaid, pointsUsed, refund } = order;
  return (
    <Group>
      <TextRow title={t('pay.orderedOn')} value={day(order.createdAt)} />
      {amountPaid > 0 && <TextRow title={t('pay.price')} value={rupees(amountPaid)} />}
      {pointsUsed > 0 && <TextRow title={t('pay.points')} value={points(pointsUsed)} />}
      {refund && (
        <TextRow
          title={t('pay.refund')}
          detail={t(refund.isSent ? 'pay.refundSent' : 'pay.refundDue')}
          value={rupees(refund.amount)}
        />
      )}
      <TextRow title={t('pay.reference')} detail={order.id} />
    </Group>
  );
}

/** A card as a till needs it, or where the money is for an order that has none. */
export function OrderScreen({ route: { params } }: ScreenProps<'Order'>) {
  const { t, rupees } = useWords();
  const query = useMyOrders();
  const isOnline = useIsOnline();
  const order = query.data?.find(({ id }) => id === params.id);
  const [waitedFor, setWaitedFor] = useState<string>();
  if (order?.status === 'pending' && waitedFor !== order.id) setWaitedFor(order.id);
  useArrival(order?.status === 'issued' && waitedFor === order.id ? order : undefined);

  if (!order) {
    const isKnownGone = query.data && isOnline && !query.isFetching;
    return (
      <MissingScreen
        query={{ ...query, failure: query.failure ?? (isKnownGone ? GONE : undefined) }}
      />
    );
  }
  return (
    <Screen>
      {isCard(order) ? (
        <Page actions={<UsedButton card={order} />}>
          <OwnCard
            card={order}
            isTitle
            picture={order.use !== 'online' && <Scannable code={order.code} />}
          />
          <Freshness queries={[query]} />
          <BrandTerms brand={order} />
          <Receipt order={order} />
        </Page>
      ) : (
        <Page
          actions={
            order.status !== 'refunded' && !order.isWithBank && <PaymentActions order={order} />
          }
        >
          <Title>{t('pay.card', { brand: order.brand, amount: rupees(order.denomination) })}</Title>
          <Freshness queries={[query]} />
          <PaymentState order={order} />
          <Receipt order={order} />
        </Page>
      )}
    </Screen>
  );
}
