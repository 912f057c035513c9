import { and, eq, gt, isNull } from 'drizzle-orm';
import { MINUTE_MS } from '../../contract/calendar';
import {
  DAILY_RUPEES,
  HOLD_MINUTES,
  MAX_HOLDS,
  MIN_PAISE,
  pricePaise,
} from '../../contract/giftcards.rules';
import type { GiftCardOrder, PurchaseRequest } from '../../contract/payments';
import { useAllowance } from '../auth/counters';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { ApiError, invalidField, keyReused } from '../errors';
import type { Orders } from '../giftcards/orders';
import { denominationOf, notEnoughPoints, outOfStock, type Products } from '../giftcards/products';
import { giftCardOrders } from '../giftcards/tables';
import { RazorpayRefusal, type Razorpay } from '../outside/razorpay';
import { canAfford, fitsDailyLimit, lockWallet, takeCard, takePoints } from './holdings';
import { failOrder } from './settle';

export const paymentUnavailable = (cause: unknown) =>
  new ApiError('payment_unavailable', 'Razorpay cannot be reached. Try again soon.', { cause });

/** Under the wallet's lock, so that a second request sees the first one's hold. */
async function hold(
  tx: Db,
  walletId: string,
  key: string,
  request: PurchaseRequest,
  paise: number,
) {
  const { productId, denomination, points: pointsUsed } = request;
  const wanted = { walletId, productId, denomination, pointsUsed };
  const isTheirs = eq(giftCardOrders.walletId, walletId);
  const now = new Date();

  await lockWallet(tx, walletId);
  if (await tx.$count(giftCardOrders, and(isTheirs, eq(giftCardOrders.idempotencyKey, key))))
    return;
  const isHeld = and(eq(giftCardOrders.status, 'pending'), gt(giftCardOrders.holdsUntil, now));
  if ((await tx.$count(giftCardOrders, and(isTheirs, isHeld))) >= MAX_HOLDS)
    throw new ApiError('too_many_pending', `${MAX_HOLDS} orders are already waiting to be paid.`);
  if (!(await fitsDailyLimit(tx, wanted)))
    throw new ApiError('daily_limit', `One person may buy ₹${DAILY_RUPEES} of cards a day.`);
  if (!(await canAfford(tx, wanted))) throw notEnoughPoints();
  const cardId = await takeCard(tx, wanted, 'reserved');
  if (cardId === undefined) throw outOfStock();

  await tx.insert(giftCardOrders).values({
    ...wanted,
    idempotencyKey: key,
    status: 'pending',
    pricePaise: paise,
    cardId,
    entryId: await takePoints(tx, wanted),
    createdAt: now,
    holdsUntil: new Date(now.getTime() + HOLD_MINUTES * MINUTE_MS),
    checkAt: new Date(now.getTime() + MINUTE_MS),
  });
}

/** Our order's id is the receipt, so a request whose answer was lost finds the order that it made. */
async function orderAtRazorpay(
  razorpay: Razorpay,
  { id, amountPaid }: GiftCardOrder,
  isRetry: boolean,
) {
  const known = isRetry ? await razorpay.findOrder(id) : undefined;
  if (known) return known;
  return razorpay.createOrder(id, Math.round(amountPaid * 100)).catch(async (error: unknown) => {
    const made = await razorpay.findOrder(id);
    if (!made) throw error;
    return made;
  });
}

export function createPurchase(context: Context, products: Products, orders: Orders) {
  const { database, razorpay } = context;

  async function priceOf({ productId, denomination, points, expectedPrice }: PurchaseRequest) {
    const product = await products.find(productId);
    if (denominationOf(product, denomination).price === null)
      throw invalidField('payMethod', 'This card cannot be bought with money');
    const paise = pricePaise(denomination, Math.round(product.discountPct * 100), points);
    if (paise < MIN_PAISE) throw invalidField('points', 'They must leave at least ₹1 to pay');
    if (Math.round(expectedPrice * 100) !== paise)
      throw new ApiError('price_changed', `The price is now ₹${paise / 100}.`);
    return paise;
  }

  return async (
    walletId: string,
    key: string,
    request: PurchaseRequest,
  ): Promise<GiftCardOrder> => {
    const earlier = await orders.findByKey(walletId, key);
    if (!earlier) {
      const paise = await priceOf(request);
      await useAllowance(context, 'purchases', walletId);
      await database.transaction(tx => hold(tx, walletId, key, request, paise));
    }
    const order = earlier ?? (await orders.findByKey(walletId, key));
    const isSame =
      order?.productId === request.productId &&
      order.denomination === request.denomination &&
      order.pointsUsed === request.points &&
      Math.round(order.amountPaid * 100) === Math.round(request.expectedPrice * 100);
    if (!isSame) throw keyReused();
    if (order.status !== 'pending' || order.razorpay || !razorpay) return order;

    const made = await orderAtRazorpay(razorpay, order, earlier !== undefined).catch(
      async (error: unknown) => {
        // With our keys refused, no retry will do, so the card and the points are not kept waiting.
        if (error instanceof RazorpayRefusal && error.code === '401')
          await failOrder(context, order.id, 'cancelled');
        throw paymentUnavailable(error);
      },
    );
    await database.db
      .update(giftCardOrders)
      .set({ razorpayOrderId: made.id })
      .where(and(eq(giftCardOrders.id, order.id), isNull(giftCardOrders.razorpayOrderId)));
    return orders.find(walletId, order.id);
  };
}
