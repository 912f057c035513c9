import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { GiftCardOrder } from '../../contract/giftcards';
import { giftCardPoints } from '../../contract/points';
import type { Page, PageQuery } from '../../contract/shared';
import type { Db } from '../db/types';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import type { Keys } from '../keys';
import { unsealCard } from './secrets';
import { giftCardProducts, giftCards, giftCardOrders as orders } from './tables';

/** Selects orders with their cards. `with` clauses of the same names may stand in for the tables. */
export const selectOrders = (source: Pick<ReturnType<Db['with']>, 'select'>) =>
  source
    .select({
      id: orders.id,
      entryId: orders.entryId,
      createdAt: orders.createdAt,
      productId: giftCards.productId,
      brand: giftCardProducts.brand,
      denomination: giftCards.denomination,
      expiresOn: giftCards.expiresOn,
      sealed: giftCards.sealed,
    })
    .from(orders)
    .innerJoin(giftCards, eq(giftCards.id, orders.cardId))
    .innerJoin(giftCardProducts, eq(giftCardProducts.id, giftCards.productId));

type OrderRow = Awaited<ReturnType<typeof selectOrders>>[number];

export function toOrder(keys: Keys, row: OrderRow): GiftCardOrder {
  const { id, productId, brand, denomination, expiresOn } = row;
  return {
    id,
    status: 'issued',
    productId,
    brand,
    denomination,
    pointsUsed: giftCardPoints(denomination),
    ...unsealCard(keys, row.sealed),
    expiresOn,
    createdAt: row.createdAt.toISOString(),
  };
}

export type Orders = ReturnType<typeof createOrders>;

export function createOrders(db: Db, keys: Keys) {
  const own = (filter: SQL) =>
    selectOrders(db).where(and(eq(orders.walletId, sql.placeholder('walletId')), filter));
  const page = own(lt(orders.entryId, sql.placeholder('before')))
    .orderBy(desc(orders.entryId))
    .limit(sql.placeholder('rows'))
    .prepare('gift_card_orders');
  const byKey = own(eq(orders.idempotencyKey, sql.placeholder('key'))).prepare('gift_card_order');

  return {
    async list(walletId: string, { cursor, limit }: PageQuery): Promise<Page<GiftCardOrder>> {
      const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
      return toPage(
        await page.execute({ walletId, before, rows: rowsToFetch(limit) }),
        limit,
        row => row.entryId,
        row => toOrder(keys, row),
      );
    },

    async findByKey(walletId: string, key: string): Promise<GiftCardOrder | undefined> {
      const [row] = await byKey.execute({ walletId, key });
      return row && toOrder(keys, row);
    },
  };
}
