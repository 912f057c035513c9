/**
 * How an order ends. Every captured payment either buys its order's card or is refunded, and that is
 * decided once, here, whoever brings the news and in whatever order.
 */
import { and, eq } from 'drizzle-orm';
import type { OrderCause } from '../../contract/giftcards.rules';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { notIssued, orderRoute } from '../giftcards/orders';
import { giftCardOrders as orders } from '../giftcards/tables';
import type { Jobs } from '../jobs/queue';
import { notify } from '../notifications/notify';
import type { Payment } from '../outside/razorpay';
import { users } from '../people/tables';
import {
  canAfford,
  changeOrder,
  fitsDailyLimit,
  lockOrder,
  releaseCard,
  returnPoints,
  takeCard,
  takePoints,
  type Order,
} from './holdings';
import { refundJob } from './refunds';
import { payments } from './tables';

type Stored = typeof payments.$inferSelect;

const isOpen = ({ status }: Order) => status === 'pending' || status === 'failed';

function noticeOf({ id, walletId, brand, denomination }: Order) {
  return { walletId, targetRoute: orderRoute(id), facts: { brand, denomination, orderId: id } };
}

function tell(
  tx: Db,
  news: 'cardBought' | 'orderRefunded',
  order: Order,
  sums: { paise: number; points: number; paymentId?: string },
) {
  const notice = noticeOf(order);
  return notify(tx, news, [{ ...notice, facts: { ...notice.facts, ...sums } }], {
    byMail: sums.paise > 0,
  });
}

/** Resolves to whether the order now has a card. Its own may have been withdrawn, so it takes the next on sale. */
async function fill(tx: Db, order: Order): Promise<boolean> {
  const isLate = order.status === 'failed';
  const mayHaveIt =
    (await tx.$count(users, eq(users.walletId, order.walletId))) > 0 &&
    (!isLate || ((await canAfford(tx, order)) && (await fitsDailyLimit(tx, order))));
  await releaseCard(tx, order);
  const cardId = mayHaveIt ? await takeCard(tx, order, 'issued') : undefined;
  if (cardId === undefined) return false;
  const entryId = isLate ? await takePoints(tx, order) : order.entryId;
  await changeOrder(tx, order, { status: 'issued', cause: null, cardId, entryId });
  return true;
}

/** Ends an order whose money goes back, and resolves to the points that go back with it. An issued card stays dead. */
async function endRefunded(
  tx: Db,
  order: Order,
  cause: OrderCause,
  reason?: string,
): Promise<number> {
  const cardId = order.status === 'issued' ? order.cardId : null;
  if (cardId === null) await releaseCard(tx, order);
  const points = await returnPoints(tx, order, reason);
  await changeOrder(tx, order, { status: 'refunded', cause, reason: reason ?? null, cardId });
  return points;
}

/** The fields that mark a payment as owed back. */
async function oweBack(
  tx: Db,
  jobs: Jobs,
  { id, amountPaise, refundedPaise }: Pick<Stored, 'id' | 'amountPaise' | 'refundedPaise'>,
) {
  const isOwed = refundedPaise < amountPaise;
  if (isOwed) await jobs.enqueue(tx, refundJob, { paymentId: id });
  return { refundState: isOwed ? 'due' : 'processed', refundDueAt: new Date() } as const;
}

const STATES: Partial<Record<string, Stored['state']>> = {
  failed: 'failed',
  authorized: 'authorized',
  captured: 'captured',
  refunded: 'captured',
};

async function applyPayment(tx: Db, jobs: Jobs, order: Order, news: Payment): Promise<void> {
  const { id, amount: amountPaise } = news;
  const [known] = await tx.select().from(payments).where(eq(payments.id, id));
  // News comes in any order, so a capture is never undone and a refund never shrinks.
  const state = known?.state === 'captured' ? known.state : STATES[news.status];
  if (!state) return;
  const refundedPaise = Math.max(
    known?.refundedPaise ?? 0,
    news.status === 'refunded' ? amountPaise : news.amount_refunded,
  );
  const payment: typeof payments.$inferInsert = {
    id,
    orderId: order.id,
    state,
    amountPaise,
    refundedPaise,
  };
  const sums = { paise: amountPaise, paymentId: id };

  if (state === 'captured' && known?.state !== 'captured') {
    const isWhole =
      news.currency === 'INR' && amountPaise === order.pricePaise && refundedPaise === 0;
    if (isWhole && isOpen(order) && (await fill(tx, order))) {
      payment.boughtCard = true;
      await tell(tx, 'cardBought', order, { ...sums, points: order.pointsUsed });
    } else {
      Object.assign(payment, await oweBack(tx, jobs, payment));
      const points = isOpen(order)
        ? await endRefunded(tx, order, isWhole ? 'unfilled' : 'returned')
        : 0;
      await tell(tx, 'orderRefunded', order, { ...sums, points });
    }
  } else if (known?.boughtCard && order.status === 'issued' && refundedPaise >= amountPaise) {
    Object.assign(payment, await oweBack(tx, jobs, payment));
    await tell(tx, 'orderRefunded', order, {
      ...sums,
      points: await endRefunded(tx, order, 'returned'),
    });
  }
  await (known
    ? tx.update(payments).set(payment).where(eq(payments.id, id))
    : tx.insert(payments).values(payment));
}

/** What Razorpay's API or signed webhook says of payments. Those for no order of ours are ignored. */
export async function applyPayments({ database, jobs }: Context, all: Payment[]): Promise<void> {
  for (const news of all) {
    const razorpayOrderId = news.order_id;
    if (!razorpayOrderId) continue;
    await database.transaction(async tx => {
      const order = await lockOrder(tx, eq(orders.razorpayOrderId, razorpayOrderId));
      if (order) await applyPayment(tx, jobs, order, news);
    });
  }
}

/** Ends a pending order's hold. The user cannot give up on a payment that the bank has authorised. */
export const failOrder = ({ database }: Context, id: string, why: 'cancelled' | 'lapsed') =>
  database.transaction(async tx => {
    const order = await lockOrder(tx, eq(orders.id, id));
    if (order?.status !== 'pending') return;
    const tries = await tx
      .select({ state: payments.state })
      .from(payments)
      .where(eq(payments.orderId, id));
    const isWithBank = tries.some(({ state }) => state === 'authorized');
    if (why === 'cancelled' && isWithBank) return;
    await releaseCard(tx, order);
    await returnPoints(tx, order);
    const cause = tries.length > 0 && !isWithBank ? 'declined' : why;
    await changeOrder(tx, order, { status: 'failed', cause, cardId: null });
    if (why === 'lapsed') await notify(tx, 'orderLapsed', [noticeOf(order)]);
  });

/** Voiding it again changes nothing. */
export async function voidOrder(tx: Db, jobs: Jobs, id: string, reason: string): Promise<void> {
  const order = await lockOrder(tx, eq(orders.id, id));
  if (!order) throw notFound('order');
  if (order.status === 'refunded') return;
  if (order.status !== 'issued') throw notIssued();

  const isItsPayment = and(eq(payments.orderId, id), eq(payments.boughtCard, true));
  const [payment] = await tx.select().from(payments).where(isItsPayment);
  if (payment)
    await tx
      .update(payments)
      .set(await oweBack(tx, jobs, payment))
      .where(isItsPayment);
  await tell(tx, 'orderRefunded', order, {
    paise: payment ? payment.amountPaise - payment.refundedPaise : 0,
    paymentId: payment?.id,
    points: await endRefunded(tx, order, 'voided', reason),
  });
}
