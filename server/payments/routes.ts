import { eq } from 'drizzle-orm';
import { orderRoutes, type GiftCardOrder } from '../../contract/payments';
import { counter } from '../auth/counters';
import { requireParticipant } from '../auth/guard';
import type { App, Context } from '../context';
import { only } from '../db/helpers';
import { invalidField, notFound } from '../errors';
import { createOrders } from '../giftcards/orders';
import { createProducts } from '../giftcards/products';
import { createRedeem } from '../giftcards/redeem';
import { giftCardOrders } from '../giftcards/tables';
import { addRoutes } from '../http/routes';
import { readEvent, type Razorpay } from '../outside/razorpay';
import { createPurchase, paymentUnavailable } from './purchase';
import { noteRefundEnded } from './refunds';
import { applyPayments, failOrder } from './settle';

async function takeEvent(context: Context, razorpay: Razorpay, body: Buffer): Promise<void> {
  const { payment: given, refund } = readEvent(body);
  if (refund) await noteRefundEnded(context.database.db, refund);
  if (refund?.status === 'failed') return;
  const payment = given ?? (refund && (await razorpay.payment(refund.payment_id)));
  if (!payment) return;
  const amount_refunded = Math.max(payment.amount_refunded, refund?.amount ?? 0);
  await applyPayments(context, [{ ...payment, amount_refunded }]);
}

export function serveOrders(app: App, context: Context): void {
  const { database, keys, razorpay, report } = context;
  const { db } = database;
  const products = createProducts(context);
  const orders = createOrders(context);
  const redeem = createRedeem(database.redemptions, products, orders);
  const purchase = createPurchase(context, products, orders);

  /** If Razorpay does not answer, the sweep asks later. */
  async function askAbout({ razorpay: sheet }: GiftCardOrder): Promise<void> {
    if (!razorpay || !sheet) return;
    const all = await razorpay.paymentsOf(sheet.orderId).catch((error: unknown) => {
      report('Razorpay was not asked about an order', error);
      return [];
    });
    await applyPayments(context, all);
  }

  addRoutes(app, orderRoutes, {
    'POST /giftcard-orders'({ caller, headers: { 'idempotency-key': key }, body }) {
      if (body.payMethod === 'points') return redeem(caller.walletId, key, body);
      requireParticipant(caller);
      return purchase(caller.walletId, key, body);
    },

    'GET /giftcard-orders': ({ caller, query }) => orders.list(caller.walletId, query),

    async 'GET /giftcard-orders/:id'({ caller: { walletId }, params: { id } }) {
      const order = await orders.find(walletId, id);
      if (!order.razorpay || (await counter(db, keys, 'paymentChecks', id).use())) return order;
      await askAbout(order);
      return orders.find(walletId, id);
    },

    'PATCH /giftcard-orders/:id': ({ caller, params, body }) =>
      orders.markUsed(caller.walletId, params.id, body.used),

    async 'POST /giftcard-orders/:id/confirm'({ caller: { walletId }, params: { id }, body }) {
      const order = await orders.find(walletId, id);
      const { razorpay_order_id: orderId, razorpay_payment_id: paymentId } = body;
      const stored = only(await db.select().from(giftCardOrders).where(eq(giftCardOrders.id, id)));
      if (orderId !== stored.razorpayOrderId)
        throw invalidField('razorpay_order_id', 'It is not this order');
      if (!razorpay?.isSignedByCheckout(orderId, paymentId, body.razorpay_signature))
        throw invalidField('razorpay_signature', 'It does not match');

      const payment = await razorpay.payment(paymentId).catch((error: unknown) => {
        if (order.status === 'pending' || order.status === 'failed')
          throw paymentUnavailable(error);
      });
      if (payment) await applyPayments(context, [payment]);
      return orders.find(walletId, id);
    },

    async 'POST /giftcard-orders/:id/cancel'({ caller: { walletId }, params: { id } }) {
      await askAbout(await orders.find(walletId, id));
      await failOrder(context, id, 'cancelled');
      return orders.find(walletId, id);
    },

    async 'POST /webhooks/razorpay'({ headers, body }) {
      if (!razorpay) throw notFound('route');
      if (!razorpay.isSignedWebhook(body, String(headers['x-razorpay-signature'])))
        throw invalidField('x-razorpay-signature', 'It does not match');
      await takeEvent(context, razorpay, body);
      return { ok: true };
    },
  });
}
