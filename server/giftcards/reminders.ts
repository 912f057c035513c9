import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import type { Db } from '../db/types';
import { notify } from '../notifications/notify';
import { orderRoute } from './orders';
import { giftCardProducts, giftCards, giftCardOrders as orders } from './tables';

const DAYS_AHEAD = 7;

/** Safe to repeat: each card is told of once. */
export async function remindOfExpiry(db: Db): Promise<void> {
  const { id, walletId, denomination } = orders;
  const cards = await db
    .select({
      id,
      walletId,
      denomination,
      brand: giftCardProducts.brand,
      expiresOn: giftCards.expiresOn,
    })
    .from(giftCards)
    .innerJoin(orders, eq(orders.cardId, giftCards.id))
    .innerJoin(giftCardProducts, eq(giftCardProducts.id, orders.productId))
    .where(
      and(
        sql`${giftCards.issued}`,
        between(giftCards.expiresOn, daysFromToday(0), daysFromToday(DAYS_AHEAD)),
        eq(orders.status, 'issued'),
        isNull(orders.usedAt),
      ),
    );
  const notices = cards.map(({ id: orderId, walletId: owner, ...facts }) => ({
    walletId: owner,
    facts,
    targetRoute: orderRoute(orderId),
    onceKey: `expiry ${orderId}`,
  }));
  await notify(db, 'cardExpiring', notices);
}
