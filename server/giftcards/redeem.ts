import { eq, sql } from 'drizzle-orm';
import type { GiftCardOrder, RedeemRequest } from '../../contract/payments';
import { giftCardPoints } from '../../contract/points';
import { violates } from '../db/errors';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { keyReused } from '../errors';
import { selectTotals } from '../ledger/entries';
import { netPoints, wallets } from '../ledger/tables';
import { noticeSteps } from '../notifications/notify';
import { orderRoute, selectOrders, type Orders } from './orders';
import {
  denominationOf,
  nextCardInStock,
  notEnoughPoints,
  outOfStock,
  stockParams,
  type Products,
} from './products';

/**
 * The whole redemption as one statement, so it happens entirely or not at all. The wallet is locked
 * before any card, and the ledger's trigger debits it. It returns no row when it cannot be done.
 */
export function redemptionStatement(db: Db, busyCards: 'skip' | 'wait') {
  const walletId = sql`${sql.placeholder('walletId')}::uuid`;
  const points = sql`${sql.placeholder('points')}::bigint`;
  const key = sql`${sql.placeholder('key')}::text`;
  const step = (name: string, statement: ReturnType<typeof sql>) =>
    db.$with(name, {}).as(statement);

  const payer = step(
    'payer',
    sql`select id from wallets where id = ${walletId} and ${netPoints} >= ${points}
      and not exists (
        select from gift_card_orders where wallet_id = ${walletId} and idempotency_key = ${key})
      for no key update`,
  );
  const card = step(
    'gift_cards',
    sql`update gift_cards set issued = true
      where exists (select from payer) and id = (
        ${nextCardInStock(sql.placeholder('productId'), sql.placeholder('denomination'))}
        for update ${sql.raw(busyCards === 'skip' ? 'skip locked' : '')})
      returning *`,
  );
  const entry = step(
    'entry',
    sql`insert into ledger_entries (wallet_id, type, status, points, product_id, confirmed_at)
      select ${walletId}, 'redeem', 'confirmed', -${points}, product_id, now() from gift_cards
      returning id`,
  );
  const order = step(
    'gift_card_orders',
    sql`insert into gift_card_orders 
        (wallet_id, idempotency_key, status, product_id, denomination, points_used, card_id, entry_id)
      select ${walletId}, ${key}, 'issued', product_id, denomination, ${points}, gift_cards.id, entry.id
      from gift_cards, entry
      returning *`,
  );
  const notice = noticeSteps(
    'cardIssued',
    sql`select users.id, jsonb_build_object('brand', brand, 'denomination', denomination),
        ${orderRoute('')}::text || gift_card_orders.id, null::uuid, null::text
      from gift_card_orders join gift_card_products product on product.id = product_id
        join users using (wallet_id)`,
  );
  const steps = Object.entries(notice).map(([name, statement]) => step(name, statement));
  return selectOrders(db.with(payer, card, entry, order, ...steps));
}

export function createRedeem(db: Db, products: Products, orders: Orders) {
  // Skipping the cards that others are taking lets a rush on one brand run in parallel. Only when
  // none is free is it worth waiting to see whether they really go.
  const attempts = (['skip', 'wait'] as const).map(busyCards =>
    redemptionStatement(db, busyCards).prepare(`redeem_${busyCards}`),
  );

  return async (walletId: string, key: string, request: RedeemRequest): Promise<GiftCardOrder> => {
    const { productId, denomination } = request;
    const points = giftCardPoints(denomination);
    const params = { walletId, key, productId, denomination, points, ...stockParams() };

    for (const attempt of attempts) {
      const [issued] = await attempt.execute(params).catch((error: unknown) => {
        if (violates(error, 'gift_card_orders_key')) return [];
        throw error;
      });
      if (issued) return orders.toOrder(issued);

      const earlier = await orders.findByKey(walletId, key);
      const isSame = earlier?.productId === productId && earlier.denomination === denomination;
      if (isSame && earlier.payMethod === 'points') return earlier;
      if (earlier) throw keyReused();
    }

    denominationOf(await products.find(productId), denomination);
    const wallet = only(await selectTotals(db).where(eq(wallets.id, walletId)));
    throw wallet.balance < points ? notEnoughPoints() : outOfStock();
  };
}
