import { eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { daysFromToday } from '../../contract/calendar';
import type { GiftCardProduct } from '../../contract/giftcards';
import { MIN_CARD_DAYS } from '../../contract/giftcards.rules';
import { giftCardPoints } from '../../contract/points';
import type { Page, PageQuery } from '../../contract/shared';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { ON_SALE, giftCardProducts as products } from './tables';

/** The next card to issue, if any. Its placeholder takes `stockParams()`. */
export const nextCardInStock = (productId: SQLWrapper, denomination: SQLWrapper): SQL => sql`
  select stock.id from gift_cards stock
  where stock.product_id = ${productId} and stock.denomination = ${denomination}
    and ${sql.raw(ON_SALE)} and stock.expires_on >= ${sql.placeholder('earliestExpiry')}
  order by stock.expires_on, stock.id limit 1`;

export const stockParams = () => ({ earliestExpiry: daysFromToday(MIN_CARD_DAYS) });

const sortKey = z.string().refine(key => !key.includes('\0'));

export type Products = ReturnType<typeof createProducts>;

export function createProducts(db: Db) {
  const withStock = (filter: SQL) =>
    db
      .select({
        product: {
          id: products.id,
          brand: products.brand,
          brandKey: products.brandKey,
          category: products.category,
          denominations: products.denominations,
        },
        stocked: sql<number[]>`array(
          select value from unnest(denominations) value
          where (${nextCardInStock(sql`gift_card_products.id`, sql`value`)}) is not null)`,
      })
      .from(products)
      .where(filter);
  const page = withStock(gt(products.brandKey, sql.placeholder('after')))
    .orderBy(products.brandKey)
    .limit(sql.placeholder('rows'))
    .prepare('gift_card_products');
  const one = withStock(eq(products.id, sql.placeholder('id'))).prepare('gift_card_product');

  type Row = Awaited<ReturnType<typeof one.execute>>[number];
  const toProduct = ({ product, stocked }: Row): GiftCardProduct => ({
    id: product.id,
    brand: product.brand,
    category: product.category,
    denominations: product.denominations.map(value => ({
      value,
      points: giftCardPoints(value),
      inStock: stocked.includes(value),
    })),
  });

  return {
    async list({ cursor, limit }: PageQuery): Promise<Page<GiftCardProduct>> {
      const after = readCursor(cursor, sortKey) ?? '';
      const rows = await page.execute({ after, rows: rowsToFetch(limit), ...stockParams() });
      return toPage(rows, limit, row => row.product.brandKey, toProduct);
    },

    async find(id: string): Promise<GiftCardProduct> {
      const [row] = await one.execute({ id, ...stockParams() });
      if (!row) throw new ApiError('not_found', 'No such gift card.');
      return toProduct(row);
    },
  };
}
